const { existsSync } = require("node:fs");
const path = require("node:path");

/** The browser named in CHROMIUM, or one on the PATH. Without either, Playwright uses its own. */
function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    ["chromium", "chromium-browser"].map((name) => path.join(folder, name)),
  );
  return process.env.CHROMIUM ?? candidates.find(existsSync);
}

module.exports = { findChromium };
