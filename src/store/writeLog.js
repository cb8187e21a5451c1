import { RECORDS } from "../records";
import { matchesQuery } from "../storage/matchesQuery";

// Past this, finding what a batch replaces costs more than reading the screens again.
const MOST_TRACED = 200;

/** The tables that a deletion can cascade to. */
const dependentsOf = (table) =>
  Object.keys(RECORDS)
    .filter((child) => Object.values(RECORDS[child].fields).some(({ parent }) => parent === table))
    .flatMap((child) => [child, ...dependentsOf(child)]);

/** Whether a read would have seen any of what is `written`, as it was before or is after. */
export function isSeenBy({ table, query }, written) {
  const isSeen = (record) => record && matchesQuery(record, query);
  return (
    table in written && (written[table]?.some(({ before, after }) => isSeen(before) || isSeen(after)) ?? true)
  );
}

/**
 * A transaction that notes what it changes. `written` gets, for each table, its changes in order, as
 * `{ id, before, after }`; or null, where any record may have changed.
 */
export function withWritesLogged(tx, written) {
  async function note(table, ids, records = []) {
    if (written[table] === null || ids.length > MOST_TRACED) return void (written[table] = null);
    const old = await tx.list(table, { where: { id: ids } });
    const changes = ids.map((id, index) => ({
      id,
      before: old.find((record) => record.id === id),
      after: records[index] && RECORDS[table].asStored(records[index]),
    }));
    written[table] = [...(written[table] ?? []), ...changes];
  }

  const logged = {
    ...tx,
    put: (table, record) => logged.putAll(table, [record]),
    delete: (table, id) => logged.deleteAll(table, [id]),
    async putAll(table, records) {
      if (records.length === 0) return;
      await note(
        table,
        records.map(({ id }) => id),
        records,
      );
      await tx.putAll(table, records);
    },
    async deleteAll(table, ids) {
      if (ids.length === 0) return;
      await note(table, ids);
      for (const dependent of dependentsOf(table)) written[dependent] = null;
      await tx.deleteAll(table, ids);
    },
    async clear() {
      for (const table of Object.keys(RECORDS)) written[table] = null;
      await tx.clear();
    },
  };
  return logged;
}
