import { TABLE_NAMES } from "../../records";
import { TABLES } from "./tables";

const ROWS_PER_STATEMENT = 200;
export const CHILDREN_FIRST = [...TABLE_NAMES].reverse();

const placeholders = (count) => `(${Array(count).fill("?").join(", ")})`;

const inBatches = (items) =>
  Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );

function selectQuery(name, { only, where = {}, range, orderBy, descending = false, limit }) {
  const conditions = [];
  const values = [];
  const add = (condition, ...bound) => {
    conditions.push(condition);
    values.push(...bound.map((value) => (typeof value === "boolean" ? Number(value) : value)));
  };
  for (const [field, value] of Object.entries(where)) {
    if (Array.isArray(value)) add(`"${field}" IN ${placeholders(value.length)}`, ...value);
    else add(`"${field}" IS ?`, value);
  }
  if (range?.from != null) add(`"${range.field}" >= ?`, range.from);
  if (range?.to != null) add(`"${range.field}" <= ?`, range.to);

  const clauses = [
    `SELECT ${only ? `"${only}"` : "*"} FROM ${name}`,
    conditions.length > 0 && `WHERE ${conditions.join(" AND ")}`,
    orderBy && `ORDER BY "${orderBy}" ${descending ? "DESC" : "ASC"}`,
    limit && `LIMIT ${Number(limit)}`,
  ];
  return [clauses.filter(Boolean).join(" "), values];
}

// An upsert, because REPLACE would delete the row first and cascade to its children.
function upsertQuery(name, rowCount) {
  const columns = TABLES[name].columns.map((column) => `"${column}"`);
  const rows = Array(rowCount).fill(placeholders(columns.length)).join(", ");
  const updates = columns.slice(1).map((column) => `${column} = excluded.${column}`);
  return `INSERT INTO ${name} (${columns.join(", ")}) VALUES ${rows} ON CONFLICT (id) DO UPDATE SET ${updates.join(", ")}`;
}

/** After a failed step, finalizing fails too, and its error would hide the cause (a full disk, say). */
async function write(db, sql, values) {
  const statement = await db.prepareAsync(sql);
  try {
    await statement.executeAsync(values);
  } finally {
    await statement.finalizeAsync().catch(() => {});
  }
}

export function tableAccess(db) {
  const access = {
    async list(name, query = {}) {
      const rows = await db.getAllAsync(...selectQuery(name, query));
      return rows.map(TABLES[name].fromRow);
    },
    get: async (name, id) => (await access.list(name, { where: { id } }))[0] ?? null,
    put: (name, record) => access.putAll(name, [record]),
    async putAll(name, records) {
      for (const some of inBatches(records))
        await write(db, upsertQuery(name, some.length), some.flatMap(TABLES[name].toRow));
    },
    delete: (name, id) => access.deleteAll(name, [id]),
    async deleteAll(name, ids) {
      for (const some of inBatches(ids))
        await write(db, `DELETE FROM ${name} WHERE id IN ${placeholders(some.length)}`, some);
    },
    async clear() {
      for (const name of CHILDREN_FIRST) await write(db, `DELETE FROM ${name}`, []);
    },
  };
  return access;
}
