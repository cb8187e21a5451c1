import { at } from "../../../../test/storeHarness";
import { blankShift } from "../../../store/actions/shifts";
import { likelyEndDate, readShiftValues, toShiftValues, usualTimes } from "../shiftForm";

const job = { timezone: "America/New_York", currency: "USD" };
const night = { start: at("2026-03-02 22:00"), end: at("2026-03-03 06:30"), breakMinutes: 30 };

function read(values) {
  const blank = blankShift("job");
  const initial = toShiftValues(blank, job, usualTimes(night, job.timezone, at("2026-06-17 12:00")));
  return readShiftValues({ ...initial, ...values }, blank, job);
}

test.each([
  ["2026-06-17 21:59", "2026-06-16", "2026-06-17"],
  ["2026-06-17 22:00", "2026-06-17", "2026-06-18"],
])(
  "at %s a new shift repeats the last one from %s, across a change of the clocks",
  (now, startDate, endDate) => {
    const times = { startDate, startTime: "22:00", endDate, endTime: "06:30", breakMinutes: "30" };
    expect(usualTimes(night, job.timezone, at(now))).toEqual(times);
  },
);

test("a break after midnight falls on the second day, and one outside the shift is refused", () => {
  expect(read({ breakStart: "02:00" }).record.breakStart).toBe(at("2026-06-17 02:00"));
  expect(read({ breakStart: "12:00" }).errors).toEqual({
    breakStart: "The break must begin during the shift.",
  });
});

test("a repeated time has no instant until one is picked", () => {
  const values = { startDate: "2026-10-31", endDate: "2026-11-01", endTime: "01:30" };
  const { errors, repeats } = read(values);
  expect(errors.end).toMatch("happens twice");
  expect(read({ ...values, endPick: repeats.end[1] }).record.end).toBe(Date.parse("2026-11-01T01:30-05:00"));
});

test("half-typed dates and times are errors, not crashes", () => {
  expect(read({ startDate: null, endTime: null }).errors).toMatchObject({
    start: "Choose a date.",
    end: "Choose a time.",
  });
  expect(read({ startDate: "0202-06-16" }).errors.start).toMatch("2000 to 2099");
  expect(likelyEndDate({ startDate: null, startTime: "09:00", endTime: "17:00" })).toBeNull();
});

test.each([
  ["7.6", undefined],
  ["7:20", undefined],
  ["7.33", /whole minutes/],
  ["25", /at most 24/],
  ["", /Enter the hours/],
])("leave of “%s” hours", (leaveHours, reason) => {
  expect(read({ leave: true, leaveHours }).errors.end).toEqual(reason && expect.stringMatching(reason));
});
