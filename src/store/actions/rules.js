import { newId } from "../../device/ids";
import { validateRule } from "../../records/rule";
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

/** Adds or changes rules of one job, as one action. `details` are the rest of the change, such as its first day. */
export async function saveRules(rules, details) {
  const [{ jobId }] = rules;
  for (const rule of rules) assertValid(validateRule(rule, termsOfJob(jobId).job));
  return carryOut({ kind: "rules", jobId, put: rules, ...details });
}

export const switchRule = (rule, enabled, details) => saveRules([{ ...rule, enabled }], details);

export const deleteRule = (rule, details) =>
  carryOut({ kind: "rules", jobId: rule.jobId, remove: [rule], ...details });
