import * as fc from "fast-check";
import Papa from "papaparse";

import { FIXTURE_TIME, FORMAT_1_RECORDS } from "../../../test/fixtures/format1Records";
import { DISCLAIMER } from "../../constants/disclaimer";
import { randomInput } from "../../pay/__tests__/support/randomInput";
import { estimatePeriods } from "../../pay/engine/estimate";
import { describeLine } from "../../words/lineWords";
import { NO_OVERTIME_REMARK, statementsOf } from "../../pay/statements";
import { paidSeconds } from "../../pay/totals";
import { formatHours } from "../../utils/hours";
import { minorPerUnit } from "../../utils/money";
import { localDate } from "../../utils/zones";
import { csvReport } from "../csvReport";
import { printedReport } from "../printedReport";
import { buildReport } from "../report";

const ALL = ["summary", "shifts", "comparison"];

function reportOf(jobId, { sections = ALL, now = FIXTURE_TIME, date = "2026-06-02" } = {}) {
  const { jobs, settings, rules, periods, shifts, bonuses, paystubs } = FORMAT_1_RECORDS;
  const tables = Object.entries({ rules, saved: periods, shifts, bonuses, stubs: paystubs });
  const own = Object.fromEntries(
    tables.map(([name, rows]) => [name, rows.filter((row) => row.jobId === jobId)]),
  );
  const ledger = {
    ...own,
    job: jobs.find(({ id }) => id === jobId),
    settings: settings[0],
    from: date,
    to: date,
  };
  return buildReport(statementsOf(ledger, { explain: true })[0], sections, now);
}

const rowsOf = (report) => Papa.parse(csvReport(report), { delimiter: "," }).data;

function shiftTable(report) {
  const rows = rowsOf(report);
  const [first, last] = ["Date", "Total"].map((label) => rows.findIndex(([cell]) => cell === label));
  return rows
    .slice(first + 1, last + 1)
    .map((row) => Object.fromEntries(row.map((cell, at) => [rows[first][at], cell])));
}

function explainedStatements({ job, settings, rules, shifts, ...input }) {
  const dated = shifts.map((shift) => ({
    ...shift,
    periodDate: shift.periodDate || localDate(shift.start, job.timezone),
  }));
  return estimatePeriods({ ...input, job, settings, rules, shifts: dated, explain: true }).map(
    (estimate) => ({
      ...estimate,
      job: { ...job, name: "Cafe" },
      settings,
      rules: rules ?? [],
      saved: null,
      stubs: [],
    }),
  );
}

function expectAgreement(statement) {
  const report = buildReport(statement, ALL, FIXTURE_TIME);
  const rows = shiftTable(report);
  const total = rows.pop();
  expect(rows).toHaveLength(statement.shifts.length + statement.bonuses.length);
  const sumOf = (column, scale) => {
    const sum = rows.reduce((soFar, row) => soFar + Math.round(row[column] * scale), 0);
    expect(Math.round(total[column] * scale)).toBe(sum);
    return sum;
  };
  const { regularPay, otPay, diffPay, leavePay, tips, cashTips, bonus, grossEstimate, job } = statement;
  const money = {
    "Regular pay": regularPay,
    "Overtime pay": otPay,
    "Differential pay": diffPay,
    "Leave pay": leavePay,
    "Paycheck tips": tips - cashTips,
    "Cash tips": cashTips,
    Bonuses: bonus,
    "Estimated gross": grossEstimate,
  };
  const time = {
    "Paid hours": paidSeconds(statement),
    "Regular hours": statement.regularSeconds,
    "Overtime hours": statement.otSeconds,
    "Leave hours": statement.leaveSeconds,
  };
  for (const [column, minor] of Object.entries(money))
    expect(sumOf(column, minorPerUnit(job.currency))).toBe(minor);
  for (const [column, seconds] of Object.entries(time))
    expect(`${(sumOf(column, 10_000) / 10_000).toFixed(2)} h`).toBe(formatHours(seconds));

  const page = printedReport(report);
  for (const line of statement.lines) expect(page).toContain(describeLine(line, job.currency).sum);
  expect(page).not.toMatch(/NaN|undefined|\[object/);
}

test("on generated periods, every CSV column adds up to the statement, and the PDF has its lines", () => {
  fc.assert(
    fc.property(randomInput, (input) => explainedStatements(input).forEach(expectAgreement)),
    { seed: 6, numRuns: 60 },
  );
});

test("a CSV keeps notes as text and differences as numbers", () => {
  expect(csvReport(reportOf("cafe"))).toMatch(/^\uFEFFJob,Café/);
  expect(shiftTable(reportOf("cafe"))[0].Note).toBe(`'=1+1, "busy"\n🍰`);
  expect(csvReport(reportOf("ward"))).toContain("\r\nTotal hours,22.00,21.00,-1.00,Mismatch\r\n");
});

test("markup in a name stays text", () => {
  const page = printedReport(reportOf("cafe"));
  expect(page).toContain("<h1>Café &lt;b&gt;Ñ&lt;/b&gt;</h1>");
  expect(page).not.toContain("<b>");
});

describe.each([
  ["CSV", (report) => rowsOf(report).flat().join(" ")],
  ["PDF", printedReport],
])("the %s", (_, render) => {
  const MARKS = { summary: "Summary", shifts: "busy", comparison: "Difference" };

  test.each(ALL)("with only its %s has that section, the zone and the disclaimer", (section) => {
    const text = render(reportOf("cafe", { sections: [section] }));
    expect(ALL.filter((name) => text.includes(MARKS[name]))).toEqual([section]);
    expect(text).toContain("America/New_York");
    expect(text).toContain(DISCLAIMER);
  });

  test("remarks on planned pay and on a missing overtime rule", () => {
    expect(render(reportOf("cafe", { now: Date.parse("2026-06-01") }))).toContain("$235.00 that is planned");
    expect(render(reportOf("old", { date: "2026-05-06" }))).toContain(NO_OVERTIME_REMARK);
    expect(render(reportOf("cafe"))).not.toContain(NO_OVERTIME_REMARK);
  });
});
