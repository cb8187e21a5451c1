import { DAY_MINUTES } from "../../utils/calendar";
import { dayFilter } from "../rules/listedDays";
import { fitsTag, isWorked } from "../rules/ruleTypes";
import { ZERO, compare, fraction, sumOf, times } from "./fraction";
import { minuteOf, setPaidTime } from "./paidTime";
import { addSpans } from "./spans";

const MIDNIGHT = [DAY_MINUTES];

function priceOf(rule, rate, prices) {
  if (rule.perShiftMinor != null)
    return prices.get("differential", rule, fraction(rule.perShiftMinor), "perShift");
  const hourly =
    rule.shareOfRate == null ? fraction(rule.perHourMinor) : times(rate, fraction(rule.shareOfRate));
  return prices.get("differential", rule, hourly, "standby");
}

/** The standby rules, best first. */
export const prepareStandby = (rules, rate, prices) =>
  rules
    .map((rule) => ({ rule, isListed: dayFilter(rule), price: priceOf(rule, rate, prices) }))
    .sort((a, b) => compare(b.price.exactRate, a.price.exactRate));

/**
 * Lays out the entry at `index` of the `ordered` shifts, less the worked ones. `lastToEnd` is the
 * one that ends last of the worked shifts that start before it.
 */
export function measureStandby(work, { ordered, index, lastToEnd }, context) {
  work.breakMinutes = 0;
  work.spans = [];
  let from = Math.max(work.start, minuteOf(lastToEnd?.end ?? -Infinity));
  for (let next = index + 1; next < ordered.length && minuteOf(ordered[next].start) < work.end; next += 1) {
    if (!isWorked(ordered[next])) continue;
    addSpans(work, from, minuteOf(ordered[next].start), MIDNIGHT, context);
    from = Math.max(from, minuteOf(ordered[next].start), minuteOf(ordered[next].end));
  }
  addSpans(work, from, work.end, MIDNIGHT, context);
  const minutes = work.spans.reduce((sum, span) => sum + span.until - span.from, 0);
  setPaidTime(work, minutes, context);
}

/** An entry's `flat` price or else each span's `hourly` one, either of which can be null, and its unrounded `pay`. */
export function priceStandby(work) {
  const offered = work.terms.standby.filter(({ rule }) => fitsTag(rule, work.shift));
  const bestOn = (day, kind) =>
    offered.find(({ isListed, price }) => price.kind === kind && (isListed === null || isListed(day)))
      ?.price ?? null;

  const hourly = work.spans.map((span) => ({
    span,
    price: bestOn(Math.floor(span.localMinute / DAY_MINUTES), "standby"),
  }));
  const pay = sumOf(hourly, ({ span, price }) => price?.exactPayFor(span.seconds) ?? ZERO);
  const flat = bestOn(work.day, "perShift");
  const byHour = hourly.find(({ price }) => price !== null)?.price;
  const isFlat = flat !== null && compare(flat.exactRate, pay) > 0;
  if (flat !== null && byHour) {
    const [paid, outbid] = isFlat ? [flat, byHour] : [byHour, flat];
    work.missed = [{ rule: outbid.rule, reason: "outbid", by: paid.rule }];
  }
  return isFlat
    ? { flat, hourly: work.spans.map((span) => ({ span, price: null })), pay: flat.exactRate }
    : { flat: null, hourly, pay };
}
