import type { Schemas } from '../src/types/api.types';
import type { StoredAccount } from './api/accountRoutes';
import { inMemoryApi } from './api/inMemoryApi';
import { createDeviceInGraz, type Device } from './createDevice';

/** Signs `device` in and returns the account as the in-memory API stores it. */
export async function signIn(
  { services }: Device,
  {
    email = 'eater@example.com',
    ...overrides
  }: Partial<Schemas['Profile']> = {},
): Promise<StoredAccount> {
  const account = inMemoryApi.accounts.getOrCreateAccount(email);
  Object.assign(account.profile, overrides);
  await services.session.beginSession(
    inMemoryApi.accounts.issueTokens(account),
  );
  return account;
}

/** A device in Graz whose user has accepted the terms, unless `termsAcceptedAt` is null. */
export async function createSignedInDevice(
  overrides?: Partial<Schemas['Profile']>,
): Promise<Device> {
  const device = createDeviceInGraz();
  await signIn(device, overrides);
  return device;
}
