import * as fc from "fast-check";
import Papa from "papaparse";

import { randomInput } from "../../pay/__tests__/support/randomInput";
import { estimatePeriods } from "../../pay/engine/estimate";
import { paidSeconds, sumTotals } from "../../pay/totals";
import { SHIFT } from "../../records/shift";
import { minorPerUnit } from "../../utils/money";
import { localDate } from "../../utils/zones";
import { csvReport } from "../csv/csvReport";
import { printedReport } from "../print/printedReport";
import { buildReport } from "../report";

const PAY_COLUMNS = [
  "Regular pay",
  "Overtime pay",
  "Differential pay",
  "Leave pay",
  "Paycheck tips",
  "Cash tips",
  "Tip-out",
  "Bonuses",
  "Unit pay",
];

function statementsFor({ settings, rules, ...input }) {
  const job = { ...input.job, id: "job", name: "Cafe" };
  const given = (shift) => Object.fromEntries(Object.entries(shift).filter(([, value]) => value != null));
  const shifts = input.shifts.map((shift, index) =>
    SHIFT.blank({
      ...given(shift),
      id: `shift ${index}`,
      periodDate: shift.periodDate || localDate(shift.start, job.timezone),
    }),
  );
  const bonuses = (input.bonuses ?? []).map((bonus) => ({ ...bonus, note: "" }));
  const estimates = estimatePeriods({ ...input, job, settings, rules, shifts, bonuses, explain: true });
  return estimates.map((estimate) => ({
    ...estimate,
    job,
    settings,
    rules: rules ?? [],
    saved: null,
    stubs: [],
    unplanned: null,
  }));
}

/** Printed decimals multiplied exactly, and rounded half up to `digits`. */
function product(a, b, digits) {
  const [[x, xDigits], [y, yDigits]] = [a, b].map((text) => [
    BigInt(text.replace(/\D/g, "")),
    text.split(".")[1]?.length ?? 0,
  ]);
  const scale = 10n ** BigInt(xDigits + yDigits);
  return (2n * x * y * 10n ** BigInt(digits) + scale) / (2n * scale);
}

function expectAgreement(input) {
  const statements = statementsFor(input);
  const [{ job, start }] = statements;
  const range = { start, end: statements.at(-1).end };
  const report = buildReport({
    jobs: [job],
    range,
    statements,
    sections: ["summary", "sums", "shifts"],
    now: 4e12,
  });
  const [table] = csvReport(report).split("\r\n\r\n");
  const rows = Papa.parse(table, { header: true, delimiter: "," }).data;
  const whole = sumTotals(statements);
  if (rows.length === 0) return expect(whole.grossEstimate).toBe(0);

  const total = rows.pop();
  const minor = (row, column) => Math.round((row[column] ?? 0) * minorPerUnit(job.currency));
  const tenThousandths = (row, column) => Math.round((row[column] ?? 0) * 10_000);
  expect(rows).toHaveLength(statements.flatMap(({ shifts, bonuses }) => [...shifts, ...bonuses]).length);
  expect(minor(total, "Estimated gross")).toBe(whole.grossEstimate);
  expect(Number(total["Paid hours"])).toBeCloseTo(paidSeconds(whole) / 3600, 3);
  for (const column of [...PAY_COLUMNS, "Estimated gross"]) {
    expect(rows.reduce((sum, row) => sum + minor(row, column), 0)).toBe(minor(total, column));
  }
  for (const row of [...rows, total]) {
    expect(PAY_COLUMNS.reduce((sum, column) => sum + minor(row, column), 0)).toBe(
      minor(row, "Estimated gross"),
    );
    const parts = ["Regular hours", "Overtime hours", "Leave hours"].map((column) =>
      tenThousandths(row, column),
    );
    expect(parts[0] + parts[1] + parts[2]).toBe(tenThousandths(row, "Paid hours"));
  }

  const page = printedReport(report);
  expect(page).not.toMatch(/NaN|undefined|\[object/);
  const sums = [...page.matchAll(/"figure">([\d.,]+) h × \D+([\d.,]+) = \D+([\d.,]+)</g)];
  expect(sums.length).toBeGreaterThanOrEqual(
    statements.flatMap(({ lines }) => lines).filter(({ kind }) => kind === "hourly").length,
  );
  for (const [, hours, rate, pay] of sums) {
    expect(product(hours, rate, pay.split(".")[1]?.length ?? 0)).toBe(BigInt(pay.replace(/\D/g, "")));
  }
}

test("on generated jobs, the CSV adds up across and down to the estimates, and the PDF's products check", () => {
  fc.assert(
    fc.property(randomInput, (input) => void expectAgreement(input)),
    { seed: 6, numRuns: 60 },
  );
});
