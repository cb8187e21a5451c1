import { paidRange } from "../../pay/payday";
import { entriesOf } from "../../pay/planned";
import { statementsOf } from "../../pay/statements";
import { LAST_DATE, addDays, daysBetween, earlier, later } from "../../utils/calendar";
import { localDate } from "../../utils/zones";
import { appState, jobById, usualJobId } from "../appStore";
import { repository } from "../records";
import { loadEdgeDate, loadLedger } from "./ledgers";
import { loadShiftsOnDates } from "./shiftLookups";
import { prefetch } from "./useQuery";

const FIRST_PAGE_DAYS = 14;

/** A list that is too short to scroll could never ask for more. */
const SCREENFUL_ROWS = 12;

/** So few that today is still on a small screen. */
const ENTRIES_AHEAD = 2;

/** The dates of the jobs' shifts and bonuses after `today`, in order. */
async function loadDatesAhead(jobIds, today) {
  const datesIn = async (table, field) => {
    const query = { where: { jobId: jobIds }, range: { field, from: addDays(today, 1) }, only: field };
    return (await repository().list(table, query)).map((record) => record[field]);
  };
  return (await Promise.all([datesIn("shifts", "periodDate"), datesIn("bonuses", "date")])).flat().sort();
}

/** The latest date of a record among the jobs, each up to its own `to`; null if there is none. */
async function latestOf(reaches) {
  const dates = await Promise.all(reaches.map(({ jobId, to }) => loadEdgeDate(jobId, { latest: true, to })));
  return dates.filter(Boolean).reduce((latest, date) => later(latest ?? date, date), null);
}

const newestFirst = (a, b) =>
  daysBetween(a.entries[0].date, b.entries[0].date) || a.statement.job.createdAt - b.statement.job.createdAt;

/**
 * The jobs' periods that have records, as `cards` of `{ statement, entries }`, newest first. It ends
 * just past `today`, with `laterCount` more entries ahead unless it `showsAll`, and reaches back to
 * `from`, or about a screenful. `nextFrom` reaches twice as far, and is null at the first record.
 */
export async function loadShiftList(jobIds, today, showsAll, from) {
  const ahead = await loadDatesAhead(jobIds, today);
  const near = ahead.slice(0, ENTRIES_AHEAD).at(-1) ?? today;
  const laterCount = ahead.filter((date) => date > near).length;
  const latest = await latestOf(jobIds.map((jobId) => ({ jobId, to: near })));
  if (latest === null) return { cards: [], laterCount, nextFrom: null };

  const until = showsAll ? (ahead.at(-1) ?? latest) : latest;
  const first = earlier(from ?? LAST_DATE, addDays(earlier(latest, today), -FIRST_PAGE_DAYS));
  const ledgers = await Promise.all(jobIds.map((jobId) => loadLedger(jobId, first, until)));
  const byJob = ledgers.filter(Boolean).map((ledger) => statementsOf(ledger));
  const cards = byJob
    .flat()
    .map((statement) => ({
      statement,
      entries: entriesOf(statement)
        .filter(({ date }) => date <= until)
        .reverse(),
    }))
    .filter(({ entries }) => entries.length > 0);

  const before = await latestOf(byJob.map(([{ job, start }]) => ({ jobId: job.id, to: addDays(start, -1) })));
  const nextFrom = before && earlier(before, addDays(first, -daysBetween(first, earlier(latest, today))));
  const rowCount = cards.reduce((count, { entries }) => count + 1 + entries.length, 0);
  if (nextFrom && rowCount < SCREENFUL_ROWS) return loadShiftList(jobIds, today, showsAll, nextFrom);
  return { cards: cards.sort(newestFirst), laterCount, nextFrom };
}

/** Reads the list as it first opens, and what the editor will check its rows against. */
export async function prefetchShiftList() {
  const { jobs, now } = appState();
  const today = localDate(now, (jobById(usualJobId()) ?? jobs[0])?.timezone ?? "UTC");
  await loadShiftsOnDates(addDays(today, -FIRST_PAGE_DAYS), addDays(today, 1));
  await prefetch(
    loadShiftList,
    jobs.map(({ id }) => id),
    today,
    false,
    null,
  );
}

/** For each job, `{ job, statements }`: the periods that touch a month ("YYYY-MM") or are paid in it. */
export async function loadMonth(jobIds, month) {
  const [first, last] = [`${month}-01`, addDays(`${month}-01`, 30)];
  const jobs = jobIds.map(jobById).filter(Boolean);
  const ledgers = await Promise.all(jobs.map((job) => loadLedger(job.id, paidRange(job, first).start, last)));
  return ledgers
    .filter(Boolean)
    .map((ledger) => ({ job: ledger.job, statements: statementsOf(ledger) }))
    .filter(
      ({ job, statements }) =>
        !job.archived || statements.some((statement) => entriesOf(statement).length > 0),
    );
}
