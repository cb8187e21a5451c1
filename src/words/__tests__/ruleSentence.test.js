import { CASE_RULES } from "../../../test/caseRules";
import { RULE_TYPES } from "../../pay/rules/ruleTypes";
import { RULE_KINDS } from "../ruleKinds";
import { ruleSentence } from "../ruleSentence";
import { ruleStanding } from "../ruleStanding";
import { ruleName } from "../ruleWords";

const job = { currency: "USD" };
const sundays = { type: "dailyOT", thresholdHours: 0, weekdays: [0], multiplier: 2 };

test("every type has a title", () => {
  expect(Object.keys(RULE_KINDS)).toEqual(Object.keys(RULE_TYPES));
});

test("every rule of the worked cases has a name and one sentence, with no term of the model", () => {
  expect(new Set(CASE_RULES.map(({ rule }) => rule.type)).size).toBe(Object.keys(RULE_TYPES).length);
  for (const { rule, job: own } of CASE_RULES) {
    const sentence = ruleSentence(rule, own, own.baseRateMinor);
    expect(sentence).toMatch(/^[A-Z].*\.$/);
    expect(`${ruleName(rule)} ${sentence}`).not.toMatch(
      /\. |undefined|null|false|NaN|stint|coverage|exclusive/,
    );
  }
});

test.each([
  [
    { type: "weeklyOT", thresholdHours: 40, multiplier: 1.5 },
    "Hours past 40 in a week pay $30.00/h instead of $20.00/h.",
  ],
  [sundays, "All hours on a shift that starts on Sun pay $40.00/h instead of $20.00/h."],
  [
    { type: "dateDiff", yearly: [{ month: 11, weekday: 4, nth: 4 }], multiplier: 1.5 },
    "Hours worked on the fourth Thursday of November each year pay $10.00/h on top of $20.00/h.",
  ],
  [
    { type: "splitDiff", perShiftMinor: 1300, lessPayAboveMinor: 1300, oncePerDay: true },
    "A split shift pays $13.00 extra, at most once a day, less what that day earns above $13.00/h.",
  ],
  [
    { type: "tagDiff", tag: "Charge", extraPerHourMinor: 275.25 },
    "Hours tagged “Charge” pay $2.7525/h on top of $20.00/h.",
  ],
  [
    { type: "minimumPay", thresholdHours: 3, tag: "Call-back", multiplier: 1.5 },
    "A shift tagged “Call-back” shorter than 3 h is topped up to 3 h at $30.00/h.",
  ],
  [
    { type: "punchRounding", minutes: 15, startMode: "up", endMode: "down" },
    "Start times round up in steps of 15 minutes and end times down in steps of 15 minutes.",
  ],
  [{ type: "standbyPay", shareOfRate: 0.125 }, "Time on call pays $2.50/h, which is 12.5% of $20.00/h."],
  [{ type: "unitPay", unit: "mile", perUnitMinor: 65.5 }, "Each mile pays $0.655."],
])("a rule reads back with real amounts: %#", (rule, sentence) => {
  expect(ruleSentence(rule, job, 2000)).toBe(sentence);
});

test("overtime on certain days follows the work day where a job cuts its days at a time", () => {
  expect(ruleSentence(sundays, { ...job, dayStartsAt: "07:00" }, 2000)).toMatch(
    /^All hours in a work day that begins on Sun pay/,
  );
});

test.each([
  [{ enabled: true }, null, null],
  [{ enabled: false }, null, "Off"],
  [{ enabled: false, from: "2026-06-14" }, null, "Off since Jun 14, 2026"],
  [{ enabled: true, from: "2026-07-01" }, null, "Starts on Jul 1, 2026"],
  [{ enabled: true, to: "2026-06-30" }, { enabled: false, from: "2026-07-01" }, "Off from Jul 1, 2026"],
  [{ enabled: true, to: "2026-06-30" }, { enabled: true, from: "2026-07-01" }, "Changes on Jul 1, 2026"],
  [{ enabled: true, to: "2026-06-13" }, null, "Ended on Jun 13, 2026"],
])("a rule says where it stands: %#", (version, next, words) => {
  expect(ruleStanding(version, next, "2026-06-17")).toBe(words);
});
