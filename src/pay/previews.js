// What an unsaved edit would do, from the same engine as every saved figure.

import { addDays, startOfWeek } from "../utils/calendar";
import { instantsAt } from "../utils/zones";
import { estimatePeriods } from "./engine/estimate";
import { changedShifts, statementsOf, withShift } from "./statements";
import { weekStartOf } from "./engine/terms";

/** The shift's explained share of its period, and the other shifts whose figures it changes by being there. */
export function previewShift(ledger, shift) {
  const after = statementsOf(withShift(ledger, shift.id, shift), { explain: true });
  const statement = after.find(({ shifts }) => shifts.some((totals) => totals.shift === shift));
  return {
    statement,
    totals: statement.shifts.find((totals) => totals.shift === shift),
    knockOns: changedShifts(statementsOf(withShift(ledger, shift.id, null)), after),
  };
}

// Day of the week, start, length in minutes: a long day, an evening, a night, a short call-in, and no day off.
const SAMPLE_WEEK = [
  [0, "08:52", 488],
  [1, "07:00", 780],
  [2, "09:00", 480],
  [3, "15:00", 480],
  [4, "22:00", 480],
  [5, "18:00", 120],
  [6, "09:00", 360],
];
const TAGGED_DAY = 5;

function sampleShifts(firstDate, timezone, tags) {
  return SAMPLE_WEEK.flatMap(([day, time, minutes]) => {
    const periodDate = addDays(firstDate, day);
    return instantsAt({ date: periodDate, time }, timezone)
      .slice(0, 1)
      .map((start) => ({
        id: periodDate,
        periodDate,
        start,
        end: start + minutes * 60_000,
        tags: day === TAGGED_DAY ? tags : [],
      }));
  });
}

export const tagsOf = (rules) => [...new Set(rules.flatMap(({ tag }) => (tag ? [tag] : [])))];

/**
 * A period under two sets of terms, each `{ job, rules }`. It is the ledger's period, or a sample
 * week (`isSample`) when there is no ledger or that period has no shifts.
 */
export function previewTerms({ ledger, settings, today }, from, to) {
  let [before, after] = ledger ? [from, to].map((terms) => statementsOf({ ...ledger, ...terms })[0]) : [];
  const isSample = !before?.shifts.length;
  if (isSample) {
    // A rule for certain dates shows only in a week that has one of them.
    const edited = to.rules.find((rule) => !from.rules.includes(rule));
    const start = startOfWeek(edited?.dates?.[0] ?? edited?.from ?? today, weekStartOf(from.job, settings));
    const shifts = sampleShifts(start, to.job.timezone, tagsOf(to.rules));
    const periods = [{ start, end: addDays(start, 6) }];
    [before, after] = [from, to].map((terms) => estimatePeriods({ ...terms, settings, shifts, periods })[0]);
  }
  return { isSample, before, after, changes: changedShifts([before], [after]) };
}
