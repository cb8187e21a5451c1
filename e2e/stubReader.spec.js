import { crc32, deflateSync } from "node:zlib";

import { drawStub, simpleStub, stubPage, table } from "../test/drawnStubs/drawStub";
import { countStoredImages, importStub } from "./support/paystubs";
import { expect, test } from "./support/test";

const IMPORT_FILE = /^Import a file/;
const NEW_PAGE = '<p style="break-before: page"></p>';

const pdfOf = async (browser, html) => ({
  name: "stub.pdf",
  mimeType: "application/pdf",
  buffer: await drawStub(browser, html, "pdf"),
});

/** A black picture of one bit a pixel, which packs into a few kilobytes however large it is. */
function blankPng(width, height) {
  const number = (value) => Buffer.from(value.toString(16).padStart(8, "0"), "hex");
  const chunk = (type, ...parts) => {
    const body = Buffer.concat([Buffer.from(type), ...parts]);
    return [number(body.length - 4), body, number(crc32(body))];
  };
  const buffer = Buffer.concat([
    Buffer.from("89504e470d0a1a0a", "hex"),
    ...chunk("IHDR", number(width), number(height), Buffer.of(1, 0, 0, 0, 0)),
    ...chunk("IDAT", deflateSync(Buffer.alloc((width / 8 + 1) * height))),
    ...chunk("IEND"),
  ]);
  return { name: "huge.png", mimeType: "image/png", buffer };
}

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.addJob();
  await app.addShift("2026-06-02T08:00", "2026-06-02T18:00");
  await app.openPeriod();
  await app.tap("Add paystub");
});

test("both stubs of one PDF are listed, and saved one after the other", async ({ app, browser }) => {
  const first = simpleStub({ period: "05/24/2026 - 05/30/2026", payDate: "06/05/2026" });
  const second = simpleStub({
    period: "05/31/2026 - 06/06/2026",
    payDate: "06/12/2026",
    earnings: ["Regular | 10.00 | 20.00 | 200.00"],
    gross: "200.00",
  });
  await importStub(app, IMPORT_FILE, await pdfOf(browser, first + NEW_PAGE + second));
  await expect(app.text(/holds 2 paystubs/)).toBeVisible({ timeout: 90_000 });

  for (const [name, gross] of [
    [/^Paid Jun 12, 2026/, "200.00"],
    [/^Paid Jun 5, 2026/, "220.50"],
  ]) {
    await app.tap(name);
    await expect(app.field("Gross pay")).toHaveValue(gross);
    // The earlier period has no shifts, so it is only offered.
    if (gross === "220.50") await app.tap(/^Link to May 24/);
    await app.tap("Save paystub");
    await app.expectScreen("Comparison");
    await app.tap("Back");
  }
  expect(await countStoredImages(app)).toBe(2);
});

test("a huge picture and a long PDF that is no stub never start the recogniser", async ({
  app,
  browser,
  page,
}) => {
  const fetched = [];
  page.on("request", (request) => fetched.push(request.url()));
  await importStub(app, IMPORT_FILE, blankPng(16_000, 12_000));
  await expect(app.text("over the 65-megapixel limit")).toBeVisible();

  const receipt = table("Grade | Gallons | Price | Amount", "Regular | 12.50 | 3.20 | 40.00");
  await importStub(app, IMPORT_FILE, await pdfOf(browser, stubPage(Array(20).fill(receipt).join(NEW_PAGE))));
  await expect(app.field("Gross pay")).toHaveValue("", { timeout: 90_000 });
  await expect(app.field("Regular hours")).toHaveValue("");
  expect(fetched.filter((url) => /tesseract/.test(url))).toEqual([]);
});
