// How a stub's dates stand to the job's periods.

import { paydayOf } from "../../pay/payday";
import { FREQUENCIES, periodContaining } from "../../pay/periods";
import { addDays, daysBetween, earlier, isWithin, later } from "../../utils/calendar";

// A payday that falls on a weekend or a holiday is moved by a few days.
const PAYDAY_DRIFT_DAYS = 3;

const countDays = ({ start, end }) => daysBetween(start, end) + 1;

const sharedDays = (a, b) =>
  Math.max(0, countDays({ start: later(a.start, b.start), end: earlier(a.end, b.end) }));

/** A stub that prints only one end of its period is taken to be as long as the job's own period there. */
function datesCovered({ periodStart, periodEnd }, periods) {
  if (periodStart && periodEnd) return { start: periodStart, end: periodEnd };
  const printed = periodStart ?? periodEnd;
  const around = printed && periods.find((period) => isWithin(printed, period));
  if (!around) return null;
  const reach = countDays(around) - 1;
  return { start: periodStart ?? addDays(periodEnd, -reach), end: periodEnd ?? addDays(periodStart, reach) };
}

/** The one of `periods` that holds most of the stub's days, `{ period, isSure }`: sure if that is over half. */
export function bestOverlap(stub, periods) {
  const covered = datesCovered(stub, periods);
  if (!covered || covered.end < covered.start) return null;
  const most = Math.max(...periods.map((period) => sharedDays(period, covered)));
  const period = periods.find((each) => sharedDays(each, covered) === most);
  return most > 0 ? { period, isSure: most * 2 > countDays(covered) } : null;
}

/** The one of `periods`, which are in order, that a pay date pays. Only the job's payday makes that sure. */
export function paidOn(payDate, job, periods) {
  const driftOf = (period) => Math.abs(daysBetween(paydayOf(job, period), payDate));
  const least = job.payday ? Math.min(PAYDAY_DRIFT_DAYS, ...periods.map(driftOf)) : null;
  const paid = periods.filter((period) => job.payday && driftOf(period) === least);
  const period = paid.at(-1) ?? periods.filter(({ end }) => end <= payDate).at(-1);
  return period ? { period, isSure: paid.length === 1 } : null;
}

const printsDates = ({ periodStart, periodEnd }) => Boolean(periodStart || periodEnd);

const hasDatesOf = ({ periodStart, periodEnd }, { start, end }) =>
  (periodStart ?? start) === start && (periodEnd ?? end) === end;

/**
 * The `{ periodStart, periodEnd }` that the stubs print, if it is not their period's; else null. One
 * stub with the period's dates is enough, since a bonus or a correction beside it has dates of its own.
 */
export function otherDatesOf(stubs, period) {
  const edge = (name, outer) => {
    const dates = stubs.map((stub) => stub[name]).filter(Boolean);
    return dates.length > 0 ? dates.reduce(outer) : null;
  };
  const together = { periodStart: edge("periodStart", earlier), periodEnd: edge("periodEnd", later) };
  const agrees = (stub) => !printsDates(stub) || hasDatesOf(stub, period);
  return [...stubs, together].some(agrees) ? null : together;
}

/**
 * The `{ payFrequency, anchorDate }` that gives a period of the printed dates, if there is one and it
 * is not what the job has. Some stubs print the next period's first day as their end.
 */
export function scheduleFor({ periodStart, periodEnd }, job, period) {
  const anchorDate = periodStart ?? addDays(periodEnd, 1);
  const frequencies = [job.payFrequency, ...Object.keys(FREQUENCIES)];
  const endingOn = (end) =>
    frequencies.find((payFrequency) => {
      const made = periodContaining({ payFrequency, anchorDate }, periodStart ?? periodEnd);
      return hasDatesOf({ periodStart, periodEnd: end }, made);
    });
  const payFrequency = endingOn(periodEnd) ?? (periodStart && endingOn(addDays(periodEnd, -1)));
  if (!payFrequency) return null;
  const made = periodContaining({ payFrequency, anchorDate }, periodStart ?? periodEnd);
  return made.start === period.start && made.end === period.end ? null : { payFrequency, anchorDate };
}
