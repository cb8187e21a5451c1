import { readFileSync } from "node:fs";

import Papa from "papaparse";

import { addStubByHand } from "./support/paystubs";
import { expect, test } from "./support/test";

async function exportCsv(app) {
  const [download] = await Promise.all([app.page.waitForEvent("download"), app.tap("Export CSV")]);
  const [table] = readFileSync(await download.path(), "utf8").split("\r\n\r\n");
  return { name: download.suggestedFilename(), rows: Papa.parse(table, { header: true }).data };
}

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.addJob({}, ["Over 8 a day, double over 12"]);
  await app.addShift("2026-06-02T08:00", "2026-06-02T18:00");
  await app.addShift("2026-06-03T09:00", "2026-06-03T16:20");
  await app.openPeriod();
  await app.expectGross("$366.67");
});

test("acceptance 10: the CSV has a row for each shift, and a total that is the period's", async ({ app }) => {
  await app.tap("Export report");
  await app.choose("CSV");
  const { name, rows } = await exportCsv(app);
  expect(name).toBe("Warehouse 2026-05-31 to 2026-06-06.csv");
  expect(
    rows.map((row) => [row.Date, row["Paid hours"], row["Overtime pay"], row["Estimated gross"]]),
  ).toEqual([
    ["2026-06-02", "10.00", "60.00", "220.00"],
    ["2026-06-03", "7.3333", "0.00", "146.67"],
    ["Total", "17.3333", "60.00", "366.67"],
  ]);
});

test("a year is exported for two jobs, from the year's view", async ({ app, page }) => {
  await app.tap("Back");
  await app.addJob({ "Job name": "Bar", "Hourly rate": "10" });
  await app.addShift("2026-06-04T18:00", "2026-06-04T22:00", { Job: "Bar" });
  await app.openPeriod();
  await app.tap("Past periods");
  await app.tap("Other jobs");
  await expect(app.byId("hourly pay")).toContainText(/Warehouse\$21\.15\/h.*Bar\$10\.00\/h/);
  await app.tap("Export this year");
  await app.choose("All jobs");
  await expect(app.byId("report outline")).toContainText("3 shifts · $406.67 estimated gross");
  await app.tap("Export PDF");
  await expect(page.frameLocator("#printed-report").locator("h2").first()).toHaveText(
    "Summary for Warehouse",
  );
  await app.choose("CSV");
  const { name, rows } = await exportCsv(app);
  expect(name).toBe("All jobs 2026-01-01 to 2026-12-31.csv");
  expect(rows.map((row) => [row.Job, row["Estimated gross"]])).toEqual([
    ["Warehouse", "220.00"],
    ["Warehouse", "146.67"],
    ["Bar", "40.00"],
    ["", "406.67"],
  ]);
});

test("the PDF holds the chosen sections, and needs at least one", async ({ app, page }) => {
  await addStubByHand(app, { "Gross pay": "300" });
  await app.tap("Export report");
  const toggle = (name) => page.getByRole("switch", { name }).click();
  await toggle("Shifts");
  await app.tap("Export PDF");
  const report = page.frameLocator("#printed-report");
  await expect(report.locator("h2")).toHaveText([
    "Summary",
    "Comparison with the paystub",
    "Query for payroll",
  ]);
  await expect(report.locator("body")).toContainText(/2\.00 h × \$30\.00 = \$60\.00[^]*−\$66\.67/);
  await toggle("Summary");
  await toggle("Comparison");
  await toggle("Query for payroll");
  await expect(app.button("Choose a section")).toBeDisabled();
});
