import { isClosed, statementsOf } from "../../pay/statements";
import { sameTotals } from "../../pay/totals";
import { formatRange } from "../../utils/dates";
import { formatMoney } from "../../utils/money";
import { loadLedgerAround } from "../queries/ledgers";
import { confirm } from "../questions";

const DATE_FIELDS = { shifts: "periodDate", bonuses: "date" };

const holds = (statement, id) =>
  statement.shifts.some(({ shift }) => shift.id === id) || statement.bonuses.some((bonus) => bonus.id === id);

function describe(before, after) {
  const [was, becomes] = [before, after].map(({ grossEstimate }) =>
    formatMoney(grossEstimate, before.job.currency),
  );
  const effect =
    was === becomes ? `Its estimate stays ${was}.` : `Its estimate goes from ${was} to ${becomes}.`;
  return `${formatRange(before)} is closed. ${effect}`;
}

/**
 * Asks before a shift or bonus goes from `old` to `next` (either may be null), if that changes a
 * closed period's records or its total. A neighbouring period can do so through a shared week.
 */
export async function confirmClosedChanges(table, old, next) {
  const { id } = old ?? next;
  const effects = new Set();
  for (const record of [old, next].filter(Boolean)) {
    const ledger = await loadLedgerAround(record.jobId, record[DATE_FIELDS[table]]);
    if (!ledger?.saved.some(isClosed)) continue;
    const others = ledger[table].filter((other) => other.id !== id);
    const after = statementsOf({
      ...ledger,
      [table]: next?.jobId === record.jobId ? [...others, next] : others,
    });
    statementsOf(ledger).forEach((before, index) => {
      const isChanged = holds(before, id) || holds(after[index], id) || !sameTotals(before, after[index]);
      if (isClosed(before.saved) && isChanged) effects.add(describe(before, after[index]));
    });
  }
  if (effects.size === 0) return true;
  return confirm({
    title: "Change a closed period?",
    message: [...effects].join("\n\n"),
    action: "Change it",
  });
}
