import { addDays, daysBetween, earlier, isWithin, later } from "../../utils/calendar";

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

/** The one of `periods` that holds most of the stub's days; null if none holds more than half. */
export function bestOverlap(stub, periods) {
  const covered = datesCovered(stub, periods);
  if (!covered || covered.end < covered.start) return null;
  return periods.find((period) => sharedDays(period, covered) * 2 > countDays(covered)) ?? null;
}
