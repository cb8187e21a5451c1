import * as fc from "fast-check";

import { openSqlJsDatabase } from "../../../test/sqlJsDatabase";
import { RECORDS } from "../../records";
import { createSqlRepository } from "../../storage/sql/sqlRepository";
import { withRowsCached } from "../queries/rowCache";

const JOB_IDS = ["cafe", "depot"];

async function openBoth() {
  const stored = await createSqlRepository(await openSqlJsDatabase());
  const cached = withRowsCached(stored);
  await cached.transaction(addJobs);
  return { stored, cached };
}

const addJobs = (tx) =>
  tx.putAll(
    "jobs",
    JOB_IDS.map((id) => RECORDS.jobs.blank({ id })),
  );

const jobId = fc.constantFrom(...JOB_IDS);
const id = fc.constantFrom("a", "b", "c", "d");
const date = fc.constantFrom("2026-06-01", "2026-06-02", "2026-06-03");
const perhaps = (value) => fc.option(value, { nil: undefined });

const byId = fc.record({ where: fc.record({ id: fc.tuple(id) }) });

const anyQuery = fc.record({
  where: fc.oneof(fc.record({ jobId }), fc.record({ id: fc.array(id, { minLength: 1 }) })),
  range: perhaps(fc.record({ field: fc.constant("date"), from: perhaps(date), to: perhaps(date) })),
  orderBy: fc.constantFrom("id", "amountMinor"),
  descending: fc.boolean(),
  limit: perhaps(fc.constant(1)),
  only: perhaps(fc.constant("date")),
});

const write = fc.oneof(
  {
    weight: 8,
    arbitrary: fc
      .record({ id, jobId, date, size: fc.nat(1), note: fc.string() })
      // No two amounts are equal, so that each query has one right order.
      .map(({ size, ...bonus }) => ({ ...bonus, amountMinor: size * 100 + parseInt(bonus.id, 16) }))
      .map((bonus) => (tx) => tx.put("bonuses", bonus)),
  },
  id.map((gone) => (tx) => tx.delete("bonuses", gone)),
  jobId.map((gone) => (tx) => tx.delete("jobs", gone).then(() => addJobs(tx))),
  fc.constant(() => Promise.reject(new Error("Refused."))),
);

test("whatever is written, a read gives what SQLite would", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(anyQuery, anyQuery, byId), { minLength: 8 }),
      fc.array(fc.array(write, { minLength: 1, maxLength: 2 }), { minLength: 25, maxLength: 30 }),
      async (queries, transactions) => {
        const { stored, cached } = await openBoth();
        const readAll = (repository) => Promise.all(queries.map((each) => repository.list("bonuses", each)));
        for (const writes of transactions) {
          const done = cached.transaction(async (tx) => {
            for (const each of writes) await each(tx);
          });
          const during = readAll(cached);
          await done.catch(() => {});
          const truth = await readAll(stored);
          expect([await during, await readAll(cached)]).toEqual([truth, truth]);
        }
      },
    ),
    { seed: 1, numRuns: 25 },
  ));

test("a narrower read, a read by id, and an edit that moves nothing, do not go to SQLite", async () => {
  const { stored, cached } = await openBoth();
  const bonus = RECORDS.bonuses.blank({ id: "a", jobId: "cafe", date: "2026-06-02", amountMinor: 100 });
  const read = (from, to) =>
    cached.list("bonuses", { where: { jobId: "cafe" }, range: { field: "date", from, to } });
  await cached.transaction((tx) => tx.put("bonuses", bonus));
  const list = jest.spyOn(stored, "list");
  await read("2026-06-01", "2026-06-30");

  await cached.transaction((tx) => tx.put("bonuses", { ...bonus, amountMinor: 200 }));
  expect(await read("2026-06-02", "2026-06-02")).toEqual([{ ...bonus, amountMinor: 200 }]);
  expect(await read("2026-06-03", "2026-06-30")).toEqual([]);
  expect(await cached.get("bonuses", "a")).toEqual({ ...bonus, amountMinor: 200 });
  expect(list).toHaveBeenCalledTimes(1);
});
