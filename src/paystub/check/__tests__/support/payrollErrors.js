// Payroll's mistakes, made here without the search's own code. Each returns null where it can't be made.

import moment from "moment-timezone";

import { estimatePeriods } from "../../../../pay";
import { MINUTE_MS, addDays, daysBetween, isWithin } from "../../../../utils/calendar";
import { localDate } from "../../../../utils/zones";

const ownShifts = ({ job, shifts, period }) =>
  shifts.filter((shift) => isWithin(localDate(shift.start, job.timezone), period));

const onShifts = (change) => (input) => ({ ...input, shifts: input.shifts.flatMap(change) });
const onRules = (change) => (input) => ({ ...input, rules: input.rules.flatMap(change) });
const onJob = (fields) => (input) => ({ ...input, job: { ...input.job, ...fields } });
const onEach = (ids, fields) =>
  onShifts((shift) => (ids.includes(shift.id) ? { ...shift, ...fields } : shift));

function cutAt(midnight, shift) {
  if (shift.kind === "leave" || shift.start >= midnight || shift.end <= midnight) return shift;
  const { tags, kind, bankOvertime, breakMinutes = 0 } = shift;
  const breakStart = (shift.start + shift.end - breakMinutes * MINUTE_MS) / 2;
  const early = Math.max(0, Math.min(breakMinutes, Math.ceil((midnight - breakStart) / MINUTE_MS)));
  const rest = { id: `${shift.id} rest`, tags, kind, bankOvertime, breakMinutes: breakMinutes - early };
  return [
    { ...shift, end: midnight, breakMinutes: early },
    { ...rest, start: midnight, end: shift.end },
  ];
}

export const PAYROLL_ERRORS = {
  shiftMissing(input, { pick }) {
    const { id } = pick(ownShifts(input)) ?? {};
    return id && { says: { shiftIds: id }, apply: onShifts((shift) => (shift.id === id ? [] : shift)) };
  },
  breakTaken(input, { pick, chance }) {
    const ids = ownShifts(input)
      .filter((shift) => !shift.kind && !shift.breakMinutes)
      .map(({ id }) => id);
    if (ids.length === 0) return null;
    const [minutes, id, all] = [pick([30, 60]), pick(ids), ids.length > 1 && chance(0.5)];
    return {
      says: { minutes, all, shiftIds: id },
      apply: onEach(all ? ids : [id], { breakMinutes: minutes }),
    };
  },
  punchesRounded(_, { pick }) {
    const minutes = pick([5, 6, 10, 15, 30]);
    const apply = (input) => ({
      ...input,
      rules: [
        ...input.rules.filter(({ type }) => type !== "punchRounding"),
        { type: "punchRounding", minutes },
      ],
    });
    return { says: { minutes }, apply };
  },
  overtimeStraight: () => ({ says: {}, apply: onRules((rule) => (rule.type.endsWith("OT") ? [] : rule)) }),
  overtimePerPeriod({ period }) {
    const days = daysBetween(period.start, period.end) + 1;
    const widen = (rule) => ({
      ...rule,
      type: "periodOT",
      thresholdHours: Math.round((rule.thresholdHours * days * 100) / 7) / 100,
    });
    return (
      days > 7 && { says: {}, apply: onRules((rule) => (rule.type === "weeklyOT" ? widen(rule) : rule)) }
    );
  },
  weekStart(_, { between }) {
    const weekStart = between(0, 6);
    return { says: { weekdays: weekStart }, apply: onJob({ weekStart }) };
  },
  overtimeBase(_, { pick }) {
    const base = pick(["base", "withDifferentials", "weekAverage", "periodAverage"]);
    return { says: { base }, apply: onJob({ overtimeBase: base }) };
  },
  ruleMissing({ rules }, { pick }) {
    const { id } = pick(rules) ?? {};
    return id && { says: { ruleId: id }, apply: onRules((rule) => (rule.id === id ? [] : rule)) };
  },
  oldRate: ({ job }) => ({ says: { rateMinor: job.baseRateMinor }, apply: onJob({ rateChanges: [] }) }),
  tipsMissing: (input) => ({
    says: {},
    apply: onEach(
      ownShifts(input).map(({ id }) => id),
      { tipsMinor: 0 },
    ),
  }),
  bonusMissing(input, { pick }) {
    const chosen = pick([...ownShifts(input).filter((shift) => shift.bonusMinor), ...input.bonuses]);
    if (chosen?.date) return { says: { bonusId: chosen.id }, apply: (next) => ({ ...next, bonuses: [] }) };
    return chosen && { says: { shiftIds: chosen.id }, apply: onEach([chosen.id], { bonusMinor: 0 }) };
  },
  cutAtMidnight({ job, period }) {
    const [first, last] = [period.start, addDays(period.end, 1)].map(
      (date) => +moment.tz(date, job.timezone),
    );
    return {
      says: {},
      apply: onShifts((shift) => [cutAt(first, shift)].flat().flatMap((it) => cutAt(last, it))),
    };
  },
};

/** The four totals that a payroll working from this input would print. */
export function stubOf(input) {
  const [estimate] = estimatePeriods({ ...input, periods: [input.period] });
  const printed = (hours) => Math.round(hours * 100) / 100;
  const offPaycheck = ownShifts(input).reduce(
    (sum, it) => sum + (it.cashTipsMinor ?? 0) - (it.tipOutMinor ?? 0),
    0,
  );
  return {
    regularHours: printed(estimate.regularHours),
    otHours: printed(estimate.otHours),
    totalHours: printed(estimate.regularHours + estimate.otHours + estimate.leaveHours),
    grossMinor: estimate.grossEstimate - offPaycheck,
    lines: null,
  };
}

const looksSame = (a, b) =>
  Math.abs(a.grossMinor - b.grossMinor) <= 3 &&
  ["regularHours", "otHours", "totalHours"].every((name) => Math.abs(a[name] - b[name]) < 0.015);

/** A stub with `count` errors that each leave a mark on it, or null if this draw has none. */
export function withErrors(input, dice, count) {
  const kinds = Object.keys(PAYROLL_ERRORS);
  const errors = Array.from({ length: count }, () => dice.pick(kinds))
    .sort((a, b) => kinds.indexOf(a) - kinds.indexOf(b))
    .map((kind) => ({ kind, ...PAYROLL_ERRORS[kind](input, dice) }));
  const isDoubled =
    count === 2 &&
    errors[0].kind === errors[1].kind &&
    errors.some(({ says }) => says?.all ?? !says?.shiftIds);
  if (isDoubled || errors.some(({ apply }) => !apply)) return null;
  const stubAfter = (some) => stubOf(some.reduce((next, { apply }) => apply(next), input));
  const stub = stubAfter(errors);
  const fewer = count === 1 ? [[]] : [[], [errors[0]], [errors[1]]];
  return fewer.some((some) => looksSame(stub, stubAfter(some))) ? null : { stub, errors };
}

const isCause = (cause, { kind, says }) =>
  cause.kind === kind &&
  Object.entries(says).every(([field, value]) => [cause[field]].flat().includes(value));

export const namesErrors = ({ causes }, errors) =>
  causes.length === errors.length &&
  [causes, [...causes].reverse()].some((order) =>
    order.every((cause, index) => isCause(cause, errors[index])),
  );
