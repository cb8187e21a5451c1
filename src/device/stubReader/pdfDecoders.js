// @preval
// The decoders for office scanners' image formats, in base64. They are compiled into the web view's
// script, because on iOS it may not fetch a file:// address.
const { readFileSync } = require("node:fs");

module.exports = Object.fromEntries(
  ["jbig2.wasm", "openjpeg.wasm"].map((name) => [
    name,
    readFileSync(require.resolve(`pdfjs-dist/wasm/${name}`), "base64"),
  ]),
);
