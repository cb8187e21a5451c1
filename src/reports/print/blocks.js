import { html } from "./markup";
import { LINE, PAGE_WIDTH, heightOf } from "./pages";

const ROW_PADDING = 7;
// A text that shares its row with figures.
const LABEL_WIDTH = 200;

export const heading = (text) => ({
  height: 20 + heightOf(text, "body", PAGE_WIDTH / 1.4),
  markup: html`<h2>${text}</h2>`,
  staysWithNext: true,
});

export const subheading = (text) => ({
  height: 10 + LINE.body,
  markup: html`<h3>${text}</h3>`,
  staysWithNext: true,
});

export const paragraph = (text) => ({
  height: heightOf(text, "body") + 4,
  markup: html`<p class="text">${text}</p>`,
});

export const footnote = (text) => ({
  height: heightOf(text, "small") + 4,
  markup: html`<p class="soft text">${text}</p>`,
});

export const remark = (text) => ({
  height: heightOf(text, "body") + 6,
  markup: html`<p class="remark text">${text}</p>`,
});

/**
 * A table as a block for each row. Its first `labelCount` columns are words, and the others figures. A row is
 * `{ cells, details, look }`: `details` are lines of small print beneath it, and `look` is a class.
 */
export function tableBlocks(headings, rows, { labelCount = 1, wraps = true } = {}) {
  const classOf = (index) => (index >= labelCount ? "figure" : wraps ? "text" : "whole");
  const table = {
    head: html`<tr>
      ${headings.map((name, index) => html`<th class="${classOf(index)}">${name}</th>`)}
    </tr>`,
  };
  return rows.map(({ cells, details = [], look = "" }) => ({
    table,
    height:
      ROW_PADDING +
      (wraps ? heightOf(cells[0], "body", LABEL_WIDTH) : LINE.body) +
      details.reduce((sum, detail) => sum + heightOf(detail, "small", PAGE_WIDTH - 12), 0),
    staysWithNext: look === "group",
    staysWithLast: look === "total",
    markup: html`
      <tbody class="${look}">
        <tr>
          ${cells.map((cell, index) => html`<td class="${classOf(index)}">${cell}</td>`)}
        </tr>
        ${details.map(
          (detail) =>
            html`<tr class="under">
              <td class="soft text" colspan="${cells.length}">${detail}</td>
            </tr>`,
        )}
      </tbody>
    `,
  }));
}
