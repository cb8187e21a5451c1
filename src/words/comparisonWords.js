import { TOLERANCE_HOURS } from "../paystub/check/comparison";
import { groupsOf, sumOf } from "../paystub/check/printings";
import { formatDate, formatRange } from "../utils/dates";
import { formatHours, secondsOf } from "../utils/hours";
import { formatMoney, formatMoneyChange, minorPerUnit } from "../utils/money";
import { listInWords, plural } from "../utils/numbers";
import { describeStub, printedDates } from "./stubWords";

export const STATUS_NAMES = {
  match: "Match",
  mismatch: "Mismatch",
  missing: "Missing",
  repaid: "Repaid",
  explained: "Explained",
  otherDates: "Other dates",
  otherLayout: "Laid out differently",
};

export const hoursText = (hours) => `${hours < 0 ? "−" : ""}${formatHours(secondsOf(Math.abs(hours)))}`;

export const hoursChange = (hours) => `${hours > 0 ? "+" : ""}${hoursText(hours)}`;

/** A line's figures as text, with a dash where the stub has none. */
export function formatComparisonLine({ unit, tracked, stub, diff }, currency) {
  const [plain, change] = unit === "hours" ? [hoursText, hoursChange] : [formatMoney, formatMoneyChange];
  return {
    tracked: plain(tracked, currency),
    stub: stub === null ? "—" : plain(stub, currency),
    diff: diff === null ? "—" : change(diff, currency),
  };
}

const namesOf = (lines) => listInWords(lines.map(({ label }) => label.toLowerCase()));

function openVerdict({ lines, receivedMinor, openMinor }, money) {
  if (receivedMinor === 0 || openMinor === null) {
    const differing = lines.filter(({ status }) => status === "mismatch");
    return `Differs from your records in ${differing.length > 0 ? namesOf(differing) : "its back pay"}.`;
  }
  return openMinor < 0
    ? `${money(receivedMinor)} has been repaid, and ${money(-openMinor)} is still open.`
    : `With ${money(receivedMinor)} of back pay, this is ${money(openMinor)} over your records.`;
}

const VERDICTS = {
  match: ({ lines }) =>
    lines.some(({ status }) => status === "match")
      ? "Every figure entered matches your records."
      : "No figure here can be compared with this period's records yet.",
  open: openVerdict,
  asked: (comparison, money) =>
    `${openVerdict(comparison, money)} You asked about it on ${formatDate(comparison.followUp.on)}.`,
  explained: ({ followUp }) => `You marked the difference as explained on ${formatDate(followUp.on)}.`,
  repaid: ({ isRepaid, receivedMinor, followUp }, money) =>
    isRepaid
      ? `The difference was repaid with ${money(receivedMinor)} of back pay.`
      : `You marked the difference as repaid on ${formatDate(followUp.on)}.`,
  otherDates: ({ otherDates }) =>
    `The paystub's dates (${printedDates(otherDates)}) are not this period's, so the figures can't be compared yet.`,
};

function notesOf({ lines, cashTips, tipOut, apartSeconds, hasPlans, paidOut, received }, money, currency) {
  const partial = lines.filter(({ isPartial }) => isPartial);
  return [
    cashTips > 0 && `The tracked gross leaves out ${money(cashTips)} of cash tips, which you took home.`,
    tipOut > 0 && `The ${money(tipOut)} that you tipped out is not taken off the tracked gross.`,
    apartSeconds > 0 && `The tracked hours leave out ${formatHours(apartSeconds)} on call or banked.`,
    hasPlans && "Planned shifts are left out until you confirm them.",
    partial.length > 0 && `Only some of these paystubs give ${namesOf(partial)}, so no sum is shown.`,
    ...paidOut.map(
      ({ part }) =>
        `The paystub's figures leave out ${money(part.amountMinor)} of back pay for ${formatRange(part)}.`,
    ),
    ...received.map(
      ({ stub, part }) =>
        `Another paystub (${describeStub(stub, currency).title}) has ${money(part.amountMinor)} of back pay for this period.`,
    ),
  ].filter(Boolean);
}

/** The whole comparison in a sentence or two, with what its reader needs to know. */
export function describeComparison(comparison, currency) {
  const money = (minor) => formatMoney(minor, currency);
  return {
    verdict: VERDICTS[comparison.state](comparison, money),
    notes: notesOf(comparison, money, currency),
    method:
      `Each difference is the paystub minus your records. Hours match within ${hoursText(TOLERANCE_HOURS)}, and gross ` +
      `pay within ${money(minorPerUnit(currency))}. Total hours include paid leave.`,
  };
}

/** Home's line, of `{ open, unlinked }`. Currencies stay apart, and what is over never hides what is short. */
export function describeOpenItems({ open, unlinked }) {
  const sized = open.filter(({ state, openMinor }) => state !== "otherDates" && openMinor);
  const amounts = groupsOf(sized, ({ currency, openMinor }) => `${currency} ${openMinor < 0}`).map(
    (alike) => {
      const sum = sumOf(alike, ({ openMinor }) => openMinor);
      return `${formatMoney(Math.abs(sum), alike[0].currency)} ${sum < 0 ? "short" : "over"}`;
    },
  );
  const differences = `${plural(open.length, "paystub difference")} open`;
  return [
    open.length > 0 && (amounts.length > 0 ? `${differences}: ${listInWords(amounts)}` : differences),
    unlinked.length > 0 && plural(unlinked.length, "unlinked paystub"),
  ]
    .filter(Boolean)
    .join(" · ");
}
