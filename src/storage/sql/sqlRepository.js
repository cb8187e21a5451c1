import { migrate } from "./migrate";
import { tableAccess } from "./tableAccess";
import { inTransactionMakingRoom } from "./transactions";
import { turnTaker } from "./turns";

/**
 * The repository over an expo-sqlite database. `list` takes `{ where, range: { field, from, to },
 * orderBy, descending, limit }`; a list in `where` matches any of its values, and a range is inclusive.
 * With `only`, a record has just that field.
 */
export async function createSqlRepository(db) {
  await db.execAsync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
  const access = tableAccess(db);
  await migrate(db, access);

  const { read, write } = turnTaker();
  const transaction = (work, isDeletion = false) =>
    write(() => inTransactionMakingRoom(db, access, work, isDeletion));

  return {
    transaction,
    list: (...args) => read(() => access.list(...args)),
    get: (...args) => read(() => access.get(...args)),
    put: (...args) => transaction((tx) => tx.put(...args)),
    delete: (...args) => transaction((tx) => tx.delete(...args)),
    async deleteAll() {
      await transaction((tx) => tx.clear(), true);
      // secure_delete has zeroed the rows; this only gives the space back, and a full disk may refuse.
      await write(() => db.execAsync("VACUUM")).catch(() => {});
    },
  };
}
