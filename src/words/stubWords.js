import { formatDate, formatRange } from "../utils/dates";
import { formatHours, secondsOf } from "../utils/hours";
import { formatMoney } from "../utils/money";

function titleOf({ payDate, periodStart, periodEnd }) {
  if (payDate) return `Paid ${formatDate(payDate)}`;
  if (periodStart && periodEnd) return formatRange({ start: periodStart, end: periodEnd });
  if (periodEnd) return `Ending ${formatDate(periodEnd)}`;
  return periodStart ? `Starting ${formatDate(periodStart)}` : "Undated paystub";
}

function hoursOf({ regularHours, otHours, totalHours }) {
  const text = (hours, kind) => hours !== null && `${formatHours(secondsOf(hours))}${kind}`;
  return totalHours === null
    ? [text(regularHours, " regular"), text(otHours, " overtime")]
    : [text(totalHours, "")];
}

/** Enough to tell one stub from another: `{ title: "Paid Jun 12, 2026", figures: "10.00 h · $220.50" }`. */
export function describeStub(stub, currency) {
  const gross = stub.grossMinor !== null && formatMoney(stub.grossMinor, currency);
  return { title: titleOf(stub), figures: [...hoursOf(stub), gross].filter(Boolean).join(" · ") };
}
