import { isNamedPay, isPayKind } from "./earningKinds";
import { settleFactorOrder } from "./factorOrder";
import { isSameFigure, sumOf } from "./figures";
import { gapBetween } from "./labels";
import { labelCellsOf } from "./lineLabels";
import { readEntries, toLine } from "./rowEntries";
import { readScatteredLines } from "./scatteredLines";

const OTHER_SECTION =
  /deduct|\btax(es)?\b|withh|benefits|contribution|superann|balances?\b|accrual|summary|deposit/;

const amountOf = (lines) => sumOf(lines.map((line) => line.amount ?? 0));
const lastOf = (items) => items[items.length - 1];

/** The line that most surely belongs to the earnings table. */
function findAnchor(lines) {
  const paid = lines.filter((line) => isPayKind(line.kind));
  const isHeaded = ({ columns }) => columns.hours?.role === "hours" && columns.current?.role === "current";
  return (
    paid.find((line) => line.isProven && line.kind === "regular") ??
    paid.find((line) => line.kind === "regular" && line.hours && line.amount) ??
    paid.find((line) => line.isProven && (line.isStated || line.kind !== "unknown")) ??
    paid.find((line) => line.hours && line.amount && isHeaded(line)) ??
    paid.find((line) => line.isProven && line.isExact && !line.isMended) ??
    paid.find((line) => line.kind === "regular" && line.amount && line.columns.current.role === "current") ??
    paid.find((line) => line.kind === "regular" && (line.hours || line.amount))
  );
}

/** Where the anchor's label and figures lie, which shows the columns even if their headings were misread. */
function frameOf(page, anchor, lines) {
  const used = Object.values(anchor.columns).filter(Boolean);
  const headingRow = used.find((figure) => figure.heading)?.heading.row ?? -1;
  const left = Math.min(...used.map((figure) => figure.left));
  const nearby = page.rows.slice(Math.max(0, anchor.row - 1), anchor.row + 2).flat();
  // Where a label wraps, its figures may stand between two of its lines.
  const label =
    anchor.cells[0] ??
    nearby.filter((cell) => cell.type === "text" && cell.right < left && cell.row > headingRow).pop();
  const right = Math.max(...used.map((figure) => figure.right));
  const isInside = (line) => line.left < right && lastOf(line.figures).right > left;
  return { left, right, headingRow, column: label, lines: lines.filter(isInside) };
}

/** The line read again, by the label column and the figure columns of the table. */
function alignWith(page, { columns }, frame, line) {
  const overlaps = (column, figure) =>
    column && [column, column.heading].some((box) => box && gapBetween(box, figure) < 0);
  // In running text there are no columns, and a lone figure is an amount.
  const isLoneAmount = (figure) =>
    line.figures.length === 1 &&
    frame.headingRow < 0 &&
    figure.unit !== "hours" &&
    figure.left < frame.right &&
    columns.current;
  const roleOf = (figure) =>
    (isLoneAmount(figure) ? "current" : null) ??
    Object.keys(columns).find((role) => columns[role] && gapBetween(columns[role], figure) < 0) ??
    Object.keys(columns).find((role) => columns[role]?.role === role && overlaps(columns[role], figure)) ??
    figure.role ??
    (figure.left > frame.right ? "yearToDate" : null);
  const isApart = line.cells[0] && frame.column && gapBetween(line.cells[0], frame.column) > 0;
  if (isApart && !isPayKind(line.kind)) return line;
  const cells = labelCellsOf(page, line.isProven ? line : { ...line, columns: {} }, frame);
  const isInLabel = (figure) => cells.some(({ row, place }) => row === figure.row && place === figure.place);
  const figures = line.figures.filter((figure) => !isInLabel(figure) || line.figures.length === 1);
  const placed = figures.map((figure) => ({ ...figure, role: line.isProven ? figure.role : roleOf(figure) }));
  return placed.length > 0 ? { ...toLine(cells, placed), y: line.y, row: line.row } : line;
}

/** Some total lines have no label, or only the table's name. */
function isBareTotal(line, otherLines) {
  const isBare = /^(earnings|payments|wages)?:?$/.test(line.label) && !line.isProven;
  return isBare && otherLines.length > 0 && isSameFigure(line.amount, amountOf(otherLines));
}

/** Whether the title of another section stands over the table's columns between two rows. */
function startsSection(page, frame, [from, to]) {
  const span = { left: frame.column?.left ?? frame.left, right: frame.right };
  return page.rows
    .slice(Math.min(from, to) + 1, Math.max(from, to))
    .flat()
    .some((cell) => cell.type === "text" && gapBetween(cell, span) < 0 && OTHER_SECTION.test(cell.text));
}

function walkFrom(page, anchor, frame, lines, linesAbove = []) {
  const headingRow = (line) => (line.columns.current ?? lastOf(line.figures)).heading?.row;
  const taken = [];
  let last = anchor;
  for (const [index, line] of lines.entries()) {
    const next = lines[index + 1];
    const leadsOn =
      next?.row === line.row + 1 && next.amount && isNamedPay(next.label) && next.amount !== anchor.amount;
    const isSubtotal = line.kind === "total" && leadsOn && !/gross|earnings|payments/.test(line.label);
    if (isSubtotal) continue;
    if (line.kind === "total" || isBareTotal(line, [...linesAbove, anchor, ...taken]))
      return { taken, closing: line };
    const isFar = Math.abs(line.y - last.y) > 8 * page.lineHeight;
    const hasOtherHeading = Math.abs(headingRow(line) - headingRow(anchor)) > 1;
    // Many stubs are printed twice on one sheet.
    const isNewEarning = line.isProven && line.amount !== anchor.amount;
    const isTakenOff =
      line.kind === "deduction" || (line.amount < 0 && !line.hours && line.kind === "unknown");
    if (isFar || isTakenOff || (hasOtherHeading && !isNewEarning)) break;
    if (startsSection(page, frame, [last.row, line.row])) break;
    const isUnlabelledAmount = line.figures.length < 3 && line.columns.current?.decimals > 1;
    if (line.label || line.hours || isUnlabelledAmount) taken.push(line);
    last = line;
  }
  return { taken };
}

/** A long table may go on beside itself, under a second copy of its headings. */
function continuationOf(anchor, lines) {
  const headingsOf = ({ figures }) => figures.map(({ heading }) => `${heading?.row} ${heading?.text}`).join();
  return lines.filter(
    (line) =>
      line.hours &&
      line.left > lastOf(anchor.figures).right &&
      isPayKind(line.kind) &&
      line.kind !== "unknown" &&
      anchor.figures.every(({ role }) => role) &&
      headingsOf(line) === headingsOf(anchor),
  );
}

function readAround(page, found, entries) {
  const frame = frameOf(page, found, entries);
  const aligned = frame.lines.map((line) => alignWith(page, found, frame, line));
  const anchor = aligned[frame.lines.indexOf(found)];
  const isEarlier = (line) =>
    line.row < anchor.row && (line.row > frame.headingRow || (line.isExact && line.label));
  const isUnheaded = (line) => frame.headingRow < 0 && !line.isProven && line.kind === "unknown";
  const above = walkFrom(
    page,
    anchor,
    frame,
    aligned.filter((line) => isEarlier(line) && !isUnheaded(line)).reverse(),
  );
  const below = walkFrom(
    page,
    anchor,
    frame,
    aligned.filter(({ row }) => row > anchor.row),
    above.taken,
  );
  const lines = [...above.taken.reverse(), anchor, ...below.taken, ...continuationOf(anchor, entries)].filter(
    (line) => (line === anchor || isPayKind(line.kind)) && (line.hours || line.amount),
  );
  // The total may stand at the head of its lines.
  const opening = isBareTotal(lines[0] ?? anchor, lines.slice(1)) ? lines.shift() : undefined;
  // A row without a label goes on with the one above, at another rate or in another week.
  lines.forEach((line, i) => {
    if (line.label || !line.isProven || i === 0) return;
    Object.assign(line, { kind: lines[i - 1].kind, cells: lines[i - 1].cells, isUnnamed: true });
  });
  settleFactorOrder(lines, anchor);
  const hasNoOvertime = below.taken.some(
    (line) => line.kind === "overtime" && line.columns.hours?.value === 0,
  );
  return { lines, anchor, hasNoOvertime, closing: opening ?? below.closing };
}

/** Finds this period's earnings lines, the total line under them, and what they add up to. */
export function readEarningsTable(page) {
  const entries = readEntries(page);
  const anchor = findAnchor(entries);
  const table = anchor ? readAround(page, anchor, entries) : { lines: [] };
  const isSound = (line) =>
    line.hours && line.amount && line.isStated && line.kind !== "unknown" && !/^hours:?$/.test(line.label);
  const scattered = table.lines.some(isSound) ? [] : readScatteredLines(page, table.lines);
  return scattered.length > 0
    ? withLines({ anchor: scattered[0] }, scattered)
    : withLines(table, table.lines);
}

export const withLines = (table, lines) => ({ ...table, lines, sum: amountOf(lines) || null });
