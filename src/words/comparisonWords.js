import { formatMoney, minorPerUnit } from "../utils/money";
import { TOLERANCE_HOURS } from "../paystub/check/comparison";

/** What a comparison's reader needs to know. `cashTips` is null when there are none. */
export const describeComparison = ({ cashTips }, currency) => ({
  cashTips:
    cashTips > 0
      ? `The tracked gross leaves out ${formatMoney(cashTips, currency)} of cash tips, which you took home.`
      : null,
  method:
    `Each difference is the paystub minus your records. Hours match within ${TOLERANCE_HOURS} h, and gross pay ` +
    `within ${formatMoney(minorPerUnit(currency), currency)}. Total hours include paid leave.`,
});
