import currencyCodes from "currency-codes";

import { parseScaled } from "./numbers";

// ISO 4217 as bundled, not the device's Intl data, so a currency's decimals are the same everywhere.
export const CURRENCIES = currencyCodes.data.map(({ code, currency, digits }) => ({
  code,
  name: currency,
  digits,
}));

const DIGITS = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

export const isCurrency = (code) => DIGITS.has(code);

export const currencyDigits = (currency) => DIGITS.get(currency);

export const minorPerUnit = (currency) => 10 ** currencyDigits(currency);

/** How many more decimals a rate has than its currency. */
const RATE_DIGITS = 2;

const formatters = new Map();

function formatterFor(currency, mostDigits) {
  const key = `${currency} ${mostDigits}`;
  if (!formatters.has(key)) {
    const digits = { minimumFractionDigits: currencyDigits(currency), maximumFractionDigits: mostDigits };
    formatters.set(key, new Intl.NumberFormat("en-US", { style: "currency", currency, ...digits }));
  }
  return formatters.get(key);
}

/** "$1,234.50". `extraDigits` lets a fraction of the minor unit show, where there is one. */
export function formatMoney(minor, currency, extraDigits = 0) {
  const formatter = formatterFor(currency, currencyDigits(currency) + extraDigits);
  return `${minor < 0 ? "−" : ""}${formatter.format(Math.abs(minor) / minorPerUnit(currency))}`;
}

export const formatMoneyChange = (minor, currency) =>
  `${minor > 0 ? "+" : ""}${formatMoney(minor, currency)}`;

export const formatRate = (minor, currency, extraDigits = RATE_DIGITS) =>
  `${formatMoney(minor, currency, extraDigits)}/h`;

export const currencySymbol = (currency) => formatMoney(0, currency).replace(/[\d.\s]/g, "");

/** "1234.50", for a form field or a spreadsheet; "" for no amount. */
export const plainAmount = (minor, currency) =>
  minor == null ? "" : (minor / minorPerUnit(currency)).toFixed(currencyDigits(currency));

/** "18.50" or "18.255", with no more of a rate's extra decimals than it needs. */
export function plainRate(minor, currency) {
  if (minor == null) return "";
  const text = (minor / minorPerUnit(currency)).toFixed(currencyDigits(currency) + RATE_DIGITS);
  return text.replace(/0{1,2}$/, "").replace(/\.$/, "");
}

const SIGN = "[$£¥￥₹€₩₪₫₱₦₴₺₽฿円]";
const SIGN_IN_LETTERS = "(?:kr|Rs|Rp|Fr)\\.?|KD|RM|zł|Kč|Ft";
const SIGN_AT_EITHER_END = new RegExp(
  `^(?:[A-Z]{0,2}${SIGN}|${SIGN_IN_LETTERS})|(?:${SIGN}|${SIGN_IN_LETTERS})$`,
  "i",
);
// "15.50/h", and "150:-" or "15,-" for a whole amount.
const ENDING = /\s*\/\s*(h|hr|hour)$|[:,.][-–]$/i;

function parseMoney(input, currency, extraDigits, noun) {
  const digits = currencyDigits(currency) + extraDigits;
  const number = input
    .trim()
    .replace(ENDING, "")
    .replace(new RegExp(`^${currency}|${currency}$`, "i"), "")
    .trim()
    .replace(SIGN_AT_EITHER_END, "");
  if (number.trim() === "" && input.trim() !== "") return { error: "Add the amount in digits." };
  const tooPrecise = `${currency} ${noun} have ${digits ? `at most ${digits}` : "no"} decimals.`;
  const { value, error } = parseScaled(number, digits, tooPrecise, currencyDigits(currency));
  return error ? { error } : { value: value === null ? null : value / 10 ** extraDigits };
}

/** Reads a typed amount into minor units: `{ value }`, null when blank, or `{ error }`. */
export const parseAmount = (input, currency) => parseMoney(input, currency, 0, "amounts");

/** The same for a rate, which may hold a fraction of the minor unit: "18.255" is 1825.5 cents. */
export const parseRate = (input, currency) => parseMoney(input, currency, RATE_DIGITS, "rates");
