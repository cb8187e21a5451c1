import { FORMAT, TABLE_NAMES, upgradeTables } from "../../records";
import { TABLES } from "./tables";

const ROWS_PER_STATEMENT = 200;
const CHILDREN_FIRST = [...TABLE_NAMES].reverse();

/** A database written by a later version of the app. */
export class NewerFormatError extends Error {}

const placeholders = (count) => `(${Array(count).fill("?").join(", ")})`;

const inBatches = (items) =>
  Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );

function selectQuery(name, { where = {}, range, orderBy, descending = false, limit }) {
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
    `SELECT * FROM ${name}`,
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

async function inTransaction(db, work) {
  await db.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await db.execAsync("COMMIT");
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and then refuses to again.
    await db.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}

function tableAccess(db) {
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

/** Makes a new file's tables, or makes an older file's again with its records upgraded. */
async function migrate(db, access) {
  const [{ user_version: format }] = await db.getAllAsync("PRAGMA user_version");
  if (format > FORMAT) throw new NewerFormatError(`The database has format ${format}.`);
  if (format === FORMAT) return;

  await inTransaction(db, async () => {
    const existing = await db.getAllAsync("SELECT name FROM sqlite_master WHERE type = 'table'");
    const old = {};
    for (const name of CHILDREN_FIRST.filter((table) => existing.some((found) => found.name === table))) {
      old[name] = await access.list(name, { orderBy: "rowid" });
      await db.execAsync(`DROP TABLE ${name}`);
    }
    const schema = TABLE_NAMES.map((name) => TABLES[name].createSql);
    await db.execAsync([...schema, `PRAGMA user_version = ${FORMAT}`].join(";\n"));
    const upgraded = upgradeTables(old, format || FORMAT, Date.now());
    for (const name of TABLE_NAMES) await access.putAll(name, upgraded[name]);
  });
}

/**
 * The repository over an expo-sqlite database. `list` takes `{ where, range: { field, from, to },
 * orderBy, descending, limit }`; a list in `where` matches any of its values, and a range is inclusive.
 */
export async function createSqlRepository(db) {
  await db.execAsync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
  const access = tableAccess(db);
  await migrate(db, access);

  // One connection, so one queue: no call may see or join another's unfinished transaction.
  let queue = Promise.resolve();
  const enqueue = (work) => {
    const result = queue.then(work);
    queue = result.catch(() => {});
    return result;
  };
  const transaction = (work) => enqueue(() => inTransaction(db, () => work(access)));

  return {
    transaction,
    list: (...args) => enqueue(() => access.list(...args)),
    get: (...args) => enqueue(() => access.get(...args)),
    put: (...args) => transaction((tx) => tx.put(...args)),
    delete: (...args) => transaction((tx) => tx.delete(...args)),
    async deleteAll() {
      await transaction((tx) => tx.clear());
      // secure_delete has zeroed the rows; this only gives the space back, and a full disk may refuse.
      await enqueue(() => db.execAsync("VACUUM")).catch(() => {});
    },
  };
}
