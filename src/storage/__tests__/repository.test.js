import { createMemoryRepository } from "../../../test/memoryRepository";
import { openSqlJsDatabase } from "../../../test/sqlJsDatabase";
import { FORMAT } from "../../records";
import { JOB } from "../../records/job";
import { RULE } from "../../records/rule";
import { NewerFormatError } from "../sql/migrate";
import { createSqlRepository } from "../sql/sqlRepository";
import { TABLES } from "../sql/tables";

const job = JOB.blank({
  id: "j",
  name: "Café 🍰",
  color: "blue",
  baseRateMinor: 2000,
  currency: "USD",
  payFrequency: "weekly",
  anchorDate: "2026-06-01",
  timezone: "UTC",
  createdAt: 1,
  archived: false,
  rateChanges: [{ from: "2026-07-01", rateMinor: 2100.25 }],
  weekStart: 0,
});
const rule = RULE.blank({
  id: "r",
  jobId: "j",
  type: "dayDiff",
  order: 0,
  enabled: true,
  weekdays: [0],
  multiplier: 1.1,
});
const bonus = (day) => ({ id: `b${day}`, jobId: "j", date: "2026-06-01", amountMinor: day, note: "" });
const period = { id: "p", jobId: "j", start: "2026-06-01", end: "2026-06-07", terms: null };
const stub = { id: "s", jobId: "j", periodId: "p", rawText: "", confidence: {}, createdAt: 1 };

describe.each([
  ["SQL", async () => createSqlRepository(await openSqlJsDatabase())],
  ["memory", createMemoryRepository],
])("the %s repository", (_, open) => {
  let repository;
  const amounts = async (query) =>
    (await repository.list("bonuses", { orderBy: "amountMinor", ...query })).map(
      ({ amountMinor }) => amountMinor,
    );
  beforeEach(async () => {
    repository = await open();
    const records = {
      jobs: [job],
      rules: [rule],
      bonuses: [3, 1, 2].map(bonus),
      periods: [period],
      paystubs: [stub],
    };
    for (const [name, list] of Object.entries(records))
      await repository.transaction((tx) => tx.putAll(name, list));
  });

  test("gives back what was put, and null for what was not", async () => {
    expect(await repository.get("jobs", "j")).toEqual(job);
    expect(await repository.get("rules", "r")).toEqual(rule);
    expect(await repository.get("jobs", "other")).toBeNull();
  });

  test("filters, orders and limits", async () => {
    expect(await amounts({ range: { field: "amountMinor", from: 2, to: 3 } })).toEqual([2, 3]);
    expect(await amounts({ descending: true, limit: 2 })).toEqual([3, 2]);
    expect(await amounts({ where: { id: ["b1", "b3"] } })).toEqual([1, 3]);
    expect(await amounts({ where: { id: [] } })).toEqual([]);
    expect(await repository.list("jobs", { where: { archived: false, dayStartsAt: null } })).toEqual([job]);
  });

  test("puts more records than one statement takes", async () => {
    await repository.transaction((tx) =>
      tx.putAll(
        "bonuses",
        Array.from({ length: 450 }, (_, day) => bonus(day)),
      ),
    );
    expect(await amounts()).toHaveLength(450);
  });

  test("keeps children through an update, unlinks a deleted period's stub, and refuses an orphan", async () => {
    await repository.put("jobs", { ...job, name: "Depot" });
    await repository.delete("periods", "p");
    expect(await repository.get("paystubs", "s")).toMatchObject({ periodId: null });
    await expect(repository.put("rules", { ...rule, jobId: "gone" })).rejects.toThrow("FOREIGN KEY");
  });

  test.each([
    ["a job's deletion", () => repository.delete("jobs", "j")],
    ["deleteAll", () => repository.deleteAll()],
  ])("%s leaves no row", async (_, erase) => {
    await erase();
    for (const name of Object.keys(TABLES)) expect(await repository.list(name)).toEqual([]);
  });

  test("a failed transaction is never seen, and spoils no other", async () => {
    const failing = repository.transaction(async (tx) => {
      await tx.delete("jobs", "j");
      throw new Error("Stopped");
    });
    const others = Promise.all([amounts(), repository.put("bonuses", bonus(4))]);
    await expect(failing).rejects.toThrow("Stopped");
    expect((await others)[0]).toEqual([1, 2, 3]);
    expect(await amounts()).toEqual([1, 2, 3, 4]);
  });
});

test("a new file is migrated to the tables' columns, and opens again with its records", async () => {
  const db = await openSqlJsDatabase();
  await (await createSqlRepository(db)).put("jobs", job);
  expect(await db.getAllAsync("PRAGMA user_version")).toEqual([{ user_version: FORMAT }]);
  for (const [table, { columns }] of Object.entries(TABLES)) {
    const found = await db.getAllAsync(`PRAGMA table_info(${table})`);
    expect(found.map(({ name }) => name).sort()).toEqual([...columns].sort());
  }
  expect(await (await createSqlRepository(await openSqlJsDatabase(db.exportBytes()))).list("jobs")).toEqual([
    job,
  ]);
});

test("a newer format is refused and untouched", async () => {
  const db = await openSqlJsDatabase();
  await db.execAsync(`CREATE TABLE later (id); PRAGMA user_version = ${FORMAT + 1}`);
  const before = db.exportBytes();
  await expect(createSqlRepository(db)).rejects.toThrow(NewerFormatError);
  expect(db.exportBytes()).toEqual(before);
});
