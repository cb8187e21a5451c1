import { dateOf } from "../../utils/calendar";
import { tipsOf } from "../totals";
import { ZERO, fraction, hoursIn, larger, minus, plus, roundHalfUp, sumOf, times, toText } from "./fraction";
import { unitWagesOf } from "./units";

/** What a week's shifts under a floor earned against it, and the `price` that makes up any shortfall. */
export function settleFloor({ firstDay, works }, prices) {
  const payAt = (rateOf) => sumOf(works, ({ terms, seconds }) => times(rateOf(terms), hoursIn(seconds)));
  const due = payAt(({ floor }) => floor.rate);
  const wages = payAt(({ rate }) => rate);
  const tips = works.reduce((sum, { shift }) => sum + tipsOf(shift), 0);
  const unitPay = sumOf(works, unitWagesOf);
  const amount = roundHalfUp(larger(ZERO, minus(due, plus(plus(wages, unitPay), fraction(tips)))));
  const { rule } = works[works.length - 1].terms.floor;
  return {
    price: amount > 0 ? prices.get("differential", rule, fraction(amount), "floor") : null,
    basis: {
      rule,
      start: dateOf(firstDay),
      end: dateOf(firstDay + 6),
      seconds: works.reduce((sum, { seconds }) => sum + seconds, 0),
      due: toText(due),
      wages: toText(wages),
      tips,
      unitPay: toText(unitPay),
      amount,
    },
  };
}
