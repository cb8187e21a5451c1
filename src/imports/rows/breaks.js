// The third pass: each entry's unpaid breaks, from its own cells, from rows of their own, or from its hours.

import { disagrees, shortfallOf, stretchToHours } from "./hoursCheck";
import { totalOf } from "./lengthColumns";
import { RowProblem } from "./problem";
import { lengthOf } from "./times";

// A longer row called "Lunch" is the lunch shift.
const LONGEST_BREAK_ROW = 90;
const LONGEST_IMPLIED_BREAK = 8 * 60;

function orThrow(result) {
  if (result instanceof RowProblem) throw result;
  return result;
}

/** Moves each row that is a break into the shift around it. One between two shifts is already unpaid. */
export function foldBreakRows(entries, skipped) {
  const isBreak = (entry) =>
    entry.breakLabel && entry.spans.length === 1 && lengthOf(entry) <= LONGEST_BREAK_ROW;
  const shifts = entries.filter((entry) => !isBreak(entry));
  if (shifts.length === entries.length) return entries;
  const byDay = new Map();
  for (const shift of shifts) byDay.set(shift.day, [...(byDay.get(shift.day) ?? []), shift]);
  return entries.filter((entry) => {
    if (!isBreak(entry)) return true;
    const [{ start, end }] = entry.spans;
    const around = [entry.day, entry.day - 1]
      .flatMap((day) => byDay.get(day) ?? [])
      .find(({ spans }) => spans.some((span) => span.start <= start && end <= span.end));
    if (!around && entry.isPaidBreak) return true;
    if (around && !entry.isPaidBreak)
      around.pauses = [...(around.pauses ?? []), { start, minutes: end - start }];
    skipped.push({ line: entry.line, reason: around ? "breakInShift" : "breakRow", otherLine: around?.line });
    return false;
  });
}

function ownBreaks(entry, way) {
  const breaks = orThrow(way.read(entry)).filter(({ minutes }) => minutes > 0);
  const timed = way.times?.read(entry);
  const isSame = Array.isArray(timed) && Math.abs(totalOf(timed) - totalOf(breaks)) <= 1;
  if (isSame) return timed.filter(({ minutes }) => minutes > 0);
  // A break that is the gap between a row's two shifts is already left out of them.
  const gap = entry.spans.at(-1).end - entry.spans[0].start - lengthOf(entry);
  return gap > 0 && Math.abs(gap - totalOf(breaks)) <= 1 ? [] : breaks;
}

/** An entry's `breaks`, and its `fileMinutes` where the file's hours say otherwise. */
export function settleBreaks(entry, { breaks: way, hours, isGross, rounding, trustsHours, days }, clock) {
  const stated = way ? ownBreaks(entry, way) : [];
  const breaks = stated.length > 0 ? stated : (entry.pauses ?? []);
  const read = hours?.read(entry) ?? null;
  const minutes = way && !trustsHours && read instanceof RowProblem ? null : orThrow(read);
  if (minutes !== null) stretchToHours(entry, minutes + totalOf(breaks), clock);
  if (lengthOf(entry) === 0) throw new RowProblem("noLength");
  if (minutes === null || entry.isOwn) return { breaks };
  if (minutes === 0) throw new RowProblem("noHours");
  // Some sheets give a day's hours beside one of its shifts, or as its break the gap between them.
  const day = days.get(entry.day);
  if (minutes > lengthOf(entry) + rounding && minutes <= day.length + rounding) return { breaks };
  const shortfall = shortfallOf(entry, minutes);
  const isGap = Math.abs(day.end - day.start - day.length - totalOf(stated)) <= 1;
  if (stated.length > 0 && isGap && Math.abs(shortfall) <= 1) return { breaks: [] };

  const unexplained = shortfall - totalOf(breaks);
  if ((!way || trustsHours) && unexplained > rounding) {
    if (shortfall > Math.min(LONGEST_IMPLIED_BREAK, Math.max(minutes, 120)))
      throw new RowProblem("hoursDiffer", { minutes });
    return { breaks: [{ start: null, minutes: shortfall }] };
  }
  const isExplained = !disagrees(unexplained) || ((isGross || entry.pauses) && !disagrees(shortfall));
  return { breaks, fileMinutes: isExplained ? null : minutes };
}

/** In a file with no end times, a shift lasts its hours and its break. `ends` holds where each day has got to. */
export function lengthenToHours(entry, { breaks: way, hours }, ends) {
  const minutes = Math.round(orThrow(hours.read(entry)) ?? 0);
  if (minutes === 0) throw new RowProblem("noHours");
  const breaks = way ? orThrow(way.read(entry)) : [];
  const start = entry.pairs.length > 0 ? entry.spans[0].start : (ends.get(entry.day) ?? entry.spans[0].start);
  const end = start + minutes + Math.round(totalOf(breaks));
  ends.set(entry.day, end);
  return { spans: [{ start, end }], breaks };
}
