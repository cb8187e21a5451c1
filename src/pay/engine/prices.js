import { HOUR_SECONDS } from "../../utils/hours";
import { PAY_GROUPS, TIME_APART } from "../totals";
import { hoursIn, reduced, roundHalfUp, times, toNumber, toText } from "./fraction";

const GROUPS = new Map([...PAY_GROUPS, ...TIME_APART].map((group) => [group.key, group]));

/** A group, a rule and an exact rate: each makes one line of a period. */
class Price {
  constructor(group, kind, rule, rate) {
    this.group = group;
    this.kind = kind;
    this.rule = rule;
    this.payField = GROUPS.get(group).pay ?? null;
    this.secondsField = GROUPS.get(group).seconds ?? null;
    this.exactRate = rate;
    this.rateText = toText(rate);
    this.rate = toNumber(rate);
    this.top = Number(rate.top);
    this.bottom = Number(rate.bottom) * HOUR_SECONDS;
  }

  exactPayFor(seconds) {
    return times(this.exactRate, hoursIn(seconds));
  }

  /** Time × rate, rounded half up. Doubles are exact up to 2^53; BigInt takes over from there. */
  payFor(seconds) {
    const doubled = 2 * seconds * this.top + this.bottom;
    return doubled <= Number.MAX_SAFE_INTEGER
      ? Math.floor(doubled / (2 * this.bottom))
      : roundHalfUp(this.exactPayFor(seconds));
  }
}

/** Hands out one `Price` for each line, so that equal prices can be told by identity. */
export class PriceList {
  constructor(rules) {
    this.rules = rules;
    this.prices = new Map();
  }

  /**
   * `kind` says what the rate is paid for: time ("hourly", "topUp", "perShiftHours", "standby",
   * "banked"), each occasion ("perShift", "floor"), each of some "units", or other pay ("percent").
   */
  get(group, rule, rate, kind = "hourly") {
    const exact = reduced(rate);
    const key = `${group} ${this.rules.indexOf(rule)} ${toText(exact)}`;
    if (!this.prices.has(key)) this.prices.set(key, new Price(group, kind, rule, exact));
    return this.prices.get(key);
  }
}
