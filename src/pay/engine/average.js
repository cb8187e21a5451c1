import { dateOf } from "../../utils/calendar";
import { fraction, hoursIn, over, plus, sumOf, toText } from "./fraction";
import { firstWorkDay } from "./spans";
import { unitWagesOf } from "./units";

const addTime = (tally, price, seconds) => tally.set(price, (tally.get(price) ?? 0) + seconds);

const payOf = (tally) => sumOf([...tally], ([price, seconds]) => price.exactPayFor(seconds));

/** The pay and time behind one week's or period's average rate. Fractions wait until overtime needs them. */
class Average {
  constructor(firstDay, period) {
    this.firstDay = firstDay;
    this.period = period;
    this.seconds = 0;
    this.straightTime = new Map();
    this.differentialTime = new Map();
    this.perShift = [];
    this.standby = [];
    this.withUnits = [];
    this.bonus = 0;
  }

  addSpan({ seconds, differentials }, regularPrice) {
    this.seconds += seconds;
    addTime(this.straightTime, regularPrice, seconds);
    for (const { raisesOvertime, price } of differentials) {
      if (raisesOvertime) addTime(this.differentialTime, price, seconds);
    }
  }

  addLumpSums({ shift, perShift, units }) {
    for (const { raisesOvertime, price } of perShift) if (raisesOvertime) this.perShift.push(price);
    if (units.length > 0) this.withUnits.push({ units });
    if (!shift.bonusDiscretionary) this.bonus += shift.bonusMinor ?? 0;
  }

  /** The exact `rate`, and the `workings` that show it. */
  settle() {
    const parts = Object.entries({
      hours: payOf(this.straightTime),
      differentials: plus(
        payOf(this.differentialTime),
        sumOf(this.perShift, ({ exactRate }) => exactRate),
      ),
      standby: sumOf(this.standby, ({ pay }) => pay),
      units: sumOf(this.withUnits, unitWagesOf),
      bonuses: fraction(this.bonus),
    }).filter(([, pay]) => pay.top > 0n);
    const rate = over(
      sumOf(parts, ([, pay]) => pay),
      hoursIn(this.seconds),
    );
    const { start, end } = this.period ?? { start: dateOf(this.firstDay), end: dateOf(this.firstDay + 6) };
    const pay = parts.map(([source, amount]) => ({ source, amount: toText(amount) }));
    return { rate, workings: { start, end, seconds: this.seconds, pay, rate: toText(rate) } };
  }
}

/** A job's averages, by week or by period. */
export class Averages {
  constructor(byWeek, context) {
    this.byWeek = byWeek;
    this.context = context;
    this.averages = new Map();
  }

  addWorked(work) {
    this.averageFor(work, firstWorkDay(work, this.context)).addLumpSums(work);
    for (const span of work.spans) this.averageFor(work, span.workDay).addSpan(span, work.terms.regularPrice);
  }

  addStandby(work) {
    this.averageFor(work, work.day).standby.push({ pay: work.standby.pay });
  }

  averageFor({ book }, day) {
    const { counts } = this.context;
    const key = this.byWeek ? counts.firstDayOfWeek(counts.weekOf(day)) : book;
    if (!this.averages.has(key))
      this.averages.set(key, this.byWeek ? new Average(key, null) : new Average(null, book?.period));
    return this.averages.get(key);
  }
}
