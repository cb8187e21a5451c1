import { formatClock, formatDate, formatWeekdays } from "../utils/dates";
import { formatMoney, formatRate } from "../utils/money";
import { hasDates } from "./ruleDays";
import { formatNumber, listInWords, ordinal, plural } from "../utils/numbers";
import { compare, extraOf, fraction, plus, toNumber } from "../pay/engine/fraction";
import { kindOf } from "../pay/rules/ruleTypes";
import { isSet } from "../records/validation";

const MOST_DATES_SPELLED = 3;

const capitalized = (words) => words[0].toUpperCase() + words.slice(1);

const hours = (rule) => `${rule.thresholdHours} h`;

const windowOf = (rule) => `${formatClock(rule.windowStart)}–${formatClock(rule.windowEnd)}`;

function onDays({ weekdays, dates }) {
  if (isSet(weekdays)) return `on ${formatWeekdays(weekdays)}`;
  if (!isSet(dates)) return "";
  return `on ${dates.length > MOST_DATES_SPELLED ? plural(dates.length, "date") : listInWords(dates.map(formatDate))}`;
}

const nthDay = (rule) => `${ordinal(rule.dayNumber)} day in a row`;

const afterHours = (rule) => (rule.thresholdHours ? `after ${hours(rule)}` : "for every hour");

/**
 * For each rule type: its `title` and `example` in the editor, the `name` of its lines, `when` it
 * applies, and for overtime the `reason` that a stretch of a shift is paid by it.
 */
export const RULE_WORDS = {
  dailyOT: {
    title: "Daily overtime",
    example: "More pay past some hours in one day",
    hoursLabel: "After hours in a day",
    name: (rule) =>
      rule.thresholdHours ? `Over ${hours(rule)} a day` : `All hours ${onDays(rule) || "of the day"}`,
    when: (rule) => `${afterHours(rule)} ${onDays(rule) || "in a day"}`,
    reason: (rule) => (rule.thresholdHours ? `past ${hours(rule)} that day` : "every hour of that day"),
  },
  weeklyOT: {
    title: "Weekly overtime",
    example: "More pay past some hours in one week",
    hoursLabel: "After hours in a week",
    name: (rule) => `Over ${hours(rule)} a week`,
    when: (rule) => `after ${hours(rule)} in a week`,
    reason: (rule) => `past ${hours(rule)} that week`,
  },
  periodOT: {
    title: "Pay period overtime",
    example: "More pay past some hours in one pay period",
    hoursLabel: "After hours in a pay period",
    name: (rule) => `Over ${hours(rule)} a period`,
    when: (rule) => `after ${hours(rule)} in a pay period`,
    reason: (rule) => `past ${hours(rule)} that pay period`,
  },
  consecutiveDayOT: {
    title: "Days in a row",
    example: "More pay after several days without a day off",
    hoursLabel: "After hours on that day",
    name: (rule) => `${nthDay(rule)}${rule.thresholdHours ? `, over ${hours(rule)}` : ""}`,
    when: (rule) => `${afterHours(rule)} from the ${nthDay(rule)}${rule.acrossWeeks ? "" : " within a week"}`,
    reason: (rule) => `${rule.thresholdHours ? `past ${hours(rule)}, ` : ""}at least the ${nthDay(rule)}`,
  },
  timeDiff: {
    title: "Time of day differential",
    example: "Extra pay between two clock times",
    name: (rule) => `${windowOf(rule)} differential`,
    when: (rule) => `for ${windowOf(rule)}${isSet(rule.weekdays) ? ` starting ${onDays(rule)}` : ""}`,
  },
  dayDiff: {
    title: "Weekday differential",
    example: "Extra pay on some days of the week",
    name: (rule) => `${formatWeekdays(rule.weekdays)} differential`,
    when: onDays,
  },
  dateDiff: {
    title: "Date differential",
    example: "Extra pay on dates that you pick",
    name: () => "Date differential",
    when: onDays,
  },
  tagDiff: {
    title: "Role differential",
    example: "Extra pay on shifts that you tag",
    name: (rule) => `${rule.tag} pay`,
    when: (rule) => `on shifts tagged “${rule.tag}”`,
  },
  minimumPay: {
    title: "Minimum pay for a shift",
    example: "A short shift is topped up",
    hoursLabel: "Paid for at least (hours)",
    name: (rule) => `${hours(rule)} minimum`,
    when: (rule) =>
      `a shift${rule.tag ? ` tagged “${rule.tag}”` : ""} shorter than ${hours(rule)} is paid as ${hours(rule)}`,
  },
  punchRounding: {
    title: "Punch rounding",
    example: "Start and end times move to the nearest step",
    name: (rule) => `${rule.minutes}-minute rounding`,
    when: (rule) => `start and end times round to the nearest ${rule.minutes} minutes`,
  },
  autoBreak: {
    title: "Automatic break",
    example: "An unpaid break comes off longer shifts",
    hoursLabel: "On shifts longer than (hours)",
    name: (rule) => `${rule.minutes}-minute automatic break`,
    when: (rule) =>
      `a shift longer than ${hours(rule)} has an unpaid break of at least ${rule.minutes} minutes`,
  },
};


export const overtimeReason = (rule) => RULE_WORDS[rule.type].reason(rule);

const HIGHER_BASES = {
  withDifferentials: "Differentials on those hours raise it.",
  weekAverage: "The extra follows the week's average rate.",
  periodAverage: "The extra follows the period's average rate.",
};

function overtimePay(rule, job, rate) {
  const minimum = fraction(job.overtimeMinRateMinor ?? 0);
  const total = plus(rate, extraOf(rule, compare(minimum, rate) > 0 ? minimum : rate));
  const [paid, usual] = [total, rate].map((value) => formatRate(toNumber(value), job.currency));
  return [`${paid} instead of ${usual}.`, rule.multiplier != null && HIGHER_BASES[job.overtimeBase]];
}

const COVERAGES = {
  majority: "Covers the whole shift when more than half of it matches, otherwise none.",
  start: "Covers the whole shift when its start matches, otherwise none.",
};

function differentialPay(rule, job, rate) {
  const pay =
    rule.perShiftMinor == null
      ? `${formatRate(toNumber(extraOf(rule, rate)), job.currency)} on top of ${formatRate(toNumber(rate), job.currency)}.`
      : `${formatMoney(rule.perShiftMinor, job.currency)} extra for each shift.`;
  return [
    pay,
    COVERAGES[rule.coverage],
    rule.minHours > 0 && `Needs ${rule.minHours} matching hours in the shift.`,
    rule.exclusive && "Competes with overtime and other competing differentials: the highest is paid.",
  ];
}

function ruleDates({ from, to }) {
  if (from && to) return `From ${formatDate(from)} to ${formatDate(to)}.`;
  if (from) return `From ${formatDate(from)}.`;
  return to ? `Until ${formatDate(to)}.` : null;
}

/** "After 40 h in a week, $30.00/h instead of $20.00/h." */
export function ruleSentence(rule, job, rateMinor) {
  const when = capitalized(RULE_WORDS[rule.type].when(rule));
  const describePay = { overtime: overtimePay, differential: differentialPay }[kindOf(rule)];
  const [pay, ...notes] = describePay?.(rule, job, fraction(rateMinor)) ?? [];
  return [pay ? `${when}, ${pay}` : `${when}.`, ...notes, ruleDates(rule)].filter(Boolean).join(" ");
}

export const hoursOf = ({ thresholdHours }) => `${formatNumber(thresholdHours)} h`;

/** A share of 0.125 as "12.5%". */
export const asPercent = (share) => `${formatNumber(Number((share * 100).toFixed(4)))}%`;

export const nthDayOf = ({ dayNumber, anyOrder }) =>
  `${ordinal(dayNumber)} day ${anyOrder ? "worked" : "in a row"}`;

function limitOf(rule) {
  if (isSet(rule.weekdays)) return formatWeekdays(rule.weekdays);
  return hasDates(rule) ? "holidays" : null;
}

/** Two rules can differ only in their days or tag, so the name has to carry those. */
const limited = (name) => (rule) => [name(rule), limitOf(rule), rule.tag].filter(Boolean).join(", ");

const NAMES = {
  dailyOT: (rule) =>
    rule.thresholdHours
      ? limited(() => `Over ${hoursOf(rule)} a day`)(rule)
      : limited(() => "Whole shifts as overtime")(rule),
  weeklyOT: limited((rule) => `Over ${hoursOf(rule)} a week`),
  periodOT: limited(
    (rule) => `Over ${hoursOf(rule)} ${rule.cycleDays ? `in ${rule.cycleDays} days` : "a period"}`,
  ),
  consecutiveDayOT: limited(
    (rule) => `${nthDayOf(rule)}${rule.thresholdHours ? `, over ${hoursOf(rule)}` : ""}`,
  ),
  rollingOT: limited((rule) => `Over ${hoursOf(rule)} in 24`),
  tierOT: limited((rule) => `After ${hoursOf(rule)} of overtime`),
  timeDiff: (rule) => `${formatClock(rule.windowStart)}–${formatClock(rule.windowEnd)} differential`,
  dayDiff: ({ weekdays }) => `${weekdays.length === 7 ? "Every day" : formatWeekdays(weekdays)} differential`,
  dateDiff: () => "Date differential",
  tagDiff: ({ tag }) => `${tag} pay`,
  restDiff: (rule) => `Under ${hoursOf(rule)} of rest`,
  splitDiff: () => "Split shift",
  spreadDiff: (rule) => `Day spread over ${hoursOf(rule)}`,
  mealDiff: (rule) => `No break within ${hoursOf(rule)}`,
  minimumPay: (rule) => `${hoursOf(rule)} minimum${rule.perDay ? " a day" : ""}`,
  punchRounding: ({ minutes }) => `${minutes}-minute rounding`,
  lengthRounding: ({ minutes }) => `${minutes}-minute rounding of paid time`,
  autoBreak: ({ minutes }) => `${minutes}-minute automatic break`,
  roleRate: ({ tag }) => `${tag} rate`,
  standbyPay: limited(() => "On call"),
  unitPay: ({ unit }) => `Pay per ${unit}`,
  wageFloor: () => "Top-up to a minimum rate",
  percentPay: ({ percent }) => `${formatNumber(percent)}% on top of pay`,
};

/** The label of a rule and of its lines. */
export const ruleName = (rule) => rule.name || NAMES[rule.type](rule);
