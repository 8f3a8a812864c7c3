const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const previewDirectory = path.dirname(module.filename);
const config = getDefaultConfig(previewDirectory);

config.watchFolders = [path.dirname(previewDirectory)];
// expo-sqlite runs SQLite as WebAssembly in the browser.
config.resolver.assetExts.push("wasm");

module.exports = config;
