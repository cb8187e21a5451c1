// A cached result remembers the reads that made it, and is dropped only by a write that one of them
// would have seen. No loader has to say what it depends on, so none can say it wrongly.

import { QueryClient } from "@tanstack/react-query";

import { isSeenBy } from "../writeLog";

// A load that takes longer than this is computing, not reading, and holds up the next no further.
const LONGEST_TURN_MS = 100;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      retry: false,
      staleTime: Infinity,
      gcTime: Infinity,
      // The parts of a statement refer to each other, which merging old parts with new would break.
      structuralSharing: false,
    },
  },
});

const openLogs = new Set();
let lastTurn = Promise.resolve();
let writeCount = 0;

/** The repository, with each read noted for the loads under way. */
export function withReadsLogged(repository) {
  const note = (table, query = {}) => openLogs.forEach((reads) => reads.push({ table, query }));
  return {
    ...repository,
    list: (table, query) => (note(table, query), repository.list(table, query)),
    get: (table, id) => (note(table, { where: { id } }), repository.get(table, id)),
  };
}

async function logged(load) {
  const reads = [];
  const writesBefore = writeCount;
  openLogs.add(reads);
  try {
    const data = await load();
    if (writeCount === writesBefore) return { data, reads };
  } finally {
    openLogs.delete(reads);
  }
  return logged(load);
}

/**
 * Resolves to `{ data, reads }`. Loads take turns, as their reads must anyway, so that each is charged
 * with its own reads. Two that do overlap are each charged with both, which only costs a reload.
 */
export function loadInTurn(load) {
  const result = lastTurn.then(() => logged(load));
  lastTurn = lastTurn.then(
    () =>
      new Promise((resolve) => {
        const timer = setTimeout(resolve, LONGEST_TURN_MS);
        const pass = () => resolve(clearTimeout(timer));
        result.then(pass, pass);
      }),
  );
  return result;
}

/** Results on screen are read again. The rest are dropped, so no screen can open on an old figure. */
function invalidate(isAffected) {
  writeCount += 1;
  const predicate = ({ state }) => !state.data || isAffected(state.data.reads);
  queryClient.removeQueries({ predicate, type: "inactive" });
  queryClient.invalidateQueries({ predicate, refetchType: "none" });
  const affected = queryClient.getQueryCache().findAll({ predicate });
  const stillOld = { stale: true, predicate: (query) => affected.includes(query) };
  // The screen that saved is usually about to be left, and by then needs nothing.
  setTimeout(() => {
    queryClient.removeQueries({ ...stillOld, type: "inactive", fetchStatus: "idle" });
    queryClient.refetchQueries({ ...stillOld, type: "active" }, { cancelRefetch: false });
  });
}

export const invalidateAll = () => invalidate(() => true);

/** `written` is as `withWritesLogged` notes it. */
export function invalidateWritten({ rules = [], ...written }) {
  const seesRule = ({ where }) =>
    !where?.jobId || isSeenBy({ table: "rules", query: { where: { jobId: where.jobId } } }, { rules });
  const hasRules = rules?.length !== 0;
  // Loaders take a job's rules from the store, and are known by their reads of its other records.
  invalidate(
    (reads) =>
      (hasRules && (reads.length === 0 || reads.some(({ query }) => seesRule(query)))) ||
      reads.some((read) => isSeenBy(read, written)),
  );
}

/** Loaders may look at the time, so what is off screen is kept only until the minute turns. */
export const forgetUnseen = () => queryClient.removeQueries({ type: "inactive" });
