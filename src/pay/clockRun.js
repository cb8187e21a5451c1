// The arithmetic of a clocked shift. `clock` is its record, with the open `shift`.

import { CLOCK, PLAN_FIELDS } from "../records/clock";
import { MOST_PARTS } from "../records/shift";
import { HOUR_MS, MINUTE_MS, dropSeconds } from "../utils/calendar";
import { localDate } from "../utils/zones";
import { giveWay, isPlanned, partsWithin } from "./planned";

export const LONG_SHIFT_HOURS = 16;

/** Work this long is more often a slip than true, so it is queried before it counts. */
export const isLong = ({ kind, start, end }) => kind === "work" && end - start > LONG_SHIFT_HOURS * HOUR_MS;

/** The clock for a run that starts `now` on a blank shift, or on a plan, whose tags, rate and note it keeps. */
export function startedRun(shift, now, timezone) {
  const plan = isPlanned(shift)
    ? Object.fromEntries(Object.keys(PLAN_FIELDS).map((field) => [field, shift[field]]))
    : null;
  const times = { periodDate: localDate(now, timezone), start: now, end: null, breakMinutes: 0, breaks: [] };
  return {
    ...CLOCK.blank({ shiftId: shift.id, plan }),
    shift: { ...shift, ...times, status: "open", source: "clock", seriesId: null },
  };
}

/** The clock with another start, and moved onto `plan` if there is one. */
export function withStart(clock, start, timezone, plan) {
  const { breakMinutes, breaks } = clock.shift;
  const run = startedRun(plan ?? clock.shift, start, timezone);
  return {
    ...clock,
    shiftId: run.shiftId,
    plan: run.plan ?? clock.plan,
    shift: { ...run.shift, breakMinutes, breaks },
  };
}

/** The plan that the clock took over, as it was; null if there was none. */
export const planOf = ({ shift, plan }, timezone) =>
  plan && { ...shift, ...plan, periodDate: localDate(plan.start, timezone), status: "planned" };

const runningBreakMs = ({ breakStartedAt }, now) =>
  breakStartedAt === null ? 0 : Math.max(0, now - breakStartedAt);

export const breakMsAt = (clock, now) => clock.breakMs + runningBreakMs(clock, now);

export const workedMsAt = (clock, now) => Math.max(0, now - clock.shift.start - breakMsAt(clock, now));

/** A break's punches drop their seconds, like the shift's own. */
export function withBreakEnded(clock, now) {
  if (clock.breakStartedAt === null) return clock;
  const start = dropSeconds(clock.breakStartedAt);
  const minutes = Math.max(0, dropSeconds(now) - start) / MINUTE_MS;
  const { breaks, breakMinutes } = clock.shift;
  // Beside earlier breaks that have no time, one with a time would draw them all to itself.
  const isTimed = minutes > 0 && breaks.length < MOST_PARTS && (breakMinutes === 0 || breaks.length > 0);
  const shift = {
    ...clock.shift,
    breakMinutes: breakMinutes + minutes,
    breaks: isTimed ? [...breaks, { start, minutes }] : breaks,
  };
  return { ...clock, shift, breakMs: breakMsAt(clock, now), breakStartedAt: null };
}

/** The clock's shift if it ended `now`. A tag for part of a plan keeps the part that was worked. */
export function shiftAt(clock, now) {
  const { shift } = withBreakEnded(clock, now);
  const [start, end] = [dropSeconds(shift.start), dropSeconds(now)];
  return { ...shift, start, end, timedTags: partsWithin(shift.timedTags, start, end) };
}

export const finishedShift = (clock, now) => ({ ...shiftAt(clock, now), status: "complete" });

export const isUnderAMinute = ({ shift }, now) => shift.start <= now && now - shift.start < MINUTE_MS;

/** The shift on the clock as it counts `now`; null while it is stopped, has no paid minute, or has run long. */
export function runningShift(clock, now) {
  if (clock.stoppedAt !== null) return null;
  const shift = shiftAt(clock, now);
  return shift.end - shift.start > shift.breakMinutes * MINUTE_MS && !isLong(shift) ? shift : null;
}

/** The shift on the clock if it runs to the end of the plan that it took over, with at least that plan's break. */
function expectedShift(clock, now) {
  const { plan, shift } = clock;
  const soFar = runningShift(clock, now);
  if (!plan || plan.end <= now || clock.stoppedAt !== null) return soFar;
  const present = shiftAt(clock, now);
  const breakMinutes = Math.max(present.breakMinutes, plan.breakMinutes);
  if (isLong(present) || plan.end - present.start <= breakMinutes * MINUTE_MS) return soFar;
  const timedTags = partsWithin(shift.timedTags, present.start, plan.end);
  return { ...present, end: plan.end, breakMinutes, timedTags, runsToPlan: true, soFar };
}

function withRun({ job, shifts, clock, now }, runAt) {
  const open = clock && shifts.find(({ id, status }) => id === clock.shiftId && status === "open");
  const running = open && runAt({ ...clock, shift: open }, now);
  if (!running) return shifts;
  return shifts.flatMap((shift) => {
    if (shift === open) return running;
    return isPlanned(shift) && shift.kind === "work" ? (giveWay(shift, running, job.timezone) ?? []) : shift;
  });
}

/** A ledger's shifts as they count at its `now`: the one on its `clock` ends then, and plans give way to it. */
export const countedShifts = (ledger) => withRun(ledger, runningShift);

/** The same if all goes to plan: a run that took over a plan lasts until its end, and is marked `runsToPlan`. */
export const expectedShifts = (ledger) => withRun(ledger, expectedShift);

/** What has been worked of `expectedShifts`; null if that is all of them. */
export function workedSoFar(shifts) {
  if (!shifts.some((shift) => isPlanned(shift) || shift.runsToPlan)) return null;
  return shifts
    .filter((shift) => !isPlanned(shift))
    .flatMap((shift) => (shift.runsToPlan ? (shift.soFar ?? []) : shift));
}
