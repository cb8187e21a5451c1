import { expect, test } from "./support/test";

const OVERTIME = ["Over 40 hours a week"];

test("six weeks of a rota take five taps, skip a clash, and have one undo", async ({ app, page }) => {
  await app.start();
  await app.addJob({}, OVERTIME);
  await app.addShift("2026-06-08T16:00", "2026-06-08T20:00");
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener("pointerdown", () => (window.taps += 1), true);
  });

  await app.openTab("Shifts");
  await app.tap("Repeat shifts");
  await app.fill({ "Start time": "07:00", "End time": "19:00" });
  await app.choose("In a cycle");
  await app.choose("6 weeks");
  await expect(app.byId("rota review")).toContainText(
    "Mon, Jun 8. This overlaps a planned shift at this job",
  );
  await expect(app.byId("rota count")).toHaveText("21 shifts1 skipped");
  await app.tap("Add shifts");
  await expect(app.button("Show 20 more ahead")).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(5);

  await app.tap(/^Undo/);
  await expect(app.byId("shift row")).toHaveCount(1);
});

test("the calendar shows a rota, whose later shifts change and go together", async ({ app, page }) => {
  const day = (date) => page.getByRole("button", { name: new RegExp(`^${date}, 2026`) });
  await app.start();
  await app.addJob({ Payday: "Days after the period ends" }, OVERTIME);
  await app.openTab("Shifts");
  await app.tap("Repeat shifts");
  await app.choose("2 weeks");
  await app.tap("Add shifts");

  await app.choose("Calendar");
  await expect(day("Jun 5")).toHaveAccessibleName("Jun 5, 2026, today");
  await expect(day("Jun 14")).toHaveAccessibleName(/Pay period starts/);
  await expect(day("Jun 18")).toHaveAccessibleName(/Planned at Warehouse, Payday/);
  await day("Jun 11").click();
  await app.byId("shift row").click();
  await app.fill({ "End time": "15:00" });
  await app.tap("Save shift");
  await app.answer("This and later ones");
  await day("Jun 18").click();
  await expect(app.byId("shift row")).toContainText("9:00am–3:00pm");
  await expect(app.text(/Payday at Warehouse: \$720\.00 gross for Jun 7 – 13/)).toBeVisible();

  await app.byId("shift row").click();
  await app.tap("Delete shift");
  await app.answer("This and later ones");
  await expect(app.text("Deleted 2 shifts from Thu, Jun 18 on")).toBeVisible();
  await expect(day("Jun 19")).toHaveAccessibleName("Jun 19, 2026");
  await app.tap("Add on this day");
  await expect(app.field("Start date")).toHaveValue("2026-06-18");
});

test("a plan clocked late with two breaks ends as one right shift", async ({ app }) => {
  await app.start("2026-06-04T20:00:00-04:00");
  await app.addJob({}, OVERTIME);
  await app.beginShift("2026-06-05T09:00", "2026-06-05T17:00", { "Unpaid break": "60" });
  await app.tap(/^More options/);
  await app.fill({ "Other hourly rate": "30" });
  await app.saveShift();
  await expect(app.text("$0.00 earned · $210.00 planned")).toBeVisible();

  for (const [time, button, next] of [
    ["09:20", "Clock In", "Start break"],
    ["11:00", "Start break", "End break"],
    ["11:15", "End break", "Start break"],
    ["13:00", "Start break", "End break"],
    ["13:30", "End break", "Start break"],
    ["17:35", "Clock Out", "Save shift"],
  ]) {
    await app.relaunchAt(`2026-06-05T${time}:00-04:00`);
    await app.tap(button);
    await expect(app.button(next)).toBeVisible();
    if (time === "11:00") await expect(app.text("$50.00 earned · $150.00 planned")).toBeVisible();
  }
  await expect(app.field("Break 1 began at")).toHaveValue("11:00");
  await expect(app.field("Break 2 length")).toHaveValue("30");
  await app.saveShift();
  await app.expectGross("$225.00");
  await expect(app.text(/plan/i)).toHaveCount(0);
  await app.openTab("Shifts");
  await expect(app.byId("shift row")).toHaveText(/9:20am–5:35pm · 7.50\sh/);
});

test("Home asks about past plans: one not worked, one at other times, and the rest in one tap", async ({
  app,
}) => {
  await app.start("2026-06-07T12:00:00-04:00");
  await app.addJob({}, OVERTIME);
  await app.openTab("Shifts");
  await app.tap("Repeat shifts");
  await app.choose("1 week");
  await app.tap("Add shifts");
  await expect(app.text("Added 5 shifts")).toBeVisible();

  await app.relaunchAt("2026-06-11T18:00:00-04:00");
  await expect(app.text("$0.00 earned · $800.00 planned")).toBeVisible();
  await app.tap(/^No: Mon, Jun 8/);
  await app.expectGross("$640.00");
  await app.tap(/^Different times: Tue, Jun 9/);
  await app.fill({ "End time": "18:00" });
  await app.saveShift();
  await expect(app.text("$180.00 earned · $480.00 planned")).toBeVisible();
  await app.tap("Yes to all 2");
  await expect(app.text("$500.00 earned · $160.00 planned")).toBeVisible();
  await expect(app.byId("did you work it")).toHaveCount(0);
});

test("Home follows a running shift into overtime, past midnight and past its period's end", async ({
  app,
  page,
}) => {
  await app.start("2026-06-06T18:00:00-04:00");
  await app.addJob({ Payday: "Days after the period ends" }, OVERTIME);
  for (const day of ["02", "03", "04"]) await app.addShift(`2026-06-${day}T06:00`, `2026-06-${day}T18:00`);
  await app.relaunchAt("2026-06-06T19:00:00-04:00");
  await app.tap("Clock In");
  await expect(app.button("Clock Out")).toBeVisible();
  await app.expectGross("$720.00");

  await page.clock.fastForward("01:30:00");
  await app.expectGross("$750.00");
  await expect(app.text("2.50 h before overtime this week (37.50 h counted)")).toBeVisible();

  await page.clock.fastForward("04:30:00");
  await app.expectGross("$860.00");
  await expect(app.text("In overtime this week (42.00 h counted)")).toBeVisible();
  await expect(app.text("May 31 – Jun 6, 2026 · ended")).toBeVisible();
  await app.openPeriod();
  await app.expectGross("$860.00");
  await app.tap("Back");

  await app.tap("Clock Out");
  await app.saveShift();
  await app.expectGross("$0.00");
  await expect(app.byId("payday")).toContainText("Payday Thu, Jun 11$860.00 gross for May 31 – Jun 6, 2026");
});
