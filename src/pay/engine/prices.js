import { HOUR_SECONDS } from "../../utils/hours";
import { fraction, reduced, roundHalfUp, times, toNumber } from "./fraction";

/** A group, a rule and an exact rate: each makes one line of a period. */
class Price {
  constructor(group, kind, rule, rate) {
    this.group = group;
    this.kind = kind;
    this.rule = rule;
    this.exactRate = rate;
    this.rate = toNumber(rate);
    this.top = Number(rate.top);
    this.bottom = Number(rate.bottom) * HOUR_SECONDS;
  }

  /** Time × rate, rounded half up. Doubles are exact up to 2^53; BigInt takes over from there. */
  payFor(seconds) {
    const doubled = 2 * seconds * this.top + this.bottom;
    return doubled <= Number.MAX_SAFE_INTEGER
      ? Math.floor(doubled / (2 * this.bottom))
      : roundHalfUp(times(this.exactRate, fraction(seconds, HOUR_SECONDS)));
  }
}

/** Hands out one `Price` for each line, so that equal prices can be told by identity. */
export class PriceList {
  constructor(rules) {
    this.rules = rules;
    this.prices = new Map();
  }

  /** `kind` is "hourly", "topUp" or "perShift"; the last has an amount for its rate. */
  get(group, rule, rate, kind = "hourly") {
    const exact = reduced(rate);
    const key = `${group} ${this.rules.indexOf(rule)} ${exact.top}/${exact.bottom}`;
    if (!this.prices.has(key)) this.prices.set(key, new Price(group, kind, rule, exact));
    return this.prices.get(key);
  }
}
