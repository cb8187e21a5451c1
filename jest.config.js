const preset = require("jest-expo/jest-preset");

const [untransformedPackages, ...otherPatterns] = preset.transformIgnorePatterns;

const project = (options) => ({
  resolver: "react-native-worklets/jest/resolver.js",
  transformIgnorePatterns: [untransformedPackages.replace("(?!(", "(?!(@notifee|"), ...otherPatterns],
  ...options,
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    project({ preset: "jest-expo", testMatch: ["**/__tests__/**/!(android*).test.js"] }),
    project({ preset: "jest-expo/android", testMatch: ["**/__tests__/android*.test.js"] }),
  ],
};
