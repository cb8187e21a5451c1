import { cancel } from "../../device/reminders";
import { finishedShift, withBreakEnded } from "../../pay/clockRun";
import { hasErrors } from "../../records/validation";
import { appState, jobById, todayFor } from "../appStore";
import { confirmClosedChanges } from "./closedPeriods";
import { confirm } from "../questions";
import { commit, repository, trySetFlags } from "../records";
import { syncReminder } from "../reminder";
import { blankShift, confirmOtherJobs, findShiftErrors } from "./shifts";

async function putClock(tx, { shift, ...clock }) {
  await tx.put("shifts", shift);
  await tx.put("clock", clock);
}

export async function clockIn(jobId) {
  const shift = {
    ...blankShift(jobId),
    periodDate: todayFor(jobById(jobId)),
    start: Date.now(),
    end: null,
    source: "clock",
    status: "open",
  };
  await commit(async (tx) => {
    if (await tx.get("clock", "clock")) throw new Error("A clock is already running.");
    const timing = { breakStartedAt: null, breakMs: 0, breakCount: 0, stoppedAt: null };
    await putClock(tx, { id: "clock", shiftId: shift.id, shift, ...timing });
  });
  await trySetFlags({ lastJobId: jobId });
  await syncReminder();
}

export async function toggleBreak() {
  const { clock } = appState();
  const now = Date.now();
  const next = clock.breakStartedAt === null ? { ...clock, breakStartedAt: now } : withBreakEnded(clock, now);
  await commit((tx) => putClock(tx, next));
}

/**
 * Stops the clock, and resolves to the shift for review. A run that breaks a limit is not counted:
 * it stays on the stopped clock until it is saved with its real times, or discarded.
 */
export async function clockOut() {
  const now = appState().clock.stoppedAt ?? Date.now();
  const clock = withBreakEnded(appState().clock, now);
  const shift = finishedShift(clock, now);
  const isSound =
    !hasErrors(await findShiftErrors(repository(), shift)) &&
    (await confirmOtherJobs(null, shift)) &&
    (await confirmClosedChanges("shifts", null, shift));

  await commit(async (tx) => {
    if (!isSound) return putClock(tx, { ...clock, stoppedAt: now });
    await tx.put("shifts", shift);
    await tx.delete("clock", "clock");
  });
  await cancel(shift.id);
  return shift;
}

export async function discardRun() {
  const message = "The time on the clock will not be counted, and can't be brought back.";
  if (!(await confirm({ title: "Discard this run?", message, action: "Discard run", danger: true })))
    return false;
  const { shiftId } = appState().clock;
  await commit((tx) => tx.delete("shifts", shiftId));
  await cancel(shiftId);
  return true;
}
