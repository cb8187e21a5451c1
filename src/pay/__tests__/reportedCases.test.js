import { periodContaining } from "..";
import { at, explained, jobWith, shiftsAt } from "./support/examples";

test("each of two breaks comes off the hours in which it was taken", () => {
  const breaks = ["06-01 18:00", "06-01 23:00"].map((time) => ({ start: at(time), minutes: 30 }));
  const { lines, grossEstimate } = explained({
    rules: [{ type: "timeDiff", windowStart: "22:00", windowEnd: "06:00", extraPerHourMinor: 200 }],
    shifts: shiftsAt(["06-01 16:00-01:00", { breakMinutes: 60, breaks }]),
  });
  expect([lines[1].seconds / 3600, grossEstimate]).toEqual([2.5, 16500]);
});

test("a rate with four decimals is kept exactly", () => {
  const shifts = shiftsAt(...[1, 2, 3, 4, 5].map((day) => `06-0${day} 09:00-17:00`));
  expect(explained({ job: jobWith({ baseRateMinor: 1834.56 }), shifts }).grossEstimate).toBe(73382);
});

test("with a gradual automatic break, a longer shift never pays less", () => {
  const rules = [{ type: "autoBreak", thresholdHours: 6, minutes: 30, gradual: true }];
  const payUntil = (end) => explained({ rules, shifts: shiftsAt(`06-01 08:00-${end}`) }).grossEstimate;
  expect(["14:00", "14:10", "14:30", "14:45"].map(payUntil)).toEqual([12000, 12000, 12000, 12500]);
});

test("a job can be paid every four weeks", () => {
  expect(periodContaining(jobWith({ payFrequency: "fourWeekly" }), "2026-05-31")).toEqual({
    start: "2026-05-04",
    end: "2026-05-31",
  });
});
