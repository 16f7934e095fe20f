const { cpSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const root = path.dirname(__dirname);

// Expo takes a public folder only from inside the project.
cpSync(path.join(root, 'public'), path.join(__dirname, 'public'), {
  recursive: true,
});

const config = getDefaultConfig(__dirname);
config.watchFolders = [root];
config.resolver.nodeModulesPaths = [path.join(root, 'node_modules')];

module.exports = withNativeWind(config, {
  input: path.join(root, 'global.css'),
  inlineRem: 16,
});
