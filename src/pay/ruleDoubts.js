// Why a valid rule may not do what its owner expects. Each doubt is `{ reason, … }`, which `words/` phrases.

import { dequal } from "dequal";

import { isSet } from "../records/validation";
import { DAY_MINUTES, FIRST_DATE, LAST_DATE, dayOf, minuteOfClock, modulo } from "../utils/calendar";
import { compare, extraOf, fraction } from "./engine/fraction";
import { firstListedDay, listsDaysOf, sharedDays } from "./ruleDays";
import { dayFilter } from "./rules/listedDays";
import { RULE_TYPES, SPAN_NAMES, kindOf, sameTag } from "./rules/ruleTypes";

// Shifts at most this far apart are one stretch of work, with no rest between them.
const SHORTEST_REST_HOURS = 1;
// A threshold above this was surely meant for more than one week.
const LONG_WEEK_HOURS = 60;
const ONLY_THE_FIRST_COUNTS = ["punchRounding", "lengthRounding", "wageFloor"];

const firstDate = (rule) => rule.from ?? FIRST_DATE;
const lastDate = (rule) => rule.to ?? LAST_DATE;
const shareDates = (a, b) => firstDate(a) <= lastDate(b) && firstDate(b) <= lastDate(a);
const spansDatesOf = (a, b) => firstDate(a) <= firstDate(b) && lastDate(b) <= lastDate(a);

function comparable(value) {
  if (!isSet(value) || value === false) return null;
  if (Array.isArray(value))
    return value.map((item) => JSON.stringify(item, ["month", "day", "weekday", "nth"])).sort();
  return value.toLowerCase?.() ?? value;
}

const agreeOn = (fields, a, b) => fields.every((field) => dequal(comparable(a[field]), comparable(b[field])));

function isTwin(a, b) {
  const { terms, options, pays } = RULE_TYPES[a.type];
  return a.type === b.type && agreeOn([...terms, ...options, ...pays], a, b);
}

const isOvertime = (rule) => kindOf(rule) === "overtime" && rule.type !== "tierOT";

const adds = (rule) =>
  (kindOf(rule) === "differential" && !rule.exclusive) ||
  rule.type === "unitPay" ||
  rule.type === "percentPay";

const reachesAllOf = (wider, rule) =>
  listsDaysOf(wider, rule) && (!wider.tag || sameTag(wider.tag, rule.tag ?? ""));

/** Whether `other` always does the work of `rule` at least as well. */
function overrides(other, rule, { extraGap, rateMinor }) {
  const startsNoLater = other.thresholdHours <= rule.thresholdHours;
  if (kindOf(rule) === "overtime") {
    const sameCount =
      (other.type === rule.type &&
        agreeOn(["cycleDays", "cycleStart", "acrossWeeks", "anyOrder"], other, rule)) ||
      (other.type === "dailyOT" && rule.type === "consecutiveDayOT");
    const waitsLonger =
      other.dayNumber > rule.dayNumber || (other.marginMinutes ?? 0) > (rule.marginMinutes ?? 0);
    return (
      sameCount && startsNoLater && !waitsLonger && reachesAllOf(other, rule) && extraGap(other, rule) >= 0
    );
  }
  if (other.type !== rule.type) return false;
  if (ONLY_THE_FIRST_COUNTS.includes(rule.type)) return other.order < rule.order;
  if (rule.type === "roleRate") return other.order < rule.order && sameTag(other.tag, rule.tag);
  if (rule.type === "autoBreak")
    return startsNoLater && other.minutes >= rule.minutes && (rule.gradual || !other.gradual);
  if (rule.type === "minimumPay") {
    const paysNoLess =
      other.thresholdHours >= rule.thresholdHours && (other.multiplier ?? 1) >= (rule.multiplier ?? 1);
    return paysNoLess && agreeOn(["perDay"], other, rule) && reachesAllOf(other, rule);
  }
  if (rule.type === "standbyPay") {
    const hourly = ({ perHourMinor, shareOfRate }) => perHourMinor ?? shareOfRate * rateMinor;
    return (
      reachesAllOf(other, rule) &&
      (hourly(other) >= hourly(rule) || other.perShiftMinor >= rule.perShiftMinor)
    );
  }
  const { terms, options } = RULE_TYPES[rule.type];
  return (
    Boolean(rule.exclusive) && agreeOn([...terms, ...options], other, rule) && extraGap(other, rule) >= 0
  );
}

function windowOf({ windowStart, windowEnd }) {
  const opens = minuteOfClock(windowStart);
  return { opens, length: modulo(minuteOfClock(windowEnd) - opens, DAY_MINUTES) || DAY_MINUTES };
}

function sharedWindow(a, b) {
  for (const [outer, inner] of [
    [a, b],
    [b, a],
  ]) {
    const left = windowOf(outer).length - modulo(windowOf(inner).opens - windowOf(outer).opens, DAY_MINUTES);
    if (left <= 0) continue;
    return {
      windowStart: inner.windowStart,
      windowEnd: (left < windowOf(inner).length ? outer : inner).windowEnd,
    };
  }
  return null;
}

const paysWholeDays = (rule) =>
  rule.type === "dayDiff" || rule.type === "dateDiff" || (rule.type === "dailyOT" && !rule.thresholdHours);

/** Two rules that both pay for the same thing, in whole or in part. */
function doubling(rule, other) {
  if (!adds(rule) && !adds(other)) return null;
  const { terms } = RULE_TYPES[rule.type];
  const isSameThing = { unitPay: ["unit"] }[rule.type] ?? [...terms, "weekdays", "yearly"];
  if (rule.type === other.type && agreeOn(isSameThing, rule, other)) return { reason: "bothPay", other };
  if (rule.type === "timeDiff" && other.type === "timeDiff" && agreeOn(["weekdays"], rule, other)) {
    const window = sharedWindow(rule, other);
    return window && { reason: "sharedHours", other, window };
  }
  const days = paysWholeDays(rule) && paysWholeDays(other) ? sharedDays(rule, other) : {};
  return Object.values(days).some(isSet) ? { reason: "sharedDays", other, days } : null;
}

/** On call by the hour and a sleep-in for a flat amount are usually two things, which only a tag tells apart. */
const competeUntagged = (a, b) =>
  [a, b].every((rule) => rule.type === "standbyPay" && !rule.tag && dayFilter(rule) === null) &&
  (a.perShiftMinor == null) !== (b.perShiftMinor == null);

/** Hours that a shorter-span rule pays leave the longer span's count, so a weaker one can cost money. */
function lowering(a, b, { extraGap }) {
  if (!isOvertime(a) || !isOvertime(b)) return null;
  const [shorter, longer] = [a, b].sort((x, y) => RULE_TYPES[x.type].span - RULE_TYPES[y.type].span);
  const { span } = RULE_TYPES[longer.type];
  if (RULE_TYPES[shorter.type].span === span || extraGap(shorter, longer) >= 0) return null;
  return reachesAllOf(longer, shorter)
    ? { reason: "lowersPay", shorter, longer, span: SPAN_NAMES[span] }
    : null;
}

/** The most hours of one shift that a differential can match, where its own terms limit that. */
function mostMatchingHours(rule) {
  if (rule.type === "restDiff") return rule.thresholdHours - SHORTEST_REST_HOURS;
  return rule.type === "timeDiff" ? windowOf(rule).length / 60 : Infinity;
}

function ownDoubt(rule, others, job, { extraGap, rateMinor }) {
  // A night that starts on the rule's last day reaches the next date.
  const lastDay = dayOf(lastDate(rule)) + (kindOf(rule) === "overtime" ? 0 : 1);
  if (firstListedDay(rule, dayOf(firstDate(rule)), lastDay) === null) return { reason: "noDayInForce" };
  if (mostMatchingHours(rule) <= 0) return { reason: "restTooShort" };
  if (rule.minHours > mostMatchingHours(rule)) return { reason: "tooFewHours" };
  const countsOneWeek = rule.type === "periodOT" && !rule.cycleDays && job.payFrequency === "weekly";
  if (countsOneWeek && rule.thresholdHours > LONG_WEEK_HOURS) return { reason: "oneWeekPeriod" };
  if (rule.type === "tierOT") {
    const feeders = others.filter(isOvertime);
    if (feeders.length === 0) return { reason: "needsOvertime" };
    if (feeders.every((other) => extraGap(other, rule) >= 0)) return { reason: "tierNoHigher" };
  }
  if (rule.type === "wageFloor") {
    const rates = [
      rateMinor,
      ...others.filter(({ type }) => type === "roleRate").map((role) => role.rateMinor),
    ];
    if (rule.rateMinor <= Math.min(...rates)) return { reason: "floorBelowRate" };
  }
  return null;
}

/** The doubts about a rule among the job's `rules`, at the job's hourly rate. Its own other versions never count. */
export function ruleDoubts(rule, rules, job, rateMinor) {
  const baseOf = (of) =>
    fraction(Math.max(rateMinor, (kindOf(of) === "overtime" && job.overtimeMinRateMinor) || 0));
  const terms = { rateMinor, extraGap: (a, b) => compare(extraOf(a, baseOf(a)), extraOf(b, baseOf(b))) };
  const others = rules.filter(
    (other) => other.ruleId !== rule.ruleId && other.enabled !== false && shareDates(other, rule),
  );
  const amongOthers = others.map((other) => {
    if (isTwin(rule, other)) return { reason: adds(rule) ? "paidTwice" : "same", other };
    if (spansDatesOf(other, rule) && overrides(other, rule, terms)) return { reason: "covered", other };
    if (competeUntagged(rule, other)) return { reason: "sharedEntries", other };
    return doubling(rule, other) ?? lowering(rule, other, terms);
  });
  return [ownDoubt(rule, others, job, terms), ...amongOthers].filter(Boolean);
}
