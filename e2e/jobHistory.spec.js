// A job's terms over time. Unless a flow says otherwise, it pays 20.00 an hour, weekly from Sunday.

import { addStubByHand } from "./support/paystubs";
import { expect, test } from "./support/test";

const JUNE_17 = "2026-06-17T23:30-04:00";
const WEEK_QUESTION = "Which day does this employer's week start?";

async function workEvenings(app, ...dates) {
  for (const date of dates) await app.addShift(`2026-${date}T15:00`, `2026-${date}T23:00`);
}

/** Pages back from the current period, through `[dates, gross]` for each. */
async function expectPeriods(app, periods) {
  await app.openTab("Home");
  await expect(app.byId("estimate of Warehouse")).toContainText(periods[0][0]);
  await app.openPeriod();
  for (const [index, [dates, gross]] of periods.entries()) {
    if (index > 0) await app.tap("Earlier period");
    await expect(app.text(`${dates}, 2026`).first()).toBeVisible();
    await app.expectGross(gross);
  }
  await app.tap("Back");
}

async function changeEvenings(app, values) {
  await app.editJob();
  await app.tap(/^Evenings/);
  await app.fill(values);
  await app.tap("Save rule");
}

async function changeJob(app, values) {
  await app.editJob();
  await app.fill(values);
  await app.tap("Save job");
}

async function leaveJob(app) {
  await app.expectScreen("Edit job");
  await app.tap("Back");
}

test("a rate, a rule and a schedule each change three times, once backdated", async ({ app }) => {
  test.slow();
  await app.start(JUNE_17);
  await app.beginJob();
  await app.addRule("Evenings", { "Extra per hour": "2" });
  await app.saveJob();
  await workEvenings(app, "06-01", "06-08", "06-15");

  await changeJob(app, { "Hourly rate": "21" });
  await changeEvenings(app, { "Extra per hour": "3" });
  await leaveJob(app);
  await changeJob(app, { "Pay frequency": "Every two weeks", "First day of a pay period": "2026-06-21" });
  await expectPeriods(app, [
    ["Jun 14 – 20", "$192.00"],
    ["Jun 7 – 13", "$176.00"],
  ]);

  await app.relaunchAt("2026-07-08T12:00-04:00");
  await workEvenings(app, "06-22", "06-29", "07-06");
  await changeJob(app, { "Hourly rate": "22", "Starting on": "2026-06-29" });
  await expect(app.dialog).toContainText("Jun 21 – Jul 4, 2026 (ended)$384.00 → $392.00");
  await app.answer("Cancel");
  await app.tap("Save job");
  await app.answer("Change it");
  await changeEvenings(app, { "Extra per hour": "4", "Starting on": "2026-06-08" });
  await expect(app.dialog).toContainText("Jun 7 – 13, 2026 (ended)$176.00 → $192.00");
  await app.answer("Change them");
  await leaveJob(app);
  await changeJob(app, { "Pay frequency": "Twice a month", "Starting on": "2026-07-01" });
  await expect(app.dialog).toContainText("Jun 21 – 30, 2026new period, $408.00");
  await app.answer("Change it");
  await app.expectScreen("Jobs");

  await app.relaunchAt("2026-08-12T12:00-04:00");
  await workEvenings(app, "07-20", "08-03", "08-10");
  await changeJob(app, { "Hourly rate": "25", "Starting on": "2026-08-10" });
  await changeEvenings(app, { "Extra per hour": "5" });
  await leaveJob(app);
  await changeJob(app, { "Pay frequency": "Monthly" });

  // Each shift is 8 h at the rate plus the evening extra.
  await expectPeriods(app, [
    ["Aug 1 – 31", "$456.00"], // 22 + 5, then 25 + 5
    ["Jul 16 – 31", "$208.00"], // 22 + 4
    ["Jul 1 – 15", "$208.00"],
    ["Jun 21 – 30", "$408.00"], // 21 + 4, then 22 + 4
    ["Jun 14 – 20", "$200.00"],
    ["Jun 7 – 13", "$192.00"], // 20 + 4
    ["May 31 – Jun 6", "$176.00"], // 20 + 2
  ]);
});

test("a new rate shows its first day and its amount before it is saved, and can be undone", async ({
  app,
}) => {
  await app.start(JUNE_17);
  await app.addJob();
  await workEvenings(app, "06-15");
  await app.editJob();
  await app.fill({ "Hourly rate": "25" });
  await expect(app.byId("affected periods")).toHaveText("Jun 14 – 20, 2026$160.00 → $200.00");
  await app.fill({ "Starting on": "2026-06-16" });
  await expect(app.text("No period’s estimate changes.")).toBeVisible();
  await app.saveJob();
  await expect(app.button(/^Warehouse/)).toContainText("$25.00/h");
  await app.tap(/^Undo/);
  await expect(app.button(/^Warehouse/)).toContainText("$20.00/h");
});

test("a raise that reaches an ended period through a week's average says so, and asks", async ({ app }) => {
  await app.start(JUNE_17);
  await app.beginJob({ "Pay frequency": "Twice a month" });
  await app.addRule("Over 8 hours a day");
  await app.tap(/^Overtime options/);
  await app.fill({ "Overtime is figured on": "The week's average rate" });
  await app.saveJob();
  await app.addShift("2026-06-15T08:00", "2026-06-15T18:00");
  await workEvenings(app, "06-16");

  await app.editJob();
  await app.fill({ "Hourly rate": "30" });
  await expect(app.text(/ends before this date, but its overtime follows the average/)).toBeVisible();
  await app.tap("Save job");
  await expect(app.dialog).toContainText("Jun 1 – 15, 2026 (ended)$220.00 → $224.44");
});

test("a rule's coming change can be undone, moved and taken back", async ({ app }) => {
  const evenings = app.button(/^Evenings/);
  const openComing = async (date) => {
    if (!(await app.button(/^Until/).isVisible())) await app.tap("History of Evenings");
    await app.tap(new RegExp(`^From ${date}, 2026`));
  };
  await app.start(JUNE_17);
  await app.beginJob();
  await app.addRule("Evenings", { "Extra per hour": "2" });
  await app.saveJob();
  await workEvenings(app, "06-08");

  await app.editJob();
  await evenings.click();
  await app.fill({ "Extra per hour": "9" });
  await expect(app.text("This applies from Jun 14, 2026.")).toBeInViewport();
  await app.tap("Save rule");
  await expect(evenings).toContainText("$9.00/h");
  await app.tap(/^Undo/);
  await expect(evenings).toContainText("$2.00/h");

  await evenings.click();
  await app.fill({ "Extra per hour": "3", "Starting on": "2026-07-01" });
  await app.tap("Save rule");
  await expect(evenings).toContainText("Changes on Jul 1, 2026");
  await openComing("Jul 1");
  await app.tap("Set its first day");
  await app.fill({ "Starting on": "2026-07-05" });
  await app.tap("Save rule");
  await expect(evenings).toContainText("Changes on Jul 5, 2026");

  await openComing("Jul 5");
  await app.tap("Take this change back");
  await expect(evenings).toHaveText(/\$2\.00\/h on top of \$20\.00\/h\.$/);
});

test("a new schedule shows the real periods, and one with a paystub moves only when told", async ({
  app,
}) => {
  await app.start(JUNE_17);
  await app.addJob();
  await workEvenings(app, "06-08", "06-16");
  await app.openPeriod();
  await app.tap("Earlier period");
  await addStubByHand(app, { "Gross pay": "160" });
  await app.tap("Back");
  await app.tap("Back");

  await app.editJob();
  await app.fill({ "Pay frequency": "Monthly" });
  await expect(app.field("Starting on")).toHaveValue("2026-07-01");
  await expect(app.byId("coming periods")).toContainText(
    /Jun 14 – Sat, Jun 20.*Jun 21 – Sat, Jun 27.*Jun 28 – Tue, Jun 30.*Jul 1 – Fri, Jul 31$/,
  );

  await app.fill({ "Pay frequency": "Twice a month" });
  await app.choose("Correct a mistake everywhere");
  await app.tap("Save job");
  await expect(app.dialog).toContainText("1 paystub will go to the new period");
  await app.answer("Move them");
  await expectPeriods(app, [
    ["Jun 16 – 30", "$160.00"],
    ["Jun 1 – 15", "$160.00"],
  ]);
});

test("the week's first day is asked for only with weekly overtime, and only once", async ({ app }) => {
  await app.start(JUNE_17);
  await app.beginJob({ "First day of a pay period": "2026-06-10" });
  await expect(app.byId("coming periods")).toContainText("Wed, Jun 17");
  await expect(app.field(WEEK_QUESTION)).toHaveCount(0);
  await app.saveJob();

  await app.editJob();
  await app.tap("Add a rule");
  await app.tap("Over 40 hours a week");
  await expect(app.field(WEEK_QUESTION).locator(":checked")).toHaveText("Wednesday");
  await app.tap("Save rule");
  await app.expectScreen("Edit job");
  await app.fill({ "Job name": "Depot" });
  await expect(app.field(WEEK_QUESTION)).toHaveCount(0);
  await app.saveJob();
});

test("calling off an archive while clocked in saves nothing", async ({ app }) => {
  await app.start(JUNE_17);
  await app.addJob();
  await app.openTab("Home");
  await app.tap(/^Clock In/);
  await app.editJob();
  await app.fill({ "Job name": "Depot" });
  await app.tap("Archive job");
  await app.answer("Cancel");
  await app.tap("Back");
  await app.answer("Discard");
  await expect(app.button(/^Warehouse/)).toBeVisible();
});

test("a closed period's shift reads in the zone that it was closed in", async ({ app }) => {
  await app.start(JUNE_17);
  await app.addJob();
  await app.addShift("2026-06-08T09:00", "2026-06-08T17:00");
  await app.openPeriod();
  await app.tap("Earlier period");
  await addStubByHand(app, { "Gross pay": "160" });
  await app.tap("Back");
  await app.tap("Close period");
  await expect(app.byId("period total")).toContainText("Closed");
  await app.tap("Back");

  await app.editJob();
  await app.search("Time zone", "Seattle", /^America\/Los Angeles/);
  await app.tap("Save job");
  await app.answer("Change zone");
  await app.openTab("Shifts");
  await app.byId("shift row").click();
  await expect(app.field("Start time")).toHaveValue("09:00");
  await expect(app.text(/9:00am–5:00pm/).last()).toBeVisible();
});
