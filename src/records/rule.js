// A row is one dated version of a rule. The versions of a rule share its `ruleId` and `order`.

import * as v from "valibot";

import { RULE_TYPES } from "../pay/rules/ruleTypes";
import { declareRecord } from "./declare";
import { date, flag, id, idIn, oneOf, optional, whole } from "./fields";
import { CONTRADICTIONS, TERM_CHECKS } from "./ruleTerms";
import { linkVersions } from "./ruleVersions";
import { LIMITS, dateRule, errorsOf, isSet, textRule } from "./validation";

export const RULE_LIMITS = { rules: 100, dates: 400, yearly: 50 };

function termErrors(rule, job) {
  const type = RULE_TYPES[rule.type];
  const pays = type.pays.filter((field) => rule[field] != null);
  const needed = type.terms.filter((field) => field !== "dates" || !isSet(rule.yearly));
  const given = [...type.terms, ...type.options].filter((field) => isSet(rule[field]));
  const checks = [...needed, ...given, ...pays].map((field) => [
    field,
    TERM_CHECKS[field]({ type, rule, job }),
  ]);
  const errors = errorsOf({ name: v.nullish(textRule(LIMITS.name)), ...Object.fromEntries(checks) }, rule);
  if (type.pays.length > 0 && pays.length !== 1) errors.pay = "Enter what this rule pays.";
  return errors;
}

export function validateRule(rule, job) {
  if (!Object.hasOwn(RULE_TYPES, rule.type)) return { type: "Choose a kind of rule." };
  const errors = {
    ...errorsOf({ from: v.nullish(dateRule), to: v.nullish(dateRule) }, rule),
    ...termErrors(rule, job),
  };
  // While the pay is still blank, there is nothing for its options to contradict.
  const isAboutPay = (field) => field === "oncePerDay" || field === "lessPayAboveMinor";
  for (const [field, holds, cause] of CONTRADICTIONS) {
    if (holds(rule) && !(errors.pay && isAboutPay(field))) errors[field] ??= cause;
  }
  if (rule.dates?.length > RULE_LIMITS.dates || rule.yearly?.length > RULE_LIMITS.yearly) {
    errors.dates = `A rule can have up to ${RULE_LIMITS.dates} dates and ${RULE_LIMITS.yearly} yearly days.`;
  }
  return errors;
}

function faultOf(rule, job) {
  // A rule can outlive the schedule that its threshold was checked against.
  const [field] = Object.keys(termErrors(rule, { ...job, payFrequency: "monthly" }));
  return field ?? (rule.cycleDays != null && rule.cycleStart == null ? "cycleStart" : undefined);
}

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
