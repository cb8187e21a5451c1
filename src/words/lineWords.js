// A period's lines in words, with enough digits that a calculator gets the same answer.

import { fraction, fromText, hoursIn, roundHalfUp, times } from "../pay/engine/fraction";
import { TIME_APART } from "../pay/totals";
import { formatHours, formatHoursAndMinutes, isWholeHundredths } from "../utils/hours";
import { currencyDigits, formatMoney, plainAmount } from "../utils/money";
import { formatNumber, plural } from "../utils/numbers";
import { figureOf, figuresFor, plainFigure, rateFigure, sameFigure } from "./checkedSums";
import { ruleName } from "./ruleWords";
import { floorSum, formatFigure, hoursTerm, offsetSum, overtimeWorkings, wholeFigure } from "./workings";

/** Whether a line's times need h:mm. It is all or none of them, since 3.50 beside 3:50 would mislead. */
export const needsMinutes = ({ shares }) => shares.some(({ seconds }) => !isWholeHundredths(seconds));

export const MINUTES_REMARK = "A time with a colon is hours and minutes: 7:20 h is 7 + 20 ÷ 60 hours.";

const ROUNDED_RATE_REMARK =
  "The rate has more decimals than can be shown, so its last one is set to give the exact pay.";

const formatLineTime = (line, seconds) => (needsMinutes(line) ? formatHoursAndMinutes : formatHours)(seconds);

const percentOf = (share) => `${formatNumber(share * 100)}%`;

function differentialNotes({ rule }) {
  return [
    rule.multiplier && `${percentOf(rule.multiplier - 1)} of the shift's rate.`,
    rule.notOnOvertime && "It is not paid on overtime.",
    rule.exclusive &&
      !rule.notOnOvertime &&
      "On overtime it pays only what it exceeds the overtime extra by.",
  ];
}

function topUpNotes({ rule }) {
  const rate = rule.multiplier ? `, at ${formatNumber(rule.multiplier)} times the shift's rate` : "";
  return [
    `Tops shorter ${rule.perDay ? "days" : "shifts"} up to ${hoursTerm(rule.thresholdHours)}${rate}. This is not time worked.`,
  ];
}

/** For each kind of line: the `unit` of its quantity (hours, unless named), and the `workings` beneath its sum. */
const KINDS = {
  hourly: {
    workings: (line, currency, rate) =>
      line.group === "differential"
        ? differentialNotes(line)
        : line.bases.flatMap((basis) => overtimeWorkings(line.rule, rate, basis, currency)),
  },
  topUp: { workings: topUpNotes },
  perShiftHours: {
    workings: ({ rule }) => [
      `${hoursTerm(rule.perShiftHours)} of pay for each shift. This is not time worked.`,
    ],
  },
  standby: {
    workings: ({ rule }) => [
      rule.shareOfRate && `${percentOf(rule.shareOfRate)} of the rate.`,
      "Time on call is not time worked.",
    ],
  },
  banked: { workings: () => ["These are hours worked, not time off earned. They add nothing to the gross."] },
  perShift: {
    unit: "shift",
    workings: ({ rule, rate, bases }, currency) => bases.map((cut) => offsetSum(rule, cut, rate, currency)),
  },
  floor: { unit: "week", workings: ({ bases }, currency) => bases.map((basis) => floorSum(basis, currency)) },
  units: { unit: "unit", workings: () => [] },
  percent: {
    unit: "pay",
    workings: () => ["A share of this period's regular, overtime and differential pay."],
  },
};

const isOfTime = ({ kind }) => !KINDS[kind].unit;

const exactQuantity = (line) => (isOfTime(line) ? hoursIn(line.seconds) : fraction(line.quantity));

/** What a line, or one shift's share of it, is paid for: "7:20 h", "2 shifts", "12.5" or "$800.00". */
export function formatQuantity(line, { seconds, quantity }, currency) {
  if (isOfTime(line)) return formatLineTime(line, seconds);
  if (line.kind === "percent") return formatMoney(quantity, currency);
  return line.kind === "units" ? formatNumber(quantity) : plural(quantity, KINDS[line.kind].unit);
}

const PLAIN_TITLES = {
  regular: "Regular hours",
  leave: "Paid leave",
  ...Object.fromEntries(TIME_APART.map(({ key, label }) => [key, label])),
};

function rateWords(line, figure, currency) {
  if (line.kind === "percent") return `${formatNumber(line.rule.percent)}%`;
  return `${formatFigure(figure, currency)}${line.kind === "units" ? `/${line.rule.unit}` : ""}`;
}

/**
 * A line of an explained estimate as its `title`, its `sum` ("8.00 h × $20.00 = $160.00"), the sum's
 * `quantity`, `rate` and `pay`, and its `workings`.
 */
export function describeLine(line, currency) {
  const exactRate = fromText(line.exactRate);
  const figure = rateFigure(exactRate, exactQuantity(line), wholeFigure(line.pay));
  const nearest = figureOf(exactRate, figure.digits);
  const quantity = formatQuantity(line, line, currency);
  const rate = rateWords(line, figure, currency);
  const pay = formatMoney(line.pay, currency);
  const workings = [
    ...KINDS[line.kind].workings(line, currency, nearest),
    !sameFigure(figure, nearest) && ROUNDED_RATE_REMARK,
  ];
  return {
    title: line.rule ? ruleName(line.rule) : PLAIN_TITLES[line.group],
    quantity,
    rate,
    pay,
    sum: `${quantity} × ${rate} = ${pay}`,
    workings: [...new Set(workings.filter(Boolean))],
  };
}

// As many decimals as a report gives any other hours.
const REPORT_DIGITS = 4;

/** The same sum as a spreadsheet's numbers, with time in decimal hours. A percentage's quantity is the pay that it is of. */
export function plainLine(line, currency) {
  const [quantity, rate] = figuresFor(
    [exactQuantity(line), fromText(line.exactRate)],
    times,
    wholeFigure(line.pay),
    REPORT_DIGITS,
  );
  const minorDigits = currencyDigits(currency);
  const isShare = line.kind === "percent";
  return {
    quantity: plainFigure(quantity, isShare ? minorDigits : 0),
    unit: line.kind === "units" ? line.rule.unit : (KINDS[line.kind].unit ?? "hour"),
    rate: plainFigure(rate, isShare ? 0 : minorDigits),
    pay: plainAmount(line.pay, currency),
  };
}

/** Whether a shift's share of a line differs from its own quantity × rate, as it can where the line is rounded once. */
export function hasSharedRounding(line) {
  const rate = fromText(line.exactRate);
  return line.shares.some(
    (share) => roundHalfUp(times(rate, exactQuantity({ ...share, kind: line.kind }))) !== share.pay,
  );
}
