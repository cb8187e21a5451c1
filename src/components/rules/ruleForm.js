// A rule as the editor's values, and back.

import { RULE_TYPES } from "../../pay/rules/ruleTypes";
import { validateRule } from "../../records/rule";
import { isSet } from "../../records/validation";
import { parseHours, parseMinutes } from "../../utils/hours";
import { parseAmount, plainAmount } from "../../utils/money";
import { parseMultiplier } from "../../utils/numbers";
import { parseFields } from "../forms/useForm";

const text = (value) => String(value ?? "");

function toRuleValues(rule, currency) {
  const { kind, pays, minuteSteps } = RULE_TYPES[rule.type];
  return {
    name: text(rule.name),
    from: rule.from ?? null,
    to: rule.to ?? null,
    thresholdHours: text(rule.thresholdHours),
    dayNumber: rule.dayNumber ?? 7,
    acrossWeeks: rule.acrossWeeks ?? false,
    windowStart: rule.windowStart ?? null,
    windowEnd: rule.windowEnd ?? null,
    weekdays: rule.weekdays ?? [],
    dates: rule.dates ?? [],
    tag: text(rule.tag),
    minutes: text(rule.minutes ?? minuteSteps?.[0]),
    coverage: rule.coverage ?? "minutes",
    minHours: text(rule.minHours),
    exclusive: rule.exclusive ?? false,
    pay:
      pays.find((field) => rule[field] != null) ?? (kind === "overtime" ? "multiplier" : "extraPerHourMinor"),
    multiplier: text(rule.multiplier),
    extraPerHourMinor: plainAmount(rule.extraPerHourMinor, currency),
    perShiftMinor: plainAmount(rule.perShiftMinor, currency),
  };
}

const trimmed = (value) => ({ value: value.trim() });

/** The rule that the values describe, holding only the fields that its type uses and that are set. */
function readRuleValues(values, { id, jobId, type, order, enabled }, job) {
  const { terms, options, pays } = RULE_TYPES[type];
  const amount = (value) => parseAmount(value, job.currency);
  const parsers = {
    name: trimmed,
    tag: trimmed,
    thresholdHours: parseHours,
    minHours: parseHours,
    minutes: parseMinutes,
    multiplier: parseMultiplier,
    extraPerHourMinor: amount,
    perShiftMinor: amount,
    coverage: (value) => ({ value: value === "minutes" ? null : value }),
    exclusive: (value) => ({ value: value && values.pay !== "perShiftMinor" }),
  };
  const fields = ["name", "from", "to", ...terms, ...options, ...(pays.length > 0 ? [values.pay] : [])];
  const asIs = (value) => ({ value });
  const { parsed, errors } = parseFields(
    values,
    Object.fromEntries(fields.map((field) => [field, parsers[field] ?? asIs])),
  );

  const used = Object.entries(parsed).filter(([, value]) => isSet(value) && value !== false);
  const record = { id, jobId, type, order, enabled, ...Object.fromEntries(used) };
  const { pay, ...invalid } = validateRule(record, job);
  return { record, errors: { ...(pay && { [values.pay]: pay }), ...invalid, ...errors } };
}

const keyOf = (index, name) => `${index} ${name}`;

const prefixed = (index, object) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [keyOf(index, name), value]));

/** A starting point can hold several rules, which share one form: each field's name begins with its rule's place. */
export const toRulesValues = (rules, currency) =>
  Object.assign({}, ...rules.map((rule, index) => prefixed(index, toRuleValues(rule, currency))));

export function readRulesValues(values, rules, job) {
  const readings = rules.map((rule, index) => {
    const names = Object.keys(toRuleValues(rule, job.currency));
    return readRuleValues(
      Object.fromEntries(names.map((name) => [name, values[keyOf(index, name)]])),
      rule,
      job,
    );
  });
  return {
    readings,
    record: readings.map(({ record }) => record),
    errors: Object.assign({}, ...readings.map(({ errors }, index) => prefixed(index, errors))),
  };
}

export const fieldsOfRule = (form, index) => (name) => form.field(keyOf(index, name));
