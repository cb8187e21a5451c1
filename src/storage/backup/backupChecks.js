// What a restored record must be for the screens to draw it. This is looser than the forms, because the
// app itself stores records that a form would refuse: a running shift, or a rule that outlived its schedule.

import { dequal } from "dequal";
import * as v from "valibot";

import { payFieldsOf } from "../../pay/history";
import { minuteOf } from "../../pay/engine/paidTime";
import { FREQUENCIES, LONGEST_PERIOD_DAYS } from "../../pay/periods";
import { RULE_TYPES } from "../../pay/rules/ruleTypes";
import { LONGEST_SHIFT_MS, validateJob, validateRule, validateSettings } from "../../records/validation";
import { DAY_MS, MINUTE_MS, dayOf, daysBetween, isDate } from "../../utils/calendar";
import { TABLES } from "../sql/tables";

// Wide enough for a phone whose clock is wrong.
const [EARLIEST, LATEST] = ["1969-01-01", "2200-01-01"];
// How far changes of time zone can leave a shift's date from its start.
const DATE_DRIFT_DAYS = 3;

const within = (least, most) => v.pipe(v.number(), v.integer(), v.minValue(least), v.maxValue(most));

export const instant = within(Date.parse(EARLIEST), Date.parse(LATEST));

const id = v.pipe(v.string(), v.nonEmpty());
const text = v.string();
const flag = v.boolean();
const whole = within(0, Number.MAX_SAFE_INTEGER);
const date = v.pipe(text, v.check(isDate), v.minValue(EARLIEST), v.maxValue(LATEST));
const hours = v.nullable(v.pipe(v.number(), v.finite()));
const schedule = { payFrequency: v.picklist(Object.keys(FREQUENCIES)), anchorDate: date };

const rule = v.object({
  id,
  jobId: id,
  type: v.picklist(Object.keys(RULE_TYPES)),
  order: whole,
  enabled: flag,
  from: v.nullish(date),
  to: v.nullish(date),
});

const SHAPES = {
  settings: v.object({ id: v.literal("settings") }),
  jobs: v.object({
    id,
    color: v.pipe(text, v.hexColor()),
    currency: text,
    createdAt: instant,
    archived: flag,
    rateChanges: v.array(v.unknown()),
    pastSchedules: v.array(v.object({ ...schedule, until: date })),
  }),
  rules: rule,
  shifts: v.object({
    id,
    jobId: id,
    periodDate: date,
    start: instant,
    end: v.nullable(instant),
    breakMinutes: whole,
    breakStart: v.nullable(instant),
    rateMinor: v.nullable(whole),
    tipsMinor: whole,
    cashTipsMinor: whole,
    bonusMinor: whole,
    noAutoBreak: flag,
    leave: flag,
    bonusDiscretionary: flag,
    tags: v.array(text),
    note: text,
    source: v.picklist(["manual", "clock"]),
    status: v.picklist(["open", "complete"]),
  }),
  clock: v.object({
    id: v.literal("clock"),
    shiftId: id,
    breakStartedAt: v.nullable(instant),
    breakMs: whole,
    breakCount: whole,
    stoppedAt: v.nullable(instant),
  }),
  bonuses: v.object({ id, jobId: id, date, amountMinor: whole, note: text }),
  periods: v.object({
    id,
    jobId: id,
    start: date,
    end: date,
    terms: v.nullable(
      v.object({
        job: v.strictObject(v.entriesFromList(Object.keys(payFieldsOf({})), v.unknown())),
        rules: v.array(rule),
        settings: v.object({}),
      }),
    ),
  }),
  paystubs: v.object({
    id,
    jobId: id,
    periodId: v.nullable(id),
    ...v.entriesFromList(["payDate", "periodStart", "periodEnd"], v.nullable(date)),
    ...v.entriesFromList(["regularHours", "otHours", "totalHours"], hours),
    grossMinor: v.nullable(whole),
    imageName: v.nullable(text),
    rawText: text,
    confidence: v.record(text, v.unknown()),
    createdAt: instant,
  }),
};

const firstField = (errors) => Object.keys(errors)[0];

const ruleFault = (terms, job) =>
  firstField(validateRule({ ...terms, from: null, to: null }, { ...job, payFrequency: "monthly" }));

function shiftFault({ start, end, periodDate, breakMinutes, status }) {
  if (Math.abs(dayOf(periodDate) - start / DAY_MS) > DATE_DRIFT_DAYS) return "periodDate";
  if ((status === "open") !== (end === null)) return "status";
  if (end === null) return null;
  const minutes = minuteOf(end) - minuteOf(start);
  return minutes <= breakMinutes || minutes * MINUTE_MS > LONGEST_SHIFT_MS ? "end" : null;
}

function periodFault({ start, end, terms }, job) {
  if (end < start || daysBetween(start, end) >= LONGEST_PERIOD_DAYS) return "end";
  if (!terms) return null;
  return (
    firstField(validateJob({ ...job, ...terms.job })) ??
    firstField(validateSettings({ ...terms.settings, currency: job.currency })) ??
    terms.rules.map((saved) => ruleFault(saved, job)).find(Boolean)
  );
}

/** For a record of the right shape, and its job: the field at fault, if any. */
const FAULTS = {
  settings: (settings) => firstField(validateSettings(settings)),
  jobs: (job) => firstField(validateJob(job)),
  rules: ruleFault,
  shifts: shiftFault,
  periods: periodFault,
};

/** Takes a backup's records, parents first. `add` and `finish` each return a problem in words, or null. */
export class RecordChecker {
  constructor() {
    /** For each table, the job of every id so far. */
    this.seen = Object.fromEntries(Object.keys(TABLES).map((table) => [table, new Map()]));
    this.jobs = new Map();
    this.periods = [];
    this.openShiftIds = [];
    this.clockedShiftIds = [];
  }

  add(table, record) {
    const fault = this.faultOf(table, record);
    if (fault) return `${table}: ${fault}`;
    const { id, jobId, start, end } = record;
    this.seen[table].set(id, jobId);
    if (table === "jobs") this.jobs.set(id, record);
    if (table === "periods") this.periods.push({ jobId, start, end });
    if (table === "shifts" && end === null) this.openShiftIds.push(id);
    if (table === "clock") this.clockedShiftIds.push(record.shiftId);
    return null;
  }

  faultOf(table, record) {
    const { issues } = v.safeParse(SHAPES[table], record, { abortEarly: true });
    if (issues) return v.getDotPath(issues[0]) ?? "not a record";
    if (this.seen[table].has(record.id)) return "id";
    for (const [field, parent] of Object.entries(TABLES[table].parents)) {
      if (record[field] !== null && !this.seen[parent].has(record[field])) return field;
    }
    if (table === "paystubs" && record.periodId && this.seen.periods.get(record.periodId) !== record.jobId)
      return "periodId";
    return FAULTS[table]?.(record, this.jobs.get(record.jobId));
  }

  finish() {
    if (!dequal(this.openShiftIds, this.clockedShiftIds)) return "clock: shiftId";
    const lastEnds = new Map();
    for (const { jobId, start, end } of this.periods.sort((a, b) => dayOf(a.start) - dayOf(b.start))) {
      if (start <= lastEnds.get(jobId)) return "periods: start";
      lastEnds.set(jobId, end);
    }
    return null;
  }
}
