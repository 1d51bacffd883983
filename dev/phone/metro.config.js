const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../mobile/metro.config');

/** Matches the URL that a debug build requests, with or without its origin. */
const ENTRY_URL_PATTERN = /^(\w+:\/\/[^/]+)?\/index(?=\.bundle|\.map|\?)/;

module.exports = mergeConfig(appConfig, {
  watchFolders: [...appConfig.watchFolders, __dirname, path.resolve(__dirname, '../standIns')],
  server: {
    // A URL cannot address a file above the server root, which defaults to mobile/.
    unstable_serverRoot: path.resolve(__dirname, '../..'),
    rewriteRequestUrl: (url) => url.replace(ENTRY_URL_PATTERN, '$1/dev/phone/index'),
  },
  // Images in the hoisted node_modules have `..` in their path, which only a query string keeps.
  transformer: { publicPath: '/assets/?unstable_path=.' },
});
