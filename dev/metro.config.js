const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { BLOCKED_PATH_PATTERNS } = require('../scripts/metroBlockList');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = [config.resolver.blockList, BLOCKED_PATH_PATTERNS].flat();
config.resolver.assetExts.push('wasm');

module.exports = config;
