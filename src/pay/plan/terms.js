// Look-ups in `{ jobs, rules, settings, now }`, the part of the world that needs no reading.

import { localDate } from "../../utils/zones";
import { periodAt } from "../periods";

export const jobIn = ({ jobs }, jobId) => jobs.find(({ id }) => id === jobId);

export const rulesIn = ({ rules }, jobId) => rules.filter((rule) => rule.jobId === jobId);

export const todayIn = ({ now }, job) => localDate(now, job.timezone);

/** The first day of the job's period around a date. Null, which stands for "always", stays null. */
export const periodStartOn = (job, date) => date && periodAt(job, [], date).start;

export const currentStart = (terms, job) => periodStartOn(job, todayIn(terms, job));

export const earliestOf = (dates) => (dates.includes(null) ? null : [...dates].sort()[0]);

/** The date chosen for a term, or `otherwise` if none was. */
export const chosenDay = (change, term, otherwise) =>
  change.from?.[term] === undefined ? otherwise : change.from[term];

/** A note for the form where a term starts on its period's first day, and not on the date chosen. */
export function wholePeriodNotes(change, term, date) {
  const chosen = chosenDay(change, term, date);
  return date && chosen > date ? [{ kind: "wholePeriods", term, date }] : [];
}
