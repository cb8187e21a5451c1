import { DAY_MINUTES, LAST_DATE, dateOf, dayOf, earlier, later, minuteOfClock } from "../../utils/calendar";
import { secondsOf } from "../../utils/hours";
import { hasTag, isInForce, isWorked, kindOf } from "../rules/ruleTypes";
import { prepareDifferential } from "./differentials";
import { ZERO, fraction, larger } from "./fraction";
import { MATCHERS } from "./matchers";
import { prepareMinimum } from "./minimums";
import { OF_OVERTIME, rankOvertime } from "./overtimeRules";
import { prepareStandby } from "./standby";
import { prepareUnit } from "./units";

export function rateOn(job, date) {
  let latest = { from: "", rateMinor: job.baseRateMinor };
  for (const change of job.rateChanges ?? []) {
    if (change.from <= date && change.from >= latest.from) latest = change;
  }
  return latest.rateMinor;
}

/** The rate to describe a rule with: today's, or that of the nearest day on which it is in force. */
export const rateForRule = (job, { from, to }, today) =>
  rateOn(job, earlier(later(today, from ?? today), to ?? LAST_DATE));

export const weekStartOf = (job, settings) => job.weekStart ?? settings.weekStart;

/** The minutes of the day at which a differential or the work day can change, in order. */
function clockEdges(job, differentials) {
  const times = differentials.flatMap((rule) => MATCHERS[rule.type].edges?.(rule) ?? []);
  if (job.dayStartsAt) times.push(job.dayStartsAt);
  if (times.length === 0 && differentials.length === 0) return null;
  return [...times.map(minuteOfClock), DAY_MINUTES].sort((a, b) => a - b);
}

/** The rules of one date at one rate, parsed and ranked. */
function prepareTerms(job, rules, rateMinor, prices) {
  const rate = fraction(rateMinor);
  const ofType = (type) => rules.filter((rule) => rule.type === type);
  const ofKind = (kind) => rules.filter((rule) => kindOf(rule) === kind);
  const rankedOn = job.overtimeRankedOnOwnRate ? rate : larger(rate, fraction(job.overtimeMinRateMinor ?? 0));
  const overtime = rankOvertime(ofKind("overtime"), rankedOn);
  const [floor] = ofType("wageFloor");
  return {
    rate,
    regularPrice: prices.get("regular", null, rate),
    leavePrice: prices.get("leave", null, rate),
    bankedPrice: prices.get("banked", null, ZERO, "banked"),
    overtime: overtime.filter(({ count }) => count !== OF_OVERTIME),
    tiers: overtime.filter(({ count }) => count === OF_OVERTIME),
    hasTaggedOvertime: overtime.some(({ rule }) => rule.tag),
    differentials: ofKind("differential").map((rule) => prepareDifferential(rule, rate, prices)),
    edges: clockEdges(job, ofKind("differential")),
    minimums: ofType("minimumPay").map((rule) => prepareMinimum(rule, rate, prices)),
    punchRounding: ofType("punchRounding")[0] ?? null,
    lengthRounding: ofType("lengthRounding")[0] ?? null,
    autoBreaks: ofType("autoBreak").map((rule) => ({ rule, threshold: secondsOf(rule.thresholdHours ?? 0) })),
    roles: ofType("roleRate"),
    standby: prepareStandby(ofType("standbyPay"), rate, prices),
    units: ofType("unitPay").map((rule) => prepareUnit(rule, prices)),
    floor: floor ? { rule: floor, rate: fraction(floor.rateMinor) } : null,
  };
}

/** The rule that sets a shift's rate, if one does. */
export const roleOf = (shift, roles) =>
  shift.rateMinor == null && isWorked(shift) ? roles.find(({ tag }) => hasTag(shift, tag)) : undefined;

/** Finds the terms for a shift. They change only at a raise or a rule's dates, so each set is prepared once. */
export class TermsFinder {
  constructor(job, rules, prices) {
    this.job = job;
    this.rules = rules;
    this.prices = prices;
    this.changeDays = [
      ...(job.rateChanges ?? []).map(({ from }) => dayOf(from)),
      ...rules.filter(({ from }) => from).map(({ from }) => dayOf(from)),
      ...rules.filter(({ to }) => to).map(({ to }) => dayOf(to) + 1),
    ];
    this.era = null;
  }

  /** The terms on a day, at the rate of a `shift` or else the job's. */
  find(day, shift) {
    if (this.era === null || day < this.era.from || day >= this.era.until) this.era = this.eraAround(day);
    const { rules, usual, termsByRate } = this.era;
    const rate =
      shift?.rateMinor ?? (shift && usual.roles.length > 0 ? roleOf(shift, usual.roles)?.rateMinor : null);
    if (rate == null) return usual;
    if (!termsByRate.has(rate)) termsByRate.set(rate, prepareTerms(this.job, rules, rate, this.prices));
    return termsByRate.get(rate);
  }

  eraAround(day) {
    const date = dateOf(day);
    const rules = this.rules.filter((rule) => isInForce(rule, date));
    return {
      from: Math.max(...this.changeDays.filter((change) => change <= day)),
      until: Math.min(...this.changeDays.filter((change) => change > day)),
      rules,
      usual: prepareTerms(this.job, rules, rateOn(this.job, date), this.prices),
      termsByRate: new Map(),
    };
  }
}
