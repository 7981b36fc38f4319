import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createAppearance, createTruck, HAUPTPLATZ } from './support/arrange';
import { GRAZ, toInstant } from './support/environment';
import { expect, test } from './support/fixtures';
import { getButton, getMap, openTab } from './support/screens';

const TEN_METRES_IN_LATITUDE_DEGREES = 0.00009;

/** The centre of the whole map view, which lies south of the centre of the area above the sheet. */
async function readMapCenter(page: Page): Promise<unknown> {
  const center = await getMap(page)
    .locator('[data-center]')
    .getAttribute('data-center');
  return JSON.parse(center ?? 'null');
}

/** Each truck row has one heart, which is named after the truck. */
function getHearts(page: Page) {
  return page.getByRole('button', { name: /^Follow / });
}

test('acceptance 1: with location denied, choosing Graz centres the map on it with the empty state', async ({
  page,
  device,
}) => {
  await device.launchFreshInstall();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText(/Location access is off/)).toBeVisible();

  await page.getByRole('button', { name: 'Choose home town' }).click();
  await page.getByRole('searchbox').fill('Graz');
  await page.getByRole('button', { name: 'Graz, Styria, Austria' }).click();

  await expect
    .poll(() => readMapCenter(page))
    .toEqual({
      lat: expect.closeTo(GRAZ.lat, 1),
      lng: expect.closeTo(GRAZ.lng, 2),
    });
  await expect(page.getByText('Graz · 10 km')).toBeVisible();
  await expect(
    page.getByText('No trucks here on this date – widen radius or change date'),
  ).toBeInViewport();
});

test('acceptance 3: two trucks 10 m apart share a pin that lists both', async ({
  page,
  device,
  operator,
}) => {
  await createAppearance(operator, await createTruck(operator));
  await createAppearance(
    operator,
    await createTruck(operator, { name: 'Bohnenbus' }),
    { lat: HAUPTPLATZ.lat + TEN_METRES_IN_LATITUDE_DEGREES },
  );
  await device.launch();
  const pins = getMap(page).getByRole('button');
  await expect(pins).toHaveText(['2']);

  await pins.click();

  await expect(
    page.getByRole('heading', { name: '2 trucks at Hauptplatz' }),
  ).toBeInViewport();
  await expect(
    page.getByRole('button', { name: /^Murburger, 11:00–14:00/ }),
  ).toBeInViewport();
  await expect(
    page.getByRole('button', { name: /^Bohnenbus, 11:00–14:00/ }),
  ).toBeInViewport();
});

test('acceptance 6: an offline relaunch shows the cached map and list with the banner', async ({
  page,
  device,
  operator,
}) => {
  await createAppearance(operator, await createTruck(operator));
  await device.launch();
  await expect(page.getByText('1 open near you')).toBeVisible();
  await device.waitForCache();

  await device.goOffline();
  await device.relaunch();

  await expect(
    getMap(page).getByRole('button', { name: /^Murburger/ }),
  ).toBeInViewport();
  await expect(
    page.getByText(/^Offline – showing data from 12:0\d$/),
  ).toBeVisible();
  await openTab(page, 'List');
  await expect(
    page.getByRole('button', { name: /^Murburger, Hauptplatz/ }),
  ).toBeVisible();
});

test('acceptance 8: coffee and open now list only the coffee trucks that are open', async ({
  page,
  device,
  operator,
}) => {
  const openTruck = await createTruck(operator, {
    name: 'Bohnenbus',
    categories: ['coffee'],
  });
  const laterTruck = await createTruck(operator, {
    name: 'Espresso Ape',
    categories: ['coffee'],
  });
  await createAppearance(operator, openTruck);
  await createAppearance(operator, laterTruck, { start: toInstant('13:00') });
  await createAppearance(operator, await createTruck(operator));
  await device.launch();
  await openTab(page, 'List');
  await expect(getHearts(page)).toHaveCount(3);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Coffee' }).click();
  await page.getByRole('switch', { name: 'Open now' }).click();
  await page.getByRole('button', { name: 'Apply · 1 truck' }).click();

  await expect(getHearts(page)).toHaveCount(1);
  await expect(getHearts(page)).toHaveAccessibleName('Follow Bohnenbus');
});

test('acceptance 11: Navigate opens the map app at the appearance', async ({
  page,
  device,
  operator,
}) => {
  await createAppearance(
    operator,
    await createTruck(operator, { name: 'Truly Food & More' }),
  );
  await device.launch();
  await getMap(page)
    .getByRole('button', { name: /^Truly Food/ })
    .click();

  await page.getByRole('button', { name: 'Navigate' }).click();

  await expect(device.banners).toContainText(
    /47\.070930?,15\.438280?.*Truly%20Food%20%26%20More/,
  );
});

test('a dish finds its truck while offline', async ({
  page,
  device,
  operator,
}) => {
  const truck = await createTruck(operator, { name: 'Bosporus Bus' });
  await operator.send('PUT', `/trucks/${truck.id}/menu/${randomUUID()}`, {
    name: 'Döner',
    priceMinor: 650,
  });
  await createAppearance(operator, truck);
  await createAppearance(operator, await createTruck(operator));
  await device.launch();
  await expect(page.getByText('Döner')).toBeVisible();
  await device.waitForCache();
  await device.goOffline();
  await device.relaunch();

  await openTab(page, 'List');
  await page.getByRole('searchbox').fill('doner');

  await expect(getHearts(page)).toHaveCount(1);
  await expect(getHearts(page)).toHaveAccessibleName('Follow Bosporus Bus');
  await expect(
    page.getByRole('button', { name: /Döner €6\.50/ }),
  ).toBeVisible();
});

test.describe('with an appearance from 20:00 to 02:00 and the app open', () => {
  const NEXT_DAY = '2027-06-16';

  test.beforeEach(async ({ page, device, operator }) => {
    await createAppearance(operator, await createTruck(operator), {
      start: toInstant('20:00'),
      end: toInstant('02:00', NEXT_DAY),
    });
    await device.launch();
    await getButton(page, 'Murburger: Opens 20:00').waitFor();
  });

  test('its pin is open after midnight', async ({ page, clock }) => {
    await clock.advanceTo(toInstant('01:00', NEXT_DAY));

    await expect(
      getButton(page, 'Murburger: Open · until 02:00'),
    ).toBeVisible();
  });

  test('its pin is gone at its end', async ({ page, clock }) => {
    await clock.advanceTo(toInstant('02:00', NEXT_DAY));

    await expect(getMap(page).getByRole('button')).toHaveCount(0);
  });
});
