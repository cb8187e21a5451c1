// Redraws the PNG files in assets/ from assets/mark.svg: node scripts/renderIcons.js
const { readFileSync } = require("node:fs");
const path = require("node:path");
const { chromium } = require("@playwright/test");

const { findChromium } = require("./findChromium");

const ASSETS = path.join(__dirname, "../assets");
const NAVY_TO_BLUE = "background: linear-gradient(135deg, #0B2253, #173B8C)";
const ALL_WHITE = "filter: brightness(0) invert(1)";

// `share` is the mark's part of the width. Android launchers may crop all but the middle 61%.
const ICONS = [
  { name: "icon", size: 1024, share: 0.72, style: NAVY_TO_BLUE },
  { name: "android-foreground", size: 1024, share: 0.5, style: "" },
  { name: "android-monochrome", size: 1024, share: 0.5, style: ALL_WHITE },
  { name: "splash-mark", size: 512, share: 1, style: "" },
  { name: "notification-icon", size: 96, share: 0.92, style: ALL_WHITE },
  { name: "favicon", size: 96, share: 0.84, style: `${NAVY_TO_BLUE}; border-radius: 22%` },
];

async function renderIcons() {
  const mark = readFileSync(path.join(ASSETS, "mark.svg"), "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, size, share, style } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>svg { width: ${share * 100}% }</style>
      <div style="position: fixed; inset: 0; display: grid; place-items: center; ${style}">${mark}</div>`);
    await page.screenshot({ path: path.join(ASSETS, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

renderIcons();
