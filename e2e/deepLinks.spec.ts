import { randomUUID } from 'node:crypto';

import { createTruck } from './support/arrange';
import { expect, test } from './support/fixtures';
import { getMap } from './support/screens';

test('a link opens a truck, and Back leads to the map', async ({
  page,
  device,
  operator,
}) => {
  const truck = await createTruck(operator);
  await device.launch();

  await page.goto(`/trucks/${truck.id}`);
  await expect(page.getByRole('heading', { name: 'Murburger' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getMap(page)).toBeVisible();
});

test('a link to a missing event says so', async ({ page, device }) => {
  await device.launch();

  await page.goto(`/events/${randomUUID()}`);

  await expect(
    page.getByRole('heading', { name: 'This event is no longer available' }),
  ).toBeVisible();
});
