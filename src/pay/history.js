// How changes to rules, rates and schedules leave earlier periods as they were.

import { LAST_DATE, addDays, earlier, later } from "../utils/calendar";

/** `rules` with the one of this id replaced, added, or (when `next` is null) removed. */
export function replaceRule(rules, id, next) {
  return [...rules.filter((rule) => rule.id !== id), ...(next ? [next] : [])].sort(
    (a, b) => a.order - b.order,
  );
}

/** The same change from a date on: the old rule ends the day before, under `endedId`. */
export function replaceRuleFrom(rules, id, next, date, endedId) {
  const old = rules.find((rule) => rule.id === id);
  const started = next && { ...next, from: later(next.from ?? date, date) };
  const changed = replaceRule(
    rules,
    id,
    started && started.from <= (started.to ?? LAST_DATE) ? started : null,
  );
  if (!old?.enabled || (old.from && old.from >= date)) return changed;
  return replaceRule(changed, endedId, {
    ...old,
    id: endedId,
    to: earlier(old.to ?? LAST_DATE, addDays(date, -1)),
  });
}

export const hasEnded = (rule, today) => Boolean(rule.to) && rule.to < today;

export function withRaise(rateChanges, raise) {
  const others = rateChanges.filter(({ from }) => from !== raise.from);
  return [...others, raise].sort((a, b) => (a.from < b.from ? -1 : 1));
}

export const hasNewSchedule = (job, next) =>
  job.payFrequency !== next.payFrequency ||
  (job.anchorDate !== next.anchorDate && next.payFrequency !== "semimonthly");

/** The job's past schedules once its present one stops applying on `firstOpenDate`. */
export function retireSchedule({ pastSchedules, payFrequency, anchorDate }, firstOpenDate) {
  const until = addDays(firstOpenDate, -1);
  const stillPast = pastSchedules.filter((schedule) => schedule.until <= until);
  const inForce = pastSchedules.find((schedule) => schedule.until > until) ?? { payFrequency, anchorDate };
  return stillPast.at(-1)?.until === until ? stillPast : [...stillPast, { ...inForce, until }];
}

const PAY_FIELDS = [
  "baseRateMinor",
  "rateChanges",
  "timezone",
  "weekStart",
  "dayStartsAt",
  "overtimeBase",
  "overtimeMinRateMinor",
];

export const payFieldsOf = (job) =>
  Object.fromEntries(PAY_FIELDS.map((field) => [field, job[field] ?? null]));

/** What a closed period keeps, so that it is figured the same until it is reopened. */
export const termsToSave = (job, rules, { weekStart, rounding }) => ({
  job: payFieldsOf(job),
  rules,
  settings: { weekStart, rounding },
});
