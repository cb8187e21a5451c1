import { countEntries } from "../pay/planned";
import { paidSeconds } from "../pay/totals";
import { formatExactHours } from "../utils/hours";
import { listInWords, plural } from "../utils/numbers";

export const PERIOD_STATUS_NAMES = { open: "Open", ended: "Ended", stubbed: "Stubbed", closed: "Closed" };

export const NO_OVERTIME_REMARK =
  "No overtime rule applies to this period, so every hour is estimated as regular time.";

/** "4 shifts and 1 day of leave · 40.00 h" */
export function entriesSummary(statement) {
  const { work, leave } = countEntries(statement);
  const counts = [
    (work > 0 || leave === 0) && plural(work, "shift"),
    leave > 0 && `${plural(leave, "day")} of leave`,
  ];
  return `${listInWords(counts.filter(Boolean))} · ${formatExactHours(paidSeconds(statement))}`;
}

/** The time that is not among the paid hours, or null when there is none. */
export function timeApartSummary({ standbySeconds, bankedSeconds }) {
  const parts = [
    standbySeconds > 0 && `${formatExactHours(standbySeconds)} on call`,
    bankedSeconds > 0 && `${formatExactHours(bankedSeconds)} of overtime worked and banked`,
  ].filter(Boolean);
  return parts.length > 0 ? `Also ${listInWords(parts)}.` : null;
}
