const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Fast Refresh needs this method, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  const promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return { ...resolvers, promise };
};

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
// The map's bundled tiles and glyphs.
config.resolver.assetExts.push('pmtiles', 'pbf');

module.exports = config;
