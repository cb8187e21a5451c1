import { CASE_RULES } from "../../../test/caseRules";
import { ruleExample } from "../ruleExamples";

const today = "2026-06-17";
const job = { currency: "USD", payFrequency: "monthly" };

const gainOf = (rule, terms = { job, rateMinor: 2000 }) => {
  const { before, after } = ruleExample(rule, { ...terms, today });
  return after.grossEstimate - before.grossEstimate;
};

test("the example shows every rule of the worked cases at work", () => {
  const idle = CASE_RULES.filter(
    ({ rule, job: own }) => gainOf(rule, { job: own, rateMinor: own.baseRateMinor || 2000 }) === 0,
  );
  expect(idle.map(({ rule }) => rule.id)).toEqual([]);
});

test.each([
  [{ type: "weeklyOT", thresholdHours: 40, multiplier: 1.5 }, 5000],
  [{ type: "standbyPay", perHourMinor: 400 }, 4800],
  [{ type: "splitDiff", perShiftMinor: 1300 }, 1300],
  [{ type: "unitPay", unit: "mile", perUnitMinor: 65.5 }, 1310],
  [{ type: "dateDiff", yearly: [{ month: 2, day: 29 }], multiplier: 1.5 }, 8000],
  [{ type: "dateDiff", dates: ["2020-01-01"], to: "2020-12-31", multiplier: 1.5 }, 8000],
  [{ type: "autoBreak", thresholdHours: 6, minutes: 30 }, -1000],
])("the example's difference is the rule's: %#", (rule, gain) => {
  expect(gainOf(rule)).toBe(gain);
});

test("the example is cut to the rule's own hours and options", () => {
  const differentials = [
    { type: "timeDiff", windowStart: "22:00", windowEnd: "06:00", weekdays: [5] },
    { type: "timeDiff", windowStart: "00:00", windowEnd: "05:00", weekdays: [1] },
    { type: "dayDiff", weekdays: [3] },
    { type: "splitDiff" },
    ...[8, 12, 36].map((thresholdHours) => ({ type: "restDiff", thresholdHours, overnightOnly: true })),
    ...[4, 10, 13.5].map((thresholdHours) => ({ type: "spreadDiff", thresholdHours })),
  ].flatMap((rule) =>
    [null, "majority", "start"].flatMap((coverage) =>
      [null, 4].map((minHours) => ({ ...rule, coverage, minHours })),
    ),
  );
  const overtime = [
    ...[0.5, 7.6, 12, 20].flatMap((thresholdHours) =>
      ["dailyOT", "rollingOT", "tierOT"].map((type) => ({ type, thresholdHours })),
    ),
    ...[5, 37.5, 60, 120].map((thresholdHours) => ({ type: "weeklyOT", thresholdHours })),
    ...[80, 173.33].map((thresholdHours) => ({ type: "periodOT", thresholdHours })),
    { type: "periodOT", thresholdHours: 480, cycleDays: 84, cycleStart: "2026-01-05" },
    { type: "consecutiveDayOT", dayNumber: 7, thresholdHours: 8 },
    { type: "dailyOT", thresholdHours: 8, marginMinutes: 150 },
  ].flatMap((rule) => [rule, { ...rule, weekdays: [2], tag: "Ordered" }]);
  const modes = ["nearest", "up", "down"];
  const rounding = modes.flatMap((startMode) => [
    { type: "lengthRounding", minutes: 5, mode: startMode },
    ...modes.map((endMode) => ({ type: "punchRounding", minutes: 6, startMode, endMode })),
  ]);
  const rules = [...[...differentials, ...overtime].map((rule) => ({ ...rule, multiplier: 2 })), ...rounding];
  expect(rules.filter((rule) => gainOf(rule) === 0)).toEqual([]);
});
