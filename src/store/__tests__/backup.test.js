import { allRecords, asked, openStore, setNow } from "../../../test/storeHarness";
import { fixture, restore, savedBackup } from "../../../test/backups";

import { Paths } from "expo-file-system";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { FIXTURE_TIME, FORMAT_1_RECORDS, IMAGE_NAME } from "../../../test/fixtures/format1Records";
import { filesUnder, fillDiskOnNextWrite } from "../../../test/memoryFiles";
import { createMemoryRepository } from "../../../test/memoryRepository";
import { pending } from "../../../test/remindersStandIn";
import { addJob, addShift, linkStub } from "../../../test/storeRecords";
import { readImageBytes, storeImageBytes } from "../../device/stubImages";
import { upgradeTables } from "../../records";
import { openBackup } from "../../storage/backup/backupReader";
import { BackupRefusal } from "../../storage/backup/backupRefusals";
import { writeBackup } from "../../storage/backup/backupWriter";
import { DAY_MS, HOUR_MS } from "../../utils/calendar";
import { clockIn } from "../actions/clock";
import { appState } from "../appStore";
import { isBackupDue, lastBackupDate } from "../backupAge";
import { commit } from "../records";

const [BACKUP, IMAGE] = [fixture("format-1.zip"), fixture("paystub.jpg")];

const fixtureTables = () => JSON.parse(JSON.stringify(upgradeTables(FORMAT_1_RECORDS, 1, FIXTURE_TIME)));

async function bytesOf(records, image = IMAGE) {
  const chunks = [];
  await writeBackup({ records, readImage: async () => image, savedAt: FIXTURE_TIME }, (chunk) =>
    chunks.push(chunk),
  );
  return Uint8Array.from(Buffer.concat(chunks));
}

function backupOf(change, image) {
  const tables = fixtureTables();
  change(tables);
  return bytesOf({ list: async (table) => tables[table] }, image);
}

function repacked(change) {
  const entries = unzipSync(BACKUP);
  change(entries);
  return zipSync(entries, { level: 0 });
}

/** As a desktop zips a folder: compressed, in any order, with files of its own. */
const REZIPPED = zipSync({
  "__MACOSX/My backup/._hourtally-backup.txt": Uint8Array.of(0),
  "My backup": {
    ".DS_Store": Uint8Array.of(0),
    ...Object.fromEntries(Object.entries(unzipSync(BACKUP)).reverse()),
  },
});

const flipped = (index, bytes = BACKUP) => bytes.map((byte, at) => (at === index ? byte ^ 0x10 : byte));
const indexOf = (bytes) => Buffer.from(BACKUP).indexOf(bytes);
const asFile = (bytes) => ({
  size: bytes.length,
  read: async (from, length) => bytes.slice(from, from + length),
});
const everything = async () => ({ records: await allRecords(), files: filesUnder(Paths.document) });

function withImageName(imageName) {
  const tables = fixtureTables();
  tables.paystubs[0].imageName = imageName;
  tables.rules.sort((a, b) => (a.id < b.id ? -1 : 1));
  return tables;
}

let database, job;
beforeEach(async () => {
  database = await openStore();
  job = await addJob();
  await linkStub(job, "2026-06-02", { imageName: await storeImageBytes(Uint8Array.of(1, 2)) });
});

test.each([
  ["as it was saved", BACKUP],
  ["unzipped and zipped again in a folder", REZIPPED],
])("a backup %s replaces every record and image, and sets its clock's reminder", async (_, bytes) => {
  expect(await restore(bytes, "yes")).toBe(true);
  expect(asked.at(-1).message).toContain("3 jobs, 6 shifts and 3 paystubs");
  const { records, files } = await everything();
  expect(records).toEqual(withImageName(files[0]));
  expect(await Promise.all(files.map(readImageBytes))).toEqual([IMAGE]);
  expect([...pending.values()]).toEqual([FIXTURE_TIME + 6 * HOUR_MS]);
  expect(filesUnder(Paths.cache)).toEqual([]);
});

test.each([
  ["damaged", flipped(indexOf(IMAGE) + 50)],
  ["missing", repacked((entries) => delete entries[IMAGE_NAME])],
])("a %s picture is named before the user confirms, and every record is restored", async (_, bytes) => {
  expect(await restore(bytes, "yes")).toBe(true);
  expect(asked.at(-1).message).toContain("missing or damaged for:\n• Café <b>Ñ</b>, Jun 12, 2026");
  expect(await everything()).toEqual({ records: withImageName(null), files: [] });
});

test("an unreadable picture is named, and the backup is saved without it", async () => {
  await openStore({ bytes: fixture("format-1.db") });
  const bytes = await savedBackup("yes");
  expect(asked[0]).toMatchObject({
    title: "Save it without 1 picture?",
    message: expect.stringContaining("Café"),
  });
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
  const {
    jobs,
    bonuses: [bonus],
  } = fixtureTables();
  const bonuses = Array.from({ length: count }, (_, index) => ({ ...bonus, id: String(1000 + index) }));
  await records.transaction(async (tx) => {
    await tx.putAll("jobs", jobs);
    await tx.putAll("bonuses", bonuses);
  });
  await restore(await bytesOf(records), "yes");
  expect((await allRecords()).bonuses).toEqual(bonuses);
});

test.each([1970, 2201])(
  "a shift clocked while the phone's year is %i is backed up and restored",
  async (year) => {
    const start = Date.UTC(year, 5, 1, 15);
    await clockIn(job.id);
    const { shift } = appState().clock;
    await commit((tx) => tx.put("shifts", { ...shift, start, periodDate: `${year}-06-01` }));
    setNow(start + HOUR_MS);
    const { shifts } = await allRecords();
    const bytes = await savedBackup();
    await openStore();
    expect(await restore(bytes, "yes")).toBe(true);
    expect((await allRecords()).shifts).toEqual(shifts);
  },
);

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
  [
    "a picture's worth of zeros as the manifest",
    () => repacked((entries) => (entries["manifest.json"] = new Uint8Array(51 * 2 ** 20))),
    /too large/,
  ],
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

test("a file past the size limit is refused unread", async () => {
  const read = jest.fn();
  await expect(openBackup({ size: 5 * 2 ** 30, read }, FIXTURE_TIME)).rejects.toThrow("at most 2 GB");
  expect(read).not.toHaveBeenCalled();
});

test("a small zip that would unpack past the size limit is refused", async () => {
  const names = Array.from({ length: 45 }, (_, index) => `paystubs/${index}.jpg`);
  const zip = Buffer.from(repacked((entries) => names.forEach((name) => (entries[name] = Uint8Array.of(0)))));
  // A directory entry has the unpacked size 22 bytes before its name, and the method 36.
  for (const name of names) {
    zip.writeUInt32LE(49 * 2 ** 20, zip.lastIndexOf(name) - 22);
    zip.writeUInt16LE(8, zip.lastIndexOf(name) - 36);
  }
  await expect(openBackup(asFile(zip), FIXTURE_TIME)).rejects.toThrow("at most 2 GB");
});

test("a disk that fills while a picture is written stops the restore, and changes nothing", async () => {
  const before = await everything();
  const restoring = restore(BACKUP, "yes");
  fillDiskOnNextWrite();
  await expect(restoring).rejects.toThrow("No space");
  expect(await everything()).toEqual(before);
});

test("cancelling and a full disk each change nothing", async () => {
  const before = await everything();
  expect(await restore(BACKUP, null)).toBe(false);
  database.fillDisk();
  const large = await changed("paystubs", 0, { rawText: "x".repeat(99_000) })();
  await expect(restore(large, "yes")).rejects.toThrow(/full/);
  expect(await everything()).toEqual(before);
});

test.each([
  ["stored", BACKUP],
  ["compressed", REZIPPED],
])("wherever a byte of a %s backup is changed, it is refused or gives the same records", async (_, bytes) => {
  const { tables } = await openBackup(asFile(bytes), FIXTURE_TIME);
  for (let index = 0; index < bytes.length; index += 29) {
    const opened = await openBackup(asFile(flipped(index, bytes)), FIXTURE_TIME).catch((error) => error);
    if (opened instanceof BackupRefusal) continue;
    expect(opened.tables).toEqual(tables);
    for (const name of opened.imageNames)
      expect(Buffer.from(IMAGE).equals(await opened.readImage(name))).toBe(true);
  }
});

test("a backup is due once a change has gone a month without one", async () => {
  const daysLater = (days) => setNow(Date.now() + days * DAY_MS);
  daysLater(29);
  expect(isBackupDue(appState())).toBe(false);
  daysLater(1);
  expect(isBackupDue(appState())).toBe(true);

  await savedBackup();
  expect(lastBackupDate(appState())).toBe("2026-07-17");
  daysLater(60);
  expect(isBackupDue(appState())).toBe(false);
  await addShift(job, "2026-09-14");
  daysLater(30);
  expect(isBackupDue(appState())).toBe(true);
});
