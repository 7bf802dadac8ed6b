const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs on WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
config.watchFolders = [path.resolve(__dirname, '../..')];

module.exports = config;
