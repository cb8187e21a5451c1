import { compare, extraOf, fraction, plus, toNumber } from "../pay/engine/fraction";
import { kindOf } from "../pay/rules/ruleTypes";
import { isSet } from "../records/validation";
import { formatClock, formatDate } from "../utils/dates";
import { formatMoney, formatRate } from "../utils/money";
import { formatNumber } from "../utils/numbers";
import { onDays } from "./ruleDays";
import { asPercent, hoursOf, nthDay } from "./ruleWords";

const clauses = (...parts) => parts.filter(Boolean).join(", ");
const words = (...parts) => parts.filter(Boolean).join(" ");

const tagged = ({ tag }) => (tag ? `tagged “${tag}”` : "");

const hoursPast = ({ thresholdHours }) => `Hours past ${formatNumber(thresholdHours)}`;

const OVERTIME_HOURS = {
  dailyOT: (rule) => (rule.thresholdHours ? `${hoursPast(rule)} in a day` : "All hours"),
  weeklyOT: (rule) => `${hoursPast(rule)} in a week`,
  periodOT: (rule) =>
    rule.cycleDays
      ? `${hoursPast(rule)} in each ${rule.cycleDays} days counted from ${formatDate(rule.cycleStart)}`
      : `${hoursPast(rule)} in a pay period`,
  consecutiveDayOT: (rule) =>
    words(
      rule.thresholdHours ? `${hoursPast(rule)} a day` : "All hours",
      `from the ${nthDay(rule)}`,
      !rule.acrossWeeks && "within a week",
    ),
  rollingOT: (rule) => `${hoursPast(rule)} within 24 hours of starting work`,
  tierOT: (rule) => `Overtime hours past the first ${formatNumber(rule.thresholdHours)} in a day`,
};

/** Overtime goes by the work day, which is the day a shift starts unless the job cuts its days at a clock time. */
function overtimeLimits(rule, job) {
  const days = onDays(rule);
  if (!days) return rule.tag ? `on a shift ${tagged(rule)}` : "";
  if (!job.dayStartsAt) return words("on a shift", tagged(rule), "that starts", days);
  return words(rule.tag && `on a shift ${tagged(rule)}`, "in a work day that begins", days);
}

const HIGHER_BASES = {
  withDifferentials: "or more where other extras raise it",
  weekAverage: "with the extra following the week's average rate",
  periodAverage: "with the extra following the period's average rate",
};

function overtime(rule, { job, rate, perHour }) {
  const minimum = fraction(job.overtimeMinRateMinor ?? 0);
  const total = plus(rate, extraOf(rule, compare(minimum, rate) > 0 ? minimum : rate));
  return clauses(
    words(
      OVERTIME_HOURS[rule.type](rule),
      overtimeLimits(rule, job),
      `pay ${perHour(total)} instead of ${perHour(rate)}`,
    ),
    rule.marginMinutes > 0 && `once the day runs more than ${rule.marginMinutes} minutes over`,
    rule.multiplier != null && HIGHER_BASES[job.overtimeBase],
  );
}

const WHICH_HOURS = {
  timeDiff: (rule) =>
    words(
      `between ${formatClock(rule.windowStart)} and ${formatClock(rule.windowEnd)}`,
      isSet(rule.weekdays) && `(starting ${onDays(rule)})`,
    ),
  dayDiff: onDays,
  dateDiff: onDays,
  tagDiff: tagged,
  restDiff: (rule) =>
    `less than ${hoursOf(rule)} after ${rule.overnightOnly ? "an earlier day's" : "the last"} shift ends`,
  splitDiff: () => "after the gap in a split shift",
  spreadDiff: (rule) => `${hoursOf(rule)} or more after the day's first start`,
  mealDiff: (rule) => `past ${hoursOf(rule)} without a ${rule.minutes}-minute break`,
};

const COVERED_SHIFTS = {
  majority: "A shift with more than half its hours",
  start: "A shift whose first minute is",
};

const WHOLE_SHIFTS = {
  tagDiff: (rule) => `A shift ${tagged(rule)}`,
  restDiff: (rule) => `A shift that starts ${WHICH_HOURS.restDiff(rule)}`,
  splitDiff: () => "A split shift",
  spreadDiff: (rule) => `A shift that ends more than ${hoursOf(rule)} after the day's first start`,
  mealDiff: (rule) => `A shift that runs ${WHICH_HOURS.mealDiff(rule)}`,
};

function amountPerShift(rule, { job, rate, perHour }) {
  if (rule.perShiftMinor != null) return `${formatMoney(rule.perShiftMinor, job.currency)} extra`;
  return rule.perShiftHours != null && `an extra ${formatNumber(rule.perShiftHours)} h at ${perHour(rate)}`;
}

function differential(rule, terms) {
  const { rate, perHour } = terms;
  const which = WHICH_HOURS[rule.type](rule);
  const covered = COVERED_SHIFTS[rule.coverage] && `${COVERED_SHIFTS[rule.coverage]} ${which}`;
  const amount = amountPerShift(rule, terms);
  const hourly = `${perHour(extraOf(rule, rate))} on top of ${perHour(rate)}`;
  const shift = covered ?? WHOLE_SHIFTS[rule.type]?.(rule) ?? `A shift with time ${which}`;
  const byTheHour = covered
    ? `${covered} pays ${hourly} throughout`
    : `Hours ${rule.tag ? "" : "worked "}${which} pay ${hourly}`;
  return clauses(
    amount ? `${shift} pays ${amount}` : byTheHour,
    rule.minHours > 0 && `if the shift has at least ${formatNumber(rule.minHours)} h of such time`,
    rule.oncePerDay && "at most once a day",
    rule.lessPayAboveMinor && `less what that day earns above ${perHour(fraction(rule.lessPayAboveMinor))}`,
    rule.notOnOvertime && "except on overtime",
    rule.exclusive &&
      `with only the highest paid where it meets ${rule.notOnOvertime ? "" : "overtime or "}another such extra`,
    rule.outsideAverage && "without raising the overtime rate",
  );
}

const roundsTo = (mode, minutes) =>
  `${mode === "up" || mode === "down" ? `${mode} in steps of` : "to the nearest"} ${minutes} minutes`;

function standbyAmount(rule, { job, rate, perHour }) {
  if (rule.perShiftMinor != null) return `${formatMoney(rule.perShiftMinor, job.currency)} each time`;
  if (rule.perHourMinor != null) return perHour(fraction(rule.perHourMinor));
  const share = formatRate(toNumber(rate) * rule.shareOfRate, job.currency);
  return `${share}, which is ${asPercent(rule.shareOfRate)} of ${perHour(rate)}`;
}

const OTHERS = {
  minimumPay: (rule, { rate, perHour }) =>
    words(
      rule.perDay ? "A day with less than" : words("A shift", tagged(rule), "shorter than"),
      `${hoursOf(rule)} is topped up to ${hoursOf(rule)}`,
      `at ${perHour(rule.multiplier == null ? rate : plus(rate, extraOf(rule, rate)))}`,
    ),
  punchRounding: ({ minutes, startMode, endMode }) =>
    (startMode ?? "nearest") === (endMode ?? "nearest")
      ? `Start and end times round ${roundsTo(startMode, minutes)}`
      : `Start times round ${roundsTo(startMode, minutes)} and end times ${roundsTo(endMode, minutes)}`,
  lengthRounding: ({ minutes, mode }) => `A shift's paid time rounds ${roundsTo(mode, minutes)}`,
  autoBreak: (rule) =>
    clauses(
      `A shift longer than ${hoursOf(rule)} has an unpaid break of at least ${rule.minutes} minutes`,
      rule.gradual && `or just enough to leave ${hoursOf(rule)} paid`,
    ),
  roleRate: (rule, { rate, perHour }) =>
    `Shifts worked as “${rule.tag}” pay ${perHour(fraction(rule.rateMinor))} instead of ${perHour(rate)}`,
  standbyPay: (rule, terms) =>
    words(
      "Time on call",
      tagged(rule),
      onDays(rule) && rule.perShiftMinor != null && "that starts",
      onDays(rule),
      `pays ${standbyAmount(rule, terms)}`,
    ),
  unitPay: (rule, { job }) =>
    clauses(
      `Each ${rule.unit} pays ${formatMoney(rule.perUnitMinor, job.currency, 2)}`,
      rule.outsideAverage && "as an expense that does not raise the overtime rate",
    ),
  wageFloor: (rule, { perHour }) =>
    `A week whose wages, tips and piece pay come to less than ${perHour(fraction(rule.rateMinor))} is topped up to that`,
  percentPay: ({ percent }) =>
    `Each pay period adds ${formatNumber(percent)}% of its regular, overtime and differential pay`,
};

/** "Hours past 40 in a week pay $30.00/h instead of $20.00/h." */
export function ruleSentence(rule, job, rateMinor) {
  const perHour = (amount) => formatRate(toNumber(amount), job.currency);
  const describe = { overtime, differential }[kindOf(rule)] ?? OTHERS[rule.type];
  return `${describe(rule, { job, rate: fraction(rateMinor), perHour })}.`;
}
