import { dayOf, weekOf } from "./calendar";
import { atLeast, exceeds, fraction, fromDecimal, minus, over, plus, times, total, ZERO } from "./fractions";
import { byExtra, extraOf } from "./referenceExtras";
import { exactPay, standbyEarnings, unitWages } from "./referenceOtherPay";
import { hoursIn } from "./referencePaidTime";

const sameRules = (a, b) => a.length === b.length && a.every((rule, index) => rule === b[index]);

/** Counts runs of ticks that are paid alike, so that fractions are not needed for each tick. */
export function tallyTicks({ minutes }, weekStart) {
  const tallies = [];
  for (const { workDay, differentials, overtime } of minutes) {
    const week = weekOf(workDay, weekStart);
    for (const overtimeRule of overtime) {
      const last = tallies.at(-1);
      const isSame =
        last?.week === week &&
        last.overtimeRule === overtimeRule &&
        sameRules(last.differentials, differentials);
      if (isSame) last.ticks += 1;
      else tallies.push({ week, differentials, overtimeRule, ticks: 1 });
    }
  }
  return tallies;
}

const entersAverage = (rule) =>
  !["exclusive", "outsideAverage", "notOnOvertime", "perShiftHours", "lessPayAboveMinor"].some(
    (option) => rule[option],
  );

const withStacking = (tally, rate) =>
  total([rate, ...tally.differentials.filter(entersAverage).map((rule) => extraOf(rule, rate))]);

/** The average rate of the time for which `within(laidOut, week)` holds. */
function averageRate({ worked, standby, weekStart }, within) {
  let [pay, hours] = [ZERO, ZERO];
  for (const laidOut of worked) {
    const { shift, perShift, rate, tallies } = laidOut;
    for (const tally of tallies.filter(({ week }) => within(laidOut, week))) {
      pay = plus(pay, times(hoursIn(tally.ticks), withStacking(tally, rate)));
      hours = plus(hours, hoursIn(tally.ticks));
    }
    if (within(laidOut, weekOf(laidOut.firstWorkDay, weekStart))) {
      const amounts = perShift.filter(entersAverage).map((rule) => rule.perShiftMinor);
      if (!shift.bonusDiscretionary) amounts.push(shift.bonusMinor ?? 0);
      pay = total([pay, unitWages(laidOut), ...amounts.map((amount) => fraction(amount))]);
    }
  }
  const onCall = standby.filter((laidOut) => within(laidOut, weekOf(dayOf(laidOut.date), weekStart)));
  return over(total([pay, ...onCall.flatMap(standbyEarnings).map(exactPay)]), hours);
}

function overtimeExtra(tally, laidOut, context) {
  const { job } = context;
  const basis = {
    base: () => laidOut.rate,
    withDifferentials: () => withStacking(tally, laidOut.rate),
    weekAverage: () => averageRate(context, (other, week) => week === tally.week),
    periodAverage: () => averageRate(context, (other) => other.period.start === laidOut.period.start),
  }[job.overtimeBase ?? "base"]();
  return extraOf(tally.overtimeRule, atLeast(basis, fromDecimal(job.overtimeMinRateMinor ?? 0)));
}

/** Everything that a worked shift earns for its hours, as `{ group, rule, rate, ticks }`. */
export function hourlyEarnings(laidOut, context) {
  const { rate, shift } = laidOut;
  return laidOut.tallies.flatMap((tally) => {
    const { ticks, overtimeRule } = tally;
    const extra = overtimeRule ? overtimeExtra(tally, laidOut, context) : ZERO;
    const earnings = [
      overtimeRule && shift.bankOvertime
        ? { group: "banked", rate: ZERO, ticks }
        : {
            group: overtimeRule ? "otPay" : "regularPay",
            rule: overtimeRule,
            rate: plus(rate, extra),
            ticks,
          },
    ];

    const differentials = tally.differentials.filter((rule) => !(overtimeRule && rule.notOnOvertime));
    for (const rule of differentials.filter(({ exclusive }) => !exclusive)) {
      earnings.push({ group: "diffPay", rule, rate: extraOf(rule, rate), ticks });
    }
    const winner = byExtra(differentials, rate).find((rule) => rule.exclusive);
    if (winner && exceeds(extraOf(winner, rate), extra)) {
      earnings.push({ group: "diffPay", rule: winner, rate: minus(extraOf(winner, rate), extra), ticks });
    }
    return earnings;
  });
}
