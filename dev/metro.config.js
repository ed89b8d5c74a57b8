const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');
// The default covers the workspaces only, and src is not one.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
