// A screen, its preview and its save read the same few weeks, and each read is several trips to SQLite.

import { matchesQuery } from "../../storage/matchesQuery";
import { isSeenBy, withWritesLogged } from "../writeLog";

const MOST_READS = 150;
const MOST_ROWS_IN_A_READ = 1000;

const covers = (wide, narrow) =>
  (wide.from == null || (narrow.from != null && wide.from <= narrow.from)) &&
  (wide.to == null || (narrow.to != null && wide.to >= narrow.to));

/** The read as it would be made after the writes; null if they may have moved a record in, out or within it. */
function readAfter(read, written) {
  if (!isSeenBy(read, written)) return read;
  const { table, query } = read;
  const fields = [...Object.keys(query.where ?? {}), query.range?.field, query.orderBy, query.only];
  const staysPut = ({ before, after }) =>
    before && after && fields.every((field) => before[field] === after[field]);
  if (!written[table]?.every(staysPut)) return null;
  const edited = (row) => written[table].findLast(({ id }) => id === row.id)?.after ?? row;
  return query.only ? read : { ...read, rows: read.rows.map(edited) };
}

/**
 * The repository, with its latest reads kept for as long as they are true. Callers share the records, and
 * must not change them. A transaction's `work` also gets its log of what is `written`.
 */
export function withRowsCached(repository) {
  let reads = [];
  let writers = 0;
  let writesBegun = 0;

  async function remember(kind, table, query) {
    const begunBefore = writesBegun;
    const rows = await repository.list(table, query);
    if (writesBegun === begunBefore && rows.length <= MOST_ROWS_IN_A_READ)
      reads = [{ kind, table, query, rows }, ...reads.slice(0, MOST_READS - 1)];
    return rows;
  }

  /** For a query by one id alone, its record if any read has it. */
  function keptById(table, { where = {}, ...others }) {
    if (where.id?.length !== 1 || Object.keys({ ...where, ...others }).length > 1) return undefined;
    const rows = reads.flatMap((read) => (read.table === table && !read.query.only ? read.rows : []));
    return rows.find(({ id }) => id === where.id[0]);
  }

  async function list(table, query = {}) {
    // What is asked during a write must wait for it.
    if (writers > 0) return repository.list(table, query);
    const record = keptById(table, query);
    if (record) return [record];

    const { range, limit, only } = query;
    const canNarrow = range && !limit && !only;
    const kind = JSON.stringify([table, canNarrow ? { ...query, range: range.field } : query]);
    const kept = reads.find((read) => read.kind === kind && (!canNarrow || covers(read.query.range, range)));
    const rows = kept?.rows ?? (await remember(kind, table, query));
    return rows.filter((row) => !canNarrow || matchesQuery(row, { range }));
  }

  async function whileWriting(write, keptAfter) {
    writers += 1;
    writesBegun += 1;
    try {
      const result = await write();
      reads = reads.map(keptAfter).filter(Boolean);
      return result;
    } catch (error) {
      reads = [];
      throw error;
    } finally {
      writers -= 1;
    }
  }

  return {
    list,
    get: async (table, id) => (await list(table, { where: { id: [id] } }))[0] ?? null,
    transaction(work) {
      const written = {};
      return whileWriting(
        () => repository.transaction((tx) => work(withWritesLogged(tx, written), written)),
        (read) => readAfter(read, written),
      );
    },
    deleteAll: () => whileWriting(repository.deleteAll, () => null),
  };
}
