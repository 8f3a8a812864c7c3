require("tsx/cjs");

const { getDefaultConfig } = require("expo/metro-config");

const { assertReleaseSettings } = require("./scripts/release-settings");

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// app.config.ts checks earlier, but relies on NODE_ENV, which a shell can override. Every release
// bundle passes through here, also when Xcode or Gradle starts the build.
config.transformer.getTransformOptions = (entryFiles, options, getDependencies) => {
  if (!options.dev) assertReleaseSettings(process.env);
  return getTransformOptions(entryFiles, options, getDependencies);
};

module.exports = config;
