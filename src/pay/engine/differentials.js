import { compare, minus } from "./fraction";

/** Why a differential that matches part of a shift pays nothing on it, or null if it pays. */
function findMiss({ rule, minSeconds }, matchedSeconds, matchesStart, work) {
  if (rule.coverage === "start" && !matchesStart) return "start";
  if (rule.coverage === "majority" && matchedSeconds * 2 <= work.seconds) return "majority";
  return matchedSeconds < minSeconds ? "minHours" : null;
}

/** Marks each span with the hourly differentials that cover it, and the work with its per-shift ones. */
export function coverWithDifferentials(work, clock) {
  const { shift, spans } = work;
  if (spans.length === 0) return;
  for (const differential of work.terms.differentials) {
    const { rule, matches } = differential;
    const matched = spans.filter((span) => matches(span.localMinute, shift));
    const matchesStart = rule.coverage === "start" && matches(clock.localMinute(work.start), shift);
    if (matched.length === 0 && !matchesStart) continue;

    const matchedSeconds = matched.reduce((sum, span) => sum + span.seconds, 0);
    const reason = findMiss(differential, matchedSeconds, matchesStart, work);
    if (reason !== null) {
      work.missed = [...work.missed, { rule, reason }];
    } else if (differential.isPerShift) {
      work.perShift = [...work.perShift, differential];
    } else {
      const covered = (rule.coverage ?? "minutes") === "minutes" ? matched : spans;
      for (const span of covered) span.differentials = [...span.differentials, differential];
    }
  }
}

/**
 * What each differential on a span pays, given the overtime extra on that time (or null). One that
 * is outbid has no price; `beatenBy` is the rule that outbid it, wholly or in part.
 */
export function priceDifferentials(differentials, overtime, prices) {
  let best = null;
  for (const differential of differentials) {
    if (differential.isExclusive && (best === null || compare(differential.extra, best.extra) > 0)) {
      best = differential;
    }
  }
  return differentials.map((differential) => {
    const { rule, price, extra, isExclusive } = differential;
    if (!isExclusive) return { rule, price, beatenBy: null };
    if (differential !== best) return { rule, price: null, beatenBy: best.rule };
    if (overtime === null) return { rule, price, beatenBy: null };
    const excess = minus(extra, overtime.extra);
    const excessPrice = excess.top > 0n ? prices.get("differential", rule, excess) : null;
    return { rule, price: excessPrice, beatenBy: overtime.price.rule };
  });
}
