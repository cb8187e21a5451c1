import { gapBetween } from "./labels";

const MULTIPLES = { overtime: [1.5, 2], leave: [1], regular: [1] };

/** How many lines have, in this role, the multiple of the anchor's figure that their kind's rate would be. */
const countRelated = (lines, anchor, role) =>
  lines.filter((line) =>
    MULTIPLES[line.kind]?.some(
      (times) => line !== anchor && Math.abs(anchor[role] * times - line[role]) < 0.011,
    ),
  ).length;

const swap = (line) =>
  Object.assign(line, {
    hours: line.rate,
    rate: line.hours,
    columns: { ...line.columns, hours: line.columns.rate, rate: line.columns.hours },
  });

/**
 * Without headings, hours and rate multiply out either way round. All of a table's lines have one order,
 * and an overtime rate of one and a half times the regular one proves which.
 */
export function settleFactorOrder(lines, anchor) {
  if (!anchor.isProven) return;
  const isHoursFirst = ({ columns }) => columns.hours.left < columns.rate.left;
  const inColumns = lines.filter(
    (line) => line.isProven && gapBetween(line.columns.current, anchor.columns.current) < 0,
  );
  const stated = inColumns.find((line) => line.isStated);
  const order = isHoursFirst(stated ?? anchor);
  inColumns.filter((line) => !line.isStated && isHoursFirst(line) !== order).forEach(swap);

  const [asRate, asHours] = ["rate", "hours"].map((role) => countRelated(inColumns, anchor, role));
  const overtime = inColumns.filter(({ kind }) => kind === "overtime");
  const isContradicted = asHours > asRate && countRelated(overtime, anchor, "hours") > 0;
  if (asHours > asRate && (!stated || (isContradicted && !anchor.columns.hours.isExact)))
    inColumns.forEach(swap);
  const isProven = countRelated(overtime, anchor, "rate") > 0 && asRate !== asHours;
  inColumns.forEach((line) => (line.isStated = stated ? !isContradicted : isProven));
}
