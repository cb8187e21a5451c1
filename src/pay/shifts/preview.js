import { isWithin } from "../../utils/calendar";
import { changesGross } from "../plan/effects";
import { changedShifts, statementsOf } from "../statements";

const effectOn = (plan, jobId, date) =>
  plan.effects.find((effect) => effect.job.id === jobId && isWithin(date, effect));

/** What a plan adds to one period's gross, and its effects on the gross of the others. */
export function additionTo(plan, jobId, date) {
  const own = effectOn(plan, jobId, date);
  return {
    added: own ? own.after.grossEstimate - own.before.grossEstimate : 0,
    elsewhere: plan.effects.filter((effect) => effect !== own && changesGross(effect)),
  };
}

/** The period around a date as a plan leaves it. */
export function statementAfter(plan, jobId, date, { explain = false } = {}) {
  const figured = !explain && effectOn(plan, jobId, date)?.after;
  if (figured) return figured;
  const ledger = plan.ledgers.find(({ job, from, to }) => job.id === jobId && from <= date && date <= to);
  return statementsOf({ ...ledger, from: date, to: date }, { explain })[0];
}

/**
 * A plan that saves one shift, from that shift's side: its `totals` and `statement` (in full with `explain`), what
 * is `added` to that period, and the other shifts whose overtime moves (`knockOns`). Everything is
 * measured from the saved records, so an edit shows only what the edit changes. Null without the shift.
 */
export function previewShift(plan, shiftId, options) {
  const shift = plan.ledgers.flatMap(({ shifts }) => shifts).find(({ id }) => id === shiftId);
  if (!shift) return null;
  const statement = statementAfter(plan, shift.jobId, shift.periodDate, options);
  const changes = plan.effects.flatMap(({ before, after }) => changedShifts([before], [after]));
  return {
    ...additionTo(plan, shift.jobId, shift.periodDate),
    statement,
    totals: statement.shifts.find((totals) => totals.shift.id === shiftId),
    knockOns: changes.filter((it) => it.shift.id !== shiftId && it.after.otSeconds !== it.before.otSeconds),
  };
}
