import type { Page } from '@playwright/test';

import { createAppearance, createTruck } from './support/arrange';
import { toInstant } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  getButton,
  openCalendar,
  openDashboard,
  pickValue,
} from './support/screens';

async function openFormAtHauptplatz(page: Page): Promise<void> {
  await openCalendar(page);
  await getButton(page, 'Add appearance').click();
  await page.getByRole('textbox', { name: 'Address' }).fill('hauptpl graz');
  await getButton(page, /^Hauptplatz.*Graz/)
    .first()
    .click();
}

test('acceptance 2: a new appearance shows as a pin to an eater nearby', async ({
  page,
  device,
  secondDevice,
  operator,
}) => {
  await createTruck(operator);
  await device.launch({ account: operator });
  await openFormAtHauptplatz(page);
  await pickValue(page, 'Start', '11:00');
  await pickValue(page, 'End', '14:00');
  await getButton(page, 'Save').click();
  await page.getByText('Appearance saved').waitFor();

  await secondDevice.launch();

  await expect(
    getButton(secondDevice.page, 'Murburger: Open · until 14:00'),
  ).toBeVisible();
});

test('acceptance 4: an end before the start blocks saving', async ({
  page,
  device,
  operator,
}) => {
  const truck = await createTruck(operator);
  await device.launch({ account: operator });
  await openFormAtHauptplatz(page);
  await pickValue(page, 'End', '10:00');
  await pickValue(page, 'Start', '11:00');

  await getButton(page, 'Save').click();

  await expect(page.getByText('End must be after start')).toBeInViewport();
  expect(
    await operator.send('GET', `/trucks/${truck.id}/calendar`),
  ).toMatchObject({ results: [] });
});

test('a weekly series skips the date that conflicts', async ({
  page,
  device,
  operator,
}) => {
  await createAppearance(operator, await createTruck(operator), {
    start: toInstant('13:00', '2027-06-22'),
    end: toInstant('16:00', '2027-06-22'),
  });
  await device.launch({ account: operator });
  await openFormAtHauptplatz(page);
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await pickValue(page, 'Repeat until', '2027-06-29');
  await getButton(page, 'Save 3 appearances').click();

  await page
    .getByRole('alertdialog')
    .filter({ hasText: '22 June' })
    .getByRole('button', { name: 'Skip this date' })
    .click();

  await expect(getButton(page, /June, 11:00–14:00, .*Weekly/)).toHaveCount(2);
  await expect(getButton(page, /^Tue,? 22 June, /)).toContainText(
    '13:00–16:00',
  );
});

test('Sold out reaches an open map without a refresh', async ({
  page,
  device,
  secondDevice,
  operator,
}) => {
  await createAppearance(operator, await createTruck(operator));
  await secondDevice.launch();
  await getButton(secondDevice.page, /^Murburger: Open/).waitFor();
  await device.launch({ account: operator });
  await openDashboard(page);

  await getButton(page, 'Sold out').click();

  await expect(
    getButton(secondDevice.page, 'Murburger: Sold out'),
  ).toBeVisible();
});

test.describe('on a device in London', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('times are entered in the timezone of the pin', async ({
    page,
    device,
    operator,
  }) => {
    const truck = await createTruck(operator);
    await device.launch({ account: operator });
    await openFormAtHauptplatz(page);

    await getButton(page, 'Save').click();

    await page.getByText('Appearance saved').waitFor();
    expect(
      await operator.send('GET', `/trucks/${truck.id}/calendar`),
    ).toMatchObject({ results: [{ start: '2027-06-15T09:00:00Z' }] });
  });
});
