// What to offer when the user ties back pay to an earlier period.

import { HOUR_FIELDS, backPayIn } from "../../records/paystub";
import { isWithinTolerance } from "./comparison";
import { BACK_PAY, meaningsOf } from "./labels";
import { sumOf } from "./printings";

/** What is printed as back pay on a stub and not tied to any period yet. */
const untiedMinor = (stub, terms) =>
  sumOf(
    stub.lines.filter(({ label }) => meaningsOf(label, terms)[0] === BACK_PAY),
    ({ amountMinor }) => amountMinor ?? 0,
  ) - backPayIn(stub, "grossMinor");

/**
 * `{ stub, spareMinor }`: the stub of a period that most likely holds back pay, and how much that would
 * be. It is what the stub prints as such, or else what the period is over by. Null if none has a gross.
 */
export function spareOf(statement, { openMinor }) {
  const paying = statement.stubs.filter(({ grossMinor }) => grossMinor > 0);
  const printing = paying.find((stub) => untiedMinor(stub, statement) > 0);
  if (printing) return { stub: printing, spareMinor: untiedMinor(printing, statement) };
  const isOver = openMinor > 0 && !isWithinTolerance(openMinor, "money", statement.job.currency);
  const spareMinor = isOver ? openMinor : 0;
  const holding = paying.filter(({ grossMinor }) => grossMinor >= spareMinor);
  const stub = holding.find(({ grossMinor }) => grossMinor === spareMinor) ?? holding[0] ?? paying[0];
  return stub ? { stub, spareMinor } : null;
}

/** Of the open shortfalls, newest first, the one that a spare amount settles, or else the newest. */
export const likeliestShortfall = (shortfalls, spareMinor) =>
  shortfalls.find(({ openMinor, currency }) =>
    isWithinTolerance(openMinor + spareMinor, "money", currency),
  ) ?? shortfalls[0];

/** The amount and hours that most likely repay a shortfall, which may be unknown. */
export function likelyBackPay({ stub, spareMinor }, comparison, shortfall) {
  const owedMinor = shortfall ? -shortfall.openMinor : spareMinor;
  const isAllSpare =
    !shortfall ||
    spareMinor <= owedMinor ||
    isWithinTolerance(spareMinor - owedMinor, "money", shortfall.currency);
  const hoursOf = (name) => {
    const over = Math.min(comparison.gaps[name] ?? 0, stub[name] ?? 0);
    const hours = isAllSpare ? over : Math.min(over, -(shortfall.comparison.gaps[name] ?? 0));
    return hours > 0 ? hours : null;
  };
  return {
    amountMinor: (isAllSpare && spareMinor) || owedMinor || null,
    ...Object.fromEntries(HOUR_FIELDS.map((name) => [name, hoursOf(name)])),
  };
}
