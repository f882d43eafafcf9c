const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@fortawesome/react-native',
  '@notifee',
  'nativewind',
  'expo',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/support/noStyles.js' },
  transform: { '\\.jsx$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
};
