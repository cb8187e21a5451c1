// Exact rates. An average rate can be any fraction, and its products outgrow a double.

const MULTIPLIER_SCALE = 10_000;

export const fraction = (top, bottom = 1) => ({ top: BigInt(top), bottom: BigInt(bottom) });

export const ZERO = fraction(0);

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

/** Negative, zero or positive, as for sorting. */
export const compare = (a, b) => Number(a.top * b.bottom - b.top * a.bottom);

export const toNumber = ({ top, bottom }) => Number(top) / Number(bottom);

export const roundHalfUp = ({ top, bottom }) => Number((2n * top + bottom) / (2n * bottom));

/** What a rule adds to each hour, when its multiplier is figured on `base`. */
export function extraOf(rule, base) {
  if (rule.multiplier == null) return fraction(rule.extraPerHourMinor ?? 0);
  const added = Math.round(rule.multiplier * MULTIPLIER_SCALE) - MULTIPLIER_SCALE;
  return times(base, fraction(added, MULTIPLIER_SCALE));
}
