const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// This project is not a workspace of its own, so Metro has to be told where the rest of the code is.
config.watchFolders = ['core', 'dev', 'mobile', 'node_modules'].map((folder) =>
  path.join(__dirname, '../..', folder),
);

module.exports = config;
