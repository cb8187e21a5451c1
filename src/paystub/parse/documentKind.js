// Receipts and bills also have rows that multiply out, so a page must say that it is about pay.

import { sumOf } from "./figures";

const WORDS_OF_A_SENTENCE = 8;

const signs = (list) => list.split(/\s*;\s*/).map((source) => new RegExp(`\\b(${source})\\b`));

const OF_PAYROLL =
  signs(String.raw`pay ?(stub|slip|check|cheque|advice|statement|roll)s?; earnings?; wages?|salary;
  gross (pay|earnings|wages|income)|total gross|ytd gross; nett? (pay|check|wages)|take.home; gross;
  pay (period|date|day|cycle)|(period|week) (end|begin)\w*; employee|employer; deductions?|withh\w+; over.?time|ot;
  y.?t.?d|year.to.date; fica|medicare|social security|fitw|oasdi|federal (income )?tax;
  paye|payg|national insurance|tax code|prsi|cpp|superannuation|kiwisaver; pto|vacation|annual leave|sick;
  (regular|reg|ordinary|basic|normal|total) (pay|hours|hrs)|hours worked|hourly; brutto\w*|salaire|lohn\w*`);
const OF_TRADE =
  signs(String.raw`invoice; receipt; bill(ing|ed)?( to)?; (amount|balance|total|payment) due|due date|due by;
  sub.?total; sales tax|vat|gst|hst; gal(lons?)?|lit(re|er)s?|pump|unleaded|diesel|fuel; kwh|therms?|meter|usage;
  cashier|change due|tendered; visa|mastercard|amex|debit card|approved|auth; customer|thank you|thanks;
  price|items?|sku; charges; (previous|opening|closing|new) balance|minimum payment; quot(e|ation)|purchase|order (no|number|total)`);

/** A handbook or a contract speaks of pay too, in sentences and with hardly an amount. */
function isProse(cells) {
  const lengths = cells.map(({ text }) => text.split(" ").length);
  const inSentences = sumOf(lengths.filter((words) => words >= WORDS_OF_A_SENTENCE));
  return inSentences > 0.7 * sumOf(lengths) && cells.filter(({ decimals }) => decimals > 1).length < 4;
}

/** "stub", "other", or "unclear" for a page with too little on it to tell. */
export function kindOfDocument(page) {
  if (isProse(page.rows.flat())) return "other";
  const text = page.rows.flatMap((cells) => cells.map((cell) => cell.text)).join(" ");
  const [payroll, trade] = [OF_PAYROLL, OF_TRADE].map((all) => all.filter((sign) => sign.test(text)).length);
  if (payroll >= 2 * trade + 2) return "stub";
  const hasHours = /\b(hours|hrs)\b/.test(text) && /\b(reg(ular)?|ordinary|basic)\b/.test(text);
  return payroll + Number(hasHours) > trade && (trade === 0 || payroll > 2) ? "unclear" : "other";
}
