import Constants from 'expo-constants';

interface BuildConfig {
  apiUrl: string;
  sentryDsn: string | undefined;
}

function readExtra(name: keyof BuildConfig): string | undefined {
  const value: unknown = Constants.expoConfig?.extra?.[name];
  return typeof value === 'string' && value !== '' ? value : undefined;
}

/** Reads the values that app.config.js had when the native app was built. */
export function readBuildConfig(): BuildConfig {
  const apiUrl = readExtra('apiUrl');
  if (!apiUrl) {
    throw new Error(
      'API_URL was not set for this build; see docs/phone-builds.md.',
    );
  }
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    sentryDsn: readExtra('sentryDsn'),
  };
}
