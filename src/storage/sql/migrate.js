import { FORMAT, TABLE_NAMES, upgradeTables } from "../../records";
import { CHILDREN_FIRST } from "./tableAccess";
import { TABLES } from "./tables";
import { inTransaction } from "./transactions";

/** A database written by a later version of the app. */
export class NewerFormatError extends Error {}

/** Makes a new file's tables, or makes an older file's again with its records upgraded. */
export async function migrate(db, access) {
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
