// An explanation states arithmetic. It never says who is wrong, or what is owed.

import { inHundredths } from "../paystub/check/stubSide";
import { formatDay, weekdayName } from "../utils/dates";
import { formatMoney, formatMoneyChange, formatRate } from "../utils/money";
import { hoursChange, hoursText } from "./comparisonWords";
import { ruleName } from "./ruleWords";
import { capitalised } from "./stubWords";

const MOST_DAYS_NAMED = 3;

const BASE_NAMES = {
  base: "the base rate",
  withDifferentials: "the rate with differentials",
  weekAverage: "the week's average rate",
  periodAverage: "the period's average rate",
};

const anyOf = (items) =>
  items.length > 1 ? `${items.slice(0, -1).join(", ")} or ${items.at(-1)}` : items[0];

const ENTRY_NAMES = { leave: "the leave on", standby: "the on-call time of" };

/** "Sat, Dec 19", or "any one of 5 shifts" where that many fit equally. */
function oneShiftOf(shifts, nameOf = ({ periodDate }) => formatDay(periodDate)) {
  if (shifts.length > MOST_DAYS_NAMED) return `any one of ${shifts.length} shifts`;
  const names = [...new Set(shifts.map(nameOf))];
  return names.length > 1 ? `either ${names.join(" or ")}` : names[0];
}

const entryName = ({ kind, periodDate }) =>
  [ENTRY_NAMES[kind], formatDay(periodDate)].filter(Boolean).join(" ");

const PHRASES = {
  shiftMissing: ({ shifts }) => `without ${oneShiftOf(shifts, entryName)}`,
  breakTaken: ({ minutes, all, shifts }) =>
    `with ${minutes} minutes taken off ${all ? "each shift that had no break" : oneShiftOf(shifts)}`,
  punchesRounded: ({ minutes }) => `with start and end times rounded to ${minutes} minutes`,
  cutAtMidnight: () => "with shifts split at midnight where the period starts and ends",
  overtimeStraight: () => "with all overtime paid as regular time",
  overtimePerPeriod: () => "with weekly overtime counted over the whole period",
  weekStart: ({ weekdays }) => `with the week counted from ${anyOf(weekdays.map((day) => weekdayName(day)))}`,
  overtimeBase: ({ base }) => `with overtime figured on ${BASE_NAMES[base]}`,
  ruleMissing: ({ rule }) => `without the rule “${ruleName(rule)}”`,
  oldRate: ({ rateMinor }, currency) =>
    `at ${formatRate(rateMinor, currency)}, the rate before the latest raise`,
  otherRate: ({ rateMinor }, currency) => `at the ${formatRate(rateMinor, currency)} that it prints`,
  tipsMissing: () => "without the paycheck's tips",
  bonusMissing: ({ bonus, shifts }) =>
    `without the bonus of ${bonus ? formatDay(bonus.date) : oneShiftOf(shifts)}`,
};

const LEFT_OUT = ["shiftMissing", "tipsMissing", "bonusMissing"];

/** What is left out is given as its own size, and any other change with its sign. */
function figuresOf({ kind, change }, currency) {
  const [total, overtime] = [change.totalHours, change.otHours].map(inHundredths);
  const figures = LEFT_OUT.includes(kind)
    ? [total !== 0 && hoursText(-total), formatMoney(-change.grossMinor, currency)]
    : [
        total === 0 ? overtime !== 0 && `${hoursChange(overtime)} of overtime` : hoursChange(total),
        formatMoneyChange(change.grossMinor, currency),
      ];
  return figures.filter(Boolean).join(", ");
}

const causePhrase = (cause, currency) => PHRASES[cause.kind](cause, currency);

/** "The stub equals your records without Sat, Dec 19 (8.00 h, $176.00)." `whose` is "your" or "my". */
export function explanationSentence(causes, currency, whose = "your") {
  const parts = causes.map((cause) => `${causePhrase(cause, currency)} (${figuresOf(cause, currency)})`);
  return `The stub equals ${whose} records ${parts.join(", and ")}.`;
}

/** "Without Sat, Dec 19", to tell one explanation from another. */
export const explanationTitle = (causes, currency) =>
  capitalised(causes.map((cause) => causePhrase(cause, currency)).join(", and "));

export const NO_EXPLANATION =
  "No exact explanation was found: no one or two of the usual causes give these figures. " +
  "Check the paystub's values, then your shifts and rules.";

/** The button for one of `jobChoicesOf`. */
export function describeFix({ minutes, weekStart, overtimeBase }) {
  if (minutes) return `Round this job's times to ${minutes} minutes`;
  return overtimeBase
    ? `Figure overtime on ${BASE_NAMES[overtimeBase]}`
    : `Start this job's week on ${weekdayName(weekStart)}`;
}
