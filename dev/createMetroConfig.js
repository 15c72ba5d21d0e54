const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const { EXPO_PUBLIC_EMULATOR_HOST, EXPO_PUBLIC_PORT_OFFSET } = process.env;
  return {
    ...config,
    watchFolders: [path.resolve(__dirname, '..')],
    // An export inlines these variables, and Metro's cache key does not include them.
    cacheVersion: `${EXPO_PUBLIC_EMULATOR_HOST}:${EXPO_PUBLIC_PORT_OFFSET}`,
  };
};
