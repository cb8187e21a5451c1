import { exceeds, fraction, fromDecimal, minus, times } from "./fractions";

/** What a rule adds to an hour's pay, when a multiplier is figured on `rate` (a fraction). */
export const extraOf = (rule, rate) =>
  rule.multiplier == null
    ? fromDecimal(rule.extraPerHourMinor)
    : times(minus(fromDecimal(rule.multiplier), fraction(1)), rate);

/** The items by their worth, largest first. Equal ones keep their order. */
export const largestFirst = (items, worthOf) =>
  [...items].sort(
    (a, b) => Number(exceeds(worthOf(b), worthOf(a))) - Number(exceeds(worthOf(a), worthOf(b))),
  );

export const byExtra = (rules, rate) => largestFirst(rules, (rule) => extraOf(rule, rate));
