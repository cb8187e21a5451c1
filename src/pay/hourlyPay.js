import { weekdayOf } from "../utils/calendar";
import { HOUR_SECONDS } from "../utils/hours";
import { workedOf } from "./planned";
import { paidSeconds, sumTotals } from "./totals";

function averageOf(shifts) {
  const totals = sumTotals(shifts);
  const seconds = paidSeconds(totals);
  const perHour = (minor) => Math.round((minor * HOUR_SECONDS) / seconds);
  if (seconds === 0) return null;
  return {
    seconds,
    withTips: perHour(totals.grossEstimate),
    withoutTips: perHour(totals.grossEstimate - totals.tips),
  };
}

/**
 * What a worked hour paid over one job's statements, `overall` and `byWeekday` from Sunday. Each is
 * `{ seconds, withTips, withoutTips }`, or null with no such hours. Plans, leave and time on call are left out.
 */
export function hourlyPayOf(statements) {
  const worked = statements
    .flatMap((statement) => workedOf(statement).shifts)
    .filter(({ shift }) => shift.kind === "work");
  const weekdays = Array.from({ length: 7 }, () => []);
  for (const totals of worked) weekdays[weekdayOf(totals.shift.periodDate)].push(totals);
  return { overall: averageOf(worked), byWeekday: weekdays.map(averageOf) };
}
