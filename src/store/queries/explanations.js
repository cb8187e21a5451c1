import { estimatePeriods } from "../../pay";
import { countedShifts } from "../../pay/clockRun";
import { withoutPlans } from "../../pay/planned";
import { statementsOf } from "../../pay/statements";
import { paidSeconds, paycheckGross } from "../../pay/totals";
import { compareWithStubs, hasDifference } from "../../paystub/check/comparison";
import { explainComparison } from "../../paystub/check/explain/explanations";
import { payrollQuery } from "../../words/payrollQuery";
import { loadLedger, loadStatement } from "./ledgers";

const SLICE_MS = 8;

/** Runs a generator to its end, and lets taps and frames through between slices of it. */
async function inSlices(work) {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    const until = performance.now() + SLICE_MS;
    do {
      const { done, value } = work.next();
      if (done) return value;
    } while (performance.now() < until);
  }
}

/** The likeliest explanations of the period around a date, each a list of causes. */
export async function loadExplanations(jobId, date) {
  const ledger = await loadLedger(jobId, date, date);
  const [statement] = ledger ? statementsOf(ledger) : [];
  const comparison = statement && compareWithStubs(statement);
  if (!hasDifference(comparison)) return [];
  return inSlices(explainComparison(statement, comparison, countedShifts(ledger)));
}

/** The query for payroll with the likeliest explanation; null if the period has no difference. */
export async function loadPayrollQuery(jobId, date) {
  const [likeliest = null] = await loadExplanations(jobId, date);
  const statement = await loadStatement(jobId, date);
  return statement && payrollQuery(statement, likeliest);
}

/** What was worked from `start` to `end`, as if those dates were a period: `{ seconds, grossMinor }`. */
export async function loadWorkedOn(jobId, start, end) {
  const ledger = await loadLedger(jobId, start, end);
  if (!ledger) return null;
  const [{ job, rules, settings }] = statementsOf(ledger);
  const { shifts, bonuses } = withoutPlans(ledger);
  const [estimate] = estimatePeriods({ job, rules, settings, shifts, bonuses, periods: [{ start, end }] });
  return { seconds: paidSeconds(estimate), grossMinor: paycheckGross(estimate) };
}
