const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** Listed one by one: watching the repository root would also crawl `server/target`. */
const SOURCE_DIRECTORIES = ['app', 'assets', 'dev', 'node_modules', 'src', 'web'];

/** Metro configuration for a development entry point whose sources lie outside `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = SOURCE_DIRECTORIES.map((name) => path.resolve(__dirname, '../..', name));
  return config;
}

module.exports = { createMetroConfig };
