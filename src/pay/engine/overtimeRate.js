import { Averages } from "./average";
import { compare, extraOf, fraction, plus, sumOf, toText } from "./fraction";

const stackingExtra = (span) =>
  sumOf(
    span.differentials.filter(({ raisesOvertime }) => raisesOvertime),
    ({ price }) => price.exactRate,
  );

/** Prices overtime on the job's `overtimeBase`. */
export class OvertimeRates {
  constructor(job, context) {
    this.source = job.overtimeBase ?? "base";
    this.minimum = fraction(job.overtimeMinRateMinor ?? 0);
    this.prices = context.prices;
    this.averages = this.source.endsWith("Average")
      ? new Averages(this.source === "weekAverage", context)
      : null;
  }

  /** An overtime rule's price on a span, its extra, and the `basis` that shows how it was figured. */
  quote(overtime, work, span) {
    const source = overtime.rule.multiplier == null ? "base" : this.source;
    let key = null;
    if (source === "withDifferentials") key = toText(stackingExtra(span));
    else if (source !== "base") key = this.averages.averageFor(work, span.workDay);

    let quote = overtime.quotes.get(key);
    if (quote === undefined) {
      const average = source.endsWith("Average") ? key.settle() : null;
      const { rate } = work.terms;
      const base = average?.rate ?? (source === "base" ? rate : plus(rate, stackingExtra(span)));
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
      price: this.prices.get("overtime", rule, plus(ownRate, extra)),
      basis: {
        ownRate: toText(ownRate),
        base: toText(base),
        source: usesMinimum ? "minimum" : source,
        average: average?.workings ?? null,
      },
    };
  }
}
