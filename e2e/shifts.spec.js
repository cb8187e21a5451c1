import { expect, test } from "./support/test";

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.addJob({}, ["Over 40 hours a week"]);
});

test("a usual day takes two taps from Home, and a double tap saves once", async ({ app }) => {
  await app.addShift("2026-06-02T22:00", "2026-06-03T06:30", { "Unpaid break": "30" });
  await app.tap("Log a shift by hand");
  await expect(app.field("Start date")).toHaveValue("2026-06-04");
  await expect(app.field("End date")).toHaveValue("2026-06-05");
  await app.button("Save shift").evaluate((button) => [button.click(), button.click()]);
  await app.expectScreen("Home");
  await app.expectGross("$320.00");
  await expect(app.text(/plan/i)).toHaveCount(0);
});

test("bad input is explained beside its field, and going back asks first", async ({ app }) => {
  await app.beginShift("2026-06-05T09:00", "2026-06-05T10:00", {
    "Unpaid break": "90",
    "Tips on paycheck": "1,234",
    "Cash tips": "-5",
    Bonus: "12.3456",
  });
  await app.tap("Save shift");
  for (const message of [
    /longer than the shift/,
    /thousands or decimals/,
    /can't be negative/,
    /USD amounts have at most 2 decimals/,
  ]) {
    await expect(app.text(message)).toBeVisible();
  }
  await expect(app.text(/longer than the shift/)).toBeInViewport();
  await app.tap("Back");
  await app.answer("Keep editing");
  await expect(app.field("Bonus")).toHaveValue("12.3456");
  await app.tap("Back");
  await app.answer("Discard");
  await app.expectGross("$0.00");
});

test("an end before the start offers the next day, and never moves by itself", async ({ app }) => {
  await app.beginShift("2026-06-04T22:00", "2026-06-04T06:00");
  await expect(app.field("End date")).toHaveValue("2026-06-04");
  await app.tap("End the next day, Fri, Jun 5");
  await expect(app.byId("shift estimate")).toContainText("8.00 h");
});

test("a skipped time is refused, and a repeated one asks which", async ({ app }) => {
  await app.beginShift("2026-03-08T02:30", "2026-03-08T08:00");
  await app.tap("Save shift");
  await expect(app.text(/The clocks skip 2:30am/)).toBeVisible();

  await app.fill({ "Start date": "2026-11-01", "Start time": "01:30", "End date": "2026-11-01" });
  await app.choose("Second: Sun 1:30am EST");
  await expect(app.byId("shift estimate")).toContainText("6.50 h");
  await app.choose("First: Sun 1:30am EDT");
  await expect(app.byId("shift estimate")).toContainText("7.50 h");
  await expect(app.text(/The clocks went back/)).toBeVisible();
});

test("a swipe deletes, and undo restores the shift whole", async ({ app }) => {
  await app.addShift("2026-06-05T09:00", "2026-06-05T17:00", { "Cash tips": "12", Note: "Stock count" });
  await app.openTab("Shifts");
  await app.swipe(app.byId("shift row"));
  await expect(app.text("No shifts yet")).toBeVisible();
  await expect(app.text("Deleted Fri, Jun 5, 9:00am–5:00pm")).toBeVisible();
  await app.tap(/^Undo/);
  await expect(app.byId("shift row")).toContainText("$172.00");
  await app.byId("shift row").click();
  await expect(app.field("Note")).toHaveValue("Stock count");
});

test("the footer says what saving adds to the period, with the overtime that it pushes on", async ({
  app,
}) => {
  for (const day of ["02", "03", "04"]) await app.addShift(`2026-06-${day}T06:00`, `2026-06-${day}T18:00`);
  await expect(app.text("4.00 h before overtime this week")).toBeVisible();
  await app.beginShift("2026-06-01T09:00", "2026-06-01T17:00");
  await expect(
    app.text("This pushes 4.00 h of Thu, Jun 4 into overtime (+$40.00 on that shift)."),
  ).toBeVisible();
  await expect(app.byId("shift estimate")).toHaveText("+$200.00to the period · 8.00 h paid");
  await app.saveShift();

  await app.openTab("Shifts");
  await app.byId("shift row").last().click();
  await expect(app.byId("shift estimate")).toHaveText("No change8.00 h paid · $160.00");
  await expect(app.text(/This pushes/)).toHaveCount(0);
  await app.fill({ "End time": "16:00" });
  await expect(app.byId("shift estimate")).toContainText("−$30.00");
  await expect(app.text(/This takes 1.00 h of Thu, Jun 4 out of overtime/)).toBeVisible();
});

test("leave shares a day with work, a bonus needs no shift, and planned work stands apart", async ({
  app,
}) => {
  await app.addShift("2026-06-05T09:00", "2026-06-05T13:00");
  await app.tap("Log a shift by hand");
  await app.choose("Paid leave");
  await app.fill({ Date: "2026-06-05", "Hours of leave": "7:30" });
  await app.saveShift();
  await app.addShift("2026-06-06T09:00", "2026-06-06T11:00");

  await app.openPeriod();
  await app.tap("Add bonus");
  await app.fill({ Amount: "$50" });
  await app.tap("Save bonus");
  await expect(app.byId("group leave")).toContainText(/\$150\.00.*7\.50 h/);
  await expect(app.byId("period total")).toContainText("Earned so far$280.00Planned$40.00");
});

test("two swipes have an undo each", async ({ app, page }) => {
  for (const day of ["03", "04"]) await app.addShift(`2026-06-${day}T09:00`, `2026-06-${day}T17:00`);
  await app.openTab("Shifts");
  for (const left of [1, 0]) {
    await app.swipe(app.byId("shift row").first());
    await expect(app.byId("shift row")).toHaveCount(left);
  }
  await expect(app.text(/^Deleted (Wed, Jun 3|Thu, Jun 4)/)).toHaveCount(2);
  for (const restored of [1, 2]) {
    await page.getByRole("button", { name: /^Undo/ }).first().click();
    await expect(app.byId("shift row")).toHaveCount(restored);
  }
});

test("a bonus dated in another period says where it went", async ({ app }) => {
  await app.openPeriod();
  await app.tap("Add bonus");
  await app.fill({ Amount: "50", Date: "2026-05-20" });
  await expect(app.text("Saving takes the period May 17 – 23, 2026 from $0.00 to $50.00.")).toBeVisible();
  await app.tap("Save bonus");
  await expect(app.text("Bonus saved to the period May 17 – 23, 2026")).toBeVisible();
});

test("timed breaks come off the hours in which they were taken", async ({ app }) => {
  await app.editJob();
  await app.addRule("Nights", { "Extra per hour": "2" });
  await app.saveJob();
  await app.beginShift("2026-06-03T16:00", "2026-06-04T01:00", { "Unpaid break": "30" });
  await app.tap("Add a timed break");
  await app.fill({ "Break 1 began at": "18:00" });
  await app.tap("Add a timed break");
  await app.fill({ "Break 2 began at": "23:00", "Break 2 length": "30" });
  await app.saveShift();
  await app.expectGross("$163.00");
});

test("the editor asks for a role, a timed tag and miles only once a rule uses them", async ({ app }) => {
  await app.beginShift("2026-06-03T09:00", "2026-06-03T17:00");
  await app.tap(/^More options/);
  await expect(app.text(/^(Role|Tags|On call|Quantity|Tip-out|Tag part)/)).toHaveCount(0);
  await app.tap("Back");
  await app.answer("Discard");

  await app.editJob();
  await app.addRule("A second role", { Role: "Driver", "Rate for this role": "25" });
  await app.addRule("Charge or lead pay", { "Extra per hour": "2" });
  await app.addRule("Mileage", { "Amount for each": "0.655" });
  await app.saveJob();
  await app.beginShift("2026-06-03T09:00", "2026-06-03T17:00", {
    "Quantity (mile)": "12.5",
    "Cash tips": "30",
  });
  await app.choose("Driver");
  await app.tap(/^More options/);
  await app.tap("Tag part of the shift");
  await app.fill({ "Part from": "13:00", "Part until": "15:00", "Tip-out": "5" });
  await expect(app.byId("shift estimate")).toContainText("+$237.19");
  await app.saveShift();
  await app.expectGross("$237.19");
});

test("Home moves to the new period when the date turns", async ({ app, page }) => {
  await app.addShift("2026-06-05T09:00", "2026-06-05T17:00");
  await app.relaunchAt("2026-06-06T23:58:30-04:00");
  await expect(app.text(/last day/)).toBeVisible();
  await page.clock.fastForward("02:00");
  await expect(app.text("Jun 7 – 13, 2026")).toBeVisible();
  await app.expectGross("$0.00");
});

test("the list reaches back through earlier periods, and so do Past periods", async ({ app, page }) => {
  for (const date of ["2025-11-04", "2026-02-03", "2026-05-26", "2026-06-02"]) {
    await app.addShift(`${date}T09:00`, `${date}T17:00`);
  }
  await app.openTab("Shifts");
  await expect(app.byId("shift row")).toHaveCount(4);
  await app.byId("period row").first().click();
  await app.tap("Past periods");
  await app.expectGross("$480.00");
  await app.tap("Earlier year");
  await app.expectGross("$160.00");
  await expect(page.getByRole("img", { name: /Highest: \$160\.00, Nov 2 – 8, 2025/ })).toBeVisible();
});
