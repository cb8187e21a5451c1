// What a job's stored records must do to follow a new schedule or time zone.

import { dayOf, earlier, isWithin, later } from "../../utils/calendar";
import { localDate } from "../../utils/zones";
import { periodAt, periodsBetween } from "../periods";
import { isClosed } from "../statements";

const sharedDays = (a, b) => dayOf(earlier(a.end, b.end)) - dayOf(later(a.start, b.start)) + 1;

const sameDates = (a, b) => a.start === b.start && a.end === b.end;

/** The period that has most of a stub's days: those it prints, unless it was linked elsewhere by hand. */
function periodFor(stub, old, job, fixed) {
  const printed = { start: stub.periodStart ?? old.start, end: stub.periodEnd ?? old.end };
  const dates = sharedDays(printed, old) > 0 ? printed : old;
  return periodsBetween(job, fixed, dates.start, dates.end)
    .filter((period) => !fixed.some((row) => isClosed(row) && row.start === period.start))
    .reduce((best, period) => (sharedDays(period, dates) > sharedDays(best, dates) ? period : best));
}

/** Stored periods from `from` on take the new schedule's dates, and their stubs follow. Closed ones stay. */
export function redrawWrites(job, from, { saved, stubs }, newId) {
  const mayMove = (row) => !isClosed(row) && (from === null || row.end >= from);
  const fixed = saved.filter((row) => !mayMove(row));
  const moved = saved.filter((row) => mayMove(row) && !sameDates(row, periodAt(job, fixed, row.start)));
  const rows = new Map(saved.filter((row) => !moved.includes(row)).map((row) => [row.start, row]));

  const paystubs = moved.flatMap((old) =>
    stubs
      .filter(({ periodId }) => periodId === old.id)
      .map((stub) => {
        const { start, end } = periodFor(stub, old, job, fixed);
        if (!rows.has(start)) rows.set(start, { id: newId(), jobId: job.id, start, end, terms: null });
        return { ...stub, periodId: rows.get(start).id };
      }),
  );
  return {
    put: { periods: [...rows.values()], paystubs },
    remove: { periods: moved },
    questions: paystubs.length > 0 ? [{ kind: "stubsMove", count: paystubs.length }] : [],
  };
}

/** Shifts keep their instants. Their dates follow the new zone, but none enters or leaves a closed period. */
export function zoneWrites(was, timezone, { saved, shifts }) {
  const timed = shifts.filter(({ kind }) => kind !== "leave");
  if (timed.length === 0) return {};
  const closed = saved.filter(isClosed);
  const isHeld = (date) => closed.some((period) => isWithin(date, period));
  const redated = timed.flatMap((shift) => {
    const periodDate = localDate(shift.start, timezone);
    const stays = periodDate === shift.periodDate || isHeld(periodDate) || isHeld(shift.periodDate);
    return stays ? [] : { ...shift, periodDate };
  });
  const latest = timed.reduce((start, shift) => Math.max(start, shift.start), -Infinity);
  return {
    put: { shifts: redated },
    questions: [{ kind: "zone", was, becomes: timezone, latest, count: redated.length }],
  };
}
