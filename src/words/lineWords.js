// A period's lines in words, with enough digits that a calculator gets the same answer.

import { formatRange } from "../utils/dates";
import {
  HOUR_SECONDS,
  formatExactHours,
  formatHours,
  formatHoursAndMinutes,
  isWholeHundredths,
} from "../utils/hours";
import { currencyDigits, formatMoney } from "../utils/money";
import { plural } from "../utils/numbers";
import { ruleName } from "./ruleWords";

const MOST_EXTRA_DIGITS = 8;

/** Digits past the minor unit to show: enough for a four-decimal rate, and more if the pay needs them. */
function extraDigitsFor({ rate, seconds, pay }, currency) {
  let digits = Math.max(1, 4 - currencyDigits(currency));
  const payAt = (scale) => Math.round((Math.round(rate * scale) * seconds) / (scale * HOUR_SECONDS));
  while (digits < MOST_EXTRA_DIGITS && payAt(10 ** digits) !== pay) digits += 1;
  return digits;
}

function averageSum(average, money) {
  const parts = [
    `${money(average.straightPay)} for the hours`,
    average.differentialPay > 0 && `${money(average.differentialPay)} differentials`,
    average.bonus > 0 && `${money(average.bonus)} bonuses`,
  ].filter(Boolean);
  const pay = parts.length > 1 ? `(${parts.join(" + ")})` : parts[0];
  return `Average for ${formatRange(average)}: ${pay} ÷ ${formatExactHours(average.seconds)} = ${money(average.rate)}`;
}

const BASE_NAMES = {
  withDifferentials: "rate with differentials",
  weekAverage: "average",
  periodAverage: "average",
  minimum: "minimum overtime base",
};

function overtimeWorkings({ rule, rate }, { ownRate, base, source, average }, money) {
  if (rule.multiplier == null)
    return [`Rate: ${money(ownRate)} + ${money(rule.extraPerHourMinor)} = ${money(rate)}`];
  if (source === "base") return [`Rate: ${money(ownRate)} × ${rule.multiplier} = ${money(rate)}`];
  const added = Number((rule.multiplier - 1).toFixed(4));
  const sum = `Rate: ${money(ownRate)} + ${added} × ${money(base)} ${BASE_NAMES[source]} = ${money(rate)}`;
  return average ? [sum, averageSum(average, money)] : [sum];
}

function differentialWorkings({ kind, rule }) {
  if (kind === "topUp") return [`Tops shorter shifts up to ${rule.thresholdHours} h.`];
  const percent =
    rule.multiplier && `${Number(((rule.multiplier - 1) * 100).toFixed(2))}% of the shift's rate.`;
  return [
    percent,
    rule.exclusive && "On overtime it pays only what it exceeds the overtime extra by.",
  ].filter(Boolean);
}

/** Whether a line's times need h:mm. It is all or none of them, since 3.50 beside 3:50 would mislead. */
export const needsMinutes = ({ shares }) => shares.some(({ seconds }) => !isWholeHundredths(seconds));

export const MINUTES_REMARK = "A time with a colon is hours and minutes: 7:20 h is 7 + 20 ÷ 60 hours.";

export const formatLineTime = (line, seconds) =>
  (needsMinutes(line) ? formatHoursAndMinutes : formatHours)(seconds);

const PLAIN_TITLES = { regular: "Regular hours", leave: "Paid leave" };

/** A line of an explained estimate as its `title`, its `sum` ("8.00 h × $20.00 = $160.00") and its `workings`. */
export function describeLine(line, currency) {
  const digits = line.kind === "perShift" ? 0 : extraDigitsFor(line, currency);
  const money = (minor) => formatMoney(minor, currency, digits);
  const quantity =
    line.kind === "perShift" ? plural(line.shares.length, "shift") : formatLineTime(line, line.seconds);
  const workings =
    line.group === "differential"
      ? differentialWorkings(line)
      : line.bases.flatMap((basis) => overtimeWorkings(line, basis, money));
  return {
    title: line.rule ? ruleName(line.rule) : PLAIN_TITLES[line.group],
    sum: `${quantity} × ${money(line.rate)} = ${money(line.pay)}`,
    workings: [...new Set(workings)],
  };
}
