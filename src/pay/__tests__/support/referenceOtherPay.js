// Pay that is not for an hour worked. An "earning" is `{ group, rule }` with a `rate` and the `ticks`
// or `units` paid at it, or else with a whole `amount`.

import { dayOf, daysOf, remembered, weekOf } from "./calendar";
import {
  atLeast,
  exceeds,
  fraction,
  fromDecimal,
  minus,
  roundHalfUp,
  sum,
  times,
  total,
  ZERO,
} from "./fractions";
import { largestFirst } from "./referenceExtras";
import { allowsShift, countTicks, hoursIn, ofType, sameName, ticksIn } from "./referencePaidTime";

export const exactPay = ({ amount, rate, ticks, units }) =>
  amount === undefined ? times(rate, units ?? hoursIn(ticks)) : fraction(amount);

export const tipsOf = (shift) =>
  (shift.tipsMinor ?? 0) + (shift.cashTipsMinor ?? 0) - (shift.tipOutMinor ?? 0);

const sameDate = (laidOut, worked) => worked.filter(({ date }) => date === laidOut.date);

export function perShiftEarnings(laidOut, { worked }) {
  return laidOut.perShift.map((rule) => {
    if (rule.perShiftHours)
      return { group: "diffPay", rule, rate: laidOut.rate, ticks: ticksIn(rule.perShiftHours) };
    const excessOf = ({ minutes, rate }) =>
      atLeast(ZERO, times(hoursIn(countTicks(minutes)), minus(rate, fromDecimal(rule.lessPayAboveMinor))));
    const cut = rule.lessPayAboveMinor ? total(sameDate(laidOut, worked).map(excessOf)) : ZERO;
    return {
      group: "diffPay",
      rule,
      amount: roundHalfUp(atLeast(ZERO, minus(fraction(rule.perShiftMinor), cut))),
    };
  });
}

export function topUpEarnings(laidOut, context) {
  const shifts = sameDate(laidOut, context.worked);
  const offers = ofType(laidOut.rules, "minimumPay")
    .filter((rule) => (rule.perDay ? laidOut === shifts.at(-1) : allowsShift(rule, laidOut.shift)))
    .map((rule) => {
      const toppedUp = () =>
        sum(
          shifts.slice(0, -1).flatMap((earlier) => topUpEarnings(earlier, context).map(({ ticks }) => ticks)),
        );
      const had = rule.perDay
        ? countTicks(shifts.flatMap(({ minutes }) => minutes)) + toppedUp()
        : countTicks(laidOut.minutes);
      const rate = times(laidOut.rate, fromDecimal(rule.multiplier ?? 1));
      return { group: "diffPay", rule, rate, ticks: ticksIn(rule.thresholdHours) - had };
    });
  return largestFirst(offers, exactPay)
    .slice(0, 1)
    .filter(({ ticks }) => ticks > 0);
}

export function standbyEarnings({ shift, rules, rate, minutes, date }) {
  const allowed = rules.filter((rule) => allowsShift(rule, shift));
  const hourlyRate = (rule) =>
    rule.shareOfRate ? times(rate, fromDecimal(rule.shareOfRate)) : fromDecimal(rule.perHourMinor);
  const hourly = largestFirst(
    allowed.filter((rule) => !rule.perShiftMinor),
    hourlyRate,
  );
  const bestOn = remembered((day) => hourly.find((rule) => daysOf(rule)(day)));
  const byHour = hourly
    .map((rule) => ({
      group: "diffPay",
      rule,
      rate: hourlyRate(rule),
      ticks: countTicks(minutes.filter(({ day }) => bestOn(day) === rule)),
    }))
    .filter(({ ticks }) => ticks > 0);
  const flats = allowed
    .filter((rule) => rule.perShiftMinor && daysOf(rule)(dayOf(date)))
    .map((rule) => ({ group: "diffPay", rule, amount: rule.perShiftMinor }));
  const [flat] = largestFirst(flats, exactPay);
  return flat && exceeds(exactPay(flat), total(byHour.map(exactPay))) ? [flat] : byHour;
}

export const unitEarnings = ({ shift, rules }) =>
  ofType(rules, "unitPay").flatMap((rule) =>
    Object.entries(shift.quantities ?? {})
      .filter(([unit]) => sameName(unit, rule.unit))
      .map(([, quantity]) => ({
        group: "bonus",
        rule,
        rate: fromDecimal(rule.perUnitMinor),
        units: fromDecimal(quantity),
      })),
  );

export const unitWages = (laidOut) =>
  total(
    unitEarnings(laidOut)
      .filter(({ rule }) => !rule.outsideAverage)
      .map(exactPay),
  );

export function floorEarnings(laidOut, { worked, weekStart }) {
  const floorOf = ({ rules }) => ofType(rules, "wageFloor")[0];
  const week = weekOf(laidOut.firstWorkDay, weekStart);
  const shifts = worked.filter((other) => floorOf(other) && weekOf(other.firstWorkDay, weekStart) === week);
  if (laidOut !== shifts.at(-1)) return [];
  const shortfalls = shifts.map((other) => {
    const short = times(
      hoursIn(countTicks(other.minutes)),
      minus(fromDecimal(floorOf(other).rateMinor), other.rate),
    );
    return minus(minus(short, fraction(tipsOf(other.shift))), unitWages(other));
  });
  const result = total(shortfalls);
  return exceeds(result, ZERO)
    ? [{ group: "diffPay", rule: floorOf(laidOut), amount: roundHalfUp(result) }]
    : [];
}
