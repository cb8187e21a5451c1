import { hourlyPayOf } from "../../pay/hourlyPay";
import { statementsOf } from "../../pay/statements";
import { compareWithStubs, hasDifference } from "../../paystub/check/comparison";
import { isWholePeriod, partsOf, sumsByCurrency } from "../../reports/parts";
import { appState } from "../appStore";
import { loadLedger } from "./ledgers";
import { loadYear } from "./periodLists";

/** The statements of the jobs' periods that touch a range of dates, job by job. */
export async function loadStatements(jobIds, { start, end }, options) {
  const ledgers = await Promise.all(jobIds.map((jobId) => loadLedger(jobId, start, end)));
  return ledgers.flatMap((ledger) => (ledger ? statementsOf(ledger, options) : []));
}

/** What a report of these jobs and dates would hold. */
export async function loadReportOutline(jobIds, range) {
  const statements = await loadStatements(jobIds, range);
  const parts = partsOf(statements, range, appState().now);
  const isOnePeriod = isWholePeriod(statements, parts);
  return {
    isOnePeriod,
    hasQuery: isOnePeriod && hasDifference(compareWithStubs(statements[0])),
    shiftCount: parts.flatMap(({ entries }) => entries).filter(({ shift }) => shift?.kind === "work").length,
    grosses: sumsByCurrency(parts).map(({ job, totals }) => ({
      currency: job.currency,
      minor: totals.grossEstimate,
    })),
    cutCount: parts.filter(({ isCut }) => isCut).length,
    hasStub: parts.some(({ isCut, statement }) => !isCut && statement.stubs.length > 0),
  };
}

/** What an hour paid in a year at each job but one, as `{ job, pay }`. Jobs with no work that year are left out. */
export async function loadOtherJobsPay(exceptId, year, today) {
  const others = appState().jobs.filter(({ id }) => id !== exceptId);
  const years = await Promise.all(others.map(({ id }) => loadYear(id, year, null, today)));
  return others.flatMap((job, index) => {
    const periods = years[index]?.year === year ? years[index].periods : [];
    const { overall } = hourlyPayOf(periods.map(({ statement }) => statement));
    return overall ? [{ job, pay: overall }] : [];
  });
}
