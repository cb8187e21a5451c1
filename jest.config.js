const preset = require("jest-expo/jest-preset");

const [untransformedPackages, ...otherPatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver.js",
  testMatch: ["**/__tests__/**/*.test.js"],
  testTimeout: 60_000,
  transformIgnorePatterns: [untransformedPackages.replace("(?!(", "(?!(@notifee|"), ...otherPatterns],
};
