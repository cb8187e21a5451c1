import { pending, resetReminders } from "../../../test/remindersStandIn";
import { allRecords, answerWith, asked, at, openStore, relaunch, setNow } from "../../../test/storeHarness";
import { addJob, addRule, addShift, grossOn, logShifts } from "../../../test/storeRecords";
import { appState } from "../appStore";
import {
  clockIn,
  clockOut,
  correctStart,
  discardRun,
  endBreak,
  resumeRun,
  startBreak,
  undoClockOut,
} from "../actions/clock";
import { deleteJob, setArchived } from "../actions/jobs";
import { resume } from "../session";
import { setReminderHours } from "../actions/settings";
import { saveShift } from "../actions/shifts";
import { loadShiftToEdit } from "../queries/shiftToEdit";

const today = (time) => at(`2026-06-17 ${time}`);

async function toggleAt(...times) {
  for (const time of times) {
    setNow(today(time));
    await (appState().clock.breakStartedAt === null ? startBreak() : endBreak());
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
        breaks: [{ start: today("15:00"), minutes: 30 }],
        status: "complete",
      },
    ],
  });
  expect(pending.size).toBe(0);
});

test("each break keeps its time, so it comes off the right hours", async () => {
  await addRule(job, { type: "timeDiff", windowStart: "18:00", windowEnd: "02:00", extraPerHourMinor: 200 });
  await toggleAt("14:00", "14:30", "19:00", "19:30");
  setNow(today("21:00"));
  expect((await clockOut()).shift.breaks.map(({ start }) => start)).toEqual([today("14:00"), today("19:00")]);
  expect(await grossOn(job, "2026-06-17")).toBe(16500);
});

test("a second Start break or End break changes nothing", async () => {
  for (const [time, punch] of [
    ["13:00", startBreak],
    ["13:10", startBreak],
    ["13:30", endBreak],
    ["13:40", endBreak],
  ]) {
    setNow(today(time));
    await punch();
  }
  expect((await clockOut()).shift.breakMinutes).toBe(30);
});

test("the running clock counts to the minute, less its breaks", async () => {
  await addRule(job, { type: "weeklyOT", thresholdHours: 40, multiplier: 1.5 });
  await logShifts(job, ["2026-06-15", "2026-06-16"], "03:00-21:00");
  setNow(today("12:03") + 59_000);
  expect(await grossOn(job, "2026-06-17")).toBe(72100);
  await toggleAt("18:00");
  setNow(today("18:20"));
  expect(await grossOn(job, "2026-06-17")).toBe(86000);
});

test("a run under a minute is discarded, also across a minute's edge, and can be undone", async () => {
  await correctStart(today("12:00") - 20_000);
  setNow(today("12:00") + 30_000);
  const { outcome, undo } = await clockOut();
  expect([outcome, (await allRecords()).shifts, pending.size]).toEqual(["discarded", [], 0]);
  await undo();
  expect([appState().clock.shift.status, pending.size]).toEqual(["open", 1]);
});

test("Clock Out can be undone, with the break that it ended, but not once another clock runs", async () => {
  await toggleAt("15:00");
  const before = await allRecords();
  setNow(today("15:30"));
  await clockOut();
  await undoClockOut();
  expect([await allRecords(), pending.size]).toEqual([before, 1]);

  await clockOut();
  await clockIn(job.id);
  await expect(undoClockOut()).rejects.toThrow("already running");
});

test("the start can be corrected, with its period and its reminder", async () => {
  await correctStart(today("11:00"));
  expect([...pending.values()]).toEqual([today("19:00")]);
  await correctStart(at("2026-06-16 23:00"));
  expect(appState().clock.shift.periodDate).toBe("2026-06-16");
  expect(await grossOn(job, "2026-06-17")).toBe(26000);
});

test.each([
  ["14:01", "has not come yet"],
  ["13:05", "before your first break, at 13:00"],
  ["08:59", "overlaps another shift"],
])("a start of %s is refused", async (time, reason) => {
  await addShift(job, "2026-06-17", "06:00-09:00");
  await toggleAt("13:00", "13:10");
  setNow(today("14:00"));
  await expect(correctStart(today(time))).rejects.toThrow(reason);
});

test("a run over 16 hours counts only once it is confirmed", async () => {
  setNow("2026-06-18 04:00");
  expect(await grossOn(job, "2026-06-17")).toBe(32000);
  setNow("2026-06-18 04:01");
  expect(await grossOn(job, "2026-06-17")).toBe(0);
  answerWith(null, "yes");
  expect((await clockOut()).outcome).toBe("stopped");
  expect(await grossOn(job, "2026-06-17")).toBe(0);
  await resumeRun();
  setNow("2026-06-18 05:00");
  await clockOut();
  expect([asked[1].title, await grossOn(job, "2026-06-17")]).toEqual(["Is this shift over 16 hours?", 34000]);
});

test.each([
  ["is forgotten", "2026-06-18 12:01", "24 paid hours"],
  ["overlaps a shift", "2026-06-17 19:00", "overlaps"],
  ["has the phone's clock set back", "2026-06-17 11:00", "after the start"],
])("a run that %s waits for its real times", async (_, end, problem) => {
  await logShifts(job, ["2026-06-17"], "18:00-19:00");
  setNow(end);
  const { id } = (await clockOut()).shift;
  await relaunch();
  await resume();
  expect([await grossOn(job, "2026-06-17"), pending.size]).toEqual([2000, 0]);
  const { shift, runProblem } = await loadShiftToEdit(id);
  expect(runProblem).toMatch(problem);
  setNow("2026-06-18 13:00");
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
  setNow(today("13:00"));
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
