const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes this variable into index.js, and Metro's cache key ignores the environment.
  cacheVersion: `serverUrl=${process.env.AWNING_SERVER_URL ?? ''}`,
});
