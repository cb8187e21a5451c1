import { dateWriter, uses24hourClock } from "./locale";
import { listInWords } from "./numbers";
import { wallClock } from "./zones";

const WEEKDAYS = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];
const WEEKDAY_LETTERS = { short: 3, narrow: 2 };

/** A weekday (0 is Sunday) as a word in the app's own language: "Monday", "Mon" or "Mo". */
export const weekdayName = (weekday, width = "long") => WEEKDAYS[weekday].slice(0, WEEKDAY_LETTERS[width]);

export const WEEKDAY_NAMES = WEEKDAYS;
// The examples are American. Each region gets its own order, names and punctuation.

/** "Jan 6, 2027" */
export const formatDate = dateWriter({ year: "numeric", month: "short", day: "numeric" });

/** "Wed, Jan 6" */
export const formatDay = dateWriter({ weekday: "short", month: "short", day: "numeric" });

/** "Jan 6" */
export const formatMonthDay = dateWriter({ month: "short", day: "numeric" });

/** "January 2027", of a date or a "YYYY-MM". */
export const formatMonth = dateWriter({ year: "numeric", month: "long" });

const formatLongMonth = dateWriter({ month: "long" });

/** "January" for 1 */
export const formatMonthName = (month) => formatLongMonth(`2000-${String(month).padStart(2, "0")}`);

/** "Wed" */
export const formatWeekday = dateWriter({ weekday: "short" });

/** Two dates of one month differ only in the day's number, which becomes the range. */
function rangeInMonth(start, end) {
  const [first, last] = [start, end].map((date) => formatDate(date).split(/(\d+)/));
  const day = first.findIndex((part, index) => part !== last[index]);
  const ordinalPoint = first[day + 1]?.startsWith(".") ? "." : "";
  return `${first.slice(0, day + 1).join("")}${ordinalPoint} – ${last.slice(day).join("")}`;
}

/** "Jan 3 – 9, 2027", "Jan 31 – Feb 6, 2027" or "Dec 27, 2026 – Jan 2, 2027". Hermes has no `formatRange`. */
export function formatRange({ start, end }) {
  const year = start.slice(0, 4);
  if (start === end) return formatDate(start);
  if (!end.startsWith(year)) return `${formatDate(start)} – ${formatDate(end)}`;
  if (start.slice(0, 7) === end.slice(0, 7)) return rangeInMonth(start, end);
  return formatDate(start).startsWith(year)
    ? `${formatDate(start)} – ${formatMonthDay(end)}`
    : `${formatMonthDay(start)} – ${formatDate(end)}`;
}

/** "17:30" or "5:30pm" */
export function formatClock(time) {
  if (uses24hourClock()) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}${hour < 12 ? "am" : "pm"}`;
}

export const formatTime = (instant, timezone) => formatClock(wallClock(instant, timezone).time);

export const formatTimes = (from, until, timezone) =>
  `${formatTime(from, timezone)}–${formatTime(until, timezone)}`;

/** "Mon, Fri and Sun" */
export function formatWeekdays(weekdays) {
  const mondayFirst = [...weekdays].sort((a, b) => ((a + 6) % 7) - ((b + 6) % 7));
  return listInWords(mondayFirst.map((weekday) => weekdayName(weekday, "short")));
}
