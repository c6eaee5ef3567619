const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Without this, Metro ignores edits in src/, even after a reload.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
