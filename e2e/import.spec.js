import { expect, test } from "./support/test";

const SHEET = `My hours
Date,In,Out,Lunch (min),Hours,Tips
6/1/2026,9:00 AM,5:30 PM,30,8,$12.50
6/2/2026,OFF,,,,
6/3/2026,10:00 PM,2:00 AM,,4,
Total,,,,12,$12.50`;

async function chooseFile(app, contents, button = "Choose a file") {
  const [chooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.tap(button)]);
  await chooser.setFiles({ name: "hours.csv", mimeType: "text/csv", buffer: Buffer.from(contents) });
}

async function openImport(app) {
  await app.tap("Settings");
  await app.tap(/^Import shifts/);
}

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.addJob();
});

test("a file is shown, imported, undone, and adds nothing a second time", async ({ app }) => {
  await app.openTab("Shifts");
  await app.tap("Import shifts");
  await chooseFile(app, SHEET);
  await expect(app.byId("import outcome")).toContainText("2 shifts · 12.00 h");
  await app.tap("3 rows not imported");
  await expect(app.byId("import outcome")).toContainText(/Line 4It says “OFF”.*Line 6It is a total/);
  await app.tap("Import 2 shifts");
  await expect(app.text("$252.50")).toBeVisible();
  await app.tap(/^Undo/);
  await expect(app.text("No shifts yet")).toBeVisible();

  await app.tap("Import shifts");
  await chooseFile(app, SHEET);
  await app.tap("Import 2 shifts");
  await openImport(app);
  await chooseFile(app, SHEET);
  await expect(app.byId("import outcome")).toContainText("Already in your records: 2 rows.");
  await expect(app.button("Nothing to import")).toBeDisabled();
});

test("an open question is asked once, and a guess can be changed", async ({ app }) => {
  const sheet = (date) => `Date,In,Out,Jar\n${date},5:00,9:00,14`;
  await openImport(app);
  await chooseFile(app, "PK\x03\x04");
  await expect(app.text(/pick CSV UTF-8/)).toBeVisible();
  await chooseFile(app, sheet("2026-06-01"));
  await expect(app.text(/have no am or pm/)).toBeVisible();
  await app.fill({ "Earliest start": "9:00am" });
  await app.tap("Change how it is read");
  await app.fill({ Jar: "Cash tips" });
  await expect(app.byId("import outcome")).toContainText("5:00pm–9:00pm · $14.00 tips");
  await app.tap("Import 1 shift");

  await app.tap(/^Import shifts/);
  await chooseFile(app, sheet("2026-06-02"));
  await expect(app.byId("import outcome")).toContainText("5:00pm–9:00pm · $14.00 tips");
});
