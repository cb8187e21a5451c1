import { at } from "../../../../test/storeHarness";
import { blankShift } from "../../../store/actions/shifts";
import { readShiftValues, toShiftValues } from "../shiftForm";
import { likelyEndDate, usualTimes } from "../timeValues";

const job = { timezone: "America/New_York", currency: "USD" };
const night = { start: at("2026-03-02 22:00"), end: at("2026-03-03 06:30"), breakMinutes: 30 };

function read(values) {
  const blank = blankShift("job");
  const initial = toShiftValues(blank, job, {
    times: usualTimes(night, job.timezone, at("2026-06-17 12:00")),
  });
  return readShiftValues({ ...initial, ...values }, { shift: blank, values: initial }, job);
}

const breaksAt = (...times) => ({ breaks: times.map((time) => ({ time, minutes: "20" })) });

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
  expect(read(breaksAt("02:00")).record.breaks).toEqual([{ start: at("2026-06-17 02:00"), minutes: 20 }]);
  expect(read(breaksAt("12:00")).errors).toEqual({
    "breaks.0.time": "The break must begin during the shift.",
  });
});

test("timed breaks are put in order and added up, and may not overlap", () => {
  const { breaks, breakMinutes } = read(breaksAt("02:00", "23:00")).record;
  expect([breaks[0].start, breakMinutes]).toEqual([at("2026-06-16 23:00"), 40]);
  expect(read(breaksAt("02:10", "02:00")).errors).toEqual({
    "breaks.0.time": "This begins during another break.",
  });
});

test("a tag for part of a night runs forward from its start", () => {
  const part = (from, until) => read({ timedTags: [{ tag: "Charge", from, until }] });
  expect(part("23:00", "06:30").record.timedTags).toEqual([
    { tag: "Charge", start: at("2026-06-16 23:00"), end: at("2026-06-17 06:30") },
  ]);
  expect(Object.keys(part("03:00", "23:00").errors)).toEqual(["timedTags.0.until"]);
});

test("time on call drops what only work has", () => {
  const { record, errors } = read({
    kind: "standby",
    ...breaksAt("02:00"),
    quantities: { mile: "4" },
    bankOvertime: true,
  });
  expect(errors).toEqual({});
  expect(record).toMatchObject({ breakMinutes: 0, breaks: [], quantities: {}, bankOvertime: false });
});

test("a shift with every field comes back unchanged", () => {
  const shift = {
    ...blankShift("job"),
    ...night,
    periodDate: "2026-03-02",
    breaks: [
      { start: at("2026-03-02 23:00"), minutes: 10 },
      { start: at("2026-03-03 03:00"), minutes: 20 },
    ],
    timedTags: [{ tag: "Charge", start: night.start, end: at("2026-03-03 01:00") }],
    tags: ["Driver"],
    quantities: { mile: 12.5 },
    rateMinor: 1834.56,
    tipOutMinor: 450,
    bankOvertime: true,
  };
  const values = toShiftValues(shift, job);
  expect(readShiftValues(values, { shift, values }, job)).toEqual({ record: shift, errors: {}, repeats: {} });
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
  expect(read({ kind: "leave", leaveHours }).errors.end).toEqual(reason && expect.stringMatching(reason));
});
