import { nextPayday, paidRange } from "../../pay/payday";
import { statementsOf } from "../../pay/statements";
import { earlier, isWithin, later } from "../../utils/calendar";
import { jobById } from "../appStore";
import { loadLedger } from "./ledgers";

/** The job's period around `date`, with its `ledger` and the next `payday` from `today` on; null if the job is gone. */
export async function loadHomeFigures(jobId, date, today) {
  const job = jobById(jobId);
  if (!job) return null;
  const paid = paidRange(job, today);
  const ledger = await loadLedger(job.id, earlier(date, paid.start), later(date, paid.end));
  if (!ledger) return null;
  const statements = statementsOf(ledger);
  return {
    ledger,
    statement: statements.find((statement) => isWithin(date, statement)),
    payday: nextPayday(ledger.job, statements, today),
  };
}
