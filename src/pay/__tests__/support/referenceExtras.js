import { exceeds, fraction, fromDecimal, minus, times } from "./fractions";

/** What a rule adds to an hour's pay, when a multiplier is figured on `rate` (a fraction). */
export const extraOf = (rule, rate) =>
  rule.multiplier == null
    ? fraction(rule.extraPerHourMinor)
    : times(minus(fromDecimal(rule.multiplier), fraction(1)), rate);

/** The rules by their extra on `rate`, largest first. Equal ones keep their order. */
export const byExtra = (rules, rate) =>
  [...rules].sort((a, b) => {
    const [first, second] = [extraOf(a, rate), extraOf(b, rate)];
    return Number(exceeds(second, first)) - Number(exceeds(first, second));
  });
