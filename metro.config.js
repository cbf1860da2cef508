const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const path = require('node:path');

/** Metro's watcher crashes when a directory vanishes as it is found, as Vite's temporary ones do. */
const OUTPUT_DIRECTORIES = ['build', 'screenshots', 'test-results'];

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\]|$)`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel writes this variable into index.js, and Metro's cache key ignores the environment.
  cacheVersion: `serverUrl=${process.env.AWNING_SERVER_URL ?? ''}`,
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...OUTPUT_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});
