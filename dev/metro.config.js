// Used only for the production export. The development server uses the root configuration.

const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.join(__dirname, '..')];
config.resolver.assetExts.push('wasm');

module.exports = config;
