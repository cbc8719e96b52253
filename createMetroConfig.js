const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// These directories change constantly while the server and the tests run.
const UNWATCHED_DIRECTORIES = ['server', 'test-results', 'playwright-report', 'screenshots'].map(
  (name) => new RegExp(`^${path.join(__dirname, name).replace(/\W/g, '\\$&')}(?:[\\\\/]|$)`),
);

/** Returns the Metro configuration of the entry point whose package.json is in projectRoot. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [config.resolver.blockList, UNWATCHED_DIRECTORIES].flat();
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
