const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache would not notice a change to Babel's options.
  cacheVersion: JSON.stringify(require('./babel.config')),
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind's default of 14 would make the phone differ from the preview.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
