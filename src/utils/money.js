import currencyCodes from "currency-codes";

import { numberFormat, oncePerRegion } from "./locale";
import { parseScaled, typedNumber } from "./numbers";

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
export const RATE_DIGITS = 2;

const formatterFor = (currency, mostDigits) =>
  numberFormat(`${currency} ${mostDigits}`, {
    style: "currency",
    currency,
    minimumFractionDigits: currencyDigits(currency),
    maximumFractionDigits: mostDigits,
  });

/** "$1,234.50" or "1.234,50 €". `extraDigits` lets a fraction of the minor unit show, where there is one. */
export function formatMoney(minor, currency, extraDigits = 0) {
  const formatter = formatterFor(currency, currencyDigits(currency) + extraDigits);
  return `${minor < 0 ? "−" : ""}${formatter.format(Math.abs(minor) / minorPerUnit(currency))}`;
}

export const formatMoneyChange = (minor, currency) =>
  `${minor > 0 ? "+" : ""}${formatMoney(minor, currency)}`;

export const formatRate = (minor, currency, extraDigits = RATE_DIGITS) =>
  `${formatMoney(minor, currency, extraDigits)}/h`;

const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;

/** The currency's sign, on the side of the number where the region puts it. */
export function currencySigns(currency) {
  const [before, after] = formatMoney(0, currency)
    .replace(DIRECTION_MARKS, "")
    .split(/0(?:\D0+)?/);
  return { before: before.trim(), after: after.trim() };
}

/** "1234.50", for a spreadsheet; "" for no amount. */
export const plainAmount = (minor, currency) =>
  minor == null ? "" : (minor / minorPerUnit(currency)).toFixed(currencyDigits(currency));

/** "18.50" or "18.255", with no more of a rate's extra decimals than it needs. */
export function plainRate(minor, currency) {
  if (minor == null) return "";
  const text = (minor / minorPerUnit(currency)).toFixed(currencyDigits(currency) + RATE_DIGITS);
  return text.replace(/0{1,2}$/, "").replace(/\.$/, "");
}

/** As `plainAmount` and `plainRate`, with the region's decimal mark, for a form field. */
export const typedAmount = (minor, currency) => typedNumber(plainAmount(minor, currency));

export const typedRate = (minor, currency) => typedNumber(plainRate(minor, currency));

const SIGN = "[$£¥￥₹€₩₪₫₱₦₴₺₽฿円]";
const SIGN_IN_LETTERS = "(?:kr|Rs|Rp|Fr)\\.?|KD|RM|zł|Kč|Ft";
const SIGN_AT_EITHER_END = new RegExp(
  `^(?:[A-Z]{0,2}${SIGN}|${SIGN_IN_LETTERS})|(?:${SIGN}|${SIGN_IN_LETTERS})$`,
  "i",
);
// "15.50/h", and "150:-" or "15,-" for a whole amount.
const ENDING = /\s*\/\s*(h|hr|hour)$|[:,.][-–]$/i;

/** The currency's code, or its sign in this region, at either end. */
const ownSigns = (currency) =>
  oncePerRegion(`signs of ${currency}`, () => {
    const { before, after } = currencySigns(currency);
    const signs = [currency, before || after].map((sign) => sign.replace(/[$.()]/g, "\\$&")).join("|");
    return new RegExp(`^(?:${signs})|(?:${signs})$`, "i");
  });

function parseMoney(input, currency, extraDigits, noun) {
  const digits = currencyDigits(currency) + extraDigits;
  const number = input
    .replace(DIRECTION_MARKS, "")
    .trim()
    .replace(ENDING, "")
    .replace(ownSigns(currency), "")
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
