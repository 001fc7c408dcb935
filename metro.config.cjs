const { availableParallelism } = require('node:os');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// server/domain would otherwise resolve its libraries from the server's packages, which puts a
// second copy of each in the bundle.
const serverPackagesPath = path.join(__dirname, 'server', 'node_modules', path.sep);
config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${serverPackagesPath.replace(/[^\w/]/g, '\\$&')}`),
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
