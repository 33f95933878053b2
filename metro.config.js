const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// pdf-lib's ES build bundles, then crashes on tslib's `__extends`.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === 'pdf-lib' ? 'pdf-lib/cjs/index.js' : name, platform);

module.exports = config;
