import { LONGEST_PERIOD_DAYS, periodAt } from "../../pay/periods";
import { statementsOf, withContext } from "../../pay/statements";
import { addDays, earlier, later } from "../../utils/calendar";
import { appState, jobById, rulesOf } from "../appStore";
import { repository } from "../records";

// A shift can change the pay of its own week, and through days in a row, of the next one.
const REACH_BACK_DAYS = 8;
const REACH_AHEAD_DAYS = 14;

/** The stored periods that could hold, or cut short, a period touching these dates. */
export function loadSavedPeriods(jobId, from, to, reader = repository()) {
  const range = {
    field: "start",
    from: addDays(from, -2 * LONGEST_PERIOD_DAYS),
    to: addDays(to, LONGEST_PERIOD_DAYS),
  };
  return reader.list("periods", { where: { jobId }, range, orderBy: "start" });
}

export async function loadPeriodAt(job, date, reader = repository()) {
  return periodAt(job, await loadSavedPeriods(job.id, date, date, reader), date);
}

/** One job's records for the periods that touch `from` to `to`; null if the job is gone. */
export async function loadLedger(jobId, from, to) {
  const job = jobById(jobId);
  if (!job) return null;
  const { settings } = appState();
  const rules = rulesOf(jobId);

  const saved = await loadSavedPeriods(jobId, from, to);
  const covered = { start: periodAt(job, saved, from).start, end: periodAt(job, saved, to).end };
  const ofJob = (table, field, { start, end }) =>
    repository().list(table, { where: { jobId }, range: { field, from: start, to: end }, orderBy: field });
  const periodIds = saved.filter(({ start, end }) => end >= from && start <= to).map(({ id }) => id);
  const [shifts, bonuses, stubs] = await Promise.all([
    ofJob("shifts", "periodDate", withContext(covered)),
    ofJob("bonuses", "date", covered),
    periodIds.length > 0
      ? repository().list("paystubs", { where: { periodId: periodIds }, orderBy: "createdAt" })
      : [],
  ]);
  return { job, rules, settings, saved, shifts, bonuses, stubs, from, to };
}

/** The ledger of every period whose pay a shift on this date can change. */
export const loadLedgerAround = (jobId, date) =>
  loadLedger(jobId, addDays(date, -REACH_BACK_DAYS), addDays(date, REACH_AHEAD_DAYS));

/** The explained statement of the period around a date; null if the job is gone. */
export async function loadStatement(jobId, date) {
  const ledger = await loadLedger(jobId, date, date);
  return ledger && statementsOf(ledger, { explain: true })[0];
}

/** The date of the job's first (or with `latest`, last) shift or bonus up to `to`; null if it has none. */
export async function loadEdgeDate(jobId, { latest = false, to } = {}) {
  const edge = async (table, field) => {
    const query = { where: { jobId }, range: { field, to }, orderBy: field, descending: latest, limit: 1 };
    return (await repository().list(table, query)).map((record) => record[field]);
  };
  const dates = (await Promise.all([edge("shifts", "periodDate"), edge("bonuses", "date")])).flat();
  return dates.length > 0 ? dates.reduce(latest ? later : earlier) : null;
}
