import { newId } from "../../device/ids";
import { cancel } from "../../device/reminders";
import {
  finishedShift,
  isUnderAMinute,
  planOf,
  startedRun,
  withBreakEnded,
  withStart,
} from "../../pay/clockRun";
import { planToTakeOver } from "../../pay/planned";
import { firstClash } from "../../pay/shifts/clashes";
import { SHIFT } from "../../records/shift";
import { dropSeconds } from "../../utils/calendar";
import { jobTimeText } from "../../words/shiftRows";
import { appState, jobById } from "../appStore";
import { useLastClockOut } from "../lastClockOut";
import { loadPlansAround, loadShiftsAround } from "../queries/shiftLookups";
import { confirm } from "../questions";
import { InputError, commit, trySetFlags } from "../records";
import { syncReminder } from "../reminder";
import { blankShift, changeShifts, errorsOfSkip, reviewShifts, saveReviewed } from "./shifts";

const ALREADY_RUNNING = "A clock is already running.";

const rowsOf = ({ shift, ...clock }) => ({ shifts: [shift], clock: [clock] });

/** For the punches of a run. What it adds to its period is asked about once, when it is saved. */
const putClock = ({ shift, ...clock }, check) =>
  commit(async (tx) => {
    await check?.(tx);
    await tx.put("shifts", shift);
    await tx.put("clock", clock);
  });

const withReminder = (undo) => async () => {
  if (appState().clock) throw new Error(ALREADY_RUNNING);
  const isUndone = await undo();
  await syncReminder();
  return isUndone;
};

/** Starts the clock, on the job's plan if one is under way or about to start. */
export async function clockIn(jobId) {
  const now = Date.now();
  const shift = planToTakeOver(await loadPlansAround(jobId, now), now) ?? blankShift(jobId);
  await putClock(startedRun(shift, now, jobById(jobId).timezone), async (tx) => {
    if (await tx.get("clock", "clock")) throw new Error(ALREADY_RUNNING);
  });
  await trySetFlags({ lastJobId: jobId });
  await syncReminder();
}

export async function startBreak() {
  const { clock } = appState();
  if (clock.breakStartedAt === null) await putClock({ ...clock, breakStartedAt: Date.now() });
}

export const endBreak = () => putClock(withBreakEnded(appState().clock, Date.now()));

async function startError(clock, start, job) {
  const now = Date.now();
  const firstBreak = clock.shift.breaks[0]?.start ?? clock.breakStartedAt;
  if (start > now) return "That time has not come yet.";
  if (firstBreak !== null && start > firstBreak) {
    return `The start must come before your first break, at ${jobTimeText(firstBreak, job)}.`;
  }
  const run = { ...clock.shift, start, end: dropSeconds(now) };
  const worked = (await loadShiftsAround([run])).filter(({ status }) => status === "complete");
  const clash = firstClash([run], worked);
  return clash && errorsOfSkip(clash).start;
}

/** Moves the start of the running clock, which takes over a plan as if it had been started then. */
export async function correctStart(start) {
  const { clock } = appState();
  const job = jobById(clock.shift.jobId);
  const error = await startError(clock, start, job);
  if (error) throw new InputError({ start: error });

  const plan = clock.plan ? null : planToTakeOver(await loadPlansAround(job.id, start), start);
  const undo = await changeShifts({
    put: rowsOf(withStart(clock, start, job.timezone, plan)),
    remove: { shifts: plan ? [clock.shift] : [] },
    shown: true,
  });
  if (!undo) return false;
  await cancel(clock.shiftId);
  await syncReminder();
  return true;
}

/** Takes the run off the clock uncounted. A plan that it took over comes back, if its time is still free. */
async function dropRun(clock) {
  const plan = planOf(clock, jobById(clock.shift.jobId).timezone);
  const restored = plan ? (await reviewShifts([plan])).accepted : [];
  const rows = rowsOf(clock);
  const undo = await changeShifts({
    put: { shifts: restored },
    remove: { ...rows, shifts: restored.length > 0 ? [] : rows.shifts },
    shown: true,
  });
  if (undo) await cancel(clock.shiftId);
  return undo && withReminder(undo);
}

/** The run as a shift. One that ends before its plan starts was other work, and gives that plan back. */
function shiftsOfRun(clock, now) {
  const shift = finishedShift(clock, now);
  const plan = planOf(clock, jobById(shift.jobId).timezone);
  if (!plan || shift.end > plan.start) return [shift];
  const { id, jobId, source, periodDate, start, end, breakMinutes, breaks } = shift;
  return [
    SHIFT.blank({ id, jobId, source, periodDate, start, end, breakMinutes, breaks }),
    { ...plan, id: newId() },
  ];
}

/**
 * Stops the clock, and resolves to `{ outcome, shift }`. The outcome is "saved"; "discarded", with an
 * `undo`, for a run under a minute; or "stopped" for one that broke a limit or whose question was turned down:
 * that one stays on the clock, uncounted, until it is saved with its real times or discarded.
 */
export async function clockOut() {
  const { clock } = appState();
  const now = clock.stoppedAt ?? Date.now();
  const [shift, ...missedPlan] = shiftsOfRun(clock, now);
  if (isUnderAMinute(clock, now)) {
    const undo = await dropRun(clock);
    if (undo) return { outcome: "discarded", shift, undo };
  }

  const review = await reviewShifts([shift, ...missedPlan]);
  const undo = review.skipped[0]?.index !== 0 && (await saveReviewed(review, { shown: true }));
  if (!undo) await putClock({ ...clock, stoppedAt: now });
  await cancel(shift.id);
  if (!undo) return { outcome: "stopped", shift };
  useLastClockOut.setState({ shift, undo: withReminder(undo) });
  return { outcome: "saved", shift };
}

/** Puts the shift of the last Clock Out back on the clock, as if it had run on. */
export const undoClockOut = () => useLastClockOut.getState().undo();

/** Lets a stopped run go on, as if it had never been stopped. */
export async function resumeRun() {
  await putClock({ ...appState().clock, stoppedAt: null });
  await syncReminder();
}

export async function discardRun() {
  const message = "The time on the clock will not be counted.";
  const isSure = await confirm({ title: "Discard this run?", message, action: "Discard run", danger: true });
  return isSure && dropRun(appState().clock);
}
