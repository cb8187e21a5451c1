import { newId } from "../../device/ids";
import { termsToSave } from "../../pay/history";
import { statementsOf, statusOf } from "../../pay/statements";
import { formatMoney } from "../../utils/money";
import { todayFor } from "../appStore";
import { loadLedger, loadPeriodAt } from "../queries/ledgers";
import { confirm } from "../questions";
import { commit } from "../records";

/** Stores the period around a date, which fixes its dates, and returns its record. For linking a paystub. */
export async function storePeriod(tx, job, date) {
  const { start, end } = await loadPeriodAt(job, date, tx);
  const [stored] = await tx.list("periods", { where: { jobId: job.id, start } });
  if (stored) return stored;
  const period = { id: newId(), jobId: job.id, start, end, terms: null };
  await tx.put("periods", period);
  return period;
}

const CANNOT_CLOSE = {
  open: "A period can be closed once it has ended and has a paystub.",
  ended: "Add this period's paystub to close it.",
  closed: "This period is already closed.",
};

export const whyNotClosable = (status) => CANNOT_CLOSE[status] ?? null;

export async function closePeriod(jobId, date) {
  const [statement] = statementsOf(await loadLedger(jobId, date, date));
  const { job, rules, settings, saved } = statement;
  const refusal = whyNotClosable(statusOf(statement, todayFor(job)));
  if (refusal) throw new Error(refusal);
  await commit((tx) => tx.put("periods", { ...saved, terms: termsToSave(job, rules, settings) }));
  return true;
}

export async function reopenPeriod(jobId, date) {
  const ledger = await loadLedger(jobId, date, date);
  const [closed] = statementsOf(ledger);
  const saved = { ...closed.saved, terms: null };
  const [reopened] = statementsOf({ ...ledger, saved: [saved] });

  if (reopened.grossEstimate !== closed.grossEstimate) {
    const [was, becomes] = [closed, reopened].map((it) => formatMoney(it.grossEstimate, it.job.currency));
    const message = `The job's terms have changed since it was closed. Its estimate goes from ${was} to ${becomes}.`;
    if (!(await confirm({ title: "Reopen this period?", message, action: "Reopen" }))) return false;
  }
  await commit((tx) => tx.put("periods", saved));
  return true;
}
