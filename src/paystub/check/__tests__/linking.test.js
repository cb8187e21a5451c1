import { bestOverlap, otherDatesOf, paidOn, scheduleFor } from "../linking";

const WEEKS = [
  { start: "2026-06-07", end: "2026-06-13" },
  { start: "2026-06-14", end: "2026-06-20" },
];

test.each([
  ["the same dates", "2026-06-14", "2026-06-20", WEEKS[1]],
  ["dates a day late", "2026-06-08", "2026-06-14", WEEKS[0]],
  ["a single day", "2026-06-14", "2026-06-14", WEEKS[1]],
  ["only an end, a day into the next period", null, "2026-06-14", WEEKS[0]],
  ["only a start, a day early", "2026-06-13", null, WEEKS[1]],
  ["two periods equally", "2026-06-07", "2026-06-20", null],
  ["dates elsewhere", "2025-06-07", "2025-06-13", null],
  ["dates the wrong way round", "2026-06-13", "2026-06-07", null],
  ["no dates", null, null, null],
])("a stub with %s", (_, periodStart, periodEnd, expected) => {
  const best = bestOverlap({ periodStart, periodEnd }, WEEKS);
  expect(best?.isSure ? best.period : null).toBe(expected);
});

test.each([
  ["on its payday", { daysAfter: 6 }, "2026-06-19", { period: WEEKS[0], isSure: true }],
  ["a day early for a holiday", { daysAfter: 13 }, "2026-06-25", { period: WEEKS[0], isSure: true }],
  ["far from any payday", { daysAfter: 6 }, "2026-07-10", { period: WEEKS[1], isSure: false }],
  ["on a payday that pays both", { monthDays: [25] }, "2026-06-25", { period: WEEKS[1], isSure: false }],
  ["at a job with no payday", null, "2026-06-19", { period: WEEKS[0], isSure: false }],
  ["before any period has ended", null, "2026-06-08", null],
])("a stub paid %s", (_, payday, payDate, expected) => {
  expect(paidOn(payDate, { payday }, WEEKS)).toEqual(expected);
});

const printed = (start, end) => ({ periodStart: start && `2026-${start}`, periodEnd: end && `2026-${end}` });

test.each([
  ["the period's dates", [printed("06-07", "06-13")], null],
  ["those and a bonus run", [printed("06-07", "06-13"), printed("06-20", "06-20")], null],
  ["half of it each", [printed("06-07", "06-09"), printed("06-10", "06-13")], null],
  ["no dates", [printed(null, null)], null],
  ["another end", [printed(null, "06-14")], printed(null, "06-14")],
  ["only half of it", [printed("06-07", "06-09")], printed("06-07", "06-09")],
])("the other dates of stubs with %s", (_, stubs, expected) => {
  expect(otherDatesOf(stubs, WEEKS[0])).toEqual(expected);
});

test.each([
  [printed("06-09", "06-15"), "weekly", "2026-06-09"],
  [printed("06-09", "06-16"), "weekly", "2026-06-09"],
  [printed(null, "06-15"), "weekly", "2026-06-16"],
  [printed("06-08", null), "weekly", "2026-06-08"],
  [printed("06-01", "06-14"), "biweekly", "2026-06-01"],
  [printed("06-01", "06-15"), "semimonthly", "2026-06-01"],
  [printed("06-01", "06-28"), "fourWeekly", "2026-06-01"],
  [printed("05-26", "06-25"), "monthly", "2026-05-26"],
  [printed("06-07", "06-14"), undefined, undefined],
  [printed("06-08", "06-10"), undefined, undefined],
])("the schedule for %j is %s", (dates, payFrequency, anchorDate) => {
  expect({ ...scheduleFor(dates, { payFrequency: "weekly" }, WEEKS[0]) }).toEqual({
    payFrequency,
    anchorDate,
  });
});
