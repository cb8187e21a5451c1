import { allRecords, at, openStore } from "../../../test/storeHarness";
import { fixture, restore } from "../../../test/backups";

import { FIXTURE_TIME, FORMAT_1_RECORDS } from "../../../test/fixtures/format1Records";
import TANGLED from "../../../test/fixtures/format-1-tangled.json";
import USED from "../../../test/fixtures/format-1-used.json";
import { grossOn } from "../../../test/storeRecords";
import { estimatePeriods, periodContaining } from "../../pay";
import { optionsOn } from "../../pay/history";
import { statementsOf } from "../../pay/statements";
import { upgradeTables } from "../../records";
import { loadLedger } from "../queries/ledgers";

// Each was written by the first release after hundreds of random actions. The tangled one adds overlapping
// versions, past schedules, changes of zone and currency, shifts still to come and a running clock.
const HISTORIES = { "format-1-used": USED, "format-1-tangled": TANGLED };

const OPENERS = {
  database: (name, now) => openStore({ bytes: fixture(`${name}.db`), now }),
  async backup(name, now) {
    await openStore({ now });
    expect(await restore(fixture(`${name}.zip`), "yes")).toBe(true);
  },
};

const without = (fields) => (record) =>
  Object.fromEntries(Object.entries(record).filter(([field]) => !fields.includes(field)));

describe.each(Object.entries(OPENERS))("a format-1 %s", (_, open) => {
  test("keeps every field of every record, and its figures", async () => {
    await open("format-1", FIXTURE_TIME);
    const { shifts, clock, paystubs, ...unchanged } = FORMAT_1_RECORDS;
    const records = await allRecords();
    expect(records).toMatchObject({
      ...unchanged,
      shifts: shifts.map(without(["leave", "breakStart"])),
      paystubs: paystubs.map(without(["imageName"])),
      clock: [{ shiftId: "s6", breakStartedAt: clock[0].breakStartedAt }],
    });
    expect(records.shifts[2].breaks).toEqual([{ start: shifts[2].breakStart, minutes: 30 }]);
    expect(records.shifts.map(({ kind }) => kind)).toEqual(["work", "work", "work", "work", "leave", "work"]);

    // Closed at 20.00 an hour: 160 + 60 overtime + 15 of tips.
    expect(await grossOn({ id: "cafe" }, "2026-06-02")).toBe(23_500);
    expect(await grossOn({ id: "old" }, "2026-05-06")).toBe(10_000);
    // Hours 360 + 70 + leave 240, nights 22.50, charge 25, weekend 7, top-up 35, tips 5, bonuses 140, and
    // half of the week's average (477.50 ÷ 14 h, without the exclusive weekend pay) on 4 hours, 68.21.
    expect(await grossOn({ id: "ward" }, "2026-06-02")).toBe(97_271);
  });

  test.each(Object.entries(HISTORIES))(
    "(%s) has every period with the dates and gross that format 1 showed",
    async (name, history) => {
      await open(name, history.now);
      const records = await allRecords();
      for (const [table, count] of Object.entries(history.counts)) expect(records[table]).toHaveLength(count);
      for (const [jobId, periods] of Object.entries(history.periods)) {
        const [first, last] = [periods[0].split(" ")[0], periods.at(-1).split(" ")[1]];
        // The recorded figures leave out the run on the clock.
        const statements = statementsOf({ ...(await loadLedger(jobId, first, last)), clock: null });
        expect(statements.map(({ start, end, grossEstimate }) => `${start} ${end} ${grossEstimate}`)).toEqual(
          periods,
        );
      }
    },
  );

  test("makes plans of the shifts still to come, and keeps the clock running", async () => {
    await open("format-1-tangled", TANGLED.now);
    const { shifts, clock } = await allRecords();
    const withStatus = (wanted) => shifts.filter(({ status }) => status === wanted);
    expect(withStatus("planned")).toHaveLength(5);
    expect(withStatus("planned")).toEqual(shifts.filter(({ start }) => start > TANGLED.now));
    expect(withStatus("open")).toMatchObject([{ id: clock[0].shiftId }]);
  });
});

test("versions become one rule, and one that overlaps them a rule of its own", () => {
  const evenings = { jobId: "cafe", order: 3, enabled: true, type: "timeDiff" };
  const rules = [
    { ...evenings, id: "latest", from: "2026-06-14" },
    { ...evenings, id: "first", to: "2026-06-13" },
    { ...evenings, id: "overlapping", from: "2026-06-07", to: "2026-06-20" },
  ];
  const upgraded = upgradeTables({ rules }, 1, FIXTURE_TIME).rules;
  expect(upgraded.map(({ id, ruleId, order }) => [id, ruleId, order])).toEqual([
    ["latest", "latest", 0],
    ["first", "latest", 0],
    ["overlapping", "overlapping", 1],
  ]);
});

test("overtime rules stay ranked on the shift's own rate for the periods that format 1 had", () => {
  const [job] = FORMAT_1_RECORDS.jobs;
  const daily = { jobId: job.id, enabled: true, type: "dailyOT", thresholdHours: 8 };
  const { jobs, rules } = upgradeTables(
    {
      jobs: [{ ...job, baseRateMinor: 500, rateChanges: [], overtimeBase: null, overtimeMinRateMinor: 1200 }],
      rules: [
        { ...daily, id: "multiplied", order: 0, multiplier: 1.5 },
        { ...daily, id: "flat", order: 1, extraPerHourMinor: 400 },
      ],
      shifts: [],
    },
    1,
    FIXTURE_TIME,
  );
  const overtimePayOn = (date) => {
    const period = periodContaining(jobs[0], date);
    const shifts = [{ start: at(`${date} 08:00`), end: at(`${date} 18:00`) }];
    const terms = { job: optionsOn(jobs[0], period.start), rules, settings: { weekStart: 0 } };
    return estimatePeriods({ ...terms, shifts, periods: [period] })[0].otPay;
  };
  // Two hours at 5.00 + the flat 4.00, and later at 5.00 + half of the 12.00 minimum.
  expect(["2026-06-02", "2026-09-01"].map(overtimePayOn)).toEqual([1800, 2200]);
});
