import { NativeModules, Platform } from 'react-native';

import { passkeys } from './passkeys';

// The library's JavaScript runs; only its native module is replaced.
jest.mock('react-native-passkey', () => {
  const { NativeModules } = require('react-native');
  NativeModules.Passkey = { create: jest.fn(), get: jest.fn() };
  return jest.requireActual('react-native-passkey');
});

const OPTIONS = { challenge: 'Y2hhbGxlbmdl', rpId: 'api.example.com' };
const CREDENTIAL = { id: 'aWQ', rawId: 'aWQ', type: 'public-key' };

beforeEach(() => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.0');
});

test('is unsupported before iOS 15', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('14.8');

  expect(passkeys.isSupported()).toBe(false);
});

test('resolves with the created credential', async () => {
  NativeModules.Passkey.create.mockResolvedValue(JSON.stringify(CREDENTIAL));

  expect(await passkeys.createCredential(OPTIONS)).toEqual(CREDENTIAL);
});

test("passes the server's options to the platform", async () => {
  NativeModules.Passkey.get.mockResolvedValue(CREDENTIAL);

  await passkeys.getCredential(OPTIONS);

  const [requestJson] = NativeModules.Passkey.get.mock.lastCall;
  expect(JSON.parse(requestJson)).toEqual(OPTIONS);
});

test('resolves with null when the user cancels', async () => {
  NativeModules.Passkey.get.mockRejectedValue({ code: 'UserCancelled' });

  expect(await passkeys.getCredential(OPTIONS)).toBeNull();
});

test('rejects with an Error that names any other failure', async () => {
  NativeModules.Passkey.get.mockRejectedValue({ code: 'BadConfiguration' });

  await expect(passkeys.getCredential(OPTIONS)).rejects.toThrow(
    'BadConfiguration',
  );
});

test('rejects options without a challenge', async () => {
  await expect(passkeys.getCredential({})).rejects.toThrow('options.challenge');
});
