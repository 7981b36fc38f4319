import type { Route } from '@playwright/test';

import { createAppearance, createTruck } from './support/arrange';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

/** Longer than three attempts of 10 s. */
const OFFLINE_DETECTION_TIMEOUT_MS = 45_000;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

const FAULTS: Record<string, (route: Route) => Promise<void>> = {
  hangs: async () => {},
  'returns 500': route => route.fulfill({ status: 500, headers: CORS_HEADERS }),
  'returns a captive portal': route =>
    route.fulfill({
      contentType: 'text/html',
      body: '<h1>Wi-Fi login</h1>',
      headers: CORS_HEADERS,
    }),
  'drops its replies': async route => {
    await route.fetch();
    await route.abort('connectionreset');
  },
};

for (const [description, handleRoute] of Object.entries(FAULTS)) {
  test(`cached data and the session survive a server that ${description}`, async ({
    page,
    device,
    operator,
  }) => {
    await createAppearance(operator, await createTruck(operator));
    await device.launch({ account: operator });
    await page.waitForFunction(() =>
      localStorage.getItem('cache:area')?.includes('Murburger'),
    );

    await page.route(`${API_URL}/**`, handleRoute);
    await device.relaunch();
    await page.getByRole('tab', { name: 'List' }).click();

    await expect(
      page.getByText(/^Offline – showing data from/).last(),
    ).toBeVisible({ timeout: OFFLINE_DETECTION_TIMEOUT_MS });
    await expect(page.getByRole('button', { name: /^Murburger/ })).toHaveCount(
      1,
    );
    await page.getByRole('button', { name: 'Account' }).click();
    await expect(page.getByText(operator.email)).toBeVisible();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}
