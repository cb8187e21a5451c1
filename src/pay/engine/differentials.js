import { secondsOf } from "../../utils/hours";
import { RULE_TYPES } from "../rules/ruleTypes";
import {
  ZERO,
  compare,
  extraOf,
  fraction,
  hoursIn,
  larger,
  minus,
  roundHalfUp,
  sumOf,
  times,
  toText,
} from "./fraction";
import { MATCHERS } from "./matchers";
import { cutSpans } from "./spans";

function priceOf(rule, rate, prices) {
  if (rule.perShiftMinor != null)
    return prices.get("differential", rule, fraction(rule.perShiftMinor), "perShift");
  if (rule.perShiftHours != null) return prices.get("differential", rule, rate, "perShiftHours");
  return prices.get("differential", rule, extraOf(rule, rate));
}

export function prepareDifferential(rule, rate, prices) {
  const { test, ranges } = MATCHERS[rule.type];
  const price = priceOf(rule, rate, prices);
  const isPerShift = price.kind !== "hourly";
  const isExclusive = !isPerShift && Boolean(rule.exclusive);
  const isLeftOut = rule.outsideAverage || rule.notOnOvertime || rule.perShiftHours || rule.lessPayAboveMinor;
  return {
    rule,
    test: test?.(rule) ?? null,
    ranges: ranges ?? null,
    coverage: (RULE_TYPES[rule.type].options.includes("coverage") && rule.coverage) || "minutes",
    minSeconds: secondsOf(rule.minHours ?? 0),
    isPerShift,
    isExclusive,
    raisesOvertime: !isExclusive && !isLeftOut,
    price,
  };
}

/** A test of a minute of this shift, which holds or fails for the whole of each span. */
function minuteTest({ rule, test, ranges }, work) {
  if (test !== null) return test;
  const matching = ranges(rule, work);
  if (matching.length === 0) return null;
  for (const range of matching) range.forEach((minute) => cutSpans(work.spans, minute));
  return (_, minute) => matching.some((range) => range[0] <= minute && minute < range[1]);
}

/** Why a differential that matches part of a shift pays nothing on it, or null if it pays. */
function findMiss(differential, matchedSeconds, matchesStart, work) {
  const { rule, coverage, minSeconds, isPerShift } = differential;
  if (coverage === "start" && !matchesStart) return "start";
  if (coverage === "majority" && matchedSeconds * 2 <= work.seconds) return "majority";
  if (matchedSeconds < minSeconds) return "minHours";
  const hasEarned = ({ perShift }) => perShift.some((earned) => earned.rule === rule);
  return isPerShift && rule.oncePerDay && work.sameDate.some(hasEarned) ? "oncePerDay" : null;
}

/** Marks each span with the hourly differentials that cover it, and the work with its per-shift ones. */
export function coverWithDifferentials(work, clock) {
  const { spans } = work;
  for (const differential of work.terms.differentials) {
    const matches = minuteTest(differential, work);
    if (matches === null) continue;
    const matched = spans.filter((span) => matches(span.localMinute, span.from));
    const matchesStart =
      differential.coverage === "start" && matches(clock.localMinute(work.start), work.start);
    if (matched.length === 0 && !matchesStart) continue;

    const seconds = matched.reduce((sum, span) => sum + span.seconds, 0);
    const reason = findMiss(differential, seconds, matchesStart, work);
    if (reason !== null) {
      work.missed = [...work.missed, { rule: differential.rule, reason, seconds }];
    } else if (differential.isPerShift) {
      work.perShift = [...work.perShift, differential];
    } else {
      const covered = differential.coverage === "minutes" ? matched : spans;
      for (const span of covered) span.differentials = [...span.differentials, differential];
    }
  }
}

/**
 * What each differential on a span pays, given the overtime on that time (or null). One that pays
 * nothing has no price; `beatenBy` is the rule that outbid or displaced it, wholly or in part.
 */
export function priceDifferentials(differentials, overtime, prices) {
  const isOff = ({ rule }) => overtime !== null && Boolean(rule.notOnOvertime);
  let best = null;
  for (const differential of differentials) {
    if (!differential.isExclusive || isOff(differential)) continue;
    if (best === null || compare(differential.price.exactRate, best.price.exactRate) > 0) best = differential;
  }
  return differentials.map((differential) => {
    const { rule, price, isExclusive } = differential;
    if (isOff(differential)) return { rule, price: null, beatenBy: overtime.price.rule };
    if (!isExclusive) return { rule, price, beatenBy: null };
    if (differential !== best) return { rule, price: null, beatenBy: best.rule };
    if (overtime === null) return { rule, price, beatenBy: null };
    const excess = minus(price.exactRate, overtime.extra);
    const excessPrice = excess.top > 0n ? prices.get("differential", rule, excess) : null;
    return { rule, price: excessPrice, beatenBy: overtime.price.rule };
  });
}

/** What a per-shift differential pays: `seconds` at the `price`, or the price once, after any `cut`. */
export function pricePerShift({ rule, price }, work, prices) {
  if (price.kind === "perShiftHours")
    return { rule, price, seconds: secondsOf(rule.perShiftHours), cut: null };
  if (!rule.lessPayAboveMinor) return { rule, price, seconds: null, cut: null };
  const above = fraction(rule.lessPayAboveMinor);
  const cut = sumOf(work.sameDate, ({ terms, seconds }) =>
    times(larger(ZERO, minus(terms.rate, above)), hoursIn(seconds)),
  );
  const left = roundHalfUp(larger(ZERO, minus(price.exactRate, cut)));
  const leftPrice = left > 0 ? prices.get("differential", rule, fraction(left), "perShift") : null;
  return { rule, price: leftPrice, seconds: null, cut: toText(cut) };
}
