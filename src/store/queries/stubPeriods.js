import { LONGEST_PERIOD_DAYS, periodsBetween } from "../../pay/periods";
import { dateRule, errorsOf } from "../../records/validation";
import { bestOverlap } from "../../paystub/check/linking";
import { addDays, isWithin } from "../../utils/calendar";
import { jobById, todayFor } from "../appStore";
import { loadEdgeDate, loadSavedPeriods } from "./ledgers";

const OFFERED_DAYS_BACK = 183;

const soundDate = (date) => (errorsOf({ date: dateRule }, { date }).date ? null : date);

async function loadPeriodsNear(job, date, daysBack = LONGEST_PERIOD_DAYS) {
  const [from, to] = [addDays(date, -daysBack), addDays(date, LONGEST_PERIOD_DAYS)];
  return periodsBetween(job, await loadSavedPeriods(job.id, from, to), from, to);
}

async function hasRecords(jobId, { start, end }) {
  const latest = await loadEdgeDate(jobId, { latest: true, to: end });
  return latest !== null && latest >= start;
}

/**
 * Where a stub could go: `{ periods, fit }`, newest first. `openedOn` is a date in the period that
 * the user came from, if any, which is the fit for a stub that prints no period. Otherwise `fit` is
 * the best overlap, unless nothing was tracked then, as happens when a year is misread.
 */
export async function loadStubPeriods(jobId, openedOn, printed) {
  const job = jobById(jobId);
  if (!job) return { periods: [], fit: null };
  const dates = { periodStart: soundDate(printed.periodStart), periodEnd: soundDate(printed.periodEnd) };
  const printedDate = dates.periodEnd ?? dates.periodStart;

  const recent = await loadPeriodsNear(job, openedOn ?? todayFor(job), OFFERED_DAYS_BACK);
  const nearStub = printedDate ? await loadPeriodsNear(job, printedDate) : [];
  const byStart = new Map([...recent, ...nearStub].map((period) => [period.start, period]));
  const periods = [...byStart.values()].sort((a, b) => (a.start < b.start ? 1 : -1));

  const isOpened = (period) => Boolean(openedOn) && isWithin(openedOn, period);
  const best = printedDate ? bestOverlap(dates, nearStub) : periods.find(isOpened);
  return { periods, fit: best && (isOpened(best) || (await hasRecords(jobId, best))) ? best : null };
}
