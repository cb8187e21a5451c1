const preset = require("jest-expo/jest-preset");

const [untransformedPackages, ...otherPatterns] = preset.transformIgnorePatterns;

const project = (platform, options) => ({
  // As Metro does, with the React Compiler for the app's own code.
  transform: {
    "/src/(components|screens|navigation|store/queries)/.*\\.js$": [
      "babel-jest",
      { caller: { name: "metro", bundler: "metro", platform, supportsReactCompiler: true } },
    ],
  },
  resolver: "react-native-worklets/jest/resolver.js",
  // The builds that Metro takes. Jest would take Node's, which clash with Expo's TextDecoder or lack worklets.
  moduleNameMapper: {
    "^@exodus/bytes/encoding-lite.js$": "<rootDir>/test/phoneDecoder.js",
    "^@exodus/bytes/utf16.js$": "<rootDir>/node_modules/@exodus/bytes/utf16.native.js",
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    "^@exodus/bytes/(utf8|single-byte).js$": "<rootDir>/node_modules/@exodus/bytes/$1.js",
  },
  transformIgnorePatterns: [
    untransformedPackages.replace("(?!(", "(?!(@exodus|@notifee|country-to-currency|"),
    ...otherPatterns,
  ],
  ...options,
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    project("ios", { preset: "jest-expo", testMatch: ["**/__tests__/**/!(android*).test.js"] }),
    project("android", { preset: "jest-expo/android", testMatch: ["**/__tests__/android*.test.js"] }),
  ],
};
