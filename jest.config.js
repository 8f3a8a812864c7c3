const expoPreset = require("jest-expo/jest-preset");

/** Packages that publish only ES modules, which Jest has to transform. */
const ESM_PACKAGES = [
  "@svg-maps",
  "image-dimensions",
  "p-limit",
  "quick-lru",
  "quickselect",
  "sql-template-tag",
  "yocto-queue",
];

const SHARED_SETUP_FILES = [
  "<rootDir>/tests/support/setup-console.ts",
  "<rootDir>/tests/support/setup-temporary-files.ts",
];

const sharedConfig = {
  // Node has no XMLHttpRequest, so tests reach their servers through axios's Node build.
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1", "^axios$": require.resolve("axios") },
  modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dev/dist/", "<rootDir>/dist/"],
  // Inside Jest's sandbox, each read of a global goes through a slow interceptor.
  sandboxInjectedGlobals: ["Array", "Error", "Math", "Number", "Object", "String"],
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ESM_PACKAGES.join("|")}|`),
  ),
};

function createTransform(caller) {
  return { "\\.[jt]sx?$": ["babel-jest", { caller: { name: "metro", ...caller } }] };
}

const nodeProject = {
  ...sharedConfig,
  displayName: "node",
  testEnvironment: "node",
  testMatch: ["<rootDir>/tests/{model,store,sync,api,dev,bench}/**/*.test.ts"],
  transform: createTransform({ platform: "ios", isServer: true }),
  setupFilesAfterEnv: SHARED_SETUP_FILES,
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/{screens,components,hooks,platform}/**/*.test.{ts,tsx}"],
    // As on the phone, classes and async functions stay native. The preset would compile them to ES5.
    transform: createTransform({ platform, bundler: "jest", engine: "hermes" }),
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
  // The default leaves a core for the main process, which only waits.
  maxWorkers: "100%",
  // A worker's heap grows with each file, and Jest kills a worker that takes over 500 ms to exit.
  workerIdleMemoryLimit: "500MB",
  projects: [nodeProject, createPhoneProject("ios"), createPhoneProject("android")],
};
