const { cpSync } = require('node:fs');
const path = require('node:path');
const configFor = require('../build/metro.cjs');

const root = path.dirname(__dirname);

// Expo takes a public folder only from inside the project.
cpSync(path.join(root, 'public'), path.join(__dirname, 'public'), {
  recursive: true,
});

const config = configFor(__dirname);
config.watchFolders = [root];
config.resolver.nodeModulesPaths = [path.join(root, 'node_modules')];
// Metro files what it has compiled by the path from here, so an export reuses the release's.
if (process.env.NODE_ENV === 'production') config.projectRoot = root;

module.exports = config;
