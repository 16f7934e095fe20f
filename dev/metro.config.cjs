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

module.exports = config;
