import { DAY_MINUTES, dayOf, minuteOfClock, modulo, weekdayOfDay } from "../../utils/calendar";

export const DAY = 0;
export const WEEK = 1;
export const PERIOD = 2;
export const SPAN_NAMES = ["day", "week", "period"];

export const sameTag = (a, b) => a.trim().toLowerCase() === b.trim().toLowerCase();

export const hasTag = (shift, tag) => shift.tags?.some((own) => sameTag(own, tag)) ?? false;

/** A test of whether a day is on the rule's weekdays or dates; null when the rule names none. */
function dayFilter({ weekdays, dates }) {
  if (weekdays?.length) return (day) => weekdays.includes(weekdayOfDay(day));
  if (!dates?.length) return null;
  const days = new Set(dates.map(dayOf));
  return (day) => days.has(day);
}

function calendarDayMatcher(rule) {
  const isListed = dayFilter(rule);
  return (localMinute) => isListed?.(Math.floor(localMinute / DAY_MINUTES)) ?? false;
}

function windowMatcher(rule) {
  const opens = minuteOfClock(rule.windowStart);
  const length = modulo(minuteOfClock(rule.windowEnd) - opens, DAY_MINUTES) || DAY_MINUTES;
  const isListed = dayFilter(rule);
  return (localMinute) => {
    const openedOn = Math.floor((localMinute - opens) / DAY_MINUTES);
    const sinceOpening = localMinute - opens - openedOn * DAY_MINUTES;
    return sinceOpening < length && (isListed === null || isListed(openedOn));
  };
}

const overtime = (span, entry) => ({
  kind: "overtime",
  pays: ["multiplier", "extraPerHourMinor"],
  span,
  terms: ["thresholdHours"],
  options: [],
  holdsOn: () => null,
  ...entry,
});

const differential = ({ options = [], ...entry }) => ({
  kind: "differential",
  pays: ["multiplier", "extraPerHourMinor", "perShiftMinor"],
  options: [...options, "coverage", "minHours", "exclusive"],
  edges: () => [],
  ...entry,
});

const adjustment = (entry) => ({ kind: "adjustment", pays: [], options: [], ...entry });

/**
 * Every rule type. The engine, the validation and the rule editor all work from this table, and
 * `ruleWords.js` holds each type's wording.
 *
 * - `terms` are the fields that a rule must have, `options` those it may have, `pays` its ways to pay.
 * - `hours` bounds `thresholdHours`: whether 0 is allowed, and what it must stay below (for a
 *   period rule, the length of the job's period).
 * - Overtime: `span` is the count that it watches; `holdsOn` makes its test of a work day.
 * - Differentials: `matcher` makes its test of a local minute; `edges` are the clock times, besides
 *   midnight, at which that answer can change.
 */
export const RULE_TYPES = {
  dailyOT: overtime(DAY, {
    options: ["weekdays", "dates"],
    hours: { zero: true, below: 24 },
    holdsOn: dayFilter,
  }),
  weeklyOT: overtime(WEEK, { hours: { below: 168 } }),
  periodOT: overtime(PERIOD, { hours: {} }),
  consecutiveDayOT: overtime(DAY, {
    terms: ["dayNumber", "thresholdHours"],
    options: ["acrossWeeks"],
    hours: { zero: true, below: 24 },
    holdsOn: (rule) => (day, counts) => counts.daysInARow(day, rule.acrossWeeks) >= rule.dayNumber,
  }),
  timeDiff: differential({
    terms: ["windowStart", "windowEnd"],
    options: ["weekdays"],
    matcher: windowMatcher,
    edges: (rule) => [rule.windowStart, rule.windowEnd],
  }),
  dayDiff: differential({ terms: ["weekdays"], matcher: calendarDayMatcher }),
  dateDiff: differential({ terms: ["dates"], matcher: calendarDayMatcher }),
  tagDiff: differential({ terms: ["tag"], matcher: (rule) => (_, shift) => hasTag(shift, rule.tag) }),
  minimumPay: adjustment({ terms: ["thresholdHours"], options: ["tag"], hours: { below: 24.01 } }),
  punchRounding: adjustment({ terms: ["minutes"], minuteSteps: [5, 6, 10, 15, 30] }),
  autoBreak: adjustment({ terms: ["thresholdHours", "minutes"], hours: { zero: true, below: 24 } }),
};

export const kindOf = (rule) => RULE_TYPES[rule.type].kind;

export function isInForce(rule, date) {
  return rule.enabled !== false && (rule.from ?? date) <= date && date <= (rule.to ?? date);
}
