// A message for the employer, so nothing here may use a shift's or a bonus's note.

import { workedOf } from "../pay/planned";
import { paycheckGross } from "../pay/totals";
import { compareWithStubs, hasDifference } from "../paystub/check/comparison";
import { piecesOf } from "../paystub/check/printings";
import { formatDate, formatRange } from "../utils/dates";
import { formatExactHours } from "../utils/hours";
import { formatMoney, formatMoneyChange } from "../utils/money";
import { listInWords } from "../utils/numbers";
import { formatComparisonLine } from "./comparisonWords";
import { explanationSentence } from "./explanationWords";
import { describeLine } from "./lineWords";
import { entrySeconds, shiftName } from "./shiftRows";

function opening(statement) {
  const payDates = [...new Set(statement.stubs.map(({ payDate }) => payDate).filter(Boolean))];
  const paid =
    payDates.length > 0 ? `, paid on ${listInWords(payDates.map((date) => formatDate(date)))}` : "";
  return `I have a question about my pay for ${formatRange(statement)}${paid}.`;
}

function differences({ lines, paidOut, receivedMinor, openMinor }, currency) {
  const money = (minor) => formatMoney(minor, currency);
  const differing = lines.filter(({ status }) => status !== "match" && status !== "missing");
  return [
    ...differing.map((line) => {
      const { tracked, stub, diff } = formatComparisonLine(line, currency);
      return `${line.label}: ${stub} on the stub, ${tracked} in my records (${diff}).`;
    }),
    ...paidOut.map(
      ({ part }) => `This leaves out ${money(part.amountMinor)} of back pay for ${formatRange(part)}.`,
    ),
    receivedMinor > 0 &&
      openMinor !== null &&
      `${money(receivedMinor)} has been paid since, which leaves a difference of ${formatMoneyChange(openMinor, currency)}.`,
  ].filter(Boolean);
}

/** What is recorded and is in none of the figures, so that payroll can follow the sums. */
const leftOut = ({ apartSeconds, hasPlans }) =>
  [
    apartSeconds > 0 && `My hours leave out ${formatExactHours(apartSeconds)} on call or banked.`,
    hasPlans && "Planned shifts that I have not confirmed are left out.",
  ].filter(Boolean);

/** The shifts that the explanation is about, or with none, all of them. */
function shiftLines({ shifts, job }, causes) {
  const named = causes?.flatMap((cause) => cause.shifts) ?? shifts.map(({ shift }) => shift);
  const once = [...new Map(named.map((shift) => [shift.id, shift])).values()].sort(
    (a, b) => a.start - b.start,
  );
  return once.map((shift) => {
    const totals = shifts.find((each) => each.shift.id === shift.id);
    return [
      shiftName(shift, job),
      shift.kind === "work" && shift.breakMinutes > 0 && `${shift.breakMinutes} min break`,
      totals && formatExactHours(entrySeconds(totals)),
    ]
      .filter(Boolean)
      .join(", ");
  });
}

function arithmetic(worked) {
  const { currency } = worked.job;
  const lineText = (piece) => {
    if (!worked.lines.includes(piece)) {
      return `${piece.group === "tips" ? "Tips" : "Bonus"}: ${formatMoney(piece.pay, currency)}`;
    }
    const { title, sum } = describeLine(piece, currency);
    return `${title}: ${sum}`;
  };
  const pieces = piecesOf(worked).filter(({ pay }) => pay !== 0);
  return [...pieces.map(lineText), `Total: ${formatMoney(paycheckGross(worked), currency)}`];
}

/**
 * `{ title, paragraphs }`, each paragraph a list of lines; null if the stubs don't differ. The statement
 * must be an explained one. `causes` are those of one explanation, or null.
 */
export function payrollQuery(statement, causes) {
  const comparison = compareWithStubs(statement);
  if (!hasDifference(comparison)) return null;
  const worked = workedOf(statement);
  const { currency } = statement.job;
  const shifts = shiftLines(worked, causes);
  return {
    title: `Question about my pay for ${formatRange(statement)}`,
    paragraphs: [
      ["Hello,"],
      [opening(statement), ...differences(comparison, currency)],
      causes && [explanationSentence(causes, currency, "my")],
      shifts.length > 0 && [
        causes ? "The shifts concerned, as I recorded them:" : "The shifts that I recorded:",
        ...shifts,
      ],
      ["My records add up as follows:", ...arithmetic(worked), ...leftOut(comparison)],
      ["Could you check this and let me know? Thank you."],
    ].filter(Boolean),
  };
}

export const queryText = ({ paragraphs }) => paragraphs.map((lines) => lines.join("\n")).join("\n\n");
