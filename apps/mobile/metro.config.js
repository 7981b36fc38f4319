const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, plus the ids by which Sentry finds source maps.
// They watch this package and the root node_modules, so servers/ is never crawled.
const config = getSentryExpoConfig(__dirname, {
  enableSourceContextInDevelopment: false,
  injectReleaseForWeb: false,
  optionsFile: false,
});

// The preview's font.
config.resolver.assetExts.push('woff2');

module.exports = config;
