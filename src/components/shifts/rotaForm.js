// The Repeat screen's values, and the rota that they describe.

import { cycleDates, isOverAYear, weekdayDates } from "../../pay/shifts/rota";
import { SHIFT } from "../../records/shift";
import { hasErrors } from "../../records/validation";
import { DAY_MINUTES, addDays, minuteOfClock, modulo, weekdayOf } from "../../utils/calendar";
import { parseMinutes } from "../../utils/hours";
import { parseDecimal } from "../../utils/numbers";
import { dateError } from "../forms/momentValues";
import { spanValues } from "./timeValues";

const WORKING_WEEK = [1, 2, 3, 4, 5];
const USUAL_WEEKS = 4;
const LONGEST_RUN_DAYS = 60;
const TOO_LONG = "Add at most a year at once.";

export const lastOfWeeks = (firstDate, weeks) => addDays(firstDate, 7 * weeks - 1);

/** The values that come from the shift to repeat, or from a plain day when there is none. */
export function shiftValues(shift, timezone) {
  if (!shift) return { shift: null, startTime: "09:00", endTime: "17:00", breakMinutes: "", tags: [] };
  const { startTime, endTime, breakMinutes } = spanValues(shift, timezone);
  return { shift, startTime, endTime, breakMinutes, tags: shift.tags };
}

/** A rota starts on the day after `after`. One opened from a `shift` starts out on that shift's weekday. */
export function toRotaValues({ job, shift, usual, after, week }) {
  const firstDate = addDays(after, 1);
  return {
    ...shiftValues(shift ?? usual, job.timezone),
    pattern: "weekdays",
    weekdays: shift ? [weekdayOf(shift.periodDate)] : WORKING_WEEK,
    daysOn: "4",
    daysOff: "4",
    dates: [],
    week,
    firstDate,
    lastDate: lastOfWeeks(firstDate, USUAL_WEEKS),
  };
}

function rangeErrors({ firstDate, lastDate }) {
  if (dateError(firstDate) || dateError(lastDate))
    return { firstDate: dateError(firstDate), lastDate: dateError(lastDate) };
  if (lastDate < firstDate) return { lastDate: "The last day can't be before the first." };
  return { lastDate: isOverAYear({ start: firstDate, end: lastDate }) && TOO_LONG };
}

function readRun(text) {
  const { value } = parseDecimal(text, 0);
  return value >= 1 && value <= LONGEST_RUN_DAYS
    ? { value }
    : { error: `Enter 1 to ${LONGEST_RUN_DAYS} days.` };
}

/** Each pattern's errors, and how to find its dates once it has none. */
const PATTERNS = {
  weekdays: (values, range) => ({
    errors: {
      ...rangeErrors(values),
      weekdays: values.weekdays.length === 0 && "Choose at least one day of the week.",
    },
    dates: () => weekdayDates(range, values.weekdays),
  }),
  cycle(values, range) {
    const [on, off] = [values.daysOn, values.daysOff].map(readRun);
    return {
      errors: { ...rangeErrors(values), daysOn: on.error, daysOff: off.error },
      dates: () => cycleDates(range, on.value, off.value),
    };
  },
  days: ({ dates }) => ({
    errors: {
      dates:
        dates.length === 0
          ? "Tap at least one day."
          : isOverAYear({ start: dates[0], end: dates.at(-1) }) && TOO_LONG,
    },
    dates: () => dates,
  }),
};

function readTimes(values, timezone) {
  const { shift, startTime, endTime } = values;
  const own = shiftValues(shift, timezone);
  if (shift && ["startTime", "endTime", "breakMinutes"].every((name) => values[name] === own[name]))
    return { times: null };
  if (!startTime || !endTime)
    return { errors: { startTime: !startTime && "Choose a time.", endTime: !endTime && "Choose a time." } };
  const { value, error } = parseMinutes(values.breakMinutes);
  const length = modulo(minuteOfClock(endTime) - minuteOfClock(startTime), DAY_MINUTES) || DAY_MINUTES;
  return {
    times: { startTime, endTime, breakMinutes: value ?? 0 },
    errors: { breakMinutes: error ?? (value >= length && "The break leaves no paid time.") },
  };
}

const onlyMessages = (errors) => Object.fromEntries(Object.entries(errors).filter(([, message]) => message));

export function readRotaValues(values, job) {
  const range = { start: values.firstDate, end: values.lastDate };
  if (values.pattern === "week") {
    return { record: { jobId: job.id, week: values.week, range }, errors: onlyMessages(rangeErrors(values)) };
  }
  const pattern = PATTERNS[values.pattern](values, range);
  const { times, errors: timeErrors } = readTimes(values, job.timezone);
  const errors = onlyMessages({ ...pattern.errors, ...timeErrors });
  const shift = { ...(values.shift ?? SHIFT.blank({ jobId: job.id })), tags: values.tags };
  return { record: { jobId: job.id, shift, times, dates: hasErrors(errors) ? [] : pattern.dates() }, errors };
}
