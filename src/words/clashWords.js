// Why a shift can't be kept, and what to ask about one that can.

import { LONG_SHIFT_HOURS } from "../pay/clockRun";
import { isPlanned } from "../pay/planned";
import { formatDay } from "../utils/dates";
import { formatExactHours } from "../utils/hours";
import { plural } from "../utils/numbers";
import { shiftName } from "./shiftRows";

const MOST_NAMED = 5;

const jobOf = (shift, jobs) => jobs.find(({ id }) => id === shift.jobId);

const nameOf = (shift, jobs) => shiftName(shift, jobOf(shift, jobs));

/** One line for each of the first few items, then a count of the rest. */
function someLines(items, line) {
  const rest = items.length - MOST_NAMED;
  return [...items.slice(0, MOST_NAMED).map(line), ...(rest > 0 ? [`And ${rest} more.`] : [])].join("\n");
}

function rivalOf(other) {
  if (other.status === "open") return "the shift on the clock";
  if (other.kind === "standby") return "other time on call at this job";
  return isPlanned(other) ? "a planned shift at this job" : "another shift at this job";
}

/** The sentence for one of a review's `skipped`. */
export function skipReason({ reason, errors, other }, jobs) {
  if (reason === "invalid") return Object.values(errors)[0];
  if (reason === "leaveTaken")
    return `${formatDay(other.periodDate)} already has paid leave. Add the hours to that entry.`;
  if (reason === "duplicate")
    return `This overlaps the same ${other.kind === "work" ? "shift" : "entry"}, already saved: ${nameOf(other, jobs)}.`;
  return `This overlaps ${rivalOf(other)}: ${nameOf(other, jobs)}.`;
}

function longQuestion(long, jobs) {
  const length = ({ start, end }) => formatExactHours((end - start) / 1000);
  return {
    title:
      long.length === 1
        ? `Is this shift over ${LONG_SHIFT_HOURS} hours?`
        : `Are ${long.length} shifts over ${LONG_SHIFT_HOURS} hours?`,
    message: someLines(long, (shift) => `${nameOf(shift, jobs)} lasts ${length(shift)}.`),
    action: long.length === 1 ? "Yes, count it" : "Yes, count them",
  };
}

function otherJobQuestion(overlaps, jobs) {
  return {
    title:
      overlaps.length === 1 ? "This overlaps another job" : `${overlaps.length} shifts overlap another job`,
    message: someLines(
      overlaps,
      ({ other }) => `You also have a shift at ${jobOf(other, jobs).name}: ${nameOf(other, jobs)}.`,
    ),
    action: "Save anyway",
  };
}

/** What to ask before a reviewed batch is saved. */
export const reviewQuestions = ({ long, otherJobs }, jobs) => [
  ...(long.length > 0 ? [longQuestion(long, jobs)] : []),
  ...(otherJobs.length > 0 ? [otherJobQuestion(otherJobs, jobs)] : []),
];

/** For an edit of several shifts, some of which can't take it. */
export const skippedEditsQuestion = (skipped, jobs) => ({
  title: `${plural(skipped.length, "later shift")} can't change`,
  message: someLines(skipped, (skip) => `${formatDay(skip.shift.periodDate)}: ${skipReason(skip, jobs)}`),
  action: "Change the others",
});
