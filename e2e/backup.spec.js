import { readFileSync, rmSync, truncateSync, writeFileSync } from "node:fs";

import { strFromU8, unzipSync, zipSync } from "fflate";

import {
  hangInCommitAtLaunch,
  hangInNextCommit,
  patchDatabase,
  readDatabaseFiles,
} from "./support/browserStorage";
import { AppDriver } from "./support/AppDriver";
import { countStoredImages } from "./support/paystubs";
import { expect, test } from "./support/test";

const BACKUP = readFileSync("test/fixtures/format-1.zip");
const NOW = "2026-06-17T12:00:00-04:00";

async function pickFile(app, button, file) {
  const [chooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.tap(button)]);
  await chooser.setFiles(file);
}

const pickBackup = (app, buffer) =>
  pickFile(app, "Restore a backup", { name: "backup.zip", mimeType: "application/zip", buffer });

async function restore(app, buffer) {
  await app.tap("Settings");
  await pickBackup(app, buffer);
  await app.answer("Restore backup");
  await expect(app.text("Backup restored.")).toBeVisible();
  await app.tap("Back");
}

async function saveBackup(app) {
  await app.tap("Settings");
  const [download] = await Promise.all([app.page.waitForEvent("download"), app.tap("Save a backup")]);
  await app.tap("Back");
  return readFileSync(await download.path());
}

/** A backup's records and images, without the images' names, which a restore changes. */
const contentsOf = (backup) =>
  Object.entries(unzipSync(backup))
    .filter(([name]) => name !== "manifest.json")
    .map(([, bytes]) => strFromU8(bytes, true).replace(/paystubs\/[\w-]+\.jpg/g, "image"));

async function reloadOnceHung(app, act) {
  const { page } = app;
  await Promise.all([page.waitForEvent("console", (message) => message.text() === "hung"), act()]);
  await expect(async () => {
    await page.reload();
    await expect(app.button("Settings")).toBeVisible({ timeout: 5000 });
  }).toPass({ timeout: 40_000 });
}

let original;
const expectUnchanged = async (app) => expect(contentsOf(await saveBackup(app))).toEqual(original);

test.beforeEach(async ({ app }) => {
  await app.start(NOW);
  await restore(app, BACKUP);
  original = contentsOf(await saveBackup(app));
});

test("a saved backup restores, with its image, over another browser's records", async ({ app, browser }) => {
  const saved = await saveBackup(app);
  const other = new AppDriver(await browser.newPage());
  await other.start(NOW);
  await other.addJob();
  await other.openTab("Shifts");
  await other.openTab("Home");
  await restore(other, saved);
  await expect(other.button("End break")).toBeVisible();
  await expect(other.text("Warehouse")).toHaveCount(0);
  await expectUnchanged(other);
  await other.page.close();
});

test("a file that can't be restored is refused with its reason", async ({ app }) => {
  const edited = (from, to) => Buffer.from(BACKUP.toString("latin1").replace(from, to), "latin1");
  await app.tap("Settings");
  for (const [file, reason] of [
    [Buffer.alloc(0), "not a backup"],
    [BACKUP.subarray(0, 4000), "cut short"],
    [edited("Referral", "Deferral"), "damaged"],
    [edited('"format":1', '"format":9'), "newer version"],
  ]) {
    await pickBackup(app, file);
    await expect(app.dialog).toContainText(reason);
    await app.answer("OK");
  }
  await app.tap("Back");
  await expectUnchanged(app);
});

test("a file past the size limit is refused without being read", async ({ app }, testInfo) => {
  const path = testInfo.outputPath("huge.zip");
  writeFileSync(path, BACKUP);
  // A sparse file, which takes no room.
  truncateSync(path, 5 * 2 ** 30);
  await app.tap("Settings");
  await pickFile(app, "Restore a backup", path);
  await expect(app.dialog).toContainText("at most 2 GB");
  rmSync(path);
});

test("a backup that was zipped again without its picture names that, and restores every record", async ({
  app,
}) => {
  const kept = Object.entries(unzipSync(BACKUP)).filter(([name]) => !name.endsWith(".jpg"));
  await app.tap("Settings");
  await pickBackup(app, Buffer.from(zipSync({ "My backup": Object.fromEntries(kept) })));
  await expect(app.dialog).toContainText(/3 jobs, 6 shifts and 3 paystubs.*missing or damaged for:.*Café/s);
  await app.answer("Restore backup");
  await expect(app.text("Backup restored.")).toBeVisible();
  await expect.poll(() => countStoredImages(app)).toBe(0);
});

test("Home asks for a backup once a change is a month old, and the browser is asked to keep the records", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.isAsked = true)));
  await app.addShift("2026-06-15T09:00", "2026-06-15T12:00");
  await app.relaunchAt("2026-07-16T12:00:00-04:00");
  await expect.poll(() => page.evaluate(() => window.isAsked)).toBe(true);
  await expect(app.button(/^Save a backup/)).toHaveCount(0);
  await app.relaunchAt("2026-07-18T12:00:00-04:00");
  await expect(app.button(/^Save a backup/)).toContainText("Last backup: Jun 17, 2026.");
  await Promise.all([page.waitForEvent("download"), app.tap(/^Save a backup/)]);
  await expect(app.button(/^Save a backup/)).toHaveCount(0);
});

// Each goes as far as its last tap, and returns that tap.
const INTERRUPTED = {
  "a save": async (app) => {
    await app.beginShift("2026-06-15T09:00", "2026-06-15T12:00");
    return () => app.tap("Save shift");
  },
  "a job's deletion": async (app) => {
    await app.editJob("Café");
    await app.tap("Delete job");
    return () => app.answer("Delete job");
  },
  "a rota": async (app) => {
    await app.openTab("Shifts");
    await app.tap("Repeat shifts");
    await app.choose("6 weeks");
    return () => app.tap("Add shifts");
  },
  "an import": async (app) => {
    const rows = Array.from({ length: 28 }, (_, day) => `2026-07-${day + 1},09:00,17:00`);
    const buffer = Buffer.from(["Date,In,Out", ...rows].join("\n"));
    await app.tap("Settings");
    await app.tap(/^Import shifts/);
    await pickFile(app, "Choose a file", { name: "hours.csv", mimeType: "text/csv", buffer });
    return () => app.tap("Import 28 shifts");
  },
  "a restore": async (app) => {
    await app.tap("Settings");
    await pickBackup(app, BACKUP);
    return () => app.answer("Restore backup");
  },
};

for (const [name, prepare] of Object.entries(INTERRUPTED)) {
  test(`a reload part-way through writing ${name} to disk leaves the records whole`, async ({
    app,
    page,
  }) => {
    const act = await prepare(app);
    await hangInNextCommit(page);
    await reloadOnceHung(app, act);
    await expectUnchanged(app);
    await expect.poll(() => countStoredImages(app)).toBe(1);
  });
}

test("a reload part-way through upgrading a format-1 database leaves it to open whole", async ({
  app,
  page,
}) => {
  await patchDatabase(page, 0, [...readFileSync("test/fixtures/format-1.db")]);
  await hangInCommitAtLaunch(page);
  await reloadOnceHung(app, () => page.goto("/"));
  await app.tap("Settings");
  const download = page.waitForEvent("download");
  await app.tap("Save a backup");
  // The old file names its picture differently from the restored copy.
  await app.answer("Save the backup");
  const records = contentsOf(readFileSync(await (await download).path()));
  expect(records).toEqual(original.slice(0, -1));
});

for (const [name, offset, bytes, message] of [
  ["from a newer version", 60, [0, 0, 0, 99], "Update the app"],
  ["that won't open", 0, [0, 0], "Your records won't open"],
]) {
  test(`a database ${name} gets a message and is not touched`, async ({ app, page }) => {
    await patchDatabase(page, offset, bytes);
    const before = await readDatabaseFiles(page);
    await page.goto("/");
    await expect(app.text(message)).toBeVisible();
    expect(before).toContain("Referral");
    expect((await readDatabaseFiles(page)) === before).toBe(true);
  });
}

test("a second tab is told to close the first", async ({ context }) => {
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByText("Open in another tab")).toBeVisible();
});

async function deleteAll(app) {
  await app.tap("Settings");
  await app.tap("Delete all data");
  await app.fill({ "Type DELETE to confirm": "DELETE" });
  await app.answer("Delete everything");
  await expect(app.button("I understand")).toBeVisible();
}

test("acceptance 11: deleting all data leaves no trace", async ({ app, page }) => {
  await deleteAll(app);
  expect(await countStoredImages(app)).toBe(0);
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
  const files = await readDatabaseFiles(page);
  expect(files.match(/SQLite format 3|Referral|Night ward|busy|Gross pay/g)).toEqual(["SQLite format 3"]);
});

test("with storage full, a save says so, keeps the form and changes nothing", async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const session = await context.newCDPSession(page);
  await session.send("Storage.overrideQuotaForOrigin", { origin: baseURL, quotaSize: 1 });
  await page.reload();
  await app.beginShift("2026-06-15T09:00", "2026-06-15T12:00");
  await app.tap("Save shift");
  await expect(app.text(/Storage is full/)).toBeVisible();
  await expect(app.field("End time")).toHaveValue("12:00");
  await session.send("Storage.overrideQuotaForOrigin", { origin: baseURL });
  await page.reload();
  await expectUnchanged(app);
});

test("with storage full, a job and then all data can still be deleted", async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const session = await context.newCDPSession(page);
  await session.send("Storage.overrideQuotaForOrigin", { origin: baseURL, quotaSize: 1 });
  await page.reload();
  await (
    await INTERRUPTED["a job's deletion"](app)
  )();
  await expect(app.button("Settings")).toBeVisible();
  await expect(app.text("Café")).toHaveCount(0);
  await expect.poll(() => countStoredImages(app)).toBe(0);
  await deleteAll(app);
});
