import { DAY_MINUTES, LAST_DATE, dateOf, dayOf, earlier, later, minuteOfClock } from "../../utils/calendar";
import { secondsOf } from "../../utils/hours";
import { compare, extraOf, fraction } from "./fraction";
import { RULE_TYPES, isInForce, kindOf } from "../rules/ruleTypes";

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

function prepareOvertime(rule, rate) {
  const type = RULE_TYPES[rule.type];
  return {
    rule,
    span: type.span,
    threshold: secondsOf(rule.thresholdHours ?? 0),
    holdsOn: type.holdsOn(rule),
    extra: extraOf(rule, rate),
    quotes: new Map(),
  };
}

function prepareDifferential(rule, rate, prices) {
  const isPerShift = rule.perShiftMinor != null;
  const extra = isPerShift ? fraction(rule.perShiftMinor) : extraOf(rule, rate);
  return {
    rule,
    matches: RULE_TYPES[rule.type].matcher(rule),
    minSeconds: secondsOf(rule.minHours ?? 0),
    isPerShift,
    isExclusive: !isPerShift && Boolean(rule.exclusive),
    extra,
    price: prices.get("differential", rule, extra, isPerShift ? "perShift" : "hourly"),
  };
}

/** The minutes of the day at which a differential or the work day can change, in order. */
function clockEdges(job, differentials) {
  const times = differentials.flatMap((rule) => RULE_TYPES[rule.type].edges(rule));
  if (job.dayStartsAt) times.push(job.dayStartsAt);
  if (times.length === 0 && differentials.length === 0) return null;
  return [...times.map(minuteOfClock), DAY_MINUTES].sort((a, b) => a - b);
}

/** The rules of one date at one rate, parsed and ranked. Sorting is stable, so ties keep the user's order. */
function prepareTerms(job, rules, rateMinor, prices) {
  const rate = fraction(rateMinor);
  const rankedOn = job.overtimeRankedOnOwnRate
    ? rate
    : fraction(Math.max(rateMinor, job.overtimeMinRateMinor ?? 0));
  const ofType = (type) => rules.filter((rule) => rule.type === type);
  const ofKind = (kind) => rules.filter((rule) => kindOf(rule) === kind);
  return {
    rate,
    regularPrice: prices.get("regular", null, rate),
    leavePrice: prices.get("leave", null, rate),
    overtime: ofKind("overtime")
      .map((rule) => prepareOvertime(rule, rankedOn))
      .sort((a, b) => compare(b.extra, a.extra) || a.span - b.span),
    differentials: ofKind("differential").map((rule) => prepareDifferential(rule, rate, prices)),
    edges: clockEdges(job, ofKind("differential")),
    minimums: ofType("minimumPay")
      .map((rule) => ({
        rule,
        seconds: secondsOf(rule.thresholdHours),
        price: prices.get("differential", rule, rate, "topUp"),
      }))
      .sort((a, b) => b.seconds - a.seconds),
    punchRounding: ofType("punchRounding")[0] ?? null,
    autoBreaks: ofType("autoBreak"),
  };
}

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

  find(day, rateMinor) {
    if (this.era === null || day < this.era.from || day >= this.era.until) this.era = this.eraAround(day);
    const { rules, jobRate, termsByRate } = this.era;
    const rate = rateMinor ?? jobRate;
    let terms = termsByRate.get(rate);
    if (terms === undefined)
      termsByRate.set(rate, (terms = prepareTerms(this.job, rules, rate, this.prices)));
    return terms;
  }

  eraAround(day) {
    const date = dateOf(day);
    return {
      from: Math.max(...this.changeDays.filter((change) => change <= day)),
      until: Math.min(...this.changeDays.filter((change) => change > day)),
      rules: this.rules.filter((rule) => isInForce(rule, date)),
      jobRate: rateOn(this.job, date),
      termsByRate: new Map(),
    };
  }
}
