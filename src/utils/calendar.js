// Dates are "YYYY-MM-DD" and clock times "HH:MM". A "day" is a date counted from 1970-01-01.

import { remembering } from "./remembering";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;
export const DAY_MINUTES = 1440;

export const FIRST_DATE = "2000-01-01";
export const LAST_DATE = "2099-12-31";

// Date is slow to parse and to print, and the same few thousand days come up again and again.
export const dayOf = remembering((date) => Date.parse(date) / DAY_MS);

export const dateOf = remembering((day) => new Date(day * DAY_MS).toISOString().slice(0, 10));

export const addDays = (date, days) => dateOf(dayOf(date) + days);

export const daysBetween = (from, to) => dayOf(to) - dayOf(from);

export const modulo = (value, divisor) => ((value % divisor) + divisor) % divisor;

/** 0 is Sunday. Day 0 was a Thursday. */
export const weekdayOfDay = (day) => modulo(day + 4, 7);

export const weekdayOf = (date) => weekdayOfDay(dayOf(date));

export const startOfWeek = (date, weekStart) => addDays(date, -modulo(weekdayOf(date) - weekStart, 7));

export const earlier = (a, b) => (a < b ? a : b);

export const later = (a, b) => (a > b ? a : b);

export const isWithin = (date, { start, end }) => start <= date && date <= end;

export function isDate(text) {
  return /^\d{4}-\d\d-\d\d$/.test(text) && Number.isInteger(dayOf(text)) && dateOf(dayOf(text)) === text;
}

export const isClockTime = (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export const minuteOfClock = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const clockOf = remembering((minute) => new Date(minute * MINUTE_MS).toISOString().slice(11, 16));

export const clockOfMinute = (minute) => clockOf(modulo(minute, DAY_MINUTES));

export const dropSeconds = (instant) => Math.floor(instant / MINUTE_MS) * MINUTE_MS;
