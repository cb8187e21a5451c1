import { secondsOf } from "../../utils/hours";
import { dayFilter } from "../rules/listedDays";
import { RULE_TYPES, fitsTag } from "../rules/ruleTypes";
import { compare, extraOf } from "./fraction";

/** The counts that an overtime rule can watch. */
export const COUNT_NAMES = ["day", "rolling", "week", "period", "cycle", "tier"];
export const [OF_DAY, OF_RUN, OF_WEEK, OF_PERIOD, OF_CYCLE, OF_OVERTIME] = COUNT_NAMES.keys();

const WATCHED = { rollingOT: OF_RUN, weeklyOT: OF_WEEK, periodOT: OF_PERIOD, tierOT: OF_OVERTIME };

export const countWatchedBy = (rule) =>
  rule.type === "periodOT" && rule.cycleDays ? OF_CYCLE : (WATCHED[rule.type] ?? OF_DAY);

export const cycleKeyOf = (rule) => `${rule.cycleDays} ${rule.cycleStart}`;

/** A test of whether a work day is one on which the rule can pay; null when every day is. */
function workDayTest(rule) {
  const isListed = dayFilter(rule);
  if (rule.type !== "consecutiveDayOT") return isListed;
  const { dayNumber, acrossWeeks, anyOrder } = rule;
  const isLateEnough = anyOrder
    ? (day, counts) => counts.daysWorkedInWeek(day) >= dayNumber
    : (day, counts) => counts.isInARow(day, dayNumber, acrossWeeks);
  return isListed === null ? isLateEnough : (day, counts) => isListed(day) && isLateEnough(day, counts);
}

/** The overtime rules, best first on the rate `rankedOn`. Sorting is stable, so ties keep the user's order. */
export const rankOvertime = (rules, rankedOn) =>
  rules
    .map((rule) => ({
      rule,
      span: RULE_TYPES[rule.type].span,
      count: countWatchedBy(rule),
      cycleKey: cycleKeyOf(rule),
      threshold: secondsOf(rule.thresholdHours ?? 0),
      margin: rule.type === "dailyOT" ? (rule.marginMinutes ?? 0) * 60 : 0,
      holdsOn: workDayTest(rule),
      extra: extraOf(rule, rankedOn),
      quotes: new Map(),
    }))
    .sort((a, b) => compare(b.extra, a.extra) || a.span - b.span);

/** Those of a shift's overtime rules that its tags allow. */
export const overtimeFitting = ({ terms, shift }, rules) =>
  terms.hasTaggedOvertime ? rules.filter(({ rule }) => fitsTag(rule, shift)) : rules;
