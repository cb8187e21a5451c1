// How a line's rate or amount was arrived at, in sums that check on a calculator.

import {
  ZERO,
  fraction,
  fromText,
  hoursIn,
  larger,
  minus,
  over,
  plus,
  sumOf,
  times,
} from "../pay/engine/fraction";
import { formatRange } from "../utils/dates";
import { formatExactHours } from "../utils/hours";
import { formatMoney, formatRate } from "../utils/money";
import { formatNumber } from "../utils/numbers";
import { figureNumber, figureOf, figuresFor } from "./checkedSums";

export const formatFigure = (figure, currency) => formatMoney(figureNumber(figure), currency, figure.digits);

export const wholeFigure = (minor) => figureOf(fraction(minor));

export const hoursTerm = (hours) => `${formatNumber(hours)} h`;

const total = (values) => sumOf(values, (value) => value);

const AVERAGE_PARTS = {
  hours: "for the hours",
  differentials: "differentials",
  standby: "on call",
  units: "by the unit",
  bonuses: "bonuses",
};

function averageSum(average, digits, currency) {
  const rate = figureOf(fromText(average.rate), digits);
  const amounts = figuresFor(
    average.pay.map(({ amount }) => fromText(amount)),
    (...values) => over(total(values), hoursIn(average.seconds)),
    rate,
  );
  const parts = average.pay.map(
    ({ source }, index) => `${formatFigure(amounts[index], currency)} ${AVERAGE_PARTS[source]}`,
  );
  const pay = parts.length > 1 ? `(${parts.join(" + ")})` : (parts[0] ?? formatMoney(0, currency));
  return `Average for ${formatRange(average)}: ${pay} ÷ ${formatExactHours(average.seconds)} = ${formatFigure(rate, currency)}`;
}

const BASE_NAMES = {
  withDifferentials: "rate with differentials",
  weekAverage: "average",
  periodAverage: "average",
  minimum: "minimum overtime base",
};

/** `rate` is the figure of the overtime rate that the `basis` gives. */
export function overtimeWorkings(rule, rate, { ownRate, base, source, average }, currency) {
  const money = (figure) => formatFigure(figure, currency);
  const own = figureOf(fromText(ownRate));
  if (rule.multiplier == null)
    return [`Rate: ${money(own)} + ${money(wholeFigure(rule.extraPerHourMinor))} = ${money(rate)}`];
  if (source === "base") return [`Rate: ${money(own)} × ${formatNumber(rule.multiplier)} = ${money(rate)}`];

  const added = minus(fraction(rule.multiplier), fraction(1));
  const [baseFigure] = figuresFor([fromText(base)], (shown) => plus(own.value, times(added, shown)), rate);
  const extra = `${formatNumber(rule.multiplier - 1)} × ${money(baseFigure)} ${BASE_NAMES[source]}`;
  const sum = `Rate: ${money(own)} + ${extra} = ${money(rate)}`;
  return average ? [sum, averageSum(average, Math.max(2, baseFigure.digits), currency)] : [sum];
}

/** "$13.00 − $12.00 earned that date above $13.00/h = $1.00". `cut` is exact, as the engine gives it. */
export function offsetSum(rule, cut, amount, currency) {
  const whole = fraction(rule.perShiftMinor);
  const [shown] = figuresFor(
    [fromText(cut)],
    (value) => larger(ZERO, minus(whole, value)),
    wholeFigure(amount),
  );
  const earned = `${formatFigure(shown, currency)} earned that date above ${formatRate(rule.lessPayAboveMinor, currency)}`;
  const from = formatMoney(rule.perShiftMinor, currency);
  return amount > 0
    ? `${from} − ${earned} = ${formatMoney(amount, currency)}`
    : `the ${earned} covers its ${from}`;
}

/** A week's pay against its floor: what falls short, or else that nothing does. */
export function floorSum({ start, end, seconds, tips, amount, ...exact }, currency) {
  const left = (due, wages, unitPay) => larger(ZERO, minus(due, total([wages, unitPay, fraction(tips)])));
  const [due, wages, unitPay] = figuresFor(
    [exact.due, exact.wages, exact.unitPay].map(fromText),
    left,
    wholeFigure(amount),
  );
  const money = (figure) => formatFigure(figure, currency);
  const [week, atFloor] = [
    formatRange({ start, end }),
    `${money(due)} for ${formatExactHours(seconds)} at the minimum rate`,
  ];
  if (amount === 0) return `the pay for ${week} reaches the ${atFloor}`;
  const earned = [
    `− ${money(wages)} for the hours`,
    tips > 0 && `− ${formatMoney(tips, currency)} tips`,
    tips < 0 && `+ ${formatMoney(-tips, currency)} tip-out beyond the tips`,
    figureNumber(unitPay) > 0 && `− ${money(unitPay)} by the unit`,
  ].filter(Boolean);
  return `${week}: ${atFloor} ${earned.join(" ")} = ${formatMoney(amount, currency)}`;
}
