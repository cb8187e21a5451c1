const { relative } = require("node:path");

const isIn = (pattern) => (file) => Boolean(file) && pattern.test(relative(__dirname, file));

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    overrides: [
      { test: isIn(/pdfDecoders\.js$/), plugins: ["preval"] },
      // A module is read when it is first used. Metro's inline requires do that too, but not for default imports.
      {
        test: isIn(/^(App\.js|src[\\/](?!.*__tests__))/),
        plugins: [["@babel/plugin-transform-modules-commonjs", { lazy: () => true }]],
      },
    ],
    // Jest has no import() of its own.
    env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
  };
};
