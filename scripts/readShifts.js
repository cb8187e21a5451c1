// `npm run -s read-shifts -- FILE --zone ZONE --locale LOCALE` prints the shifts that Import would read.

const { join } = require("node:path");

const { buildSync } = require("esbuild");

// The app's modules are written for a bundler. The bundle stays in memory, so that runs can't collide.
const { outputFiles } = buildSync({
  entryPoints: [join(__dirname, "printShifts.js")],
  bundle: true,
  platform: "node",
  external: ["moment", "moment-timezone", "papaparse", "valibot", "currency-codes"],
  write: false,
});

new Function("require", "module", outputFiles[0].text)(require, {});
