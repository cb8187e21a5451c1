// A shift as the editor's values, and back. Each end is a date and a clock time in the job's zone,
// plus a `…Pick`: the instant meant, for a time that the clocks repeat.

import { validateShift } from "../../records/shift";
import { LIMITS, dateRule, errorsOf } from "../../records/validation";
import { MINUTE_MS, addDays, daysBetween, isDate } from "../../utils/calendar";
import { formatClock, formatDay } from "../../utils/dates";
import { formatExactHours, parseDuration, parseMinutes } from "../../utils/hours";
import { parseAmount, plainAmount } from "../../utils/money";
import { firstInstantOf, instantsAt, localDate, wallClock } from "../../utils/zones";
import { parseFields } from "../forms/useForm";

const DEFAULT_LEAVE_HOURS = "8";

function timesOf({ start, end, breakMinutes }, timezone) {
  const [from, until] = [start, end].map((instant) => wallClock(instant, timezone));
  return {
    startDate: from.date,
    startTime: from.time,
    endDate: until.date,
    endTime: until.time,
    breakMinutes: breakMinutes ? String(breakMinutes) : "",
  };
}

export const movedByDays = ({ startDate, endDate }, days) => ({
  startDate: addDays(startDate, days),
  endDate: addDays(endDate, days),
});

/** The times of the job's last shift, on `date` or else the latest date when that start has passed. */
export function usualTimes(lastShift, timezone, now, date) {
  const present = wallClock(now, timezone);
  const times = lastShift
    ? timesOf(lastShift, timezone)
    : {
        startDate: present.date,
        startTime: "09:00",
        endDate: present.date,
        endTime: "17:00",
        breakMinutes: "",
      };
  const startDate = date ?? addDays(present.date, times.startTime <= present.time ? 0 : -1);
  return { ...times, ...movedByDays(times, daysBetween(times.startDate, startDate)) };
}

/** `times` stands in for those of a new shift. */
export function toShiftValues(shift, { timezone, currency }, times) {
  const amount = (minor) => plainAmount(minor || null, currency);
  const isLeave = shift.leave && !times;
  return {
    jobId: shift.jobId,
    leave: shift.leave,
    ...(times ??
      (isLeave ? usualTimes(null, timezone, shift.start, shift.periodDate) : timesOf(shift, timezone))),
    startPick: shift.start ?? null,
    endPick: shift.end ?? null,
    breakStart: shift.breakStart === null ? null : wallClock(shift.breakStart, timezone).time,
    breakStartPick: shift.breakStart,
    leaveHours: isLeave
      ? formatExactHours((shift.end - shift.start) / 1000).replace(" h", "")
      : DEFAULT_LEAVE_HOURS,
    tipsMinor: amount(shift.tipsMinor),
    cashTipsMinor: amount(shift.cashTipsMinor),
    bonusMinor: amount(shift.bonusMinor),
    rateMinor: amount(shift.rateMinor),
    bonusDiscretionary: shift.bonusDiscretionary,
    noAutoBreak: shift.noAutoBreak,
    tags: shift.tags,
    note: shift.note,
  };
}

const dateError = (date) => errorsOf({ date: dateRule }, { date }).date;

function choose(instants, pick, time) {
  if (instants.length === 1) return { instant: instants[0] };
  if (instants.includes(pick)) return { instant: pick, instants };
  return { instants, error: `${formatClock(time)} happens twice. Choose which one you mean.` };
}

function readEnd(values, name, timezone) {
  const [date, time] = [values[`${name}Date`], values[`${name}Time`]];
  if (dateError(date) || !time) return { error: dateError(date) ?? "Choose a time." };
  const instants = instantsAt({ date, time }, timezone);
  if (instants.length > 0) return choose(instants, values[`${name}Pick`], time);
  return {
    error: `The clocks skip ${formatClock(time)} on ${formatDay(date)}. Choose a time before or after.`,
  };
}

function readBreakStart({ startDate, breakStart: time, breakStartPick }, start, end, timezone) {
  const instants = [0, 1, 2]
    .flatMap((days) => instantsAt({ date: addDays(startDate, days), time }, timezone))
    .filter((instant) => start <= instant && instant < end);
  return instants.length > 0
    ? choose(instants, breakStartPick, time)
    : { error: "The break must begin during the shift." };
}

function readWork(values, original, { timezone }) {
  const { value: breakMinutes, error: breakError } = parseMinutes(values.breakMinutes);
  const ends = { start: readEnd(values, "start", timezone), end: readEnd(values, "end", timezone) };
  const [start, end] = [ends.start.instant, ends.end.instant];
  if (values.breakStart && start < end) ends.breakStart = readBreakStart(values, start, end, timezone);

  // An untouched start keeps its period, which a change of zone may have held in place.
  const isUnmoved = start === original.start && values.jobId === original.jobId && !original.leave;
  return {
    fields: {
      start,
      end,
      periodDate: start && (isUnmoved ? original.periodDate : localDate(start, timezone)),
      breakMinutes: breakMinutes ?? 0,
      breakStart: ends.breakStart?.instant ?? null,
      noAutoBreak: values.noAutoBreak,
      tags: values.tags,
    },
    errors: {
      start: ends.start.error,
      end: ends.end.error,
      breakStart: ends.breakStart?.error,
      breakMinutes: breakError,
    },
    repeats: { start: ends.start.instants, end: ends.end.instants, breakStart: ends.breakStart?.instants },
  };
}

function leaveHoursError({ value, error }) {
  if (error) return error;
  if (!value) return "Enter the hours of leave.";
  if (value > LIMITS.paidMinutes * 60) return "A day of leave can have at most 24 hours.";
  return value % 60 === 0 ? undefined : "Use hours that make whole minutes, such as 7.6 or 7:20.";
}

function readLeave({ startDate, leaveHours }, _, { timezone }) {
  const hours = parseDuration(leaveHours);
  const errors = { start: dateError(startDate), end: leaveHoursError(hours) };
  const start = errors.start ? undefined : firstInstantOf(startDate, timezone);
  const end = start + (hours.value / 60) * MINUTE_MS;
  const fields = {
    start,
    end,
    periodDate: startDate,
    breakMinutes: 0,
    breakStart: null,
    noAutoBreak: false,
    tags: [],
  };
  return { fields, errors, repeats: {} };
}

/** The shift that the values describe, its errors, and for each repeated time the instants it could be. */
export function readShiftValues(values, original, job) {
  const amount = (text) => parseAmount(text, job.currency);
  const money = parseFields(values, {
    tipsMinor: amount,
    cashTipsMinor: amount,
    bonusMinor: amount,
    rateMinor: amount,
  });
  const time = (values.leave ? readLeave : readWork)(values, original, job);
  const record = {
    ...original,
    ...time.fields,
    jobId: values.jobId,
    leave: values.leave,
    rateMinor: money.parsed.rateMinor,
    tipsMinor: money.parsed.tipsMinor ?? 0,
    cashTipsMinor: money.parsed.cashTipsMinor ?? 0,
    bonusMinor: money.parsed.bonusMinor ?? 0,
    bonusDiscretionary: values.bonusDiscretionary,
    note: values.note.trim(),
    status: "complete",
  };
  const timeErrors = Object.fromEntries(Object.entries(time.errors).filter(([, message]) => message));
  return {
    record,
    errors: { ...validateShift(record, job.currency), ...timeErrors, ...money.errors },
    repeats: time.repeats,
  };
}

/** The date that would put the end within a day after the start, if the end is not there already. */
export function likelyEndDate({ startDate, startTime, endDate, endTime }) {
  if (!isDate(startDate) || !startTime || !endTime) return null;
  const likely = addDays(startDate, endTime <= startTime ? 1 : 0);
  return likely === endDate ? null : likely;
}
