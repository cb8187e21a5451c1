import { formatClock } from "../utils/dates";
import { onDays } from "./ruleDays";
import { ruleName } from "./ruleWords";

const named = (rule) => `“${ruleName(rule)}”`;

const WARNINGS = {
  noDayInForce: () => "This can never pay: none of its days falls while it is in force.",
  restTooShort: () => "This can never pay: a gap of an hour or less counts as a break within one shift.",
  tooFewHours: () => "This can never pay: it needs more hours than one shift can have in that time.",
  needsOvertime: () => "This can never pay on its own: add the overtime rule that pays the first hours.",
  tierNoHigher: () => "This can never add anything: the other overtime rules already pay as much.",
  floorBelowRate: () => "This adds nothing at your hourly rate, which is already that high.",
  oneWeekPeriod: () =>
    "This job is paid weekly, so these hours are counted over one week. For two, give the rule a cycle of 14 days under More options.",
  same: ({ other }) => `This is the same as ${named(other)}.`,
  paidTwice: ({ other }) => `This is the same as ${named(other)}, so it would be paid twice.`,
  covered: ({ other }) => `This can never add anything: ${named(other)} already covers it.`,
  bothPay: ({ other }) => `${named(other)} pays for the same thing, and both would be paid.`,
  sharedHours: ({ other, window }) =>
    `Both this and ${named(other)} are paid between ${formatClock(window.windowStart)} and ${formatClock(window.windowEnd)}.`,
  sharedDays: ({ other, days }) => `Both this and ${named(other)} are paid ${onDays(days)}.`,
  sharedEntries: ({ other }) =>
    `Time on call is paid by this or by ${named(other)}, whichever is more. To keep them apart, give each a tag under More options.`,
  lowersPay: ({ shorter, longer, span }) =>
    `${named(shorter)} pays less than ${named(longer)}, and its hours leave the ${span}'s count. That can lower the estimate.`,
};

/** A sentence for each of `ruleDoubts`. */
export const ruleWarnings = (doubts) => [...new Set(doubts.map((doubt) => WARNINGS[doubt.reason](doubt)))];
