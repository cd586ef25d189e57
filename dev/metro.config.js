const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Expo takes its entry from package.json, so the browser's entry has an Expo root of its own.
const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Arriving photos and Python environments are no source: watching them would only cost time.
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.(data|venv)([\\/]|$)/].flat();

module.exports = withNativeWind(config, {
  input: './global.css',
  disableTypeScriptGeneration: true,
});
