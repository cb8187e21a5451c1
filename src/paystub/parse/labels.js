import { boxOfMatch } from "./page";

/** The empty width between two boxes, negative where one is over the other. */
export const gapBetween = (a, b) => Math.max(a.left, b.left) - Math.min(a.right, b.right);

export const cellsAfter = (page, cell) => page.rows[cell.row].slice(cell.place + 1);

function leadingRun(cells, type, mayLieBetween) {
  const run = [];
  for (const cell of cells) {
    if (cell.type === type) run.push(cell);
    else if (!mayLieBetween.test(cell.text)) break;
  }
  return run;
}

const FILLER = /^(to|through|thru|and|usd|cad|aud|eur|gbp|[a-z])$/;

/** The values of one type that directly follow a label on its row. */
export function valuesBeside(page, label, type) {
  return label.endsCell ? leadingRun(cellsAfter(page, label), type, FILLER) : [];
}

/** In a row of labels over a row of as many figures, each has the one in its place, however they are aligned. */
function figureInPlace(page, label) {
  const [labels, below = []] = page.rows.slice(label.row, label.row + 2);
  const isStrip =
    labels.length > 1 &&
    labels.length === below.length &&
    labels.every(({ type }) => type === "text") &&
    below.every(({ type, y }) => type === "figure" && y - label.y < 3 * page.lineHeight);
  return isStrip ? below[label.place] : null;
}

/** The values that start under a label, on the first row below that has anything there. */
export function valuesBelow(page, label, type) {
  const inPlace = type === "figure" && figureInPlace(page, label);
  if (inPlace) return [inPlace];
  const neighbours = page.rows[label.row].filter((cell) => cell.place !== label.place);
  for (const row of page.rows.slice(label.row + 1, label.row + 5)) {
    const under = row.filter(
      (cell) =>
        gapBetween(cell, label) < 1.5 * page.lineHeight &&
        (gapBetween(cell, label) < 0 || neighbours.every((other) => gapBetween(cell, other) > 0)),
    );
    if (under.length === 0) continue;
    if (under[0].y - label.y > 6 * page.lineHeight) break;
    const isSquare = (cell) => gapBetween(cell, label) < -page.lineHeight;
    const values = under.filter((cell) => cell.type === type && (isSquare(cell) || !under.some(isSquare)));
    return values.sort((a, b) => (type === "date" ? 0 : gapBetween(a, label) - gapBetween(b, label)));
  }
  return [];
}

/** The phrase just above a cell, when the two may be one label set on two lines. */
export function phraseAbove(page, cell) {
  return page.rows
    .slice(Math.max(0, cell.row - 2), cell.row)
    .flat()
    .find(
      (above) =>
        above.type === "text" &&
        gapBetween(above, cell) < 0 &&
        cell.y - above.y < 2.1 * page.lineHeight &&
        (page.rows[above.row][above.place + 1]?.type ?? "text") === "text",
    );
}

/** Every label that matches, on one line or two. `phrase` is all the text that it is a part of. */
export function findLabels(page, pattern) {
  return page.rows.flat().flatMap((cell) => {
    if (cell.type !== "text") return [];
    const above = phraseAbove(page, cell);
    const match = cell.text.match(pattern);
    if (match) {
      const after = cell.text.slice(match.index + match[0].length).replace(/\(.*\)/, "");
      const endsCell = after.replace(/[^a-z]|\b(this|for|the|pay|period|current|is)\b/g, "").length < 3;
      return [{ ...boxOfMatch(cell, match), phrase: cell.text, above: above?.text, endsCell }];
    }
    const phrase = `${above?.text} ${cell.text}`;
    if (!above || !pattern.test(phrase) || pattern.test(above.text)) return [];
    const [left, right] = [Math.min(above.left, cell.left), Math.max(above.right, cell.right)];
    return [{ ...cell, left, right, phrase, endsCell: true }];
  });
}
