// Usage: npm run -s draw-stubs -- FOLDER. Writes a folder that stub-accuracy can measure.
const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const { chromium } = require("@playwright/test");

const { findChromium } = require("../../scripts/findChromium");
const { drawStub } = require("./drawStub");
const { LAYOUTS } = require("./layouts");

const TRUTH_ORDER = [
  "payDate",
  "periodStart",
  "periodEnd",
  "regularHours",
  "otHours",
  "totalHours",
  "grossMinor",
];
// Every layout is drawn as a PDF and as a picture, and the pictures take these turns in rotation.
const TURNS = [0, 3, 90, -5, 180, 0, 268];

async function writeFolder(folder) {
  mkdirSync(folder, { recursive: true });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const files = {};
  for (const [index, [name, { html, truth }]] of Object.entries(LAYOUTS).entries()) {
    for (const format of ["pdf", "jpeg"]) {
      const file = `${name}.${format}`;
      writeFileSync(
        path.join(folder, file),
        await drawStub(browser, html, format, { turn: TURNS[index % TURNS.length] }),
      );
      files[file] = Object.fromEntries(TRUTH_ORDER.map((field, i) => [field, truth[i]]));
    }
  }
  await browser.close();
  writeFileSync(path.join(folder, "truth.json"), JSON.stringify({ files }, null, 1));
}

writeFolder(path.resolve(process.env.INIT_CWD ?? ".", process.argv[2] ?? "test-results/drawn-stubs"));
