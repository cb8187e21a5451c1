// Exact rates. An average rate can be any fraction, and its products outgrow a double.

import { HOUR_SECONDS } from "../../utils/hours";

// A double holds 15 digits as they were typed.
const DIGITS_AFTER_FIRST = 14;

export const powerOfTen = (digits) => BigInt(`1${"0".repeat(digits)}`);

/** `top` may have decimals, and is read as typed: 1.15 is 23/20, not the double nearest to it. */
export function fraction(top, bottom = 1) {
  if (Number.isInteger(top)) return { top: BigInt(top), bottom: BigInt(bottom) };
  const [digits, exponent] = top.toExponential(DIGITS_AFTER_FIRST).replace(".", "").split("e");
  return reduced({ top: BigInt(digits), bottom: BigInt(bottom) * powerOfTen(DIGITS_AFTER_FIRST - exponent) });
}

export const ZERO = fraction(0);

export const hoursIn = (seconds) => fraction(seconds, HOUR_SECONDS);

export function reduced({ top, bottom }) {
  let [divisor, rest] = [bottom, top < 0n ? -top : top];
  while (rest !== 0n) [divisor, rest] = [rest, divisor % rest];
  return { top: top / divisor, bottom: bottom / divisor };
}

export function plus(a, b) {
  if (a.bottom === b.bottom) return { top: a.top + b.top, bottom: a.bottom };
  return reduced({ top: a.top * b.bottom + b.top * a.bottom, bottom: a.bottom * b.bottom });
}

export const minus = (a, b) => plus(a, { top: -b.top, bottom: b.bottom });

export const times = (a, b) => ({ top: a.top * b.top, bottom: a.bottom * b.bottom });

export const over = (a, b) => times(a, { top: b.bottom, bottom: b.top });

export const sumOf = (items, valueOf) => items.reduce((sum, item) => plus(sum, valueOf(item)), ZERO);

export const larger = (a, b) => (compare(a, b) >= 0 ? a : b);

/** Negative, zero or positive, as for sorting. */
export const compare = (a, b) => Number(a.top * b.bottom - b.top * a.bottom);

export const toNumber = ({ top, bottom }) => Number(top) / Number(bottom);

export const roundHalfUp = ({ top, bottom }) => Number((2n * top + bottom) / (2n * bottom));

/** "23/20". An estimate holds exact values as text, so that it stays plain data. */
export const toText = ({ top, bottom }) => `${top}/${bottom}`;

export function fromText(text) {
  const [top, bottom] = text.split("/");
  return { top: BigInt(top), bottom: BigInt(bottom) };
}

/** What a rule adds to each hour, when its multiplier is figured on `base`. */
export function extraOf(rule, base) {
  if (rule.multiplier == null) return fraction(rule.extraPerHourMinor ?? 0);
  return times(base, minus(fraction(rule.multiplier), fraction(1)));
}
