import type { APIRequestContext, Page } from '@playwright/test';

import type { Schemas } from '../apps/mobile/src/types/api.types';
import { readSignInCode, type Account } from './support/Account';
import { createAppearance, createTruck } from './support/arrange';
import { API_URL, toInstant } from './support/environment';
import { expect, test } from './support/fixtures';
import { getButton, openSettings, openTab } from './support/screens';

const EMAIL = 'eater@example.com';
const EMPTY_TEXT = 'Tap the heart on a truck to follow it';

async function leaveSettings(page: Page) {
  await page.getByRole('link', { name: /back/i }).click();
  await page.getByRole('link', { name: /back/i }).click();
}

/** Presses the row called `name`, then the dialog's button called `confirmLabel`. */
async function confirmAction(
  page: Page,
  name: string | RegExp,
  confirmLabel = name,
) {
  await getButton(page, name).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: confirmLabel })
    .click();
}

async function submitEmailAndCode(page: Page, request: APIRequestContext) {
  await page.getByLabel('Email address').fill(EMAIL);
  await getButton(page, 'Send code').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page
    .getByLabel('Six-digit code')
    .fill(await readSignInCode(request, EMAIL));
  await expect(page.getByText(`Signed in as ${EMAIL}`)).toBeVisible();
}

async function listFavouriteIds(account: Account): Promise<string[]> {
  const { results } = await account.send<Schemas['FavouritePage']>(
    'GET',
    '/favourites',
  );
  return results.map(({ truckId }) => truckId);
}

async function publishOpenTruck(operator: Account) {
  const truck = await createTruck(operator);
  await createAppearance(operator, truck);
  return truck;
}

async function addVirtualAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function signOutAndUsePasskey(page: Page) {
  await confirmAction(page, 'Sign out');
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Sign in with a passkey').click();
}

test('acceptance 7: a favourite added offline appears on another device', async ({
  page,
  device,
  secondDevice,
  operator,
  signIn,
}) => {
  const truck = await publishOpenTruck(operator);
  const account = await signIn(EMAIL);
  await device.launch({ account });
  await expect(getButton(page, 'Follow Murburger')).toBeVisible();
  await device.goOffline();
  await getButton(page, 'Follow Murburger').click();
  await device.relaunch();

  await device.goOnline();

  await expect.poll(() => listFavouriteIds(account)).toEqual([truck.id]);
  await secondDevice.launch({ account: await signIn(EMAIL) });
  await openTab(secondDevice.page, 'Favourites');
  await expect(
    getButton(secondDevice.page, 'Unfollow Murburger'),
  ).toBeVisible();
});

test('acceptance 12: deleting the account signs out and the next sign-in starts empty', async ({
  page,
  request,
  device,
  operator,
  signIn,
}) => {
  const truck = await publishOpenTruck(operator);
  const account = await signIn(EMAIL);
  await account.send('PUT', `/favourites/${truck.id}`);
  await device.launch({ account });
  await openTab(page, 'Favourites');
  await expect(getButton(page, 'Unfollow Murburger')).toBeVisible();
  await openSettings(page);

  await confirmAction(page, 'Delete account');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await leaveSettings(page);
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
  await getButton(page, 'Sign in to restore favourites').click();
  await submitEmailAndCode(page, request);
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
  expect(await listFavouriteIds(await signIn(EMAIL))).toEqual([]);
});

test('local favourites merge into the account at sign-in', async ({
  page,
  request,
  device,
  operator,
  signIn,
}) => {
  const localTruck = await publishOpenTruck(operator);
  const remoteTruck = await createTruck(operator, { name: 'Bohnenbus' });
  const account = await signIn(EMAIL);
  await account.send('PUT', `/favourites/${remoteTruck.id}`);
  await device.launch();
  await getButton(page, 'Follow Murburger').click();
  await getButton(page, 'Account').click();
  await getButton(page, 'Sign in').click();

  await submitEmailAndCode(page, request);

  await expect
    .poll(() => listFavouriteIds(account))
    .toEqual([remoteTruck.id, localTruck.id]);
});

test('the profile of a truck followed in another town opens offline', async ({
  page,
  device,
  operator,
  signIn,
}) => {
  const truck = await createTruck(operator);
  await createAppearance(operator, truck, {
    lat: 48.2003,
    lng: 16.3697,
    address: 'Karlsplatz 1, Wien',
    placeLabel: 'Karlsplatz',
  });
  const account = await signIn(EMAIL);
  await account.send('PUT', `/favourites/${truck.id}`);
  await device.launch({ account });
  await openTab(page, 'Favourites');
  await expect(getButton(page, /^Murburger, Karlsplatz/)).toBeVisible();
  await device.goOffline();
  await device.relaunch();
  await openTab(page, 'Favourites');

  await getButton(page, /^Murburger, Karlsplatz/).click();

  await expect(getButton(page, /^Navigate.*Karlsplatz/)).toBeVisible();
});

test('a changed radius reaches another device', async ({
  page,
  device,
  secondDevice,
  signIn,
}) => {
  const account = await signIn(EMAIL);
  await device.launch({ account });
  await openSettings(page);

  await getButton(page, 'Increase radius').click();

  await expect
    .poll(() => account.send('GET', '/profile'))
    .toMatchObject({ radiusKm: 11 });
  await secondDevice.launch({ account: await signIn(EMAIL) });
  await openSettings(secondDevice.page);
  await expect(
    secondDevice.page.getByText('11 km', { exact: true }),
  ).toBeVisible();
});

test('a favourite is saved after the access token has expired', async ({
  page,
  clock,
  device,
  operator,
  signIn,
}) => {
  const truck = await publishOpenTruck(operator);
  const account = await signIn(EMAIL);
  await device.launch({ account });
  await clock.advanceTo(toInstant('13:00'));

  await getButton(page, 'Follow Murburger').click();

  await expect.poll(() => listFavouriteIds(account)).toEqual([truck.id]);
});

test('a favourite is saved after the server hung past the timeout', async ({
  page,
  device,
  operator,
  signIn,
}) => {
  const truck = await publishOpenTruck(operator);
  const account = await signIn(EMAIL);
  await device.launch({ account });
  await page.route(`${API_URL}/favourites/*`, () => {}, { times: 1 });

  await getButton(page, 'Follow Murburger').click();

  await expect
    .poll(() => listFavouriteIds(account), { timeout: 45_000 })
    .toEqual([truck.id]);
});

test('signing out revokes the refresh token', async ({
  page,
  device,
  signIn,
}) => {
  const account = await signIn(EMAIL);
  await device.launch({ account });
  await openSettings(page);

  await confirmAction(page, 'Sign out');

  await expect(() =>
    expect(account.send('GET', '/profile')).rejects.toThrow('401'),
  ).toPass();
});

test('the export hands the data to the share sheet', async ({
  page,
  device,
  signIn,
}) => {
  await device.launch({ account: await signIn(EMAIL) });
  await openSettings(page);

  await getButton(page, 'Export my data').click();

  await expect(device.banners).toContainText(`"email": "${EMAIL}"`);
});

test('the web page deletes an account', async ({ page, request, signIn }) => {
  const account = await signIn(EMAIL);
  await page.goto(`${API_URL}/account/delete`);
  await page.getByLabel('Email address').fill(EMAIL);
  await getButton(page, 'Send code').click();
  await expect(page.getByText('Enter the code')).toBeVisible();
  await page
    .getByLabel('Six-digit code')
    .fill(await readSignInCode(request, EMAIL));

  await getButton(page, 'Delete account').click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(account.send('GET', '/profile')).rejects.toThrow(
    'account_deleted',
  );
});

test.describe('with a passkey', () => {
  test.beforeEach(async ({ page, device, signIn }) => {
    await addVirtualAuthenticator(page);
    await device.launch({ account: await signIn(EMAIL) });
    await openSettings(page);
    await getButton(page, 'Add a passkey').click();
    await expect(page.getByText('Passkey from 15 Jun 2027')).toBeVisible();
  });

  test('the passkey signs in', async ({ page }) => {
    await signOutAndUsePasskey(page);

    await expect(page.getByText(`Signed in as ${EMAIL}`)).toBeVisible();
  });

  test('a removed passkey is refused', async ({ page }) => {
    await confirmAction(page, /^Remove passkey/, 'Remove');
    await expect(page.getByText('Passkey from')).toBeHidden();

    await signOutAndUsePasskey(page);

    await expect(
      page.getByText('This passkey no longer belongs to an account'),
    ).toBeVisible();
  });
});
