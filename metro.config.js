const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const applyPatches = require('./scripts/applyPatches');

applyPatches();

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  disableTypeScriptGeneration: true,
});
