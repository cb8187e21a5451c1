import { allRecords, answerEach, openStore, relaunch } from "../../../test/storeHarness";
import { fixture, restore } from "../../../test/backups";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { FIXTURE_TIME } from "../../../test/fixtures/format1Records";
import { previewText } from "../../../test/shiftFiles";
import { openSqlJsDatabase } from "../../../test/sqlJsDatabase";
import { addJob, addShift, linkStub, shiftOn } from "../../../test/storeRecords";
import { listImages, storeImageBytes } from "../../device/stubImages";
import { createSqlRepository } from "../../storage/sql/sqlRepository";
import { addDays } from "../../utils/calendar";
import { deleteAllData } from "../actions/erase";
import { saveImport } from "../actions/imports";
import { deleteJob } from "../actions/jobs";
import { deleteStub } from "../actions/paystubs";
import { deleteShift, saveShifts } from "../actions/shifts";
import { appState } from "../appStore";
import { tidyUp } from "../session";

const agreeToAll = () => answerEach(({ choices }) => choices[0].key);

const recordsIn = async (bytes) => allRecords(await createSqlRepository(await openSqlJsDatabase(bytes)));

/** Has the disk fill at each write of `work(database)` in turn, and resolves to the file left each time. */
async function filesLeftBy(open, work) {
  const files = [];
  for (let nth = 1; ; nth += 1) {
    const database = await open();
    let writes = 0;
    database.beforeEachWrite(() => {
      if ((writes += 1) >= nth) throw new Error("database or disk is full");
    });
    const failure = await work(database).then(
      () => null,
      (error) => error,
    );
    if (!failure) return files;
    expect(failure.message).toMatch("disk is full");
    files.push(database.exportBytes());
  }
}

// The browser flows kill the app in the middle of each of these.
describe("a full disk", () => {
  test("at any point of an upgrade leaves the format-1 file, which then opens whole", async () => {
    await openStore({ now: FIXTURE_TIME });
    const old = fixture("format-1.db");
    const files = await filesLeftBy(() => openSqlJsDatabase(old), createSqlRepository);
    expect(files.length).toBeGreaterThan(15);
    for (const file of files) {
      const database = await openSqlJsDatabase(file);
      expect(await database.getAllAsync("PRAGMA user_version")).toEqual([{ user_version: 1 }]);
      expect(await recordsIn(file)).toEqual(await recordsIn(old));
    }
  });

  const dates = Array.from({ length: 500 }, (_, day) => addDays("2025-02-01", day));
  const sheet = ["Date,In,Out", ...dates.map((date) => `${date},09:00,17:00`)].join("\n");

  test.each([
    ["a batch of shifts", (job) => saveShifts(dates.map((date) => shiftOn(job, date)))],
    ["an import", async (job) => saveImport(await previewText(sheet, job))],
    ["a restore", () => restore(fixture("format-1.zip"))],
  ])("at any point of %s leaves the old records", async (_, work) => {
    const first = await openStore({ now: "2026-06-01 12:00" });
    const job = await addJob();
    await addShift(job, "2026-06-10");
    const old = first.exportBytes();
    async function open() {
      const database = await openStore({ bytes: old });
      agreeToAll();
      return database;
    }
    const files = await filesLeftBy(open, () => work(job));
    expect(files.length).toBeGreaterThan(2);
    for (const file of files) expect(await recordsIn(file)).toEqual(await recordsIn(old));
  });
});

describe("with no room even for a journal or a flag", () => {
  const setItem = AsyncStorage.setItem.getMockImplementation();
  let database, made;
  beforeEach(async () => {
    database = await openStore();
    const job = await addJob();
    const shift = await addShift(job, "2026-06-16");
    await linkStub(job, "2026-06-10", { imageName: await storeImageBytes(Uint8Array.of(1)) });
    made = { job, shift, stub: (await allRecords()).paystubs[0] };
    agreeToAll();
    database.fillDiskToTheBrim();
    AsyncStorage.setItem.mockRejectedValue(new Error("database or disk is full"));
  });
  afterEach(() => AsyncStorage.setItem.mockImplementation(setItem));

  test.each([
    ["a shift", "shifts", 1, () => deleteShift(made.shift)],
    ["a paystub", "paystubs", 0, () => deleteStub(made.stub)],
    ["a job", "jobs", 0, () => deleteJob(made.job.id)],
    ["all data", "settings", 0, deleteAllData],
  ])("deleting %s works", async (_, table, imagesLeft, remove) => {
    await remove();
    expect((await allRecords())[table]).toEqual([]);
    expect(await listImages()).toHaveLength(imagesLeft);
    expect(await database.getAllAsync("PRAGMA journal_mode")).toEqual([{ journal_mode: "delete" }]);
  });

  test("a save is still refused", async () => {
    await expect(addShift(made.job, "2026-06-15")).rejects.toThrow("disk is full");
  });
});

test("an image that a kill left behind goes at the next launch", async () => {
  await openStore();
  const imageName = await storeImageBytes(Uint8Array.of(1));
  await linkStub(await addJob(), "2026-06-10", { imageName });
  await storeImageBytes(Uint8Array.of(2));
  await relaunch();
  await tidyUp();
  expect(await listImages()).toEqual([imageName]);
});

test("damaged flags do not keep the records from opening", async () => {
  await openStore();
  await addJob();
  for (const key of await AsyncStorage.getAllKeys()) await AsyncStorage.setItem(key, '{"theme":"da');
  await relaunch();
  expect(appState()).toMatchObject({ failure: null, jobs: [{ name: "Cafe" }] });
});
