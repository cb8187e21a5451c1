import { MINUTE_MS, dayOf, modulo } from "../../utils/calendar";
import { toHundredths } from "../../utils/hours";
import { NONE, addSpans, spanOf } from "./spans";

export const minuteOf = (instant) => Math.floor(instant / MINUTE_MS);

/** The minutes to add to `value` so that it lands on a step. */
function roundingMove(value, step, mode) {
  const past = modulo(value, step);
  const goesUp = mode === "up" ? past > 0 : mode !== "down" && past * 2 >= step;
  return goesUp ? step - past : -past;
}

function roundPunches(work, { minutes, startMode, endMode }, clock) {
  work.start += roundingMove(clock.localMinute(work.start), minutes, startMode);
  work.end += roundingMove(clock.localMinute(work.end), minutes, endMode);
}

function takeAutoBreak(work) {
  for (const { rule, threshold } of work.terms.autoBreaks) {
    const excessSeconds = (work.end - work.start) * 60 - threshold;
    const minutes = rule.gradual ? Math.min(rule.minutes, Math.floor(excessSeconds / 60)) : rule.minutes;
    if (excessSeconds > 0 && minutes > work.breakMinutes) {
      work.breakMinutes = minutes;
      work.autoBreak = rule;
    }
  }
}

/** Where a shift's break is taken, as `{ from, until }` in epoch minutes: one for each recorded, or one mid-shift. */
export function placeBreaks({ shift: { breaks }, start, end, breakMinutes }) {
  if (breakMinutes === 0) return NONE;
  if (!breaks?.length) {
    const from = start + Math.floor((end - start - breakMinutes) / 2);
    return [{ from, until: from + breakMinutes }];
  }
  let [earliest, left] = [start, breakMinutes];
  return breaks.map((recorded, index) => {
    const minutes = index === breaks.length - 1 ? left : Math.min(recorded.minutes, left);
    const from = Math.min(Math.max(minuteOf(recorded.start), earliest), end - left);
    earliest = from + minutes;
    left -= minutes;
    return { from, until: earliest };
  });
}

/** Any entry's "work": its date, terms and times in epoch minutes, to which each step adds what it finds. */
export function openWork(shift, { clock, termsFinder }) {
  const start = minuteOf(shift.start);
  // Leave is entered as a date, which holds whatever zone the job is moved to.
  const day = shift.kind === "leave" && shift.periodDate ? dayOf(shift.periodDate) : clock.localDay(start);
  return {
    shift,
    day,
    terms: termsFinder.find(day, shift),
    start,
    end: minuteOf(shift.end),
    breakMinutes: shift.breakMinutes ?? 0,
    autoBreak: null,
    lengthMove: 0,
    seconds: 0,
    spans: NONE,
    book: null,
    periodCount: null,
    cycleCounts: NONE,
    stint: null,
    sameDate: NONE,
    floorWeek: null,
    perShift: NONE,
    units: NONE,
    topUp: null,
    standby: null,
    missed: NONE,
    segments: NONE,
  };
}

/** Sets the paid time. Rounding it to 0.01 h stretches or shrinks the last minute. */
export function setPaidTime(work, minutes, { hundredths }) {
  work.seconds = hundredths ? toHundredths(minutes * 60) : minutes * 60;
  if (work.seconds !== minutes * 60 && work.spans.length > 0)
    work.spans[work.spans.length - 1].seconds += work.seconds - minutes * 60;
}

export function measureLeave(work, context) {
  setPaidTime(work, Math.max(0, work.end - work.start - work.breakMinutes), context);
}

function layOutSpans(work, context) {
  let from = work.start;
  work.spans = [];
  for (const rest of placeBreaks(work)) {
    addSpans(work, from, rest.from, work.terms.edges, context);
    from = rest.until;
  }
  addSpans(work, from, work.end, work.terms.edges, context);
}

/** Adjusts a worked shift's punches and break by its rules, and lays its paid time out as spans. */
export function measureWorked(work, context) {
  const { punchRounding, autoBreaks, lengthRounding } = work.terms;
  if (punchRounding !== null) roundPunches(work, punchRounding, context.clock);
  if (work.end < work.start) work.end = work.start;
  if (autoBreaks.length > 0 && !work.shift.noAutoBreak) takeAutoBreak(work);
  if (work.breakMinutes > work.end - work.start) work.breakMinutes = work.end - work.start;

  let minutes = work.end - work.start - work.breakMinutes;
  if (lengthRounding !== null) {
    work.lengthMove = roundingMove(minutes, lengthRounding.minutes, lengthRounding.mode);
    work.end += work.lengthMove;
    minutes += work.lengthMove;
  }
  if (minutes === 0) return;

  // Where nothing depends on the time of day, it does not matter when the break falls.
  if (context.readsClock) layOutSpans(work, context);
  else work.spans = [spanOf(work.start, work.start + minutes, 0, work.day)];
  setPaidTime(work, minutes, context);
}
