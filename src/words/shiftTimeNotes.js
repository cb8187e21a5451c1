// What was assumed or adjusted in a shift's time.

import { MINUTE_MS, dateOf, dropSeconds } from "../utils/calendar";
import { formatClock, formatDay, formatTime, formatTimes } from "../utils/dates";
import { formatExactHours, formatHours, isWholeHundredths } from "../utils/hours";
import { listInWords } from "../utils/numbers";
import { localDate, offsetAt } from "../utils/zones";
import { lengthInWords } from "./missWords";

function punchNote(shift, { start, end, punchRounding, lengthRounding }, timezone) {
  const punchedEnd = end - (lengthRounding?.minutes ?? 0) * MINUTE_MS;
  const recorded = formatTimes(shift.start, shift.end, timezone);
  const rounded = formatTimes(start, punchedEnd, timezone);
  if (!punchRounding || recorded === rounded) return null;
  return `Punches are rounded to ${punchRounding.minutes} minutes: ${recorded} counts as ${rounded}.`;
}

function lengthNote({ start, end, breakMinutes, lengthRounding }, timezone) {
  if (!lengthRounding) return null;
  const paid = (end - start) / 1000 - breakMinutes * 60;
  const [before, after] = [paid - lengthRounding.minutes * 60, paid].map(lengthInWords);
  return `Paid time is rounded to ${lengthRounding.rule.minutes} minutes: ${before} counts as ${after}, ending at ${formatTime(end, timezone)}.`;
}

function breakNotes(shift, { breaks, breakMinutes, autoBreak }, timezone) {
  if (breakMinutes === 0) return [];
  const recorded = shift.breaks ?? [];
  const moved = breaks.filter(
    ({ from, until }, index) =>
      until > from && recorded[index] && dropSeconds(recorded[index].start) !== from,
  );
  const isCutShort = autoBreak && breakMinutes < autoBreak.minutes;
  return [
    autoBreak && !isCutShort && `An automatic ${breakMinutes}-minute break was taken off.`,
    isCutShort && `${breakMinutes} of the automatic break's ${autoBreak.minutes} minutes were taken off.`,
    recorded.length === 0 && "No break time was entered, so it is placed mid-shift.",
    ...moved.map(({ from }) => `A break is moved to ${formatTime(from, timezone)} to fit inside the shift.`),
  ];
}

export function clockChangeNote({ start, end }, timezone) {
  const moved = offsetAt(end, timezone) - offsetAt(start, timezone);
  if (moved > 0)
    return `The clocks went forward, so the shift is ${moved} minutes shorter than its times suggest.`;
  return (
    moved < 0 && `The clocks went back, so the shift is ${-moved} minutes longer than its times suggest.`
  );
}

function workDayNote(shift, { segments }, { timezone, dayStartsAt }) {
  const workDates = [...new Set(segments.map(({ workDay }) => dateOf(workDay)))];
  if (!dayStartsAt || workDates.every((date) => date === localDate(shift.start, timezone))) return null;
  return `Work days start at ${formatClock(dayStartsAt)}, so its hours count toward ${listInWords(workDates.map(formatDay))}.`;
}

export function hundredthsNote({ seconds }, exactSeconds) {
  if (exactSeconds === seconds || !isWholeHundredths(seconds)) return null;
  return `Paid time of ${formatExactHours(exactSeconds)} is rounded to ${formatHours(seconds)}.`;
}

export const minutesPaidIn = ({ start, end, breakMinutes }) => (end - start) / MINUTE_MS - breakMinutes;

/** For a worked shift. Some of the notes are false or null. */
export const timeNotes = (shift, detail, job) => [
  punchNote(shift, detail, job.timezone),
  lengthNote(detail, job.timezone),
  clockChangeNote(detail, job.timezone),
  workDayNote(shift, detail, job),
  ...breakNotes(shift, detail, job.timezone),
  hundredthsNote(detail, minutesPaidIn(detail) * 60),
];
