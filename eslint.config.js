const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["tests/**", "e2e/**"];

const SERVER_IMPORT = {
  regex: "^(@/|\\./|(\\.\\./)+)server/",
  message: "The app imports no server code. Use the generated types in api/.",
};
const DEV_IMPORT = {
  regex: "^(@/|\\./|(\\.\\./)+)(dev|tests|e2e|bench)/",
  message: "Only dev/, tests/, e2e/ and bench/ may import development code.",
};
const NATIVE_ADAPTER_IMPORT = {
  regex: "^(@/platform|\\.)/native/",
  message: "Get native adapters from useServices() or as a parameter.",
};
const PARENT_IMPORT = {
  regex: "(^|/)\\.\\./",
  message: "Use the @/ alias, which the import direction rules check.",
};
const REACT_IMPORT = {
  regex: "^(react|expo)($|/|-)|^@(expo|react-native|tanstack/react-)|^zustand$",
  message: "model/, store/, sync/ and api/ import no React, React Native or Expo.",
};
const IO_IMPORT = {
  regex: "^(axios|drizzle-orm|node:)",
  message: "model/ imports no I/O library.",
};

const UI_IMPORTS = ["hooks", "store", "platform", "model", "constants", "locales", "assets"];

/** The directories that each layer may import, in full or only for types. See docs/architecture.md. */
const LAYERS = {
  app: { imports: ["components", ...UI_IMPORTS] },
  components: { imports: UI_IMPORTS, typeImports: ["sync", "api"] },
  hooks: { imports: [...UI_IMPORTS, "sync", "api"] },
  platform: { imports: ["model", "constants", "assets"], typeImports: ["store"] },
  sync: { imports: ["store", "api", "model"], typeImports: ["platform"], banned: [REACT_IMPORT] },
  store: { imports: ["model", "assets"], typeImports: ["platform"], banned: [REACT_IMPORT] },
  api: { imports: ["model"], typeImports: ["platform"], banned: [REACT_IMPORT] },
  locales: { imports: ["model"] },
  constants: { imports: ["model"] },
  model: { imports: [], banned: [REACT_IMPORT, IO_IMPORT] },
};

/** A later entry replaces the patterns of an earlier one that matches the same file. */
function restrictImports(files, patterns) {
  return { files, rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] } };
}

function listLayerPatterns(layer, { imports, typeImports = [], banned = [] }) {
  const allowedDirectories = [layer, ...imports, ...typeImports];
  return [
    PARENT_IMPORT,
    ...banned,
    {
      regex: `^@/(?!(${allowedDirectories.join("|")})/)`,
      message: `${layer}/ may import only from: ${allowedDirectories.join(", ")}.`,
    },
    ...typeImports.map((directory) => ({
      regex: `^@/${directory}/`,
      allowTypeImports: true,
      message: `${layer}/ may import only types from ${directory}/.`,
    })),
  ];
}

const importDirectionConfigs = [
  restrictImports(["**/*.{ts,tsx}"], [SERVER_IMPORT, DEV_IMPORT, PARENT_IMPORT]),
  restrictImports(["{dev,tests,e2e,bench}/**/*.{ts,tsx}", "playwright.config.ts"], [SERVER_IMPORT]),
  ...Object.entries(LAYERS).map(([layer, rules]) =>
    restrictImports(
      [`${layer}/**/*.{ts,tsx}`],
      [NATIVE_ADAPTER_IMPORT, ...listLayerPatterns(layer, rules)],
    ),
  ),
  restrictImports(
    ["platform/native/**/*.{ts,tsx}"],
    listLayerPatterns("platform", LAYERS.platform),
  ),
];

const HERMES_MESSAGE = "Hermes, the JavaScript engine on the phone, does not implement this API.";

const hermesConfig = {
  files: ["index.ts", "{app,components,hooks,model,store,sync,api,platform,constants,locales}/**"],
  rules: {
    "no-restricted-properties": [
      "error",
      ...[
        { property: "toSorted" },
        { object: "Object", property: "groupBy" },
        { object: "Map", property: "groupBy" },
        { object: "Array", property: "fromAsync" },
        ...[
          "DisplayNames",
          "DurationFormat",
          "ListFormat",
          "Locale",
          "RelativeTimeFormat",
          "Segmenter",
        ].map((property) => ({ object: "Intl", property })),
      ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
    ],
    "no-restricted-globals": [
      "error",
      ...["Buffer", "crypto", "document", "localStorage"].map((name) => ({
        name,
        message: HERMES_MESSAGE,
      })),
      { name: "__DEV__", message: "Development behaviour belongs in dev/." },
    ],
  },
};

const COLOR_PATTERN = "/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i";
const COLOR_MESSAGE = "Take colours from constants/theme.ts.";

// On a phone, text outside a Text element is an error; in the preview it only logs a warning.
const RAW_TEXT_PARENT = ":matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/])";
const RAW_TEXT =
  ':matches(JSXText[value=/^[^\\n]+$|\\S/], JSXExpressionContainer[expression.raw=/^"/])';

const viewConfig = {
  files: ["{app,components}/**"],
  rules: {
    "no-restricted-syntax": [
      "error",
      { selector: `${RAW_TEXT_PARENT} > ${RAW_TEXT}`, message: "Put text inside AppText." },
      { selector: `Literal[value=${COLOR_PATTERN}]`, message: COLOR_MESSAGE },
      { selector: `TemplateElement[value.raw=${COLOR_PATTERN}]`, message: COLOR_MESSAGE },
      {
        selector: "Property[key.name=/color$/i] > Literal[value=/^(white|black)$/]",
        message: COLOR_MESSAGE,
      },
    ],
  },
};

module.exports = defineConfig([
  globalIgnores([
    "server/",
    "android/",
    "ios/",
    "**/dist/",
    "**/.expo/",
    "**/expo-env.d.ts",
    "dev/public/",
    "coverage/",
    "playwright-report/",
    "test-results/",
    "api/schema.d.ts",
  ]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      // These rules parse every imported package, which is slow, and tsc reports the same errors.
      "import/export": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    // A jest.mock factory is hoisted above the imports, so it has to use require.
    files: ["tests/**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  importDirectionConfigs,
  hermesConfig,
  viewConfig,
]);
