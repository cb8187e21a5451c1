import { readFileSync } from "node:fs";

import initSqlJs from "sql.js";

// Exporting reopens the database, which forgets these.
const CONNECTION_PRAGMAS = ["foreign_keys", "secure_delete", "max_page_count"];

let loading;
const loadSqlJs = () =>
  (loading ??= initSqlJs({ wasmBinary: readFileSync(require.resolve("sql.js/dist/sql-wasm.wasm")) }));

/** As in expo-sqlite, finalizing a statement whose step failed rejects too, without the cause. */
function prepare(db, sql, beforeWrite) {
  const statement = db.prepare(sql);
  let hasFailed = false;
  return {
    async executeAsync(values) {
      hasFailed = true;
      await beforeWrite(sql);
      statement.run(values);
      hasFailed = false;
    },
    async finalizeAsync() {
      statement.free();
      if (hasFailed) throw new Error("Error finalizing statement");
    },
  };
}

/** Real SQLite behind the expo-sqlite calls that the app makes. It starts empty, or from a file's `bytes`. */
export async function openSqlJsDatabase(bytes) {
  const { Database } = await loadSqlJs();
  const db = new Database(bytes && Uint8Array.from(bytes));
  const pragma = (name) => db.exec(`PRAGMA ${name}`)[0].values[0][0];
  let isFull = false;
  let onWrite = null;
  async function beforeWrite(sql) {
    if (!/^(INSERT|DELETE|DROP|CREATE)/.test(sql)) return;
    if (isFull && pragma("journal_mode") !== "memory") throw new Error("database or disk is full");
    await onWrite?.();
  }
  return {
    async execAsync(sql) {
      await beforeWrite(sql);
      db.exec(sql);
    },
    prepareAsync: async (sql) => prepare(db, sql, beforeWrite),
    async getAllAsync(sql, values = []) {
      const [{ columns, values: rows } = { values: [] }] = db.exec(sql, values);
      return rows.map((row) => Object.fromEntries(row.map((value, index) => [columns[index], value])));
    },

    /** The database file as it is on disk. */
    exportBytes() {
      const restore = CONNECTION_PRAGMAS.map((name) => `PRAGMA ${name} = ${pragma(name)}`).join("; ");
      const file = db.export();
      db.exec(restore);
      return file;
    },
    /** From now on, a write that needs another page fails as on a full disk. */
    fillDisk: () => void db.exec(`PRAGMA max_page_count = ${pragma("page_count")}`),
    /** From now on, there is not even room for a journal. */
    fillDiskToTheBrim: () => void (isFull = true),
    freeDisk() {
      isFull = false;
      db.exec("PRAGMA max_page_count = 1000000");
    },
    /** Has `interrupt` awaited before each write, to fail it or to stop there. */
    beforeEachWrite: (interrupt) => void (onWrite = interrupt),
  };
}
