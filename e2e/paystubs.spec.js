import { writeFileSync } from "node:fs";

import { AxeBuilder } from "@axe-core/playwright";

import config from "../playwright.config";
import { drawStub, simpleStub, stubPage } from "../test/drawnStubs/drawStub";
import { addStubByHand, beginStubByHand, countStoredImages, importStub } from "./support/paystubs";
import { expect, test } from "./support/test";

const STUB = simpleStub({ period: "05/31/2026 - 06/06/2026", payDate: "06/12/2026" });
const MATCHING = { "Total hours": "10.00", "Gross pay": "220.50" };
const IMPORT_FILE = /^Import a file/;
const IMPORT_PHOTO = /^Import a photo(?! instead)/;
const MIME_TYPES = { png: "image/png", pdf: "application/pdf" };

const LOCKED_PDF = `%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [] /Count 0 >> endobj
3 0 obj << /Filter /Standard /V 1 /R 2 /P -4 /O <${"ab".repeat(32)}> /U <${"cd".repeat(32)}> >> endobj
trailer << /Root 1 0 R /Encrypt 3 0 R /ID [<01> <01>] >>`;

const fileOf = (format, buffer) => ({ name: `stub.${format}`, mimeType: MIME_TYPES[format], buffer });
const drawn = async (browser, format, html = STUB) => fileOf(format, await drawStub(browser, html, format));
const awaitReview = (app) => expect(app.button("Save paystub")).toBeVisible({ timeout: 90_000 });
const line = (app, key) => app.byId(`compare ${key}`);

async function expectAccessible({ page }) {
  const { violations } = await new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

async function denyCamera({ page }) {
  const session = await page.context().newCDPSession(page);
  const { browserContextId } = (await session.send("Target.getTargetInfo")).targetInfo;
  await session.send("Browser.setPermission", {
    permission: { name: "camera" },
    setting: "denied",
    browserContextId,
  });
}

test.use({ launchOptions: { ...config.use.launchOptions, args: ["--use-fake-device-for-media-stream"] } });

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.addJob({}, ["Over 8 a day, double over 12"]);
  await app.addShift("2026-06-02T08:00", "2026-06-02T18:00");
  await app.openPeriod();
  await app.expectGross("$220.00");
});

test("acceptance 7 and 8: 10.00 h and 220.50 match, and 9.00 h is a mismatch of −1.00 h", async ({ app }) => {
  await addStubByHand(app, MATCHING);
  await expect(line(app, "totalHours")).toContainText("Match");
  await expect(line(app, "gross")).toContainText(/Match.*\$220\.00.*\$220\.50.*\+\$0\.50/);
  await expect(line(app, "otHours")).toContainText("Missing");
  await expect(app.text(/gives no payroll, tax, legal/)).toBeVisible();
  await expectAccessible(app);

  await app.tap(/^Edit paystub/);
  await app.fill({ "Total hours": "9.00" });
  await app.tap("Save paystub");
  await expect(line(app, "totalHours")).toContainText(/Mismatch.*−1\.00 h/);
  await app.tap("Back");
  await app.expectScreen("Pay period");
  await expect(app.button(/^Comparison/)).toContainText("Differs from your records in total hours.");
});

test("acceptance 9: with the camera denied, scan is disabled and a PDF is imported", async ({
  app,
  browser,
}) => {
  await denyCamera(app);
  await app.tap("Add paystub");
  await expect(app.button(/^Scan with the camera/)).toBeDisabled();
  await expect(app.button("Open settings")).toBeVisible();
  await expectAccessible(app);

  await importStub(app, IMPORT_FILE, await drawn(browser, "pdf"));
  await awaitReview(app);
  await expect(app.field("Pay date")).toHaveValue("2026-06-12");
  await app.tap("Save paystub");
  await expect(line(app, "totalHours")).toContainText("Match");
  await expect(line(app, "gross")).toContainText("Match");
});

test("a photo is read and kept, warns when it comes again, and goes with its stub", async ({
  app,
  browser,
}) => {
  await app.tap("Add paystub");
  await importStub(app, IMPORT_PHOTO, await drawn(browser, "png"));
  await app.tap("Skip crop");
  await awaitReview(app);
  await expect(app.field("Gross pay")).toHaveValue("220.50");
  await expect(app.field("Overtime hours")).toHaveValue("2.00");
  await expectAccessible(app);
  const picture = app.byId("stub picture");
  const fitted = await picture.boundingBox();
  await app.tap("Zoom in");
  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(fitted.width);
  await app.field("Pay period").scrollIntoViewIfNeeded();
  await expect(picture).toBeInViewport();
  await app.tap("Save paystub");
  await app.expectScreen("Comparison");
  await app.tap("Back");

  await app.tap("Add paystub");
  await importStub(app, IMPORT_FILE, await drawn(browser, "pdf"));
  await awaitReview(app);
  await app.tap("Save paystub");
  await expect(app.dialog).toContainText("Save the same paystub twice?");
  await app.answer("Cancel");
  await app.tap("Back");
  await app.answer("Discard");
  expect(await countStoredImages(app)).toBe(1);

  await app.page.reload();
  await app.openPeriod();
  await app.tap(/^Edit paystub/);
  await expect(picture).toBeVisible();
  await app.tap("Delete paystub");
  await app.answer("Delete paystub");
  await app.expectScreen("Pay period");
  await expect(app.button(/^Comparison/)).toBeHidden();
  expect(await countStoredImages(app)).toBe(0);
});

test("a crop by touch decides which of two stubs is read", async ({ app, browser, page }) => {
  const other = simpleStub({ earnings: ["Regular | 30.00 | 20.00 | 600.00"], gross: "600.00" });
  await app.tap("Add paystub");
  await importStub(
    app,
    IMPORT_PHOTO,
    await drawn(browser, "png", `<div style="height: 340px">${other}</div>${STUB}`),
  );
  const handle = page.getByRole("slider", { name: "Crop the top left corner" });
  const { x, y } = await handle.boundingBox();
  const { height } = await page.getByLabel("The picture to crop").first().boundingBox();
  await expectAccessible(app);

  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", { x: x + 22, y: y + 22 });
  for (let step = 1; step <= 20; step += 1)
    await touch("touchMove", { x: x + 22, y: y + 22 + (height * step) / 40 });
  await touch("touchEnd");
  await expect(handle).toHaveAttribute("aria-valuenow", /^(4[5-9]|50)$/);
  await app.tap("Read paystub");
  await awaitReview(app);
  await expect(app.field("Gross pay")).toHaveValue("220.50");
});

test("a scan cancelled while the recogniser starts raises no error", async ({ app, browser, page }) => {
  await app.tap("Add paystub");
  await importStub(app, IMPORT_PHOTO, await drawn(browser, "png"));
  const [worker] = await Promise.all([page.waitForEvent("worker"), app.tap("Skip crop")]);
  await Promise.all([worker.waitForEvent("close"), app.tap("Cancel")]);
  await expect(app.button(IMPORT_PHOTO)).toBeVisible();
});

test("a camera picture that is no paystub leaves every field blank", async ({ app, context }) => {
  await context.grantPermissions(["camera"]);
  await app.tap("Add paystub");
  await app.tap(/^Scan with the camera/);
  await app.page.waitForFunction(() => document.querySelector("video")?.readyState === 4);
  await app.tap("Take photo");
  await app.tap("Read paystub");
  await awaitReview(app);
  await expect(app.text("Couldn't read this stub—enter values manually.")).toBeVisible();
  await expect(app.field("Gross pay")).toHaveValue("");
  await app.tap("Save paystub");
  await expect(app.text(/^Enter the gross pay or some hours/)).toBeVisible();
});

test("bad files are refused with the reason, and a cancelled reading keeps nothing", async ({
  app,
  browser,
}, testInfo) => {
  const manyPages = stubPage('<p style="break-after: page">Page</p>'.repeat(22));
  // Given by its path, as a buffer of this size takes long to reach the browser.
  const tooLarge = testInfo.outputPath("large.pdf");
  writeFileSync(tooLarge, Buffer.alloc(26 * 1024 * 1024));
  await app.tap("Add paystub");
  for (const [file, reason] of [
    [fileOf("pdf", Buffer.from("%PDF-1.7 cut short")), "This PDF is damaged"],
    [fileOf("pdf", Buffer.from(LOCKED_PDF)), "protected by a password"],
    [fileOf("png", Buffer.from("no picture")), "can't be opened as a picture"],
    [tooLarge, "over the 25 MB limit"],
    [await drawn(browser, "pdf", manyPages), "over the 20-page limit"],
  ]) {
    await importStub(app, IMPORT_FILE, file);
    await expect(app.text(reason)).toBeVisible();
  }

  // The recogniser never arrives, so the reading is still under way when it is cancelled.
  await app.page.context().route(/traineddata/, () => {});
  await importStub(app, "Import a photo instead", await drawn(browser, "png"));
  await app.tap("Skip crop");
  await expect(app.page.getByRole("progressbar", { name: "Reading progress" })).toBeVisible();
  await app.tap("Cancel");
  await expect(app.button(IMPORT_FILE)).toBeVisible();
  await expect(app.page.getByRole("alert")).toHaveCount(0);
  expect(await countStoredImages(app)).toBe(0);
});

test("a full disk keeps the form and its image for another try", async ({ app, browser, page }) => {
  await app.tap("Add paystub");
  await importStub(app, IMPORT_FILE, await drawn(browser, "pdf"));
  await awaitReview(app);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new DOMException("", "QuotaExceededError");
    };
  });
  await app.tap("Save paystub");
  await expect(app.text(/^Storage is full/)).toBeVisible();
  await expect(app.field("Gross pay")).toHaveValue("220.50");
  await app.tap("Save paystub");
  await app.expectScreen("Comparison");
  expect(await countStoredImages(app)).toBe(1);
});

test("a stub that fits no period waits with its job, then is linked, added up and moved", async ({ app }) => {
  await beginStubByHand(app, { "Gross pay": "50", "Period start": "2019-03-03", "Period end": "2019-03-09" });
  await app.tap("Save paystub");
  await expect(app.page.getByRole("alert").filter({ hasText: "No tracked period fits" })).toBeVisible();
  await app.fill({ "Pay period": "Leave unlinked" });
  await app.tap("Save paystub");
  await app.expectScreen("Pay period");
  await addStubByHand(app, MATCHING);
  await app.tap("Back");
  await app.tap("Back");

  await app.editJob();
  await app.tap(/^Edit paystub: Mar 3 – 9, 2019/);
  await app.fill({ "Pay period": "May 31 – Jun 6, 2026" });
  await app.tap("Save paystub");
  await expect(app.text("2 paystubs, added up")).toBeVisible();
  await expect(line(app, "gross")).toContainText("$270.50");
  await expect(line(app, "totalHours")).toContainText("Match");

  await app.tap(/^Edit paystub: Mar 3/);
  await app.fill({ "Pay period": "May 24 – 30, 2026" });
  await app.tap("Save paystub");
  await expect(line(app, "gross")).toContainText(/\$0\.00.*\$50\.00/);
  await app.tap("Back");
  await app.expectScreen("Edit job");
  await expect(app.text("Unlinked paystubs")).toBeHidden();
});

test("a stub goes to the period of its dates, whose cash tips are left out", async ({ app }) => {
  await app.tap("Back");
  await app.beginShift("2026-05-26T09:00", "2026-05-26T14:00");
  await app.tap(/^More options/);
  await app.fill({ "Cash tips": "30" });
  await app.saveShift();
  await app.openPeriod();
  await addStubByHand(app, { "Gross pay": "100", "Period end": "2026-05-30" });
  await expect(app.button("Open the pay period May 24 – 30, 2026")).toBeVisible();
  await expect(line(app, "gross")).toContainText("Match");
  await expect(app.text(/leaves out \$30\.00 of cash tips/)).toBeVisible();
});
