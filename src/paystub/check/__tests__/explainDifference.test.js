import { explainDifference } from "../..";
import { NIGHTS, WEEKENDS, WEEKLY_OVERTIME, inputOf, line, shiftOn } from "./support/stubs";

const causesOf = (details, stub) =>
  explainDifference({ ...inputOf(details), stub }).map(({ causes }) => causes);

const totals = (regularHours, otHours, grossMinor) => ({
  regularHours,
  otHours,
  totalHours: regularHours + otHours,
  grossMinor,
});

const days = (list, ...details) => list.map((day) => shiftOn(day, ...details));
const LONG_WEEK = { rules: [WEEKLY_OVERTIME], shifts: days([14, 15, 16, 17, 18], "08:00-18:00") };
const TWO_WEEKS = { job: { payFrequency: "biweekly" }, period: { start: "2026-12-13", end: "2026-12-26" } };

test.each([
  [
    "a missing shift, with all that fit equally",
    { shifts: [...days([14, 15]), shiftOn(16, "09:00-13:00")] },
    totals(12, 0, 24000),
    { kind: "shiftMissing", shiftIds: ["14", "15"] },
  ],
  [
    "a missing day of leave",
    { shifts: [shiftOn(14), shiftOn(15, "09:00-17:00", { kind: "leave" })] },
    totals(8, 0, 16000),
    { kind: "shiftMissing", shiftIds: ["15"] },
  ],
  [
    "a break off one shift",
    { shifts: [shiftOn(14), shiftOn(15, "09:00-17:30", { breakMinutes: 30 })] },
    totals(15.5, 0, 31000),
    { kind: "breakTaken", minutes: 30, all: false, shiftIds: ["14"] },
  ],
  [
    "a break off every shift",
    { shifts: days([14, 15, 16]) },
    totals(22.5, 0, 45000),
    { kind: "breakTaken", minutes: 30, all: true, shiftIds: ["14", "15", "16"] },
  ],
  [
    "rounded punches",
    { shifts: [shiftOn(14, "08:53-17:11")] },
    totals(8.25, 0, 16500),
    { kind: "punchesRounded", minutes: 15 },
  ],
  [
    "nights cut at both ends of the period",
    { shifts: [shiftOn(12, "22:00-02:00"), shiftOn(19, "21:00-05:00")] },
    totals(5, 0, 10000),
    { kind: "cutAtMidnight" },
  ],
  ["overtime as regular time", LONG_WEEK, totals(50, 0, 100000), { kind: "overtimeStraight" }],
  [
    "overtime over 80 hours",
    { ...LONG_WEEK, ...TWO_WEEKS, shifts: [...LONG_WEEK.shifts, ...days([21, 22, 23, 24])] },
    totals(80, 2, 166000),
    { kind: "overtimePerPeriod" },
  ],
  [
    "another first day of the week",
    { ...LONG_WEEK, shifts: [shiftOn(12, "08:00-12:00"), ...LONG_WEEK.shifts] },
    totals(36, 14, 114000),
    { kind: "weekStart", weekdays: [6] },
  ],
  [
    "overtime on the week's average",
    { rules: [WEEKLY_OVERTIME, WEEKENDS], shifts: days([13, 14, 15, 16, 17], "08:00-18:00") },
    totals(40, 10, 112200),
    { kind: "overtimeBase", base: "weekAverage" },
  ],
  [
    "a rule left out, in all its versions",
    {
      rules: [
        { ...NIGHTS, to: "2026-12-14" },
        { ...NIGHTS, id: "later", ruleId: "nights", from: "2026-12-15", extraPerHourMinor: 300 },
      ],
      shifts: days([14, 15], "22:00-06:00"),
    },
    totals(16, 0, 32000),
    { kind: "ruleMissing", ruleId: "nights" },
  ],
  [
    "the rate before the latest raise that has begun",
    {
      job: {
        rateChanges: [
          ["2026-01-01", 2100],
          ["2026-12-01", 2250],
          ["2027-06-01", 2400],
        ].map(([from, rateMinor]) => ({ from, rateMinor })),
      },
      shifts: [shiftOn(14)],
    },
    totals(8, 0, 16800),
    { kind: "oldRate", rateMinor: 2100 },
  ],
  [
    "the rate on a line",
    LONG_WEEK,
    { ...totals(40, 10, 104500), lines: [line("REG", 40, 1900, 76000), line("OT1", 10, 2850, 28500)] },
    { kind: "otherRate", rateMinor: 1900 },
  ],
  [
    "tips left out, whatever was cash or tipped out",
    { shifts: [shiftOn(14, "09:00-17:00", { tipsMinor: 4321, cashTipsMinor: 1000, tipOutMinor: 300 })] },
    totals(8, 0, 16000),
    { kind: "tipsMissing" },
  ],
  [
    "a shift's bonus",
    { shifts: [shiftOn(14, "09:00-17:00", { bonusMinor: 2500 })] },
    totals(8, 0, 16000),
    { kind: "bonusMissing", shiftIds: ["14"] },
  ],
  [
    "a bonus with no shift",
    { shifts: [shiftOn(14)], bonuses: [{ id: "gift", date: "2026-12-18", amountMinor: 7500 }] },
    { grossMinor: 16000 },
    { kind: "bonusMissing", bonusId: "gift" },
  ],
])("finds %s", (_, details, stub, cause) => {
  expect(causesOf(details, stub)[0]).toEqual([cause]);
});

test.each([
  [3, 1],
  [4, 0],
])("a gross that is %i minor units from a cause has %i explanations", (off, count) => {
  expect(
    causesOf({ shifts: [shiftOn(14), shiftOn(15, "09:00-12:00")] }, totals(8, 0, 16000 + off)),
  ).toHaveLength(count);
});

test("a stub that matches, or has no figures, needs no explanation", () => {
  expect(causesOf(LONG_WEEK, totals(40, 10, 110000))).toEqual([]);
  expect(causesOf(LONG_WEEK, { regularHours: null, grossMinor: null, lines: null })).toEqual([]);
});

test("plans, on-call time and banked hours are no part of a stub's hours", () => {
  const shifts = [
    ...days([13, 14, 15, 16], "08:00-18:00"),
    shiftOn(17, "08:00-11:00", { bankOvertime: true }),
    shiftOn(18, "08:00-20:00", { kind: "standby" }),
    shiftOn(19, "08:00-18:00", { status: "planned" }),
  ];
  expect(causesOf({ rules: [WEEKLY_OVERTIME], shifts }, totals(40, 0, 80000))).toEqual([]);
});

test("one cause comes before two, and no pair holds a cause that fits alone", () => {
  const found = causesOf({ shifts: days([14, 15, 16]) }, totals(23, 0, 46000));
  expect(found.map((causes) => causes.map(({ minutes }) => minutes))).toEqual([[60], [30, 30]]);
  const [first, second] = found[1];
  expect([...first.shiftIds].sort()).toEqual([...second.shiftIds].sort());
  expect(first.shiftIds[0]).not.toBe(second.shiftIds[0]);
});

test("a break off every shift reaches into the last period, when payroll's week starts there", () => {
  const details = { ...LONG_WEEK, shifts: [shiftOn(12, "08:00-12:00"), ...LONG_WEEK.shifts] };
  expect(causesOf(details, totals(37, 8, 98000))).toContainEqual([
    expect.objectContaining({ kind: "breakTaken", minutes: 60, all: true }),
    { kind: "weekStart", weekdays: [6] },
  ]);
});

test("rounding also reaches the part of a night that is cut into the period", () => {
  const shifts = [shiftOn(12, "22:00-06:07"), shiftOn(15, "09:00-17:03")];
  expect(causesOf({ shifts }, totals(14, 0, 28000))).toContainEqual([
    { kind: "cutAtMidnight" },
    { kind: "punchesRounded", minutes: 15 },
  ]);
});

describe("earnings lines", () => {
  // Nights and Weekends each pay 16.00 here.
  const details = { rules: [NIGHTS, WEEKENDS], shifts: [shiftOn(14, "22:00-06:00"), shiftOn(19)] };
  const regular = line("Regular", 16, 2000, 32000);
  const missingRules = (lines, job) =>
    causesOf({ ...details, job }, { ...totals(16, 0, 33600), lines }).map(([{ ruleId }]) => ruleId);

  test("tell apart what the totals can't, by a rule's name or a remembered label", () => {
    expect(missingRules(null)).toEqual(["nights", "weekends"]);
    expect(missingRules([regular, line("NIGHTS", 8, 200, 1600)])).toEqual(["weekends"]);
    expect(missingRules([regular, line("W.E.D.", 8, 200, 1600)])).toEqual(["nights", "weekends"]);
    expect(
      missingRules([regular, line("W.E.D.", 8, 200, 1600)], { stubLabels: { wed: "rule:weekends" } }),
    ).toEqual(["nights"]);
  });

  test.each([
    [
      "one for each week",
      [line("Wk 1", 8, 2000, 16000), line("Wk 2", 8, 2000, 16000), line("Nights", 8, 200, 1600)],
    ],
    ["a differential at its whole rate", [line("Regular", 8, 2000, 16000), line("Nights", 8, 2200, 17600)]],
    ["amounts alone", [line("Regular", null, null, 32000), line("Nights", null, null, 1600)]],
    ["only some of them", [line("Nights", 8, 200, null)]],
  ])("may be %s", (_, lines) => {
    expect(missingRules(lines)).toEqual(["weekends"]);
  });

  test("rule out an explanation that gives the totals but not the lines", () => {
    expect(missingRules([regular, line("Extra", 4, 400, 1600)])).toEqual([]);
  });
});
