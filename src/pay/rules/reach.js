import { addDays } from "../../utils/calendar";

// Whole weeks and the days in a row before them, plus a day for a period date held from another zone.
const USUAL_DAYS = 15;
const LONGEST_PERIOD_DAYS = 31;

/** How many days of shifts, `before` and `after` a period, can change its figures under these rules. */
export function contextDays(rules) {
  const periodRules = rules.filter(({ type }) => type === "periodOT");
  const cycleDays = Math.max(0, ...periodRules.map((rule) => rule.cycleDays ?? 0));
  // Cycles, tiers and shared weeks carry over what overtime an earlier period paid, which its own count decides.
  const needsEarlierPeriod = periodRules.some((rule) => !rule.cycleDays);
  return {
    before: USUAL_DAYS + cycleDays + (needsEarlierPeriod ? LONGEST_PERIOD_DAYS : 0),
    // Leave that counts toward a cycle can be dated at its very end.
    after: USUAL_DAYS + cycleDays,
  };
}

/** The dates whose shifts the engine needs in order to figure those from `start` to `end`. */
export function datesNeededFor({ start, end }, rules) {
  const { before, after } = contextDays(rules);
  return { start: addDays(start, -before), end: addDays(end, after) };
}
