const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Expo's default config already follows the npm workspaces.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: path.join(__dirname, 'global.css'),
  configPath: path.join(__dirname, 'tailwind.config.js'),
  // The default of 14 would make every spacing smaller on phones than in a browser.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
