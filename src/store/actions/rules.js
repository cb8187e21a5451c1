import { newId } from "../../device/ids";
import { hasEnded, replaceRule, replaceRuleFrom } from "../../pay/history";
import { validateRule } from "../../records/rule";
import { appState, jobById, rulesOf, todayFor, useAppStore } from "../appStore";
import { assertValid, commit } from "../records";
import { affectsEndedPeriods, askFromWhen, confirmRepricing } from "./repricing";

/** A saved job with its rules, or the job being set up. */
export function termsOfJob(jobId) {
  const job = jobById(jobId);
  return job ? { job, rules: rulesOf(jobId) } : appState().draft;
}

export function blankRule(jobId, terms, place = 0) {
  const order = Math.max(-1, ...termsOfJob(jobId).rules.map((rule) => rule.order)) + 1 + place;
  return { id: newId(), jobId, order, enabled: true, ...terms };
}

async function writeRules(jobId, removeIds, rules) {
  if (!jobById(jobId)) {
    const { draft } = appState();
    if (draft?.job.id !== jobId) return;
    const kept = removeIds.reduce((list, id) => replaceRule(list, id, null), draft.rules);
    const merged = rules.reduce((list, rule) => replaceRule(list, rule.id, rule), kept);
    return useAppStore.setState({ draft: { ...draft, rules: merged } });
  }
  await commit(async (tx) => {
    for (const id of removeIds) await tx.delete("rules", id);
    await tx.putAll("rules", rules);
  });
}

/** The rules after `edits`, once the user has said how they treat ended periods; null if they cancel. */
async function resolveEdits(job, rules, edits) {
  const everywhere = edits.reduce((list, { id, next }) => replaceRule(list, id, next), rules);
  if (!jobById(job.id)) return everywhere;
  const change = (ledger) => ({ ...ledger, rules: everywhere });

  // Where the dates were set by hand, or are all in the past, "from which date?" has been answered.
  const isDated = edits.some(({ id, next }) => {
    const old = rules.find((rule) => rule.id === id);
    const movesDates = next && ["from", "to"].some((end) => (next[end] ?? null) !== (old?.[end] ?? null));
    return movesDates || (old && hasEnded(old, todayFor(job)));
  });
  if (isDated) return (await confirmRepricing([job], change)) ? everywhere : null;
  if (!(await affectsEndedPeriods(job, change))) return everywhere;

  const date = await askFromWhen(job, "This change");
  if (date === null) return null;
  if (date === "everywhere") return everywhere;
  return edits.reduce((list, { id, next }) => replaceRuleFrom(list, id, next, date, newId()), rules);
}

/** Resolves to a function that undoes the edits, or to false if the user cancels. */
async function editRules(jobId, edits) {
  const { job, rules: before } = termsOfJob(jobId);
  const after = await resolveEdits(job, before, edits);
  if (after === null) return false;

  const removed = before.filter((rule) => !after.includes(rule));
  const added = after.filter((rule) => !before.includes(rule));
  const idsOf = (rules) => rules.map(({ id }) => id);
  await writeRules(jobId, idsOf(removed), added);
  return () => writeRules(jobId, idsOf(added), removed);
}

/** Adds or changes rules of one job, as one action. */
export async function saveRules(rules) {
  const [{ jobId }] = rules;
  for (const rule of rules) assertValid(validateRule(rule, termsOfJob(jobId).job));
  return editRules(
    jobId,
    rules.map((next) => ({ id: next.id, next })),
  );
}

export const switchRule = (rule, enabled) =>
  editRules(rule.jobId, [{ id: rule.id, next: { ...rule, enabled } }]);

export const deleteRule = (rule) => editRules(rule.jobId, [{ id: rule.id, next: null }]);
