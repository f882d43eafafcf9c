const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  'nativewind',
  'expo',
];

const project = (platform, folders) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: [`<rootDir>/test/${folders}/**/*.test.{js,jsx}`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/support/noStyles.js' },
  // Globals are slow to reach in Jest's sandbox, and posing めぶまる is all Math.
  sandboxInjectedGlobals: ['Math'],
  transform: { '\\.jsx$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
});

module.exports = {
  testTimeout: 120_000,
  projects: [project('ios', '*'), project('android', 'device')],
};
