import { formatDate, formatRange } from "../utils/dates";
import { formatHours, secondsOf } from "../utils/hours";
import { formatMoney } from "../utils/money";
import { listInWords } from "../utils/numbers";
import { FREQUENCY_NAMES } from "./jobWords";

export const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

/** "May 26 – Jun 2, 2026", or "ending Jun 2, 2026" for a stub that prints only that. */
export function printedDates({ periodStart, periodEnd }) {
  if (periodStart && periodEnd) return formatRange({ start: periodStart, end: periodEnd });
  return periodEnd ? `ending ${formatDate(periodEnd)}` : `starting ${formatDate(periodStart)}`;
}

export const bothDates = (printed, period) =>
  `The paystub's dates: ${printedDates(printed)}. This pay period's: ${formatRange(period)}.`;

function titleOf({ payDate, periodStart, periodEnd }) {
  if (payDate) return `Paid ${formatDate(payDate)}`;
  if (!periodStart && !periodEnd) return "Undated paystub";
  return printedDates({ periodStart, periodEnd }).replace(/^(ending|starting)/, capitalised);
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

export function twinQuestion(twin, currency) {
  const { title, figures } = describeStub(twin, currency);
  return {
    title: "Save the same paystub twice?",
    message: `This job already has one like it (${title}: ${figures}). Paystubs in one period are added up.`,
    action: "Save anyway",
  };
}

export function lostBackPayQuestion(parts, currency) {
  const amounts = parts.map((part) => `${formatMoney(part.amountMinor, currency)} for ${formatRange(part)}`);
  return {
    title: "Remove its back pay?",
    message: `A paystub can only repay periods before its own, so its back pay (${listInWords(amounts)}) will no longer be set apart.`,
    action: "Move paystub",
  };
}

export const deleteStubQuestion = ({ imageName, backPay }) => ({
  title: "Delete this paystub?",
  message: [
    imageName && "Its image goes with it.",
    ...backPay.map((part) => `Its back pay for ${formatRange(part)} goes with it.`),
    "This can't be undone.",
  ]
    .filter(Boolean)
    .join(" "),
  action: "Delete paystub",
  danger: true,
});

/** Why the user must choose a stub's period, given what it prints. */
export const noPeriodReason = (basis) =>
  basis === "payDate"
    ? "The stub gives only its pay date. Choose the period that it pays, or leave it unlinked."
    : "No tracked period fits these dates. Choose one, or leave the stub unlinked.";

export const describeScheduleFix = ({ payFrequency, anchorDate }) =>
  `Paid: ${FREQUENCY_NAMES[payFrequency]}. First day of a period: ${formatDate(anchorDate)}. ` +
  "Earlier periods are redrawn too, except closed ones.";

export const describeWorkedOn = ({ seconds, grossMinor }, currency) =>
  `On the paystub's own dates, your records come to ${formatHours(seconds)} and ${formatMoney(grossMinor, currency)}.`;

export const describeSpare = (spareMinor, shortfall) =>
  `This paystub has ${formatMoney(spareMinor, shortfall.currency)} that your records don't, and ` +
  `${formatRange(shortfall)} is ${formatMoney(-shortfall.openMinor, shortfall.currency)} short.`;
