import { DAY_MINUTES, minuteOf, wallClock } from "./calendar";
import { exceeds } from "./fractions";
import { extraOf } from "./referenceExtras";

const anyLine = (test) => (run) => run.lines.some((line) => test(line, run));
const anyShift = (test) => (run) => run.shifts.some((laidOut) => test(laidOut, run));
const anyMinute = (test) =>
  anyShift((laidOut) => laidOut.minutes.some((minute, i) => test(minute, laidOut, laidOut.minutes[i - 1])));

const exclusives = (minute) => minute.differentials.filter((rule) => rule.exclusive);

function hasTie(rules, rate) {
  const [first, ...others] = rules.map((rule) => extraOf(rule, rate));
  return others.some((extra) => !exceeds(extra, first) && !exceeds(first, extra));
}

function utcOffset(instant, { timezone }) {
  const { day, clock } = wallClock(minuteOf(instant), timezone);
  return day * DAY_MINUTES + clock - minuteOf(instant);
}

const PAYING_TYPES =
  `dailyOT weeklyOT periodOT consecutiveDayOT rollingOT tierOT timeDiff dayDiff dateDiff tagDiff
  restDiff splitDiff spreadDiff mealDiff minimumPay standbyPay unitPay wageFloor percentPay`.split(/\s+/);

const PAYING_OPTIONS =
  `marginMinutes anyOrder acrossWeeks cycleDays yearly tag overnightOnly perShiftHours oncePerDay
  lessPayAboveMinor notOnOvertime outsideAverage perDay shareOfRate perHourMinor`.split(/\s+/);

/** The hard corners that random inputs must reach for a comparison to prove much. */
export const SITUATIONS = [
  ...PAYING_TYPES.map((type) => [`pay from ${type}`, anyLine(({ rule }) => rule?.type === type)]),
  ...PAYING_OPTIONS.map((option) => [`pay with ${option}`, anyLine(({ rule }) => rule?.[option])]),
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
  ["per-shift pay", anyShift(({ perShift }) => perShift?.length > 0)],
  ["banked overtime", anyLine(({ group }) => group === "banked")],
  ["flat standby pay", anyLine(({ rule, amount }) => rule?.type === "standbyPay" && amount)],
  [
    "standby with a worked shift in it",
    anyMinute((minute, { shift }, before) => shift.kind === "standby" && minute.at > before?.at + 1),
  ],
  ["a stint of several shifts", anyShift(({ stint, start }) => stint && stint.start < start)],
  [
    "several timed breaks",
    anyShift(({ shift, breakMinutes }) => shift.breaks?.length > 1 && breakMinutes > shift.breaks[0].minutes),
  ],
  [
    "a second run of 24 hours within a shift",
    anyMinute((minute, _, before) => before && minute.run !== before.run),
  ],
  ["a shift that rounds to nothing", anyShift(({ minutes }) => minutes.length === 0)],
  [
    "a shift over a clock change",
    anyShift(({ shift }, { job }) => utcOffset(shift.start, job) !== utcOffset(shift.end, job)),
  ],
  ["a work day that steps back", anyMinute((minute, _, before) => minute.workDay < before?.workDay)],
  ["a threshold inside a minute", anyMinute(({ overtime }) => overtime && overtime[0] !== overtime.at(-1))],
  [
    "tied overtime rules",
    anyShift(({ minutes, rankedOn }) =>
      hasTie(minutes.at(-1)?.covering?.map(({ rule }) => rule) ?? [], rankedOn),
    ),
  ],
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

/** Those of `situations` that do not arise in the reference's estimates for this job. */
export function notReached(situations, job, estimates) {
  const lines = estimates.flatMap((estimate) => estimate.lines);
  const shifts = estimates.flatMap((estimate) => estimate.laidOutShifts);
  return situations.filter(([, arises]) => !arises({ job, lines, shifts }));
}
