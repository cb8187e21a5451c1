import { newId } from "../../device/ids";
import { RULE_LIMITS, validateRule } from "../../records/rule";
import { appState, jobById, rulesOf } from "../appStore";
import { assertValid } from "../records";
import { carryOut } from "./carryOut";

/** A saved job with its rules, or the job being set up. */
export function termsOfJob(jobId) {
  const job = jobById(jobId);
  return job ? { job, rules: rulesOf(jobId) } : appState().draft;
}

export function blankRule(jobId, terms, place = 0) {
  const order = Math.max(-1, ...termsOfJob(jobId).rules.map((rule) => rule.order)) + 1 + place;
  const id = newId();
  return { id, ruleId: id, jobId, order, enabled: true, ...terms };
}

const countOf = (versions) => new Set(versions.map(({ ruleId }) => ruleId)).size;

/** Adds or changes rules of one job, as one action. `details` are the rest of the change, such as its first day. */
export async function saveRules(rules, details) {
  const [{ jobId }] = rules;
  const { job, rules: saved } = termsOfJob(jobId);
  // The first day is the change's, so the plan holds the last day to it.
  for (const rule of rules) assertValid(validateRule({ ...rule, from: null }, job));
  if (countOf([...saved, ...rules]) > Math.max(RULE_LIMITS.rules, countOf(saved))) {
    throw new Error(`A job can have up to ${RULE_LIMITS.rules} rules. Change one that it has instead.`);
  }
  return carryOut({ kind: "rules", jobId, put: rules, ...details });
}

export const switchRule = (rule, enabled, details) => saveRules([{ ...rule, enabled }], details);

export const deleteRule = (rule, details) =>
  carryOut({ kind: "rules", jobId: rule.jobId, remove: [rule], ...details });
