import { isNamedPay, isPayKind } from "./earningKinds";
import { settleFactorOrder } from "./factorOrder";
import { isSameFigure, sumOf } from "./figures";
import { gapBetween } from "./labels";
import { readEntries } from "./rowEntries";
import { readScatteredLines } from "./scatteredLines";
import { alignWith, frameOf } from "./tableFrame";

const OTHER_SECTION =
  /deduct|\btax(es)?\b|withh|benefits|contribution|superann|balances?\b|accrual|summary|deposit/;

const amountOf = (lines) => sumOf(lines.map((line) => line.amount ?? 0));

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

/** Some total lines have no label, only the table's name, or one that was misread. */
function isBareTotal(line, otherLines) {
  const isBare =
    !line.isProven &&
    (/^(earnings|payments|wages)?:?$/.test(line.label) || (otherLines.length > 1 && line.kind === "unknown"));
  return (
    isBare &&
    otherLines.length > 0 &&
    isSameFigure(line.amount, amountOf(otherLines.filter(({ kind }) => isPayKind(kind))))
  );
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
  const headingRow = (line) => (line.columns.current ?? line.figures.at(-1)).heading?.row;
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
      line.left > anchor.figures.at(-1).right &&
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
    line.hours &&
    line.amount &&
    line.isStated &&
    line.kind !== "unknown" &&
    !/^(hours|rate):?$/.test(line.label);
  const scattered = table.lines.some(isSound) ? [] : readScatteredLines(page, table.lines);
  return scattered.length > 0
    ? withLines({ anchor: scattered[0] }, scattered)
    : withLines(table, table.lines);
}

export const withLines = (table, lines) => ({ ...table, lines, sum: amountOf(lines) || null });
