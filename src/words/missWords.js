// Why a rule that nearly applied to a shift did not.

import { formatNumber } from "../utils/numbers";
import { ruleName } from "./ruleWords";
import { hoursTerm } from "./workings";

/** "11 h 10 min" */
export function lengthInWords(seconds) {
  const [hours, minutes] = [Math.floor(seconds / 3600), (seconds % 3600) / 60];
  const parts = [
    hours > 0 && `${hours} h`,
    (minutes > 0 || hours === 0) && `${formatNumber(minutes, 1)} min`,
  ];
  return parts.filter(Boolean).join(" ");
}

const REASONS = {
  minHours: ({ rule }, length) => `it matches ${length} of the shift, and needs ${hoursTerm(rule.minHours)}`,
  majority: (_, length) => `it matches ${length} of the shift, which is no more than half`,
  start: () => "the shift does not start within it",
  oncePerDay: () => "an earlier shift of this date has earned it",
  outbid: ({ by }) => `“${ruleName(by)}” pays at least as much`,
  margin: ({ rule }, length) =>
    `the day is ${length} over ${hoursTerm(rule.thresholdHours)}, and it needs more than ${rule.marginMinutes} min`,
  rested: ({ rule }, length) =>
    `the shift came after ${length} of rest, and it needs less than ${hoursTerm(rule.thresholdHours)}`,
  sameDate: (_, length) => `the ${length} of rest came between two shifts of one date`,
  shortGap: (_, length) => `the gap before this shift was ${length}, and it needs more than 1 h`,
  longGap: (_, length) => `the gap before this shift was ${length}, and it needs less than 10 h`,
  spread: ({ rule }, length) =>
    `the day spans ${length} from its first start, and it needs more than ${hoursTerm(rule.thresholdHours)}`,
  mealInTime: ({ rule }, length) =>
    `the longest stretch without a break was ${length}, and it needs more than ${hoursTerm(rule.thresholdHours)}`,
  untimedBreak: (_, length) =>
    `the break of ${length} has no time entered, so it can't be told whether it came late`,
};

export const notPaid = (rule, reason) => `“${ruleName(rule)}” is not paid: ${reason}.`;

export const missNote = (miss) =>
  notPaid(miss.rule, REASONS[miss.reason](miss, lengthInWords(miss.seconds ?? 0)));
