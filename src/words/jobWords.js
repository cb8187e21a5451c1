// A job's rate, schedule and options in words.

import { raiseOn } from "../pay/history";
import { formatClock, formatDate, weekdayName } from "../utils/dates";
import { formatRate } from "../utils/money";
import { weekdayOf } from "../utils/calendar";

export const FREQUENCY_NAMES = {
  weekly: "Weekly",
  biweekly: "Every two weeks",
  fourWeekly: "Every four weeks",
  semimonthly: "Twice a month",
  monthly: "Monthly",
};

export const OPTION_NAMES = {
  weekStart: "Overtime week starts on",
  dayStartsAt: "Work day starts at",
  overtimeBase: "Overtime is figured on",
  overtimeMinRateMinor: "Minimum overtime base",
  leaveCounts: "Paid leave counts toward overtime",
};

export const OVERTIME_BASES = [
  { value: null, label: "The hourly rate", hint: "At 20 an hour, time and a half adds 10." },
  {
    value: "withDifferentials",
    label: "Rate plus differentials",
    hint: "At 20 with 2 for nights, time and a half adds 11.",
  },
  {
    value: "weekAverage",
    label: "The week's average rate",
    hint: "The week's pay, with differentials and bonuses, over its hours.",
  },
  {
    value: "periodAverage",
    label: "The period's average rate",
    hint: "The period's pay, with differentials and bonuses, over its hours.",
  },
];

/** Since when today's rate has held, and what comes next; null for a job that has had only one. */
export function rateHint(job, today) {
  const since = raiseOn(job, today);
  const next = job.rateChanges.find(({ from }) => from > today);
  const sentences = [
    since ? `Today's rate, since ${formatDate(since.from)}.` : next && "Today's rate.",
    next && `It becomes ${formatRate(next.rateMinor, job.currency)} on ${formatDate(next.from)}.`,
  ];
  return sentences.filter(Boolean).join(" ") || null;
}

function scheduleName({ payFrequency, anchorDate }) {
  const name = FREQUENCY_NAMES[payFrequency];
  if (payFrequency === "semimonthly") return name;
  if (payFrequency === "monthly") return `${name}, from day ${Number(anchorDate.slice(8))}`;
  return `${name}, from ${weekdayName(weekdayOf(anchorDate))}`;
}

const OPTION_VALUES = {
  weekStart: (day) => (day === null ? "From Settings" : weekdayName(day)),
  dayStartsAt: (time) => (time === null ? "None" : formatClock(time)),
  overtimeBase: (base) => (OVERTIME_BASES.find(({ value }) => value === base) ?? OVERTIME_BASES[0]).label,
  overtimeMinRateMinor: (minor, currency) => (minor === null ? "None" : formatRate(minor, currency)),
  leaveCounts: (counts) => (counts ? "Yes" : "No"),
};

/** A line for each thing that one of `changesIn` changed. */
export function describeTermChange({ fields, was, becomes }, currency) {
  if (!(fields[0] in OPTION_NAMES)) return [`${scheduleName(was)} → ${scheduleName(becomes)}`];
  return fields.map((field) => {
    const [before, after] = [was, becomes].map((options) => OPTION_VALUES[field](options[field], currency));
    return `${OPTION_NAMES[field]}: ${before} → ${after}`;
  });
}
