import { DISCLAIMER } from "../constants/disclaimer";
import { formatComparisonLine } from "../words/comparisonWords";
import { formatDate, formatRange } from "../utils/dates";
import { formatMoney } from "../utils/money";
import { html, trusted } from "./markup";
import { printedShifts } from "./printedShifts";
import { printedSummary } from "./printedSummary";
import { PRINT_STYLES } from "./printStyles";
import { STATUS_WORDS } from "./report";

function comparisonRow(line, currency) {
  const { tracked, stub, diff } = formatComparisonLine(line, currency);
  return html`
    <tbody>
      <tr>
        <td>${line.label}</td>
        ${[tracked, stub, diff].map((figure) => html`<td class="figure">${figure}</td>`)}
        <td class="figure ${line.status}">${STATUS_WORDS[line.status]}</td>
      </tr>
    </tbody>
  `;
}

const printedComparison = ({ job, comparison }) => html`
  <section class="together">
    <h2>Comparison with the paystub</h2>
    <table>
      <thead>
        <tr>
          <th>Line</th>
          ${["Tracked", "Paystub", "Difference", "Status"].map((name) => html`<th class="figure">${name}</th>`)}
        </tr>
      </thead>
      ${comparison.lines.map((line) => comparisonRow(line, job.currency))}
    </table>
    <p class="soft">${comparison.remarks.join(" ")}</p>
  </section>
`;

const SECTIONS = { summary: printedSummary, shifts: printedShifts, comparison: printedComparison };

/** A report as one self-contained HTML page, to be printed to PDF. */
export function printedReport(report) {
  const { statement, job } = report;
  const facts = [
    `Status: ${report.status}`,
    `Time zone: ${job.timezone}`,
    `Currency: ${job.currency}`,
    `Prepared ${formatDate(report.today)}`,
  ];
  return html`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${report.title}</title>
        ${trusted(`<style>${PRINT_STYLES}</style>`)}
      </head>
      <body>
        <header>
          <div>
            <p class="label">Pay period report</p>
            <h1>${job.name}</h1>
            <p class="dates">${formatRange(statement)}</p>
          </div>
          <div class="figure">
            <p class="label">Estimated gross</p>
            <p class="gross">${formatMoney(statement.grossEstimate, job.currency)}</p>
          </div>
        </header>
        <p class="soft">${facts.join(" · ")}</p>
        ${report.remarks.map((remark) => html`<p class="remark">${remark}</p>`)}
        ${report.sections.map((section) => SECTIONS[section](report))}
        <footer class="soft">${DISCLAIMER}</footer>
      </body>
    </html>`.text;
}
