import { statementsOf } from "../pay/statements";
import { addDays, earlier, later } from "../utils/calendar";
import { jobById, todayFor } from "./appStore";
import { loadEdgeDate, loadLedger } from "./ledgers";

const PAGE_DAYS = 14;

const hasRecords = ({ shifts, bonuses }) => shifts.length > 0 || bonuses.length > 0;

const newestFirst = (a, b) =>
  a.start === b.start ? a.job.createdAt - b.job.createdAt : a.start < b.start ? 1 : -1;

/** The latest date before `before` on which any of the jobs has a record; null if none has. */
async function latestDateBefore(jobIds, before) {
  const to = before && addDays(before, -1);
  const dates = (await Promise.all(jobIds.map((id) => loadEdgeDate(id, { latest: true, to })))).filter(
    Boolean,
  );
  return dates.length > 0 ? dates.reduce(later) : null;
}

/**
 * The jobs' periods that have records and end in `from` to just before `before`, newest first.
 * Without `before` it starts at the newest; without `from` it takes about a screenful, and says in
 * `from` where the next page begins.
 */
export async function loadPeriodPage(jobIds, { before = null, from = null } = {}) {
  const latest = await latestDateBefore(jobIds, before);
  if (latest === null) return { statements: [], from: before, hasMore: false };
  const pageFrom = earlier(from ?? addDays(latest, -PAGE_DAYS), latest);

  const ledgers = await Promise.all(jobIds.map((id) => loadLedger(id, pageFrom, latest)));
  const statements = ledgers
    .flatMap((ledger) => (ledger ? statementsOf(ledger) : []))
    .filter((statement) => hasRecords(statement) && (before === null || statement.end < before));
  const hasMore = (await latestDateBefore(jobIds, pageFrom)) !== null;
  if (statements.length === 0 && hasMore) return loadPeriodPage(jobIds, { before: pageFrom });
  return { statements: statements.sort(newestFirst), from: pageFrom, hasMore };
}

/** The job's periods that end in a year, from its first record up to today, each with the one before. */
export async function loadYear(jobId, year) {
  const job = jobById(jobId);
  if (!job) return null;
  const today = todayFor(job);
  const first = earlier((await loadEdgeDate(jobId)) ?? today, today);
  const from = later(first, addDays(`${year}-01-01`, -32));
  const to = earlier(today, `${year}-12-31`);

  const ledger = from <= to ? await loadLedger(jobId, from, to) : null;
  const periods = (ledger ? statementsOf(ledger) : [])
    .map((statement, index, all) => ({ statement, previous: all[index - 1] ?? null }))
    .filter(({ statement }) => statement.end.startsWith(String(year)));
  return { year, periods, hasEarlier: first < `${year}-01-01` };
}
