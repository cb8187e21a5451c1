import { expect, test } from "./support/test";

test.beforeEach(async ({ app }) => {
  await app.start("2026-06-05T09:00:00-04:00");
  await app.addJob();
  await app.openTab("Home");
  await app.tap("Clock In");
  await expect(app.button("Clock Out")).toBeVisible();
});

test("acceptance 5: the clock and its break survive a relaunch, and make one shift", async ({
  app,
  page,
}) => {
  await app.relaunchAt("2026-06-05T12:00:30-04:00");
  await expect(page.getByRole("timer")).toHaveText(/^3:00:/);
  await expect(app.button("Clock In")).toHaveCount(0);
  await app.tap("Start break");
  await expect(app.text("On break")).toBeVisible();

  await app.relaunchAt("2026-06-05T12:30:30-04:00");
  await expect(page.getByRole("timer")).toHaveText(/^3:00:/);
  await app.tap("End break");
  await expect(app.text("On the clock")).toBeVisible();

  await app.relaunchAt("2026-06-05T17:30:00-04:00");
  await app.tap("Clock Out");
  await expect(app.field("Break 1 began at")).toHaveValue("12:00");
  await expect(app.byId("shift estimate")).toHaveText("No change8.00 h paid · $160.00");
  await app.saveShift();
  await app.openTab("Shifts");
  await expect(app.byId("shift row")).toHaveCount(1);
});

test("a forgotten run is not counted until it has its real times", async ({ app }) => {
  await app.relaunchAt("2026-06-06T15:00:00-04:00");
  await app.tap("Clock Out");
  await expect(app.text(/not counted yet.*at most 24 paid hours/)).toBeVisible();
  await app.tap("Back");
  await app.expectGross("$0.00");

  await app.tap("Enter its real times");
  await app.tap("End the same day, Fri, Jun 5");
  await app.saveShift();
  await app.expectGross("$120.00");
  await expect(app.button("Clock In")).toBeVisible();
});

test("the start can be corrected, and Clock Out undone", async ({ app, page }) => {
  await app.relaunchAt("2026-06-05T12:00:10-04:00");
  await app.tap("Correct the start");
  await app.fill({ "Start time": "13:00" });
  await app.tap("Save start");
  await expect(app.text("That time has not come yet.")).toBeVisible();
  await app.fill({ "Start time": "08:00" });
  await app.tap("Save start");
  await app.expectGross("$80.00");

  await app.tap("Clock Out");
  await app.expectScreen("Edit shift");
  await app.tap("Undo Clock Out");
  await expect(page.getByRole("timer")).toHaveText(/^4:00:/);
  await app.tap("Clock Out");
  await app.saveShift();
  await app.tap("Undo Clock Out");
  await expect(page.getByRole("timer")).toHaveText(/^4:00:/);
});

test("a run of seconds is discarded, and can be brought back", async ({ app }) => {
  await app.tap("Clock Out");
  await expect(app.text("Discarded a run of under a minute")).toBeVisible();
  await expect(app.button("Clock In")).toBeVisible();
  await app.tap(/^Undo/);
  await expect(app.button("Clock Out")).toBeVisible();
});

test("a run over 16 hours is not counted until it is confirmed", async ({ app }) => {
  await app.relaunchAt("2026-06-06T08:30:10-04:00");
  await expect(app.text(/over 16 hours, so it is left out/)).toBeVisible();
  await app.expectGross("$0.00");
  await app.tap("Clock Out");
  await expect(app.dialog).toContainText("Fri, Jun 5, 9:00am–8:30am next day lasts 23.50 h.");
  await app.answer("Yes, count it");
  await app.saveShift();
  await app.expectGross("$470.00");
});

test("archiving the job clocks out first, and the job can be brought back", async ({ app }) => {
  await app.relaunchAt("2026-06-05T11:00:00-04:00");
  await app.editJob();
  await app.tap("Archive job");
  await app.answer("Clock out and archive");
  await expect(app.text("No current jobs")).toBeVisible();

  await app.editJob();
  await app.tap("Bring job back");
  await app.openTab("Home");
  await app.expectGross("$40.00");
});

test("deleting the job takes its clock along", async ({ app }) => {
  await app.editJob();
  await app.tap("Delete job");
  await expect(app.dialog).toContainText("the time on the clock");
  await app.answer("Delete job");
  await app.addJob({ "Job name": "Diner" });
  await app.openTab("Home");
  await expect(app.button("Clock In")).toBeVisible();
});
