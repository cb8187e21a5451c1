import { currencyDigits } from "../utils/money";

/**
 * A record with every amount in it (each field named `…Minor`, at any depth) kept at face value in
 * another currency. An amount that the new currency cannot hold comes out as a fraction.
 */
export function relabelled(record, from, to) {
  const shift = currencyDigits(to) - currencyDigits(from);
  const rescale = (minor) => (shift < 0 ? minor / 10 ** -shift : minor * 10 ** shift);
  return JSON.parse(JSON.stringify(record), (key, value) => (isAmount(key, value) ? rescale(value) : value));
}

const isAmount = (key, value) => key.endsWith("Minor") && typeof value === "number";

export function hasWholeAmounts(value, key = "") {
  if (isAmount(key, value)) return Number.isInteger(value);
  if (value === null || typeof value !== "object") return true;
  return Object.entries(value).every(([innerKey, inner]) => hasWholeAmounts(inner, innerKey));
}
