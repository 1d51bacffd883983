const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Not the repository root: Metro's watcher crashes on the temporary directories of other tools.
  watchFolders: ['../node_modules', '../packages'].map((name) => path.resolve(__dirname, name)),
});
