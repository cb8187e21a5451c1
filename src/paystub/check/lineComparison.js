// A stub's earnings lines beside the breakdown, one row for each thing that a label can mean.

import { workedOf } from "../../pay/planned";
import { PAY_GROUPS } from "../../pay/totals";
import { HOUR_SECONDS } from "../../utils/hours";
import { isWithinTolerance, mismatchIn } from "./comparison";
import { addLines, hasFigures } from "./earningsLines";
import { linesTest } from "./explain/linesFit";
import { BACK_PAY, IGNORED, labelKey, meaningOfRule, meaningsOf } from "./labels";
import { groupsOf, piecesOf, printingOf, printingsOf, printsAs } from "./printings";
import { backPayOf, payingStubs, stubsLines } from "./stubSide";

// These change time or the rate, and have no line of their own.
const UNPAID_RULES = ["punchRounding", "lengthRounding", "autoBreak", "roleRate"];

const ORDER = [...PAY_GROUPS.map(({ key }) => key), BACK_PAY];

/** A piece goes to its rule's row if the stub has one, and else to its group's. */
function meaningOfPiece({ group, rule }, printed) {
  const own = rule && meaningOfRule(rule);
  if (printed.has(own)) return own;
  return own && group === "differential" && !printed.has(group) ? own : group;
}

function statusOf({ tracked, stub }, currency) {
  if (!stub) return isWithinTolerance(tracked.pay, "money", currency) ? "match" : "mismatch";
  const gaps = [
    ["money", stub.amountMinor === null ? null : stub.amountMinor - tracked.pay],
    ["hours", stub.hours && tracked.seconds > 0 ? stub.hours - tracked.seconds / HOUR_SECONDS : null],
  ].filter(([, diff]) => diff !== null);
  if (gaps.length === 0) return "missing";
  return gaps.every(([unit, diff]) => isWithinTolerance(diff, unit, currency)) ? "match" : "mismatch";
}

/**
 * `{ rows, labels }`, or null if the stubs' lines can't be compared. A row is `{ meaning, printedAs, tracked,
 * stub, status }`. `labels` has one line for each label, with its `meaning` if that is known.
 */
export function compareLines(statement, comparison) {
  const all = stubsLines(statement)
    ?.filter(hasFigures)
    .map((line) => ({ ...line, meaning: line.isBackPay ? BACK_PAY : meaningsOf(line.label, statement)[0] }));
  if (!all?.length) return null;
  const labels = groupsOf(all, ({ label }) => labelKey(label)).map((lines) => ({
    ...lines[0],
    ...addLines(lines),
  }));
  const hasUnknown = all.some(({ meaning }) => !meaning);

  const worked = workedOf(statement);
  const backPay = backPayOf(payingStubs(statement.stubs)).map(({ part }) => ({
    group: BACK_PAY,
    seconds: 0,
    pay: part.amountMinor,
  }));
  const printed = new Set(
    all.map(({ meaning }) => meaning).filter((meaning) => meaning && meaning !== IGNORED),
  );
  const pieces = [...piecesOf(worked).filter(({ pay }) => pay !== 0), ...backPay];
  const meanings = new Set([...pieces.map((piece) => meaningOfPiece(piece, printed)), ...printed]);

  // The same pay can be laid out another way, such as a night rate in place of regular pay plus an extra.
  const own = all.filter(({ isBackPay }) => !isBackPay);
  const isSamePay = comparison.state === "match" && linesTest(own, statement)(worked);
  const rows = [...meanings].map((meaning) => {
    const lines = all.filter((line) => line.meaning === meaning);
    const tracked = printingOf(pieces.filter((piece) => meaningOfPiece(piece, printed) === meaning));
    const row = { meaning, printedAs: [...new Set(lines.map(({ label }) => label))], tracked };
    const stub = lines.length > 0 ? addLines(lines) : null;
    const status = statusOf({ tracked, stub }, statement.job.currency);
    if (status !== "mismatch") return { ...row, stub, status };
    if (!stub && hasUnknown) return { ...row, stub, status: "missing" };
    return { ...row, stub, status: isSamePay ? "otherLayout" : mismatchIn(comparison.state) };
  });
  const place = ({ meaning, tracked }) =>
    ORDER.indexOf(tracked.meanings[0] ?? (ORDER.includes(meaning) ? meaning : "differential"));
  return { rows: rows.sort((a, b) => place(a) - place(b)), labels };
}

/** What a printed line could mean in this job, with the pay that has its very figures first. */
export function meaningsOnOffer(line, statement) {
  const paying = statement.rules.filter((rule) => !UNPAID_RULES.includes(rule.type));
  const alike = printingsOf(piecesOf(workedOf(statement)))
    .filter((printing) => printsAs(line, printing) && new Set(printing.meanings).size <= 2)
    .map(({ meanings }) => meanings.at(-1));
  const offered = [...PAY_GROUPS.map(({ key }) => key), ...paying.map(meaningOfRule), BACK_PAY, IGNORED];
  return [...new Set([...alike.filter((meaning) => offered.includes(meaning)), ...offered])];
}
