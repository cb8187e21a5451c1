const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

const HERMES_GAPS = require("./scripts/hermesGaps");

const PURE = ["records", "pay", "paystub", "words", "imports", "reports"];
const BASE = ["utils", "constants"];
const TESTS = ["**/__tests__/**", "test/**"];

// Imports run one way: each folder may import only the folders listed for it.
const MAY_IMPORT = {
  constants: [],
  utils: ["constants"],
  records: ["pay", ...BASE],
  pay: ["records", ...BASE],
  paystub: ["pay", "records", ...BASE],
  words: ["paystub", "pay", "records", ...BASE],
  imports: ["words", "pay", "records", ...BASE],
  reports: ["words", "paystub", "pay", "records", ...BASE],
  storage: [...PURE, ...BASE],
  device: [...PURE, ...BASE],
  store: ["storage", "device", ...PURE, ...BASE],
  components: ["store", "device", ...PURE, ...BASE],
  screens: ["components", "store", "device", ...PURE, ...BASE],
  navigation: ["screens", "components", "store", "device", ...BASE],
};

const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: `./src/${folder}`,
  from: "./src",
  except: [folder, ...allowed].map((name) => `./${name}`),
}));

module.exports = defineConfig([
  { ignores: ["dist*/", "android/", "ios/", ".expo/", "web-public/", "test-results/"] },
  expo,
  { rules: { "no-unused-vars": ["error", { ignoreRestSiblings: true }] } },
  {
    files: ["src/**"],
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": ["error", { zones: [...zones, { target: "./src", from: "./test" }] }],
      "no-restricted-syntax": ["error", ...HERMES_GAPS],
    },
  },
  {
    files: [...PURE, "utils"].map((folder) => `src/${folder}/**`),
    ignores: TESTS,
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "@expo/*", "zustand"] }],
      "no-restricted-properties": ["error", { object: "Date", property: "now" }],
    },
  },
  {
    files: ["App.js", "src/{components,screens,navigation}/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        ...HERMES_GAPS,
        { selector: "Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]", message: "Use a colour token." },
      ],
    },
  },
  { files: ["src/device/**/*.web.js"], rules: { "no-restricted-syntax": "off" } },
  { files: TESTS, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ["*.config.js", "{bench,e2e,plugins,scripts}/**"],
    languageOptions: { globals: globals.node },
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
]);
