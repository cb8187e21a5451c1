import { ruleDoubts } from "../../pay/ruleDoubts";
import { ruleWarnings } from "../ruleWarnings";

const weekly = { type: "weeklyOT", thresholdHours: 40, multiplier: 1.5 };
const nights = {
  type: "timeDiff",
  name: "Nights",
  windowStart: "22:00",
  windowEnd: "06:00",
  multiplier: 1.1,
};
const weekends = { type: "dayDiff", weekdays: [6, 0], extraPerHourMinor: 200 };
const christmas = { type: "dateDiff", yearly: [{ month: 12, day: 25 }], multiplier: 2 };
const onCall = { type: "standbyPay", perHourMinor: 400 };
const miles = { type: "unitPay", unit: "mile", perUnitMinor: 67 };
const tier = { type: "tierOT", thresholdHours: 2, multiplier: 2 };
const role = { type: "roleRate", tag: "Driver", rateMinor: 1000 };
const floor = { type: "wageFloor", rateMinor: 1500 };

/** The warnings for the last of the rules. */
function warningsFor(...terms) {
  const rules = terms.map((rule, order) => ({ ruleId: order, order, ...rule }));
  return ruleWarnings(ruleDoubts(rules.at(-1), rules, { payFrequency: "weekly" }, 2000));
}

test.each([
  [[nights, nights], /same as “Nights”, so it would be paid twice/],
  [[weekends, { ...weekends, weekdays: [0, 6] }], /paid twice/],
  [[nights, { ...nights, multiplier: 1.2 }], /both would be paid/],
  [[miles, { ...miles, unit: "Mile", perUnitMinor: 70 }], /both would be paid/],
  [[nights, { ...nights, windowStart: "15:00", windowEnd: "23:00" }], /between 22:00 and 23:00/],
  [[weekends, { ...weekends, weekdays: [0] }], /are paid on Sun/],
  [
    [christmas, { type: "dailyOT", thresholdHours: 0, dates: ["2026-12-25"], multiplier: 2 }],
    /on Dec 25, 2026/,
  ],
  [[weekly, { ...weekly, thresholdHours: 44 }], /never add anything/],
  [[weekly, { ...weekly, weekdays: [0] }], /never add anything/],
  [[onCall, { type: "standbyPay", shareOfRate: 0.125, weekdays: [0] }], /never add anything/],
  [[role, { ...role, rateMinor: 2500 }], /never add anything/],
  [
    [
      { type: "lengthRounding", minutes: 15 },
      { type: "lengthRounding", minutes: 30 },
    ],
    /never add anything/,
  ],
  [[weekly, { type: "dailyOT", thresholdHours: 8, multiplier: 1.25 }], /can lower the estimate/],
  [[{ ...nights, minHours: 9 }], /needs more hours/],
  [[{ type: "restDiff", thresholdHours: 1, multiplier: 2 }], /an hour or less/],
  [[{ type: "dateDiff", dates: ["2026-01-01"], from: "2026-02-01", multiplier: 2 }], /none of its days/],
  [[{ ...christmas, from: "2026-02-01", to: "2026-11-30" }], /none of its days/],
  [[onCall, { type: "standbyPay", perShiftMinor: 3000 }], /whichever is more/],
  [[tier], /add the overtime rule/],
  [[{ ...weekly, multiplier: 2 }, tier], /already pay as much/],
  [[floor], /already that high/],
  [[{ ...weekly, type: "periodOT", thresholdHours: 80 }], /counted over one week/],
])("a rule that can never pay, or doubles another, gets a warning: %#", (rules, warning) => {
  expect(warningsFor(...rules)).toEqual([expect.stringMatching(warning)]);
});

test.each([
  [[weekly, { ...weekly, thresholdHours: 60, multiplier: 2 }]],
  [[weekly, { ...weekly, multiplier: 2, weekdays: [0] }]],
  [[{ ...weekly, tag: "Ordered" }, weekly]],
  [
    [
      { ...weekly, to: "2026-06-01" },
      { ...weekly, from: "2026-06-02" },
    ],
  ],
  [[{ ...nights, enabled: false }, nights]],
  [
    [
      { ...nights, ruleId: "same" },
      { ...nights, ruleId: "same" },
    ],
  ],
  [[nights, { ...nights, windowStart: "14:00", windowEnd: "22:00" }]],
  [[weekly, nights, weekends, christmas]],
  [[christmas, { ...christmas, yearly: [{ month: 2, day: 29 }] }]],
  [[onCall, { ...onCall, perHourMinor: 500, weekdays: [0] }]],

  [[{ type: "standbyPay", perShiftMinor: 3000, tag: "Sleep-in" }, onCall]],
  [
    [
      { type: "percentPay", percent: 4 },
      { type: "percentPay", percent: 6 },
    ],
  ],
  [[weekly, tier]],
  [[role, floor]],
])("rules that work together get none: %#", (rules) => {
  expect(warningsFor(...rules)).toEqual([]);
});
