// The job editor's values are only the user's edits, `{ value, over }`, where `over` is what the job held
// when the field was first touched. Every other field follows the saved job, and is never written back.

import { dequal } from "dequal";

import { rateOn } from "../../pay/engine/terms";
import { SCHEDULE_FIELDS, raiseOn, withRaise } from "../../pay/history";
import { sameSchedule } from "../../pay/periods";
import { unevenWeekday } from "../../pay/plan/weekStart";
import { JOB_OPTIONS, validateJob, validateRate } from "../../records/job";
import { relabelled } from "../../records/relabel";
import { parseRate, typedRate } from "../../utils/money";
import { parseFields } from "../forms/useForm";

const RATE_FIELDS = ["baseRateMinor", "rateChanges"];

const AS_STORED = [
  "name",
  "color",
  "currency",
  "timezone",
  "payday",
  ...SCHEDULE_FIELDS,
  ...Object.keys(JOB_OPTIONS),
];

/** `rateMinor` is today's rate, and `rates` the whole history, with the currency that it was edited in. */
export const NO_EDITS = Object.fromEntries([...AS_STORED, "rateMinor", "rates"].map((name) => [name, null]));

/** The fields of a change's `set` that each dated term, and the undated rest that moves pay, is about. */
export const TERM_FIELDS = {
  rate: ["rateMinor", ...RATE_FIELDS],
  schedule: SCHEDULE_FIELDS,
  options: Object.keys(JOB_OPTIONS),
  place: ["timezone", "currency"],
};

const pick = (record, fields) => Object.fromEntries(fields.map((field) => [field, record[field]]));

const valuesOf = (edits) =>
  Object.fromEntries(Object.entries(edits).flatMap(([name, edit]) => (edit ? [[name, edit.value]] : [])));

/** What each field shows while it is not edited itself. */
function untouchedValues(job, edited, today) {
  const rates = { currency: job.currency, ...pick(job, RATE_FIELDS) };
  const history = edited.rates ?? rates;
  const turnsMonthly = edited.payFrequency === "monthly";
  return {
    ...pick(job, AS_STORED),
    rates,
    rateMinor: typedRate(rateOn(history, today), history.currency),
    overtimeMinRateMinor: typedRate(job.overtimeMinRateMinor, job.currency),
    anchorDate: turnsMonthly ? `${today.slice(0, 8)}01` : job.anchorDate,
  };
}

/** The rates with the one in force today corrected. */
function withTodaysRate(rates, rateMinor, today) {
  const raise = raiseOn(rates, today);
  return raise
    ? { ...rates, rateChanges: withRaise(rates.rateChanges, { ...raise, rateMinor }) }
    : { ...rates, baseRateMinor: rateMinor };
}

/** The change that the sound fields make to a saved job; null if they make none. */
function changeOf(job, record, rateMinor, errors, { edits, today }) {
  const saved = relabelled(job, job.currency, record.currency);
  const hasNewSchedule = !errors.anchorDate && !sameSchedule(job, record);
  const isChanged = (field) =>
    !errors[field] &&
    !dequal(record[field], saved[field]) &&
    (hasNewSchedule || !SCHEDULE_FIELDS.includes(field));
  const set = pick(record, [...AS_STORED, ...RATE_FIELDS].filter(isChanged));
  if (edits.rateMinor && !errors.rateMinor && rateMinor !== rateOn(record, today)) set.rateMinor = rateMinor;
  if (Object.keys(set).length === 0) return null;
  const seen = Object.values(edits).flatMap((edit) => edit?.over ?? []);
  return { kind: "job", jobId: job.id, set, seen: { jobs: seen } };
}

/**
 * Reads the edits into the `typed` value of each field and the `record` that they describe. A saved job
 * also gets its `change`. A new one, with its `rules`, gets the `weekday` on which its week may start.
 */
export function readJobEdits(edits, { job, isNew, rules, settings, today }) {
  const edited = valuesOf(edits);
  const untouched = untouchedValues(job, edited, today);
  const typed = { ...untouched, ...edited };
  const { currency } = typed;
  const rate = (text) => parseRate(text, currency);
  const { parsed, errors: unread } = parseFields(typed, { rateMinor: rate, overtimeMinRateMinor: rate });
  const rates = pick(relabelled(typed.rates, typed.rates.currency, currency), RATE_FIELDS);

  const record = {
    ...job,
    ...pick(typed, AS_STORED),
    ...(isNew ? withTodaysRate(rates, parsed.rateMinor, today) : rates),
    name: typed.name.trim(),
    overtimeMinRateMinor: parsed.overtimeMinRateMinor,
  };
  // Earlier terms were checked when they were entered.
  const { baseRateMinor, rateChanges, ...invalid } = validateJob({
    ...record,
    pastOptions: [],
    pastSchedules: [],
  });
  const errors = { ...invalid, ...validateRate(parsed.rateMinor, currency), ...unread };
  if ((baseRateMinor || rateChanges) && !errors.rateMinor) errors.rates = baseRateMinor ?? rateChanges;

  const reading = { job, untouched, typed, record, errors, change: null, weekday: null };
  if (!isNew)
    return { ...reading, change: changeOf(job, record, parsed.rateMinor, errors, { edits, today }) };

  const weekday = errors.anchorDate ? null : unevenWeekday({ ...record, weekStart: null }, rules, settings);
  const weekStart = record.weekStart ?? weekday;
  return { ...reading, weekday, typed: { ...typed, weekStart }, record: { ...record, weekStart } };
}

const storedFields = (name) => (name === "rateMinor" || name === "rates" ? RATE_FIELDS : [name]);

/** The form's values for giving fields these values. A field put back as it was is no longer an edit. */
export function editsFor({ job, values, untouched }, changes) {
  const editOf = (name, value) => {
    if (dequal(value, untouched[name])) return null;
    return { value, over: values[name]?.over ?? pick(job, ["id", "currency", ...storedFields(name)]) };
  };
  return Object.fromEntries(Object.entries(changes).map(([name, value]) => [name, editOf(name, value)]));
}
