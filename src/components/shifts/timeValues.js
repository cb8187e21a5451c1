// A shift's times as the editor's values, and back. Each is a reading of the clock in the form's
// `timezone`, with a "pick": the instant meant, for a reading that the clocks repeat.

import { LIMITS } from "../../records/validation";
import { MINUTE_MS, addDays, daysBetween, isDate } from "../../utils/calendar";
import { parseDuration, parseMinutes } from "../../utils/hours";
import { firstInstantOf, instantsAt, wallClock } from "../../utils/zones";
import { choose, dateError, readMoment } from "../forms/momentValues";

const minutesText = (minutes) => (minutes ? String(minutes) : "");

export function spanValues({ start, end, breakMinutes }, timezone) {
  const [from, until] = [start, end].map((instant) => wallClock(instant, timezone));
  return {
    startDate: from.date,
    startTime: from.time,
    endDate: until.date,
    endTime: until.time,
    breakMinutes: minutesText(breakMinutes),
  };
}

/** Timed breaks are shown as the engine takes them: made to add up to the total, from the last back. */
export function partValues({ breaks, breakMinutes, timedTags }, timezone) {
  const timeOf = (instant) => wallClock(instant, timezone).time;
  const before = (index) => breaks.slice(0, index).reduce((sum, { minutes }) => sum + minutes, 0);
  return {
    breaks: breaks.map(({ start, minutes }, index) => {
      const left = Math.max(0, breakMinutes - before(index));
      const length = index === breaks.length - 1 ? left : Math.min(minutes, left);
      return { time: timeOf(start), pick: start, minutes: minutesText(length) };
    }),
    timedTags: timedTags.map(({ tag, start, end }) => ({
      tag,
      from: timeOf(start),
      fromPick: start,
      until: timeOf(end),
      untilPick: end,
    })),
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
    ? spanValues(lastShift, timezone)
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

/** The date that would put the end within a day after the start, if the end is not there already. */
export function likelyEndDate({ startDate, startTime, endDate, endTime }) {
  if (!isDate(startDate) || !startTime || !endTime) return null;
  const likely = addDays(startDate, endTime <= startTime ? 1 : 0);
  return likely === endDate ? null : likely;
}

/** A clock time that must be one of the instants from `first` to `last`. */
function readWithin({ startDate, timezone }, time, pick, [first, last], outside) {
  if (!time) return { error: "Choose a time." };
  const instants = [0, 1, 2]
    .flatMap((days) => instantsAt({ date: addDays(startDate, days), time }, timezone))
    .filter((instant) => first <= instant && instant <= last);
  return instants.length > 0 ? choose(instants, pick, time) : { error: outside };
}

function readBreaks(values, start, end, readings) {
  const outside = "The break must begin during the shift.";
  const breaks = values.breaks.map(({ time, pick, minutes }, index) => {
    const began = readWithin(values, time, pick, [start, end - MINUTE_MS], outside);
    const length = parseMinutes(minutes);
    Object.assign(readings, { [`breaks.${index}.time`]: began, [`breaks.${index}.minutes`]: length });
    return { start: began.instant, minutes: length.value ?? 0, began };
  });
  const inOrder = breaks.filter((taken) => taken.start !== undefined).sort((a, b) => a.start - b.start);
  inOrder.slice(1).forEach(({ start: next, began }, index) => {
    const previousEnd = inOrder[index].start + inOrder[index].minutes * MINUTE_MS;
    if (next < previousEnd) began.error = "This begins during another break.";
  });
  return inOrder.map(({ began, ...taken }) => taken);
}

const readTimedTags = (values, start, end, readings) =>
  values.timedTags.flatMap(({ tag, from, fromPick, until, untilPick }, index) => {
    const first = readWithin(
      values,
      from,
      fromPick,
      [start, end - MINUTE_MS],
      "This must be during the shift.",
    );
    const range = [(first.instant ?? start) + MINUTE_MS, end];
    const last = readWithin(values, until, untilPick, range, "This must be later, and by the shift's end.");
    Object.assign(readings, { [`timedTags.${index}.from`]: first, [`timedTags.${index}.until`]: last });
    return first.error || last.error ? [] : { tag, start: first.instant, end: last.instant };
  });

/** The `fields` of work or time on call, and the `readings` that they came from, by field. */
export function readSpan(values) {
  const readings = { start: readMoment(values, "start"), end: readMoment(values, "end") };
  const [start, end] = [readings.start.instant, readings.end.instant];
  const fields = { start, end, breakMinutes: 0, breaks: [], timedTags: [] };
  if (values.kind !== "work") return { fields, readings };

  if (start < end) {
    fields.breaks = readBreaks(values, start, end, readings);
    fields.timedTags = readTimedTags(values, start, end, readings);
  }
  if (values.breaks.length === 0) readings.breakMinutes = parseMinutes(values.breakMinutes);
  fields.breakMinutes =
    readings.breakMinutes?.value ?? fields.breaks.reduce((sum, { minutes }) => sum + minutes, 0);
  return { fields, readings };
}

function leaveHoursError({ value, error }) {
  if (error) return error;
  if (!value) return "Enter the hours of leave.";
  if (value > LIMITS.paidMinutes * 60) return "A day of leave can have at most 24 hours.";
  return value % 60 === 0 ? undefined : "Use hours that make whole minutes, such as 7.6 or 7:20.";
}

export function readLeave({ startDate, leaveHours, timezone }) {
  const hours = parseDuration(leaveHours);
  const readings = { start: { error: dateError(startDate) }, end: { error: leaveHoursError(hours) } };
  const start = readings.start.error ? undefined : firstInstantOf(startDate, timezone);
  const end = readings.start.error || readings.end.error ? undefined : start + hours.value * 1000;
  return { fields: { start, end, breakMinutes: 0, breaks: [], timedTags: [] }, readings };
}
