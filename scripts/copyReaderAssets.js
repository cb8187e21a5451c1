const { cpSync } = require("node:fs");
const path = require("node:path");

const ROOT = path.join(__dirname, "..");
const CORES = ["lstm", "simd-lstm", "relaxedsimd-lstm"].map((build) => `tesseract-core-${build}.wasm.js`);

// Modules are renamed to .js because some static servers give .mjs a type that browsers refuse.
const ASSETS = {
  "tesseract.js": "tesseract.js/dist/tesseract.esm.min.js",
  "tesseract-worker.js": "tesseract.js/dist/worker.min.js",
  ...Object.fromEntries(CORES.map((name) => [`core/${name}`, `tesseract.js-core/${name}`])),
  "lang/eng.traineddata.gz": "@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz",
  "pdf.js": "pdfjs-dist/legacy/build/pdf.min.mjs",
  "pdf-worker.js": "pdfjs-dist/legacy/build/pdf.worker.min.mjs",
  wasm: "pdfjs-dist/wasm",
  fonts: "pdfjs-dist/standard_fonts",
};

/** Copies the browser's recognition and PDF libraries into `reader/` of a served folder. */
function copyReaderAssets(servedFolder) {
  for (const [name, source] of Object.entries(ASSETS)) {
    const target = path.join(servedFolder, "reader", name);
    cpSync(path.join(ROOT, "node_modules", source), target, { recursive: true });
  }
}

// Not Expo's default `public`, which it would also pack into a phone app that has a web view.
if (require.main === module) copyReaderAssets(path.join(ROOT, "web-public"));

module.exports = { copyReaderAssets };
