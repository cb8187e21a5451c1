import { finishedShift, isLong } from "../../pay/clockRun";
import { longRunReason } from "../../words/clockWords";
import { blankShift, errorsOfSkip, reviewShifts } from "../actions/shifts";
import { appState, jobById } from "../appStore";
import { repository } from "../records";
import { loadZoneOn } from "./ledgers";
import { loadLastShift } from "./shiftLookups";

async function loadRunProblem(shift) {
  const [skip] = (await reviewShifts([shift])).skipped;
  if (skip) return Object.values(errorsOfSkip(skip))[0];
  return isLong(shift) ? longRunReason(shift) : "It has not been saved.";
}

export const loadZoneOfDate = (jobId, date) => loadZoneOn(jobById(jobId), date);

/**
 * What the editor opens with: a new `shift` with each job's last, or one that is `stored`, with the
 * `timezone` of its period. A stopped run comes as it would be saved, with its problem.
 */
export async function loadShiftToEdit(shiftId, jobId) {
  const { clock, jobs } = appState();
  if (!shiftId) {
    const last = await Promise.all(jobs.map(async ({ id }) => [id, await loadLastShift(id)]));
    return {
      shift: blankShift(jobId),
      timezone: jobById(jobId).timezone,
      lastShifts: Object.fromEntries(last),
    };
  }
  const stored = await repository().get("shifts", shiftId);
  if (!stored) throw new Error("That shift has been deleted.");
  const timezone = await loadZoneOfDate(stored.jobId, stored.periodDate);
  if (clock?.shiftId !== shiftId) return { shift: stored, stored, timezone };
  const shift = finishedShift(clock, clock.stoppedAt ?? Date.now());
  return { shift, stored, timezone, runProblem: await loadRunProblem(shift) };
}
