const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');
config.watchFolders.push(...['src', 'contract', 'assets'].map((name) => path.join(__dirname, '..', name)));

module.exports = config;
