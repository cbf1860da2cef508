const ES_MODULE_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  '@noble/hashes',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './dev/testing/ignoreLibraryWarnings.ts'],
  testTimeout: 60_000,
  testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}'],
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};
