const preset = require("jest-expo/jest-preset");

const [untransformedPackages, ...otherPatterns] = preset.transformIgnorePatterns;

const project = (platform, options) => ({
  // As Metro does, with the React Compiler for the app's own code.
  transform: {
    "/src/(components|screens|navigation)/.*\\.js$": [
      "babel-jest",
      { caller: { name: "metro", bundler: "metro", platform, supportsReactCompiler: true } },
    ],
  },
  resolver: "react-native-worklets/jest/resolver.js",
  transformIgnorePatterns: [
    untransformedPackages.replace("(?!(", "(?!(@notifee|country-to-currency|"),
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
