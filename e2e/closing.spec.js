import { addStubByHand } from "./support/paystubs";
import { expect, test } from "./support/test";

// Periods run from Wednesday and weeks from Sunday, so May 27 – Jun 2 shares a week with the period
// before. With 10 h worked there, its own 7:20 h are 2 regular (40.00) and 5:20 overtime (160.00).
const CLOSED = "May 27 – Jun 2, 2026";

const status = (app) => app.byId("period total");

async function openEndedPeriod(app) {
  await app.openPeriod();
  await app.tap("Earlier period");
  await expect(app.text(CLOSED)).toBeVisible();
}

async function expectUnchanged(app) {
  await openEndedPeriod(app);
  await expect(status(app)).toContainText("Closed");
  await app.expectGross("$200.00");
  await app.tap("Back");
}

/** Saves the form's change for all time, which reaches the ended period before the closed one. */
async function correctEverywhere(app, button, { reachesEnded }) {
  await app.choose("Correct a mistake everywhere");
  await app.tap(button);
  if (!reachesEnded) return;
  await expect(app.dialog).toContainText("May 20 – 26, 2026 (ended)");
  await expect(app.dialog).not.toContainText(CLOSED);
  await app.answer("Change it");
}

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.beginJob({ "First day of a pay period": "2026-05-27" });
  await app.addRule("Over 40 hours a week", { "After hours in a week": "12" });
  await app.fill({ "Which day does this employer's week start?": "Sunday" });
  await app.saveJob();
  await app.addShift("2026-05-24T08:00", "2026-05-24T18:00");
  await app.addShift("2026-05-28T09:00", "2026-05-28T16:20");

  await openEndedPeriod(app);
  await expect(status(app)).toContainText("Ended");
  await expect(app.button("Close period")).toBeDisabled();
  await addStubByHand(app, { "Gross pay": "200" });
  await app.tap("Back");
  await expect(status(app)).toContainText("Stubbed");
  await app.tap("Close period");
  await expect(status(app)).toContainText("Closed");
});

test("a closed period outlasts new terms, and takes them when it is reopened", async ({ app }) => {
  await app.tap("Back");
  await app.editJob();
  await app.fill({ "Hourly rate": "30" });
  await correctEverywhere(app, "Save job", { reachesEnded: true });
  await expectUnchanged(app);

  await app.editJob();
  await app.tap(/^Over 12 h a week/);
  await app.fill({ "After hours in a week": "5" });
  await correctEverywhere(app, "Save rule", { reachesEnded: true });
  await app.expectScreen("Edit job");
  await app.tap(/^Overtime options/);
  await app.fill({ "Overtime week starts on": "Monday" });
  await correctEverywhere(app, "Save job", { reachesEnded: false });
  await expectUnchanged(app);

  await app.tap("Settings");
  await app.fill({ "Rounding of hours": "Nearest 0.01 h" });
  await correctEverywhere(app, "Apply", { reachesEnded: false });
  await expect(app.button("Apply")).toHaveCount(0);
  await app.tap("Back");
  await expectUnchanged(app);

  await app.editJob();
  await app.fill({ "Pay frequency": "Twice a month" });
  await correctEverywhere(app, "Save job", { reachesEnded: true });
  await expectUnchanged(app);

  await openEndedPeriod(app);
  await app.tap("Reopen period");
  await expect(app.dialog).toContainText("$200.00 → $254.85");
  await app.answer("Reopen");
  await expect(status(app)).toContainText("Stubbed");
  await app.expectGross("$254.85");
});

test("a change to a closed period's stub or shift, or to a shift in its week, asks first", async ({
  app,
}) => {
  await app.tap(/^Edit paystub/);
  await app.fill({ "Gross pay": "201" });
  await app.tap("Save paystub");
  await expect(app.dialog).toContainText(`${CLOSED} is closed. This changes its paystubs.`);
  await app.answer("Change it");
  await app.expectScreen("Comparison");
  await app.tap("Back");

  await app.tap(/^Thu, May 28/);
  await app.tap("Edit shift");
  await app.fill({ "End time": "17:20" });
  await app.tap("Save shift");
  await expect(app.dialog).toContainText("$200.00 → $230.00");
  await app.answer("Cancel");
  await app.tap("Back");
  await app.answer("Discard");
  await app.expectGross("$200.00");

  await app.tap("Earlier period");
  await app.tap(/^Sun, May 24/);
  await app.tap("Edit shift");
  await app.fill({ "End time": "19:00" });
  await app.tap("Save shift");
  await expect(app.dialog).toContainText(`${CLOSED} (closed)$200.00 → $210.00`);
  await app.answer("Change it");
  await app.tap("Later period");
  await app.expectGross("$210.00");
});
