import { isSet } from "../records/validation";
import { formatClock, formatWeekdays } from "../utils/dates";
import { formatNumber, ordinal } from "../utils/numbers";
import { hasDates } from "./ruleDays";

export const hoursOf = ({ thresholdHours }) => `${formatNumber(thresholdHours)} h`;

/** A share of 0.125 as "12.5%". */
export const asPercent = (share) => `${formatNumber(Number((share * 100).toFixed(4)))}%`;

export const nthDay = ({ dayNumber, anyOrder }) =>
  `${ordinal(dayNumber)} day ${anyOrder ? "worked" : "in a row"}`;

function limitOf(rule) {
  if (isSet(rule.weekdays)) return formatWeekdays(rule.weekdays);
  return hasDates(rule) ? "holidays" : null;
}

/** Two rules can differ only in their days or tag, so the name has to carry those. */
const limited = (name) => (rule) => [name(rule), limitOf(rule), rule.tag].filter(Boolean).join(", ");

const NAMES = {
  dailyOT: limited((rule) =>
    rule.thresholdHours ? `Over ${hoursOf(rule)} a day` : "Overtime from the start",
  ),
  weeklyOT: limited((rule) => `Over ${hoursOf(rule)} a week`),
  periodOT: limited(
    (rule) => `Over ${hoursOf(rule)} ${rule.cycleDays ? `in ${rule.cycleDays} days` : "a period"}`,
  ),
  consecutiveDayOT: limited(
    (rule) => `${nthDay(rule)}${rule.thresholdHours ? `, over ${hoursOf(rule)}` : ""}`,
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
