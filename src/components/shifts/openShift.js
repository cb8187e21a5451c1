import { hasErrors } from "../../records/validation";
import { appState } from "../../store/appStore";
import { loadShiftToEdit } from "../../store/queries/shiftToEdit";
import { readShiftValues, toShiftValues } from "./shiftForm";
import { prefetchShiftPreview } from "./ShiftPreview";
import { usualTimes } from "./timeValues";

/**
 * The editor's props for `shiftId` (with `isWorked`, a plan to be recorded as worked), or for a new shift at
 * `jobId`, perhaps on `date`. Its first preview is read too, so that the editor opens with its figures.
 */
export async function openShift({ shiftId, jobId, date, isWorked }) {
  const { shift, stored, timezone, lastShifts, runProblem } = await loadShiftToEdit(shiftId, jobId);
  const { jobs } = appState();
  const openedAt = Date.now();
  const usualAt = (job) => usualTimes(lastShifts[job.id], job.timezone, openedAt, date);

  const job = jobs.find(({ id }) => id === shift.jobId);
  const values = toShiftValues(
    shift,
    { ...job, timezone },
    { times: stored ? null : usualAt(job), isWorked },
  );
  const opened = { shift, values };
  const { record, errors } = readShiftValues(values, opened, job);
  if (!hasErrors(errors)) await prefetchShiftPreview(record);
  return { opened, stored, timezone, jobs, usualAt, runProblem };
}
