import Papa from "papaparse";

import { DISCLAIMER } from "../constants/disclaimer";
import { paidSeconds } from "../pay/totals";
import { HOUR_SECONDS } from "../utils/hours";
import { plainAmount } from "../utils/money";
import { wallClock } from "../utils/zones";
import { STATUS_WORDS } from "./report";

// Without it, Excel reads UTF-8 as the local code page.
const BYTE_ORDER_MARK = "\uFEFF";
// What a spreadsheet would run as a formula. A negative number is left as a number.
const FORMULA = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;
const HOUR_DECIMALS = 4;

const HOUR_COLUMNS = [
  ["Paid hours", paidSeconds],
  ["Regular hours", (totals) => totals.regularSeconds],
  ["Overtime hours", (totals) => totals.otSeconds],
  ["Leave hours", (totals) => totals.leaveSeconds],
];

const MONEY_COLUMNS = [
  ["Regular pay", (totals) => totals.regularPay],
  ["Overtime pay", (totals) => totals.otPay],
  ["Differential pay", (totals) => totals.diffPay],
  ["Leave pay", (totals) => totals.leavePay],
  ["Paycheck tips", (totals) => totals.tips - totals.cashTips],
  ["Cash tips", (totals) => totals.cashTips],
  ["Bonuses", (totals) => totals.bonus],
  ["Estimated gross", (totals) => totals.grossEstimate],
];

const hoursOf = (seconds) => Number((seconds / HOUR_SECONDS).toFixed(HOUR_DECIMALS));

const plainHours = (hours) => hours.toFixed(HOUR_DECIMALS).replace(/0{1,2}$/, "");

/** No decimal holds 7:20 exactly, so each cell is the rise in a rounded running total, and the column adds up. */
function hourColumn(entries, secondsIn) {
  let total = 0;
  return entries.map(({ totals }) => {
    const before = hoursOf(total);
    total += secondsIn(totals);
    return plainHours(hoursOf(total) - before);
  });
}

// LibreOffice widens a column to its longest line, which would push the figures off the screen.
const remarkRows = (remark) => remark.match(/.{30,}? |.+/g).map((line) => [line.trim()]);

function timeCells(worked, timezone) {
  if (!worked) return ["", "", ""];
  const [start, end] = [worked.start, worked.end].map((instant) => wallClock(instant, timezone));
  return [start.time, end.time, worked.breakMinutes];
}

function shiftRows({ statement, job, entries }) {
  const hours = HOUR_COLUMNS.map(([, secondsIn]) => hourColumn(entries, secondsIn));
  const moneyCells = (totals) => MONEY_COLUMNS.map(([, payIn]) => plainAmount(payIn(totals), job.currency));
  const figureNames = [...HOUR_COLUMNS, ...MONEY_COLUMNS].map(([name]) => name);
  const totalHours = HOUR_COLUMNS.map(([, secondsIn]) => plainHours(hoursOf(secondsIn(statement))));
  return [
    // A spreadsheet sizes a column before it turns "07:30" into "07:30:00 AM", so these heads are long.
    [
      "Date",
      "Type",
      "Shift start time",
      "Shift end time",
      "Unpaid break (min)",
      ...figureNames,
      "Planned",
      "Tags",
      "Note",
    ],
    ...entries.map((entry, index) => [
      entry.date,
      entry.kind,
      ...timeCells(entry.worked, job.timezone),
      ...hours.map((column) => column[index]),
      ...moneyCells(entry.totals),
      entry.isPlanned ? "Yes" : "",
      entry.tags.join(", "),
      entry.note,
    ]),
    ["Total", "", "", "", "", ...totalHours, ...moneyCells(statement), "", "", ""],
  ];
}

function summaryRows({ statement, job, groups }) {
  const row = (label, seconds, pay) => [
    label,
    seconds === undefined ? "" : plainHours(hoursOf(seconds)),
    plainAmount(pay, job.currency),
  ];
  return [
    ["Summary", "Hours", "Pay"],
    ...groups.map(({ label, seconds, pay }) => row(label, statement[seconds], statement[pay])),
    row("Estimated gross", paidSeconds(statement), statement.grossEstimate),
  ];
}

function comparisonRows({ job, comparison }) {
  const cell = (unit, value) => (unit === "money" ? plainAmount(value, job.currency) : value?.toFixed(2));
  return [
    ["Comparison", "Tracked", "Paystub", "Difference", "Status"],
    ...comparison.lines.map(({ label, unit, tracked, stub, diff, status }) => [
      label,
      ...[tracked, stub, diff].map((value) => cell(unit, value)),
      STATUS_WORDS[status],
    ]),
    ...comparison.remarks.flatMap(remarkRows),
  ];
}

const SECTION_ROWS = { summary: summaryRows, shifts: shiftRows, comparison: comparisonRows };

/** A report as blocks of rows, with a blank row between them. */
export function csvReport(report) {
  const { statement, job } = report;
  const blocks = [
    [
      ["Job", job.name],
      ["Period start", statement.start],
      ["Period end", statement.end],
      ["Status", report.status],
      ["Currency", job.currency],
      ["Time zone", job.timezone],
      ["Prepared", report.today],
    ],
    ...report.sections.map((section) => SECTION_ROWS[section](report)),
    ...[...report.remarks, DISCLAIMER].map(remarkRows),
  ];
  const rows = blocks.flatMap((block) => [[], ...block]).slice(1);
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}
