const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { copyOcrAssets } = require('./preview/ocr/copyOcrAssets');

// Both `expo start` and `expo export` load this file before they read the public directory.
copyOcrAssets();

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = require('../metro.config').transformer.getTransformOptions;
config.watchFolders.push(...['src', 'test'].map((directory) => path.join(__dirname, '..', directory)));
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
