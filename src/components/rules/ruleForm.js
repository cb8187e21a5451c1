// Rules as the editor's values, and back. A situation can hold several rules, which share one form: each
// value's key begins with its rule's place.

import { periodAt } from "../../pay/periods";
import { RULE_TYPES } from "../../pay/rules/ruleTypes";
import { validateRule } from "../../records/rule";
import { isSet } from "../../records/validation";
import { isDate } from "../../utils/calendar";
import { parseHours, parseMinutes } from "../../utils/hours";
import { parseAmount, parseRate, typedAmount, typedRate } from "../../utils/money";
import { parseDecimal, parseMultiplier, typedNumber } from "../../utils/numbers";
import { parseFields } from "../forms/useForm";
import { applies, hasDayChoice, payChoices } from "./ruleLayout";

const typed = (read, scale = 1) => ({
  write: (value) => (value == null ? "" : typedNumber(Number((value * scale).toFixed(4)))),
  read,
});

const parsePercent = (text, decimals) => parseDecimal(text.replace(/^\s*\+?\s*%?|%\s*$/g, ""), decimals);

/** "12.5" as 0.125. */
function parseShare(text) {
  const { value, error } = parsePercent(text, 2);
  return { value: value == null ? null : Math.round(value * 100) / 10_000, error };
}

const HOURS = typed(parseHours);
const MINUTES = typed(parseMinutes);
const RATE = { write: typedRate, read: parseRate };
const WORDS = { write: (value) => value ?? "", read: (text) => ({ value: text.trim() }) };

/** A value that a control holds as it is. Its `blank` is the default, which is not stored. */
const chosen = (blank) => ({
  write: (value) => value ?? blank,
  read: (value) => ({ value: value === blank ? null : value }),
});

const CODECS = {
  name: WORDS,
  tag: WORDS,
  unit: WORDS,
  thresholdHours: HOURS,
  minHours: HOURS,
  perShiftHours: HOURS,
  minutes: MINUTES,
  marginMinutes: MINUTES,
  cycleDays: typed((text) => parseDecimal(text.replace(/\s*days?\s*$/i, ""), 0)),
  multiplier: typed(parseMultiplier),
  percent: typed((text) => parsePercent(text, 4)),
  shareOfRate: typed(parseShare, 100),
  extraShare: typed(parseShare, 100),
  extraPerHourMinor: RATE,
  perHourMinor: RATE,
  perUnitMinor: RATE,
  rateMinor: RATE,
  lessPayAboveMinor: RATE,
  perShiftMinor: { write: typedAmount, read: parseAmount },
  weekdays: chosen([]),
  dates: chosen([]),
  yearly: chosen([]),
  coverage: chosen("minutes"),
  startMode: chosen("nearest"),
  endMode: chosen("nearest"),
  mode: chosen("nearest"),
};

const codecOf = (field) => CODECS[field] ?? chosen(null);

function fieldsOf(type) {
  const { terms, options } = RULE_TYPES[type];
  return ["name", "to", ...terms, ...options, ...payChoices(type)];
}

/** Below time and a half, contracts speak of a percentage on top. */
function payOf(rule) {
  const choices = payChoices(rule.type);
  if (choices.includes("extraShare") && rule.multiplier < 1.5) return "extraShare";
  return choices.find((field) => rule[field] != null) ?? rule.pay ?? choices[0] ?? null;
}

function daysOf({ weekdays, dates, yearly, shows }) {
  if (isSet(weekdays)) return "weekdays";
  return isSet(dates) || isSet(yearly) || shows?.includes("dates") ? "dates" : "any";
}

function toValues(rule, currency) {
  const pay = payOf(rule);
  const filled = {
    dayNumber: 7,
    minutes: RULE_TYPES[rule.type].minuteSteps && 15,
    ...rule,
    ...(pay === "extraShare" && { extraShare: rule.multiplier - 1 }),
  };
  const entries = fieldsOf(rule.type).map((field) => [field, codecOf(field).write(filled[field], currency)]);
  return { ...Object.fromEntries(entries), pay, days: daysOf(rule), enabled: rule.enabled };
}

const NO_DAY_CHOSEN = {
  weekdays: "Choose at least one day of the week.",
  dates: "Choose at least one date.",
};

/** The rule that the values describe, holding only the fields that apply and are set. */
function readValues(values, { id, jobId, ruleId, type, order, from = null }, job) {
  const fields = fieldsOf(type).filter((field) => applies(field, type, values));
  const { parsed, errors: unreadable } = parseFields(
    values,
    Object.fromEntries(fields.map((field) => [field, (value) => codecOf(field).read(value, job.currency)])),
  );
  const { extraShare, to, ...terms } = parsed;
  if (extraShare != null) terms.multiplier = Number((1 + extraShare).toFixed(4));
  const record = {
    ...Object.fromEntries(Object.entries(terms).filter(([, value]) => isSet(value) && value !== false)),
    ...{ id, jobId, ruleId, type, order, from, enabled: values.enabled },
    // A percentage is paid on a whole period or not at all.
    to: type === "percentPay" && isDate(to) ? periodAt(job, [], to).end : to,
  };

  // The first day is chosen beside the form, so the plan holds the last day to it.
  const { pay, ...errors } = validateRule({ ...record, from: null }, job);
  if (pay) errors[values.pay] = pay;
  if (values.pay === "extraShare" && errors.multiplier)
    errors.extraShare = "Enter a percentage above 0, up to 900.";
  if (hasDayChoice(type) && values.days !== "any" && daysOf(record) === "any") {
    errors[values.days] = NO_DAY_CHOSEN[values.days];
  }
  return { record, errors: { ...errors, ...unreadable } };
}

export const keyOf = (place, field) => `${place}.${field}`;

const keyed = (objects) =>
  Object.fromEntries(
    objects.flatMap((object, place) =>
      Object.entries(object).map(([field, value]) => [keyOf(place, field), value]),
    ),
  );

export const toRuleValues = (rules, currency) => keyed(rules.map((rule) => toValues(rule, currency)));

/** `record` is the list of rules, and `validRules` the same with null for each that has an error. */
export function readRuleValues(values, rules, job) {
  const readings = rules.map((rule, place) => {
    const fields = [...fieldsOf(rule.type), "pay", "days", "enabled"];
    return readValues(
      Object.fromEntries(fields.map((field) => [field, values[keyOf(place, field)]])),
      rule,
      job,
    );
  });
  return {
    record: readings.map(({ record }) => record),
    validRules: readings.map(({ record, errors }) => (Object.keys(errors).length > 0 ? null : record)),
    errors: keyed(readings.map(({ errors }) => errors)),
  };
}
