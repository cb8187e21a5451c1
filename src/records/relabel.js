import { currencyDigits } from "../utils/money";

/**
 * A record with every amount in it (each field named `…Minor`, at any depth) kept at face value in
 * another currency. An amount that the new currency cannot hold comes out as a fraction.
 */
export function relabelled(record, from, to) {
  const shift = currencyDigits(to) - currencyDigits(from);
  const rescale = (minor) => (shift < 0 ? minor / 10 ** -shift : minor * 10 ** shift);
  const visit = (value, key) => {
    if (isAmount(key, value)) return rescale(value);
    if (!mayHoldAmounts(key, value)) return value;
    if (Array.isArray(value)) return value.map((item) => visit(item, ""));
    return Object.fromEntries(Object.entries(value).map(([field, inner]) => [field, visit(inner, field)]));
  };
  return visit(record, "");
}

const isAmount = (key, value) => key.endsWith("Minor") && typeof value === "number";

// A paystub's confidences are keyed by field name, and are not amounts.
const mayHoldAmounts = (key, value) => value !== null && typeof value === "object" && key !== "confidence";

export function hasWholeAmounts(value, key = "") {
  if (isAmount(key, value)) return Number.isInteger(value);
  if (!mayHoldAmounts(key, value)) return true;
  return Object.entries(value).every(([innerKey, inner]) => hasWholeAmounts(inner, innerKey));
}
