import { pending, resetReminders } from "../../../test/remindersStandIn";
import { allRecords, answerWith, at, openStore, relaunch, setNow } from "../../../test/storeHarness";
import { addJob, addShift, grossOn } from "../../../test/storeRecords";
import { appState } from "../appStore";
import { clockIn, clockOut, discardRun, toggleBreak } from "../actions/clock";
import { deleteJob, setArchived } from "../actions/jobs";
import { resume } from "../session";
import { setReminderHours } from "../actions/settings";
import { loadShiftToEdit, saveShift } from "../actions/shifts";

const today = (time) => at(`2026-06-17 ${time}`);

async function toggleAt(...times) {
  for (const time of times) {
    setNow(today(time));
    await toggleBreak();
  }
}

let job;
beforeEach(async () => {
  await openStore();
  job = await addJob();
  await setReminderHours(8);
  await clockIn(job.id);
});

test("only one clock runs", () => expect(clockIn(job.id)).rejects.toThrow("already running"));

test("a running break survives a kill, and clocking out ends it", async () => {
  await toggleAt("15:00");
  await relaunch();
  setNow(today("15:30"));
  await clockOut();
  expect(await allRecords()).toMatchObject({
    clock: [],
    shifts: [
      {
        start: today("12:00"),
        end: today("15:30"),
        breakMinutes: 30,
        breakStart: today("15:00"),
        status: "complete",
      },
    ],
  });
  expect(pending.size).toBe(0);
});

test("two breaks add up, and have no one start", async () => {
  await toggleAt("13:00", "13:10", "14:00", "14:05");
  expect(await clockOut()).toMatchObject({ breakMinutes: 15, breakStart: null });
});

test("a run of seconds is kept as one minute", async () => {
  setNow(today("12:00") + 5000);
  await clockOut();
  expect(await grossOn(job, "2026-06-17")).toBe(33);
});

test.each([
  ["is forgotten", "2026-06-18 12:01", "24 paid hours"],
  ["overlaps a shift", "2026-06-17 19:00", "overlaps"],
  ["has the phone's clock set back", "2026-06-17 11:00", "after the start"],
])("a run that %s waits for its real times", async (_, end, problem) => {
  await addShift(job, "2026-06-17", "18:00-19:00");
  setNow(end);
  const { id } = await clockOut();
  await relaunch();
  await resume();
  expect([await grossOn(job, "2026-06-17"), pending.size]).toEqual([2000, 0]);
  const { shift, runProblem } = await loadShiftToEdit(id);
  expect(runProblem).toMatch(problem);
  await saveShift({ ...shift, end: today("14:00") });
  expect([await grossOn(job, "2026-06-17"), appState().clock]).toEqual([6000, null]);
});

test("clocking out warns of an overlap with another job, and a refusal keeps the run", async () => {
  await addShift(await addJob({ name: "Depot" }), "2026-06-17", "13:00-14:00");
  setNow(today("15:00"));
  answerWith(null);
  await clockOut();
  expect(appState().clock.stoppedAt).toBe(today("15:00"));
});

test.each([
  ["discarding the run", discardRun, 0],
  ["deleting the job", () => deleteJob(job.id), 0],
  ["archiving the job", () => setArchived(job.id, true), 1],
])("%s deals with the clock and its reminder", async (_, act, shiftsKept) => {
  answerWith("yes");
  await act();
  expect([appState().clock, pending.size, (await allRecords()).shifts.length]).toEqual([null, 0, shiftsKept]);
});

test("the reminder follows the setting", async () => {
  expect([...pending.values()]).toEqual([today("20:00")]);
  await setReminderHours(4);
  expect([...pending.values()]).toEqual([today("16:00")]);
  await setReminderHours(null);
  expect(pending.size).toBe(0);
});

test("a refused permission turns the reminder off, with a note until it is granted", async () => {
  resetReminders({ permission: "undetermined", whenAsked: "denied" });
  await resume();
  expect(appState()).toMatchObject({ settings: { reminderHours: null }, flags: { reminderRefused: true } });
  resetReminders();
  await setReminderHours(8);
  expect([appState().flags.reminderRefused, pending.size]).toEqual([false, 1]);
});
