import { dequal } from "dequal";

import { DAY_MINUTES, FIRST_DATE, LAST_DATE, addDays, minuteOfClock, modulo } from "../utils/calendar";
import { compare, extraOf, fraction } from "../pay/engine/fraction";
import { RULE_TYPES, SPAN_NAMES, kindOf, sameTag } from "../pay/rules/ruleTypes";
import { ruleName } from "./ruleWords";
import { isSet } from "../records/validation";

const firstDate = (rule) => rule.from ?? FIRST_DATE;
const lastDate = (rule) => rule.to ?? LAST_DATE;
const shareDates = (a, b) => firstDate(a) <= lastDate(b) && firstDate(b) <= lastDate(a);
const spansDatesOf = (a, b) => firstDate(a) <= firstDate(b) && lastDate(b) <= lastDate(a);

function termsOf(rule) {
  const { terms, options, pays } = RULE_TYPES[rule.type];
  return [...terms, ...options, ...pays].map((field) => {
    const value = rule[field];
    if (!isSet(value) || value === false || value === "minutes") return null;
    return Array.isArray(value) ? [...value].sort() : (value.toLowerCase?.() ?? value);
  });
}

/** Whether `other` always does the work of `rule` at least as well. */
function overrides(other, rule, extraGap) {
  if (kindOf(rule) === "overtime" && kindOf(other) === "overtime") {
    const [own, theirs] = [rule, other].map(({ type }) => RULE_TYPES[type]);
    const startsNoLater = theirs.span === own.span && other.thresholdHours <= rule.thresholdHours;
    return startsNoLater && theirs.holdsOn(other) === null && extraGap(other, rule) >= 0;
  }
  if (other.type !== rule.type) return false;
  if (rule.type === "punchRounding") return other.order < rule.order;
  if (rule.type === "autoBreak")
    return other.thresholdHours <= rule.thresholdHours && other.minutes >= rule.minutes;
  if (rule.type !== "minimumPay") return false;
  return other.thresholdHours >= rule.thresholdHours && (!other.tag || sameTag(other.tag, rule.tag ?? ""));
}

/** Hours that a shorter-span rule pays leave the longer span's count, so a weaker one can cost money. */
function lowerPayWarning(a, b, extraGap) {
  if (kindOf(a) !== "overtime" || kindOf(b) !== "overtime") return null;
  const [shorter, longer] = [a, b].sort((x, y) => RULE_TYPES[x.type].span - RULE_TYPES[y.type].span);
  const { span } = RULE_TYPES[longer.type];
  if (RULE_TYPES[shorter.type].span === span || extraGap(shorter, longer) >= 0) return null;
  return (
    `“${ruleName(shorter)}” pays less than “${ruleName(longer)}”, and its hours leave the ` +
    `${SPAN_NAMES[span]}'s count. That can lower the estimate.`
  );
}

function ownWarning(rule) {
  // A night shift that starts on the rule's last day reaches the next date.
  const isReachable = (date) => firstDate(rule) <= date && addDays(date, -1) <= lastDate(rule);
  if (isSet(rule.dates) && !rule.dates.some(isReachable)) {
    return "This can never pay: none of its dates falls while it is in force.";
  }
  if (rule.windowStart && rule.minHours) {
    const length = modulo(minuteOfClock(rule.windowEnd) - minuteOfClock(rule.windowStart), DAY_MINUTES);
    if (length > 0 && rule.minHours * 60 > length) {
      return "This can never pay: it needs more matching hours than its window has.";
    }
  }
  return null;
}

/** Why a valid rule may not do what its owner expects, among the job's other rules. */
export function ruleWarnings(rule, rules, rateMinor) {
  const rate = fraction(rateMinor);
  const extraGap = (a, b) => compare(extraOf(a, rate), extraOf(b, rate));
  const others = rules.filter(
    (other) => other.id !== rule.id && other.enabled !== false && shareDates(other, rule),
  );

  const warnings = others.map((other) => {
    if (other.type === rule.type && dequal(termsOf(other), termsOf(rule))) {
      const paysTwice = kindOf(rule) === "differential" && !rule.exclusive;
      return `This is the same as “${ruleName(other)}”${paysTwice ? ", so it would be paid twice" : ""}.`;
    }
    if (spansDatesOf(other, rule) && overrides(other, rule, extraGap)) {
      return `This can never add anything: “${ruleName(other)}” already covers it.`;
    }
    return lowerPayWarning(rule, other, extraGap);
  });
  return [...new Set([ownWarning(rule), ...warnings].filter(Boolean))];
}
