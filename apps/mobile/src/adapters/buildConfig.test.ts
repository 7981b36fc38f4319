import Constants from 'expo-constants';

import { readBuildConfig } from './buildConfig';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

test('reads the API URL without its trailing slash', () => {
  Constants.expoConfig.extra = { apiUrl: 'https://api.example.com/' };

  expect(readBuildConfig().apiUrl).toBe('https://api.example.com');
});

test('treats an empty Sentry DSN as absent', () => {
  Constants.expoConfig.extra = { apiUrl: 'https://a.example', sentryDsn: '' };

  expect(readBuildConfig().sentryDsn).toBeUndefined();
});

test('refuses to start without an API URL', () => {
  Constants.expoConfig.extra = {};

  expect(readBuildConfig).toThrow('API_URL was not set');
});
