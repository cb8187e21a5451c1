import { enterShifts, payCase } from "./support/payCases";
import { expect, test } from "./support/test";

test("acceptance 1–3: the disclaimer, a job and a shift, all there after a reload", async ({ app, page }) => {
  await page.clock.install({ time: new Date("2026-06-05T20:00:00-04:00") });
  await page.goto("/");
  await expect(app.text(/no payroll, tax, legal, employment or financial advice/)).toBeVisible();
  await app.tap("I understand");

  await app.tap("Add your first job");
  await app.fill({ "Job name": "Warehouse", "Hourly rate": "20.00", "Pay frequency": "Weekly" });
  await expect(app.field("First day of a pay period")).toHaveValue("2026-05-31");
  await app.saveJob();
  await expect(app.button(/^Warehouse/)).toContainText("$20.00/h");

  await app.beginShift("2026-06-05T09:00", "2026-06-05T17:30", { "Unpaid break": "30" });
  await expect(app.byId("shift estimate")).toHaveText("+$160.00to the period · 8.00 h paid");
  await app.saveShift();

  await page.reload();
  await app.expectGross("$160.00");
  await app.openTab("Shifts");
  await expect(app.byId("shift row")).toContainText(/Fri, Jun 5\$160\.00.*9:00am–5:30pm · 8\.00\sh/);
});

test("acceptance 4: ten hours with overtime past eight", async ({ app }) => {
  await app.start();
  await app.beginJob();
  await app.addRule(/^Daily overtime/, { "After hours in a day": "8", Multiplier: "1.5" });
  await expect(app.text("Hours past 8 in a day pay $30.00/h instead of $20.00/h.")).toBeVisible();
  await app.saveJob();
  await app.addShift("2026-06-05T08:00", "2026-06-05T18:00");

  await app.openPeriod();
  await app.expectGross("$220.00");
  await expect(app.byId("group regular")).toContainText(/\$160\.00.*8\.00 h/);
  await expect(app.byId("group overtime")).toContainText(/\$60\.00.*2\.00 h/);
  await app.byId("group overtime").click();
  await expect(app.text("2.00 h × $30.00 = $60.00")).toBeVisible();
  await app.tap(/^Fri, Jun 5/);
  await expect(app.text("4:00pm–6:00pm overtime: past 8 h that day")).toBeVisible();
});

test("acceptance 6: an overlap is blocked within a job, and warned of across jobs", async ({ app }) => {
  await app.start();
  await app.addJob();
  await app.addJob({ "Job name": "Diner" });
  await app.addShift("2026-06-05T09:00", "2026-06-05T12:00", { Job: "Warehouse" });

  await app.beginShift("2026-06-05T11:00", "2026-06-05T13:00", { Job: "Warehouse" });
  await app.tap("Save shift");
  await expect(
    app.text("This overlaps another shift at this job: Fri, Jun 5, 9:00am–12:00pm."),
  ).toBeVisible();

  await app.fill({ Job: "Diner" });
  await app.tap("Save shift");
  await app.answer("Save anyway");
  await expect(app.byId("estimate of Warehouse").getByTestId("gross")).toHaveText("$60.00");
  await expect(app.byId("estimate of Diner").getByTestId("gross")).toHaveText("$40.00");
});

test.describe("in UTC", () => {
  test.use({ timezoneId: "UTC" });

  test("ca-daily-tiers, entered as a new user would", async ({ app }) => {
    await app.start("2025-06-06T20:00Z");
    await app.addJob({ "Hourly rate": "25" }, ["Over 8 a day, double over 12", "Over 40 hours a week"]);
    await enterShifts(app, payCase("ca-daily-tiers"));
    await app.expectGross("$1,275.00");
  });
});

test.describe("in Germany", () => {
  test.use({ locale: "de-DE", timezoneId: "Europe/Berlin" });

  test("the region gives the currency, the week start and the clock", async ({ app }) => {
    await app.start("2026-06-05T20:00+02:00");
    await app.beginJob({ "Hourly rate": "15,50" });
    await expect(app.field("First day of a pay period")).toHaveValue("2026-06-01");
    await app.saveJob();
    await app.addShift("2026-06-05T09:00", "2026-06-05T17:00", { Bonus: "1.234,56" });
    await app.openTab("Shifts");
    await expect(app.byId("shift row")).toContainText(/1\.358,56\s€.*09:00–17:00/);
  });
});
