// Home can't figure years of periods. It figures those of the latest stubs and of the watched ones: a stub
// is watched from its save, or from a change that makes its period differ, until that period is settled.

import { statementsOf } from "../../pay/statements";
import { compareWithStubs, isOpen } from "../../paystub/check/comparison";
import { daysBetween } from "../../utils/calendar";
import { appState, jobById } from "../appStore";
import { repository } from "../records";
import { loadLedger } from "./ledgers";
import { listUnlinkedStubs, loadPeriodsNear, newestFirst } from "./stubPeriods";

const LATEST_STUBS = 6;
const MOST_WATCHED = 26;

// Periods closer than this share most of the shifts that must be read around them.
const SHARED_READ_DAYS = 35;

function inRuns(periods) {
  const runs = [];
  for (const { start, end } of periods) {
    if (runs.length > 0 && daysBetween(runs.at(-1).end, start) <= SHARED_READ_DAYS) runs.at(-1).end = end;
    else runs.push({ start, end });
  }
  return runs;
}

/** `{ statement, comparison }` for each period that may have an open difference, in order. */
export async function loadWatchedPeriods(jobId) {
  const newest = (where, limit) =>
    repository().list("paystubs", { where, orderBy: "createdAt", descending: true, limit, only: "periodId" });
  const stubs = [
    ...(await newest({ jobId }, LATEST_STUBS)),
    ...(await newest({ jobId, isWatched: true }, MOST_WATCHED)),
  ];
  const ids = [...new Set(stubs.flatMap(({ periodId }) => periodId ?? []))];
  if (ids.length === 0) return [];

  const periods = await repository().list("periods", { where: { id: ids }, orderBy: "start" });
  const ledgers = await Promise.all(inRuns(periods).map(({ start, end }) => loadLedger(jobId, start, end)));
  return ledgers
    .flatMap((ledger) => (ledger ? statementsOf(ledger) : []))
    .filter(({ stubs: linked }) => linked.length > 0)
    .map((statement) => ({ statement, comparison: compareWithStubs(statement) }));
}

const summaryOf = ({ statement: { job, start, end }, comparison }) => ({
  jobId: job.id,
  currency: job.currency,
  start,
  end,
  state: comparison.state,
  openMinor: comparison.openMinor,
  comparison,
});

/** `{ open, unlinked }` over all jobs: the periods with an open difference, newest first, and the stubs in none. */
export async function loadOpenItems() {
  const ofJobs = async (load) => (await Promise.all(appState().jobs.map(({ id }) => load(id)))).flat();
  const open = (await ofJobs(loadWatchedPeriods)).filter(({ comparison }) => isOpen(comparison));
  return {
    open: open.map(summaryOf).sort((a, b) => (a.start < b.start ? 1 : -1)),
    unlinked: await ofJobs(listUnlinkedStubs),
  };
}

/** What a stub in the period from `start` could repay: the earlier `periods`, and the `shortfalls` among them. */
export async function loadRepayable(jobId, start) {
  const job = jobById(jobId);
  if (!job) return { periods: [], shortfalls: [] };
  const isShort = ({ state, openMinor, comparison }) =>
    openMinor < 0 && (["open", "asked"].includes(state) || (state === "repaid" && !comparison.isRepaid));
  const shortfalls = (await loadWatchedPeriods(jobId))
    .map(summaryOf)
    .filter((period) => period.end < start && isShort(period));
  const earlier = (await loadPeriodsNear(job, start, 366)).filter(({ end }) => end < start);
  return { periods: newestFirst([...earlier, ...shortfalls]), shortfalls: newestFirst(shortfalls) };
}
