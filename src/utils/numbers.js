import { decimalMark, numberFormat } from "./locale";

const GROUPED = /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}$/;
const LONGEST_INPUT = 30;
const NOT_A_NUMBER = "Use digits, with a point or comma for decimals.";

// What Arabic, Persian, Devanagari and Japanese keypads type. Each run of digits starts with its zero.
const OTHER_DIGITS = "٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९０１２３４５６７８９";
const OTHER_MARKS = { "٫": ".", "٬": ",", "．": ".", "，": ",", "：": ":" };

export const inPlainDigits = (input) =>
  input.replace(/[^ -~]/g, (sign) =>
    OTHER_DIGITS.includes(sign) ? OTHER_DIGITS.indexOf(sign) % 10 : (OTHER_MARKS[sign] ?? sign),
  );

/** Splits digits and separators into whole and decimal digits, or says why it cannot. */
function splitNumber(text, decimals, usualDecimals) {
  const marks = text.match(/[.,]/g) ?? [];
  const lastMark = marks.at(-1);
  if (!lastMark) return { whole: text, part: "" };

  const cut = text.lastIndexOf(lastMark);
  const [before, after] = [text.slice(0, cut), text.slice(cut + 1)];
  const isGrouped = (digits) => GROUPED.test(digits.replace(/\./g, ","));
  if (marks.length === 1) {
    const isUsualDecimal =
      usualDecimals > 3 ||
      (usualDecimals === 3 && lastMark === ".") ||
      (decimals >= 3 && lastMark === decimalMark());
    if (!isGrouped(text) || isUsualDecimal) return { whole: before, part: after };
    if (usualDecimals === 0) return { whole: before + after, part: "" };
    const fix =
      decimals >= 3
        ? `use a ${decimalMark() === "," ? "comma" : "point"} for decimals`
        : `use at most ${decimals} decimals`;
    return { error: `“${text}” could be thousands or decimals. Type ${before}${after}, or ${fix}.` };
  }
  if (new Set(marks).size === 1) {
    return isGrouped(text) ? { whole: text.replace(/\D/g, ""), part: "" } : { error: NOT_A_NUMBER };
  }
  if (before.includes(lastMark) || !isGrouped(before)) return { error: NOT_A_NUMBER };
  return { whole: before.replace(/\D/g, ""), part: after };
}

/**
 * Reads a number as people type it, exactly: `{ value }` counts its smallest decimal place, and is
 * null for blank text. What is ambiguous or too precise gets `{ error }`, never a guess.
 */
export function parseScaled(input, decimals, tooPrecise, usualDecimals = decimals) {
  if (input.trim() === "") return { value: null };
  if (input.length > LONGEST_INPUT) return { error: "That is too long to be a number." };
  const text = inPlainDigits(input)
    .trim()
    .replace(/(\d)[\s'’](?=\d{3}(\D|$))/g, "$1");
  if (/^[-−(]/.test(text)) return { error: "This can't be negative." };
  if (!/^[\d.,]+$/.test(text) || !/\d/.test(text)) return { error: NOT_A_NUMBER };

  const { whole, part, error } = splitNumber(text, decimals, usualDecimals);
  if (error) return { error };
  if (/[1-9]/.test(part.slice(decimals))) {
    return { error: tooPrecise ?? (decimals ? `Use at most ${decimals} decimals.` : "Use a whole number.") };
  }
  return { value: Number(whole + part.slice(0, decimals).padEnd(decimals, "0")) };
}

export function parseDecimal(input, decimals) {
  const { value, error } = parseScaled(input, decimals);
  return error ? { error } : { value: value === null ? null : value / 10 ** decimals };
}

/** "1.5", "1,5", "×1.5" or "1.5x". */
export const parseMultiplier = (input) => parseDecimal(input.replace(/^\s*[x×]|[x×]\s*$/i, ""), 4);

/** "1,234.5", as the region writes it. */
export const formatNumber = (number, mostDecimals = 4, leastDecimals = 0) =>
  numberFormat(`number ${leastDecimals} ${mostDecimals}`, {
    minimumFractionDigits: leastDecimals,
    maximumFractionDigits: mostDecimals,
  }).format(number);

/** "1234.5" or "1234,5", for a form field; "" for no number. */
export const typedNumber = (number) => String(number ?? "").replace(".", decimalMark());

export const plural = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;

export const ordinal = (count) =>
  `${count}${{ 1: "st", 2: "nd", 3: "rd" }[count % 100 < 20 ? count % 100 : count % 10] ?? "th"}`;

export const listInWords = (items) =>
  items.length > 1 ? `${items.slice(0, -1).join(", ")} and ${items.at(-1)}` : items.join("");
