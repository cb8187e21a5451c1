// The CSV's table: a row for each shift and bonus, and then their totals. A column is `{ heading, cell(row) }`.
// One with a `total(sums)` is added up, and an `optional` one is left out when no row fills it.

import { rateOn } from "../../pay/engine/terms";
import { TIME_APART, paidSeconds } from "../../pay/totals";
import { SHIFT } from "../../records/shift";
import { plainRate } from "../../utils/money";
import { localDate } from "../../utils/zones";
import {
  FIELD_CELLS,
  GROSS_HEADING,
  HEADINGS,
  KIND_NAMES,
  RUNNING,
  YES,
  listCell,
  timeCell,
} from "../../words/shiftCells";
import { PERIOD_STATUS_NAMES } from "../../words/periodSummary";
import { hoursOf, sumOf } from "../figures";
import { decimalCell, hoursCell, moneyCell, numberCell } from "./cells";
import { ruleColumns } from "./ruleColumns";

const optional = (column) => ({ ...column, optional: true });

const ofShift = (heading, read) => ({ heading, cell: (row) => (row.shift ? read(row.shift, row) : "") });

const hours = (heading, secondsIn) => ({
  heading,
  cell: ({ totals }) => hoursCell(secondsIn(totals)),
  total: ({ totals }) => hoursCell(secondsIn(totals)),
  isUsedBy: ({ totals }) => secondsIn(totals) > 0,
});

const money = (heading, payIn) => ({
  heading,
  cell: (row) => moneyCell(payIn(row), row.job.currency),
  total: ({ rows, job }) =>
    moneyCell(
      rows.reduce((sum, row) => sum + payIn(row), 0),
      job.currency,
    ),
  isUsedBy: (row) => payIn(row) !== 0,
});

const group = (heading, field) => money(heading, ({ totals }) => totals[field]);

const unitPay = ({ shares }) =>
  sumOf(
    shares.filter(({ line }) => line.group === "bonus"),
    "pay",
  );

// A row's hours add up although each is rounded: the regular ones are what is left of the paid ones.
const otherHours = ({ otSeconds, leaveSeconds }) => hoursOf(otSeconds) + hoursOf(leaveSeconds);

const paidHours = (totals) => (totals.regularSeconds > 0 ? hoursOf(paidSeconds(totals)) : otherHours(totals));

function roundedHours(heading, hoursIn) {
  const cell = ({ totals }) => decimalCell(hoursIn(totals));
  return { heading, cell, total: cell };
}

const rateCell = (minor, { currency }) => (minor == null ? "" : numberCell(plainRate(minor, currency)));

const FIGURES = [
  { heading: HEADINGS.date, cell: ({ date }) => date, total: ({ label }) => label },
  { heading: HEADINGS.job, cell: ({ job }) => job.name },
  {
    heading: HEADINGS.kind,
    cell: ({ shift }) => (shift?.status === "open" ? RUNNING : KIND_NAMES[shift?.kind ?? "bonus"]),
  },
  // A spreadsheet sizes a column before it turns "07:30" into "07:30:00 AM", so these heads are long.
  ofShift(HEADINGS.start, ({ start }, { job }) => timeCell(start, job.timezone)),
  ofShift(HEADINGS.endDate, ({ end }, { job }) => localDate(end, job.timezone)),
  ofShift(HEADINGS.end, ({ end }, { job }) => timeCell(end, job.timezone)),
  ofShift(HEADINGS.break, ({ breakMinutes }) => numberCell(breakMinutes)),
  {
    ...optional(ofShift("Break deducted (min)", (_, { totals }) => numberCell(totals.detail.breakMinutes))),
    isUsedBy: ({ shift, totals }) => shift && totals.detail.breakMinutes > shift.breakMinutes,
  },
  roundedHours(HEADINGS.hours, paidHours),
  roundedHours("Regular hours", (totals) => paidHours(totals) - otherHours(totals)),
  hours("Overtime hours", (totals) => totals.otSeconds),
  optional(hours("Leave hours", (totals) => totals.leaveSeconds)),
  ...TIME_APART.map(({ label, seconds }) => optional(hours(`${label} (hours)`, (totals) => totals[seconds]))),
  ofShift("Hourly rate", (shift, { totals, job }) =>
    rateCell(shift.rateMinor ?? totals.detail.role?.rateMinor ?? rateOn(job, shift.periodDate), job),
  ),
  group("Regular pay", "regularPay"),
  group("Overtime pay", "otPay"),
  group("Differential pay", "diffPay"),
  optional(group("Leave pay", "leavePay")),
  money(HEADINGS.tips, ({ totals }) => totals.tips - totals.cashTips + totals.tipOut),
  group(HEADINGS.cashTips, "cashTips"),
  optional(money(HEADINGS.tipOut, ({ totals }) => -totals.tipOut)),
  money(HEADINGS.bonus, (row) => row.totals.bonus - unitPay(row)),
  optional(money("Unit pay", unitPay)),
  group(GROSS_HEADING, "grossEstimate"),
  { heading: HEADINGS.currency, cell: ({ job }) => job.currency, total: ({ job }) => job.currency },
  optional({ heading: HEADINGS.planned, cell: ({ isPlanned }) => (isPlanned ? YES : "") }),
];

const DETAILS = [
  optional(money("Shared rounding", ({ rounding }) => rounding)),
  { heading: "Period start", cell: ({ part }) => part.statement.start },
  { heading: "Period end", cell: ({ part }) => part.statement.end },
  optional({ heading: "Period cut by these dates", cell: ({ part }) => (part.isCut ? YES : "") }),
  { heading: "Period status", cell: ({ part }) => PERIOD_STATUS_NAMES[part.status] },
  optional({ heading: "Pay date", cell: ({ part }) => part.payDates.join(" ") }),
  { heading: HEADINGS.zone, cell: ({ job }) => job.timezone },
  optional(ofShift(HEADINGS.rate, ({ rateMinor }, { job }) => rateCell(rateMinor, job))),
  optional(ofShift(HEADINGS.tags, ({ tags }) => listCell(tags))),
  ...Object.entries(FIELD_CELLS).map(([field, { heading, write }]) =>
    optional(ofShift(heading, (shift, { job }) => write(shift[field], shift, job.timezone))),
  ),
  { heading: HEADINGS.note, cell: ({ note }) => note },
];

function rowsOf({ parts }) {
  const rows = parts.flatMap((part) =>
    part.entries.map((entry) => ({
      ...entry,
      part,
      job: part.job,
      shift: entry.shift && SHIFT.blank(entry.shift),
    })),
  );
  const startOf = ({ shift }) => shift?.start ?? Number.MAX_SAFE_INTEGER;
  return rows.sort((a, b) => (a.date === b.date ? startOf(a) - startOf(b) : a.date < b.date ? -1 : 1));
}

// A shift held in a closed period may start on another date than its period's.
const startDateOf = ({ shift, job, date }) => (shift ? localDate(shift.start, job.timezone) : date);

export function shiftTable(report) {
  const rows = rowsOf(report).map((row) => ({ ...row, date: startDateOf(row) }));
  const isUsed = ({ optional: isOptional, isUsedBy, cell }) => !isOptional || rows.some(isUsedBy ?? cell);
  const columns = [...FIGURES, ...ruleColumns(rows), ...DETAILS].filter(isUsed);
  const totalRows = report.currencies.map((sums) => {
    const own = rows.filter(({ job }) => job.currency === sums.job.currency);
    return columns.map(({ total }) => total?.({ ...sums, rows: own, label: "Total" }) ?? "");
  });
  return [
    columns.map(({ heading }) => heading),
    ...rows.map((row) => columns.map(({ cell }) => cell(row))),
    ...totalRows,
  ];
}
