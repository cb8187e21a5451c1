// What the forms ask of a value. Each `validate…` returns `{ field: message }`, empty when the record is
// sound. Forms show these beside their fields, and the store refuses a record that has any.

import * as v from "valibot";

import { FIRST_DATE, LAST_DATE, isClockTime, isDate } from "../utils/calendar";
import { formatMoney, minorPerUnit } from "../utils/money";

export const LIMITS = {
  name: 40,
  note: 200,
  rateUnits: 9_999_999,
  amountUnits: 99_999_999,
  multiplier: 10,
  paidMinutes: 24 * 60,
  breakMinutes: 24 * 60,
  reminderHours: 24,
};

export function errorsOf(rules, record) {
  // Spelling out absent fields gets each its own message, in place of the library's "missing key".
  const input = Object.fromEntries(Object.keys(rules).map((field) => [field, record[field]]));
  const { issues = [] } = v.safeParse(v.object(rules), input, { abortPipeEarly: true });
  return Object.fromEntries(issues.reverse().map(({ path, message }) => [path[0].key, message]));
}

export const hasErrors = (errors) => Object.keys(errors).length > 0;

export const isSet = (value) => value != null && value.length !== 0;

/** With a `missing` message, the text may not be blank. */
export const textRule = (most, missing) =>
  v.pipe(
    v.string(missing),
    v.check((value) => !missing || value.trim() !== "", missing),
    v.check((value) => [...value].length <= most, `Use at most ${most} characters.`),
  );

export const dateRule = v.pipe(
  v.string("Choose a date."),
  v.check(isDate, "Choose a date."),
  v.check((value) => FIRST_DATE <= value && value <= LAST_DATE, "Choose a date from 2000 to 2099."),
);

export const clockTimeRule = v.pipe(v.string("Choose a time."), v.check(isClockTime, "Choose a time."));

export const instantRule = v.pipe(v.number("Choose a date and time."), v.finite("Choose a date and time."));

export const weekdayRule = v.picklist([0, 1, 2, 3, 4, 5, 6], "Choose a day of the week.");

export const wholeNumberRule = (least, most, message) =>
  v.pipe(v.number(message), v.integer(message), v.minValue(least, message), v.maxValue(most, message));

export const hasDecimals = (most, message = `Use at most ${most} decimals.`) =>
  v.check((value) => Number(value.toFixed(most)) === value, message);

function moneyRule(currency, mostUnits, isAboveZero) {
  const most = mostUnits * minorPerUnit(currency);
  return v.pipe(
    v.number("Enter an amount."),
    isAboveZero ? v.gtValue(0, "Enter an amount above 0.") : v.minValue(0, "This can't be negative."),
    v.maxValue(most, () => `The most this can be is ${formatMoney(most, currency)}.`),
  );
}

/** An amount for each hour or unit. */
export const rateRule = (currency) =>
  v.pipe(
    moneyRule(currency, LIMITS.rateUnits, true),
    hasDecimals(2, "A rate can have two more decimals than its currency."),
  );

/** `least` is 0, or 1 for an amount that must be above zero. */
export const amountRule = (currency, least = 0) =>
  v.pipe(
    moneyRule(currency, LIMITS.amountUnits, least > 0),
    v.integer("This has more decimals than the currency."),
  );
