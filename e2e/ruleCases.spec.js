// Worked pay cases, entered through the screens alone.

import { enterShifts, payCase } from "./support/payCases";
import { expect, test } from "./support/test";

const FROM_MONDAY = { "First day of a pay period": "2026-06-01" };

/** Enters a case's shifts but the last, and opens that one without saving. */
async function beginLastShift(app, { shifts }) {
  await enterShifts(app, { shifts: shifts.slice(0, -1) });
  await app.beginShift(shifts.at(-1).start, shifts.at(-1).end);
}

test("standby-in-overtime-week", async ({ app }) => {
  await app.start("2026-06-07T12:00-04:00");
  await app.beginJob(FROM_MONDAY);
  await app.addRule("Over 40 hours a week");
  await app.addRule("Nights", { "From time": "22:00", "Until time": "06:00", "Extra per hour": "2" });
  await app.addRule("On call", { "Pay per hour": "4" });
  await app.saveJob();
  await beginLastShift(app, payCase("standby-in-overtime-week"));
  await app.choose("On call");
  await app.saveShift();

  await app.openPeriod();
  await app.expectGross("$1,008.00");
  await app.byId("group differential").click();
  await expect(app.text("12.00 h × $4.00 = $48.00")).toBeVisible();
});

test("cycle-of-28-days", async ({ app }) => {
  await app.start("2026-06-28T12:00-04:00");
  await app.beginJob({ "Hourly rate": "30", "Pay frequency": "Every two weeks", ...FROM_MONDAY });
  await app.addRule("Overtime over several weeks", {
    "After hours in a cycle": "165",
    "First day of a cycle": "2026-06-01",
  });
  await app.saveJob();
  await enterShifts(app, payCase("cycle-of-28-days"));
  await app.openPeriod();
  await app.expectGross("$2,565.00");
});

test.describe("in UTC", () => {
  test.use({ timezoneId: "UTC" });

  test("cfr-778.221-call-back", async ({ app, page }) => {
    await app.start("2026-06-06T12:00Z");
    await app.beginJob({ "Hourly rate": "5", ...FROM_MONDAY });
    await app.addRule("Over 8 hours a day");
    await app.addRule("Over 40 hours a week");
    await app.addRule("Call-back minimum", { Multiplier: "1.5" });
    await app.saveJob();
    await beginLastShift(app, payCase("cfr-778.221-call-back"));
    await page.getByRole("checkbox", { name: "Call-back" }).click();
    await app.saveShift();
    await app.openPeriod();
    await app.expectGross("$230.00");
  });

  test("ca-split-shift-offset", async ({ app }) => {
    await app.start("2026-06-02T12:00Z");
    await app.beginJob({ "Hourly rate": "15", ...FROM_MONDAY });
    await app.addRule("Split shift", { "Extra per shift": "13", "Reduced by pay above": "13" });
    await app.saveJob();
    await enterShifts(app, payCase("ca-split-shift-offset"));
    await app.openPeriod();
    await app.expectGross("$91.00");
  });

  test.describe("in Britain", () => {
    test.use({ locale: "en-GB" });

    test("uk-rolled-up-holiday-pay", async ({ app }) => {
      await app.start("2026-06-06T12:00Z");
      await app.beginJob(FROM_MONDAY);
      await app.addRule("Holiday pay as a percentage", { Percentage: "12.07" });
      await app.saveJob();
      await enterShifts(app, payCase("uk-rolled-up-holiday-pay"));
      await app.openPeriod();
      await app.expectGross("£896.56");
    });
  });

  test("fs54-8-and-80, with its average rate shown", async ({ app }) => {
    await app.start("2025-06-14T12:00Z");
    await app.beginJob({
      "Hourly rate": "22",
      "Pay frequency": "Every two weeks",
      "First day of a pay period": "2025-06-01",
    });
    await app.addRule("8 and 80");
    await app.addRule("Evenings", { "Extra per hour": "1" });
    await app.addRule("Nights", { "Extra per hour": "2" });
    await app.tap(/^Overtime options/);
    await app.fill({ "Overtime is figured on": "The period's average rate" });
    await app.saveJob();
    await enterShifts(app, payCase("fs54-8-and-80"));

    await app.openPeriod();
    await app.expectGross("$2,290.91");
    await app.byId("group overtime").click();
    await expect(app.text("24.00 h × $33.4545 = $802.91")).toBeVisible();
    await expect(
      app.text("($1,936.00 for the hours + $80.00 differentials) ÷ 88.00 h = $22.90909"),
    ).toBeVisible();
  });

  test("dol-tip-credit, with cash tips", async ({ app }) => {
    await app.start("2025-06-06T20:00Z");
    await app.beginJob({ "Hourly rate": "2.13" });
    await app.addRule("Over 40 hours a week");
    await app.tap(/^Overtime options/);
    await app.fill({ "Minimum overtime base": "7.25" });
    await app.saveJob();
    await enterShifts(app, payCase("dol-tip-credit"), { "Cash tips": "60" });

    await app.openPeriod();
    await app.expectGross("$442.75");
    await expect(app.byId("group overtime")).toContainText("$57.55");
    await app.byId("group tips").click();
    await expect(app.button(/^Cash tips/)).toContainText("$300.00");
  });
});

test("raise-mid-period", async ({ app }) => {
  await app.start("2026-06-13T12:00-04:00");
  await app.beginJob({ "Pay frequency": "Every two weeks", ...FROM_MONDAY });
  await app.tap("Add a raise");
  await app.fill({ "First day at this rate": "2026-06-08", "New hourly rate": "22" });
  await app.tap("Add this rate");
  await app.addRule("Over 40 hours a week");
  await app.saveJob();
  await expect(app.button(/^Warehouse/)).toContainText("$22.00/h");
  await enterShifts(app, payCase("raise-mid-period"));
  await app.openPeriod();
  await app.expectGross("$1,680.00");
});
