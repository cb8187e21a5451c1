// A rule is the rows that share a `ruleId`: its versions, whose dates never overlap.

import { dequal } from "dequal";

import { addDays } from "../../utils/calendar";

const byFirstDay = (a, b) => ((a.from ?? "") < (b.from ?? "") ? -1 : 1);

/** Each rule as its versions in date order. The rules keep their order. */
export function versionsByRule(rules) {
  const groups = new Map();
  for (const rule of rules) groups.set(rule.ruleId, [...(groups.get(rule.ruleId) ?? []), rule]);
  return [...groups.values()].map((versions) => versions.sort(byFirstDay));
}

export const versionsOf = (rules, ruleId) => rules.filter((rule) => rule.ruleId === ruleId).sort(byFirstDay);

/** The version in force on a date, or else the next one, or else the last. */
export const versionOn = (versions, date) => versions.find(({ to }) => !to || date <= to) ?? versions.at(-1);

/** Whether `next` takes over on the day after a version ends. */
export const leadsTo = (version, next) => Boolean(version.to) && addDays(version.to, 1) === next.from;

export const hasOverlap = (versions) =>
  versions.slice(1).some(({ from }, index) => !from || !versions[index].to || from <= versions[index].to);

const isBlank = (value) => value == null || value === false || value.length === 0;

/** The fields in which two versions differ, apart from their ids and dates. */
export function differingFields(a, b) {
  const fields = Object.keys({ ...a, ...b }).filter((field) => !["id", "from", "to"].includes(field));
  return fields.filter((field) => !(isBlank(a[field]) && isBlank(b[field])) && !dequal(a[field], b[field]));
}
