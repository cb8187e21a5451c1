// A week's, period's or cycle's count toward overtime, in words. Each is one of an explained
// statement's `weeks` or `longCounts`.

import { formatDate, formatRange } from "../utils/dates";
import { formatExactHours } from "../utils/hours";
import { listInWords } from "../utils/numbers";

const COUNT_NAMES = { week: "Weekly count", period: "Period count", cycle: "Cycle count" };
const LEFT_OUT = {
  week: "daily overtime",
  period: "daily or weekly overtime",
  cycle: "daily or weekly overtime",
};
const PAID_IN = { earlier: "an earlier period", own: "this period", later: "a later period" };

/** "Weekly count: 45.00 h of 40.00 h, 5.00 h over." */
export function countSentence({ span, counted, threshold }, hours = formatExactHours) {
  const gap = `${hours(Math.abs(counted - threshold))} ${counted > threshold ? "over" : "under"}`;
  return `${COUNT_NAMES[span]}: ${hours(counted)} of ${hours(threshold)}, ${gap}.`;
}

/** Where each part is paid, for a week or cycle that has hours in another period; otherwise null. */
export function sharedSentence(count, hours = formatExactHours) {
  const parts = Object.keys(PAID_IN).filter((part) => count[part].seconds > 0);
  if (parts.every((part) => part === "own")) return null;
  const paid = parts.map((part) => {
    const { seconds, overtime } = count[part];
    const within = overtime > 0 ? ` (${hours(overtime)} of it overtime)` : "";
    return `${hours(seconds)}${within} in ${PAID_IN[part]}`;
  });
  return `The ${count.span} of ${formatRange(count)} is paid as ${listInWords(paid)}.`;
}

/** What else is in a count, or left out of it. */
export const countNotes = ({ span, leave, uncounted, ruleEnds }) =>
  [
    leave > 0 && `The count includes ${formatExactHours(leave)} of paid leave.`,
    uncounted > 0 && `${formatExactHours(uncounted)} of ${LEFT_OUT[span]} is not counted again.`,
    ruleEnds && `Its overtime rule ends on ${formatDate(ruleEnds)}, so later shifts get no overtime from it.`,
  ].filter(Boolean);

/** For each week and cycle in which this period has hours and another has too: where each part is paid, and its count. */
export const sharedWeekNotes = ({ weeks, longCounts }, hours) =>
  [...weeks, ...longCounts]
    .filter((count) => count.threshold !== null && count.own.seconds > 0 && sharedSentence(count))
    .map((count) => `${sharedSentence(count, hours)} ${countSentence(count, hours)}`);
