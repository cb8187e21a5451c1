// A "ledger" is one job's records around the dates `from` to `to`:
// `{ job, rules, settings, saved, shifts, bonuses, stubs, from, to }`, where `saved` are its stored
// periods. A "statement" is a period's estimate with the terms it was figured on.

import { addDays, isWithin } from "../utils/calendar";
import { estimatePeriods } from "./engine/estimate";
import { periodsBetween } from "./periods";
import { kindOf } from "./rules/ruleTypes";
import { sameTotals, sumTotals } from "./totals";

/** The engine needs 14 days of shifts on each side; a held period date can be one day off. */
export const CONTEXT_DAYS = 15;

export const withContext = ({ start, end }) => ({
  start: addDays(start, -CONTEXT_DAYS),
  end: addDays(end, CONTEXT_DAYS),
});

export const isClosed = (saved) => Boolean(saved?.terms);

/** A statement for each period of the ledger, in order. Closed periods use their saved terms. */
export function statementsOf(ledger, { explain = false } = {}) {
  const { job, rules, settings, bonuses, stubs } = ledger;
  const savedByStart = new Map(ledger.saved.map((saved) => [saved.start, saved]));
  const periods = periodsBetween(job, ledger.saved, ledger.from, ledger.to);
  const estimates = estimatePeriods({
    job,
    rules,
    settings,
    bonuses,
    shifts: ledger.shifts,
    periods,
    explain,
  });

  return periods.map((period, index) => {
    const saved = savedByStart.get(period.start) ?? null;
    const links = { saved, stubs: saved ? stubs.filter((stub) => stub.periodId === saved.id) : [] };
    if (!isClosed(saved)) return { ...estimates[index], job, rules, settings, ...links };

    const terms = { ...saved.terms, job: { ...job, ...saved.terms.job } };
    const nearby = withContext(period);
    const shifts = ledger.shifts.filter((shift) => isWithin(shift.periodDate, nearby));
    const [estimate] = estimatePeriods({ ...terms, shifts, bonuses, periods: [period], explain });
    return { ...estimate, ...terms, ...links };
  });
}

export function statusOf(statement, today) {
  if (isClosed(statement.saved)) return "closed";
  if (today <= statement.end) return "open";
  return statement.stubs.length > 0 ? "stubbed" : "ended";
}

export const NO_OVERTIME_REMARK =
  "No overtime rule applies to this period, so every hour is estimated as regular time.";

export function hasOvertimeRule({ rules, start, end }) {
  const applies = (rule) => rule.enabled && (rule.from ?? end) <= end && (rule.to ?? start) >= start;
  return rules.some((rule) => kindOf(rule) === "overtime" && applies(rule));
}

/** The ledger with a shift put in, or (when `shift` is null) taken out. */
export const withShift = (ledger, id, shift) => ({
  ...ledger,
  shifts: [...ledger.shifts.filter((other) => other.id !== id), ...(shift ? [shift] : [])],
});

/** The shifts in both lists of statements whose figures differ, as `{ shift, before, after, statement }`. */
export function changedShifts(before, after) {
  const afterById = new Map(after.flatMap(({ shifts }) => shifts.map((totals) => [totals.shift.id, totals])));
  return before.flatMap((statement) =>
    statement.shifts
      .map((totals) => ({
        shift: totals.shift,
        before: totals,
        after: afterById.get(totals.shift.id),
        statement,
      }))
      .filter((change) => change.after && !sameTotals(change.before, change.after)),
  );
}

export const isPlanned = (shift, now) => shift.start > now;

/** What is still to come in a statement: its future shifts, and bonuses dated after today. */
export function plannedTotals({ shifts, bonuses }, now, today) {
  const totals = sumTotals(shifts.filter(({ shift }) => isPlanned(shift, now)));
  const bonus = bonuses.reduce((sum, { date, amountMinor }) => (date > today ? sum + amountMinor : sum), 0);
  return { ...totals, bonus: totals.bonus + bonus, grossEstimate: totals.grossEstimate + bonus };
}
