// Each `validate…` returns `{ field: message }`, empty when the record is sound. Forms show these
// beside their fields, and the store refuses a record that has any.

import * as v from "valibot";

import { FIRST_DATE, LAST_DATE, MINUTE_MS, isClockTime, isDate } from "../utils/calendar";
import { formatMoney, isCurrency, minorPerUnit } from "../utils/money";
import { isZone } from "../utils/zones";
import { minuteOf } from "../pay/engine/paidTime";
import { FREQUENCIES } from "../pay/periods";
import { RULE_TYPES, SPAN_NAMES, PERIOD } from "../pay/rules/ruleTypes";

export const LIMITS = {
  name: 40,
  note: 200,
  rateUnits: 9_999_999,
  amountUnits: 99_999_999,
  multiplier: 10,
  paidMinutes: 24 * 60,
  breakMinutes: 24 * 60,
  reminderHours: 24,
};

export const LONGEST_SHIFT_MS = (LIMITS.paidMinutes + LIMITS.breakMinutes) * MINUTE_MS;

const OVERTIME_BASES = ["base", "withDifferentials", "weekAverage", "periodAverage"];

export function errorsOf(fields, record) {
  // Spelling out absent fields gets each its own message, in place of the library's "missing key".
  const input = Object.fromEntries(Object.keys(fields).map((field) => [field, record[field]]));
  const { issues = [] } = v.safeParse(v.object(fields), input, { abortPipeEarly: true });
  return Object.fromEntries(issues.reverse().map(({ path, message }) => [path[0].key, message]));
}

export const hasErrors = (errors) => Object.keys(errors).length > 0;

const text = (most, missing) =>
  v.pipe(
    v.string(missing),
    v.check((value) => !missing || value.trim() !== "", missing),
    v.check((value) => [...value].length <= most, `Use at most ${most} characters.`),
  );

export const dateRule = v.pipe(
  v.string("Choose a date."),
  v.check(isDate, "Choose a date."),
  v.check((value) => FIRST_DATE <= value && value <= LAST_DATE, "Choose a date from 2000 to 2099."),
);

const clockTime = v.pipe(v.string("Choose a time."), v.check(isClockTime, "Choose a time."));

const weekday = v.picklist([0, 1, 2, 3, 4, 5, 6], "Choose a day of the week.");

const wholeNumber = (least, most, message) =>
  v.pipe(v.number(message), v.integer(message), v.minValue(least, message), v.maxValue(most, message));

const hasDecimals = (most) =>
  v.check((value) => Number(value.toFixed(most)) === value, `Use at most ${most} decimals.`);

function money(currency, mostUnits, least) {
  const most = mostUnits * minorPerUnit(currency);
  return v.pipe(
    v.number("Enter an amount."),
    v.minValue(least, least > 0 ? "Enter an amount above 0." : "This can't be negative."),
    v.maxValue(most, () => `The most this can be is ${formatMoney(most, currency)}.`),
    v.integer("This has more decimals than the currency."),
  );
}

const rate = (currency) => money(currency, LIMITS.rateUnits, 1);

export const amountRule = (currency, least = 0) => money(currency, LIMITS.amountUnits, least);

const currencyCode = v.pipe(v.string(), v.check(isCurrency, "Choose a currency."));

const raiseFields = (currency) => ({ from: dateRule, rateMinor: rate(currency) });

export const validateRaise = (raise, currency) => errorsOf(raiseFields(currency), raise);

export function validateJob(job) {
  if (!isCurrency(job.currency)) return errorsOf({ currency: currencyCode }, job);
  const fields = {
    name: text(LIMITS.name, "Give the job a name."),
    baseRateMinor: rate(job.currency),
    payFrequency: v.picklist(Object.keys(FREQUENCIES), "Choose how often you are paid."),
    anchorDate: dateRule,
    timezone: v.pipe(v.string("Choose a time zone."), v.check(isZone, "Choose a time zone.")),
    rateChanges: v.nullish(v.array(v.object(raiseFields(job.currency)))),
    weekStart: v.nullish(weekday),
    dayStartsAt: v.nullish(clockTime),
    overtimeBase: v.nullish(v.picklist(OVERTIME_BASES)),
    overtimeMinRateMinor: v.nullish(rate(job.currency)),
  };
  return errorsOf(fields, job);
}

function threshold({ hours, span }, job) {
  const below = span === PERIOD ? FREQUENCIES[job.payFrequency].longestDays * 24 : hours.below;
  const reach =
    span === undefined
      ? `A shift has at most 24 paid hours, so use ${hours.zero ? "fewer than" : "at most"} 24.`
      : `A ${span === PERIOD ? "pay period" : SPAN_NAMES[span]} has only ${below} hours, so this would never be passed.`;
  return v.pipe(
    v.number("Enter a number of hours."),
    v.check((value) => value > 0 || (value === 0 && Boolean(hours.zero)), "Enter more than 0 hours."),
    v.check((value) => value < below, reach),
    hasDecimals(2),
  );
}

const nonEmptyList = (item, message) => v.pipe(v.array(item, message), v.nonEmpty(message));

const RULE_FIELDS = {
  thresholdHours: threshold,
  dayNumber: () => wholeNumber(2, 7, "Choose the 2nd to the 7th day."),
  acrossWeeks: () => v.boolean(),
  windowStart: () => clockTime,
  windowEnd: () => clockTime,
  weekdays: () => nonEmptyList(weekday, "Choose at least one day of the week."),
  dates: () => nonEmptyList(dateRule, "Choose at least one date."),
  tag: () => text(LIMITS.name, "Give the tag a name."),
  minutes: ({ minuteSteps }) =>
    minuteSteps
      ? v.picklist(minuteSteps, "Choose a step to round to.")
      : wholeNumber(1, 480, "Enter whole minutes, from 1 to 480."),
  coverage: () => v.picklist(["minutes", "majority", "start"]),
  minHours: () =>
    v.pipe(v.number(), v.minValue(0), v.maxValue(24, "A shift has at most 24 paid hours."), hasDecimals(2)),
  exclusive: () => v.boolean(),
  multiplier: () =>
    v.pipe(
      v.number("Enter a multiplier, such as 1.5."),
      v.gtValue(1, "A multiplier must be above 1, or it adds nothing. For 10% more, enter 1.1."),
      v.maxValue(LIMITS.multiplier, `The most this can be is ${LIMITS.multiplier}.`),
      hasDecimals(4),
    ),
  extraPerHourMinor: (_, job) => rate(job.currency),
  perShiftMinor: (_, job) => amountRule(job.currency, 1),
};

export const isSet = (value) => value != null && value.length !== 0;

export function validateRule(rule, job) {
  const type = RULE_TYPES[rule.type];
  if (!type) return { type: "Choose a kind of rule." };
  const pays = type.pays.filter((field) => rule[field] != null);
  const checked = [...type.terms, ...type.options.filter((field) => isSet(rule[field])), ...pays];
  const errors = errorsOf(
    {
      name: v.nullish(text(LIMITS.name)),
      from: v.nullish(dateRule),
      to: v.nullish(dateRule),
      ...Object.fromEntries(checked.map((field) => [field, RULE_FIELDS[field](type, job)])),
    },
    rule,
  );
  if (type.pays.length > 0 && pays.length !== 1) errors.pay = "Enter what this rule pays.";
  if (isSet(rule.weekdays) && isSet(rule.dates)) errors.dates ??= "Use weekdays or dates, not both.";
  if (rule.exclusive && rule.perShiftMinor != null)
    errors.exclusive = "An amount for each shift always adds.";
  if (rule.from && rule.to && rule.to < rule.from) errors.to ??= "The last day can't be before the first.";
  return errors;
}

function timeErrors({ start, end, breakMinutes, breakStart }) {
  const length = minuteOf(end) - minuteOf(start);
  if (length <= 0) return { end: "The end must be after the start." };
  if (breakMinutes > length) return { breakMinutes: "The break can't be longer than the shift." };
  if (breakMinutes === length) return { breakMinutes: "The break leaves no paid time." };
  if (length - breakMinutes > LIMITS.paidMinutes) return { end: "A shift can have at most 24 paid hours." };
  if (breakStart != null && (minuteOf(breakStart) < minuteOf(start) || breakStart > end)) {
    return { breakStart: "The break must begin during the shift." };
  }
  return {};
}

export function validateShift(shift, currency) {
  const instant = v.pipe(v.number("Choose a date and time."), v.finite("Choose a date and time."));
  const errors = errorsOf(
    {
      start: instant,
      end: instant,
      periodDate: dateRule,
      breakMinutes: wholeNumber(
        0,
        LIMITS.breakMinutes,
        `A break is 0 to ${LIMITS.breakMinutes} whole minutes.`,
      ),
      tipsMinor: amountRule(currency),
      cashTipsMinor: amountRule(currency),
      bonusMinor: amountRule(currency),
      rateMinor: v.nullish(rate(currency)),
      tags: v.array(text(LIMITS.name)),
      note: text(LIMITS.note),
    },
    shift,
  );
  return errors.start || errors.end || errors.breakMinutes ? errors : { ...timeErrors(shift), ...errors };
}

export const validateBonus = (bonus, currency) =>
  errorsOf({ date: dateRule, amountMinor: amountRule(currency, 1), note: text(LIMITS.note) }, bonus);

export function validateSettings(settings) {
  const fields = {
    currency: currencyCode,
    weekStart: weekday,
    rounding: v.picklist(["none", "hundredth"]),
    reminderHours: v.nullish(wholeNumber(1, LIMITS.reminderHours, "Choose 1 to 24 hours.")),
  };
  return errorsOf(fields, settings);
}
