import * as fc from "fast-check";

import { dateOf, DAY_MINUTES, MINUTE_MS } from "./calendar";
import { amount, between, hourlyRate, listOf, oneOf, sometimes, TAGS, weighted } from "./randomValues";

const length = weighted(
  [4, oneOf(4, 5, 6, 8, 8, 10, 12).map((hours) => hours * 60)],
  [4, between(120, 14 * 60)],
  [2, between(1, 20)],
  [1, between(14 * 60, DAY_MINUTES)],
);

// Starting near midnight puts shifts on the edges of days, weeks and periods.
const startClock = weighted(
  [3, oneOf(7, 9, 15, 19, 22).map((hour) => hour * 60)],
  [2, between(-10, 10)],
  [2, between(0, DAY_MINUTES - 1)],
);

const options = (scale) =>
  fc.record({
    length,
    startSeconds: oneOf(0, 0, 1, 59),
    endSeconds: oneOf(0, 0, 30, 59),
    breakMinutes: weighted([3, fc.constant(0)], [1, oneOf(30, 60)], [1, between(1, 90)]),
    breakAfter: sometimes(30, weighted([1, between(-20, 5)], [2, between(0, 600)])),
    noAutoBreak: sometimes(15, fc.boolean()),
    rateMinor: sometimes(15, hourlyRate(scale)),
    tags: sometimes(50, fc.subarray(TAGS)),
    leave: sometimes(12, oneOf(true, true, false)),
    tipsMinor: sometimes(20, amount(scale, [0], 20_000)),
    cashTipsMinor: sometimes(20, amount(scale, [0], 20_000)),
    bonusMinor: sometimes(25, amount(scale, [5000], 50_000)),
    bonusDiscretionary: sometimes(40, fc.boolean()),
    pinned: sometimes(5, fc.constant(true)),
    running: sometimes(2, fc.constant(true)),
  });

function toShift({ minute, length, startSeconds, endSeconds, breakAfter, pinned, running, ...shift }, index) {
  const start = minute * MINUTE_MS + startSeconds * 1000;
  return {
    ...shift,
    id: `shift-${index}`,
    start,
    end: running ? null : (minute + length) * MINUTE_MS + endSeconds * 1000,
    // The date in UTC stands in for one from a time zone that the job used to have.
    periodDate: pinned && dateOf(Math.floor(minute / DAY_MINUTES)),
    breakMinutes: Math.min(shift.breakMinutes, length - 1),
    breakStart: breakAfter == null ? breakAfter : start + breakAfter * MINUTE_MS,
  };
}

// Only leave may share its time with another shift of the job.
function withoutOverlaps(shifts) {
  const clash = (a, b) =>
    !a.leave && !b.leave && a.start < (b.end ?? b.start) && b.start < (a.end ?? a.start);
  return shifts.reduce((kept, shift) => (kept.some((k) => clash(k, shift)) ? kept : [...kept, shift]), []);
}

/** Shifts on the focus itself, in a run of days around it, and up to a month away. */
export function randomShifts(focus, scale) {
  const midnight = focus.minute - focus.clock;
  const shift = options(scale);
  const onFocus = fc
    .tuple(shift, between(-70, 70), oneOf(0, 0.5, 1))
    .map(([s, offset, before]) => ({ ...s, minute: focus.minute + offset - Math.floor(s.length * before) }));
  const onDay = (day) =>
    fc
      .tuple(shift, day, startClock)
      .map(([s, d, clock]) => ({ ...s, minute: midnight + d * DAY_MINUTES + clock }));
  const run = fc
    .tuple(between(-8, 0), listOf(onDay(fc.constant(0)), 2, 13))
    .map(([first, days]) => days.map((s, i) => ({ ...s, minute: s.minute + (first + i) * DAY_MINUTES })));
  const scattered = listOf(onDay(weighted([2, between(-4, 4)], [1, between(-32, 32)])), 0, 8);

  return fc
    .tuple(listOf(onFocus, 0, 3), run, scattered)
    .map((lists) => withoutOverlaps(lists.flat().map(toShift)));
}
