import moment from "moment-timezone";

// A "day" here is a count of days since 1970-01-01, and a "minute" a count of minutes since then.

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 1440;
const DAY_MS = DAY_MINUTES * MINUTE_MS;

export const dayOf = (date) => Date.parse(`${date}T00:00Z`) / DAY_MS;
export const dateOf = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);
export const weekdayOf = (day) => (day + 4) % 7;
export const minuteOf = (instant) => Math.floor(instant / MINUTE_MS);

export const clockOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
export const timeOf = (clock) => new Date(clock * MINUTE_MS).toISOString().slice(11, 16);

const zones = {};

/** What a calendar and a clock on the wall show in `timezone` during that minute. */
export function wallClock(minute, timezone) {
  zones[timezone] ??= moment.tz.zone(timezone);
  const local = minute - zones[timezone].utcOffset(minute * MINUTE_MS);
  return { day: Math.floor(local / DAY_MINUTES), clock: local % DAY_MINUTES };
}

function isYearlyDay({ month, day: dayOfMonth, weekday, nth }, day) {
  const date = moment.utc(day * DAY_MS);
  if (date.month() + 1 !== month) return false;
  if (dayOfMonth != null) return date.date() === dayOfMonth;
  const first = day - date.date() + 1;
  const sameWeekday = Array.from({ length: date.daysInMonth() }, (_, index) => first + index).filter(
    (other) => weekdayOf(other) === weekday,
  );
  return sameWeekday.at(nth > 0 ? nth - 1 : nth) === day;
}

/** Remembers a function's answers, so that asking it of every minute stays quick. */
export function remembered(answer) {
  const answers = new Map();
  return (key) => {
    if (!answers.has(key)) answers.set(key, answer(key));
    return answers.get(key);
  };
}

/** A test of whether a day is one of a rule's. A rule that lists none has them all. */
export function daysOf({ weekdays, dates, yearly }) {
  if (!weekdays?.length && !dates?.length && !yearly?.length) return () => true;
  return remembered((day) =>
    Boolean(
      weekdays?.includes(weekdayOf(day)) ||
      dates?.includes(dateOf(day)) ||
      yearly?.some((entry) => isYearlyDay(entry, day)),
    ),
  );
}

export const weekOf = (workDay, weekStart) => workDay - ((weekdayOf(workDay) - weekStart + 7) % 7);

function opensPeriod(job, day) {
  const daysFromAnchor = day - dayOf(job.anchorDate);
  const date = moment.utc(day * DAY_MS);
  return {
    weekly: daysFromAnchor % 7 === 0,
    biweekly: daysFromAnchor % 14 === 0,
    fourWeekly: daysFromAnchor % 28 === 0,
    semimonthly: date.date() === 1 || date.date() === 16,
    monthly: date.date() === Math.min(Number(job.anchorDate.slice(8)), date.daysInMonth()),
  }[job.payFrequency];
}

/** Finds a date's pay period by stepping a day at a time in each direction. */
export function referencePeriod(job, date) {
  let [first, last] = [dayOf(date), dayOf(date)];
  while (!opensPeriod(job, first)) first -= 1;
  while (!opensPeriod(job, last + 1)) last += 1;
  return { start: dateOf(first), end: dateOf(last) };
}
