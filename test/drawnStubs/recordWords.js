// Usage: npm run -s record-stubs. Draws every layout and saves its words, which Jest replays.
const { mkdtempSync, rmSync, writeFileSync } = require("node:fs");
const { tmpdir } = require("node:os");
const path = require("node:path");
const { gzipSync } = require("node:zlib");

const { startBrowserReader } = require("../../scripts/stubAccuracy/browserReader");
const { drawSet } = require("./drawnSet");
const { LAYOUTS } = require("./layouts");

const PASSES = [0, 1];

const toHundredths = (_, value) => (typeof value === "number" ? Math.round(value * 100) / 100 : value);

async function recordWords() {
  const folder = mkdtempSync(path.join(tmpdir(), "drawn-stubs-"));
  const reader = await startBrowserReader();
  try {
    const recorded = [];
    for (const [file, truth] of Object.entries(await drawSet(reader.browser, LAYOUTS, folder))) {
      recorded.push({ file, truth, passes: await reader.words(path.join(folder, file), PASSES) });
    }
    const target = path.join(__dirname, "../fixtures/stub-words.json.gz");
    writeFileSync(target, gzipSync(JSON.stringify(recorded, toHundredths)));
  } finally {
    await reader.close();
    rmSync(folder, { recursive: true });
  }
}

recordWords();
