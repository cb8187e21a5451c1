// A batch of rows, written as given: `{ kind: "records", put, remove }`.

import { isClosed } from "../statements";
import { joinWrites, knownRows, rowsAfter, rowsIn } from "./writes";

const DATE_FIELDS = { shifts: ["periodDate"], bonuses: ["date"], periods: ["start", "end"] };

/** The dates that these tables' rows are on, as `{ jobId: [date] }`. */
export function datesIn(...tableSets) {
  const dates = {};
  for (const tables of tableSets) {
    for (const [name, fields] of Object.entries(DATE_FIELDS)) {
      for (const row of rowsIn(tables, name))
        for (const field of fields) (dates[row.jobId] ??= new Set()).add(row[field]);
    }
  }
  return Object.fromEntries(Object.entries(dates).map(([jobId, own]) => [jobId, [...own].sort()]));
}

const periodIdsOf = (stubs) => stubs.flatMap(({ periodId }) => periodId ?? []);

/** A stored period fixes its dates, so it goes once it has no paystub and is not closed. */
function idlePeriods(writes, world) {
  const stubs = knownRows(world, "paystubs");
  const written = [...rowsIn(writes.put, "paystubs"), ...rowsIn(writes.remove, "paystubs")];
  const touched = new Set([
    ...periodIdsOf(written.flatMap(({ id }) => stubs.get(id) ?? [])),
    ...rowsIn(writes.put, "periods").map(({ id }) => id),
  ]);
  if (touched.size === 0) return [];
  const linked = new Set(periodIdsOf(rowsAfter([...stubs.values()], writes, "paystubs")));
  return rowsAfter([...knownRows(world, "periods").values()], writes, "periods").filter(
    (period) => touched.has(period.id) && !linked.has(period.id) && !isClosed(period),
  );
}

export const RECORD_CHANGES = {
  firstDays: () => ({}),

  // An undo brings the reach of what it takes back, which may have changed terms as well as rows.
  needs: ({ put, reach }) => ({
    ...(reach ? { reach } : { dates: datesIn(put), periodIds: periodIdsOf(rowsIn(put, "paystubs")) }),
    rules: rowsIn(put, "rules"),
  }),

  plan({ put, remove, isUndo }, world) {
    const writes = joinWrites([{ put, remove }]);
    const idle = isUndo ? [] : idlePeriods(writes, world);
    const kept = rowsIn(writes.put, "periods").filter((period) => !idle.includes(period));
    return [{ put: { ...writes.put, periods: kept }, remove: writes.remove }, { remove: { periods: idle } }];
  },
};
