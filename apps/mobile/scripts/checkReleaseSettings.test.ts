import { spawnSync } from 'node:child_process';

import { listSettingErrors } from './checkReleaseSettings';

const ANDROID_SETTINGS = {
  API_URL: 'https://api.example.com',
  GOOGLE_MAPS_API_KEY: 'maps-key',
  ANDROID_KEYSTORE_PATH: '/keys/upload.jks',
  ANDROID_KEYSTORE_PASSWORD: 'store-password',
  ANDROID_KEY_ALIAS: 'upload',
  ANDROID_KEY_PASSWORD: 'key-password',
};
const IOS_SETTINGS = {
  API_URL: 'https://api.example.com',
  ASSOCIATED_DOMAIN: 'api.example.com',
  DEVELOPMENT_TEAM: 'ABCDE12345',
};

test.each([
  ['android', ANDROID_SETTINGS],
  ['ios', IOS_SETTINGS],
])('accepts complete settings for %s', (platform, settings) => {
  expect(listSettingErrors(platform, settings)).toEqual([]);
});

test.each([
  ...Object.keys(ANDROID_SETTINGS).map(name => [name, '']),
  ['API_URL', 'http://api.example.com'],
  ['API_URL', 'https://localhost:8000'],
  ['API_URL', 'api.example.com'],
  ['ANDROID_KEYSTORE_PATH', '/home/build/.android/debug.keystore'],
])('refuses %s="%s" for android', (name, value) => {
  const errors = listSettingErrors('android', {
    ...ANDROID_SETTINGS,
    [name]: value,
  });

  expect(errors).toEqual([expect.stringContaining(name)]);
});

test.each([
  ...Object.keys(IOS_SETTINGS).map(name => [name, '']),
  ['ASSOCIATED_DOMAIN', 'localhost'],
])('refuses %s="%s" for ios', (name, value) => {
  const errors = listSettingErrors('ios', { ...IOS_SETTINGS, [name]: value });

  expect(errors).toEqual([expect.stringContaining(name)]);
});

test('fails the build with a message', () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    [require.resolve('./checkReleaseSettings'), 'ios'],
    { env: { ...IOS_SETTINGS, API_URL: '' }, encoding: 'utf8' },
  );

  expect(stderr).toContain('error: API_URL is not set');
  expect(status).toBe(1);
});
