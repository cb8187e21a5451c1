// How each single term of a rule is asked for: the control (`as`) and its props.

import { RULE_TYPES } from "../../pay/rules/ruleTypes";
import { formatNumber, ordinal } from "../../utils/numbers";
import { RULE_KINDS } from "../../words/ruleKinds";
import AmountField from "../forms/AmountField";
import Chips from "../forms/Chips";
import HoursField from "../forms/HoursField";
import RateField from "../forms/RateField";
import Toggle from "../forms/Toggle";
import { WEEKDAY_OPTIONS } from "../forms/weekdayOptions";
import WhenField from "../forms/WhenField";

const choices = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

const toggle = (label, hint) => () => ({ as: Toggle, label, hint });
const rate = (label, hint) => (_, currency) => ({ as: RateField, label, hint, currency });
const percentage = (label, hint) => () => ({ label, hint, suffix: "%", inputMode: "decimal" });
const minutes = (label, hint) => ({ label, hint, suffix: "min", inputMode: "numeric" });
const rounding = (label) => () => ({
  as: Chips,
  label,
  options: choices({ nearest: "Nearest", up: "Up", down: "Down" }),
});

const WEEKDAY_CHIPS = WEEKDAY_OPTIONS.map(({ value, label }) => ({
  value,
  name: label,
  label: label.slice(0, 3),
}));

const HOURS_HINTS = {
  dailyOT: "0 means from the first hour.",
  consecutiveDayOT: "0 means from the first hour.",
  restDiff: "With 10, work within 10 hours of the last shift's end pays more.",
  mealDiff: "Give each break its time on the shift, so that this can be told.",
};

const TAGS = {
  tagDiff: { label: "Tag", hint: "You then tick this tag on the shifts that earn it." },
  roleRate: { label: "Role", hint: "You then pick this role on the shifts worked in it." },
  standbyPay: {
    label: "Only on-call time tagged",
    hint: "For a second kind of on call, such as Second call.",
  },
};

/** Which day decides, where a rule goes by weekdays or dates. */
export function dayHint(type) {
  if (type === "timeDiff") return "Friday covers hours that run from Friday night into Saturday.";
  if (RULE_TYPES[type].kind !== "overtime") return "From midnight to midnight.";
  return "It goes by the work day: the day a shift starts, unless the job's days start at a set time.";
}

/** Each takes the rule's type, the job's currency, and whether the rule counts over a cycle. */
export const TERM_LOOKS = {
  thresholdHours: (type, _, hasCycle) => ({
    as: HoursField,
    label: hasCycle ? "After hours in a cycle" : RULE_KINDS[type].hours,
    hint: HOURS_HINTS[type],
  }),
  marginMinutes: () =>
    minutes(
      "Grace time",
      "With 15, a day that runs 10 minutes over has no overtime, and one that runs 20 over has 20.",
    ),
  dayNumber: () => ({
    as: Chips,
    label: "From which day",
    options: [2, 3, 4, 5, 6, 7].map((value) => ({ value, label: ordinal(value) })),
  }),
  acrossWeeks: toggle("Count across weeks", "A run from Thursday to Wednesday is seven days."),
  anyOrder: toggle("The days need not be in a row", "Any days worked in one week count."),
  cycleDays: () => ({
    label: "Count over a cycle of",
    suffix: "days",
    inputMode: "numeric",
    hint: "Leave it empty to count over each pay period.",
  }),
  cycleStart: () => ({
    as: WhenField,
    optional: true,
    label: "First day of a cycle",
    hint: "Any one cycle, past or future.",
  }),
  weekdays: (type) => ({
    as: Chips,
    multiple: true,
    label: type === "timeDiff" ? "Only on these days" : "On these days",
    hint: dayHint(type),
    options: WEEKDAY_CHIPS,
  }),
  tag: (type) =>
    TAGS[type] ?? { label: "Only shifts tagged", hint: "You then tick this tag on the shifts that earn it." },
  unit: () => ({
    label: "Paid for each",
    autoCapitalize: "none",
    hint: "Mile, km, piece or visit, say. You then enter how many on a shift.",
  }),
  minutes: (type) => {
    const steps = RULE_TYPES[type].minuteSteps?.map((step) => ({
      value: String(step),
      label: `${step} min`,
    }));
    if (steps) return { as: Chips, label: "Round in steps of", options: steps };
    return minutes(type === "mealDiff" ? "Shortest break that counts" : "Break length");
  },
  startMode: rounding("Start times round"),
  endMode: rounding("End times round"),
  mode: rounding("Paid time rounds"),
  gradual: toggle(
    "Never pay less than a shorter shift",
    "With 30 minutes over 6 hours, a shift of 6:10 is paid as 6:00, not 5:40.",
  ),
  overnightOnly: toggle(
    "Only from one day to the next",
    "A gap between two shifts on one day is not short rest.",
  ),
  perDay: toggle("For the whole day", "Its shifts are added up, and the last one is topped up."),
  coverage: () => ({
    as: Chips,
    label: "When only part of a shift qualifies",
    options: choices({
      minutes: "Pay for that part",
      majority: "Pay it all if most qualifies",
      start: "Pay it all if its start qualifies",
    }),
  }),
  minHours: () => ({
    as: HoursField,
    label: "Only with at least",
    hint: "With 4, a shift with 3 qualifying hours gets nothing.",
  }),
  exclusive: toggle("Pay only the highest extra", "Sunday at ×2 and overtime at ×1.5 pay ×2, not ×2.5."),
  notOnOvertime: toggle("Not on overtime hours", "Those hours get their overtime pay alone."),
  oncePerDay: toggle("At most once a day", "Only the day's first shift that earns it is paid it."),
  outsideAverage: (type) => ({
    as: Toggle,
    label: type === "unitPay" ? "It repays an expense" : "Keep it out of the overtime rate",
    hint: "It is left out where overtime is figured on an average rate, or on the rate with extras.",
  }),
  lessPayAboveMinor: rate(
    "Reduced by pay above",
    "Optional. What the day earns above this hourly rate comes off the extra.",
  ),
  extraPerHourMinor: rate("Extra per hour"),
  extraShare: percentage("Extra on your rate", "10 adds a tenth of your hourly rate."),
  multiplier: (type) => ({
    label: "Multiplier",
    prefix: "×",
    inputMode: "decimal",
    hint:
      type === "minimumPay"
        ? `For the time topped up. Leave it empty for your usual rate; ${formatNumber(1.5)} is time and a half.`
        : `${formatNumber(1.5)} is time and a half; 2 is double time.`,
  }),
  perShiftMinor: (type, currency) => ({
    as: AmountField,
    label: type === "standbyPay" ? "Amount each time" : "Extra per shift",
    currency,
  }),
  perShiftHours: () => ({
    as: HoursField,
    label: "Extra hours of pay",
    hint: "Paid at the shift's hourly rate.",
  }),
  perHourMinor: rate("Pay per hour", "Hours that you are called in to work are paid as a shift instead."),
  shareOfRate: percentage("Share of your rate", "25 pays a quarter of your hourly rate."),
  perUnitMinor: (_, currency) => ({ as: AmountField, label: "Amount for each", currency }),
  rateMinor: (type, currency) => ({
    as: RateField,
    label: type === "roleRate" ? "Rate for this role" : "Minimum hourly rate",
    currency,
  }),
  percent: percentage(
    "Percentage",
    "Of regular, overtime and differential pay. Tips, bonuses and leave are left out.",
  ),
  name: () => ({ label: "Rule name", hint: "Labels its line in the breakdown: “Nights”, say." }),
  to: (type) => ({
    as: WhenField,
    optional: true,
    label: "Last day in force",
    hint:
      type === "percentPay"
        ? "It runs to the end of the pay period that has this day."
        : "The end of a holiday-season premium, say.",
  }),
};
