// Weekly overtime is usually counted from the day on which pay periods start. Where a change would
// leave the two apart, the form asks, and the answer goes into the change as `weekStart`.

import { weekdayOf } from "../../utils/calendar";
import { weekStartOf } from "../engine/terms";
import { FREQUENCIES } from "../periods";
import { kindOf } from "../rules/ruleTypes";
import { jobIn, rulesIn } from "./terms";

const periodWeekday = (job) =>
  FREQUENCIES[job.payFrequency].isWholeWeeks ? weekdayOf(job.anchorDate) : null;

const countsWeeks = (job, rules) =>
  rules.some(
    (rule) =>
      rule.enabled &&
      (rule.type === "weeklyOT" ||
        (rule.type === "consecutiveDayOT" && !rule.acrossWeeks) ||
        (kindOf(rule) === "overtime" && job.overtimeBase === "weekAverage")),
  );

/** The weekday on which the job's periods start, if its overtime weeks start on another; or else null. */
export function unevenWeekday(job, rules, settings) {
  const weekday = periodWeekday(job);
  return countsWeeks(job, rules) && weekday !== weekStartOf(job, settings) ? weekday : null;
}

/** The week start to offer with a change that first sets the two days apart; null if it does not. */
export function weekStartOffer(change, terms) {
  const job = jobIn(terms, change.jobId);
  if (!job || job.id === terms.draftId) return null;
  const rules = rulesIn(terms, job.id);
  if (change.kind === "rules") {
    const isFirst = job.weekStart === null && !countsWeeks(job, rules);
    return isFirst ? unevenWeekday(job, change.put ?? [], terms.settings) : null;
  }
  const next = { ...job, ...change.set };
  const isMoved = periodWeekday(next) !== periodWeekday(job) && next.weekStart === job.weekStart;
  return isMoved ? unevenWeekday(next, rules, terms.settings) : null;
}
