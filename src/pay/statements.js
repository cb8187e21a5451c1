// A "ledger" is one job's records around the dates `from` to `to`: `{ job, rules, settings, saved, shifts,
// bonuses, stubs, repayingStubs, clock, now, from, to }`, where `saved` are its stored periods and
// `repayingStubs` may hold back pay for them. A "statement" is a period's estimate with the terms it was
// figured on.

import { expectedShifts, workedSoFar } from "./clockRun";
import { estimatePeriods } from "./engine/estimate";
import { optionsOn } from "./history";
import { periodsBetween } from "./periods";
import { datesNeededFor } from "./rules/reach";
import { kindOf } from "./rules/ruleTypes";
import { sameTotals } from "./totals";

export const isClosed = (saved) => Boolean(saved?.terms);

/** Periods in a row that share their terms, as `{ terms, periods }`. A closed period stands alone. */
function runsOf({ job, rules, settings }, periods, savedAt) {
  const runs = [];
  for (const period of periods) {
    const closedOn = savedAt(period)?.terms;
    const stillAhead = ({ pastOptions = [] }) =>
      pastOptions.filter(({ until }) => period.start <= until).length;
    const key = closedOn ? period.start : `${stillAhead(job)} ${stillAhead(settings)}`;
    if (runs.at(-1)?.key !== key) {
      const terms = closedOn
        ? { ...closedOn, job: { ...job, ...closedOn.job } }
        : { job: optionsOn(job, period.start), rules, settings: optionsOn(settings, period.start) };
      runs.push({ key, terms, periods: [] });
    }
    runs.at(-1).periods.push(period);
  }
  return runs;
}

/** Returns a look-up of the shifts from `start` to `end`. */
function shiftFinder(shifts) {
  const sorted = [...shifts].sort((a, b) =>
    a.periodDate < b.periodDate ? -1 : a.periodDate > b.periodDate ? 1 : 0,
  );
  const countWhile = (holds) => {
    let [low, high] = [0, sorted.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (holds(sorted[middle].periodDate)) low = middle + 1;
      else high = middle;
    }
    return low;
  };
  return ({ start, end }) =>
    sorted.slice(
      countWhile((date) => date < start),
      countWhile((date) => date <= end),
    );
}

/**
 * A statement for each period of the ledger, in order. A period is figured on the options in force on its
 * first day, or on the terms it was closed on. `unplanned` is the same without plans, if there are any.
 */
export function statementsOf(ledger, { explain = false } = {}) {
  const { bonuses, stubs, repayingStubs } = ledger;
  const savedByStart = new Map(ledger.saved.map((saved) => [saved.start, saved]));
  const savedAt = ({ start }) => savedByStart.get(start) ?? null;
  const runs = runsOf(ledger, periodsBetween(ledger.job, ledger.saved, ledger.from, ledger.to), savedAt);
  const shiftsWithin = shiftFinder(expectedShifts(ledger));

  return runs.flatMap(({ terms, periods }) => {
    const shifts = shiftsWithin(
      datesNeededFor({ start: periods[0].start, end: periods.at(-1).end }, terms.rules),
    );
    const estimate = (counted) => estimatePeriods({ ...terms, shifts: counted, bonuses, periods, explain });
    const worked = workedSoFar(shifts);
    const unplanned = worked && estimate(worked);

    return estimate(shifts).map((figures, index) => {
      const saved = savedAt(periods[index]);
      const shared = {
        ...terms,
        saved,
        repayingStubs,
        stubs: saved ? stubs.filter(({ periodId }) => periodId === saved.id) : [],
      };
      return {
        ...figures,
        ...shared,
        unplanned: unplanned && { ...unplanned[index], ...shared, unplanned: null },
      };
    });
  });
}

export function statusOf(statement, today) {
  if (isClosed(statement.saved)) return "closed";
  if (today <= statement.end) return "open";
  return statement.stubs.length > 0 ? "stubbed" : "ended";
}

export function hasOvertimeRule({ rules, start, end }) {
  const applies = (rule) => rule.enabled && (rule.from ?? end) <= end && (rule.to ?? start) >= start;
  return rules.some((rule) => kindOf(rule) === "overtime" && applies(rule));
}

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
