// A stub's earnings lines, `{ label, hours, rateMinor, amountMinor }`, on their own terms.

import { sumOf } from "./printings";

export const hasFigures = ({ hours, rateMinor, amountMinor }) =>
  Boolean(hours || amountMinor || (rateMinor && hours == null && amountMinor == null));

const totalOf = (lines, field) =>
  lines.every((line) => line[field] != null) ? sumOf(lines, (line) => line[field]) : null;

/** Several lines as one. A figure that any of them lacks is unknown, as is a rate that they don't share. */
export const addLines = (lines) => ({
  hours: totalOf(lines, "hours"),
  rateMinor: lines.every(({ rateMinor }) => rateMinor === lines[0].rateMinor) ? lines[0].rateMinor : null,
  amountMinor: totalOf(lines, "amountMinor"),
});

/** What hours × rate comes to, if the amount is further from it than printed roundings allow; else null. */
export function wrongProduct({ hours, rateMinor, amountMinor }) {
  if (hours == null || rateMinor == null || amountMinor == null) return null;
  const product = hours * rateMinor;
  const slack = 1 + 0.005 * Math.abs(rateMinor) + (Number.isInteger(rateMinor) ? 0.5 * Math.abs(hours) : 0);
  return Math.abs(product - amountMinor) > slack ? Math.round(product) : null;
}
