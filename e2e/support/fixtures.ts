import { test as base, expect, type Page } from '@playwright/test';

import { Account } from './Account';
import { Device } from './Device';
import { API_URL } from './environment';
import { SharedClock } from './SharedClock';

interface Fixtures {
  clock: SharedClock;
  /** The device whose screen is `page`. */
  device: Device;
  secondDevice: Device;
  /** Signs in through the API with an emailed code; a new address gets a new account. */
  signIn: (email: string) => Promise<Account>;
  operator: Account;
}

async function provideDevice(
  page: Page,
  clock: SharedClock,
  use: (device: Device) => Promise<void>,
): Promise<void> {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', error => uncaughtErrors.push(error));
  await clock.attachContext(page.context());
  await use(await Device.create(page));
  expect(uncaughtErrors).toEqual([]);
}

export const test = base.extend<Fixtures>({
  clock: [
    async ({ request }, use) => {
      const clock = new SharedClock(request);
      await clock.updateServer();
      await request.post(`${API_URL}/e2e/reset`, { failOnStatusCode: true });
      await use(clock);
    },
    { auto: true },
  ],
  device: ({ page, clock }, use) => provideDevice(page, clock, use),
  secondDevice: async ({ browser, clock }, use) => {
    const context = await browser.newContext();
    await provideDevice(await context.newPage(), clock, use);
    await context.close();
  },
  signIn: ({ request }, use) => use(email => Account.signIn(request, email)),
  operator: async ({ signIn }, use) =>
    use(await signIn('operator@example.com')),
});

export { expect };
