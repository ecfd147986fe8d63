const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A production transform inlines these variables, but Metro's cache key leaves them out.
const publicVariables = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);
config.cacheVersion = JSON.stringify([config.cacheVersion, ...publicVariables.sort()]);

module.exports = config;
