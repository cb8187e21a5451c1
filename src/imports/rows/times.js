// The second pass: when each row's shifts were. A span is `{ start, end }` in epoch minutes, with the
// `localStart` and the `clockLength` that the wall clock shows.

import { DAY_MINUTES, dateOf, FIRST_DATE, LAST_DATE, dayOf } from "../../utils/calendar";
import { fold, isBlank, shareOf } from "../cells/text";
import { RowProblem, unreadable } from "./problem";

// A second pair of times that starts this soon after the first ends follows it past midnight.
const LONGEST_GAP = 6 * 60;
const LONGEST_NIGHT = 16 * 60;
const DAYS = { first: dayOf(FIRST_DATE), last: dayOf(LAST_DATE) };
const DECIMAL = /^(\d\d?)[.,](\d\d?)$/;

const timeCells = ({ columns }, at) => [...at.start, ...at.end].flatMap((index) => columns[index].values);

/** Whether times are a spreadsheet's fractions of a day, among which 0.25 is 6:00. */
export const hasDayFractions = (table, at) =>
  shareOf(timeCells(table, at), (cell) => /^0[.,]\d+$/.test(cell)) > 0.5;

/** Whether times such as 9.5 and 17.25 are decimal hours, as 9.30 and 17.45 are not. */
export function hasDecimalTimes(table, at) {
  const parts = timeCells(table, at)
    .map((cell) => cell.match(DECIMAL)?.[2])
    .filter((part) => Number(part) > 0);
  if (parts.some((part) => part >= 60)) return true;
  return parts.includes("5") && parts.every((part) => ["5", "25"].includes(part));
}

function timeIn(written, { read, dayFractions, decimalTimes }) {
  const cell = dayFractions && DECIMAL.test(written) ? `${written}00` : written;
  const known = read.time(cell);
  if (known && !known.date && !decimalTimes) return known;
  const [, hours, part] = cell.match(DECIMAL) ?? [];
  const minutes = part && (decimalTimes ? Math.round(Number(`0.${part}`) * 60) : part.padEnd(2, "0"));
  const moment = read.time(part ? `${hours}:${String(minutes).padStart(2, "0")}` : cell);
  if (!moment) throw unreadable("time", written);
  // A spreadsheet puts a bare time on its own first day, in 1899 or so.
  const year = moment.date?.year ?? moment.date?.numbers?.[2];
  return year > 1800 && year <= 1970 ? { ...moment, date: null } : moment;
}

/** Some templates give am and pm a column of their own, after the time. */
const withHalfDay = (cells, index) =>
  /^[ap]\.?m\.?$/i.test(cells[index + 1]) ? `${cells[index]} ${cells[index + 1]}` : cells[index];

/** A row's times as `[{ start, end }]` of moments. In a file with no ends, `end` is null. */
export function pairsIn(cells, file) {
  const { at, read } = file;
  const filled = (columns) =>
    columns
      .filter((index) => !isBlank(cells[index]) && !read.topics(cells[index]).has("leave"))
      .map((index) => withHalfDay(cells, index));
  if (at.times.length > 0) {
    return filled(at.times).flatMap((cell) => {
      if (!read.spans(cell)) throw unreadable("time", cell);
      return read.spans(cell);
    });
  }
  const [starts, ends] = [at.start, at.end].map((columns) =>
    filled(columns).map((cell) => timeIn(cell, file)),
  );
  if (at.end.length > 0 && starts.length !== ends.length)
    throw new RowProblem(starts.length > ends.length ? "noEnd" : "noStart");
  const pairs = starts.map((start, index) => ({ start, end: ends[index] ?? null }));
  // A sheet laid out from right to left.
  return at.end[0] < at.start[0] && at.end.length > 1 ? pairs.reverse() : pairs;
}

/** A row's dates as written, for settling their order. */
export function datesIn({ cells, pairs }, { at, read, weekdayColumn }) {
  const [pair] = pairs;
  const text = (pair?.start.date ? cells[at.start[0] ?? at.times[0]] : cells[at.date[0]]) ?? "";
  return {
    text,
    date: pair?.start.date ?? read.date(text)?.date ?? null,
    endDate: pair?.end?.date ?? read.date(cells[at.endDate[0]])?.date ?? null,
    weekday: read.weekday(text) ?? read.weekday(cells[weekdayColumn]),
  };
}

function writtenDay({ date, text, weekday }, calendar) {
  if (date) return calendar.dayOf(date, weekday);
  const [, dayOfMonth] = fold(text).match(/^\D*(\d\d?)\D*$/) ?? [];
  return dayOfMonth ? calendar.dayInMonth(Number(dayOfMonth)) : null;
}

/** The span between two local minutes. Of a time that the clocks repeat, the first that fits is taken. */
export function spanBetween(localStart, localEnd, { start, end }, clock, timezone) {
  const [from] = clock.epochMinutes(localStart, start?.time.offset ?? null, timezone);
  const ends = clock.epochMinutes(localEnd, end?.time.offset ?? null, timezone);
  if (from === undefined || ends.length === 0) {
    throw new RowProblem("skippedTime", {
      date: dateOf(Math.floor((from === undefined ? localStart : localEnd) / DAY_MINUTES)),
    });
  }
  const until = ends.find((minute) => minute > from) ?? ends[0];
  return { start: from, end: until, laterEnd: ends.at(-1), localStart, clockLength: localEnd - localStart };
}

function localEndOf(pair, localStart, { pairs, day, dates }, { calendar, clock }) {
  const { start, end } = pair;
  const endDate = end.date ?? (pairs.length === 1 ? dates.endDate : null);
  const endDay = endDate ? calendar.dayOf(endDate) : day + end.time.daysLater;
  if (endDay === null || endDay < day) throw new RowProblem("endsFirst");
  // Across the hour that repeats, an end can read earlier than its start.
  const slack =
    end.time.offset === null ? 0 : Math.max(0, (start.time.offset ?? -Infinity) - end.time.offset);
  const localEnd = clock.endAfter(pair, Math.max(localStart - slack, endDay * DAY_MINUTES));
  // Some clocks give a night's end the date of its start.
  const isPastItsDate = end.date && localEnd >= (endDay + 1 + end.time.daysLater) * DAY_MINUTES;
  if (isPastItsDate && localEnd - localStart > LONGEST_NIGHT) throw new RowProblem("endsFirst");
  return localEnd;
}

/** Where a pair has no end, its span has no length yet. `after` is the local end of the day's span before. */
function spansOf(entry, after, file) {
  const { calendar, clock } = file;
  let previousEnd = after;
  return entry.pairs.map((pair, index) => {
    const { start, end } = pair;
    const ownDay = index > 0 && start.date ? calendar.dayOf(start.date) : null;
    const following = previousEnd === null || ownDay !== null ? null : clock.next(start, previousEnd);
    const follows =
      following !== null && (following - previousEnd <= LONGEST_GAP || clock.stepOf(start) < DAY_MINUTES);
    const localStart = follows ? following : clock.startOn(ownDay ?? entry.day, start, end);
    previousEnd = end ? localEndOf(pair, localStart, entry, file) : localStart;
    return spanBetween(localStart, previousEnd, { start, end: end ?? start }, clock, entry.timezone);
  });
}

/** A row with times and no date continues the day of the row above it. */
export const continuesDay = ({ dates: { text, weekday }, pairs }) =>
  isBlank(text) && weekday === null && pairs.length > 0;

/** A reader of entries in order, which gives each its `day` and `spans`. One with no times starts at `startMinute`. */
export function spanReader(file, startMinute) {
  const { calendar, clock } = file;
  let above = null;
  let title = null;
  return (entry) => {
    const { line, dates, pairs, timezone } = entry;
    if (entry.title && entry.title !== title) calendar.passTitle((title = entry.title));
    const continued = continuesDay(entry) && above?.line === line - 1 ? above : null;
    const day = continued?.day ?? writtenDay(dates, calendar);
    if (day === null) throw isBlank(dates.text) ? new RowProblem("noDate") : unreadable("date", dates.text);
    if (day < DAYS.first || day > DAYS.last) throw new RowProblem("farDate", { value: dates.text });
    entry.day = day;
    const last = continued?.spans.at(-1);
    const local = day * DAY_MINUTES + startMinute;
    entry.spans =
      pairs.length > 0
        ? spansOf(entry, last ? last.localStart + last.clockLength : null, file)
        : [spanBetween(local, local, {}, clock, timezone)];
    above = entry;
    return entry;
  };
}

export const lengthOf = ({ spans }) => spans.reduce((sum, { start, end }) => sum + end - start, 0);
