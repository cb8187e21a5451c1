// A job's rate, schedule and options, and Settings' options, over time. A record's own fields are the
// latest; each entry of its `pastSchedules` or `pastOptions` holds `until` its date.

import { JOB_OPTIONS, JOB_PAY_FIELDS } from "../records/job";
import { SETTINGS_OPTIONS } from "../records/settings";
import { addDays } from "../utils/calendar";
import { rateOn } from "./engine/terms";
import { sameSchedule } from "./periods";

export const PAST_LISTS = { schedule: "pastSchedules", options: "pastOptions" };

export const SCHEDULE_FIELDS = ["payFrequency", "anchorDate"];

const optionFieldsOf = (record) => Object.keys(record.id === "settings" ? SETTINGS_OPTIONS : JOB_OPTIONS);

const fieldsOf = (record, past) => (past === "pastSchedules" ? SCHEDULE_FIELDS : optionFieldsOf(record));

const pick = (record, fields) => Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));

/** A job, or Settings, with the options of a period that starts on `date`. */
export function optionsOn(record, date) {
  const past = record.pastOptions?.find(({ until }) => date <= until);
  if (!past) return record;
  const { until, ...options } = past;
  return { ...record, ...options };
}

/** The past entries before `from`, with whatever was in force ending on the day before. */
function entriesBefore(entries, latest, from) {
  if (from === null) return [];
  const until = addDays(from, -1);
  const inForce = entries.find((entry) => entry.until >= until) ?? latest;
  return [...entries.filter((entry) => entry.until < until), { ...inForce, until }];
}

/** The job or Settings with these options from a date on (null for always). Other options keep their dates. */
export function withOptionsFrom(record, options, from) {
  const latest = pick(record, optionFieldsOf(record));
  const entries = [
    ...entriesBefore(record.pastOptions, latest, from),
    ...record.pastOptions
      .filter(({ until }) => from === null || until >= from)
      .map((entry) => ({ ...entry, ...options })),
    { ...latest, ...options },
  ];
  const differ = (a, b) =>
    Object.keys({ ...a, ...b }).some((field) => field !== "until" && a[field] !== b[field]);
  const pastOptions = entries.slice(0, -1).filter((entry, index) => differ(entry, entries[index + 1]));
  return { ...record, ...options, pastOptions };
}

/** The job with one schedule from a date on (null for always), which may cut the period before it short. */
export function withScheduleFrom(job, schedule, from) {
  const entries = entriesBefore(job.pastSchedules, pick(job, SCHEDULE_FIELDS), from);
  const carriesOn = entries.length > 0 && sameSchedule(entries.at(-1), schedule);
  return { ...job, ...schedule, pastSchedules: carriesOn ? entries.slice(0, -1) : entries };
}

/** The dated changes in a record's `past` list, oldest first: `{ from, fields, was, becomes }`. */
export function changesIn(record, past) {
  const entries = [...record[past], record];
  return record[past]
    .map((was, index) => {
      const becomes = entries[index + 1];
      const fields = fieldsOf(record, past).filter((field) => was[field] !== becomes[field]);
      return { from: addDays(was.until, 1), fields, was, becomes };
    })
    .filter(({ fields }) => fields.length > 0);
}

/** The first day of the latest of those changes; null if there are none. */
export const sinceOf = (record, past) => changesIn(record, past).at(-1)?.from ?? null;

export function withoutLatest(record, past) {
  const latest = changesIn(record, past).at(-1);
  if (!latest) return record;
  const change = past === "pastSchedules" ? withScheduleFrom : withOptionsFrom;
  return change(record, pick(latest.was, fieldsOf(record, past)), latest.from);
}

/** The raise in force on a date; undefined while the starting rate is. */
export const raiseOn = (job, date) => job.rateChanges.filter(({ from }) => from <= date).at(-1);

/** The list with one more raise, in place of any on the same date. */
export function withRaise(rateChanges, raise) {
  const others = rateChanges.filter(({ from }) => from !== raise.from);
  return [...others, raise].sort((a, b) => (a.from < b.from ? -1 : 1));
}

/** The job with one rate from a date on (null for always), in place of every raise from then. */
export function withRateFrom(job, rateMinor, from) {
  if (from === null) return { ...job, baseRateMinor: rateMinor, rateChanges: [] };
  const kept = { ...job, rateChanges: job.rateChanges.filter((raise) => raise.from < from) };
  return rateOn(kept, from) === rateMinor
    ? kept
    : { ...kept, rateChanges: [...kept.rateChanges, { from, rateMinor }] };
}

/** What a closed period keeps of a statement, so that it is figured the same until it is reopened. */
export const termsToSave = ({ job, rules, settings }) => ({
  job: {
    ...pick(job, Object.keys(JOB_PAY_FIELDS)),
    ...(job.overtimeRankedOnOwnRate && { overtimeRankedOnOwnRate: true }),
  },
  rules,
  settings: pick(settings, Object.keys(SETTINGS_OPTIONS)),
});
