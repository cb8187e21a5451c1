import { allRecords, answerWith, asked, openStore } from "../../../test/storeHarness";

import { readFileSync } from "node:fs";

import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { FIXTURE_TIME, FORMAT_1_RECORDS, IMAGE_NAME } from "../../../test/fixtures/format1Records";
import { filesUnder, putCachedFile } from "../../../test/memoryFiles";
import { createMemoryRepository } from "../../../test/memoryRepository";
import { addJob, grossOn, linkStub } from "../../../test/storeRecords";
import * as reminders from "../../device/reminders";
import { readImageBytes, storeImageBytes } from "../../device/stubImages";
import { BackupRefusal, openBackup } from "../../storage/backup/backupReader";
import { writeBackup } from "../../storage/backup/backupWriter";
import { restoreBackup, saveBackup } from "../actions/backup";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({}));
jest.mock("expo-sharing", () => ({ isAvailableAsync: async () => true, shareAsync: jest.fn() }));

const fixture = (name) => Uint8Array.from(readFileSync(`test/fixtures/${name}`));
const [BACKUP, IMAGE] = [fixture("format-1.zip"), fixture("paystub.jpg")];

function restore(bytes, answer) {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: putCachedFile("DocumentPicker/backup.zip", bytes) }],
  });
  answerWith(...[answer].flat());
  return restoreBackup();
}

async function backupOf(change, image = IMAGE) {
  const tables = JSON.parse(JSON.stringify(FORMAT_1_RECORDS));
  change(tables);
  const records = { list: async (table) => tables[table] };
  const chunks = [];
  await writeBackup({ records, readImage: () => image, savedAt: FIXTURE_TIME }, (chunk) =>
    chunks.push(chunk),
  );
  return Uint8Array.from(Buffer.concat(chunks));
}

function repacked(change) {
  const entries = unzipSync(BACKUP);
  change(entries);
  return zipSync(entries, { level: 0 });
}

const flipped = (index) => BACKUP.map((byte, at) => (at === index ? byte ^ 0x10 : byte));
const indexOf = (bytes) => Buffer.from(BACKUP).indexOf(bytes);
const asFile = (bytes) => ({
  size: bytes.length,
  read: async (from, length) => bytes.slice(from, from + length),
});
const everything = async () => ({ records: await allRecords(), files: filesUnder(Paths.document) });

function withImageName(imageName) {
  const [first, ...others] = FORMAT_1_RECORDS.paystubs;
  return { ...FORMAT_1_RECORDS, paystubs: [{ ...first, imageName }, ...others] };
}

async function expectKnownFigures() {
  // Closed at 20.00 an hour: 160 + 60 overtime + 15 of tips.
  expect(await grossOn({ id: "cafe" }, "2026-06-02")).toBe(23_500);
  expect(await grossOn({ id: "old" }, "2026-05-06")).toBe(10_000);
  // Hours 360 + 70 + leave 240, nights 22.50, charge 25, weekend 7, top-up 35, tips 5, bonuses 140, and
  // half of the week's average (477.50 ÷ 14 h, without the exclusive weekend pay) on 4 hours, 68.21.
  expect(await grossOn({ id: "ward" }, "2026-06-02")).toBe(97_271);
}

let database;
beforeEach(async () => {
  database = await openStore();
  await linkStub(await addJob(), "2026-06-02", { imageName: await storeImageBytes(Uint8Array.of(1, 2)) });
});

test("a format-1 database opens whole", async () => {
  await openStore({ bytes: fixture("format-1.db") });
  expect(await allRecords()).toEqual(FORMAT_1_RECORDS);
  await expectKnownFigures();
});

test("a format-1 backup replaces every record and image, and sets its clock's reminder", async () => {
  expect(await restore(BACKUP, "yes")).toBe(true);
  expect(asked[0].message).toContain("3 jobs, 6 shifts and 3 paystubs");
  const { records, files } = await everything();
  expect(records).toEqual(withImageName(files[0]));
  expect(await Promise.all(files.map(readImageBytes))).toEqual([IMAGE]);
  expect(JSON.stringify(reminders)).toContain(String(FIXTURE_TIME + 6 * 3_600_000));
  expect(filesUnder(Paths.cache)).toEqual([]);
  await expectKnownFigures();
});

test("a backup saved with an image missing restores the rest", async () => {
  await openStore({ bytes: fixture("format-1.db") });
  await saveBackup();
  const bytes = await new File(shareAsync.mock.lastCall[0]).bytes();
  await openStore();
  await restore(bytes, "yes");
  expect(await everything()).toEqual({ records: withImageName(null), files: [] });
});

test("an image that contains zip headers restores", async () => {
  const image = strToU8("PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06".repeat(9));
  await restore(await backupOf(() => {}, image), "yes");
  expect(await readImageBytes(filesUnder(Paths.document)[0])).toEqual(image);
});

test.each([499, 500, 501, 1000, 1201])("paging keeps each of %i records once", async (count) => {
  const records = createMemoryRepository();
  const [bonus] = FORMAT_1_RECORDS.bonuses;
  const bonuses = Array.from({ length: count }, (_, index) => ({ ...bonus, id: String(1000 + index) }));
  await records.transaction(async (tx) => {
    await tx.putAll("jobs", FORMAT_1_RECORDS.jobs);
    await tx.putAll("bonuses", bonuses);
  });
  const chunks = [];
  await writeBackup({ records, savedAt: FIXTURE_TIME }, (chunk) => chunks.push(chunk));
  await restore(Uint8Array.from(Buffer.concat(chunks)), "yes");
  expect((await allRecords()).bonuses).toEqual(bonuses);
});

const newerManifest = (entries) => {
  entries["manifest.json"] = strToU8(
    strFromU8(entries["manifest.json"]).replace('"format":1', '"format":99'),
  );
};
const changed = (table, index, fields) => () =>
  backupOf((tables) => Object.assign(tables[table][index], fields));

test.each([
  ["a photo", () => IMAGE, /not a backup/],
  ["another zip", () => zipSync({ "manifest.json": strToU8("{}") }), /not a backup/],
  ["a file cut short", () => BACKUP.slice(0, -1), /cut short/],
  ["a changed record", () => flipped(indexOf("Referral")), /damaged.*bonuses/],
  ["a lost page", () => repacked((entries) => delete entries["records/shifts-1.json"]), /damaged/],
  ["a newer format", () => repacked(newerManifest), /newer version/],
  ["an unknown zone", changed("jobs", 0, { timezone: "Mars/Base" }), /jobs: timezone/],
  ["an unknown rule", changed("rules", 0, { type: "constructor" }), /rules: type/],
  ["a rule without its terms", changed("rules", 0, { thresholdHours: null }), /rules: thresholdHours/],
  ["an orphan", changed("shifts", 0, { jobId: "gone" }), /shifts: jobId/],
  ["a shift that ends first", changed("shifts", 0, { end: 0 }), /shifts: end/],
  ["a repeated id", changed("shifts", 1, { id: "s1" }), /shifts: id/],
  ["a clock on a finished shift", changed("clock", 0, { shiftId: "s1" }), /clock: shiftId/],
  ["overlapping periods", changed("periods", 1, { jobId: "cafe", id: "p2" }), /periods: start|periodId/],
])("%s is refused before the question, and changes nothing", async (_, make, reason) => {
  const before = await everything();
  expect(await restore(await make(), null)).toBe(false);
  expect(asked[0].message).toMatch(reason);
  expect(await everything()).toEqual(before);
});

test("cancelling, a damaged image and a full disk each change nothing", async () => {
  const before = await everything();
  expect(await restore(BACKUP, null)).toBe(false);
  expect(await restore(flipped(indexOf(IMAGE) + 50), ["yes", null])).toBe(false);
  expect(asked.at(-1).message).toContain(`damaged (${IMAGE_NAME})`);
  database.fillDisk();
  await expect(
    restore(await changed("paystubs", 0, { rawText: "x".repeat(99_000) })(), "yes"),
  ).rejects.toThrow(/full/);
  expect(await everything()).toEqual(before);
});

test("wherever a byte is changed, the file is refused or gives the same contents", async () => {
  async function contentsOf(bytes) {
    const backup = await openBackup(asFile(bytes));
    const parts = [];
    await backup.forEachPage((...page) => parts.push(page));
    await backup.forEachImage((name, image) => parts.push([name, [...image]]));
    return JSON.stringify(parts);
  }
  const whole = await contentsOf(BACKUP);
  for (let index = 0; index < BACKUP.length; index += 29) {
    const outcome = await contentsOf(flipped(index)).catch((error) =>
      error instanceof BackupRefusal ? whole : error,
    );
    expect(outcome).toBe(whole);
  }
});
