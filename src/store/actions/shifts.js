import { newId } from "../../device/ids";
import { finishedShift } from "../../pay/clockRun";
import { LONGEST_ENTRY_MS, validateShift } from "../../records/shift";
import { hasErrors } from "../../records/validation";
import { dropSeconds } from "../../utils/calendar";
import { formatDay, formatTimes } from "../../utils/dates";
import { localDate } from "../../utils/zones";
import { appState, jobById } from "../appStore";
import { confirmClosedChanges } from "./closedPeriods";
import { confirm } from "../questions";
import { InputError, assertValid, commit, repository, trySetFlags } from "../records";

export const blankShift = (jobId) => ({
  id: newId(),
  jobId,
  breakMinutes: 0,
  breakStart: null,
  noAutoBreak: false,
  leave: false,
  rateMinor: null,
  tags: [],
  tipsMinor: 0,
  cashTipsMinor: 0,
  bonusMinor: 0,
  bonusDiscretionary: false,
  note: "",
  source: "manual",
  status: "complete",
});

const loadShift = (id) => repository().get("shifts", id);

/** The job's latest worked shift, which a new one starts from. */
async function loadLastShift(jobId) {
  const query = {
    where: { jobId, leave: false, status: "complete" },
    orderBy: "start",
    descending: true,
    limit: 1,
  };
  return (await repository().list("shifts", query))[0] ?? null;
}

function describeShift({ jobId, start, end }) {
  const { timezone } = jobById(jobId);
  return `${formatDay(localDate(start, timezone))}, ${formatTimes(start, end, timezone)}`;
}

/** Worked shifts of any job that share time with this one. A running clock reaches up to now. */
async function findOverlaps(reader, shift) {
  const range = { field: "start", from: shift.start - LONGEST_ENTRY_MS, to: shift.end - 1 };
  const nearby = await reader.list("shifts", { where: { leave: false }, range });
  const runningUntil = appState().clock?.stoppedAt === null ? dropSeconds(Date.now()) : -Infinity;
  return nearby
    .map((other) => ({ ...other, end: other.end ?? runningUntil }))
    .filter((other) => other.id !== shift.id && other.end > shift.start);
}

/** Why the shift cannot be kept, as `{ field: message }`: its own limits, then a clash within its job. */
export async function findShiftErrors(reader, shift) {
  const { jobId, periodDate } = shift;
  const job = jobById(jobId);
  if (!job) return { jobId: "That job no longer exists." };
  const errors = validateShift(shift, job.currency);
  if (hasErrors(errors)) return errors;

  if (shift.leave) {
    const sameDay = await reader.list("shifts", { where: { jobId, periodDate, leave: true } });
    const isTaken = sameDay.some(({ id }) => id !== shift.id);
    return isTaken
      ? { start: `${formatDay(periodDate)} already has paid leave. Add the hours to that entry.` }
      : {};
  }
  const clash = (await findOverlaps(reader, shift)).find((other) => other.jobId === jobId);
  if (!clash) return {};
  const what = clash.status === "open" ? "the shift on the clock" : "another shift at this job";
  return { start: `This overlaps ${what}: ${describeShift(clash)}.` };
}

/** What the editor opens with: a saved shift, a stopped run with its problem, or a new shift with each job's last. */
export async function loadShiftToEdit(shiftId, jobId) {
  const { clock, jobs } = appState();
  if (!shiftId) {
    const last = await Promise.all(jobs.map(async ({ id }) => [id, await loadLastShift(id)]));
    return { shift: blankShift(jobId), lastShifts: Object.fromEntries(last) };
  }
  if (clock?.shiftId !== shiftId) return { shift: await loadShift(shiftId) };
  const shift = finishedShift(clock, clock.stoppedAt);
  const [problem] = Object.values(await findShiftErrors(repository(), shift));
  return { shift, runProblem: problem ?? "It has not been saved." };
}

/** Warns of an overlap with another job, unless the shift already had these times. */
export async function confirmOtherJobs(old, shift) {
  const hadSameTimes = ["start", "end", "jobId", "leave"].every((field) => old?.[field] === shift[field]);
  const [other] = shift.leave || hadSameTimes ? [] : await findOverlaps(repository(), shift);
  if (!other) return true;
  const message = `You also have a shift at ${jobById(other.jobId).name}: ${describeShift(other)}.`;
  return confirm({ title: "This overlaps another job", message, action: "Save anyway" });
}

/** Like every action that may ask first, this resolves to false if the user says no. */
export async function saveShift(shift, { isUndo = false } = {}) {
  assertValid(await findShiftErrors(repository(), shift));
  const old = await loadShift(shift.id);
  if (!isUndo && !(await confirmOtherJobs(old, shift))) return false;
  if (!(await confirmClosedChanges("shifts", old, shift))) return false;

  await commit(async (tx) => {
    assertValid(await findShiftErrors(tx, shift));
    await tx.put("shifts", shift);
    if (old?.status === "open") await tx.delete("clock", "clock");
  });
  await trySetFlags({ lastJobId: shift.jobId });
  return true;
}

/** Resolves to a function that undoes the deletion, or to false if the user says no. */
export async function deleteShift(shift) {
  if (!(await confirmClosedChanges("shifts", shift, null))) return false;
  await commit((tx) => tx.delete("shifts", shift.id));
  return () =>
    saveShift(shift, { isUndo: true }).catch((error) => {
      throw error instanceof InputError ? new Error(`The shift can't be restored. ${error.message}`) : error;
    });
}
