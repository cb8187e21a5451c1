import { paidSeconds } from "../../pay/totals";
import { formatDay, formatTimes } from "../../utils/dates";
import { formatHours } from "../../utils/hours";
import { formatMoney } from "../../utils/money";

export const shiftTimes = (shift, timezone) =>
  shift.leave ? "Paid leave" : formatTimes(shift.start, shift.end, timezone);

/** A shift's date, times, paid hours and pay, as a ListRow's props. */
export const shiftRowText = (totals, job) => ({
  title: formatDay(totals.shift.periodDate),
  detail: `${shiftTimes(totals.shift, job.timezone)} · ${formatHours(paidSeconds(totals)).replace(" ", "\u00a0")}`,
  value: formatMoney(totals.grossEstimate, job.currency),
});
