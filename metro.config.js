const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The server's environment and data hold tens of thousands of files that Metro need not watch.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]server[\\/](\.venv|var)[\\/].*/,
].flat();

module.exports = config;
