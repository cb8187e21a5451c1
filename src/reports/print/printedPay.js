import { PAY_GROUPS, TIME_APART, paidSeconds } from "../../pay/totals";
import { formatDate, formatRange } from "../../utils/dates";
import { formatMoney, minorPerUnit } from "../../utils/money";
import { formatNumber } from "../../utils/numbers";
import { APART_REMARK } from "../../words/reportWords";
import { GROSS_HEADING } from "../../words/shiftCells";
import { PERIOD_STATUS_NAMES } from "../../words/periodSummary";
import { enteredPay, printedHours, withTimesSpelt } from "../figures";
import { tableBlocks } from "./blocks";

const decimalsIn = (plain) => plain.split(".")[1]?.length ?? 0;

/** A line of time has its hours in decimals, with the rate that goes with those digits. */
function productOf({ words, plain, kind }, currency) {
  if (plain.unit !== "hour" || kind === "units") return `${words.quantity} × ${words.rate}`;
  const hours = formatNumber(Number(plain.quantity), Math.max(2, decimalsIn(plain.quantity)), 2);
  const extraDigits = decimalsIn(plain.rate) - Math.log10(minorPerUnit(currency));
  return `${hours} h × ${formatMoney(plain.rate * minorPerUnit(currency), currency, extraDigits)}`;
}

/** The gross by kind of pay. Given a period's `lines`, each kind opens into its sums. */
export function payTable({ totals, job: { currency }, earned, planned, hasPlans }, lines = null) {
  const money = (minor) => formatMoney(minor, currency);
  const hours = (seconds) => (seconds === undefined ? "" : printedHours(seconds));
  const sum = (label, seconds, pay, look) => ({
    cells: [label, "", hours(seconds), pay === null ? "" : money(pay)],
    look,
  });
  const partsOf = (key) => [
    ...lines
      .filter(({ group }) => group === key)
      .map((line) => ({
        cells: [line.words.title, `${productOf(line, currency)} = ${money(line.pay)}`, "", ""],
        details: line.words.workings.map(withTimesSpelt),
        look: "part",
      })),
    ...enteredPay(totals, lines)
      .filter(({ group }) => group === key)
      .map(({ title, pay }) => ({ cells: [`${title}: ${money(pay)}`, "", "", ""], look: "part" })),
  ];
  const isShown = ({ key, pay }) =>
    key === "regular" || totals[pay] !== 0 || (lines && partsOf(key).length > 0);
  const apart = TIME_APART.filter(({ seconds }) => totals[seconds] > 0);
  return tableBlocks(
    ["Pay", lines ? "Sum" : "", "Hours", "Amount"],
    [
      ...PAY_GROUPS.filter(isShown).flatMap(({ key, label, seconds, pay }) => [
        sum(label, totals[seconds], totals[pay], "group"),
        ...(lines ? partsOf(key) : []),
      ]),
      sum(GROSS_HEADING, paidSeconds(totals), totals.grossEstimate, "total"),
      ...(hasPlans
        ? [
            sum("Earned so far", paidSeconds(earned), earned.grossEstimate, "part"),
            sum("Planned", paidSeconds(planned), planned.grossEstimate, "part"),
          ]
        : []),
      ...apart.map(({ label, seconds }, index) => ({
        ...sum(label, totals[seconds], null),
        details: index === apart.length - 1 ? [APART_REMARK] : [],
      })),
    ],
  );
}

/** One job's periods, a row each. */
export function periodTable({ parts, totals, job: { currency }, hasPlans, planned }) {
  const figures = (own, ahead) => [
    printedHours(paidSeconds(own)),
    ...(hasPlans ? [formatMoney(ahead.grossEstimate, currency)] : []),
    formatMoney(own.grossEstimate, currency),
  ];
  const rows = parts.map((part) => ({
    cells: [
      `${formatRange(part.covered)}${part.isCut ? " (part)" : ""}`,
      PERIOD_STATUS_NAMES[part.status],
      part.payDates.slice(-1).map(formatDate),
      ...figures(part.totals, part.planned),
    ],
  }));
  return tableBlocks(
    ["Pay period", "Status", "Pay date", "Hours", ...(hasPlans ? ["Of which planned"] : []), "Gross"],
    [...rows, { cells: ["Total", "", "", ...figures(totals, planned)], look: "total" }],
    { labelCount: 3, wraps: false },
  );
}
