const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Emulator data and test output change constantly and hold no app source.
config.resolver.blockList = [config.resolver.blockList, /(^|[\\/])(\.data|test-results)[\\/].*/].flat();

module.exports = config;
