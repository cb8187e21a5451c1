const { writeFileSync } = require("node:fs");
const path = require("node:path");

const { seededRandom } = require("../seededRandom");
const { drawStub } = require("./drawStub");
const { fillLayout } = require("./fillLayout");

// Pictures take these sizes, turns and leans in rotation. At scale 1 a page is 900 pixels wide.
const SHOTS = [
  { scale: 1.5 },
  { scale: 1 },
  { scale: 1.6, turn: 3 },
  { scale: 1.25 },
  { scale: 1.5, turn: -2, lean: 14 },
];

/** Draws each layout as a PDF and as a picture, with other pay each time. Resolves to the truth by file. */
async function drawSet(browser, layouts, folder) {
  const files = {};
  for (const [index, [name, layout]] of Object.entries(layouts).entries()) {
    for (const [copy, format] of ["pdf", "jpeg"].entries()) {
      const { html, truth } = fillLayout(layout, seededRandom(7919 * (index + 1) + 104_729 * copy));
      const file = `${name}-${copy + 1}.${format}`;
      writeFileSync(
        path.join(folder, file),
        await drawStub(browser, html, format, SHOTS[index % SHOTS.length]),
      );
      files[file] = truth;
    }
  }
  return files;
}

module.exports = { drawSet };
