// What payroll may have done with the job's rules, options and rate. `search.js` describes a what-if.

import { kindOf } from "../../../pay/rules/ruleTypes";
import { daysBetween } from "../../../utils/calendar";
import { ruleIdOf } from "../labels";
import { groupsOf } from "../printings";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const OVERTIME_BASES = ["base", "withDifferentials", "weekAverage", "periodAverage"];
const TIME_RULES = ["punchRounding", "lengthRounding", "autoBreak"];
// The commonest first, as that one leads where several fit.
const ROUNDING_STEPS = [15, 6, 5, 10, 30];
const PERIODS_A_YEAR = { semimonthly: 24, monthly: 12 };

const isOvertime = (rule) => kindOf(rule) === "overtime";

const editJob = (changes) => (input) => ({ ...input, job: { ...input.job, ...changes } });

const editRules = (edit) => (input) => ({ ...input, rules: edit(input.rules) });

function punchesRounded({ rules }) {
  const own = rules.find(({ type }) => type === "punchRounding");
  const keptModes =
    own?.startMode || own?.endMode ? [{ startMode: own.startMode, endMode: own.endMode }] : [];
  return ROUNDING_STEPS.flatMap((minutes) =>
    [{}, ...keptModes].map((modes) => ({
      cause: { kind: "punchesRounded", minutes },
      moves: "time",
      // Only the first rounding rule counts.
      apply: editRules((list) => [{ type: "punchRounding", enabled: true, minutes, ...modes }, ...list]),
    })),
  );
}

/** A period that is not whole weeks may be counted by its days, as the nearest weeks, or as a share of 52. */
function overtimePerPeriod({ job, rules, period }) {
  if (!rules.some(({ type }) => type === "weeklyOT")) return [];
  const weeks = (daysBetween(period.start, period.end) + 1) / 7;
  const perYear = PERIODS_A_YEAR[job.payFrequency];
  return [...new Set(perYear ? [weeks, Math.round(weeks), 52 / perYear] : [weeks])].map((factor) => {
    const widen = (rule) => ({
      ...rule,
      type: "periodOT",
      thresholdHours: Math.round(rule.thresholdHours * factor * 100) / 100,
    });
    return {
      cause: { kind: "overtimePerPeriod" },
      moves: "overtime",
      apply: editRules((list) => list.map((rule) => (rule.type === "weeklyOT" ? widen(rule) : rule))),
    };
  });
}

function overtimeWhatIfs(input) {
  const { job, rules, settings } = input;
  const hasOvertime = rules.some(isOvertime);
  const weekStarts = WEEKDAYS.filter((weekday) => weekday !== (job.weekStart ?? settings.weekStart)).map(
    (weekStart) => ({
      cause: { kind: "weekStart" },
      member: weekStart,
      moves: "overtime",
      apply: editJob({ weekStart }),
    }),
  );
  if (!hasOvertime) return rules.some(({ type }) => type === "wageFloor") ? weekStarts : [];
  return [
    {
      cause: { kind: "overtimeStraight" },
      moves: "overtime",
      apply: editRules((list) => list.filter((rule) => !isOvertime(rule))),
    },
    ...overtimePerPeriod(input),
    ...weekStarts,
    ...OVERTIME_BASES.filter((base) => base !== (job.overtimeBase ?? "base")).map((base) => ({
      cause: { kind: "overtimeBase", base },
      moves: "pay",
      apply: editJob({ overtimeBase: base }),
    })),
  ];
}

const rulesMissing = ({ rules }) =>
  groupsOf(rules, (rule) => ruleIdOf(rule) ?? rule).map((versions) => ({
    cause: { kind: "ruleMissing", ruleId: ruleIdOf(versions[0]) },
    moves: TIME_RULES.includes(versions[0].type) ? "time" : isOvertime(versions[0]) ? "overtime" : "pay",
    apply: editRules((list) => list.filter((rule) => !versions.includes(rule))),
  }));

/** The latest raise up to the period's end, with the rate before it; null if there is none. */
function latestRaise(job, period) {
  const [raise, earlier] = (job.rateChanges ?? [])
    .filter(({ from }) => from <= period.end)
    .sort((a, b) => (a.from < b.from ? 1 : -1));
  return raise ? { raise, oldRateMinor: earlier?.rateMinor ?? job.baseRateMinor } : null;
}

function rateWhatIfs({ job, period, stub }) {
  const latest = latestRaise(job, period);
  const oldRate = latest && {
    cause: { kind: "oldRate", rateMinor: latest.oldRateMinor },
    moves: "pay",
    apply: editJob({ rateChanges: job.rateChanges.filter((change) => change !== latest.raise) }),
  };
  const printed = new Set((stub.lines ?? []).map(({ rateMinor }) => rateMinor));
  const otherRates = [...printed]
    .filter((rateMinor) => rateMinor > 0)
    .map((rateMinor) => ({
      cause: { kind: "otherRate", rateMinor },
      moves: "pay",
      apply: editJob({ baseRateMinor: rateMinor, rateChanges: [] }),
    }));
  return oldRate ? [oldRate, ...otherRates] : otherRates;
}

export const termWhatIfs = ({ input }) => [
  ...rulesMissing(input),
  ...punchesRounded(input),
  ...overtimeWhatIfs(input),
  ...rateWhatIfs(input),
];
