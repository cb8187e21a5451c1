import Papa from "papaparse";

import { DISCLAIMER } from "../../constants/disclaimer";
import { PAY_GROUPS, TIME_APART, paidSeconds } from "../../pay/totals";
import { isWholeHundredths } from "../../utils/hours";
import { decimalMark } from "../../utils/locale";
import { STATUS_NAMES } from "../../words/comparisonWords";
import { ROUNDED_HOURS, SHARED_ROUNDING, plannedRemark } from "../../words/reportWords";
import { GROSS_HEADING, asText } from "../../words/shiftCells";
import { enteredPay } from "../figures";
import { NumberCell, decimalCell, hoursCell, moneyCell, numberCell } from "./cells";
import { shiftTable } from "./shiftTable";

// Without it, Excel reads UTF-8 as the local code page.
const BYTE_ORDER_MARK = "\uFEFF";

const PART_HEADINGS = ["From", "Job", "To"];

const partCells = ({ covered, job }) => [covered.start, job.name, covered.end];

function summaryRows(part, hasSums) {
  const { totals, job, lines, earned, planned } = part;
  const row = (label, [quantity, unit, rate], pay) => [
    ...partCells(part),
    label,
    quantity,
    unit,
    rate,
    moneyCell(pay, job.currency),
    job.currency,
  ];
  const time = (seconds) => (seconds === undefined ? ["", "", ""] : [hoursCell(seconds), "hour", ""]);
  const byGroup = () =>
    PAY_GROUPS.filter(({ pay }) => totals[pay] !== 0).map(({ label, seconds, pay }) =>
      row(label, time(totals[seconds]), totals[pay]),
    );
  const byLine = () => [
    ...lines.map(({ words, plain, pay }) =>
      row(words.title, [numberCell(plain.quantity), plain.unit, numberCell(plain.rate)], pay),
    ),
    ...enteredPay(totals, lines).map(({ title, pay }) => row(title, time(), pay)),
  ];
  return [
    ...(hasSums && !part.isCut ? byLine() : byGroup()),
    row(GROSS_HEADING, time(paidSeconds(totals)), totals.grossEstimate),
    ...(part.hasPlans
      ? [
          row("Earned so far", time(paidSeconds(earned)), earned.grossEstimate),
          row("Planned", time(paidSeconds(planned)), planned.grossEstimate),
        ]
      : []),
    ...TIME_APART.filter(({ seconds }) => totals[seconds] > 0).map(({ label, seconds }) =>
      row(label, time(totals[seconds]), null),
    ),
  ];
}

const summaryTable = ({ parts, has }) => [
  [...PART_HEADINGS, "Summary", "Quantity", "Unit", "Rate", "Pay", "Currency"],
  ...parts.flatMap((part) => summaryRows(part, has("sums"))),
];

function comparisonRows(part) {
  const figure = (unit, value) =>
    unit === "money" ? moneyCell(value, part.job.currency) : decimalCell(value);
  return part.comparison.lines.map(({ label, unit, tracked, stub, diff, status }) => [
    ...partCells(part),
    label,
    ...[tracked, stub, diff].map((value) => figure(unit, value)),
    STATUS_NAMES[status],
    part.payDates.join(" "),
  ]);
}

const comparisonTable = (parts) => [
  [...PART_HEADINGS, "Comparison", "Tracked", "Paystub", "Difference", "Status", "Pay date"],
  ...parts.flatMap(comparisonRows),
];

/** Each sentence is whole, in the table's last column, where its length widens no column of figures. */
function remarkRows(report, width) {
  const entries = report.has("shifts") ? report.parts.flatMap((part) => part.entries) : [];
  const row = (sentence, cells = ["Remark"]) => [
    ...cells,
    ...Array(width - cells.length - 1).fill(""),
    sentence,
  ];
  const general = [
    ...report.remarks,
    ...report.currencies
      .filter(({ hasPlans }) => hasPlans)
      .map((sums) => plannedRemark(sums, sums.job.currency)),
    entries.some(({ rounding }) => rounding !== 0) && SHARED_ROUNDING,
    entries.some(({ totals }) => !isWholeHundredths(paidSeconds(totals))) && ROUNDED_HOURS,
    report.parts.find(({ comparison }) => comparison)?.comparison.method,
  ];
  const ofPeriods = report.parts.flatMap(({ statement, job, remarks, comparison }) =>
    [...remarks, ...(comparison?.remarks ?? [])].map((sentence) =>
      row(sentence, ["Remark", job.name, statement.start]),
    ),
  );
  return [...general.filter(Boolean).map((sentence) => row(sentence)), ...ofPeriods, row(DISCLAIMER)];
}

/** A report as a table of its shifts. What else was asked for follows, after a blank row. */
export function csvReport(report) {
  const compared = report.parts.filter(({ comparison }) => comparison);
  const tables = [
    report.has("shifts") && shiftTable(report),
    (report.has("summary") || report.has("sums")) && summaryTable(report),
    compared.length > 0 && comparisonTable(compared),
  ].filter(Boolean);
  const width = Math.max(PART_HEADINGS.length + 1, ...tables.map(([headings]) => headings.length));
  const rows = [...tables, remarkRows(report, width)].flatMap((table) => [[], ...table]).slice(1);
  const cells = rows.map((row) => row.map((cell) => (cell instanceof NumberCell ? cell.text : asText(cell))));
  return `${BYTE_ORDER_MARK}${Papa.unparse(cells, { delimiter: decimalMark() === "," ? ";" : "," })}\r\n`;
}
