import { nextPayday, paidRange } from "../../pay/payday";
import { statementsOf } from "../../pay/statements";
import { earlier, isWithin, later } from "../../utils/calendar";
import { localDate } from "../../utils/zones";
import { appState, jobById } from "../appStore";
import { loadLedger, loadStatement } from "./ledgers";
import { prefetch } from "./useQuery";

/** The job's period around `date`, with its `ledger` and the next `payday` from `today` on; null if the job is gone. */
export async function loadHomeFigures(jobId, date, today) {
  const job = jobById(jobId);
  if (!job) return null;
  const paid = paidRange(job, today);
  const ledger = await loadLedger(job.id, earlier(date, paid.start), later(date, paid.end));
  if (!ledger) return null;
  const statements = statementsOf(ledger);
  return {
    ledger,
    statement: statements.find((statement) => isWithin(date, statement)),
    payday: nextPayday(ledger.job, statements, today),
  };
}

/** `[date, today]` for a job: Home shows its current period, or the one that its running shift began in. */
export function homeDates({ clock, now }, job) {
  const today = localDate(now, job.timezone);
  return [clock?.stoppedAt === null && clock.shift.jobId === job.id ? clock.shift.periodDate : today, today];
}

/** Reads the period that a job's card on Home opens. */
export async function prefetchHomePeriod(job) {
  const figures = await prefetch(loadHomeFigures, job.id, ...homeDates(appState(), job));
  return figures && prefetch(loadStatement, job.id, figures.statement.start);
}

export function prefetchHome() {
  const state = appState();
  const jobs = state.jobs.filter(({ archived }) => !archived);
  return Promise.all(jobs.map((job) => prefetch(loadHomeFigures, job.id, ...homeDates(state, job))));
}
