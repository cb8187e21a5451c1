import { allRecords, openStore } from "../../../test/storeHarness";
import { fixture, restore } from "../../../test/backups";

import { FIXTURE_TIME, FORMAT_1_RECORDS } from "../../../test/fixtures/format1Records";
import USED from "../../../test/fixtures/format-1-used.json";
import { grossOn } from "../../../test/storeRecords";
import { statementsOf } from "../../pay/statements";
import { upgradeTables } from "../../records";
import { loadLedger } from "../queries/ledgers";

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

  test("after 600 random actions, has every period with the dates and gross that format 1 showed", async () => {
    await open("format-1-used", USED.now);
    const records = await allRecords();
    for (const [table, count] of Object.entries(USED.counts)) expect(records[table]).toHaveLength(count);
    for (const [jobId, periods] of Object.entries(USED.periods)) {
      const [first, last] = [periods[0].split(" ")[0], periods.at(-1).split(" ")[1]];
      const statements = statementsOf(await loadLedger(jobId, first, last));
      expect(statements.map(({ start, end, grossEstimate }) => `${start} ${end} ${grossEstimate}`)).toEqual(
        periods,
      );
    }
    const planned = records.shifts.filter(({ status }) => status === "planned");
    expect(planned).not.toEqual([]);
    expect(planned).toEqual(records.shifts.filter(({ start }) => start > USED.now));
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
