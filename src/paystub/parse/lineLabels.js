import { gapBetween } from "./labels";
import { normalizeWord } from "./spelling";

// In heights of a line: the lines of one wrapped label lie closer than this.
const WRAPPED = 1.8;

/** The cells that run on from `cell` without a gap, short of the line's own figures. */
function phraseFrom(page, cell, line) {
  const used = Object.values(line.columns).filter((figure) => figure?.row === cell.row);
  const phrase = [cell];
  for (const next of page.rows[cell.row].slice(cell.place + 1)) {
    const isColumn =
      used.some((figure) => figure.place <= next.place) || next.unit === "money" || next.decimals > 1;
    const isValue =
      phrase[phrase.length - 1].text.endsWith(":") ||
      (line.figures.length === 1 && next.place === line.figures[0].place && next.row === line.row);
    if (isValue || !next.isJoined || next.type === "date" || isColumn) break;
    phrase.push(next);
  }
  return phrase;
}

/** The pieces of a label that is wrapped in its column, or none if they could as well be other rows. */
function wrappedPieces(page, line, lines, column, headingRow) {
  const pieces = page.rows
    .slice(Math.max(headingRow + 1, line.row - 4), line.row + 5)
    .flat()
    .filter((cell) => cell.type === "text" && gapBetween(cell, column) < 0);
  const cluster = pieces.filter((cell) => Math.abs(cell.y - line.y) < 1.1 * page.lineHeight);
  for (let size = 0; size < cluster.length;) {
    size = cluster.length;
    const touches = (cell) => cluster.some(({ y }) => Math.abs(y - cell.y) < WRAPPED * page.lineHeight);
    cluster.push(...pieces.filter((cell) => !cluster.includes(cell) && touches(cell)));
  }
  const isOthers = ({ row }) => row !== line.row && lines.some((other) => other.row === row);
  return cluster.some(isOthers) ? [] : cluster.sort((a, b) => a.row - b.row || a.left - b.left);
}

/** The cells that name a line: those in the table's label column, on one row or wrapped over several. */
export function labelCellsOf(page, line, { lines, column, headingRow }) {
  const inColumn = page.rows[line.row].filter(
    (cell) =>
      cell.type === "text" && column && gapBetween(cell, column) < 0 && cell.left < line.figures[0].left,
  );
  const wrapped = column ? wrappedPieces(page, line, lines, column, headingRow) : [];
  const starts = [wrapped, inColumn, line.cells].find((cells) => cells.length > 0) ?? [];
  const cells = starts.flatMap((cell) => phraseFrom(page, cell, line));
  return cells.filter(
    (cell, i) => cells.findIndex(({ row, place }) => row === cell.row && place === cell.place) === i,
  );
}

function mend(text) {
  const mended = normalizeWord(text);
  if (mended === text.toLowerCase()) return text;
  return /[A-Z]{3}/.test(text) ? mended.toUpperCase() : mended[0].toUpperCase() + mended.slice(1);
}

/** A label as the stub prints it, with recognition's slips mended. */
export function printedLabel(cells, exactText) {
  const words = cells.flatMap((cell) => {
    const own = [...new Set(cell.characters.map(({ word }) => word))].map(({ text }) =>
      exactText ? text : mend(text),
    );
    return cell.unit === "hours" && !/[a-z]/.test(cell.text) ? [...own, "hours"] : own;
  });
  // A rule or a speck before the label comes back as a letter.
  if (!exactText && words.length > 1 && /^\W*[a-z]\W*$/i.test(words[0])) words.shift();
  return words.join(" ").replace(/^[^\p{L}\d(]+|[\s:(@=.,*-]+$/gu, "");
}
