const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.dirname(__dirname));
// expo-sqlite's web build imports its WebAssembly binary.
config.resolver.assetExts.push('wasm');

module.exports = config;
