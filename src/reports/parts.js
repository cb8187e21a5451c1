// A report is made of "parts": the share of one job's period that lies within its dates.

import { entriesOf, splitOf } from "../pay/planned";
import { statusOf } from "../pay/statements";
import { emptyTotals, sumTotals } from "../pay/totals";
import { earlier, isWithin, later } from "../utils/calendar";
import { localDate } from "../utils/zones";

const within = (statement, range) => ({
  ...statement,
  shifts: statement.shifts.filter(({ shift }) => isWithin(shift.periodDate, range)),
  bonuses: statement.bonuses.filter(({ date }) => isWithin(date, range)),
  unplanned: statement.unplanned && within(statement.unplanned, range),
});

function entryOf({ date, totals, bonus }, today) {
  if (!bonus)
    return {
      date,
      totals,
      shift: totals.shift,
      isPlanned: totals.shift.status === "planned",
      note: totals.shift.note,
    };
  const paid = { ...emptyTotals(), bonus: bonus.amountMinor, grossEstimate: bonus.amountMinor };
  return { date, totals: paid, shift: null, isPlanned: date > today, note: bonus.note };
}

function partOf(statement, range, now) {
  const { job } = statement;
  const today = localDate(now, job.timezone);
  const included = within(statement, range);
  const entries = entriesOf(included).map((entry) => entryOf(entry, today));
  return {
    statement,
    job,
    entries,
    covered: { start: later(statement.start, range.start), end: earlier(statement.end, range.end) },
    isCut: statement.start < range.start || range.end < statement.end,
    status: statusOf(statement, today),
    payDates: [...new Set(statement.stubs.map(({ payDate }) => payDate).filter(Boolean))].sort(),
    totals: sumTotals(entries.map(({ totals }) => totals)),
    ...splitOf(included, today),
  };
}

/** The parts that hold something, or the one part of a report on a single period. */
export function partsOf(statements, range, now) {
  const parts = statements.map((statement) => partOf(statement, range, now));
  // A cut period whose shifts all lie outside the dates is kept, so that the report can say so.
  const hasRecords = ({ statement: { shifts, bonuses, stubs } }) =>
    shifts.length + bonuses.length + stubs.length > 0;
  return parts.filter((part) => hasRecords(part) || (parts.length === 1 && !part.isCut));
}

export const isWholePeriod = (statements, parts) =>
  statements.length === 1 && parts.length === 1 && !parts[0].isCut;

/** The parts that share a key, such as their job or their currency, each group with its sums. */
export function sumsBy(parts, keyOf) {
  return [...new Set(parts.map(keyOf))].map((key) => {
    const own = parts.filter((part) => keyOf(part) === key);
    const sum = (name) => sumTotals(own.map((part) => part[name]));
    const { job } = own.at(-1);
    return {
      job,
      parts: own,
      totals: sum("totals"),
      earned: sum("earned"),
      planned: sum("planned"),
      hasPlans: own.some(({ hasPlans }) => hasPlans),
    };
  });
}

export const sumsByCurrency = (parts) => sumsBy(parts, ({ job }) => job.currency);

export const sumsByJob = (parts) => sumsBy(parts, ({ job }) => `${job.id} ${job.currency}`);
