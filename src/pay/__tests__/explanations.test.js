import { describeLine } from "../../words/lineWords";
import { explainShift } from "../../words/shiftWords";
import { explained, jobWith, payCase, shiftsAt } from "./support/examples";

function storyOf(input, index = 0) {
  const { stretches, differentials, notes } = explainShift(
    explained(input).shifts.at(index),
    input.job ?? jobWith(),
  );
  return [...[...stretches, ...differentials].map(({ words }) => words), ...notes];
}

/** Every word that is said of a worked case: its lines' sums and workings, and its shifts' stories. */
function allWordsOf(id) {
  const input = payCase(id);
  const { lines, shifts } = explained(input);
  const described = lines.map((line) => describeLine(line, input.job.currency));
  return [
    ...described.flatMap(({ sum, workings }) => [sum, ...workings]),
    ...shifts.flatMap((_, index) => storyOf(input, index)),
  ];
}

test.each([
  ["daily-overtime", ["08:00–16:00 regular", "16:00–18:00 overtime: past 8 h that day"]],
  [
    "plain-shift",
    [
      "09:00–13:00 regular",
      "13:00–13:30 unpaid break",
      "13:30–17:30 regular",
      "No break time was entered, so it is placed mid-shift.",
    ],
  ],
])("%s reads in order", (id, words) => {
  expect(storyOf(payCase(id))).toEqual(words);
});

test.each([
  ["dol-tip-credit", "Rate: $2.13 + 0.5 × $7.25 minimum overtime base = $5.755"],
  ["four-decimal-rate", "40.00 h × $18.3456 = $733.82"],
  ["standby-in-overtime-week", "12.00 h × $4.00 = $48.00"],
  ["ctas-on-call-in-average", "($352.00 for the hours + $25.00 on call) ÷ 44.00 h = $8.5682"],
  ["flat-sleep-in", "1 shift × £30.00 = £30.00"],
  ["cfr-778.221-call-back", "1.00 h × $7.50 = $7.50"],
  ["ca-split-shift-offset", "$13.00 − $12.00 earned that date above $13.00/h = $1.00"],
  ["ca-meal-once-a-day", "1.00 h of pay for the shift, past 5 h without a 30-minute break"],
  ["miles-and-stops", "40.05 × $0.655/mile = $26.23"],
  ["uk-rolled-up-holiday-pay", "£800.00 × 12.07% = £96.56"],
  [
    "tips-short-of-minimum",
    "$290.00 for 40.00 h at the minimum rate − $100.00 for the hours − $100.00 tips = $90.00",
  ],
  ["banked-overtime-keeps-night-pay", "hours worked, not time off earned"],
  ["cycle-of-28-days", "overtime: past 165 h in its 28-day cycle"],
  ["tier-on-weekly-overtime", "overtime: past 2 h of overtime that day"],
  ["rolling-quick-return", "overtime: past 8 h within 24 hours"],
  ["au-retail-short-rest", "after 11 h 30 min of rest"],
  ["role-rate-order", "Paid at the rate for “Clerk”, $19.50/h."],
  ["tip-out", "$25.00 of tip-out comes off the tips, but not off the paycheck."],
  ["two-timed-breaks", "23:00–23:30 unpaid break"],
  ["gradual-breaks", "10 of the automatic break's 30 minutes were taken off."],
  ["length-up-to-the-hour", "counts as 6 h, ending at 15:30."],
  ["clocks-go-back", "clocks went back, so the shift is 60 minutes longer"],
  ["clocks-go-back", " EST regular"],
  ["punch-rounding", "08:53–17:07 counts as 09:00–17:00"],
  ["tt-auto-deduct-meal", "An automatic 60-minute break was taken off"],
  ["exclusive-tops-up-overtime", "pays only what it exceeds “Over 8 h a day” by"],
  ["hundredths", "3:28 h is rounded to 3.47 h"],
  ["leave", "counts toward no overtime"],
  ["leave-later-in-week-counts", "it counts toward weekly and longer overtime"],
  ["meal-with-untimed-break", "has no time entered"],
  ["margin-boundary", "the day is 30 min over 7 h, and it needs more than 30 min"],
  ["split-once-a-day", "an earlier shift of this date has earned it"],
  ["sunday-rate-not-on-overtime", "is not paid on overtime"],
  ["two-minimums-on-one-shift", "pays at least as much"],
  ["floor-week-by-week", "at the minimum rate."],
])("%s says “%s”", (id, words) => {
  expect(allWordsOf(id)).toContainEqual(expect.stringContaining(words));
});

test.each([
  [
    { type: "restDiff", thresholdHours: 11 },
    ["06-01 12:00-20:00", "06-02 07:10-12:00"],
    "the shift came after 11 h 10 min of rest, and it needs less than 11 h",
  ],
  [
    { type: "restDiff", thresholdHours: 11, overnightOnly: true },
    ["06-01 08:00-12:00", "06-01 16:00-18:00"],
    "the 4 h of rest came between two shifts of one date",
  ],
  [
    { type: "splitDiff" },
    ["06-01 08:00-12:00", "06-01 13:00-18:00"],
    "the gap before this shift was 1 h, and it needs more than 1 h",
  ],
  [
    { type: "splitDiff" },
    ["06-01 05:00-08:00", "06-01 18:00-20:00"],
    "the gap before this shift was 10 h, and it needs less than 10 h",
  ],
  [
    { type: "spreadDiff", thresholdHours: 10 },
    ["06-01 08:00-12:00", "06-01 15:00-17:45"],
    "the day spans 9 h 45 min from its first start, and it needs more than 10 h",
  ],
  [
    { type: "mealDiff", thresholdHours: 5, minutes: 30 },
    ["06-01 08:00-13:00"],
    "the longest stretch without a break was 5 h, and it needs more than 5 h",
  ],
  [
    { type: "timeDiff", windowStart: "05:00", windowEnd: "09:00", minHours: 3 },
    ["06-01 08:00-16:00"],
    "it matches 1 h of the shift, and needs 3 h",
  ],
])("a rule that nearly applied says why it did not: %#", (rule, times, reason) => {
  const input = { rules: [{ ...rule, name: "Extra", multiplier: 1.5 }], shifts: shiftsAt(...times) };
  expect(storyOf(input, -1).at(-1)).toBe(`“Extra” is not paid: ${reason}.`);
});

test("a rule that was far from applying is not mentioned", () => {
  const rules = [
    { type: "restDiff", thresholdHours: 11, multiplier: 1.5 },
    { type: "splitDiff", perShiftMinor: 1000 },
  ];
  expect(storyOf({ rules, shifts: shiftsAt("06-01 09:00-17:00", "06-02 09:00-17:00") }, -1)).toEqual([
    "09:00–17:00 regular",
  ]);
});

test("an on-call entry shows the work within it, and says when no rule pays it", () => {
  const shifts = shiftsAt(["06-01 18:00-06:00", { kind: "standby" }], "06-01 22:00-23:00");
  expect(storyOf({ shifts }).slice(0, 4)).toEqual([
    "18:00–22:00 on call, unpaid",
    "22:00–23:00 worked, and paid as its own shift",
    "23:00–06:00 on call, unpaid",
    "This job has no on-call rule for this date, so this time pays nothing.",
  ]);
  const rules = [{ type: "standbyPay", perHourMinor: 300, weekdays: [6] }];
  expect(storyOf({ shifts, rules })).toContainEqual(
    expect.stringMatching(/^No on-call rule covers these days/),
  );
});
