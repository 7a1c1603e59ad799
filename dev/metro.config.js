const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

// Expo takes the entry point from package.json, so the dev entry needs its own project root.
const config = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };

// NativeWind resolves `input` against the working directory, which is the repository root.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
