import { usualShifts } from "../../pay/shifts/rota";
import { LONGEST_ENTRY_MS } from "../../records/shift";
import { DAY_MS, addDays, dropSeconds } from "../../utils/calendar";
import { appState, jobById } from "../appStore";
import { repository } from "../records";

const RECENT_SHIFTS = 40;
const USUAL_SHIFTS = 4;

/** Every job's shifts that could share time with any of these. A running clock reaches up to now. */
export async function loadShiftsAround(shifts, reader = repository()) {
  const timed = shifts.filter(({ start, end }) => Number.isFinite(start) && Number.isFinite(end));
  if (timed.length === 0) return [];
  const from = timed.reduce((least, { start }) => Math.min(least, start), Infinity) - LONGEST_ENTRY_MS;
  // Leave for a date can start later than a short entry on it ends, after a change of zone.
  const to = timed.reduce((most, { end }) => Math.max(most, end), -Infinity) + LONGEST_ENTRY_MS;
  const stored = await reader.list("shifts", { range: { field: "start", from, to } });
  const isRunning = appState().clock?.stoppedAt === null;
  return stored.map((shift) =>
    shift.end === null ? { ...shift, end: isRunning ? dropSeconds(Date.now()) : shift.start } : shift,
  );
}

const latestWork = (where, limit) =>
  repository().list("shifts", {
    where: { kind: "work", ...where },
    orderBy: "start",
    descending: true,
    limit,
  });

/** The job's latest worked shift, which a new one starts from. */
export const loadLastShift = async (jobId) => (await latestWork({ jobId, status: "complete" }, 1))[0] ?? null;

/** The kinds of shift that the job has had most of lately, plans included. */
export async function loadUsualShifts(jobId) {
  const recent = (await latestWork({ jobId }, RECENT_SHIFTS)).filter(({ end }) => end !== null);
  return usualShifts(recent, jobById(jobId).timezone, USUAL_SHIFTS);
}

export async function loadWeekOfShifts(jobId, firstDate) {
  const range = { field: "periodDate", from: firstDate, to: addDays(firstDate, 6) };
  const shifts = await repository().list("shifts", { where: { jobId }, range });
  return shifts.filter(({ end }) => end !== null).sort((a, b) => a.start - b.start);
}

export async function loadLaterInSeries({ seriesId, start }) {
  if (!seriesId) return [];
  const series = await repository().list("shifts", { where: { seriesId } });
  return series.filter((shift) => shift.start > start).sort((a, b) => a.start - b.start);
}

/** The job's plans that could be under way, or about to start, within half a day of an instant. */
export function loadPlansAround(jobId, instant) {
  const range = { field: "start", from: instant - 3 * DAY_MS, to: instant + DAY_MS };
  return repository().list("shifts", { where: { jobId, status: "planned" }, range });
}

/** Every job's plans that start by `until`, oldest first. */
export const loadPlansUntil = (until) =>
  repository().list("shifts", {
    where: { status: "planned" },
    range: { field: "start", to: until },
    orderBy: "start",
  });

/** The same for any shift from one date to another, in any zone, so that typing a time reads nothing anew. */
export const loadShiftsOnDates = (first, last) =>
  first && last ? loadShiftsAround([{ start: Date.parse(first), end: Date.parse(last) + 2 * DAY_MS }]) : [];

export const loadShift = (id) => id && repository().get("shifts", id);
