const fs = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../metro.config');

// The browser preview loads Skia's WebAssembly build from public/, which git ignores.
fs.cpSync(
  path.dirname(require.resolve('canvaskit-wasm/bin/full/canvaskit.js')),
  path.join(__dirname, 'public', 'canvaskit'),
  { recursive: true },
);

const config = getDefaultConfig(__dirname);
config.watchFolders = [rootConfig.projectRoot];
config.resolver.blockList = rootConfig.resolver.blockList;

module.exports = config;
