// Both formats give time in decimal hours alone, with enough decimals to multiply out.

import { HOUR_SECONDS } from "../utils/hours";
import { minorPerUnit } from "../utils/money";
import { formatNumber } from "../utils/numbers";
import { describeLine, plainLine } from "../words/lineWords";

export const hoursOf = (seconds) => Math.round((seconds * 10_000) / HOUR_SECONDS) / 10_000;

export const printedHours = (seconds) => `${formatNumber(hoursOf(seconds), 4, 2)} h`;

// A sum may use an exact time, which no decimal gives. Among decimals, 7:20 would pass for 7.20.
export const withTimesSpelt = (text) => text.replace(/(\d+):(\d\d) h/g, "($1 h $2 min)");

/** A period's lines, each with its `words` and its `plain` numbers. */
export const linesOf = ({ lines, job: { currency } }) =>
  lines
    .filter(({ group }) => group !== "banked")
    .map((line) => ({ ...line, words: describeLine(line, currency), plain: plainLine(line, currency) }));

function quantityOf({ kind, plain }, share, currency) {
  if (plain.unit === "hour" && kind !== "units") return hoursOf(share.seconds);
  return kind === "percent" ? share.quantity / minorPerUnit(currency) : share.quantity;
}

// Keeps a product that is exactly half way from falling short in binary.
const NUDGE = 1e-7;

/**
 * Each shift's shares of a period's lines, by its id: `{ line, seconds, quantity, pay, rounding }`. `rounding` is
 * what the pay has above its quantity × rate, as those are printed.
 */
export function sharesByShift(lines, currency) {
  const byShift = new Map();
  for (const line of lines) {
    for (const share of line.shares) {
      const quantity = quantityOf(line, share, currency);
      const product = Math.round(quantity * line.plain.rate * minorPerUnit(currency) + NUDGE);
      const shares = byShift.get(share.shift.id) ?? [];
      byShift.set(share.shift.id, [
        ...shares,
        { line, seconds: share.seconds, quantity, pay: share.pay, rounding: share.pay - product },
      ]);
    }
  }
  return byShift;
}

export const sumOf = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

/** The amounts that were entered and not worked out, as `{ group, title, pay }`. */
export function enteredPay(totals, lines) {
  const fromRules = sumOf(
    lines.filter(({ group }) => group === "bonus"),
    "pay",
  );
  return [
    { group: "tips", title: "Tips on paycheck", pay: totals.tips - totals.cashTips + totals.tipOut },
    { group: "tips", title: "Cash tips", pay: totals.cashTips },
    { group: "tips", title: "Tip-out", pay: -totals.tipOut },
    { group: "bonus", title: "Bonuses entered", pay: totals.bonus - fromRules },
  ].filter(({ pay }) => pay !== 0);
}
