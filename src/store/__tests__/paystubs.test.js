import { answerWith, asked, openStore } from "../../../test/storeHarness";

import { putCachedFile } from "../../../test/memoryFiles";
import { addJob, editJob, logShifts } from "../../../test/storeRecords";
import { listImages } from "../../device/stubImages";
import { loadStatement } from "../queries/ledgers";
import { deleteStub, draftStub, saveStub } from "../actions/paystubs";
import { closePeriod } from "../actions/periods";
import { repository } from "../records";
import { loadStubPeriods, loadUnlinkedStubs } from "../queries/stubPeriods";

const [LAST_WEEK, THIS_WEEK] = ["2026-06-08", "2026-06-15"];

let job;
let database;

const stubWith = (fields) => ({ ...draftStub(job.id), grossMinor: 16000, ...fields });
const stubsOn = async (date) => (await loadStatement(job.id, date)).stubs;
const scanUri = () => putCachedFile("scan.jpg", "picture");

beforeEach(async () => {
  database = await openStore();
  job = await addJob();
  await logShifts(job, ["2026-06-09"]);
});

test("a stub keeps its image when it is linked later, and takes it along when deleted", async () => {
  await saveStub(stubWith(), { date: null, imageUri: scanUri() });
  const [{ stub: unlinked }] = await loadUnlinkedStubs(job.id);
  await saveStub(unlinked, { date: LAST_WEEK });
  const [linked] = await stubsOn(LAST_WEEK);
  expect(await loadUnlinkedStubs(job.id)).toEqual([]);
  expect(await listImages()).toEqual([linked.imageName]);

  answerWith("yes");
  await deleteStub(linked);
  expect([await stubsOn(LAST_WEEK), await listImages()]).toEqual([[], []]);
});

test("a full database leaves no stub, period or image behind", async () => {
  database.fillDisk();
  const saving = saveStub(stubWith({ rawText: "x".repeat(50_000) }), {
    date: LAST_WEEK,
    imageUri: scanUri(),
  });
  await expect(saving).rejects.toThrow(/full/);
  expect([
    await repository().list("paystubs"),
    await repository().list("periods"),
    await listImages(),
  ]).toEqual([[], [], []]);
});

test("the same stub twice is questioned once, and the same pay in another week is not", async () => {
  await saveStub(stubWith({ payDate: "2026-06-19" }), { date: LAST_WEEK });
  await saveStub(stubWith({ payDate: "2026-06-26" }), { date: THIS_WEEK });
  answerWith(null, "yes");
  const twin = stubWith({ payDate: "2026-06-19" });
  expect(await saveStub(twin, { date: null })).toBe(false);
  expect(await saveStub(twin, { date: null })).toBe(true);
  await saveStub({ ...twin, totalHours: 8 }, { date: null });
  expect(asked).toHaveLength(2);
});

test("a closed period asks before a stub enters, changes or leaves it", async () => {
  await saveStub(stubWith(), { date: LAST_WEEK });
  await closePeriod(job.id, LAST_WEEK);
  const [stub] = await stubsOn(LAST_WEEK);
  expect(await saveStub(stub, { date: LAST_WEEK })).toBe(true);

  answerWith(null, null, null, null, null);
  await saveStub(stubWith({ grossMinor: 5000 }), { date: LAST_WEEK });
  await saveStub({ ...stub, totalHours: 8 }, { date: LAST_WEEK });
  await saveStub(stub, { date: THIS_WEEK });
  await saveStub(stub, { date: null });
  await deleteStub(stub);
  for (const { message } of asked) expect(message).toMatch(/Jun 8 – 14, 2026.* is closed/);
  expect(await stubsOn(LAST_WEEK)).toEqual([stub]);
});

test.each([
  ["the tracked period of its dates", THIS_WEEK, { periodEnd: "2026-06-14" }, LAST_WEEK],
  ["the period it was opened from, if it prints none", THIS_WEEK, {}, THIS_WEEK],
  ["that period while a year is half typed", THIS_WEEK, { periodEnd: "0002-06-14" }, THIS_WEEK],
  ["nothing, if nothing was tracked then", THIS_WEEK, { periodEnd: "2020-06-14" }, undefined],
  ["nothing, if it prints only its pay date", THIS_WEEK, { payDate: "2026-06-14" }, undefined],
  ["nothing, with no dates to go on", null, {}, undefined],
])("a stub fits %s", async (_, openedOn, printed, start) => {
  expect((await loadStubPeriods(job.id, openedOn, printed)).fit?.start).toBe(start);
});

test("a pay date alone finds its period by the job's payday", async () => {
  await editJob(job, { payday: { daysAfter: 5 } });
  expect((await loadStubPeriods(job.id, THIS_WEEK, { payDate: "2026-06-19" })).fit.start).toBe(LAST_WEEK);
});

test("an unlinked stub suggests the period of its dates, tracked or not", async () => {
  await saveStub(stubWith({ periodStart: "2026-05-04", periodEnd: "2026-05-10" }), { date: null });
  expect((await loadUnlinkedStubs(job.id))[0].suggested).toEqual({ start: "2026-05-04", end: "2026-05-10" });
});

test("a stub that was corrected is still known when it is imported again", async () => {
  const fields = { regularHours: 3, totalHours: 3, grossMinor: 10000 };
  const imported = () => draftStub(job.id, { fields, rawText: "Regular 3.00 Gross 100.00" });
  await saveStub({ ...imported(), regularHours: 8, totalHours: 8, grossMinor: 16000 }, { date: THIS_WEEK });
  answerWith(null);
  expect(await saveStub(imported(), { date: LAST_WEEK })).toBe(false);
  expect(asked[0].title).toBe("Save the same paystub twice?");
});

test("a form can't save over a stub that has changed under it", async () => {
  await saveStub(stubWith(), { date: LAST_WEEK });
  const [opened] = await stubsOn(LAST_WEEK);
  await saveStub({ ...opened, grossMinor: 17000 }, { date: LAST_WEEK, opened });
  await expect(saveStub({ ...opened, totalHours: 8 }, { date: LAST_WEEK, opened })).rejects.toThrow(
    /changed/,
  );
});
