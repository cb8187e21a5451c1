import { newId } from "../../device/ids";
import { LONGEST_PERIOD_DAYS, periodAt } from "../../pay/periods";
import { contextDays, datesNeededFor } from "../../pay/rules/reach";
import { statementsOf } from "../../pay/statements";
import { addDays, earlier, isWithin, later } from "../../utils/calendar";
import { appState, jobById, rulesOf } from "../appStore";
import { repository } from "../records";

const LONGEST_CYCLE_DAYS = 84;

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

/** The row that stores the period around a date, for linking a paystub: the one it has, or a new one. */
export async function periodRowAt(job, date) {
  const saved = await loadSavedPeriods(job.id, date, date);
  const { start, end } = periodAt(job, saved, date);
  return saved.find((row) => row.start === start) ?? { id: newId(), jobId: job.id, start, end, terms: null };
}

/** The time zone of the job's shifts on a date: that of their period if it is closed. */
export async function loadZoneOn(job, date) {
  const own = (await loadSavedPeriods(job.id, date, date)).find((row) => isWithin(date, row));
  return own?.terms?.job.timezone ?? job.timezone;
}

const rulesWith = (jobId, saved, others) => [
  ...rulesOf(jobId),
  ...saved.flatMap(({ terms }) => terms?.rules ?? []),
  ...others,
];

/**
 * One job's records for the periods that touch `from` to `to`; null if the job is gone. It has the shifts
 * around them that the job's rules need, and that `otherRules` would.
 */
export async function loadLedger(jobId, from, to, otherRules = []) {
  const job = jobById(jobId);
  if (!job) return null;
  const { settings, clock, now } = appState();
  const rules = rulesOf(jobId);

  const saved = await loadSavedPeriods(jobId, from, to);
  const covered = { start: periodAt(job, saved, from).start, end: periodAt(job, saved, to).end };
  const ofJob = (table, field, { start, end }) =>
    repository().list(table, { where: { jobId }, range: { field, from: start, to: end }, orderBy: field });
  const periodIds = saved.filter(({ start, end }) => end >= from && start <= to).map(({ id }) => id);
  const [shifts, bonuses, stubs, repayingStubs] = await Promise.all([
    ofJob("shifts", "periodDate", datesNeededFor(covered, rulesWith(jobId, saved, otherRules))),
    ofJob("bonuses", "date", covered),
    periodIds.length > 0
      ? repository().list("paystubs", { where: { periodId: periodIds }, orderBy: "createdAt" })
      : [],
    periodIds.length > 0 ? ofJob("paystubs", "repaysThrough", { start: covered.start }) : [],
  ]);
  return { job, rules, settings, saved, shifts, bonuses, stubs, repayingStubs, clock, now, from, to };
}

/** The ledger of every period whose pay a shift on these dates can change. */
export async function loadLedgerAround(jobId, from, to = from, otherRules = []) {
  const saved = await loadSavedPeriods(
    jobId,
    addDays(from, -LONGEST_CYCLE_DAYS),
    addDays(to, LONGEST_CYCLE_DAYS),
  );
  const { before, after } = contextDays(rulesWith(jobId, saved, otherRules));
  return loadLedger(jobId, addDays(from, -after), addDays(to, before), otherRules);
}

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
