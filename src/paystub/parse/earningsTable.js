import { kindOfLabel } from "./earningKinds";
import { readEarningRow } from "./earningRow";
import { isSameFigure, sumOf } from "./figures";
import { gapBetween } from "./labels";

const BETWEEN_FIGURES = /^(x|at|per hour|\/ ?h(ou)?r|hrs?|hours|usd|n\/a|.{1,2}|[\d.]+ ?[x%]|x ?[\d.]+)$/;
const TABLE_ENDS = ["total", "deduction"];

/** Splits a row into labels with the figures that follow them: tables often stand side by side. */
function splitRow(cells) {
  const entries = [];
  let open = null;
  for (const cell of cells) {
    if (cell.type === "date") continue;
    if (cell.type === "figure") {
      if (!open) entries.push((open = { labels: [], figures: [] }));
      open.figures.push(cell);
    } else if (open?.figures.length === 0) {
      open.labels.push(cell);
    } else if (!open || cell.text === "ot" || !BETWEEN_FIGURES.test(cell.text)) {
      entries.push((open = { labels: [cell], figures: [] }));
    }
  }
  return entries.filter((entry) => entry.figures.length > 0);
}

function toLine({ labels, figures }) {
  // Words further left name the row only if these figures are hours, and not another table's.
  const isTimed = figures.length > 2 || ["hours", "rate"].includes(figures[0].role);
  const named = labels.filter((cell) => kindOfLabel(cell.text) !== "unknown");
  const own = labels.length > 0 ? [labels[labels.length - 1]] : [];
  const cells = isTimed && named.length > 0 ? named.slice(-2) : own;
  const label = cells.map((cell) => cell.text).join(" ");
  const first = cells[0] ?? figures[0];
  const line = { label, labels, kind: kindOfLabel(label), figures, left: first.left, y: first.y };
  Object.assign(line, readEarningRow(label, line.kind, figures));
  // Stub generators call the regular row "Gross Wages".
  if (line.kind === "total" && line.isProven && !/total/.test(label)) line.kind = "regular";
  // "Overtime Rate" is a note about the job, unless the row multiplies out.
  if (line.kind === "memo" && line.isProven) line.kind = kindOfLabel(label.replace(/\brate\b/, ""));
  return line;
}

/** The line that most surely belongs to the earnings table. */
function findAnchor(lines) {
  const paid = lines.filter((line) => !["total", "hoursTotal", "deduction", "memo"].includes(line.kind));
  return (
    paid.find((line) => line.isProven && line.kind === "regular") ??
    paid.find((line) => line.kind === "regular" && line.hours && line.amount) ??
    paid.find((line) => line.isProven && (line.isStated || line.kind !== "unknown")) ??
    paid.find((line) => line.kind === "regular" && (line.hours || line.amount))
  );
}

/** Where headings are missing or misread, the anchor's own figures show which column is which. */
function alignWith({ columns }, line) {
  if (!columns || line.isProven) return line;
  const roleOf = (figure) =>
    Object.keys(columns).find((role) => gapBetween(columns[role], figure) < 0) ??
    figure.role ??
    (figure.left > columns.current.right ? "yearToDate" : null);
  return toLine({ ...line, figures: line.figures.map((figure) => ({ ...figure, role: roleOf(figure) })) });
}

/** Some total lines have no label, or only the table's name. */
function isBareTotal(line, otherLines) {
  const isBare = /^(earnings|payments)?:?$/.test(line.label) && !line.isProven;
  return isBare && isSameFigure(line.amount, sumOf(otherLines.map(({ amount }) => amount ?? 0)));
}

function walkFrom(anchor, lines, lineHeight, linesAbove = []) {
  const headingRow = (line) => line.figures[line.figures.length - 1].heading?.row;
  const columns = { left: anchor.figures[0].left, right: anchor.figures[anchor.figures.length - 1].right };
  const taken = [];
  for (const line of lines.map((unaligned) => alignWith(anchor, unaligned))) {
    const isUnder = line.left < columns.right && line.figures.some((figure) => figure.right > columns.left);
    if (!isUnder || line.figures[0].row === anchor.figures[0].row) continue;
    if (line.kind === "total" || isBareTotal(line, [...linesAbove, anchor, ...taken])) {
      return { taken, closing: line };
    }
    const isFar = Math.abs(line.y - (taken[taken.length - 1] ?? anchor).y) > 8 * lineHeight;
    const hasOtherHeading = Math.abs(headingRow(line) - headingRow(anchor)) > 1;
    // Many stubs are printed twice on one sheet.
    const isNewEarning = line.isProven && line.amount !== anchor.amount;
    if (isFar || (hasOtherHeading && !isNewEarning) || TABLE_ENDS.includes(line.kind)) break;
    if (line.label || line.hours || line.figures.length < 3) taken.push(line);
  }
  return { taken };
}

/** A long table may go on beside itself, under a second copy of its headings. */
function continuationOf(anchor, lines) {
  const headingsOf = ({ figures }) => figures.map(({ heading }) => `${heading?.row} ${heading?.text}`).join();
  return lines.filter(
    (line) =>
      line.hours &&
      line.left > anchor.figures[anchor.figures.length - 1].right &&
      !TABLE_ENDS.includes(line.kind) &&
      anchor.figures.every(({ role }) => role) &&
      headingsOf(line) === headingsOf(anchor),
  );
}

/** Finds this period's earnings lines, the total line under them, and what they add up to. */
export function readEarningsTable(page) {
  const all = page.rows.flatMap(splitRow).map(toLine);
  const anchor = findAnchor(all);
  if (!anchor) return { lines: [], sum: null };

  const index = all.indexOf(anchor);
  const headingRow = anchor.figures.find((figure) => figure.heading)?.heading.row;
  const earlier = all.slice(0, index).filter((line) => line.isProven || line.figures[0].row > headingRow);
  const above = walkFrom(anchor, earlier.reverse(), page.lineHeight);
  const below = walkFrom(anchor, all.slice(index + 1), page.lineHeight, above.taken);
  const lines = [...above.taken.reverse(), anchor, ...below.taken, ...continuationOf(anchor, all)].filter(
    (line) => line.kind !== "memo" && line.kind !== "hoursTotal" && (line.hours || line.amount),
  );
  // The total may stand at the head of its lines.
  const opening = lines.length > 1 && isBareTotal(lines[0], lines.slice(1)) ? lines.shift() : undefined;
  // A row without a label goes on with the one above, at another rate or in another week.
  lines.forEach((line, i) => {
    if (!line.label && line.isProven && i > 0)
      Object.assign(line, { kind: lines[i - 1].kind, isUnnamed: true });
  });
  const sum = sumOf(lines.map((line) => line.amount ?? 0)) || null;
  return { lines, anchor, closing: opening ?? below.closing, sum };
}
