const { getDefaultConfig } = require('expo/metro-config');

// The defaults watch this package and the root node_modules, so servers/ is never crawled.
const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('woff2');

module.exports = config;
