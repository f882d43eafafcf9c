const { version } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Without the version, Babel copies its newer helpers into every module.
    ['module:@react-native/babel-preset', { enableBabelRuntime: version }],
    'nativewind/babel',
  ],
};
