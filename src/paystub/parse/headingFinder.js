// In wide columns a heading may be set to one side and its figures to the other, which leaves a figure
// nearer to the next column's heading than to its own.

import { sumOf } from "./figures";
import { gapBetween } from "./labels";

const countNamed = (headings) => headings.filter((heading) => heading?.role).length;

function nearestOf(headings, figure, reach) {
  const [nearest] = [...headings].sort((a, b) => gapBetween(a, figure) - gapBetween(b, figure));
  return gapBetween(nearest, figure) < reach ? nearest : null;
}

/** The heading over a figure, or else the first on one `side` of it, if no other cell of its row is between. */
function towards(side, page, headings, figure) {
  const isOnSide = (cell) => Math.sign(cell.left - figure.left) === side;
  const widest = Math.max(...headings.slice(1).map(({ left }, i) => left - headings[i].left));
  const beside = headings.filter(isOnSide).at(side < 0 ? -1 : 0);
  const neighbour = page.rows[figure.row][figure.place + side];
  const isFree =
    beside &&
    gapBetween(beside, figure) < widest &&
    !(neighbour && gapBetween(neighbour, figure) < gapBetween(beside, figure));
  return nearestOf(headings, figure, 0) ?? (isFree ? beside : null);
}

/** Makes the look-up of a figure's heading in one row: whichever way fills most of the columns under it. */
export function headingFinder(page, headingRows, row) {
  const headings = headingRows[row];
  if (countNamed(headings) === 0) return () => null;
  if (countNamed(headings) === 1) {
    return (figure) => [nearestOf(headings, figure, 0)].find((heading) => heading?.role) ?? null;
  }
  const next = headingRows.findIndex((others, at) => at > row && countNamed(others) > 1);
  const body = page.rows
    .slice(row + 1, next < 0 ? undefined : next)
    .map((cells) => cells.filter(({ type }) => type === "figure"))
    .filter((figures) => figures.length > 1);
  const filledBy = (find) => sumOf(body.map((figures) => countNamed([...new Set(figures.map(find))])));
  return [
    (figure) => nearestOf(headings, figure, 3 * page.lineHeight),
    (figure) => towards(-1, page, headings, figure),
    (figure) => towards(1, page, headings, figure),
  ].reduce((best, find) => (filledBy(find) > filledBy(best) ? find : best));
}
