import { CASE_RULES } from "../../../test/caseRules";
import { RULE_TYPES } from "../../pay/rules/ruleTypes";
import { addDays } from "../../utils/calendar";
import { RULE, validateRule } from "../rule";
import { TERM_CHECKS } from "../ruleTerms";

const job = { currency: "USD", payFrequency: "weekly" };
const weekly = { type: "weeklyOT", thresholdHours: 40, multiplier: 1.5 };
const cycle = { ...weekly, type: "periodOT", cycleDays: 28, cycleStart: "2026-06-01" };
const split = { type: "splitDiff", perShiftMinor: 1300 };
const holiday = (entry) => ({ type: "dateDiff", yearly: [entry], multiplier: 2 });
const manyDates = Array.from({ length: 401 }, (_, days) => addDays("2026-01-01", days));

test("every field of every type has a check", () => {
  const fields = Object.values(RULE_TYPES).flatMap(({ terms, options, pays }) => [
    ...terms,
    ...options,
    ...pays,
  ]);
  expect([...new Set(fields)].sort()).toEqual(Object.keys(TERM_CHECKS).sort());
});

test("every rule of the worked cases is valid", () => {
  const refused = CASE_RULES.map(({ rule, job: own }) => [rule.id, validateRule(rule, own)]);
  expect(refused.filter(([, errors]) => Object.keys(errors).length > 0)).toEqual([]);
});

test.each([
  [{ ...weekly, multiplier: 1 }, "multiplier", /above 1/],
  [{ ...weekly, multiplier: 1.23456 }, "multiplier", /4 decimals/],
  [{ ...weekly, thresholdHours: 168 }, "thresholdHours", /A week has only 168 hours/],
  [{ ...weekly, thresholdHours: 0 }, "thresholdHours", /more than 0/],
  [{ ...weekly, type: "periodOT", thresholdHours: 200 }, "thresholdHours", /pay period has only 168/],
  [{ ...cycle, thresholdHours: 672 }, "thresholdHours", /cycle has only 672/],
  [{ ...cycle, cycleDays: 85 }, "cycleDays", /7 to 84/],
  [{ ...cycle, cycleDays: 1 }, "cycleDays", /7 to 84/],
  [{ ...weekly, multiplier: null }, "pay", /what this rule pays/],
  [{ ...split, perShiftHours: 1 }, "pay", /what this rule pays/],
  [{ ...split, perShiftMinor: 1300.5 }, "perShiftMinor", /more decimals/],
  [{ type: "dayDiff", weekdays: [], multiplier: 2 }, "weekdays", /at least one day/],
  [{ type: "dateDiff", multiplier: 2 }, "dates", /at least one date/],
  [{ type: "dateDiff", dates: manyDates, multiplier: 2 }, "dates", /up to 400 dates/],
  [holiday({ month: 2, day: 30 }), "yearly", /a day that the year has/],
  [holiday({ month: 11, weekday: 4, nth: 5 }), "yearly", /a day that the year has/],
  [{ type: "unitPay", unit: " ", perUnitMinor: 65.5 }, "unit", /what is counted/],
  [{ type: "unitPay", unit: "mile", perUnitMinor: 65.555 }, "perUnitMinor", /two more decimals/],
  [{ type: "percentPay", percent: 101 }, "percent", /100%/],
  [{ type: "standbyPay", shareOfRate: 0 }, "shareOfRate", /above 0/],
  [{ type: "punchRounding", minutes: 60 }, "minutes", /step/],
  [{ type: "constructor" }, "type", /kind of rule/],
])("a bad term is refused with its reason: %#", (rule, field, reason) => {
  expect(validateRule(rule, job)).toEqual({ [field]: expect.stringMatching(reason) });
});

test.each([
  [{ ...weekly, from: "2026-06-02", to: "2026-06-01" }, "to", /before the first/],
  [{ ...weekly, weekdays: [0], yearly: [{ month: 1, day: 1 }] }, "dates", /not both/],
  [{ ...cycle, cycleStart: null }, "cycleStart", /first day/],
  [{ ...cycle, cycleDays: null }, "cycleDays", /length/],
  [{ ...weekly, type: "dailyOT", thresholdHours: 23, marginMinutes: 60 }, "marginMinutes", /24 hours/],
  [
    {
      ...weekly,
      type: "consecutiveDayOT",
      thresholdHours: 0,
      dayNumber: 6,
      anyOrder: true,
      acrossWeeks: true,
    },
    "anyOrder",
    /within one week/,
  ],
  [{ type: "minimumPay", thresholdHours: 4, perDay: true, tag: "Call-back" }, "perDay", /tagged/],
  [{ ...split, exclusive: true }, "exclusive", /always added/],
  [{ ...split, notOnOvertime: true }, "notOnOvertime", /not paid by the hour/],
  [{ type: "splitDiff", multiplier: 2, oncePerDay: true }, "oncePerDay", /amount for each shift/],
  [{ type: "splitDiff", perShiftHours: 1, lessPayAboveMinor: 1300 }, "lessPayAboveMinor", /fixed amount/],
])("contradictory terms are refused beside one of them: %#", (rule, field, reason) => {
  expect(validateRule(rule, job)).toEqual({ [field]: expect.stringMatching(reason) });
});

test("a restore takes what only a form refuses, but not what can't be figured", () => {
  expect(RULE.faultOf({ type: "dateDiff", dates: manyDates, multiplier: 2 }, job)).toBeUndefined();
  expect(RULE.faultOf({ ...weekly, type: "periodOT", thresholdHours: 200 }, job)).toBeUndefined();
  expect(RULE.faultOf({ ...cycle, cycleStart: null }, job)).toBe("cycleStart");
});
