// Which shifts of a batch can be kept beside the stored ones, and what keeping them does to plans.

import { hasErrors } from "../../records/validation";
import { validateShift } from "../../records/shift";
import { DAY_MS } from "../../utils/calendar";
import { isLong } from "../clockRun";
import { giveWay, isPlanned } from "../planned";

/** Entries compete only within their kind: leave for its date, the others for their time. */
function slotsOf({ kind, jobId, periodDate, start, end }) {
  if (kind === "leave") return [`${jobId} ${periodDate}`];
  const slots = [];
  for (let day = Math.floor(start / DAY_MS); day * DAY_MS < end; day += 1)
    slots.push(kind === "work" ? day : `${kind} ${day}`);
  return slots;
}

/** Shifts filed by day, so that finding one's rivals does not grow with their number. */
class Timetable {
  constructor(shifts) {
    this.slots = new Map();
    shifts.forEach((shift) => this.add(shift));
  }

  add(shift) {
    for (const slot of slotsOf(shift)) {
      if (!this.slots.has(slot)) this.slots.set(slot, new Set());
      this.slots.get(slot).add(shift);
    }
  }

  remove(shift) {
    for (const slot of slotsOf(shift)) this.slots.get(slot).delete(shift);
  }

  rivalsOf(shift) {
    const rivals = new Set();
    for (const slot of slotsOf(shift)) {
      this.slots.get(slot)?.forEach((other) => {
        const meets = shift.kind === "leave" || (other.start < shift.end && shift.start < other.end);
        if (meets && other.id !== shift.id) rivals.add(other);
      });
    }
    return [...rivals];
  }
}

const haveSameTimes = (a, b) => ["jobId", "kind", "start", "end"].every((field) => a?.[field] === b[field]);

function clashOf(shift, other) {
  if (other.status !== "open" && haveSameTimes(other, shift)) return { reason: "duplicate", other };
  return { reason: shift.kind === "leave" ? "leaveTaken" : "overlap", other };
}

/** The first of `shifts` that clashes with one of `stored` at its job, as a skip; null if none does. */
export function firstClash(shifts, stored) {
  const timetable = new Timetable(stored);
  for (const shift of shifts) {
    const blocks = (other) => other.jobId === shift.jobId && !(isPlanned(shift) && other.status === "open");
    const other = timetable.rivalsOf(shift).find(blocks);
    if (other) return { shift, ...clashOf(shift, other) };
  }
  return null;
}

function reviewOnce(entries, stored, jobsById) {
  const storedById = new Map(stored.map((shift) => [shift.id, shift]));
  const batchIds = new Set(entries.map(({ shift }) => shift.id));
  const timetable = new Timetable(stored.filter(({ id }) => !batchIds.has(id)));
  const review = { accepted: [], skipped: [], otherJobs: [], long: [] };
  const whatIsLeft = new Map();

  for (const { shift, index } of entries) {
    const rivals = timetable.rivalsOf(shift);
    const own = rivals.filter(({ jobId }) => jobId === shift.jobId);
    const other = own.find((rival) => isPlanned(shift) || !isPlanned(rival) || batchIds.has(rival.id));
    if (other) {
      review.skipped.push({ shift, index, ...clashOf(shift, other) });
      continue;
    }
    for (const plan of own) {
      const rest = shift.kind === "leave" ? null : giveWay(plan, shift, jobsById.get(shift.jobId).timezone);
      timetable.remove(plan);
      if (rest) timetable.add(rest);
      whatIsLeft.set(plan.id, rest);
    }
    timetable.add(shift);
    review.accepted.push(shift);

    const old = storedById.get(shift.id);
    if (shift.kind !== "work" || (old?.status !== "open" && haveSameTimes(old, shift))) continue;
    const elsewhere = rivals.find(({ jobId }) => jobId !== shift.jobId);
    if (elsewhere) review.otherJobs.push({ shift, other: elsewhere });
    if (isLong(shift)) review.long.push(shift);
  }

  const plans = [...whatIsLeft];
  return {
    ...review,
    replacedPlans: plans.filter(([, rest]) => !rest).map(([id]) => storedById.get(id)),
    shortenedPlans: plans.flatMap(([, rest]) => rest ?? []),
  };
}

/**
 * Sorts a batch into `accepted` and `skipped` (`{ shift, index, reason, errors | other }`), earlier
 * ones first. `stored` are the shifts of every job around its times, each with an end. A worked
 * shift takes the place of its plan (`replacedPlans`) and cuts back one that it only ran into
 * (`shortenedPlans`). `otherJobs` and `long` are accepted shifts with new times to ask about.
 */
export function reviewBatch(shifts, stored, jobs) {
  const jobsById = new Map(jobs.map((job) => [job.id, job]));
  const storedIds = new Set(stored.map(({ id }) => id));
  let skipped = [];
  let entries = [];
  shifts.forEach((shift, index) => {
    const job = jobsById.get(shift.jobId);
    const errors = job
      ? validateShift(shift, job.currency, job.timezone)
      : { jobId: "That job no longer exists." };
    if (hasErrors(errors)) skipped.push({ shift, index, reason: "invalid", errors });
    else entries.push({ shift, index });
  });

  for (;;) {
    const review = reviewOnce(entries, stored, jobsById);
    // A skipped edit leaves its shift where it was, which may be in the way of the others.
    const stuck = new Set(review.skipped.filter(({ shift }) => storedIds.has(shift.id)));
    if (stuck.size === 0)
      return { ...review, skipped: [...skipped, ...review.skipped].sort((a, b) => a.index - b.index) };
    const stuckIndexes = new Set([...stuck].map(({ index }) => index));
    skipped = [...skipped, ...stuck];
    entries = entries.filter(({ index }) => !stuckIndexes.has(index));
  }
}

/** The rows that an accepted batch writes and removes. */
export const writesOf = ({ accepted, shortenedPlans, replacedPlans }) => ({
  put: [...accepted, ...shortenedPlans],
  remove: replacedPlans,
});
