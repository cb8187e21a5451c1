// The property tests prove little unless their random inputs reach the hard corners.
import fc from "fast-check";

import { DAY_MINUTES, minuteOf, wallClock } from "./support/calendar";
import { exceeds, fraction } from "./support/fractions";
import { randomInput } from "./support/randomInput";
import { referenceEstimates } from "./support/referenceEstimate";
import { extraOf } from "./support/referenceExtras";

const SAMPLES = 300;
const AT_LEAST = 3;

const anyLine = (test) => (run) => run.lines.some((line) => test(line, run));
const anyShift = (test) => (run) => run.shifts.some((laidOut) => test(laidOut, run));
const anyMinute = (test) =>
  anyShift((laidOut) => laidOut.minutes.some((minute, i) => test(minute, laidOut, laidOut.minutes[i - 1])));

const exclusives = (minute) => minute.differentials.filter((rule) => rule.exclusive);

function hasTie(rules, rate) {
  const [first, ...others] = rules.map((rule) => extraOf(rule, fraction(rate)));
  return others.some((extra) => !exceeds(extra, first) && !exceeds(first, extra));
}

function utcOffset(instant, { timezone }) {
  const { day, clock } = wallClock(minuteOf(instant), timezone);
  return day * DAY_MINUTES + clock - minuteOf(instant);
}

const PAYING_TYPES =
  "dailyOT weeklyOT periodOT consecutiveDayOT timeDiff dayDiff dateDiff tagDiff minimumPay".split(" ");

const SITUATIONS = [
  ...PAYING_TYPES.map((type) => [`pay from ${type}`, anyLine(({ rule }) => rule?.type === type)]),
  ...["majority", "start"].map((kind) => [
    `${kind} coverage`,
    anyLine(({ rule }) => rule?.coverage === kind),
  ]),
  ...["withDifferentials", "weekAverage", "periodAverage"].map((base) => [
    `overtime on ${base}`,
    anyLine(({ group, rule }, { job }) => group === "otPay" && rule.multiplier && job.overtimeBase === base),
  ]),
  ["a sixth or seventh day in a row", anyLine(({ rule }) => rule?.dayNumber >= 6)],
  ["leave", anyLine(({ group }) => group === "leavePay")],
  ["per-shift pay", anyShift(({ perShiftPay }) => perShiftPay > 0)],
  ["a shift that rounds to nothing", anyShift(({ minutes }) => minutes.length === 0)],
  [
    "a shift over a clock change",
    anyShift(({ shift }, { job }) => utcOffset(shift.start, job) !== utcOffset(shift.end, job)),
  ],
  ["a work day that steps back", anyMinute((minute, _, before) => minute.workDay < before?.workDay)],
  ["a threshold inside a minute", anyMinute(({ overtime }) => overtime && overtime[0] !== overtime.at(-1))],
  ["tied overtime rules", anyShift(({ minutes, rate }) => hasTie(minutes.at(-1)?.coveringRules ?? [], rate))],
  [
    "tied exclusive differentials",
    anyShift(({ tallies = [], rate }) => tallies.some((tally) => hasTie(exclusives(tally), rate))),
  ],
  [
    "an exclusive differential on overtime",
    anyShift(({ tallies = [] }) =>
      tallies.some((tally) => tally.overtimeRule && exclusives(tally).length > 0),
    ),
  ],
];

const runs = fc.sample(randomInput, { seed: 20260601, numRuns: SAMPLES }).map((input) => {
  const estimates = referenceEstimates(input);
  return {
    job: input.job,
    lines: estimates.flatMap(({ lines }) => lines),
    shifts: estimates.flatMap(({ laidOutShifts }) => laidOutShifts),
  };
});

test.each(SITUATIONS)("random inputs reach %s", (_, happensIn) => {
  expect(runs.filter(happensIn).length).toBeGreaterThanOrEqual(AT_LEAST);
});
