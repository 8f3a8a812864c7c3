require("tsx/cjs");

const { escapeRegExp } = require("es-toolkit");
const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const { assertReleaseSettings } = require("./scripts/release-settings");

const config = getDefaultConfig(__dirname);
const { blockList } = config.resolver;
const { getTransformOptions } = config.transformer;

// Source maps omit JSON modules, so check:bundles alone would miss one imported from dev/.
const devDirectoryPattern = new RegExp(`^${escapeRegExp(path.join(__dirname, "dev", path.sep))}`);
config.resolver.blockList = [blockList, devDirectoryPattern].flat();

// app.config.ts checks earlier, but relies on NODE_ENV, which a shell can override. Every release
// bundle passes through here, also when Xcode or Gradle starts the build.
config.transformer.getTransformOptions = (entryFiles, options, getDependencies) => {
  if (!options.dev) assertReleaseSettings(process.env);
  return getTransformOptions(entryFiles, options, getDependencies);
};

module.exports = config;
