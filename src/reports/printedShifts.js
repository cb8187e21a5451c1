import { paidSeconds } from "../pay/totals";
import { formatDay, formatTimes } from "../utils/dates";
import { formatHours, isWholeHundredths } from "../utils/hours";
import { formatMoney } from "../utils/money";
import { html } from "./markup";

const ROUNDED_HOURS = "Hours are shown to two decimals. The totals are added up from the exact times.";

/** The columns of figures, as `{ name, of(totals), format }`. A pay group that is empty gets none. */
function columnsOf({ statement, job, groups }) {
  const money = (minor) => formatMoney(minor, job.currency);
  const parts = [
    { name: "OT hours", of: (totals) => totals.otSeconds, format: formatHours },
    ...groups.map(({ label, pay }) => ({ name: label, of: (totals) => totals[pay], format: money })),
  ];
  return [
    { name: "Hours", of: paidSeconds, format: formatHours },
    ...parts.filter(({ of }) => of(statement) > 0),
    { name: "Total", of: (totals) => totals.grossEstimate, format: money },
  ];
}

const figureCells = (columns, totals) =>
  columns.map(({ of, format }) => html`<td class="figure">${of(totals) > 0 ? format(of(totals)) : "–"}</td>`);

function entryRows({ kind, date, isPlanned, worked, tags, note, totals }, columns, timezone) {
  const details = [worked?.breakMinutes > 0 && `${worked.breakMinutes} min unpaid break`, ...tags, note]
    .filter(Boolean)
    .join(" · ");
  const detailRow = html`
    <tr class="under">
      <td class="planned">${isPlanned && "Planned"}</td>
      <td class="soft text" colspan="${columns.length + 1}">${details}</td>
    </tr>
  `;
  return html`
    <tbody>
      <tr>
        <td class="whole">${formatDay(date)}&ensp;</td>
        <td>${worked ? formatTimes(worked.start, worked.end, timezone) : kind}</td>
        ${figureCells(columns, totals)}
      </tr>
      ${(isPlanned || details) && detailRow}
    </tbody>
  `;
}

export function printedShifts(report) {
  const { statement, job, entries } = report;
  const heading = html`<h2>Shifts</h2>`;
  if (entries.length === 0) return [heading, html`<p>No shifts in this period.</p>`];
  const columns = columnsOf(report);
  const isExact = entries.every(({ totals }) =>
    [paidSeconds(totals), totals.otSeconds].every(isWholeHundredths),
  );
  return html`
    ${heading}
    <table class="dense">
      <thead>
        <tr>
          <th>Date</th>
          <th>Time</th>
          ${columns.map(({ name }) => html`<th class="figure">${name}</th>`)}
        </tr>
      </thead>
      ${entries.map((entry) => entryRows(entry, columns, job.timezone))}
      <tbody class="total">
        <tr>
          <td colspan="2">Total</td>
          ${figureCells(columns, statement)}
        </tr>
      </tbody>
    </table>
    ${!isExact && html`<p class="soft">${ROUNDED_HOURS}</p>`}
  `;
}
