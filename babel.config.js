module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    overrides: [{ test: (file) => /pdfDecoders\.js$/.test(file), plugins: ["preval"] }],
    // Jest has no import() of its own.
    env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
  };
};
