import { allRecords, answerWith, at, openStore, setNow } from "../../../test/storeHarness";
import { addJob, addRule, addShift, grossOn, shiftOn } from "../../../test/storeRecords";
import { duePlans, splitOf, workedOf } from "../../pay/planned";
import { previewShift } from "../../pay/shifts/preview";
import { saveBonus } from "../actions/bonuses";
import { clockIn, clockOut, correctStart, discardRun, undoClockOut } from "../actions/clock";
import { confirmPlans, saveShift } from "../actions/shifts";
import { appState } from "../appStore";
import { loadStatement } from "../queries/ledgers";
import { loadPlan } from "../queries/plans";

const savedShifts = async () => (await allRecords()).shifts;

async function splitOn(date) {
  const { earned, planned } = splitOf(await loadStatement(job.id, date), date);
  return [earned.grossEstimate, planned.grossEstimate];
}

async function addPlan(...details) {
  const { id } = await addShift(job, ...details);
  return (await savedShifts()).find((shift) => shift.id === id);
}

let job;
beforeEach(async () => {
  await openStore({ now: "2026-06-14 12:00" });
  job = await addJob();
  await addRule(job, { type: "weeklyOT", thresholdHours: 40, multiplier: 1.5 });
});

test.each([
  ["16:29", "planned"],
  ["16:30", "complete"],
])("a shift that ends at 17:00, saved at %s, is %s", async (time, status) => {
  setNow(`2026-06-15 ${time}`);
  expect((await addPlan("2026-06-15")).status).toBe(status);
});

test("a plan stays one after its time, through an edit, until it is confirmed", async () => {
  const plan = await addPlan("2026-06-15");
  setNow("2026-06-16 12:00");
  await saveShift({ ...plan, note: "Swapped?" });
  expect(await splitOn("2026-06-16")).toEqual([0, 16000]);

  const undo = await confirmPlans(duePlans(await loadStatement(job.id, "2026-06-15"), Date.now()));
  expect(await splitOn("2026-06-16")).toEqual([16000, 0]);
  await undo();
  expect(await splitOn("2026-06-16")).toEqual([0, 16000]);
});

test("overtime that only a plan would bring is planned, wherever it falls", async () => {
  await addPlan("2026-06-15");
  setNow("2026-06-19 12:00");
  for (const day of [16, 17, 18]) await addShift(job, `2026-06-${day}`, "06:00-18:00");
  await saveBonus({ id: "bonus", jobId: job.id, date: "2026-06-21", amountMinor: 5000, note: "" });
  expect(await splitOn("2026-06-19")).toEqual([72000, 25000]);
  expect(workedOf(await loadStatement(job.id, "2026-06-19")).otSeconds).toBe(0);
});

test("Clock In takes over the plan, with its tags and rate", async () => {
  await addPlan("2026-06-15", "09:00-17:00", { tags: ["Charge"], rateMinor: 3000, breakMinutes: 30 });
  setNow("2026-06-15 08:55");
  await clockIn(job.id);
  setNow("2026-06-15 17:05");
  await clockOut();
  expect(await savedShifts()).toMatchObject([
    { status: "complete", source: "clock", start: at("2026-06-15 08:55"), tags: ["Charge"], breakMinutes: 0 },
  ]);
  expect(await splitOn("2026-06-15")).toEqual([24500, 0]);
});

test("the rest of a plan stays planned while its clock runs, and goes at Clock Out", async () => {
  await addPlan("2026-06-15", "09:00-17:30", { breakMinutes: 30 });
  setNow("2026-06-15 09:00");
  await clockIn(job.id);
  for (const [time, split] of [
    ["09:00", [0, 16000]],
    ["12:00", [6000, 10000]],
    ["18:00", [18000, 0]],
    ["15:00", [12000, 4000]],
  ]) {
    setNow(`2026-06-15 ${time}`);
    expect(await splitOn("2026-06-15")).toEqual(split);
  }
  await clockOut();
  expect(await splitOn("2026-06-15")).toEqual([12000, 0]);
});

test.each([
  ["06:59", null],
  ["07:00", "09:00"],
  ["10:30", "09:00"],
  ["12:50", "13:00"],
  ["21:00", null],
])("with plans of 09:00–13:00 and 13:00–21:00, Clock In at %s takes the one from %s", async (time, start) => {
  await addPlan("2026-06-15", "09:00-13:00");
  await addPlan("2026-06-15", "13:00-21:00");
  setNow(`2026-06-15 ${time}`);
  await clockIn(job.id);
  expect(appState().clock.plan?.start ?? null).toBe(start && at(`2026-06-15 ${start}`));
});

test.each([
  ["discarded", () => (answerWith("yes"), discardRun())],
  ["under a minute", clockOut],
])("a run that is %s gives its plan back", async (_, end) => {
  const plan = await addPlan("2026-06-15", "23:30-07:00", { breakMinutes: 30, seriesId: "rota" });
  setNow("2026-06-16 00:10");
  await clockIn(job.id);
  await end();
  expect([await savedShifts(), appState().clock]).toEqual([[plan], null]);
});

test("a run that ends before its plan starts was other work, and leaves the plan", async () => {
  const { id, ...plan } = await addPlan("2026-06-15", "09:00-17:00", { rateMinor: 3000 });
  setNow("2026-06-15 07:15");
  await clockIn(job.id);
  setNow("2026-06-15 08:15");
  await clockOut();
  expect(await savedShifts()).toMatchObject([{ status: "complete", rateMinor: null }, plan]);
  await undoClockOut();
  expect(await savedShifts()).toMatchObject([{ id, status: "open", rateMinor: 3000 }]);
});

test("a start corrected back into a plan takes it over", async () => {
  await addPlan("2026-06-15", "09:00-17:00", { rateMinor: 3000 });
  setNow("2026-06-15 17:10");
  await clockIn(job.id);
  await correctStart(at("2026-06-15 09:10"));
  await clockOut();
  expect([await savedShifts(), await splitOn("2026-06-15")]).toMatchObject([
    [{ source: "clock" }],
    [24000, 0],
  ]);
});

test("no hour counts twice when the clock runs into a plan that it did not take over", async () => {
  const plan = await addPlan("2026-06-15");
  setNow("2026-06-15 06:00");
  await clockIn(job.id);
  setNow("2026-06-15 10:00");
  expect(await splitOn("2026-06-15")).toEqual([8000, 14000]);
  setNow("2026-06-15 16:00");
  await clockOut();
  expect(await splitOn("2026-06-15")).toEqual([20000, 0]);
  await undoClockOut();
  expect(await savedShifts()).toContainEqual(plan);
});

test("a typed shift replaces its plan, and only cuts back one that it ran into", async () => {
  await addPlan("2026-06-15", "07:00-15:00");
  await addPlan("2026-06-15", "15:00-23:00");
  setNow("2026-06-15 15:30");
  await addShift(job, "2026-06-15", "07:05-15:15");
  expect(await savedShifts()).toMatchObject([
    { status: "planned", start: at("2026-06-15 15:15") },
    { status: "complete" },
  ]);
  expect(await grossOn(job, "2026-06-15")).toBe(31833);
});

test("a plan can't be laid over another", async () => {
  await addPlan("2026-06-15");
  await expect(addPlan("2026-06-15", "16:00-20:00")).rejects.toThrow("a planned shift at this job");
});

test("a preview is measured from the saved records", async () => {
  const preview = async (shift) =>
    previewShift(await loadPlan({ kind: "records", put: { shifts: [shift] } }), shift.id);
  setNow("2026-06-19 12:00");
  for (const day of [16, 17, 18]) await addShift(job, `2026-06-${day}`, "06:00-18:00");
  const monday = shiftOn(job, "2026-06-15");
  expect(await preview(monday)).toMatchObject({
    added: 20000,
    totals: { grossEstimate: 16000 },
    knockOns: [{}],
  });

  await saveShift(monday);
  expect(await preview({ ...monday, tipsMinor: 500 })).toMatchObject({ added: 500, knockOns: [] });
  const moved = await preview({ ...shiftOn(job, "2026-06-08"), id: monday.id });
  expect(moved).toMatchObject({ added: 16000, elsewhere: [{ after: { grossEstimate: 72000 } }] });
});
