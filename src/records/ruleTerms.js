// What each term of a rule may be, alone and beside the others.

import * as v from "valibot";

import { FREQUENCIES } from "../pay/periods";
import { inLeapYear } from "../pay/ruleDays";
import { PERIOD, ROUNDING_MODES, SPAN_NAMES } from "../pay/rules/ruleTypes";
import { DAY_MINUTES, isDate } from "../utils/calendar";
import {
  LIMITS,
  amountRule,
  clockTimeRule,
  dateRule,
  hasDecimals,
  isSet,
  rateRule,
  textRule,
  weekdayRule,
  wholeNumberRule,
} from "./validation";

const CYCLE_DAYS = [7, 84];

/** What a threshold must stay below, and why. */
function reachOf({ hours, span }, rule, job) {
  if (span === PERIOD) {
    const below = Math.max(CYCLE_DAYS[0], rule.cycleDays ?? FREQUENCIES[job.payFrequency].longestDays) * 24;
    return [
      below,
      `A ${rule.cycleDays ? "cycle" : "pay period"} has only ${below} hours, so this would never be passed.`,
    ];
  }
  const { below } = hours;
  if (span !== undefined)
    return [below, `A ${SPAN_NAMES[span]} has only ${below} hours, so this would never be passed.`];
  return [
    below,
    Number.isInteger(below) ? `Use fewer than ${below} hours.` : `Use at most ${Math.floor(below)} hours.`,
  ];
}

function threshold({ type, rule, job }) {
  const [below, why] = reachOf(type, rule, job);
  return v.pipe(
    v.number("Enter a number of hours."),
    v.check((value) => value > 0 || (value === 0 && Boolean(type.hours.zero)), "Enter more than 0 hours."),
    v.check((value) => value < below, why),
    hasDecimals(2),
  );
}

const hoursOfAShift = (least) =>
  v.pipe(
    v.number("Enter a number of hours."),
    least,
    v.maxValue(24, "A shift has at most 24 paid hours."),
    hasDecimals(2),
  );

const percentage = (whole, decimals) =>
  v.pipe(
    v.number("Enter a percentage."),
    v.gtValue(0, "Enter a percentage above 0."),
    v.maxValue(whole, "The most this can be is 100%."),
    hasDecimals(4, `Use at most ${decimals} decimals.`),
  );

const NO_SUCH_DAY = "Choose a day that the year has.";
const month = wholeNumberRule(1, 12, NO_SUCH_DAY);

const yearlyDay = v.union(
  [
    v.pipe(
      v.object({ month, day: v.number() }),
      v.check((entry) => isDate(inLeapYear(entry)), NO_SUCH_DAY),
    ),
    v.object({ month, day: v.nullish(v.never()), weekday: weekdayRule, nth: v.picklist([1, 2, 3, 4, -1]) }),
  ],
  NO_SUCH_DAY,
);

const nonEmptyList = (item, message) => v.pipe(v.array(item, message), v.nonEmpty(message));

const yesOrNo = () => v.boolean();
const roundingMode = () => v.picklist(ROUNDING_MODES, "Choose which way to round.");
const rate = ({ job }) => rateRule(job.currency);

/** Each makes the check of one field from `{ type, rule, job }`, where `type` is the rule's entry in `RULE_TYPES`. */
export const TERM_CHECKS = {
  thresholdHours: threshold,
  marginMinutes: () => wholeNumberRule(0, 240, "Enter whole minutes, up to 240."),
  cycleDays: () => wholeNumberRule(...CYCLE_DAYS, `A cycle is ${CYCLE_DAYS.join(" to ")} whole days.`),
  cycleStart: () => dateRule,
  dayNumber: () => wholeNumberRule(2, 7, "Choose the 2nd to the 7th day."),
  acrossWeeks: yesOrNo,
  anyOrder: yesOrNo,
  windowStart: () => clockTimeRule,
  windowEnd: () => clockTimeRule,
  weekdays: () => nonEmptyList(weekdayRule, "Choose at least one day of the week."),
  dates: () => nonEmptyList(dateRule, "Choose at least one date."),
  yearly: () => v.array(yearlyDay, NO_SUCH_DAY),
  tag: ({ rule }) => textRule(LIMITS.name, `Give the ${rule.type === "roleRate" ? "role" : "tag"} a name.`),
  unit: () => textRule(LIMITS.name, "Say what is counted, such as mile."),
  minutes: ({ type }) =>
    type.minuteSteps
      ? v.picklist(type.minuteSteps, "Choose a step to round to.")
      : wholeNumberRule(1, 480, "Enter whole minutes, from 1 to 480."),
  startMode: roundingMode,
  endMode: roundingMode,
  mode: roundingMode,
  gradual: yesOrNo,
  overnightOnly: yesOrNo,
  perDay: yesOrNo,
  coverage: () => v.picklist(["minutes", "majority", "start"]),
  minHours: () => hoursOfAShift(v.minValue(0, "This can't be negative.")),
  exclusive: yesOrNo,
  notOnOvertime: yesOrNo,
  oncePerDay: yesOrNo,
  outsideAverage: yesOrNo,
  multiplier: () =>
    v.pipe(
      v.number("Enter a multiplier, such as 1.5."),
      v.gtValue(1, "A multiplier must be above 1, or it adds nothing. For 10% more, enter 1.1."),
      v.maxValue(LIMITS.multiplier, `The most this can be is ${LIMITS.multiplier}.`),
      hasDecimals(4),
    ),
  extraPerHourMinor: rate,
  perHourMinor: rate,
  perUnitMinor: rate,
  rateMinor: rate,
  lessPayAboveMinor: rate,
  perShiftMinor: ({ job }) => amountRule(job.currency, 1),
  perShiftHours: () => hoursOfAShift(v.gtValue(0, "Enter more than 0 hours.")),
  shareOfRate: () => percentage(1, 2),
  percent: () => percentage(100, 4),
};

export const paysPerShift = (rule) => rule.perShiftMinor != null || rule.perShiftHours != null;

/** Terms that can't stand together: the field to show the cause beside, its test, and the cause. */
export const CONTRADICTIONS = [
  [
    "dates",
    (rule) => isSet(rule.weekdays) && (isSet(rule.dates) || isSet(rule.yearly)),
    "Use weekdays or dates, not both.",
  ],
  [
    "anyOrder",
    (rule) => rule.anyOrder && rule.acrossWeeks,
    "Days in any order are counted within one week, so they can't also run across weeks.",
  ],
  [
    "cycleStart",
    (rule) => rule.cycleDays != null && rule.cycleStart == null,
    "Choose the first day of any one cycle.",
  ],
  [
    "cycleDays",
    (rule) => rule.cycleStart != null && rule.cycleDays == null,
    "Enter the cycle's length, or clear its first day.",
  ],
  [
    "marginMinutes",
    (rule) => rule.marginMinutes > 0 && rule.thresholdHours * 60 + rule.marginMinutes >= DAY_MINUTES,
    "With these minutes the day would have to pass 24 hours.",
  ],
  [
    "perDay",
    (rule) => rule.perDay && isSet(rule.tag),
    "A minimum for the day counts all of its shifts, so it can't be only for tagged ones.",
  ],
  [
    "exclusive",
    (rule) => rule.exclusive && paysPerShift(rule),
    "An amount for each shift is always added, so it can't give way to a higher hourly one.",
  ],
  [
    "notOnOvertime",
    (rule) => rule.notOnOvertime && paysPerShift(rule),
    "An amount for each shift is not paid by the hour, so overtime hours can't be left out.",
  ],
  [
    "oncePerDay",
    (rule) => rule.oncePerDay && !paysPerShift(rule),
    "Only an amount for each shift can be limited to once a day.",
  ],
  [
    "lessPayAboveMinor",
    (rule) => rule.lessPayAboveMinor != null && rule.perShiftMinor == null,
    "Only a fixed amount for each shift can be reduced in this way.",
  ],
  ["to", (rule) => rule.from && rule.to && rule.to < rule.from, "The last day can't be before the first."],
];
