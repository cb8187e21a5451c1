import { datesNeededFor, estimatePeriods, timeBeforeOvertime } from "..";
import { countNotes, sharedWeekNotes } from "../../words/weekWords";
import { HOUR, at, explained, inputWith, jobWith, payCase, shiftsAt } from "./support/examples";

const weekly = { type: "weeklyOT", thresholdHours: 40, multiplier: 1.5 };
const daily = { type: "dailyOT", thresholdHours: 8, multiplier: 1.5 };
const tenHoursOn = (...days) => shiftsAt(...days.map((day) => `${day} 08:00-18:00`));

describe("a week that two periods share", () => {
  const input = {
    job: jobWith({ payFrequency: "semimonthly" }),
    rules: [weekly],
    shifts: tenHoursOn("07-13", "07-14", "07-15", "07-16", "07-17"),
  };
  const count = "Weekly count: 50.00 h of 40.00 h, 10.00 h over.";

  test.each([
    ["2026-07-01", "30.00 h in this period and 20.00 h (10.00 h of it overtime) in a later period"],
    ["2026-07-16", "30.00 h in an earlier period and 20.00 h (10.00 h of it overtime) in this period"],
  ])("is counted whole from %s, and says where each part is paid", (periodOf, parts) => {
    expect(sharedWeekNotes(explained({ ...input, periodOf }))).toEqual([
      `The week of Jul 13 – 19, 2026 is paid as ${parts}. ${count}`,
    ]);
  });
});

test("a cycle says how much of its count an earlier period paid", () => {
  expect(sharedWeekNotes(explained(payCase("cycle-of-28-days")))).toEqual([
    expect.stringMatching(
      /cycle of Jun 1 – 28.*84.00 h in an earlier period.*168.00 h of 165.00 h, 3.00 h over/,
    ),
  ]);
});

test("a count keeps its threshold when its rule ends before the week or the period does", () => {
  const rules = [
    { ...weekly, to: "2026-06-03" },
    { type: "periodOT", thresholdHours: 15, multiplier: 1.5, to: "2026-06-03" },
  ];
  const { weeks, longCounts } = explained({ rules, shifts: tenHoursOn("06-01", "06-02") });
  expect(weeks).toMatchObject([{ threshold: 40 * HOUR }]);
  expect(longCounts).toMatchObject([{ span: "period", threshold: 15 * HOUR, counted: 20 * HOUR }]);
  expect(countNotes(longCounts[0])).toEqual([expect.stringContaining("ends on Jun 3, 2026")]);
});

test("a cycle counts what the period before paid as period overtime, though that period was not asked for", () => {
  const rules = [
    daily,
    { type: "periodOT", thresholdHours: 8, multiplier: 2 },
    { type: "periodOT", thresholdHours: 10, multiplier: 3, cycleDays: 14, cycleStart: "2026-06-01" },
  ];
  const shifts = [...tenHoursOn("06-01"), ...shiftsAt("06-08 08:00-10:00")];
  expect(explained({ rules, shifts, periodOf: "2026-06-08" })).toMatchObject({
    regularHours: 0,
    otPay: 12000,
  });
});

test("a long cycle needs the shifts of all of it, and of the week in which it starts", () => {
  const rules = [
    { type: "periodOT", thresholdHours: 480, multiplier: 1.5, cycleDays: 84, cycleStart: "2026-06-03" },
  ];
  const { start, end } = datesNeededFor({ start: "2026-08-24", end: "2026-08-30" }, rules);
  expect(start <= "2026-05-28" && end >= "2026-11-17").toBe(true);
  expect(datesNeededFor({ start: "2026-06-16", end: "2026-06-22" }, [weekly])).toEqual({
    start: "2026-06-01",
    end: "2026-07-07",
  });
});

test("a job can keep ranking its overtime rules on the shift's own rate", () => {
  const { job, ...input } = payCase("min-rate-picks-the-rule");
  const otPayOf = (fields) => estimatePeriods(inputWith({ ...input, job: { ...job, ...fields } }))[0].otPay;
  expect([otPayOf({}), otPayOf({ overtimeRankedOnOwnRate: true })]).toEqual([2878, 2065]);
});

test("a line whose time × rate outgrows a double is still exact", () => {
  const rules = [{ type: "dailyOT", thresholdHours: 0, multiplier: 9.9999 }];
  const { otPay } = explained({
    shifts: tenHoursOn("06-01"),
    rules,
    job: jobWith({ baseRateMinor: 999_994_501 }),
  });
  expect(otPay).toBe(Number((999_994_501n * 99_999n * 10n + 5000n) / 10_000n));
});

describe("the hours left before overtime", () => {
  const hoursLeft = (fields, now) =>
    Object.fromEntries(
      timeBeforeOvertime(inputWith(fields), at(now)).map(({ span, seconds }) => [span, seconds / HOUR]),
    );

  test("leave out later shifts, and daily overtime from the week", () => {
    const shifts = tenHoursOn("06-01", "06-02", "06-03");
    expect(timeBeforeOvertime(inputWith({ rules: [daily, weekly], shifts }), at("06-02 20:00"))).toEqual([
      { span: "day", seconds: 0, counted: 10 * HOUR, threshold: 8 * HOUR },
      { span: "week", seconds: 24 * HOUR, counted: 16 * HOUR, threshold: 40 * HOUR },
    ]);
  });

  test("stay on the day and week of a night that is under way", () => {
    const input = { rules: [daily, weekly], shifts: shiftsAt("06-07 22:00-03:00") };
    expect(hoursLeft(input, "06-08 03:00")).toEqual({ day: 3, week: 35 });
  });

  test("count leave later in the week where leave counts, and never time on call", () => {
    const shifts = shiftsAt(
      ["06-01 08:00-18:00", { kind: "standby" }],
      ["06-05 09:00-17:00", { kind: "leave" }],
    );
    expect(hoursLeft({ rules: [weekly], shifts }, "06-02 12:00")).toEqual({ week: 40 });
    expect(
      hoursLeft({ rules: [weekly], shifts, job: jobWith({ leaveCounts: true }) }, "06-02 12:00"),
    ).toEqual({ week: 32 });
  });

  test("follow a run of 24 hours until it closes, and a cycle across periods", () => {
    const rules = [
      { type: "rollingOT", thresholdHours: 12, multiplier: 1.5 },
      { type: "periodOT", thresholdHours: 160, multiplier: 1.5, cycleDays: 28, cycleStart: "2026-05-18" },
    ];
    const input = { rules, shifts: tenHoursOn("05-17", "05-20", "06-01") };
    expect(hoursLeft(input, "06-02 07:59")).toEqual({ rolling: 2, cycle: 140 });
    expect(hoursLeft(input, "06-02 08:00")).toEqual({ rolling: 12, cycle: 140 });
  });

  test("include a margin, and pass over tiers and rules for other days or tags", () => {
    const rules = [
      { ...daily, marginMinutes: 30 },
      { ...daily, thresholdHours: 4, tag: "Ordered" },
      { ...weekly, weekdays: [0] },
      { type: "tierOT", thresholdHours: 2, multiplier: 2 },
    ];
    expect(hoursLeft({ rules, shifts: shiftsAt("06-01 08:00-11:00") }, "06-01 12:00")).toEqual({ day: 5.5 });
    expect(
      hoursLeft({ rules, shifts: shiftsAt(["06-01 08:00-11:00", { tags: ["Ordered"] }]) }, "06-01 11:00"),
    ).toEqual({ day: 1 });
  });
});
