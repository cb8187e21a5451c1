import { enterShifts, payCase } from "./support/payCases";
import { expect, test } from "./support/test";

test.describe("in UTC", () => {
  test.use({ timezoneId: "UTC" });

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
      app.text("($1,936.00 for the hours + $80.00 differentials) ÷ 88.00 h = $22.9091"),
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

test("raise-mid-period, which then keeps its dates and gross through later changes", async ({ app }) => {
  await app.start("2026-06-13T12:00-04:00");
  await app.beginJob({ "Pay frequency": "Every two weeks", "First day of a pay period": "2026-06-01" });
  await app.tap("Add a raise");
  await app.fill({ "First day at this rate": "2026-06-08", "New hourly rate": "22" });
  await app.tap("Add this rate");
  await app.addRule("Over 40 hours a week");
  await app.tap("Save job");
  await expect(app.field("Overtime week starts on").locator("option:checked")).toHaveText("Monday");
  await app.answer("Use this day");
  await expect(app.button(/^Warehouse/)).toContainText("$22.00/h");
  await enterShifts(app, payCase("raise-mid-period"));
  await app.expectGross("$1,680.00");

  await app.relaunchAt("2026-06-17T20:00-04:00");
  await app.addShift("2026-06-16T09:00", "2026-06-16T19:00");
  const expectGrosses = async (current) => {
    await app.openPeriod();
    await app.expectGross(current);
    await app.tap("Earlier period");
    await expect(app.text("Jun 1 – 14, 2026")).toBeVisible();
    await app.expectGross("$1,680.00");
    await app.tap("Back");
  };

  await app.editJob();
  await app.tap("Add a raise");
  await app.fill({ "First day at this rate": "2026-06-15", "New hourly rate": "30" });
  await app.tap("Add this rate");
  await app.saveJob();
  await expectGrosses("$300.00");

  await app.editJob();
  await app.tap(/^Over 40 h a week/);
  await app.fill({ "After hours in a week": "8" });
  await expect(app.byId("preview")).toContainText("Gross before$300.00Gross after$330.00");
  await app.tap("Save rule");
  await app.answer("Apply from this date");
  await expect(app.button(/^Ended rules \(1\)/)).toBeVisible();
  await app.tap("Back");
  await expectGrosses("$330.00");

  await app.editJob();
  await app.tap(/^Over 8 h a week/);
  await app.tap("Delete rule");
  await app.button("Undo").hover();
  await app.fill({ "Pay frequency": "Twice a month" });
  await app.tap("Save job");
  await app.answer("Open periods only");
  await app.openPeriod();
  await expect(app.text("Jun 16 – 30, 2026")).toBeVisible();
  await app.expectGross("$300.00");
  await app.tap("Earlier period");
  await expect(app.text("Jun 15, 2026")).toBeVisible();
  await app.tap("Earlier period");
  await expect(app.text("Jun 1 – 14, 2026")).toBeVisible();
  await app.expectGross("$1,680.00");
});

test("a rule is refused with its reason, warned about, switched off, and deleted with undo", async ({
  app,
  page,
}) => {
  await app.start();
  await app.addJob({}, ["Over 40 hours a week"]);
  await app.editJob();
  await app.addRule(/^Daily overtime/, { "After hours in a day": "25", Multiplier: "1" });
  await expect(app.text(/A day has only 24 hours/)).toBeVisible();
  await expect(app.text(/must be above 1/)).toBeVisible();

  await app.fill({ "After hours in a day": "8", Multiplier: "1.1" });
  await expect(app.text(/can lower the estimate/)).toBeVisible();
  await expect(app.byId("preview")).toContainText("sample week");
  await app.tap("Save rule");

  await page.getByRole("switch", { name: "Use Over 8 h a day" }).click();
  await app.tap(/^Over 8 h a day \(off\)/);
  await app.tap("Delete rule");
  await expect(app.button(/^Over 8 h a day/)).toHaveCount(0);
  await app.tap("Undo");
  await expect(app.button(/^Over 8 h a day \(off\)/)).toBeVisible();
});

test("holidays, tags, a minimum, rounding and an automatic break all reach a shift", async ({
  app,
  page,
}) => {
  await app.start();
  await app.beginJob();
  await app.tap("Add a rule");
  await app.tap("Holidays");
  await page.getByRole("checkbox", { name: "Jun 4, 2026" }).click();
  await app.tap("Save rule");
  await app.addRule("Charge or lead pay", { "Extra per hour": "2" });
  for (const example of ["Call-back minimum", "Punch rounding", "Automatic meal break"])
    await app.addRule(example);
  await app.saveJob();

  await app.beginShift("2026-06-04T08:53", "2026-06-04T17:36");
  await app.tap(/^More options/);
  await page.getByRole("checkbox", { name: "Charge" }).click();
  await expect(app.byId("shift estimate")).toHaveText("$256.008.00 h paid");
  await expect(app.text(/8:53am–5:36pm counts as 9:00am–5:30pm/)).toBeVisible();
  await page.getByRole("switch", { name: "Worked through the break" }).click();
  await expect(app.byId("shift estimate")).toHaveText("$272.008.50 h paid");
  await app.saveShift();

  await app.beginShift("2026-06-05T09:00", "2026-06-05T10:00");
  await app.tap(/^More options/);
  await page.getByRole("checkbox", { name: "Call-back" }).click();
  await expect(app.byId("shift estimate")).toHaveText("$60.001.00 h paid");
});

test("a job with no overtime rule says so, and links to the rule editor", async ({ app }) => {
  await app.start();
  await app.addJob();
  await app.addShift("2026-06-05T06:00", "2026-06-05T18:00");
  await app.tap("Add an overtime rule");
  await app.tap("Over 8 a day, double over 12");
  await app.tap("Save rules");
  await app.expectGross("$280.00");
  await expect(app.text(/No overtime rule/)).toHaveCount(0);
});
