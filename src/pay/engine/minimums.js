import { secondsOf } from "../../utils/hours";
import { fitsTag } from "../rules/ruleTypes";
import { compare, fraction, times } from "./fraction";

export const prepareMinimum = (rule, rate, prices) => ({
  rule,
  threshold: secondsOf(rule.thresholdHours),
  price: prices.get("differential", rule, times(rate, fraction(rule.multiplier ?? 1)), "topUp"),
});

function secondsShort({ rule, threshold }, work) {
  if (!fitsTag(rule, work.shift)) return 0;
  if (!rule.perDay) return threshold - work.seconds;
  if (work !== work.sameDate[work.sameDate.length - 1]) return 0;
  return work.sameDate.reduce(
    (short, { seconds, topUp }) => short - seconds - (topUp?.seconds ?? 0),
    threshold,
  );
}

/** Gives a shift the top-up that pays most, if any. The earlier shifts of its date must have theirs. */
export function findTopUp(work) {
  const offers = work.terms.minimums
    .map((minimum) => ({ rule: minimum.rule, price: minimum.price, seconds: secondsShort(minimum, work) }))
    .filter(({ seconds }) => seconds > 0)
    .sort((a, b) => compare(b.price.exactPayFor(b.seconds), a.price.exactPayFor(a.seconds)));
  if (offers.length === 0) return;
  const [best, ...outbid] = offers;
  work.topUp = best;
  work.missed = [...work.missed, ...outbid.map(({ rule }) => ({ rule, reason: "outbid", by: best.rule }))];
}
