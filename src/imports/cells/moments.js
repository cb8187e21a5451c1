// A cell's date, before the file's order and year are known, is `{ year, month, day }` (the year may be
// null) or `{ numbers, hasDots }`. Its time is `{ minute, hasHalf, isPadded, offset, daysLater }`, where
// `hasHalf` says that it had an am or pm, and `offset` is in minutes ahead of UTC, or null.

import { DAY_MINUTES, MINUTE_MS, dateOf } from "../../utils/calendar";
import { fold, withoutExponent } from "./text";

const LONGEST_MOMENT = 80;
// Spreadsheets count days from here, in days since 1970.
const SERIAL_EPOCH = -25_569;
const NAMED_TIMES = { noon: "12:00 pm", midday: "12:00 pm", midnight: "12:00 am" };
const HALF_BEFORE = new RegExp(`(?:(${fold("午前|上午|오전")})|${fold("午後|下午|오후")}) ?(\\d[\\d:]*)`);

const HALF = "(?: ?([ap])\\.? ?(?:m\\.?)?(?![a-z]))?";
const ZONE = "(?: ?(z|utc|gmt)(?![a-z]))?(?: ?([+-])(\\d\\d):?(\\d\\d)?)?";
const WITH_COLON = new RegExp(
  `(?:^|[^\\d:])(\\d{1,2}):(\\d\\d)(?::\\d\\d(?:[.,]\\d+)?)?${HALF}${ZONE}(?!\\d)`,
);
const WITHOUT_COLON = new RegExp(`(?:^| )(\\d{1,2})(?:[.,h時u ]?(\\d\\d)(?:\\.\\d\\d)?)?${HALF}$`);
const CLOCK_WORDS = /(?:\b(?:kl|klo|um|at|om|godz)\b\.?|(?:uhr|uur|hrs?|hs?|u|時|分)\.?$)/g;
const NEXT_DAY = /\(?\+ ?1 ?(?:d|day)?\)?$|\(?next day\)?$/;

const NUMERIC_DATE = /(?:^|\D)(\d{1,4})([./-]) ?(\d{1,2})(?:\2 ?(\d{4}|\d{1,2}))?(?!\d)/;
const DATE_IN_CHARACTERS = new RegExp(fold("(?:(\\d{4}) ?(?:年|년))? ?(\\d{1,2}) ?(?:月|월) ?(\\d{1,2})"));
// Most cells of a long file, which need no tidying.
const DIGITS_ONLY_DATE = /^\d{1,4}([./-])\d\d?\1(\d\d|\d{4})$/;
const WORDS = /[a-z\u0100-\u04ff]+/g;

function timeOf([, hours, minutes = "0", half, utc, sign, offsetHours, offsetMinutes = 0], daysLater) {
  // Where a night's hours run on past 24:00, as in Japan, they stop by 30:00.
  if (hours > 30 || minutes > 59) return null;
  const hour = half && hours <= 12 ? (hours % 12) + (half === "p" ? 12 : 0) : Number(hours);
  const offset = sign ? Number(`${sign}1`) * (offsetHours * 60 + Number(offsetMinutes)) : utc ? 0 : null;
  return {
    minute: (hour % 24) * 60 + Number(minutes),
    hasHalf: Boolean(half),
    isPadded: hours[0] === "0",
    offset,
    daysLater: hour >= 24 ? 1 : daysLater,
  };
}

export const timeAtMinute = (minute, offset = null) => ({
  minute: minute % DAY_MINUTES,
  hasHalf: true,
  isPadded: true,
  offset,
  daysLater: 0,
});

function momentOfMinute(minute, offset, hasTime = true) {
  const [year, month, day] = dateOf(Math.floor(minute / DAY_MINUTES))
    .split("-")
    .map(Number);
  return { date: { year, month, day }, time: hasTime ? timeAtMinute(minute, offset) : null };
}

function countedMoment(text) {
  const number = Number(text.replace(",", "."));
  // A second's grace, since a spreadsheet's fraction of a day can fall just short of its minute.
  const minutes = Math.floor(number * DAY_MINUTES + 1 / 60);
  if (/^[3-6]\d{4}([.,]\d+)?$/.test(text)) {
    return momentOfMinute(minutes + SERIAL_EPOCH * DAY_MINUTES, null, text.length > 5);
  }
  if (/^0[.,]\d{3,}$/.test(text)) return { date: null, time: timeAtMinute(minutes) };
  if (!/^1\d{9}(\d{3})?$/.test(text)) return null;
  return momentOfMinute(Math.floor(text.length > 10 ? number / MINUTE_MS : number / 60), 0);
}

function dateWithMonthName(text, names) {
  const numbers = text.match(/\d+/g) ?? [];
  const day = numbers.find((number) => number.length <= 2);
  if (!day || numbers.length > 2) return null;
  // In "mar 3", Spanish means Tuesday.
  const isWeekday = (word) => text.startsWith(word) && names.weekdayOf(word) !== null;
  const month = (text.match(WORDS) ?? [])
    .filter((word) => !isWeekday(word))
    .map(names.monthOf)
    .filter(Boolean)
    .at(-1);
  const year = numbers.find((number) => number.length === 4) ?? numbers[1];
  return month ? { year: year ? 2000 + (year % 100) : null, month, day: Number(day) } : null;
}

function dateIn(text, names) {
  const [, year, month, day] = text.match(DATE_IN_CHARACTERS) ?? text.match(/^(20\d\d)(\d\d)(\d\d)$/) ?? [];
  if (month) return { year: year ? Number(year) : null, month: Number(month), day: Number(day) };
  const [, first, mark, second, third] = text.match(NUMERIC_DATE) ?? [];
  if (!first || (first.length > 2 && !third)) return dateWithMonthName(text, names);
  if (first.length === 4) return { year: Number(first), month: Number(second), day: Number(third) };
  return { numbers: [first, second, third].filter(Boolean).map(Number), hasDots: mark === "." };
}

const hasYear = (date) => Boolean(date?.year || date?.numbers?.length === 3);

function tidied(cell) {
  const text = withoutExponent(fold(cell)).replace(/^'|[*!]+$/g, "");
  return (NAMED_TIMES[text.replace(/^12 ?/, "")] ?? text)
    .replace(HALF_BEFORE, (_, isMorning, time) => `${time} ${isMorning ? "am" : "pm"}`)
    .replace(/^(\d{8})t(\d\d)(\d\d)(\d\d)/, "$1 $2:$3:$4")
    .replace(/(\d)t(?=\d\d:)/, "$1 ");
}

/** A cell that should hold a date, as `{ date, time }`; null if it has no date. */
export function readDate(cell, names) {
  if (DIGITS_ONLY_DATE.test(cell)) return { date: dateIn(cell, names), time: null };
  if (cell.length > LONGEST_MOMENT) return null;
  const text = tidied(cell);
  const hasTime = /:|\d ?[ap]m\b|\d\d \d\d?[.h]\d\d$/.test(text);
  const moment = countedMoment(text) ?? (hasTime ? readTime(cell, names) : null);
  if (moment) return moment.date && moment;
  const date = dateIn(text, names);
  return date && { date, time: null };
}

/** A cell that should hold a clock time, with or without its date, as `{ date, time }`; otherwise null. */
export function readTime(cell, names) {
  if (cell.length > LONGEST_MOMENT) return null;
  const whole = tidied(cell);
  const counted = countedMoment(whole);
  if (counted) return counted.time && counted;
  const text = whole.replace(NEXT_DAY, "").replace(CLOCK_WORDS, "").trim();
  const match = text.match(WITH_COLON) ?? text.match(WITHOUT_COLON);
  const time = match && timeOf(match, NEXT_DAY.test(whole) ? 1 : 0);
  if (!time) return null;
  const rest = text.replace(match[0], " ").trim();
  if (!/\d/.test(rest)) return match[0].includes(":") || rest === "" ? { date: null, time } : null;
  const date = rest.includes(":") ? null : dateIn(rest, names);
  // "3 Mar 2026" ends in a year, and not in 20:26.
  return date && (/\D/.test(match[0].trim()) || hasYear(date)) ? { date, time } : null;
}

const UNTIL = / ?(?:[-–—~〜→]|\b(?:to|till?|until|bis|tot|a|al|ate)\b(?= \d)) ?/;
const AND =
  / ?(?:[;&+/]|,(?!\d\d\b(?!:))|\b(?:and|und|et|y|en)\b) ?|(?<=[\dm]) (?=\d[\d:.]* ?(?:[ap]m)? ?[-–])/;

/** "9:00-17:00" or "7-11am, 4-8pm" as `[{ start, end }]` of moments; null if it is anything else. */
export function readSpans(cell, names) {
  if (cell.length > LONGEST_MOMENT) return null;
  const text = fold(cell).replace(/^(?:from|von|de|van) /, "");
  const spanOf = (part, until) => {
    const [start, end, ...more] = part.split(until).map((side) => readTime(side, names));
    return start && end && more.length === 0 ? { start, end } : null;
  };
  const spans = text.split(AND).map((part) => spanOf(part, UNTIL));
  if (spans.every(Boolean)) return spans;
  const dated = spanOf(text, / (?:[-–—]|to) /);
  return dated && [dated];
}

/** The weekday that a cell names, alone or beside its date; null if it names none. */
export function readWeekday(cell, names) {
  if (DIGITS_ONLY_DATE.test(cell)) return null;
  const [word] = fold(cell).match(WORDS) ?? [];
  const weekday = word ? names.weekdayOf(word) : null;
  return weekday !== null && names.monthOf(word) ? null : weekday;
}

/** The date, month or year that a title names, as a date whose missing parts are null; otherwise null. */
export function readTitleDate(title, names) {
  const text = fold(title);
  const [year] = text.match(/(?:^|\D)(20\d\d)(?!\d)/)?.slice(1) ?? [];
  const inDigits = text.match(/\d{1,4}([./-])\d{1,2}\1\d{1,4}/)?.[0];
  if (inDigits) return dateIn(inDigits, names);
  if (!year) return names.monthOf(text) ? { year: null, month: names.monthOf(text), day: null } : null;
  const [, before, after] = text.match(/(?:^|\D)(\d\d?)[./]20\d\d|20\d\d ?[年./-] ?(\d\d?)(?!\d)/) ?? [];
  const month = (text.match(WORDS) ?? []).map(names.monthOf).find(Boolean) ?? Number(before ?? after);
  return { year: Number(year), month: month <= 12 ? month : null, day: null };
}
