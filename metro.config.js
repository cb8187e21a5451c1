const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// expo-sqlite's browser build is WebAssembly.
config.resolver.assetExts.push("wasm");
// A DOM component is compiled with its absolute path, so two checkouts must not share a cache.
config.cacheVersion = __dirname;

module.exports = config;
