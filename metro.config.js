const { getDefaultConfig } = require('expo/metro-config');

const { BLOCKED_PATH_PATTERNS } = require('./scripts/metroBlockList');

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [config.resolver.blockList, BLOCKED_PATH_PATTERNS].flat();

module.exports = config;
