import { dateOf } from "../../utils/calendar";
import { HOUR_SECONDS } from "../../utils/hours";
import { ZERO, compare, extraOf, fraction, plus, times, toNumber } from "./fraction";
import { workDayAt } from "./paidTime";

const stackingExtra = (span) =>
  span.differentials.reduce((sum, { isExclusive, extra }) => (isExclusive ? sum : plus(sum, extra)), ZERO);

/** The pay and time behind one week's or period's average rate. */
class Average {
  constructor(start, end) {
    this.range = { start, end };
    this.seconds = 0;
    this.straightPay = ZERO;
    this.differentialPay = ZERO;
    this.bonus = 0;
  }

  addSpan(span, rate) {
    const hours = fraction(span.seconds, HOUR_SECONDS);
    this.seconds += span.seconds;
    this.straightPay = plus(this.straightPay, times(rate, hours));
    this.differentialPay = plus(this.differentialPay, times(stackingExtra(span), hours));
  }

  addLumpSums({ shift, perShift }) {
    for (const { extra } of perShift) this.differentialPay = plus(this.differentialPay, extra);
    if (!shift.bonusDiscretionary) this.bonus += shift.bonusMinor ?? 0;
  }

  rate() {
    const pay = plus(plus(this.straightPay, this.differentialPay), fraction(this.bonus));
    return times(pay, fraction(HOUR_SECONDS, this.seconds));
  }

  sum() {
    return {
      ...this.range,
      seconds: this.seconds,
      straightPay: toNumber(this.straightPay),
      differentialPay: toNumber(this.differentialPay),
      bonus: this.bonus,
      rate: toNumber(this.rate()),
    };
  }
}

/** Prices overtime on the job's `overtimeBase`. */
export class OvertimeRates {
  constructor(job, context) {
    this.source = job.overtimeBase ?? "base";
    this.minimum = fraction(job.overtimeMinRateMinor ?? 0);
    this.context = context;
    this.averages = new Map();
    this.isAverage = this.source.endsWith("Average");
  }

  addToAverages(work) {
    if (!this.isAverage || work.shift.kind === "leave") return;
    const { clock, dayStartMinute } = this.context;
    const startDay =
      dayStartMinute === null ? work.day : workDayAt(clock.localMinute(work.start), dayStartMinute);
    this.averageFor(work, work.spans[0]?.workDay ?? startDay).addLumpSums(work);
    for (const span of work.spans) this.averageFor(work, span.workDay).addSpan(span, work.terms.rate);
  }

  averageFor({ book }, workDay) {
    const { counts } = this.context;
    const byWeek = this.source === "weekAverage";
    const key = byWeek ? counts.firstDayOfWeek(counts.weekOf(workDay)) : book;
    if (!this.averages.has(key)) {
      const range = byWeek ? [dateOf(key), dateOf(key + 6)] : [book?.period.start, book?.period.end];
      this.averages.set(key, new Average(...range));
    }
    return this.averages.get(key);
  }

  /** An overtime rule's price on a span, its extra, and the `basis` that shows how it was figured. */
  quote(overtime, work, span) {
    const source = overtime.rule.multiplier == null ? "base" : this.source;
    let key = null;
    if (source === "withDifferentials") key = toNumber(stackingExtra(span));
    else if (source !== "base") key = this.averageFor(work, span.workDay);

    let quote = overtime.quotes.get(key);
    if (quote === undefined) {
      const average = key instanceof Average ? key : null;
      const { rate } = work.terms;
      const base = average?.rate() ?? (source === "base" ? rate : plus(rate, stackingExtra(span)));
      quote = this.makeQuote(overtime.rule, rate, base, source, average);
      overtime.quotes.set(key, quote);
    }
    return quote;
  }

  makeQuote(rule, ownRate, ordinaryBase, source, average) {
    const usesMinimum = compare(this.minimum, ordinaryBase) > 0;
    const base = usesMinimum ? this.minimum : ordinaryBase;
    const extra = extraOf(rule, base);
    return {
      extra,
      price: this.context.prices.get("overtime", rule, plus(ownRate, extra)),
      basis: {
        ownRate: toNumber(ownRate),
        base: toNumber(base),
        source: usesMinimum ? "minimum" : source,
        average: average?.sum() ?? null,
      },
    };
  }
}
