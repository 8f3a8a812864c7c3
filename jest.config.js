const expoPreset = require("jest-expo/jest-preset");

/** Packages that publish only ES modules, which Jest has to transform. */
const ESM_PACKAGES = ["@svg-maps", "image-dimensions", "p-limit", "quick-lru", "yocto-queue"].join(
  "|",
);

const SHARED_SETUP_FILES = [
  "<rootDir>/tests/support/setup-console.ts",
  "<rootDir>/tests/support/setup-temporary-files.ts",
];

const sharedConfig = {
  // Node has no XMLHttpRequest, so tests reach their servers through axios's Node build.
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1", "^axios$": require.resolve("axios") },
  modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dev/dist/", "<rootDir>/dist/"],
  // Inside Jest's sandbox, each read of a global goes through a slow interceptor.
  sandboxInjectedGlobals: ["Array", "Error", "Math", "Number", "Object", "String", "Symbol"],
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ESM_PACKAGES}|`),
  ),
};

const nodeProject = {
  ...sharedConfig,
  displayName: "node",
  testEnvironment: "node",
  testMatch: ["<rootDir>/tests/{model,store,sync,api,dev,bench}/**/*.test.ts"],
  transform: {
    "\\.[jt]sx?$": ["babel-jest", { caller: { name: "metro", platform: "ios", isServer: true } }],
  },
  setupFilesAfterEnv: SHARED_SETUP_FILES,
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/{screens,components,hooks,platform}/**/*.test.{ts,tsx}"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [
      ...SHARED_SETUP_FILES,
      "<rootDir>/tests/support/setup-native-modules.ts",
      "<rootDir>/tests/support/setup-rendering.ts",
    ],
  };
}

module.exports = {
  // The first screen test of a file transforms and loads the whole app.
  testTimeout: 120_000,
  projects: [nodeProject, createPhoneProject("ios"), createPhoneProject("android")],
};
