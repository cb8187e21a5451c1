import { exceeds, fraction, minus, over, plus, times, total, ZERO } from "./fractions";
import { byExtra, extraOf } from "./referenceExtras";
import { weekOf } from "./referenceOvertime";
import { countTicks, hasTag, ticksIn, TICKS_PER_HOUR } from "./referencePaidTime";

const hoursIn = (ticks) => fraction(ticks, TICKS_PER_HOUR);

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

const stacking = (tally) => tally.differentials.filter((rule) => !rule.exclusive);
const withStacking = (tally, rate) => total([rate, ...stacking(tally).map((rule) => extraOf(rule, rate))]);

/** The average rate of the time for which `within(laidOut, week)` holds. */
function averageRate(worked, weekStart, within) {
  let [pay, hours] = [ZERO, ZERO];
  for (const laidOut of worked) {
    const { shift, minutes, opening, perShiftPay, rate, tallies } = laidOut;
    for (const tally of tallies.filter(({ week }) => within(laidOut, week))) {
      pay = plus(pay, times(hoursIn(tally.ticks), withStacking(tally, fraction(rate))));
      hours = plus(hours, hoursIn(tally.ticks));
    }
    if (within(laidOut, weekOf((minutes[0] ?? opening).workDay, weekStart))) {
      const bonus = shift.bonusDiscretionary ? 0 : (shift.bonusMinor ?? 0);
      pay = plus(pay, fraction(perShiftPay + bonus));
    }
  }
  return over(pay, hours);
}

function overtimeExtra(tally, laidOut, { job, worked, weekStart }) {
  const rate = fraction(laidOut.rate);
  const basis = {
    base: () => rate,
    withDifferentials: () => withStacking(tally, rate),
    weekAverage: () => averageRate(worked, weekStart, (other, week) => week === tally.week),
    periodAverage: () => averageRate(worked, weekStart, (other) => other.period === laidOut.period),
  }[job.overtimeBase ?? "base"]();
  const floor = fraction(job.overtimeMinRateMinor ?? 0);
  return extraOf(tally.overtimeRule, exceeds(floor, basis) ? floor : basis);
}

function topUps({ shift, rules, minutes, rate }) {
  const [rule] = rules
    .filter(({ type, tag }) => type === "minimumPay" && (tag == null || hasTag(shift, tag)))
    .sort((a, b) => b.thresholdHours - a.thresholdHours);
  const ticks = rule ? ticksIn(rule.thresholdHours) - countTicks(minutes) : 0;
  return ticks > 0 ? [{ group: "diffPay", rule, rate: fraction(rate), ticks }] : [];
}

/** Everything that a shift earns by the hour, as `{ group, rule, rate, ticks }`. */
export function hourlyEarnings(laidOut, context) {
  const rate = fraction(laidOut.rate);
  if (laidOut.shift.leave) return [{ group: "leavePay", rate, ticks: countTicks(laidOut.minutes) }];

  const earnings = topUps(laidOut);
  for (const tally of laidOut.tallies) {
    const { ticks, overtimeRule, differentials } = tally;
    const extra = overtimeRule ? overtimeExtra(tally, laidOut, context) : ZERO;
    const group = overtimeRule ? "otPay" : "regularPay";
    earnings.push({ group, rule: overtimeRule, rate: plus(rate, extra), ticks });

    for (const rule of stacking(tally)) {
      earnings.push({ group: "diffPay", rule, rate: extraOf(rule, rate), ticks });
    }
    const winner = byExtra(differentials, rate).find((rule) => rule.exclusive);
    if (winner && exceeds(extraOf(winner, rate), extra)) {
      earnings.push({ group: "diffPay", rule: winner, rate: minus(extraOf(winner, rate), extra), ticks });
    }
  }
  return earnings;
}
