const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Emulator data and test output change constantly and hold no app source.
config.resolver.blockList = [config.resolver.blockList, /(^|[\\/])(\.data|test-results)[\\/].*/].flat();
// Evaluates a module when it is first used instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
