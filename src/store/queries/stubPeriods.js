import { LONGEST_PERIOD_DAYS, periodsBetween } from "../../pay/periods";
import { MOST_DAYS_TO_PAYDAY } from "../../pay/payday";
import { bestOverlap, paidOn } from "../../paystub/check/linking";
import { DATE_FIELDS } from "../../records/paystub";
import { dateRule, errorsOf } from "../../records/validation";
import { addDays, isWithin } from "../../utils/calendar";
import { jobById, todayFor } from "../appStore";
import { repository } from "../records";
import { loadEdgeDate, loadSavedPeriods } from "./ledgers";

const OFFERED_DAYS_BACK = 183;
const PAID_DAYS_BACK = MOST_DAYS_TO_PAYDAY + LONGEST_PERIOD_DAYS;

const soundDate = (date) => (errorsOf({ date: dateRule }, { date }).date ? null : date);

/** The job's periods around a date, in order. */
export async function loadPeriodsNear(job, date, daysBack = OFFERED_DAYS_BACK) {
  const [from, to] = [addDays(date, -daysBack), addDays(date, LONGEST_PERIOD_DAYS)];
  return periodsBetween(job, await loadSavedPeriods(job.id, from, to), from, to);
}

export const newestFirst = (periods) =>
  [...new Map(periods.map((period) => [period.start, period])).values()].sort((a, b) =>
    a.start < b.start ? 1 : -1,
  );

async function hasRecords(jobId, { start, end }) {
  const latest = await loadEdgeDate(jobId, { latest: true, to: end });
  return latest !== null && latest >= start;
}

/** `{ near, best, basis }`: the periods around the stub's "dates" or its "payDate", and the likeliest of them. */
async function placeByDates(job, printed) {
  const dates = Object.fromEntries(DATE_FIELDS.map((name) => [name, soundDate(printed[name])]));
  const periodDate = dates.periodEnd ?? dates.periodStart;
  if (!periodDate && !dates.payDate) return { near: [], best: null, basis: null };
  const near = await loadPeriodsNear(job, periodDate ?? dates.payDate, PAID_DAYS_BACK);
  return periodDate
    ? { near, best: bestOverlap(dates, near), basis: "dates" }
    : { near, best: paidOn(dates.payDate, job, near), basis: "payDate" };
}

/**
 * Where a stub could go: `{ periods, suggested, fit, basis }`, newest first. `openedOn` is a date in the
 * period that the user came from, if any, which is the fit for a stub with no dates. Otherwise the
 * suggestion is the fit if it is sure, unless nothing was tracked then, as happens when a year is misread.
 */
export async function loadStubPeriods(jobId, openedOn, printed) {
  const job = jobById(jobId);
  if (!job) return { periods: [], suggested: null, fit: null, basis: null };
  const recent = await loadPeriodsNear(job, openedOn ?? todayFor(job));
  const { near, best, basis } = await placeByDates(job, printed);
  const periods = newestFirst([...recent, ...near]);

  const isOpened = (period) => Boolean(openedOn) && isWithin(openedOn, period);
  if (!basis) return { periods, suggested: null, fit: periods.find(isOpened) ?? null, basis };
  const isFit = best?.isSure && (isOpened(best.period) || (await hasRecords(jobId, best.period)));
  return { periods, suggested: best?.period ?? null, fit: isFit ? best.period : null, basis };
}

export const listUnlinkedStubs = (jobId) =>
  repository().list("paystubs", { where: { jobId, periodId: null }, orderBy: "createdAt", descending: true });

/** A job's unlinked stubs, `{ stub, suggested }`, each with the period that its dates point to, if any. */
export async function loadUnlinkedStubs(jobId) {
  const job = jobById(jobId);
  const suggest = async (stub) => ({ stub, suggested: (await placeByDates(job, stub)).best?.period ?? null });
  return job ? Promise.all((await listUnlinkedStubs(jobId)).map(suggest)) : [];
}
