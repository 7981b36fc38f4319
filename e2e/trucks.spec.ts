import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import type { Schemas } from '../apps/mobile/src/types/api.types';
import { Account } from './support/Account';
import { createAppearance, createTruck } from './support/arrange';
import { toInstant } from './support/environment';
import { expect, test } from './support/fixtures';
import { getButton, openDashboard, openTab } from './support/screens';

async function pickPhoto(
  page: Page,
  label: string,
  content: Buffer,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, `Choose photo: ${label}`).click();
  await (
    await fileChooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: content });
}

test('an operator creates a truck with a logo', async ({
  page,
  device,
  operator,
}) => {
  await device.launch({ account: operator });
  await openDashboard(page);
  await getButton(page, 'Add your truck').click();
  await page.getByLabel('Name', { exact: true }).fill('Bao Bus');
  await page.getByRole('checkbox', { name: 'Asian' }).click();
  await page.getByLabel('Website').fill('example.com');
  await pickPhoto(page, 'Logo', await page.screenshot());
  await getButton(page, 'Change: Logo').waitFor();

  await getButton(page, 'Create truck').click();

  await expect(
    getButton(page, 'Bao Bus, Published · 0 followers'),
  ).toBeVisible();
  const directory = await operator.send<Schemas['TruckPage']>('GET', '/trucks');
  expect(directory.results).toMatchObject([
    {
      website: 'https://example.com',
      logoUrl: expect.stringMatching(/\.webp$/),
    },
  ]);
});

test('a file that is not an image is refused at its field', async ({
  page,
  device,
  operator,
}) => {
  await device.launch({ account: operator });
  await openDashboard(page);
  await getButton(page, 'Add your truck').click();

  await pickPhoto(page, 'Cover photo', Buffer.from('Not an image'));

  await expect(
    page.getByText('Choose a JPEG, PNG or WebP photo.'),
  ).toBeVisible();
});

test('a truck that its operator hides leaves an open profile', async ({
  page,
  device,
  secondDevice,
  operator,
}) => {
  const truck = await createTruck(operator);
  await createAppearance(operator, truck);
  await secondDevice.launch();
  await secondDevice.page.goto(`/trucks/${truck.id}`);
  await getButton(secondDevice.page, 'Navigate to Hauptplatz').waitFor();
  await device.launch({ account: operator });
  await openDashboard(page);
  await getButton(page, 'Edit truck').click();
  await page.getByRole('switch', { name: 'Visible to everyone' }).click();

  await getButton(page, 'Save').click();

  await expect(
    secondDevice.page.getByText('This truck is no longer listed'),
  ).toBeVisible();
});

test('an operator deletes a truck', async ({ page, device, operator }) => {
  await createTruck(operator);
  await device.launch({ account: operator });
  await openDashboard(page);
  await getButton(page, 'Edit truck').click();

  await getButton(page, 'Delete truck').click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(getButton(page, 'Add your truck')).toBeVisible();
});

test('a new dish is on the profile of an offline eater', async ({
  page,
  device,
  secondDevice,
  operator,
}) => {
  const truck = await createTruck(operator);
  await createAppearance(operator, truck);
  await device.launch({ account: operator });
  await openDashboard(page);
  await getButton(page, /^Menu/).click();
  await getButton(page, 'Add dish').click();
  await page.getByLabel('Name', { exact: true }).fill('Kürbis');
  await page.getByLabel('Price').fill('9,50');
  await page.getByRole('checkbox', { name: 'Sesame' }).click();
  await getButton(page, 'Save').click();
  await page.getByText('1 of 60 dishes').waitFor();
  await secondDevice.launch();
  await getButton(secondDevice.page, /^Murburger, .*Kürbis/).waitFor();
  await secondDevice.waitForCache();

  await secondDevice.goOffline();
  await secondDevice.page.goto(`/trucks/${truck.id}`);

  await expect(
    secondDevice.page
      .getByText('€9.50', { exact: true })
      .filter({ visible: true }),
  ).toBeVisible();
  await expect(secondDevice.page.getByText('Contains: Sesame')).toBeVisible();
});

test('a post with a photo reaches the News tab and opens full screen', async ({
  page,
  device,
  secondDevice,
  operator,
}) => {
  await createTruck(operator);
  await device.launch({ account: operator });
  await openDashboard(page);
  await getButton(page, 'Post news').click();
  await page.getByLabel('Text').fill('Pumpkin week <b>starts</b> today');
  await pickPhoto(page, 'Photo', await page.screenshot());
  await getButton(page, 'Change: Photo').waitFor();
  await getButton(page, 'Publish').click();
  await page.getByText('Post published').waitFor();

  await secondDevice.launch();
  await openTab(secondDevice.page, 'News');
  await secondDevice.page
    .getByText('Pumpkin week <b>starts</b> today')
    .waitFor();
  await getButton(secondDevice.page, 'Open photo').click();

  await expect(
    secondDevice.page.getByRole('img', { name: 'Photo' }),
  ).toHaveJSProperty('naturalWidth', 390);
});

test('the News tab loads older posts on scrolling', async ({
  page,
  device,
  operator,
  clock,
}) => {
  const truck = await createTruck(operator);
  await operator.send('POST', '/news', {
    id: randomUUID(),
    truckId: truck.id,
    body: 'Oldest post',
  });
  await clock.advanceTo(toInstant('12:05'));
  await Promise.all(
    range(30).map(index =>
      operator.send('POST', '/news', {
        id: randomUUID(),
        truckId: truck.id,
        body: `Post ${index}`,
      }),
    ),
  );
  await device.launch();
  await openTab(page, 'News');
  await page
    .getByText(/^Post \d+$/)
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Oldest post')).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});

test('the tabs of a profile jump to their sections and stay in view', async ({
  page,
  device,
  operator,
}) => {
  const truck = await createTruck(operator, {
    description: 'Styrian beef. '.repeat(40),
  });
  await createAppearance(operator, truck);
  await device.launch();
  await page.goto(`/trucks/${truck.id}`);
  const newsTab = page.getByRole('tab', { name: 'News' });

  await newsTab.click();

  await expect(page.getByText('No news yet')).toBeInViewport();
  await expect(newsTab).toHaveAttribute('aria-selected', 'true');
  await expect(newsTab).toBeInViewport();
});

test('the first truck is published after accepting the terms', async ({
  page,
  request,
  device,
}) => {
  const account = await Account.signIn(request, 'operator@example.com', {
    hasAcceptedTerms: false,
  });
  await device.launch({ account });
  await openDashboard(page);
  await getButton(page, 'Add your truck').click();
  await page.getByLabel('Name', { exact: true }).fill('Bao Bus');
  await page.getByRole('checkbox', { name: 'Asian' }).click();
  await getButton(page, 'Create truck').click();

  await getButton(page.getByRole('alertdialog'), 'Accept and continue').click();

  await expect(getButton(page, /^Bao Bus, Published/)).toBeVisible();
});
