const { availableParallelism } = require('node:os');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// server/domain would otherwise resolve its libraries from the server's packages, which puts a
// second copy of each in the bundle.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]server[\\/]node_modules[\\/].*/,
].flat();

// A module loads on first use, so launch does not evaluate the camera, the guide or the forms.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Babel inlines the server's address, but Metro's cache key ignores the environment.
config.cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_API_URL}`;

// The default uses one worker on a two-core machine.
config.maxWorkers = availableParallelism();

module.exports = config;
