// One rule of a change, as `{ versions, opened, next, renames, changed, keepsEnd }`: its saved versions and the
// one that was opened (both under any new names), and the edited rule, which is null for a deletion.

import { dequal } from "dequal";

import { addDays, later } from "../../utils/calendar";
import { renamedRule, renamesIn } from "./renames";
import { differingFields, versionOn, versionsOf } from "./ruleVersions";
import { currentStart, earliestOf, jobIn, rulesIn, todayIn } from "./terms";

export function editsOf({ jobId, put = [], remove = [] }, terms) {
  const rules = rulesIn(terms, jobId);
  const today = todayIn(terms, jobIn(terms, jobId));
  const editOf = (rule, isRemoved) => {
    const saved = versionsOf(rules, rule.ruleId);
    const found = saved.find(({ id }) => id === rule.id) ?? versionOn(saved, today);
    const renames = found && !isRemoved ? renamesIn(found, rule, rules) : [];
    const versions = saved.map((version) => renamedRule(version, renames));
    const opened = versions[saved.indexOf(found)];
    // A last day that is only where the next version takes over is not the end of the rule.
    const keepsEnd = opened && [opened, versions.at(-1)].some(({ to }) => (to ?? null) === (rule.to ?? null));
    const next = isRemoved ? null : { ...rule, to: (keepsEnd ? versions.at(-1).to : rule.to) ?? null };
    const changed = opened && next ? differingFields(opened, next) : [];
    return { versions, opened, next, renames, changed, keepsEnd };
  };
  return [...put.map((rule) => editOf(rule, false)), ...remove.map((rule) => editOf(rule, true))];
}

/** Whether the edit has terms of pay to date, and not only names or a last day. */
export const needsFirstDay = ({ opened, next, changed }) =>
  !opened || !next || changed.some((field) => field !== "name");

/** With no date chosen, an edit corrects the version that was opened, and anything else holds always. */
export const firstDayInPlace = ({ opened, next }) => (next && opened?.from) ?? null;

const addedIn = ({ opened, next }, field) =>
  (next?.[field] ?? []).filter((day) => !opened?.[field]?.some((old) => dequal(old, day)));

function onlyAddsDays(edit) {
  const lengthOf = (rule, field) => rule[field]?.length ?? 0;
  const grows = (field) =>
    ["dates", "yearly"].includes(field) &&
    lengthOf(edit.next, field) === lengthOf(edit.opened, field) + addedIn(edit, field).length;
  return edit.changed.length > 0 && edit.changed.every((field) => field === "name" || grows(field));
}

/** The first day offered for an edit: the open period's, unless the edit is plainly about earlier days. */
export function usualFirstDay(edit, job, terms) {
  const { opened, next } = edit;
  if (rulesIn(terms, job.id).length === 0) return null;
  const start = currentStart(terms, job);
  if (!needsFirstDay(edit)) return opened.from ?? start;
  const lastDay = next ? next.to : edit.versions.at(-1)?.to;
  const staysInPlace = (lastDay && lastDay < start) || onlyAddsDays(edit);
  const usual = staysInPlace ? firstDayInPlace(edit) : later(start, opened?.from ?? start);
  // A shift that starts the evening before a listed date is paid by the rule of that evening.
  return earliestOf([usual, ...addedIn(edit, "dates").map((date) => addDays(date, -1))]);
}
