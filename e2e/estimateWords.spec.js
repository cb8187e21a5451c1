import { addStubByHand } from "./support/paystubs";
import { expect, test } from "./support/test";

/** Has every read of shifts fail, or work again, on its way to the database's worker. */
const failReads = ({ page }, isFailing) =>
  page.evaluate((fails) => {
    const send = (window.sendToWorker ??= Worker.prototype.postMessage);
    Worker.prototype.postMessage = function (message) {
      if (fails && /^SELECT[^]*shifts/.test(message.data?.source)) message.data.source = "unreadable";
      return send.call(this, message);
    };
  }, isFailing);

test("a week that two periods share says where each part is paid", async ({ app }) => {
  await app.start("2026-07-17T20:00:00-04:00");
  await app.addJob({ "Pay frequency": "Twice a month" }, ["Over 40 hours a week"]);
  for (const day of [13, 14, 15, 16, 17]) await app.addShift(`2026-07-${day}T08:00`, `2026-07-${day}T18:00`);
  await app.openPeriod();
  await app.expectGross("$500.00");
  await expect(
    app.text(/paid as 30.00 h in an earlier period and 20.00 h \(10.00 h of it overtime\) in this period/),
  ).toBeVisible();
  await app.tap("Earlier period");
  await app.expectGross("$600.00");
  await expect(app.text(/50.00\sh of 40.00\sh, 10.00\sh over/)).toBeVisible();
  await expect(app.text(/30.00 h in this period and 20.00 h .* in a later period/)).toBeVisible();
});

test("a job in another zone names it on the clock, in the list and in a warning", async ({ app }) => {
  await app.start();
  await app.beginJob();
  await app.search("Time zone", "los ang", /^America\/Los Angeles/);
  await app.saveJob();
  await app.addShift("2026-06-04T09:00", "2026-06-04T17:00");
  await app.tap("Clock In");
  await expect(app.text("Since Fri, Jun 5, 5:00pm PDT")).toBeVisible();
  await app.beginShift("2026-06-04T16:00", "2026-06-04T18:00");
  await app.tap("Save shift");
  await expect(app.text(/overlaps.*9:00am–5:00pm PDT/).first()).toBeVisible();
  await app.tap("Back");
  await app.answer("Discard");
  await app.openTab("Shifts");
  await expect(app.byId("shift row").last()).toContainText("9:00am–5:00pm PDT");
});

test("a comparison leaves a plan out until it is confirmed, and the year marks it", async ({ app }) => {
  await app.start("2026-06-01T18:00:00-04:00");
  await app.addJob();
  for (const day of ["01", "02"]) await app.addShift(`2026-06-${day}T09:00`, `2026-06-${day}T17:00`);
  await app.relaunchAt("2026-06-12T12:00:00-04:00");
  await app.openPeriod();
  await app.tap("Past periods");
  await expect(app.byId("year total")).toContainText(/Earned so far\$160.00Planned\$160.00/);
  await app.tap(/^May 31 – Jun 6/);
  await addStubByHand(app, { "Gross pay": "320" });
  await expect(app.text("+$160.00").first()).toBeVisible();
  await app.tap(/^Yes: Tue, Jun 2/);
  await expect(app.text("+$160.00")).toHaveCount(0);
  await expect(app.byId("did you work it")).toHaveCount(0);
});

test("a failed read keeps the open form, and is tried again in place", async ({ app }) => {
  await app.start();
  await app.addJob();
  await app.beginShift("2026-06-04T09:00", "2026-06-04T17:00", { Note: "Stock count" });
  await failReads(app, true);
  await app.fill({ "Start date": "2026-03-02", "End date": "2026-03-02" });
  await expect(app.text(/couldn't be read/)).toBeVisible();
  await failReads(app, false);
  await app.tap("Try again");
  await expect(app.byId("shift estimate")).toContainText("+$160.00");
  await expect(app.field("Note")).toHaveValue("Stock count");
});
