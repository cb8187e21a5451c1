import { RECORDS } from "../records";

// Past this, finding what a batch replaces costs more than reading the screens again.
const MOST_TRACED = 200;

const childrenOf = (table) =>
  Object.keys(RECORDS).filter((child) =>
    Object.values(RECORDS[child].fields).some(({ parent }) => parent === table),
  );

/**
 * A transaction that notes what it changes. `written` gets, for each table, its records both before and
 * after; or null, where any record may have changed.
 */
export function withWritesLogged(tx, written) {
  async function note(table, ids, records) {
    if (written[table] === null || ids.length > MOST_TRACED) return void (written[table] = null);
    const old = await tx.list(table, { where: { id: ids } });
    written[table] = [...(written[table] ?? []), ...old, ...records.map(RECORDS[table].asStored)];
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
      await note(table, ids, []);
      for (const child of childrenOf(table)) written[child] = null;
      await tx.deleteAll(table, ids);
    },
    async clear() {
      for (const table of Object.keys(RECORDS)) written[table] = null;
      await tx.clear();
    },
  };
  return logged;
}
