import { inPlainDigits, parseDecimal, typedNumber } from "./numbers";

export const HOUR_SECONDS = 3600;
const HUNDREDTH_SECONDS = 36;

export const secondsOf = (hours) => Math.round(hours * 100) * HUNDREDTH_SECONDS;

export const toHundredths = (seconds) => Math.round(seconds / HUNDREDTH_SECONDS) * HUNDREDTH_SECONDS;

const twoDigits = (number) => String(number).padStart(2, "0");

/** "7.33 h" */
export const formatHours = (seconds) => `${typedNumber((toHundredths(seconds) / HOUR_SECONDS).toFixed(2))} h`;

/** "7:20:05" */
export function formatStopwatch(seconds) {
  const minutes = Math.floor(seconds / 60);
  return `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}:${twoDigits(seconds % 60)}`;
}

export const isWholeHundredths = (seconds) => seconds % HUNDREDTH_SECONDS === 0;

/** "7:20 h" */
export const formatHoursAndMinutes = (seconds) => `${formatStopwatch(seconds).replace(/:00$/, "")} h`;

/** "7.50 h" where two decimals are exact, otherwise "7:20 h". */
export const formatExactHours = (seconds) =>
  (isWholeHundredths(seconds) ? formatHours : formatHoursAndMinutes)(seconds);

/** "7.5" or "7:20", for a form field. */
export const typedDuration = (seconds) =>
  isWholeHundredths(seconds)
    ? typedNumber(seconds / HUNDREDTH_SECONDS / 100)
    : formatStopwatch(seconds).replace(/:00$/, "");

const HOURS_AND_MINUTES = /^(\d{1,3})\s*(?::|h)\s*([0-5]\d)\s*(?:m|min|h)?$/i;

const withoutUnit = (input) => input.replace(/(\d)\s*(h|hrs?|hours?)\s*$/i, "$1");

/** Reads "7.5", "7,5 h" or "7:30" as `{ value }` in seconds, null when blank, or `{ error }`. */
export function parseDuration(input) {
  const [, hours, minutes] = inPlainDigits(input).trim().match(HOURS_AND_MINUTES) ?? [];
  if (hours) return { value: hours * HOUR_SECONDS + minutes * 60 };
  const { value, error } = parseDecimal(withoutUnit(inPlainDigits(input)), 2);
  return error ? { error } : { value: value === null ? null : secondsOf(value) };
}

/** The same spellings, as hours with up to two decimals. */
export function parseHours(input) {
  const { value, error } = parseDuration(input);
  if (error || value === null) return error ? { error } : { value };
  if (isWholeHundredths(value)) return { value: value / HUNDREDTH_SECONDS / 100 };
  return { error: `Use hours with at most two decimals, such as ${formatHours(value)}.` };
}

/** Hours as a paystub counts them, to the nearest hundredth: "38:20" is 38.33. */
export function parseRoundedHours(input) {
  const { value, error } = parseDuration(input);
  return error ? { error } : { value: value === null ? null : Math.round(value / HUNDREDTH_SECONDS) / 100 };
}

/** Reads "30", "30 min" or "0:30" as whole minutes. */
export function parseMinutes(typed) {
  const input = inPlainDigits(typed);
  if (/[:h]/i.test(input)) {
    const { value, error } = parseDuration(input);
    if (!error && value % 60 === 0) return { value: value / 60 };
  }
  const { value, error } = parseDecimal(input.replace(/(\d)\s*(m|mins?|minutes?)\s*$/i, "$1"), 0);
  return error ? { error: "Use whole minutes, such as 30." } : { value };
}
