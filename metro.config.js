const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // NativeWind's default of 14 would make the phone differ from the preview.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
