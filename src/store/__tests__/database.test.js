import { pending } from "../../../test/remindersStandIn";
import { allRecords, answerWith, openStore, relaunch, storedFlagKeys } from "../../../test/storeHarness";
import { addJob, addRule, addShift, linkStub, stubAndClose } from "../../../test/storeRecords";
import { listImages, storeImageBytes } from "../../device/stubImages";
import { addDays } from "../../utils/calendar";
import { appState } from "../appStore";
import { saveBonus } from "../actions/bonuses";
import { clockIn } from "../actions/clock";
import { loadShiftList } from "../queries/shiftLists";
import { deleteAllData } from "../actions/erase";
import { setReminderHours } from "../actions/settings";
import { loadShiftToEdit } from "../queries/shiftToEdit";

let db, job;
beforeEach(async () => {
  db = await openStore();
  job = await addJob({ name: "Secret cafe" });
});

const dateAt = (count) => addDays("2024-01-01", count * 7);

test.each([
  ["job", () => addJob()],
  ["rule", () => addRule(job, { type: "tagDiff", tag: "Lead", multiplier: 2 })],
  ["shift", (count) => addShift(job, dateAt(count))],
  [
    "bonus",
    (count) => saveBonus({ id: `${count}`, jobId: job.id, date: dateAt(0), amountMinor: 1, note: "" }),
  ],
  ["paystub", (count) => linkStub(job, dateAt(count))],
])("a full disk refuses a %s with the real cause, and changes nothing", async (_, save) => {
  db.fillDisk();
  let before, failure;
  let count = 0;
  while (!failure && count < 500) {
    before = [await allRecords(), appState().jobs, appState().rules];
    await save((count += 1)).catch((error) => (failure = error));
  }
  expect(failure.message).toMatch("disk is full");
  expect([await allRecords(), appState().jobs, appState().rules]).toEqual(before);
  db.freeDisk();
  await save(count);
  expect(await allRecords()).not.toEqual(before[0]);
});

test("saving and listing shifts reads the growing tables through their indexes", async () => {
  await stubAndClose(job, "2026-06-01");
  const reads = jest.spyOn(db, "getAllAsync");
  await addShift(job, "2026-06-10");
  await loadShiftList([job.id], "2026-06-17", false, null);
  await loadShiftToEdit(null, job.id);
  const queries = reads.mock.calls.filter(([sql]) => /FROM (shifts|bonuses|periods|paystubs)/.test(sql));
  expect(queries.length).toBeGreaterThan(10);
  for (const [sql, values] of queries) {
    const [{ detail }] = await db.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, values);
    expect(detail).toMatch(/^SEARCH \w+ USING (COVERING )?INDEX/);
  }
});

test("deleting all data leaves no row, image, flag, reminder or trace in the file", async () => {
  await addShift(job, "2026-06-10", "09:00-17:00", { note: "Secret note" });
  await linkStub(job, "2026-06-10", {
    rawText: "Secret ".repeat(3000),
    imageName: await storeImageBytes(Uint8Array.of(1)),
  });
  await setReminderHours(8);
  await clockIn(job.id);
  const hasTrace = () => Buffer.from(db.exportBytes()).includes("Secret");
  expect(hasTrace()).toBe(true);
  answerWith("yes");
  await deleteAllData();
  await relaunch();
  expect(hasTrace()).toBe(false);
  expect([
    ...Object.values(await allRecords()).flat(),
    ...(await listImages()),
    ...pending,
    ...(await storedFlagKeys()),
  ]).toEqual([]);
  expect(appState().flags.disclaimerAcceptedAt).toBeNull();
});
