const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

const PURE = ["pay", "paystub", "reports"];
const TESTS = ["**/__tests__/**", "test/**"];

// Imports run one way: each folder may import only the folders listed for it.
const MAY_IMPORT = {
  constants: [],
  utils: ["constants"],
  pay: ["utils", "constants"],
  paystub: ["pay", "utils", "constants"],
  reports: ["pay", "paystub", "utils", "constants"],
  storage: [...PURE, "utils", "constants"],
  device: [...PURE, "utils", "constants"],
  store: ["storage", "device", ...PURE, "utils", "constants"],
  components: ["store", "device", ...PURE, "utils", "constants"],
  screens: ["components", "store", "device", ...PURE, "utils", "constants"],
  navigation: ["screens", "components", "store", "utils", "constants"],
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
        { selector: "Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]", message: "Use a colour token." },
      ],
    },
  },
  { files: TESTS, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ["*.config.js", "{bench,e2e,plugins,scripts}/**"],
    languageOptions: { globals: globals.node },
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
]);
