import { readFileSync } from "node:fs";

import { addStubByHand } from "./support/paystubs";
import { expect, test } from "./support/test";

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.addJob({}, ["Over 8 a day, double over 12"]);
  await app.addShift("2026-06-02T08:00", "2026-06-02T18:00");
  await app.addShift("2026-06-03T09:00", "2026-06-03T16:20");
  await app.openPeriod();
  await app.expectGross("$366.67");
});

test("acceptance 10: the CSV has a row for each shift, and a total that is the period's", async ({
  app,
  page,
}) => {
  await app.tap("Export report");
  await app.choose("CSV");
  const [download] = await Promise.all([page.waitForEvent("download"), app.tap("Export CSV")]);
  expect(download.suggestedFilename()).toBe("Warehouse 2026-05-31 to 2026-06-06.csv");
  const rows = readFileSync(await download.path(), "utf8").split("\r\n");
  expect(rows.filter((row) => /^(2026|Total)/.test(row))).toEqual([
    "2026-06-02,Shift,08:00,18:00,0,10.00,8.00,2.00,0.00,160.00,60.00,0.00,0.00,0.00,0.00,0.00,220.00,,,",
    "2026-06-03,Shift,09:00,16:20,0,7.3333,7.3333,0.00,0.00,146.67,0.00,0.00,0.00,0.00,0.00,0.00,146.67,,,",
    "Total,,,,,17.3333,15.3333,2.00,0.00,306.67,60.00,0.00,0.00,0.00,0.00,0.00,366.67,,,",
  ]);
});

test("the PDF holds the chosen sections, and needs at least one", async ({ app, page }) => {
  await addStubByHand(app, { "Gross pay": "300" });
  await app.tap("Export report");
  const toggle = (name) => page.getByRole("switch", { name }).click();
  await toggle("Shifts");
  await app.tap("Export PDF");
  const report = page.frameLocator("#printed-report");
  await expect(report.locator("h2")).toHaveText(["Summary", "Comparison with the paystub"]);
  await expect(report.locator("body")).toContainText(/2\.00 h × \$30\.00 = \$60\.00[^]*−\$66\.67/);
  await toggle("Summary");
  await toggle("Comparison");
  await expect(app.button("Choose a section")).toBeDisabled();
});
