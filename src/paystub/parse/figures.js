const CURRENCY =
  /(us|ca?|au?|nz|s)?\$|[£€¥₹₱]|^(usd|cad|aud|nzd|eur|gbp|chf|inr|php|kr|rs\.?)|(usd|cad|aud|nzd|eur|gbp|chf|kr)$/g;
const PER_HOUR = /\/(h|hr|hour)$/;
const IN_HOURS = /(h|hrs?|hours)$/;

/** Whether the stub writes 1.234,56 rather than 1,234.56. */
export function usesDecimalComma(words) {
  const count = (pattern) => words.filter((word) => pattern.test(word.text)).length;
  return count(/\d,\d\d\D?$/) > count(/^[^.]*\d\.\d\d\D?$/);
}

function splitDecimals(digits, { decimalComma, currencyDigits }) {
  const [, whole, mark, tail] = digits.match(/^(.*?)([.,])(\d+)$/) ?? [];
  if (!mark) return [digits, ""];
  const isOwnMark = mark === (decimalComma ? "," : ".") && !whole.includes(mark);
  const isGrouping = tail.length === 3 && /[1-9]/.test(whole) && (!isOwnMark || currencyDigits === 0);
  // Recognition turns 1,234.56 into 1,23456: the point is lost, and the mark left is a grouping one.
  return isGrouping || tail.length === 5 ? [digits, ""] : [whole, tail];
}

/** Reads one printed number, or returns null. `unit` is what its sign or suffix says it counts. */
export function parseFigure(printed, style) {
  let text = printed
    .toLowerCase()
    .replace(/^[*+@=:×]+|[*+:;,.]+$/g, "")
    .replace(/^([^(]*)\)$/, "$1");
  let unit = null;
  if (PER_HOUR.test(text)) unit = "rate";
  else if (IN_HOURS.test(text)) unit = "hours";
  else if (text.search(CURRENCY) >= 0) unit = "money";
  text = text.replace(PER_HOUR, "").replace(IN_HOURS, "").replace(CURRENCY, "");

  const clock = text.match(/^(\d{1,3})[:h]([0-5]\d)m?$/);
  if (clock) return { value: Number(clock[1]) + clock[2] / 60, decimals: 2, unit: "hours", isClock: true };

  const sign = /^-|-$|^\(.*\)$/.test(text) ? -1 : 1;
  text = text.replace(/^[-(]|[-)]$/g, "").replace(/'/g, "");
  if (/\d[.,][\do]{2}$/.test(text)) text = text.replace(/^[s§]/, "").replace(/o/g, "0");
  if (!/^[.,]?\d+([.,]\d+)*$/.test(text)) return null;
  const [whole, fraction] = splitDecimals(text, style);
  const value = sign * Number(`${whole.replace(/\D/g, "") || 0}.${fraction || 0}`);
  return Math.abs(value) < 1e9 ? { value, decimals: fraction.length, unit, isExact: style.exactText } : null;
}

/** What a figure may stand for, given that recognition drops decimal points. */
export function possibleValues({ value, decimals, isExact }) {
  if (isExact || decimals > 0 || Math.abs(value) < 10) return [value];
  return [value, value / 100, value / 10, value / 10000];
}

export const sumOf = (values) => values.reduce((sum, value) => sum + value, 0);
export const isSameFigure = (a, b) => Math.abs(a - b) < 0.0051;
export const roundHours = (hours) => Math.round(hours * 100) / 100;
