const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { resolver, transformer } = require('../metro.config');

const config = getDefaultConfig(__dirname);
// The app's sources are in the repository root, which is not a workspace.
config.watchFolders = [path.join(__dirname, '..')];
config.resolver.blockList = resolver.blockList;
config.transformer.getTransformOptions = transformer.getTransformOptions;

module.exports = config;
