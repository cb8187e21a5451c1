import { isStorageFull } from "../../utils/errors";

// What a deletion may write besides, such as the row that ends a rule.
const MOST_PUTS_IN_A_DELETION = 20;

export async function inTransaction(db, work) {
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

/**
 * Even a deletion needs room, for its journal. On a full disk it runs again with the journal in memory,
 * which still rolls back on a failure but not on a kill, so that is never done for other writes.
 */
export async function inTransactionMakingRoom(db, access, work, isDeletion) {
  let puts = 0;
  let refusal = null;
  const watched = {
    ...access,
    put: (name, record) => watched.putAll(name, [record]),
    delete: (name, id) => watched.deleteAll(name, [id]),
    async putAll(name, records) {
      if (refusal && (puts += records.length) > MOST_PUTS_IN_A_DELETION) throw refusal;
      await access.putAll(name, records);
    },
    deleteAll(name, ids) {
      isDeletion ||= ids.length > 0;
      return access.deleteAll(name, ids);
    },
  };
  try {
    return await inTransaction(db, () => work(watched));
  } catch (error) {
    if (!isDeletion || !isStorageFull(error)) throw error;
    refusal = error;
  }
  await db.execAsync("PRAGMA journal_mode = MEMORY");
  try {
    return await inTransaction(db, () => work(watched));
  } finally {
    await db.execAsync("PRAGMA journal_mode = DELETE");
  }
}
