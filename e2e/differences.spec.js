import { drawStub, simpleStub } from "../test/drawnStubs/drawStub";
import { addStubByHand, beginStubByHand, importStub } from "./support/paystubs";
import { expect, test } from "./support/test";

const SHORT_WEEK = "May 24 – 30, 2026";
const NEXT_WEEK = "May 31 – Jun 6, 2026";
const NOTE = "Manager was rude";

const line = (app, key) => app.byId(`compare ${key}`);
const homeLine = (app) => app.button(/paystub differences? open|unlinked paystub/);

async function openWeek(app, week) {
  await app.openPeriod();
  for (const earlier of week === SHORT_WEEK ? [NEXT_WEEK, SHORT_WEEK] : [NEXT_WEEK]) {
    await app.tap("Earlier period");
    await expect(app.text(earlier).first()).toBeVisible();
  }
}

/** From Comparison, over a pay period. */
async function backToHome(app) {
  await app.tap("Back");
  await app.expectScreen("Pay period");
  await app.tap("Back");
  await app.expectScreen("Home");
}

// 20.00 an hour, weekly from Sunday, with overtime after 8 h: 220.00 on May 26, and 120.00 on Jun 2.
test.beforeEach(async ({ app }) => {
  await app.start("2026-06-12T20:00:00-04:00");
  await app.addJob({ "First day of a pay period": "2026-05-24" }, ["Over 8 a day, double over 12"]);
  await app.addShift("2026-05-26T08:00", "2026-05-26T18:00");
  await app.addShift("2026-06-02T08:00", "2026-06-02T14:00");
});

test.describe("a stub that leaves out Saturday", () => {
  test.beforeEach(async ({ app }) => {
    await app.beginShift("2026-05-30T09:00", "2026-05-30T14:00");
    await app.tap(/^More options/);
    await app.fill({ Note: NOTE });
    await app.saveShift();
    await openWeek(app, SHORT_WEEK);
    await addStubByHand(app, { "Gross pay": "220", "Total hours": "10", "Period end": "2026-05-30" });
  });

  test("goes from its explanation, through the query, to repayment on the next stub", async ({
    app,
    context,
    page,
  }) => {
    await app.tap(/^The stub equals your records without Sat, May 30 \(5\.00 h, \$100\.00\)\./);
    await app
      .byId("explanation")
      .getByRole("button", { name: /^Sat, May 30/ })
      .click();
    await expect(app.field("End time")).toHaveValue("14:00");
    await app.tap("Back");

    await context.grantPermissions(["clipboard-read", "clipboard-write"]);
    await app.tap("Write a query for payroll");
    await app.tap("Copy");
    await expect(app.text("Copied.")).toBeVisible();
    const message = await page.evaluate(() => navigator.clipboard.readText());
    expect(message).toContain("Gross pay: $220.00 on the stub, $320.00 in my records (−$100.00).");
    expect(message).toContain("The stub equals my records without Sat, May 30 (5.00 h, $100.00).");
    expect(message).toContain("13.00 h × $20.00 = $260.00");
    expect(message).not.toContain(NOTE);
    await app.button("Mark as asked about").dblclick();
    await expect(app.text(/You asked about it on Jun 12, 2026/)).toBeVisible();
    await app.expectScreen("Comparison");
    await backToHome(app);
    await expect(homeLine(app)).toHaveText(/1 paystub difference open: \$100\.00 short/);

    await openWeek(app, NEXT_WEEK);
    await addStubByHand(app, { "Gross pay": "220", "Total hours": "11", "Period end": "2026-06-06" });
    await expect(app.text(/has \$100\.00 that your records don't, and May 24/)).toBeVisible();
    await app.tap("Enter it as back pay");
    await expect(app.field("Amount")).toHaveValue("100.00");
    await expect(app.field("Total hours")).toHaveValue("5.00");
    await app.button("Save back pay").dblclick();
    await expect(app.text("Every figure entered matches your records.")).toBeVisible();
    await expect(line(app, "gross")).toContainText(/Match.*\$120\.00.*\$120\.00/);
    await backToHome(app);
    await expect(homeLine(app)).toBeHidden();

    await page.reload();
    await openWeek(app, SHORT_WEEK);
    await app.tap(/^Comparison/);
    await expect(app.text("The difference was repaid with $100.00 of back pay.")).toBeVisible();
    await expect(line(app, "gross")).toContainText("Repaid");
  });

  test("is repaid in part, and is open in full once the repaying stub is unlinked", async ({ app }) => {
    await backToHome(app);
    await openWeek(app, NEXT_WEEK);
    await addStubByHand(app, { "Gross pay": "180" });
    await app.tap("Enter it as back pay");
    await app.fill({ Amount: "181" });
    await app.tap("Save back pay");
    await expect(app.text("The paystub does not have this much.")).toBeVisible();
    await app.fill({ Amount: "50" });
    await app.tap("Save back pay");
    await app.tap(/^Back pay for May 24/);
    await app.fill({ Amount: "60" });
    await app.tap("Save back pay");
    await expect(line(app, "gross")).toContainText("Match");

    await app.tap(/^Edit paystub/);
    await app.fill({ "Pay period": "Leave unlinked" });
    await app.tap("Save paystub");
    await expect(app.dialog).toContainText(`$60.00 for ${SHORT_WEEK}`);
    await app.answer("Cancel");
    await app.tap("Back");
    await app.answer("Discard");
    await backToHome(app);
    await expect(homeLine(app)).toHaveText(/1 paystub difference open: \$40\.00 short/);

    await openWeek(app, NEXT_WEEK);
    await app.tap(/^Edit paystub/);
    await app.fill({ "Pay period": "Leave unlinked" });
    await app.tap("Save paystub");
    await app.answer("Move paystub");
    await app.expectScreen("Pay period");
    await app.tap("Back");
    await expect(homeLine(app)).toHaveText(/open: \$100\.00 short · 1 unlinked paystub/);
  });
});

test("a stub with other dates shows both, and corrects the job's schedule", async ({ app }) => {
  await openWeek(app, SHORT_WEEK);
  await addStubByHand(app, { "Gross pay": "220", "Period start": "2026-05-26", "Period end": "2026-06-01" });
  await expect(
    app.text(`The paystub's dates: May 26 – Jun 1, 2026. This pay period's: ${SHORT_WEEK}.`),
  ).toBeVisible();
  await app.tap(/^Edit paystub/);
  await app.fill({ "Gross pay": "340", "Period end": "2026-06-02" });
  await app.tap("Save paystub");
  await expect(line(app, "gross")).toContainText("Other dates");
  await expect(
    app.text(/On the paystub's own dates, your records come to 16\.00 h and \$340\.00/),
  ).toBeVisible();

  await app.tap("Correct the job's schedule");
  await app.tap("Correct it");
  await app.dialog.getByRole("button").first().click();
  await expect(app.button("Open the pay period May 26 – Jun 1, 2026")).toBeVisible();
  await app.tap(/^Undo/);
  await expect(app.button(`Open the pay period ${SHORT_WEEK}`)).toBeVisible();
});

test("a pay date alone is asked about, and an unlinked stub is linked from Home", async ({ app }) => {
  await openWeek(app, NEXT_WEEK);
  await beginStubByHand(app, { "Gross pay": "220", "Total hours": "10:02", "Pay date": "2026-05-30" });
  await app.tap("Save paystub");
  await expect(app.page.getByRole("alert").filter({ hasText: "only its pay date" })).toBeVisible();
  await app.fill({ "Pay period": "Leave unlinked" });
  await app.tap("Save paystub");
  await app.expectScreen("Pay period");
  await app.tap("Back");

  await homeLine(app).click();
  await app.tap(`Link to ${SHORT_WEEK}`);
  await expect(line(app, "totalHours")).toContainText(/Match.*10\.03 h/);
  await app.tap(`Open the pay period ${SHORT_WEEK}`);
  await app.expectGross("$220.00");
});

test("a read stub's lines are corrected, and a label is asked about once", async ({ app, browser }) => {
  const html = simpleStub({
    period: "05/24/2026 - 05/30/2026",
    payDate: "06/05/2026",
    earnings: ["Regular | 7.00 | 20.00 | 140.00", "XTR | 2.00 | 30.00 | 60.00"],
    gross: "200.00",
  });
  await openWeek(app, NEXT_WEEK);
  await app.tap("Add paystub");
  const buffer = await drawStub(browser, html, "pdf");
  await importStub(app, /^Import a file/, { name: "stub.pdf", mimeType: "application/pdf", buffer });
  await expect(app.field("Total hours")).toHaveValue("9.00", { timeout: 90_000 });
  await app.tap(/^Regular/);
  await app.fill({ Hours: "8" });
  await expect(app.text("Hours × rate comes to $160.00. Check this line.")).toBeVisible();
  await expect(app.field("Total hours")).toHaveValue("10.00");
  await app.fill({ Amount: "160" });
  await expect(app.text("The earnings lines add up to $220.00.")).toBeVisible();
  await app.fill({ "Gross pay": "220" });
  await app.tap("Save paystub");

  await app.fill({ "What is “XTR”?": "Overtime" });
  await expect(app.byId("line Overtime")).toContainText(/Match.*Paystub \(XTR\): 2\.00 h/);
  await expect(app.field("What is “XTR”?")).toBeHidden();
  await app.tap("Back");
  await expect(app.text(SHORT_WEEK).first()).toBeVisible();
});

test("a plan is asked about before any explanation, and rounding can be made the job's own", async ({
  app,
}) => {
  await app.addShift("2026-06-13T08:53", "2026-06-13T13:11");
  await app.relaunchAt("2026-06-13T20:00:00-04:00");
  await app.openPeriod();
  await addStubByHand(app, { "Gross pay": "85", "Total hours": "4.25" });
  await expect(line(app, "gross")).toContainText(/\$0\.00.*\$85\.00/);
  await expect(app.byId("explanation")).toBeHidden();
  await app.tap(/^Yes: Sat, Jun 13/);
  await expect(app.text("Every figure entered matches your records.")).toBeVisible();

  await app.tap(/^Edit paystub/);
  await app.fill({ "Gross pay": "80", "Total hours": "4" });
  await app.tap("Save paystub");
  await app.tap(/rounded to 30 minutes/);
  await app.tap("Round this job's times to 30 minutes");
  await app.tap("Change the job");
  await expect(line(app, "gross")).toContainText(/Match.*\$80\.00.*\$80\.00/);
  await app.button(/^Undo/).last().click();
  await expect(line(app, "gross")).toContainText(/Mismatch.*\$86\.00/);
});
