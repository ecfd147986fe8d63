const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../../metro.config');

const config = getDefaultConfig(__dirname);
config.cacheVersion = appConfig.cacheVersion;
// Fast Refresh must watch the app's source, which is outside this directory.
config.watchFolders = [path.resolve(__dirname, '../..')];
config.resolver.blockList = [/[\\/]\.(venv|artifacts|mypy_cache|hypothesis)[\\/]/];

module.exports = config;
