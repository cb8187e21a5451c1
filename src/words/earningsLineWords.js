import { PAY_GROUPS } from "../pay/totals";
import { BACK_PAY, IGNORED, meaningOfRule } from "../paystub/check/labels";
import { formatExactHours } from "../utils/hours";
import { formatMoney, formatRate } from "../utils/money";
import { hoursText } from "./comparisonWords";
import { ruleName } from "./ruleWords";

const PLAIN_NAMES = {
  ...Object.fromEntries(PAY_GROUPS.map(({ key, label }) => [key, label])),
  [BACK_PAY]: "Back pay",
  [IGNORED]: "Something else: leave it out",
};

export function meaningName(meaning, rules) {
  const rule = rules.filter((each) => meaningOfRule(each) === meaning).at(-1);
  return rule ? ruleName(rule) : PLAIN_NAMES[meaning];
}

export const labelText = (label) => label?.trim() || "No label";

/** "8.00 h · $20.00/h · $160.00", of whatever a line prints. It is not a product, as it may be misread. */
export const printedFigures = ({ hours, rateMinor, amountMinor }, currency) =>
  [
    hours != null && hoursText(hours),
    rateMinor != null && formatRate(rateMinor, currency),
    amountMinor != null && formatMoney(amountMinor, currency),
  ]
    .filter(Boolean)
    .join(" · ");

/** The same for the pieces of the breakdown that a line stands beside. */
export function trackedFigures({ seconds, rates, pay }, currency) {
  const isOneRate = seconds > 0 && rates[0] != null && rates.every((rate) => rate === rates[0]);
  return [
    seconds > 0 && formatExactHours(seconds),
    isOneRate && formatRate(rates[0], currency),
    formatMoney(pay, currency),
  ]
    .filter(Boolean)
    .join(" · ");
}

export const wrongProductText = (productMinor, currency) =>
  `Hours × rate comes to ${formatMoney(productMinor, currency)}. Check this line.`;

export function wrongSumText(name, sum, currency) {
  if (name === "grossMinor") return `The earnings lines add up to ${formatMoney(sum, currency)}.`;
  return name === "totalHours"
    ? `The other hours entered add up to ${hoursText(sum)}.`
    : `The earnings lines give ${hoursText(sum)}.`;
}

export const labelQuestion = (label) => (label ? `What is “${label}”?` : "What is the line with no label?");
