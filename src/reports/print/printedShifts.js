import { TIME_APART, paidSeconds } from "../../pay/totals";
import { formatDay, formatMonthDay, formatTime, formatTimes } from "../../utils/dates";
import { formatMoney } from "../../utils/money";
import { localDate } from "../../utils/zones";
import { KIND_NAMES, RUNNING } from "../../words/shiftCells";
import { enteredPay, printedHours } from "../figures";
import { paragraph, tableBlocks } from "./blocks";

export const ROUNDING_MARK = "†";

const otherPay = (totals) => totals.grossEstimate - totals.regularPay - totals.otPay;

/** The columns of figures, as `{ name, of(totals), format }`. One that would be empty is left out. */
function columnsOf({ totals, entries, job }) {
  const money = (minor) => formatMoney(minor, job.currency);
  const parts = [
    { name: "OT hours", of: ({ otSeconds }) => otSeconds, format: printedHours },
    { name: "Regular", of: ({ regularPay }) => regularPay, format: money },
    { name: "Overtime", of: ({ otPay }) => otPay, format: money },
    { name: "Other pay", of: otherPay, format: money },
  ];
  return [
    { name: "Hours", of: paidSeconds, format: printedHours },
    ...(totals.regularPay === totals.grossEstimate
      ? []
      : parts.filter(({ of }) => entries.some((entry) => of(entry.totals) !== 0))),
    { name: "Total", of: ({ grossEstimate }) => grossEstimate, format: money },
  ];
}

function timesOf({ shift, date }, { timezone }) {
  if (!shift || shift.kind === "leave") return KIND_NAMES[shift ? "leave" : "bonus"];
  const endDate = localDate(shift.end, timezone);
  if (endDate === date) return formatTimes(shift.start, shift.end, timezone);
  return `${formatTime(shift.start, timezone)} – ${formatMonthDay(endDate)}, ${formatTime(shift.end, timezone)}`;
}

function detailsOf({ shift, totals, shares, isPlanned, note }, { currency }) {
  const lines = shares.map(({ line, pay }) => ({ group: line.group, title: line.words.title, pay }));
  const others = shift
    ? [...lines, ...enteredPay(totals, lines)].filter(({ group }) => !["regular", "overtime"].includes(group))
    : [];
  const breakMinutes = totals.detail?.breakMinutes;
  const facts = [
    isPlanned && "Planned",
    shift?.status === "open" && RUNNING,
    breakMinutes > 0 && `${breakMinutes} min unpaid break`,
    ...TIME_APART.map(
      ({ label, seconds }) => totals[seconds] > 0 && `${label}: ${printedHours(totals[seconds])}`,
    ),
    ...others.map(({ title, pay }) => `${title}: ${formatMoney(pay, currency)}`),
    ...(shift?.tags ?? []),
    note,
  ].filter(Boolean);
  return facts.length > 0 ? [facts.join(" · ")] : [];
}

export function printedShifts(part) {
  if (part.entries.length === 0) return [paragraph("No shifts on these dates.")];
  const columns = columnsOf(part);
  const figures = (totals) => columns.map(({ of, format }) => (of(totals) === 0 ? "–" : format(of(totals))));
  const rows = part.entries.map((entry) => ({
    cells: [
      `${formatDay(entry.date)}${entry.rounding ? ` ${ROUNDING_MARK}` : ""}`,
      timesOf(entry, part.job),
      ...figures(entry.totals),
    ],
    details: detailsOf(entry, part.job),
    look: "dense",
  }));
  return tableBlocks(
    ["Date", "Time", ...columns.map(({ name }) => name)],
    [...rows, { cells: ["Total", "", ...figures(part.totals)], look: "total" }],
    { labelCount: 2, wraps: false },
  );
}
