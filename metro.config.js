const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The map's bundled tiles and glyphs.
config.resolver.assetExts.push('pmtiles', 'pbf');
// The address is inlined when index.tsx is transformed, so a cached result may hold an old one.
config.cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_DATA_URL}`;

module.exports = config;
