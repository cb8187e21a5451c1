import { migrate } from "./migrate";
import { tableAccess } from "./tableAccess";
import { inTransactionMakingRoom } from "./transactions";

/**
 * The repository over an expo-sqlite database. `list` takes `{ where, range: { field, from, to },
 * orderBy, descending, limit }`; a list in `where` matches any of its values, and a range is inclusive.
 * With `only`, a record has just that field.
 */
export async function createSqlRepository(db) {
  await db.execAsync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
  const access = tableAccess(db);
  await migrate(db, access);

  // One connection, so one queue: no call may see or join another's unfinished transaction. Reads take turns
  // too, since on Android a statement can fail if it is made while another is under way.
  let queue = Promise.resolve();
  const enqueue = (work) => {
    const result = queue.then(work);
    queue = result.catch(() => {});
    return result;
  };
  const transaction = (work, isDeletion = false) =>
    enqueue(() => inTransactionMakingRoom(db, access, work, isDeletion));

  return {
    transaction,
    list: (...args) => enqueue(() => access.list(...args)),
    get: (...args) => enqueue(() => access.get(...args)),
    put: (...args) => transaction((tx) => tx.put(...args)),
    delete: (...args) => transaction((tx) => tx.delete(...args)),
    async deleteAll() {
      await transaction((tx) => tx.clear(), true);
      // secure_delete has zeroed the rows; this only gives the space back, and a full disk may refuse.
      await enqueue(() => db.execAsync("VACUUM")).catch(() => {});
    },
  };
}
