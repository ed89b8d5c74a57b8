const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The default covers the workspaces only, and src is not one.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
