// A row is one dated version of a rule. The versions of a rule share its `ruleId` and `order`.

import * as v from "valibot";

import { FREQUENCIES } from "../pay/periods";
import { PERIOD, RULE_TYPES, SPAN_NAMES } from "../pay/rules/ruleTypes";
import { declareRecord } from "./declare";
import { date, flag, id, idIn, oneOf, optional, whole } from "./fields";
import { linkVersions } from "./ruleVersions";
import {
  LIMITS,
  amountRule,
  clockTimeRule,
  dateRule,
  errorsOf,
  hasDecimals,
  isSet,
  rateRule,
  textRule,
  weekdayRule,
  wholeNumberRule,
} from "./validation";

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
  dayNumber: () => wholeNumberRule(2, 7, "Choose the 2nd to the 7th day."),
  acrossWeeks: () => v.boolean(),
  windowStart: () => clockTimeRule,
  windowEnd: () => clockTimeRule,
  weekdays: () => nonEmptyList(weekdayRule, "Choose at least one day of the week."),
  dates: () => nonEmptyList(dateRule, "Choose at least one date."),
  tag: () => textRule(LIMITS.name, "Give the tag a name."),
  minutes: ({ minuteSteps }) =>
    minuteSteps
      ? v.picklist(minuteSteps, "Choose a step to round to.")
      : wholeNumberRule(1, 480, "Enter whole minutes, from 1 to 480."),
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
  extraPerHourMinor: (_, job) => rateRule(job.currency),
  perShiftMinor: (_, job) => amountRule(job.currency, 1),
};

export function validateRule(rule, job) {
  const type = RULE_TYPES[rule.type];
  if (!type) return { type: "Choose a kind of rule." };
  const pays = type.pays.filter((field) => rule[field] != null);
  const checked = [...type.terms, ...type.options.filter((field) => isSet(rule[field])), ...pays];
  const errors = errorsOf(
    {
      name: v.nullish(textRule(LIMITS.name)),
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

// A rule can outlive the schedule that its threshold was checked against.
const faultOf = (rule, job) =>
  Object.keys(validateRule({ ...rule, from: null, to: null }, { ...job, payFrequency: "monthly" }))[0];

export const RULE = declareRecord({
  fields: {
    id,
    jobId: idIn("jobs"),
    ruleId: id,
    type: oneOf(Object.keys(RULE_TYPES)),
    order: whole,
    enabled: { ...flag, blank: true },
    from: optional(date),
    to: optional(date),
  },
  rest: "terms",
  indexes: [["jobId"]],
  faultOf,
  upgrades: { 2: linkVersions },
});
