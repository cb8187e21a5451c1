import { RECORDS } from "../src/records";
import { matchesQuery } from "../src/storage/matchesQuery";
import { TABLES } from "../src/storage/sql/tables";

const linksOf = (name) => Object.entries(RECORDS[name].fields).filter(([, { parent }]) => parent);

/** Nulls come first, as in SQLite. */
function compare(a, b) {
  if (a === b) return 0;
  return a === null || (b !== null && a < b) ? -1 : 1;
}

function tableAccess(tables) {
  function putRow(name, record) {
    const { columns, toRow } = TABLES[name];
    const row = Object.fromEntries(toRow(record).map((value, at) => [columns[at], value]));
    for (const [field, { parent }] of linksOf(name)) {
      if (row[field] !== null && !tables[parent].has(row[field]))
        throw new Error("FOREIGN KEY constraint failed");
    }
    tables[name].set(row.id, row);
  }

  function deleteRow(name, id) {
    tables[name].delete(id);
    for (const child of Object.keys(TABLES)) {
      const [field, link] = linksOf(child).find(([, { parent }]) => parent === name) ?? [];
      for (const row of field ? [...tables[child].values()] : []) {
        if (row[field] !== id) continue;
        if (link.isOptional) tables[child].set(row.id, { ...row, [field]: null });
        else deleteRow(child, row.id);
      }
    }
  }

  const access = {
    async list(name, query = {}) {
      const { orderBy, descending, limit } = query;
      const rows = [...tables[name].values()]
        .map((row) => TABLES[name].fromRow({ ...row }))
        .filter((record) => matchesQuery(record, query));
      if (orderBy) rows.sort((a, b) => compare(a[orderBy], b[orderBy]));
      if (orderBy && descending) rows.reverse();
      return rows.slice(0, limit);
    },
    get: async (name, id) => (await access.list(name, { where: { id } }))[0] ?? null,
    put: async (name, record) => putRow(name, record),
    putAll: async (name, records) => records.forEach((record) => putRow(name, record)),
    delete: async (name, id) => deleteRow(name, id),
    deleteAll: async (name, ids) => ids.forEach((id) => deleteRow(name, id)),
    clear: async () => Object.values(tables).forEach((rows) => rows.clear()),
  };
  return access;
}

const copyOf = (tables) =>
  Object.fromEntries(Object.keys(TABLES).map((name) => [name, new Map(tables[name])]));

/** The repository with no SQL behind it. A transaction works on a copy, which is kept if it succeeds. */
export function createMemoryRepository() {
  let tables = copyOf({});
  let last = Promise.resolve();
  function inTurn(work) {
    const turn = last.then(work);
    last = turn.catch(() => {});
    return turn;
  }
  const transaction = (work) =>
    inTurn(async () => {
      const copy = copyOf(tables);
      const result = await work(tableAccess(copy));
      tables = copy;
      return result;
    });

  return {
    transaction,
    list: (name, query) => inTurn(() => tableAccess(tables).list(name, query)),
    get: (name, id) => inTurn(() => tableAccess(tables).get(name, id)),
    put: (name, record) => transaction((tx) => tx.put(name, record)),
    delete: (name, id) => transaction((tx) => tx.delete(name, id)),
    deleteAll: () => transaction((tx) => tx.clear()),
  };
}
