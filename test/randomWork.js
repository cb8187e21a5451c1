// Random rules and shifts of the kind that users enter, for seeded runs on the store.
import { shiftOn } from "./storeRecords";

import { MINUTE_MS, clockOfMinute } from "../src/utils/calendar";
import { seededRandom } from "./seededRandom";

export const FREQUENCIES = ["weekly", "biweekly", "fourWeekly", "semimonthly", "monthly"];
export const ZONES = ["America/New_York", "America/Los_Angeles", "Europe/London", "Pacific/Auckland"];
export const OVERTIME_BASES = [null, "withDifferentials", "weekAverage", "periodAverage"];

export function createDice(seed) {
  const random = seededRandom(seed);
  const between = (least, most) => least + Math.floor(random() * (most - least + 1));
  return {
    between,
    chance: (share) => random() < share,
    pick: (items) => items[between(0, items.length - 1)],
    /** One of `[weight, item]`. */
    pickWeighted(entries) {
      let roll = random() * entries.reduce((sum, [weight]) => sum + weight, 0);
      return entries.find(([weight]) => (roll -= weight) < 0)[1];
    },
  };
}

export function randomRule({ between, pick }) {
  const multiplier = pick([1.1, 1.3333, 1.5, 2]);
  return pick([
    { type: "dailyOT", thresholdHours: pick([6, 7.33, 8]), multiplier },
    { type: "weeklyOT", thresholdHours: between(15, 40), multiplier },
    { type: "periodOT", thresholdHours: between(20, 80), multiplier },
    {
      type: "periodOT",
      thresholdHours: between(40, 120),
      multiplier,
      cycleDays: 56,
      cycleStart: "2026-01-07",
    },
    { type: "percentPay", percent: 12.07 },
    { type: "consecutiveDayOT", dayNumber: between(2, 7), thresholdHours: 0, acrossWeeks: true, multiplier },
    { type: "timeDiff", windowStart: "18:00", windowEnd: "06:00", extraPerHourMinor: between(1, 400) },
    { type: "dayDiff", weekdays: [0, 6], multiplier, exclusive: true },
    { type: "minimumPay", thresholdHours: 4 },
    { type: "punchRounding", minutes: 15 },
    { type: "autoBreak", thresholdHours: 6, minutes: 30 },
  ]);
}

export function randomShift({ between, chance }, job, date) {
  const amounts = { tipsMinor: between(0, 5000), bonusMinor: chance(0.2) ? between(1, 9000) : 0 };
  if (chance(0.08)) return shiftOn(job, date, "00:00-07:30", { kind: "leave", ...amounts });
  const startTime = clockOfMinute(between(240, 1439));
  const shift = shiftOn(job, date, `${startTime}-23:59`, { breakMinutes: between(0, 45), ...amounts });
  return { ...shift, end: shift.start + between(60, 780) * MINUTE_MS };
}
