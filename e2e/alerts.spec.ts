import type { APIRequestContext, Page } from '@playwright/test';

import type { Account } from './support/Account';
import { createAppearance, createTruck, HAUPTPLATZ } from './support/arrange';
import { API_URL, toInstant } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  getButton,
  openCalendar,
  openSettings,
  openTab,
} from './support/screens';

const FIVE_KM_AWAY = { lat: HAUPTPLATZ.lat + 0.042, lng: HAUPTPLATZ.lng };
const AT_ONE = { start: toInstant('13:00'), end: toInstant('15:00') };

/** Runs the Celery task in the server's worker and returns how many pushes it sent. */
async function runAlertTask(request: APIRequestContext): Promise<number> {
  const response = await request.post(`${API_URL}/e2e/alert-task`, {
    failOnStatusCode: true,
  });
  return (await response.json()).pushCount;
}

async function scheduleTruck(operator: Account, name: string) {
  const truck = await createTruck(operator, { name });
  await createAppearance(operator, truck, {
    ...AT_ONE,
    ...FIVE_KM_AWAY,
  });
  return truck;
}

async function switchOnAlerts(page: Page): Promise<void> {
  await openSettings(page);
  await page.getByRole('switch', { name: 'Nearby alerts' }).click();
}

async function waitForPendingAlertCount(
  page: Page,
  count: number,
): Promise<void> {
  const readCount = () =>
    page.evaluate(
      () =>
        JSON.parse(localStorage.getItem('device:alerts') ?? '{}').state?.pending
          .length,
    );
  await expect.poll(readCount).toBe(count);
}

async function waitForPushRegistration(
  eater: Account,
  expectedProfile: Record<string, unknown>,
): Promise<void> {
  await expect
    .poll(() => eater.send<Record<string, unknown>>('GET', '/profile'))
    .toMatchObject(expectedProfile);
  await expect
    .poll(() => eater.send('GET', '/account/export'))
    .toMatchObject({ pushTokens: [{}] });
}

test('acceptance 5: a followed truck sends exactly one alert, another truck none', async ({
  page,
  request,
  device,
  operator,
  signIn,
  clock,
}) => {
  const followedTruck = await scheduleTruck(operator, 'Murburger');
  await scheduleTruck(operator, 'Bohnenbus');
  const eater = await signIn('eater@example.com');
  await eater.send('PUT', `/favourites/${followedTruck.id}`);
  await device.launch({ account: eater });
  await switchOnAlerts(page);
  await page.getByRole('switch', { name: 'Alert only for favourites' }).click();
  await waitForPushRegistration(eater, { alertsFavouritesOnly: true });
  await waitForPendingAlertCount(page, 1);

  await clock.advanceTo(toInstant('12:30'));
  const pushCounts = [await runAlertTask(request), await runAlertTask(request)];

  expect(pushCounts).toEqual([1, 0]);
  await expect(device.banners).toHaveText([/Murburger opens at 13:00/]);
});

test('a push reaches an open app that has no local schedule', async ({
  page,
  request,
  device,
  operator,
  signIn,
  clock,
}) => {
  await scheduleTruck(operator, 'Murburger');
  const eater = await signIn('eater@example.com');
  await page.route('**/alerts/schedule', route => route.abort());
  await device.launch({ account: eater });
  await switchOnAlerts(page);
  await waitForPushRegistration(eater, { alertsOn: true });

  await clock.advanceTo(toInstant('12:30'));
  await runAlertTask(request);

  await expect(device.banners).toHaveText([/Murburger opens at 13:00/]);
});

test('acceptance 10: a cancelled appearance shows its badge and sends no alert', async ({
  page,
  request,
  device,
  secondDevice,
  operator,
  signIn,
  clock,
}) => {
  await scheduleTruck(operator, 'Murburger');
  const eater = await signIn('eater@example.com');
  await device.launch({ account: eater });
  await switchOnAlerts(page);
  await waitForPushRegistration(eater, { alertsOn: true });
  await waitForPendingAlertCount(page, 1);
  await device.relaunch();
  await openTab(page, 'List');
  await secondDevice.launch({ account: operator });
  await openCalendar(secondDevice.page);

  await getButton(secondDevice.page, /^Actions for/).click();
  await getButton(secondDevice.page, 'Cancel appearance').click();
  await waitForPendingAlertCount(page, 0);
  await clock.advanceTo(toInstant('12:30'));

  await expect(
    page.getByRole('button', { name: /^Murburger.*Cancelled/ }),
  ).toBeVisible();
  expect(await runAlertTask(request)).toBe(0);
  await expect(device.banners).toHaveCount(0);
});

test('an alert arrives offline without an account and opens the truck', async ({
  page,
  device,
  operator,
  clock,
}) => {
  await scheduleTruck(operator, 'Murburger');
  await device.launch();
  await switchOnAlerts(page);
  await waitForPendingAlertCount(page, 1);
  await device.goOffline();

  await clock.advanceTo(toInstant('12:30'));
  await device.banners.click();

  await expect(page.getByRole('heading', { name: 'Murburger' })).toBeVisible();
});

test('a new appearance reaches an open list without a refresh', async ({
  page,
  device,
  operator,
}) => {
  await device.launch();
  await openTab(page, 'List');
  await page.getByText('No trucks here on this date').last().waitFor();

  await createAppearance(
    operator,
    await createTruck(operator, { name: 'Bohnenbus' }),
  );

  await expect(page.getByRole('button', { name: /^Bohnenbus/ })).toBeVisible();
});

test('an alert for a truck that was deleted since says so', async ({
  page,
  device,
  operator,
  clock,
}) => {
  const truck = await scheduleTruck(operator, 'Murburger');
  await device.launch();
  await switchOnAlerts(page);
  await waitForPendingAlertCount(page, 1);
  await clock.advanceTo(toInstant('12:30'));
  await device.banners.waitFor();
  await operator.send('DELETE', `/trucks/${truck.id}`);

  await device.banners.click();

  await expect(page.getByText('This truck is no longer listed')).toBeVisible();
});
