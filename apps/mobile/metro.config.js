const { getDefaultConfig } = require('expo/metro-config');

// The defaults watch this package and the root node_modules, so servers/ is never crawled.
module.exports = getDefaultConfig(__dirname);
