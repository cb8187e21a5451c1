// Usage: npm run -s draw-stubs -- FOLDER [--set-aside]. Writes a folder that stub-accuracy can measure.
const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const { chromium } = require("@playwright/test");

const { findChromium } = require("../../scripts/findChromium");
const { drawSet } = require("./drawnSet");
const { LAYOUTS } = require("./layouts");
const SET_ASIDE = require("./layouts/setAside");

async function writeFolder(folder, layouts) {
  mkdirSync(folder, { recursive: true });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const files = await drawSet(browser, layouts, folder).finally(() => browser.close());
  writeFileSync(path.join(folder, "truth.json"), JSON.stringify({ files }, null, 1));
}

const [folder = "test-results/drawn-stubs", flag] = process.argv.slice(2);
writeFolder(path.resolve(process.env.INIT_CWD ?? ".", folder), flag === "--set-aside" ? SET_ASIDE : LAYOUTS);
