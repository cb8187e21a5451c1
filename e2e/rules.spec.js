import { expect, test } from "./support/test";

const JUNE_17 = "2026-06-17T23:30-04:00";

const tick = (app, name) => app.page.getByRole("checkbox", { name }).click();
const flip = (app, name) => app.page.getByRole("switch", { name }).click();

/** Counts what a finger would do on a phone, where a list or a date takes three taps: open, pick and confirm. */
function countingTaps(app) {
  const user = {
    taps: 0,
    async tap(name, role = "button") {
      user.taps += 1;
      await app.page.getByRole(role, { name, exact: true }).click();
    },
    async fill(values) {
      for (const label of Object.keys(values)) {
        const isPicked = await app
          .field(label)
          .evaluate(({ tagName, type }) => tagName === "SELECT" || type === "date");
        user.taps += isPicked ? 3 : 1;
      }
      await app.fill(values);
    },
    async beginFirstJob(time, values) {
      await app.start(time);
      user.taps += 1;
      await user.tap("Add your first job");
      await user.fill(values);
      await user.tap("Add a rule");
    },
  };
  return user;
}

test("a job with one overtime rule takes eight taps from the first launch", async ({ app }) => {
  const user = countingTaps(app);
  await user.beginFirstJob(JUNE_17, { "Job name": "Warehouse", "Hourly rate": "20" });
  for (const name of ["Over 40 hours a week", "Save rule", "Save job"]) await user.tap(name);
  await app.expectScreen("Jobs");
  expect(user.taps).toBe(8);
});

test("a nurse's contract takes at most 45 taps from the first launch", async ({ app }) => {
  const user = countingTaps(app);
  await user.beginFirstJob("2026-11-28T12:00-05:00", {
    "Job name": "Hospital",
    "Hourly rate": "40",
    "Pay frequency": "Every two weeks",
    "First day of a pay period": "2026-11-15",
  });
  for (const [situation, values] of [
    ["8 and 80", {}],
    ["Evenings", { "Extra per hour": "2" }],
    ["Nights", { "Extra per hour": "4" }],
    ["Weekends", { "Extra per hour": "3" }],
    ["Charge or lead pay", { "Extra per hour": "2.75" }],
    ["On call", { "Pay per hour": "5" }],
    ["Call-back minimum", {}],
  ]) {
    await user.tap(situation);
    await user.fill(values);
    await user.tap("Save, add another");
  }
  await user.tap("Holidays");
  for (const name of [
    "New Year's Day",
    "Memorial Day",
    "Independence Day",
    "Labor Day",
    "Thanksgiving",
    "Christmas Day",
  ])
    await user.tap(name, "checkbox");
  await user.tap("Save rule");
  await user.tap(/^Overtime options/);
  await user.fill({ "Overtime is figured on": "The period's average rate" });
  await user.tap("Save job");
  await app.expectScreen("Jobs");
  test.info().annotations.push({ type: "taps", description: String(user.taps) });
  expect(user.taps).toBeLessThanOrEqual(45);

  // Thanksgiving as charge: 400 + 200 holiday + 27.50 charge + 4 evening, and 2 h at half of 63.15.
  await app.beginShift("2026-11-26T07:00", "2026-11-26T17:00");
  await tick(app, "Charge");
  await app.saveShift();
  await app.openPeriod("Hospital");
  await app.expectGross("$694.65");
});

test("a situation is searched for, shown on an example, and Back returns to the search", async ({ app }) => {
  await app.start();
  await app.beginJob();
  await app.tap("Add a rule");
  await app.fill({ Search: "milage" });
  await expect(app.button("Nights")).toHaveCount(0);
  await app.tap("Mileage");
  await app.fill({ "Amount for each": "0.655" });
  await expect(app.text("Each mile pays $0.655")).toBeVisible();
  await expect(app.byId("preview")).toContainText("Without this rule$160.00With it$173.10");
  await app.tap("Back");
  await app.answer("Discard");
  await expect(app.field("Search")).toHaveValue("milage");

  await app.fill({ Search: "bank holiday" });
  await app.tap("Holidays");
  await app.tap(/^Other days/);
  await tick(app, "Jun 25, 2026");
  await app.choose("Every last Thursday of June");
  await expect(app.byId("preview")).toContainText("Thu, Jun 25");
  await app.tap("Save rule");
  await expect(app.button(/^Holidays/)).toContainText("the last Thursday of June each year");
});

test("a rule is refused with its reason, warned about, switched off, and deleted with undo", async ({
  app,
}) => {
  await app.start();
  await app.addJob({}, ["Over 40 hours a week"]);
  await app.editJob();
  await app.addRule("Daily overtime", { "After hours in a day": "25", Multiplier: "1" });
  await expect(app.text(/A day has only 24 hours/)).toBeVisible();
  await expect(app.text(/must be above 1/)).toBeVisible();

  await app.fill({ "After hours in a day": "8", Multiplier: "1.1" });
  await expect(app.text(/can lower the estimate/)).toBeVisible();
  await app.tap("Save rule");

  await flip(app, "Use Over 8 h a day");
  await app.tap(/^Over 8 h a day.*Off$/);
  await expect(app.text("This rule is switched off.")).toBeVisible();
  await app.tap("Delete rule");
  await app.expectScreen("Edit job");
  await expect(app.button(/^Over 8 h a day/)).toHaveCount(0);
  await app.page.getByRole("button", { name: /^Undo/ }).last().click();
  await expect(app.button(/^Over 8 h a day.*Off$/)).toBeVisible();

  await app.tap("Add a rule");
  await app.tap("Call-back minimum");
  await app.tap("More options");
  await flip(app, "For the whole day");
  await expect(app.text(/can't be only for tagged ones/)).toBeVisible();
});

test("a rule is listed once through its changes, and each period keeps its own version", async ({ app }) => {
  const expectGrosses = async (current, earlier) => {
    await app.tap("Back");
    await app.openPeriod();
    await app.expectGross(current);
    await app.tap("Earlier period");
    await app.expectGross(earlier);
    await app.tap("Back");
    await app.editJob();
  };
  await app.start(JUNE_17);
  await app.beginJob();
  await app.addRule("Evenings", { "Extra per hour": "2" });
  await app.saveJob();
  for (const date of ["2026-06-08", "2026-06-15"]) await app.addShift(`${date}T15:00`, `${date}T23:00`);

  await app.editJob();
  await app.fill({ "Hourly rate": "25" });
  await expect(app.button(/^Evenings/)).toContainText("$2.00/h on top of $20.00/h");
  await app.tap(/^Evenings/);
  await expect(app.byId("preview")).toContainText("Evenings: 8.00 h × $2.00 = $16.00");
  await app.fill({ "Extra per hour": "3" });
  await expect(app.text("$3.00/h on top of $20.00/h")).toBeVisible();
  await expect(app.field("Starting on")).toHaveValue("2026-06-14");
  await expect(app.byId("preview")).toContainText("Gross before$176.00Gross after$184.00");
  await app.tap("Save rule");
  await app.fill({ "Hourly rate": "20.00" });
  await expect(app.button(/^Evenings/)).toContainText("Since Jun 14, 2026");
  await expectGrosses("$184.00", "$176.00");

  await app.tap("History of Evenings");
  await app.tap(/^Until Jun 13, 2026/);
  await app.fill({ "Extra per hour": "1" });
  await app.tap("Save rule");
  await app.answer("Change it");
  await app.expectScreen("Edit job");
  await expectGrosses("$184.00", "$168.00");

  await app.tap(/^Evenings/);
  await app.tap("Set its first day");
  await app.fill({ "Starting on": "2026-06-07" });
  await app.tap("Save rule");
  await app.answer("Change it");
  await app.expectScreen("Edit job");
  await expectGrosses("$184.00", "$184.00");

  await flip(app, "Use Evenings");
  await expect(app.byId("affected periods")).toContainText("$160.00");
  await app.tap("Switch off");
  await expect(app.button(/^Evenings/)).toContainText("Off since Jun 14, 2026");
  await expect(app.button(/^Ended rules/)).toHaveCount(0);
  await expectGrosses("$160.00", "$184.00");

  await app.tap(/^Evenings/);
  await flip(app, "Use this rule");
  await app.tap("Save rule");
  await app.tap(/^Evenings.*Since Jun 7, 2026/);
  await app.tap("Delete rule");
  await app.tap("Delete");
  await expect(app.button(/^Ended rules \(1\)/)).toBeVisible();
  await expectGrosses("$160.00", "$184.00");
});

test("holidays, tags, a minimum, rounding and an automatic break all reach a shift", async ({ app }) => {
  await app.start();
  await app.beginJob();
  await app.tap("Add a rule");
  await app.tap("Holidays");
  await app.tap(/^Other days/);
  await tick(app, "Jun 4, 2026");
  await app.tap("Save rule");
  await app.addRule("Charge or lead pay", { "Extra per hour": "2" });
  for (const example of ["Call-back minimum", "Punch rounding", "Automatic meal break"])
    await app.addRule(example);
  await app.saveJob();

  await app.beginShift("2026-06-04T08:53", "2026-06-04T17:36");
  await tick(app, "Charge");
  await expect(app.byId("shift estimate")).toContainText(/\$256\.00.*8\.00 h paid/);
  await expect(app.text(/8:53am–5:36pm counts as 9:00am–5:30pm/)).toBeVisible();
  await app.tap(/^More options/);
  await flip(app, "Worked through the break");
  await expect(app.byId("shift estimate")).toContainText(/\$272\.00.*8\.50 h paid/);
  await app.saveShift();

  await app.beginShift("2026-06-05T09:00", "2026-06-05T10:00");
  await tick(app, "Call-back");
  await expect(app.byId("shift estimate")).toContainText(/\$60\.00.*1\.00 h paid/);
});

test("an overtime rule added from an ended period reaches that period", async ({ app }) => {
  await app.start(JUNE_17);
  await app.addJob({}, ["Punch rounding"]);
  await app.addShift("2026-06-08T06:00", "2026-06-08T18:00");
  await app.openPeriod();
  await app.tap("Earlier period");
  await app.tap("Add an overtime rule");
  await app.tap("Over 8 a day, double over 12");
  await expect(app.byId("preview")).toContainText("Gross before$240.00Gross after$280.00");
  await app.tap("Save rules");
  await app.answer("Change it");
  await app.expectGross("$280.00");
  await expect(app.text(/No overtime rule/)).toHaveCount(0);
});
