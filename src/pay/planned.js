// A plan is a shift that was saved before it was worked. It is in the gross, but not yet earned.

import { HOUR_MS, MINUTE_MS } from "../utils/calendar";
import { localDate } from "../utils/zones";
import { sumTotals } from "./totals";

/** A shift saved this close to its end is taken as worked. */
const ALMOST_OVER_MS = 30 * MINUTE_MS;

/** How long before a plan's start Clock In takes it over. */
const EARLY_START_MS = 2 * HOUR_MS;

export const isPlanned = (shift) => shift.status === "planned";

export const isStillAhead = (shift, now) => shift.end - now > ALMOST_OVER_MS;

/** The shift as it is stored if saved `now`. A plan stays one until its status is changed. */
export function withSavedStatus(shift, now) {
  const status = isPlanned(shift) || isStillAhead(shift, now) ? "planned" : "complete";
  return status === shift.status ? shift : { ...shift, status };
}

/** Whether it is time to ask if this plan was worked. */
export const isDue = (shift, now) => isPlanned(shift) && shift.end <= now;

export const duePlans = ({ shifts }, now) =>
  shifts.map(({ shift }) => shift).filter((shift) => isDue(shift, now));

/** Of one job's shifts, the plan that clocking in `now` takes over: one under way, or else the next. */
export function planToTakeOver(shifts, now) {
  const isNear = (shift) => shift.start - EARLY_START_MS <= now && now < shift.end;
  const [first, second] = shifts
    .filter((shift) => isPlanned(shift) && shift.kind === "work" && isNear(shift))
    .sort((a, b) => a.start - b.start);
  // Of two plans back to back, it is the one whose start is nearer.
  return (second && second.start - now < now - first.start ? second : first) ?? null;
}

/** Timed tags, cut to the time from `start` to `end`. */
export const partsWithin = (parts, start, end) =>
  parts
    .map((part) => ({ ...part, start: Math.max(part.start, start), end: Math.min(part.end, end) }))
    .filter((part) => part.start < part.end);

/**
 * What is left of a plan that shares time with a worked shift: null when that shift is the plan
 * worked, or the plan cut back when the shift only ran into it.
 */
export function giveWay(plan, worked, timezone) {
  const shared = Math.min(plan.end, worked.end) - Math.max(plan.start, worked.start);
  if (shared <= 0) return plan;
  if (2 * shared >= Math.min(plan.end - plan.start, worked.end - worked.start)) return null;

  const [start, end] = worked.start < plan.start ? [worked.end, plan.end] : [plan.start, worked.start];
  if (end - start <= plan.breakMinutes * MINUTE_MS) return null;
  const fits = (part) => start <= part.start && part.start < end;
  return {
    ...plan,
    start,
    end,
    periodDate: start === plan.start ? plan.periodDate : localDate(start, timezone),
    breaks: plan.breaks.every(fits) ? plan.breaks : [],
    timedTags: partsWithin(plan.timedTags, start, end),
  };
}

/** The very same ledger when it has no plans. */
export function withoutPlans(ledger) {
  if (!ledger.shifts.some(isPlanned)) return ledger;
  return { ...ledger, shifts: ledger.shifts.filter((shift) => !isPlanned(shift)) };
}

/** The statement as it stands if no plan is worked. */
export const workedOf = (statement) => statement.unplanned ?? statement;

/**
 * A statement as two totals that add up to it. `earned` is what the period pays without any plan,
 * and without bonuses dated after `today`, so no plan can raise it by pushing work into overtime.
 */
export function splitOf(statement, today) {
  const totalsOf = ({ shifts, bonuses }) => {
    const totals = sumTotals(shifts);
    const bonus = bonuses.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
    return { ...totals, bonus: totals.bonus + bonus, grossEstimate: totals.grossEstimate + bonus };
  };
  const earned = totalsOf({
    shifts: workedOf(statement).shifts,
    bonuses: statement.bonuses.filter(({ date }) => date <= today),
  });
  const planned = totalsOf(statement);
  for (const field of Object.keys(planned)) {
    if (typeof planned[field] === "number") planned[field] -= earned[field];
  }
  const hasPlans = planned.grossEstimate !== 0 || statement.shifts.some(({ shift }) => isPlanned(shift));
  return { earned, planned, hasPlans };
}

/** How many entries of each kind a statement has, and how many of them all are plans. */
export function countEntries({ shifts }) {
  const counts = { work: 0, leave: 0, standby: 0, planned: 0 };
  for (const { shift } of shifts) {
    counts[shift.kind ?? "work"] += 1;
    if (isPlanned(shift)) counts.planned += 1;
  }
  return counts;
}

/** A statement's shifts, `{ date, totals }`, and bonuses, `{ date, bonus }`, in date order. */
export function entriesOf({ shifts, bonuses }) {
  const entries = [
    ...shifts.map((totals) => ({ date: totals.shift.periodDate, totals })),
    ...bonuses.map((bonus) => ({ date: bonus.date, bonus })),
  ];
  // Ties are broken by position, so that shifts keep their order of start.
  return entries
    .map((entry, index) => ({ entry, index }))
    .sort((a, b) =>
      a.entry.date === b.entry.date ? a.index - b.index : a.entry.date < b.entry.date ? -1 : 1,
    )
    .map(({ entry }) => entry);
}
