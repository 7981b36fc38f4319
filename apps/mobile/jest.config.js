const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@sentry',
  '@notifee',
  '@iconify-icons',
  '@fortawesome/react-native-fontawesome',
  '@shopify/flash-list',
  'standard-navigation',
  'supercluster',
  'kdbush',
  'uuid',
];

const sharedOptions = {
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    },
    {
      ...sharedOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      // Only components differ between the platforms.
      testMatch: ['<rootDir>/**/*.test.tsx'],
    },
  ],
};
