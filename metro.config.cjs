const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// server/domain would otherwise resolve its libraries from the server's packages, which puts a
// second copy of each in the bundle.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]server[\\/]node_modules[\\/].*/,
].flat();

module.exports = config;
