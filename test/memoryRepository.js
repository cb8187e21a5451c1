import { TABLES, fromRow, toRow } from "../src/storage/sql/tables";

// The schema's one ON DELETE SET NULL. Every other child goes with its parent.
const OUTLIVES_PARENT = new Set(["paystubs.periodId"]);

const stored = (value) => (typeof value === "boolean" ? Number(value) : value);

function matches(row, { where = {}, range }) {
  const isEqual = Object.entries(where).every(([field, wanted]) =>
    [wanted].flat().some((value) => stored(value) === row[field]),
  );
  if (!isEqual || !range) return isEqual;
  const value = row[range.field];
  return (
    (range.from == null || (value !== null && value >= range.from)) &&
    (range.to == null || (value !== null && value <= range.to))
  );
}

/** Nulls come first, as in SQLite. */
function compare(a, b) {
  if (a === b) return 0;
  return a === null || (b !== null && a < b) ? -1 : 1;
}

function tableAccess(tables) {
  function putRow(name, record) {
    const { columns, parents } = TABLES[name];
    const row = Object.fromEntries(toRow(TABLES[name], record).map((value, at) => [columns[at], value]));
    for (const [field, parent] of Object.entries(parents)) {
      if (row[field] !== null && !tables[parent].has(row[field]))
        throw new Error("FOREIGN KEY constraint failed");
    }
    tables[name].set(row.id, row);
  }

  function deleteRow(name, id) {
    tables[name].delete(id);
    for (const [child, { parents }] of Object.entries(TABLES)) {
      const field = Object.keys(parents).find((key) => parents[key] === name);
      for (const row of field ? [...tables[child].values()] : []) {
        if (row[field] !== id) continue;
        if (OUTLIVES_PARENT.has(`${child}.${field}`)) tables[child].set(row.id, { ...row, [field]: null });
        else deleteRow(child, row.id);
      }
    }
  }

  const access = {
    async list(name, query = {}) {
      const { orderBy, descending, limit } = query;
      const rows = [...tables[name].values()].filter((row) => matches(row, query));
      if (orderBy) rows.sort((a, b) => compare(a[orderBy], b[orderBy]));
      if (orderBy && descending) rows.reverse();
      return rows.slice(0, limit).map((row) => fromRow(TABLES[name], { ...row }));
    },
    get: async (name, id) => (await access.list(name, { where: { id } }))[0] ?? null,
    put: async (name, record) => putRow(name, record),
    putAll: async (name, records) => records.forEach((record) => putRow(name, record)),
    delete: async (name, id) => deleteRow(name, id),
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
