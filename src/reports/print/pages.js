// iOS prints through WebKit, which has no page counters or margin boxes, and doesn't repeat a table's head.
// It does obey a forced break. So the report is cut into pages here, from a generous estimate of each
// block's height, and each page is written with its own head and number.
//
// A block is `{ height, markup, about }`, in points. `about` is what the running head says of it. A row also has
// its `table`, which is `{ head }`. `staysWithNext` and `staysWithLast` keep a block from ending or starting a page.

import { html } from "./markup";

// What WebKit lays out on Letter paper inside the margins, less the running head. Chromium and A4 give more.
const PAGE_HEIGHT = 640;
export const PAGE_WIDTH = 500;
const TABLE_HEAD_HEIGHT = 22;

export const LINE = { body: 13, small: 11.5 };
const LETTER_WIDTH = { body: 5.3, small: 4.7 };

/** The height of a text that wraps within a width. */
export function heightOf(text, size, width = PAGE_WIDTH) {
  // Scripts past Cyrillic and Arabic, and emoji, are about twice as wide.
  const letters = text.length + (text.match(/[\u0900-\u1fff\u2e80-\ud7ff]/g)?.length ?? 0);
  return Math.ceil((letters * LETTER_WIDTH[size]) / width) * LINE[size];
}

/** Runs of blocks that must share a page. */
function runsOf(blocks) {
  const runs = [];
  blocks.forEach((block, index) => {
    if (index > 0 && (block.staysWithLast || blocks[index - 1].staysWithNext)) runs.at(-1).push(block);
    else runs.push([block]);
  });
  return runs;
}

const heightAfter = (last, run) =>
  run.reduce((sum, { height, table }, index) => {
    const startsTable = table && table !== (run[index - 1] ?? last)?.table;
    return sum + height + (startsTable ? TABLE_HEAD_HEIGHT : 0);
  }, 0);

function cutIntoPages(blocks) {
  const pages = [];
  let room = 0;
  for (const run of runsOf(blocks)) {
    if (heightAfter(pages.at(-1)?.at(-1), run) > room) {
      pages.push([]);
      room = PAGE_HEIGHT;
    }
    room -= heightAfter(pages.at(-1).at(-1), run);
    pages.at(-1).push(...run);
  }
  return pages;
}

function withTables(blocks) {
  const groups = [];
  for (const { table, markup } of blocks) {
    if (!table || table !== groups.at(-1)?.table) groups.push({ table, parts: [] });
    groups.at(-1).parts.push(markup);
  }
  return groups.map(({ table, parts }) =>
    table
      ? html`<table>
          <thead>
            ${table.head}
          </thead>
          ${parts}
        </table>`
      : parts,
  );
}

/** The blocks as pages. A page whose first block is about nothing in particular is about the whole `subject`. */
export function printedPages(blocks, subject) {
  const pages = cutIntoPages(blocks);
  return pages.map(
    (page, index) => html`
      <section class="page">
        <div class="running soft">
          <span>${page[0].about ?? subject}</span>
          <span>Page ${index + 1} of ${pages.length}</span>
        </div>
        ${withTables(page)}
      </section>
    `,
  );
}
