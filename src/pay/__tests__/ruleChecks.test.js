import { RULE_TYPES } from "../rules/ruleTypes";
import { ruleWarnings } from "../../words/ruleWarnings";
import { RULE_WORDS, ruleSentence } from "../../words/ruleWords";
import { validateRule } from "../../records/rule";
import { validateShift } from "../../records/shift";

const job = { currency: "USD", payFrequency: "weekly" };
const weekly = { id: "weekly", order: 0, type: "weeklyOT", thresholdHours: 40, multiplier: 1.5 };
const nights = {
  id: "nights",
  order: 1,
  type: "timeDiff",
  windowStart: "22:00",
  windowEnd: "06:00",
  multiplier: 1.1,
};

test("every rule type has its wording", () => {
  expect(Object.keys(RULE_WORDS)).toEqual(Object.keys(RULE_TYPES));
});

test.each([
  [weekly, "After 40 h in a week, $30.00/h instead of $20.00/h."],
  [{ ...nights, weekdays: [0, 5] }, "For 22:00–06:00 starting on Fri and Sun, $2.00/h on top of $20.00/h."],
  [
    { type: "tagDiff", tag: "Lead", perShiftMinor: 2500, from: "2026-06-01" },
    "On shifts tagged “Lead”, $25.00 extra for each shift. From Jun 1, 2026.",
  ],
  [
    { type: "consecutiveDayOT", dayNumber: 7, thresholdHours: 0, extraPerHourMinor: 700 },
    "For every hour from the 7th day in a row within a week, $27.00/h instead of $20.00/h.",
  ],
  [{ type: "minimumPay", thresholdHours: 3 }, "A shift shorter than 3 h is paid as 3 h."],
])("a valid rule reads back with real amounts: %#", (rule, sentence) => {
  expect(validateRule(rule, job)).toEqual({});
  expect(ruleSentence(rule, job, 2000)).toBe(sentence);
});

test.each([
  [{ ...weekly, multiplier: 1 }, "multiplier", /above 1/],
  [{ ...weekly, multiplier: 1.23456 }, "multiplier", /4 decimals/],
  [{ ...weekly, thresholdHours: 168 }, "thresholdHours", /A week has only 168 hours/],
  [{ ...weekly, thresholdHours: 0 }, "thresholdHours", /more than 0/],
  [{ ...weekly, type: "periodOT", thresholdHours: 200 }, "thresholdHours", /pay period has only 168/],
  [{ ...weekly, from: "2026-06-02", to: "2026-06-01" }, "to", /before the first/],
  [{ ...weekly, multiplier: null }, "pay", /what this rule pays/],
  [
    { ...weekly, type: "dailyOT", thresholdHours: 0, weekdays: [0], dates: ["2026-06-01"] },
    "dates",
    /not both/,
  ],
  [{ type: "dayDiff", weekdays: [], multiplier: 2 }, "weekdays", /at least one day/],
  [{ type: "dateDiff", multiplier: 2 }, "dates", /at least one date/],
])("a bad rule is refused with its reason: %#", (rule, field, reason) => {
  expect(validateRule(rule, job)).toEqual({ [field]: expect.stringMatching(reason) });
});

test.each([
  [{ ...nights }, /same as .* paid twice/],
  [{ ...weekly, thresholdHours: 44 }, /never add anything/],
  [{ type: "dailyOT", thresholdHours: 8, multiplier: 1.25 }, /can lower the estimate/],
  [{ ...nights, minHours: 9 }, /more matching hours than its window/],
  [{ type: "dateDiff", dates: ["2026-01-01"], from: "2026-02-01", multiplier: 2 }, /none of its dates/],
])("a doubtful rule gets a warning: %#", (rule, warning) => {
  expect(ruleWarnings({ ...rule, id: "new" }, [weekly, nights], 2000)).toEqual([
    expect.stringMatching(warning),
  ]);
});

test("a higher tier, and a rule's own successor, get no warning", () => {
  expect(ruleWarnings({ ...weekly, id: "new", thresholdHours: 60, multiplier: 2 }, [weekly], 2000)).toEqual(
    [],
  );
  expect(
    ruleWarnings({ ...weekly, id: "new", from: "2026-06-02" }, [{ ...weekly, to: "2026-06-01" }], 2000),
  ).toEqual([]);
});

test.each([
  [{ end: 0 }, "end", /after the start/],
  [{ end: 1441 * 60_000 }, "end", /at most 24 paid hours/],
  [{ breakMinutes: 61 }, "breakMinutes", /longer than the shift/],
  [{ breakMinutes: 60 }, "breakMinutes", /no paid time/],
  [{ tipsMinor: -1 }, "tipsMinor", /negative/],
  [{ bonusMinor: 1e10 }, "bonusMinor", /\$99,999,999\.00/],
  [{ note: "x".repeat(201) }, "note", /200 characters/],
])("a shift past a limit is refused with its reason: %#", (fields, field, reason) => {
  const amounts = { tipsMinor: 0, cashTipsMinor: 0, bonusMinor: 0 };
  const hour = {
    start: 0,
    end: 3_600_000,
    periodDate: "2026-06-01",
    breakMinutes: 0,
    tags: [],
    note: "",
    ...amounts,
  };
  expect(validateShift({ ...hour, ...fields }, "USD")).toEqual({ [field]: expect.stringMatching(reason) });
});
