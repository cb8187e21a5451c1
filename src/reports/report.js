import { compareWithStubs } from "../paystub/check/comparison";
import { localDate } from "../utils/zones";
import { describeComparison } from "../words/comparisonWords";
import {
  BY_DATE_WORKED,
  CURRENCIES_APART,
  cutRemark,
  periodRemarks,
  stubCountRemark,
} from "../words/reportWords";
import { linesOf, printedHours, sharesByShift, sumOf } from "./figures";
import { isWholePeriod, partsOf, sumsByCurrency, sumsByJob } from "./parts";

function comparisonOf({ statement, job, isCut }) {
  const comparison = isCut ? null : compareWithStubs(statement);
  if (!comparison) return null;
  const { verdict, notes, method } = describeComparison(comparison, job.currency);
  const counted = comparison.stubCount > 1 ? [stubCountRemark(comparison.stubCount)] : [];
  return { lines: comparison.lines, remarks: [verdict, ...counted, ...notes], method };
}

function withDetail(part, sections) {
  const lines = linesOf(part.statement);
  const shares = sharesByShift(lines, part.job.currency);
  const entries = part.entries.map((entry) => {
    const own = shares.get(entry.shift?.id) ?? [];
    return { ...entry, shares: own, rounding: sumOf(own, "rounding") };
  });
  // A line is rounded over its whole period, so a part of the period has no sums of its own.
  return {
    ...part,
    entries,
    remarks: periodRemarks(part.statement, printedHours),
    lines: part.isCut ? [] : lines,
    comparison: sections.includes("comparison") ? comparisonOf(part) : null,
  };
}

/**
 * What both formats say about `jobs` over a `range` of dates, from the explained `statements` that touch
 * it. `sections` lists those wanted of "summary", "sums", "shifts" and "comparison". `query` is a query
 * for payroll to print with them.
 */
export function buildReport({ jobs, range, statements, sections, query = null, now }) {
  const parts = partsOf(statements, range, now).map((part) => withDetail(part, sections));
  const currencies = sumsByCurrency(parts);
  const isOnePeriod = isWholePeriod(statements, parts);
  const name = jobs.length === 1 ? jobs[0].name : "All jobs";
  return {
    name,
    range,
    title: `${name} ${range.start} to ${range.end}`,
    today: localDate(now, jobs[0].timezone),
    isOnePeriod,
    // One period's summary is its sums.
    has: (section) => sections.includes(isOnePeriod && section === "sums" ? "summary" : section),
    parts,
    currencies,
    jobs: sumsByJob(parts),
    query,
    remarks: [
      ...parts.filter(({ isCut }) => isCut).map(cutRemark),
      ...(currencies.length > 1 ? [CURRENCIES_APART] : []),
      ...(isOnePeriod ? [] : [BY_DATE_WORKED]),
    ],
  };
}
