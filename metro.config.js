const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server is a separate package, and crawling its node_modules slows every start.
const serverDirectory = path.join(__dirname, 'server') + path.sep;
config.resolver.blockList = [
  ...config.resolver.blockList,
  new RegExp(`^${serverDirectory.replace(/[^\w]/g, '\\$&')}`),
];

module.exports = config;
