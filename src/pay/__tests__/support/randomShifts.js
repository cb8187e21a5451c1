import * as fc from "fast-check";

import { dateOf, DAY_MINUTES, MINUTE_MS } from "./calendar";
import { isWorked } from "./referencePaidTime";
import { amount, between, hourlyRate, listOf, oneOf, sometimes, TAGS, UNITS, weighted } from "./randomValues";

const length = weighted(
  [4, oneOf(4, 5, 6, 8, 8, 10, 12).map((hours) => hours * 60)],
  [4, between(120, 14 * 60)],
  [2, between(1, 20)],
  [2, between(20, 240)],
  [1, between(14 * 60, DAY_MINUTES)],
);

// Starting near midnight puts shifts on the edges of days, weeks and periods.
const startClock = weighted(
  [3, oneOf(7, 9, 15, 19, 22).map((hour) => hour * 60)],
  [2, between(-10, 10)],
  [2, between(0, DAY_MINUTES - 1)],
);

const sinceStart = weighted([1, between(-20, 5)], [4, between(0, 600)]);

// Around the hour that continues a stint, and the ten hours within which one follows on.
const gap = weighted([1, oneOf(0, 10, 29, 30, 59, 60, 61, 599, 600, 601)], [1, between(0, 720)]);

const options = (scale) =>
  fc.record({
    length,
    startSeconds: oneOf(0, 0, 1, 59),
    endSeconds: oneOf(0, 0, 30, 59),
    breakMinutes: weighted([3, fc.constant(0)], [1, oneOf(30, 60)], [1, between(1, 90)]),
    breaks: sometimes(
      40,
      listOf(fc.record({ after: sinceStart, minutes: oneOf(0, 10, 15, 30, 30, 45) }), 0, 3),
    ),
    timedTags: sometimes(
      25,
      listOf(fc.record({ tag: oneOf(...TAGS), after: sinceStart, minutes: between(1, 400) }), 0, 3),
    ),
    quantities: sometimes(
      40,
      fc.dictionary(
        oneOf(...UNITS),
        between(0, 9000).map((n) => n / 100),
      ),
    ),
    tipOutMinor: sometimes(12, amount(scale, [1000], 9000)),
    bankOvertime: sometimes(15, oneOf(true, true, false)),
    standbyDays: oneOf(0, 0, 0, 1, 2, 6),
    noAutoBreak: sometimes(15, fc.boolean()),
    rateMinor: sometimes(15, hourlyRate(scale)),
    tags: sometimes(50, fc.subarray(TAGS)),
    kind: sometimes(35, oneOf("work", "leave", "standby", "standby")),
    tipsMinor: sometimes(20, amount(scale, [0], 20_000)),
    cashTipsMinor: sometimes(20, amount(scale, [0], 20_000)),
    bonusMinor: sometimes(25, amount(scale, [5000], 50_000)),
    bonusDiscretionary: sometimes(40, fc.boolean()),
    pinned: sometimes(5, fc.constant(true)),
    running: sometimes(2, fc.constant(true)),
  });

function toShift(drawn, index) {
  const {
    minute,
    startSeconds,
    endSeconds,
    standbyDays,
    pinned,
    running,
    length: drawnLength,
    ...shift
  } = drawn;
  const length = drawnLength + (shift.kind === "standby" ? standbyDays * DAY_MINUTES : 0);
  const start = minute * MINUTE_MS + startSeconds * 1000;
  const at = (minutes) => start + minutes * MINUTE_MS;
  return {
    ...shift,
    id: `shift-${index}`,
    start,
    end: running ? null : (minute + length) * MINUTE_MS + endSeconds * 1000,
    // The date in UTC stands in for one from a time zone that the job used to have.
    periodDate: pinned && dateOf(Math.floor(minute / DAY_MINUTES)),
    breakMinutes: Math.min(shift.breakMinutes, length - 1),
    breaks: shift.breaks
      ?.map(({ after, minutes }) => ({ start: at(after), minutes }))
      .sort((a, b) => a.start - b.start),
    timedTags: shift.timedTags?.map(({ tag, after, minutes }) => ({
      tag,
      start: at(after),
      end: at(after + minutes),
    })),
  };
}

// Only leave and standby may share its time with another shift of the job.
function withoutOverlaps(shifts) {
  const clash = (a, b) =>
    isWorked(a) && isWorked(b) && a.start < (b.end ?? b.start) && b.start < (a.end ?? a.start);
  return shifts.reduce((kept, shift) => (kept.some((k) => clash(k, shift)) ? kept : [...kept, shift]), []);
}

/** Shifts on the focus itself, in a run of days around it, close behind each other, and up to a month away. */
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
  const closeTogether = fc
    .tuple(onDay(between(-9, 9)), listOf(fc.tuple(shift, gap), 0, 5))
    .map(([first, others]) =>
      others.reduce(
        (list, [s, pause]) => [...list, { ...s, minute: list.at(-1).minute + list.at(-1).length + pause }],
        [first],
      ),
    );
  const scattered = listOf(onDay(weighted([2, between(-4, 4)], [1, between(-70, 70)])), 0, 8);

  return fc
    .tuple(listOf(onFocus, 0, 3), closeTogether, run, scattered)
    .map((lists) => withoutOverlaps(lists.flat().map(toShift)));
}
