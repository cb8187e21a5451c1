const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// expo-sqlite's browser build is WebAssembly.
config.resolver.assetExts.push("wasm");
// A DOM component is compiled with its absolute path, so two checkouts must not share a cache.
config.cacheVersion = __dirname;
// A library's module is evaluated when it is first used. babel.config.js does the same for the app's own.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
