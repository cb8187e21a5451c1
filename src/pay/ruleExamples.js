// A few made-up shifts, cut to one rule's own terms, and what the engine pays for them with and without it.

import {
  DAY_MINUTES,
  MINUTE_MS,
  dateOf,
  dayOf,
  minuteOfClock,
  modulo,
  weekdayOfDay,
} from "../utils/calendar";
import { estimatePeriods } from "./index";
import { FREQUENCIES } from "./periods";
import { firstListedDay } from "./ruleDays";
import { kindOf } from "./rules/ruleTypes";

const HOUR = 60;
const MORNING = 9 * HOUR;
const FULL_DAY = 8 * HOUR;
const UNITS = 20;

const minutesOf = (hours) => Math.round((hours ?? 0) * HOUR);

/** `count` shifts alike, on days in a row. `at` is the first one's start, in minutes from the rule's day. */
const run = (at, minutes, more) => ({ at, minutes: Math.min(minutes, DAY_MINUTES), count: 1, ...more });

const days = (count, minutes) => [run(MORNING - (count - 1) * DAY_MINUTES, minutes, { count })];

const pastThreshold = (rule) => Math.max(FULL_DAY, minutesOf(rule.thresholdHours) + 2 * HOUR);

/** Whole-hour days that pass the threshold on the last of them, where a rule for certain days can show. */
function daysPast({ thresholdHours }, mostDays) {
  const count = Math.min(mostDays, Math.ceil(thresholdHours / 8));
  return days(count, (Math.floor(thresholdHours / count) + 1) * HOUR);
}

/** Enough matching time for the rule's least hours, and for most of a shift that began `before` it. */
function matchingTime(rule, usual, before = 0) {
  return Math.max(usual, minutesOf(rule.minHours), rule.coverage === "majority" ? before + HOUR : 0);
}

const RUNS = {
  dailyOT: (rule) => days(1, pastThreshold(rule) + Math.floor((rule.marginMinutes ?? 0) / HOUR) * HOUR),
  weeklyOT: (rule) => daysPast(rule, 7),
  periodOT: (rule, job) => daysPast(rule, rule.cycleDays ?? FREQUENCIES[job.payFrequency].longestDays),
  consecutiveDayOT: (rule) => days(rule.dayNumber, pastThreshold(rule)),
  rollingOT: (rule) => {
    const minutes = Math.ceil(rule.thresholdHours) * HOUR;
    const at = Math.min(15 * HOUR, DAY_MINUTES - minutes);
    const early = Math.min(4 * HOUR, DAY_MINUTES - minutes);
    return [run(at - DAY_MINUTES, minutes), run(at - early, FULL_DAY)];
  },
  tierOT: (rule) => days(1, FULL_DAY + minutesOf(rule.thresholdHours) + 2 * HOUR),
  timeDiff: (rule) => {
    const opens = minuteOfClock(rule.windowStart);
    const length = modulo(minuteOfClock(rule.windowEnd) - opens, DAY_MINUTES) || DAY_MINUTES;
    const inside = Math.min(length, matchingTime(rule, 6 * HOUR));
    const before = rule.coverage === "start" || inside <= 2 * HOUR ? 0 : 2 * HOUR;
    return [run(opens - before, before + inside + (rule.coverage === "start" ? 2 * HOUR : 0))];
  },
  restDiff: (rule) => {
    const threshold = minutesOf(rule.thresholdHours);
    const rest = Math.max(HOUR + 1, threshold - matchingTime(rule, 2 * HOUR, 2 * HOUR));
    const minutes = rule.coverage === "majority" ? threshold - rest : matchingTime(rule, FULL_DAY);
    return [run(15 * HOUR, FULL_DAY), run(23 * HOUR + rest, minutes)];
  },
  splitDiff: (rule) => [run(8 * HOUR, 3 * HOUR), run(16 * HOUR, matchingTime(rule, 3 * HOUR))],
  spreadDiff: (rule) => {
    const threshold = minutesOf(rule.thresholdHours);
    if (threshold < 6 * HOUR && !rule.coverage) return days(1, threshold + matchingTime(rule, 2 * HOUR));
    const [at, first] = [
      Math.min(7 * HOUR, 23 * HOUR - threshold),
      Math.max(threshold / 3, threshold - 9 * HOUR),
    ];
    return [run(at, Math.ceil(first)), run(at + threshold, matchingTime(rule, 3 * HOUR))];
  },
  mealDiff: (rule) => {
    const threshold = minutesOf(rule.thresholdHours);
    return days(1, threshold + matchingTime(rule, 2 * HOUR));
  },
  minimumPay: (rule) => days(1, Math.ceil(minutesOf(rule.thresholdHours) / 2)),
  punchRounding: ({ minutes, startMode, endMode }) => {
    // Both punches move the same way, so that they can't cancel out.
    const gains = startMode !== "up" && endMode !== "down";
    const off = Math.max(1, Math.floor(minutes / 3));
    const [start, end] = gains ? [off, -off] : [startMode === "down" ? 0 : -off, endMode === "up" ? 0 : off];
    return [run(MORNING + start, FULL_DAY - start + end)];
  },
  lengthRounding: ({ minutes, mode }) =>
    days(1, FULL_DAY + Math.floor(minutes / 3) * (mode === "down" ? 1 : -1)),
  autoBreak: (rule) =>
    days(
      1,
      rule.gradual ? minutesOf(rule.thresholdHours) + Math.ceil(rule.minutes / 3) : pastThreshold(rule),
    ),
  standbyPay: () => [run(8 * HOUR, 12 * HOUR, { kind: "standby" })],
  unitPay: ({ unit }) => [run(MORNING, FULL_DAY, { quantities: { [unit]: UNITS } })],
  percentPay: () => days(5, FULL_DAY),
};

const ordinaryDay = (rule) => [run(rule.minHours > 15 ? 0 : MORNING, matchingTime(rule, FULL_DAY))];

/** A second tier needs overtime to build on, so its example brings a weaker daily rule. */
function firstTier(rule) {
  if (rule.type !== "tierOT") return null;
  const pay =
    rule.multiplier == null
      ? { extraPerHourMinor: Math.floor(rule.extraPerHourMinor / 2) }
      : { multiplier: Math.floor((rule.multiplier + 1) * 5000) / 10_000 };
  return { type: "dailyOT", thresholdHours: Math.min(8, Math.floor(23 - rule.thresholdHours)), ...pay };
}

/**
 * `{ runs, firstTier, before, after }`: the example's shifts as runs of `{ start, end, count, … }` in UTC,
 * and its estimates without and with the rule, which stands alone and is always in force.
 */
export function ruleExample(edited, { job, rateMinor, today }) {
  const day = firstListedDay(edited, dayOf(today)) ?? dayOf(edited.dates.at(-1));
  const tags = edited.tag ? [edited.tag] : [];
  const runs = (RUNS[edited.type] ?? ordinaryDay)(edited, job).map(({ at, minutes, ...more }) => {
    const start = (day * DAY_MINUTES + at) * MINUTE_MS;
    return { start, end: start + minutes * MINUTE_MS, tags, breakMinutes: 0, ...more };
  });
  const shifts = runs.flatMap(({ count, ...shift }) =>
    Array.from({ length: count }, (_, index) => {
      const later = index * DAY_MINUTES * MINUTE_MS;
      return { ...shift, start: shift.start + later, end: shift.end + later };
    }),
  );

  const [firstDay, lastDay] = [shifts[0], shifts.at(-1)].map(({ start }) =>
    Math.floor(start / MINUTE_MS / DAY_MINUTES),
  );
  const start = dateOf(firstDay);
  const rule = { ...edited, enabled: true, from: null, to: null, cycleStart: edited.cycleDays && start };
  const helper = firstTier(rule);
  const estimate = (rules) =>
    estimatePeriods({
      job: {
        baseRateMinor: rateMinor,
        currency: job.currency,
        overtimeMinRateMinor: kindOf(rule) === "overtime" ? job.overtimeMinRateMinor : null,
        payFrequency: "monthly",
        anchorDate: start,
        timezone: "UTC",
      },
      settings: { weekStart: weekdayOfDay(firstDay) },
      rules: helper ? [helper, ...rules] : rules,
      shifts,
      periods: [{ start, end: dateOf(lastDay) }],
      explain: true,
    })[0];
  return { runs, firstTier: helper, before: estimate([]), after: estimate([rule]) };
}
