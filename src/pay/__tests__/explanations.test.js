import { PAY_CASES } from "../../../test/payCases";
import { estimatePeriods, periodContaining, timeBeforeOvertime } from "..";
import { describeLine } from "../../words/lineWords";
import { explainShift } from "../../words/shiftWords";

const HOUR = 3600;

const payCase = (id) => PAY_CASES.find((candidate) => candidate.id === id);

function explain(input) {
  const periods = [periodContaining(input.job, input.periodOf)];
  return estimatePeriods({ ...input, periods, explain: true })[0];
}

function wordsOfShift(id, index = 0) {
  const { stretches, differentials, notes } = explainShift(
    explain(payCase(id)).shifts.at(index),
    payCase(id).job,
  );
  return [...[...stretches, ...differentials].map(({ words }) => words), ...notes];
}

/** Works out a printed sum as someone with a calculator would. */
function calculatorAgrees(sum) {
  const [quantity, rate, pay] = sum.split(/ [×=] /).map((part) => part.replace(/[^\d.:]/g, ""));
  const amount = quantity.split(":").reduce((total, part, place) => total + part / 60 ** place, 0);
  const decimals = pay.split(".")[1]?.length ?? 0;
  return (amount * rate + 1e-9).toFixed(decimals) === pay;
}

test("every printed line works out on a calculator, also at awkward times and rates", () => {
  const awkward = PAY_CASES.map((it) => ({
    ...it,
    job: { ...it.job, baseRateMinor: it.job.baseRateMinor * 37 + 11 },
    shifts: it.shifts.map((shift, index) => ({ ...shift, end: shift.end - (index + 7) * 60_000 })),
  }));
  const sums = [...PAY_CASES, ...awkward].flatMap((it) =>
    explain(it).lines.map((line) => describeLine(line, it.job.currency).sum),
  );
  expect(sums.length).toBeGreaterThan(200);
  expect(sums.filter((sum) => !calculatorAgrees(sum))).toEqual([]);
});

test("a tipped wage's overtime rate shows the minimum that it is figured on", () => {
  expect(describeLine(explain(payCase("dol-tip-credit")).lines[1], "USD")).toEqual({
    title: "Over 40 h a week",
    sum: "10.00 h × $5.755 = $57.55",
    workings: ["Rate: $2.13 + 0.5 × $7.25 minimum overtime base = $5.755"],
  });
});

test("a line whose time × rate outgrows a double is still exact", () => {
  const { job, shifts, ...rest } = payCase("daily-overtime");
  const rules = [{ type: "dailyOT", thresholdHours: 0, multiplier: 9.9999 }];
  const { otPay } = explain({ ...rest, shifts, rules, job: { ...job, baseRateMinor: 999_994_500 + 1 } });
  expect(otPay).toBe(Number((999_994_501n * 99_999n * 10n + 5000n) / 10_000n));
});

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
  expect(wordsOfShift(id)).toEqual(words);
});

test.each([
  ["clocks-go-back", /clocks went back, so the shift is 60 minutes longer/],
  ["clocks-go-back", /EDT–.* EST regular/],
  ["punch-rounding", /Punches are rounded to \d+ minutes/],
  ["tt-auto-deduct-meal", /An automatic 60-minute break was taken off/],
  [
    "exclusive-tops-up-overtime",
    /16:00–18:00: “Sun differential” pays only what it exceeds “Over 8 h a day” by/,
  ],
  ["hundredths", /3:28 h is rounded to 3\.47 h/],
  ["leave", /counts toward no overtime/],
])("%s says what was assumed or adjusted", (id, note) => {
  expect(wordsOfShift(id)).toContainEqual(expect.stringMatching(note));
});

test("a top-up, an outbid differential and a missed one each get a note", () => {
  const input = payCase("daily-overtime");
  const rules = [
    ...input.rules,
    { type: "minimumPay", thresholdHours: 12 },
    {
      type: "timeDiff",
      name: "Late",
      windowStart: "16:00",
      windowEnd: "20:00",
      multiplier: 1.2,
      exclusive: true,
    },
    {
      type: "timeDiff",
      name: "Early",
      windowStart: "05:00",
      windowEnd: "09:00",
      multiplier: 1.2,
      minHours: 3,
    },
  ];
  expect(explainShift(explain({ ...input, rules }).shifts[0], input.job).notes).toEqual([
    "“12 h minimum” tops it up by 2.00 h, paid as a differential.",
    "16:00–18:00: “Late” is outbid by “Over 8 h a day”.",
    "“Early” is not paid: fewer than 3 h of the shift match it.",
  ]);
});

describe("five 9-hour days over a semimonthly edge", () => {
  const job = { ...payCase("plain-shift").job, payFrequency: "semimonthly" };
  const shifts = [15, 16, 17, 18, 19].map((day) => {
    const start = Date.parse(`2026-06-${day}T08:00-04:00`);
    return { start, end: start + 9 * HOUR * 1000 };
  });
  const rules = [
    { type: "weeklyOT", thresholdHours: 40, multiplier: 1.5 },
    { type: "dailyOT", thresholdHours: 12, multiplier: 1.5 },
  ];
  const input = { job, rules, shifts, settings: { weekStart: 1 }, periodOf: "2026-06-16" };

  test("the week shows the hours carried in", () => {
    const [week] = explain(input).weeks;
    expect(week).toMatchObject({
      start: "2026-06-15",
      threshold: 40 * HOUR,
      counted: 45 * HOUR,
      carriedIn: 9 * HOUR,
    });
    expect(week.days[0]).toMatchObject({ otherPeriod: 9 * HOUR, regular: 0 });
    expect(week.days[4]).toMatchObject({ regular: 4 * HOUR, overtime: 5 * HOUR });
  });

  test("the time left before overtime leaves planned shifts out", () => {
    const period = periodContaining(job, input.periodOf);
    expect(timeBeforeOvertime({ ...input, period }, Date.parse("2026-06-17T20:00-04:00"))).toEqual([
      { span: "day", seconds: 3 * HOUR },
      { span: "week", seconds: 13 * HOUR },
    ]);
  });
});
