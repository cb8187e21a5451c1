import { MINUTES_REMARK, describeLine, needsMinutes } from "../words/lineWords";
import { paidSeconds } from "../pay/totals";
import { formatHours } from "../utils/hours";
import { formatMoney } from "../utils/money";
import { html } from "./markup";

function linesOf(group, { lines, tips, cashTips, job: { currency } }) {
  if (group === "tips" && cashTips > 0) {
    return [
      { title: "Tips on paycheck", sum: formatMoney(tips - cashTips, currency), workings: [] },
      { title: "Cash tips", sum: formatMoney(cashTips, currency), workings: [] },
    ];
  }
  return lines.filter((line) => line.group === group).map((line) => describeLine(line, currency));
}

const lineRow = ({ title, sum, workings }) => html`
  <tr class="under">
    <td class="indent text">${title}${workings.map((working) => html`<p class="soft">${working}</p>`)}</td>
    <td class="figure">${sum}</td>
    <td colspan="2"></td>
  </tr>
`;

export function printedSummary({ statement, job, groups }) {
  const totalRow = (label, seconds, pay) => html`
    <tr class="strong">
      <td colspan="2">${label}</td>
      <td class="figure">${seconds !== undefined && formatHours(seconds)}</td>
      <td class="figure">${formatMoney(pay, job.currency)}</td>
    </tr>
  `;
  const groupRows = ({ key, label, seconds, pay }) => html`
    <tbody>
      ${totalRow(label, statement[seconds], statement[pay])} ${linesOf(key, statement).map(lineRow)}
    </tbody>
  `;
  return html`
    <h2>Summary</h2>
    <table>
      <thead>
        <tr>
          <th>Pay</th>
          <th class="figure">Hours × rate</th>
          <th class="figure">Hours</th>
          <th class="figure">Amount</th>
        </tr>
      </thead>
      ${groups.map(groupRows)}
      <tbody class="total">
        ${totalRow("Estimated gross", paidSeconds(statement), statement.grossEstimate)}
      </tbody>
    </table>
    ${statement.lines.some(needsMinutes) && html`<p class="soft">${MINUTES_REMARK}</p>`}
  `;
}
