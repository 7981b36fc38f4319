import { ACCESSIBLE, setGenericPassword } from 'react-native-keychain';

import { createFakeStorage } from '../../test/fakeDependencies';
import { createTokenStorage } from './tokenStorage';

const mockKeychain = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  setGenericPassword: jest.fn(async (username, password, { service }) =>
    mockKeychain.set(service, { username, password }),
  ),
  getGenericPassword: async ({ service }) => mockKeychain.get(service) ?? false,
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
}));

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

let deviceStorage;

beforeEach(async () => {
  deviceStorage = createFakeStorage();
  await createTokenStorage(deviceStorage).save(TOKENS);
});

test('loads the saved tokens after a restart', async () => {
  expect(await createTokenStorage(deviceStorage).load()).toEqual(TOKENS);
});

test('keeps tokens readable in the background and out of backups', () => {
  expect(setGenericPassword.mock.lastCall[2].accessible).toBe(
    ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  );
});

test('removes the tokens from the keychain', async () => {
  await createTokenStorage(deviceStorage).clear();

  expect(mockKeychain.size).toBe(0);
});

test('discards the tokens of a previous installation', async () => {
  const tokens = await createTokenStorage(createFakeStorage()).load();

  expect(tokens).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
