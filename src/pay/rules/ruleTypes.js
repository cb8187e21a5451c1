export const DAY = 0;
export const WEEK = 1;
export const PERIOD = 2;
export const SPAN_NAMES = ["day", "week", "period"];

export const sameTag = (a, b) => a.trim().toLowerCase() === b.trim().toLowerCase();

export const hasTag = (shift, tag) => shift.tags?.some((own) => sameTag(own, tag)) ?? false;

/** Whether a rule that may name a tag applies to this shift. */
export const fitsTag = (rule, shift) => !rule.tag || hasTag(shift, rule.tag);

export const isWorked = ({ kind }) => kind !== "leave" && kind !== "standby";

const DAYS = ["weekdays", "dates", "yearly"];
const WITHIN_A_DAY = { zero: true, below: 24 };
const UP_TO_A_DAY = { below: 24.01 };

export const ROUNDING_MODES = ["nearest", "up", "down"];

const overtime = (span, { options = [], ...entry }) => ({
  kind: "overtime",
  pays: ["multiplier", "extraPerHourMinor"],
  span,
  terms: ["thresholdHours"],
  options: [...options, ...DAYS, "tag"],
  ...entry,
});

const DIFFERENTIAL_OPTIONS = [
  "coverage",
  "minHours",
  "exclusive",
  "notOnOvertime",
  "oncePerDay",
  "lessPayAboveMinor",
  "outsideAverage",
];

const differential = ({ options = [], without, ...entry }) => ({
  kind: "differential",
  pays: ["multiplier", "extraPerHourMinor", "perShiftMinor", "perShiftHours"],
  options: [...options, ...DIFFERENTIAL_OPTIONS.filter((option) => option !== without)],
  ...entry,
});

const adjustment = (entry) => ({ kind: "adjustment", pays: [], options: [], ...entry });

const other = (entry) => ({ kind: "other", terms: [], pays: [], options: [], ...entry });

/**
 * Every rule type. The engine, the validation and the rule editor all work from this table.
 *
 * - `terms` are the fields that a rule must have (`yearly` does for `dates`), `options` those it may
 *   have, and `pays` its ways to pay, of which it has exactly one.
 * - `hours` bounds `thresholdHours`: whether 0 is allowed, and what it must stay below (for a
 *   period rule, the length of its cycle or the job's period).
 * - `minuteSteps` are the values that `minutes` can take, where it is not any whole number.
 * - Overtime: `span` is the count that it watches.
 */
export const RULE_TYPES = {
  dailyOT: overtime(DAY, { options: ["marginMinutes"], hours: WITHIN_A_DAY }),
  weeklyOT: overtime(WEEK, { hours: { below: 168 } }),
  periodOT: overtime(PERIOD, { options: ["cycleDays", "cycleStart"], hours: {} }),
  consecutiveDayOT: overtime(DAY, {
    terms: ["dayNumber", "thresholdHours"],
    options: ["acrossWeeks", "anyOrder"],
    hours: WITHIN_A_DAY,
  }),
  rollingOT: overtime(DAY, { hours: { below: 24 } }),
  tierOT: overtime(DAY, { hours: { below: 24 } }),

  timeDiff: differential({
    terms: ["windowStart", "windowEnd"],
    options: ["weekdays"],
  }),
  dayDiff: differential({ terms: ["weekdays"] }),
  dateDiff: differential({ terms: ["dates"], options: ["yearly"] }),
  tagDiff: differential({ terms: ["tag"] }),
  restDiff: differential({ terms: ["thresholdHours"], options: ["overnightOnly"], hours: { below: 168 } }),
  splitDiff: differential({ terms: [] }),
  spreadDiff: differential({ terms: ["thresholdHours"], hours: UP_TO_A_DAY }),
  mealDiff: differential({ terms: ["thresholdHours", "minutes"], without: "coverage", hours: { below: 24 } }),

  minimumPay: adjustment({
    terms: ["thresholdHours"],
    options: ["tag", "perDay", "multiplier"],
    hours: UP_TO_A_DAY,
  }),
  punchRounding: adjustment({
    terms: ["minutes"],
    options: ["startMode", "endMode"],
    minuteSteps: [5, 6, 10, 15, 30],
  }),
  lengthRounding: adjustment({ terms: ["minutes"], options: ["mode"], minuteSteps: [5, 6, 10, 15, 30, 60] }),
  autoBreak: adjustment({ terms: ["thresholdHours", "minutes"], options: ["gradual"], hours: WITHIN_A_DAY }),

  roleRate: other({ terms: ["tag", "rateMinor"] }),
  standbyPay: other({ pays: ["perHourMinor", "shareOfRate", "perShiftMinor"], options: ["tag", ...DAYS] }),
  unitPay: other({ terms: ["unit", "perUnitMinor"], options: ["outsideAverage"] }),
  wageFloor: other({ terms: ["rateMinor"] }),
  percentPay: other({ terms: ["percent"] }),
};

export const kindOf = (rule) => RULE_TYPES[rule.type].kind;

export function isInForce(rule, date) {
  return rule.enabled !== false && (rule.from ?? date) <= date && date <= (rule.to ?? date);
}
