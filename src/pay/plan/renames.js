// A tag or a unit is a name that rules and shifts share, so renaming it in a rule renames it on the shifts.

import { sameTag } from "../rules/ruleTypes";

const NAME_FIELDS = ["tag", "unit"];

const uses = (rule, field, name) => Boolean(rule[field]) && sameTag(rule[field], name);

/**
 * The renames in an edit of a rule, as `{ field, was, becomes, keepsOld }`. A name that another rule
 * has already is a choice between two names, not a new one. One that another rule still needs is kept.
 */
export function renamesIn(opened, edited, rules) {
  const others = rules.filter(({ ruleId }) => ruleId !== opened.ruleId);
  return NAME_FIELDS.flatMap((field) => {
    const [was, becomes] = [opened[field], edited[field]];
    if (!was || !becomes || was === becomes) return [];
    if (sameTag(was, becomes)) return { field, was, becomes, keepsOld: false };
    if (rules.some((rule) => uses(rule, field, becomes))) return [];
    return { field, was, becomes, keepsOld: others.some((rule) => uses(rule, field, was)) };
  });
}

export const renamedRule = (rule, renames) =>
  renames.reduce(
    (next, { field, was, becomes }) => (uses(next, field, was) ? { ...next, [field]: becomes } : next),
    rule,
  );

function renamedShift(shift, { field, was, becomes, keepsOld }) {
  const namesFor = (name) => (sameTag(name, was) ? [...(keepsOld ? [name] : []), becomes] : [name]);
  if (field === "unit") {
    const entries = Object.entries(shift.quantities).flatMap(([unit, count]) =>
      namesFor(unit).map((name) => [name, count]),
    );
    return { ...shift, quantities: Object.fromEntries(entries) };
  }
  return {
    ...shift,
    tags: [...new Set(shift.tags.flatMap(namesFor))],
    timedTags: shift.timedTags.flatMap((part) => namesFor(part.tag).map((tag) => ({ ...part, tag }))),
  };
}

/** The ledger's shifts under the new names. Closed periods' rules follow, or they would stop paying them. */
export function renameWrites(renames, { shifts, saved }) {
  const moves = renames.filter(({ keepsOld }) => !keepsOld);
  const renamedTerms = (terms) => ({ ...terms, rules: terms.rules.map((rule) => renamedRule(rule, moves)) });
  return {
    put: {
      shifts: shifts.map((shift) => renames.reduce(renamedShift, shift)),
      periods: saved.map((period) => ({ ...period, terms: period.terms && renamedTerms(period.terms) })),
    },
  };
}
