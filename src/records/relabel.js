import { RATE_DIGITS, currencyDigits } from "../utils/money";

const RATE_FIELD = /(rate|perHour|perUnit|lessPayAbove)Minor$/i;

// These are keyed by field names or by the user's own words, and hold no amounts.
const NOT_AMOUNTS = ["confidence", "quantities", "stubLabels"];

const isAmount = (key, value) => key.endsWith("Minor") && typeof value === "number";

const mayHoldAmounts = (key, value) =>
  value !== null && typeof value === "object" && !NOT_AMOUNTS.includes(key);

// No amount has 15 digits, so this drops only the error of binary fractions.
const scaled = (value, digits) => Number((value * 10 ** digits).toPrecision(15));

/**
 * A record with every amount in it (each field named `…Minor`, at any depth) kept at face value in
 * another currency. An amount that the new currency cannot hold comes out as a fraction.
 */
export function relabelled(record, from, to) {
  const digits = currencyDigits(to) - currencyDigits(from);
  const visit = (value, key) => {
    if (isAmount(key, value)) return scaled(value, digits);
    if (!mayHoldAmounts(key, value)) return value;
    if (Array.isArray(value)) return value.map((item) => visit(item, ""));
    return Object.fromEntries(Object.entries(value).map(([field, inner]) => [field, visit(inner, field)]));
  };
  return digits === 0 ? record : visit(record, "");
}

/** Whether every amount is whole, and every rate within its extra decimals. */
export function fitsCurrency(value, key = "") {
  if (isAmount(key, value)) return Number.isInteger(scaled(value, RATE_FIELD.test(key) ? RATE_DIGITS : 0));
  if (!mayHoldAmounts(key, value)) return true;
  return Object.entries(value).every(([innerKey, inner]) => fitsCurrency(inner, innerKey));
}
