import { termsToSave } from "../../pay/history";
import { statementsOf, statusOf } from "../../pay/statements";
import { todayFor } from "../appStore";
import { loadLedger } from "../queries/ledgers";
import { carryOut } from "./carryOut";

const CANNOT_CLOSE = {
  open: "A period can be closed once it has ended and has a paystub.",
  ended: "Add this period's paystub to close it.",
  closed: "This period is already closed.",
};

export const whyNotClosable = (status) => CANNOT_CLOSE[status] ?? null;

const setTerms = (saved, terms) =>
  carryOut({ kind: "records", put: { periods: [{ ...saved, terms }] }, seen: { periods: [saved] } });

export async function closePeriod(jobId, date) {
  const [statement] = statementsOf(await loadLedger(jobId, date, date));
  const refusal = whyNotClosable(statusOf(statement, todayFor(statement.job)));
  if (refusal) throw new Error(refusal);
  return setTerms(statement.saved, termsToSave(statement));
}

export async function reopenPeriod(jobId, date) {
  const [{ saved }] = statementsOf(await loadLedger(jobId, date, date));
  return saved ? setTerms(saved, null) : false;
}
