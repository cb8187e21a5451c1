import { expect, test } from "./support/test";

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.addJob({ "Hourly rate": "15" });
  await app.addShift("2026-05-26T09:00", "2026-05-26T12:28");
  await app.addShift("2026-06-05T09:00", "2026-06-05T12:28");
});

test("rounding starts with the open period, and asks before it reprices an ended one", async ({ app }) => {
  await app.tap("Settings");
  await expect(app.text("Clock-out reminders need the phone app.")).toBeVisible();
  await app.fill({ "Rounding of hours": "Nearest 0.01 h" });
  await expect(app.field("Starting on")).toHaveValue("2026-05-31");
  await expect(app.byId("affected periods")).toHaveText("May 31 – Jun 6, 2026$52.00 → $52.05");
  await app.tap("Apply");
  await app.tap("Change that day");
  await app.fill({ "Starting on": "2026-05-24" });
  await app.tap("Apply");
  await expect(app.dialog).toContainText("May 24 – 30, 2026 (ended)$52.00 → $52.05");
  await app.answer("Change it");
  await app.tap("Back");
  await app.expectGross("$52.05");
});

test("a new currency relabels jobs at face value", async ({ app }) => {
  await app.tap("Settings");
  await app.search("Currency", "yen", /^JPY/);
  await app.answer("Relabel existing jobs");
  await app.tap("Back");
  await app.expectGross("¥52");
});

test("a new time zone says how the shifts will move, and they are edited in it", async ({ app }) => {
  await app.editJob();
  await app.search("Time zone", "los ang", /^America\/Los Angeles/);
  await app.tap("Save job");
  await expect(app.dialog).toContainText("starts Fri, Jun 5 at 9:00am, and will read Fri, Jun 5 at 6:00am");
  await app.answer("Change zone");
  await app.openTab("Shifts");
  await app.byId("shift row").first().click();
  await expect(app.field("Start time")).toHaveValue("06:00");
});
