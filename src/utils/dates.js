import moment from "moment";

import { DAY_MS, dayOf } from "./calendar";
import { listInWords } from "./numbers";
import { wallClock } from "./zones";

export const WEEKDAY_NAMES = moment.weekdays();

let showsTwelveHours = false;

/** Makes every clock time follow the device's 12- or 24-hour setting. */
export function setClockStyle(uses24hourClock) {
  showsTwelveHours = !uses24hourClock;
}

export const formatDateAs = (date, pattern) => moment.utc(dayOf(date) * DAY_MS).format(pattern);

/** "Jan 6, 2027" */
export const formatDate = (date) => formatDateAs(date, "MMM D, YYYY");

/** "Wed, Jan 6" */
export const formatDay = (date) => formatDateAs(date, "ddd, MMM D");

/** "Jan 3 – 9, 2027", "Jan 31 – Feb 6, 2027" or "Dec 27, 2026 – Jan 2, 2027" */
export function formatRange({ start, end }) {
  if (start === end) return formatDate(start);
  if (start.slice(0, 4) !== end.slice(0, 4)) return `${formatDate(start)} – ${formatDate(end)}`;
  const endPattern = start.slice(0, 7) === end.slice(0, 7) ? "D, YYYY" : "MMM D, YYYY";
  return `${formatDateAs(start, "MMM D")} – ${formatDateAs(end, endPattern)}`;
}

/** "17:30" or "5:30pm" */
export function formatClock(time) {
  if (!showsTwelveHours) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}${hour < 12 ? "am" : "pm"}`;
}

export const formatTime = (instant, timezone) => formatClock(wallClock(instant, timezone).time);

export const formatTimes = (from, until, timezone) =>
  `${formatTime(from, timezone)}–${formatTime(until, timezone)}`;

/** "Mon, Fri and Sun" */
export function formatWeekdays(weekdays) {
  const mondayFirst = [...weekdays].sort((a, b) => ((a + 6) % 7) - ((b + 6) % 7));
  return listInWords(mondayFirst.map((weekday) => WEEKDAY_NAMES[weekday].slice(0, 3)));
}
