// Payrolls lay the same pay out in different ways. A "piece" is one line of the breakdown, and a
// "printing" is one way in which some pieces could stand as a single line of a stub.

import { HOUR_SECONDS } from "../../utils/hours";
import { meaningOfRule } from "./labels";

export const EXACT_HOURS = 0.0101;
export const EXACT_MINOR = 3;

// A stub may print a rate to the minor unit only.
const EXACT_RATE = 0.51;

export const sumOf = (list, valueOf) => list.reduce((sum, item) => sum + valueOf(item), 0);

export function groupsOf(list, keyOf) {
  const groups = new Map();
  for (const item of list) groups.set(keyOf(item), [...(groups.get(keyOf(item)) ?? []), item]);
  return [...groups.values()];
}

/** Everything that an estimate puts on a paycheck, as `{ group, rule, rate, seconds, pay }`. */
export function piecesOf({ lines, shifts, bonuses }) {
  const amount = (group) => (pay) => ({ group, rule: null, rate: null, seconds: 0, pay });
  const bonusAmounts = [
    ...shifts.map(({ shift }) => shift.bonusMinor),
    ...bonuses.map((it) => it.amountMinor),
  ];
  return [
    ...lines,
    ...[sumOf(shifts, ({ shift }) => shift.tipsMinor ?? 0)].filter(Boolean).map(amount("tips")),
    ...bonusAmounts.filter(Boolean).map(amount("bonus")),
  ];
}

export const printingOf = (pieces) => ({
  meanings: pieces.flatMap(({ group, rule }) => (rule ? [group, meaningOfRule(rule)] : [group])),
  rates: pieces.map(({ rate }) => rate),
  seconds: sumOf(pieces, ({ seconds }) => seconds),
  pay: sumOf(pieces, ({ pay }) => pay),
});

const ruleKey = ({ group, rule }) => (rule ? meaningOfRule(rule) : group);

const MERGES = [
  (piece) => piece,
  ruleKey,
  (piece) => `${ruleKey(piece)} ${piece.rate}`,
  ({ group }) => group,
  ({ group, rate }) => `${group} ${rate}`,
  ({ rate }) => rate,
];

/** Overtime printed as its extra alone, or a differential at the whole rate, which moves regular pay. */
function recastings(printings, regular) {
  const [rate] = regular.rates;
  const payFor = (seconds) => Math.round((seconds * rate) / HOUR_SECONDS);
  return printings.flatMap((printing) => {
    const sign = { overtime: -1, differential: 1 }[printing.meanings[0]];
    if (!sign || printing.seconds === 0) return [];
    const moved = sign * printing.seconds;
    return [
      {
        ...printing,
        rates: printing.rates.map((own) => own + sign * rate),
        pay: printing.pay + payFor(moved),
      },
      { ...regular, seconds: regular.seconds - moved, pay: regular.pay - payFor(moved) },
    ];
  });
}

export function printingsOf(pieces) {
  const merged = MERGES.flatMap((keyOf) => groupsOf(pieces, keyOf).map(printingOf));
  const regular = pieces.filter(({ group }) => group === "regular").map((piece) => printingOf([piece]));
  return [...merged, ...regular.flatMap((printing) => recastings(merged, printing))];
}

/** Whether a printed line's figures are those of a printing. Untimed pay may print any count as its hours. */
export function printsAs({ hours, rateMinor, amountMinor }, { rates, seconds, pay }) {
  const isTimed = Boolean(hours) && seconds > 0;
  if (isTimed && Math.abs(hours - seconds / HOUR_SECONDS) > EXACT_HOURS) return false;
  if (amountMinor != null) return Math.abs(amountMinor - pay) <= EXACT_MINOR;
  if (rateMinor == null) return isTimed;
  return rates.some((rate) => rate !== null && Math.abs(rate - rateMinor) <= EXACT_RATE);
}
