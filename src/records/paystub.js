import * as v from "valibot";

import { later } from "../utils/calendar";
import { minorPerUnit } from "../utils/money";
import { declareRecord } from "./declare";
import {
  amount,
  anything,
  checked,
  checksOf,
  date,
  flag,
  group,
  id,
  idIn,
  instant,
  listOf,
  mapOf,
  number,
  oneOf,
  optional,
  text,
} from "./fields";
import { LIMITS, errorsOf } from "./validation";

export const DATE_FIELDS = ["payDate", "periodStart", "periodEnd"];
export const HOUR_FIELDS = ["regularHours", "otHours", "totalHours"];
export const PAY_FIELDS = [...HOUR_FIELDS, "grossMinor"];

const MOST_HOURS = 999.99;
export const MOST_LINES = 60;

const hours = checked(number, () =>
  v.pipe(
    v.number("Enter a number of hours."),
    v.minValue(0, "This can't be negative."),
    v.maxValue(MOST_HOURS, `The most this can be is ${MOST_HOURS} hours.`),
  ),
);

const each = (names, field) => Object.fromEntries(names.map((name) => [name, optional(field)]));

// A correction's line can be negative.
const TOO_LARGE = "This is too large for a paystub.";
const signed = (mostOf) =>
  optional(
    checked(number, (currency) =>
      v.pipe(
        v.number(),
        v.check((value) => Math.abs(value) <= mostOf(currency), TOO_LARGE),
      ),
    ),
  );
const mostMinor = (currency) => LIMITS.amountUnits * minorPerUnit(currency);

/** `countsIn` is the total that the line's hours are part of, if any. */
const LINE = {
  label: optional(text(LIMITS.note)),
  // A line may count miles or pieces here.
  hours: signed(() => LIMITS.amountUnits),
  rateMinor: signed(mostMinor),
  amountMinor: signed(mostMinor),
  countsIn: optional(oneOf(HOUR_FIELDS)),
};

/** The part of this stub's gross, and of its hours, that pays for the period from `start` to `end`. */
const BACK_PAY = { start: date, end: date, amountMinor: amount(1), ...each(HOUR_FIELDS, hours) };

/** What the user did about the period's difference, and the `gaps` that it had then. */
const FOLLOW_UP = {
  state: oneOf(["asked", "explained", "repaid"]),
  on: checked(date, null),
  gaps: group({ ...each(HOUR_FIELDS, number), grossMinor: optional(number) }),
};

export const PAYSTUB = declareRecord({
  fields: {
    id,
    jobId: idIn("jobs"),
    periodId: optional(idIn("periods")),
    ...each(DATE_FIELDS, date),
    ...each(HOUR_FIELDS, hours),
    grossMinor: optional(amount()),
    lines: listOf(group(LINE), MOST_LINES, `A paystub can have at most ${MOST_LINES} lines.`),
    // The totals that are not printed, and so follow the figures that they were added from.
    workedOut: listOf(oneOf(PAY_FIELDS)),
    backPay: listOf(group(BACK_PAY)),
    // The last day that `backPay` reaches, by which a period finds the stubs that repay it.
    repaysThrough: optional(date),
    followUp: optional(group(FOLLOW_UP)),
    // Whether its period may still have an open difference, so that Home need not figure every period.
    isWatched: flag,
    imageName: optional(text()),
    rawText: text(),
    confidence: mapOf(anything),
    createdAt: checked(instant, null),
  },
  indexes: [
    ["jobId", "periodId"],
    ["periodId"],
    ["jobId", "grossMinor"],
    ["jobId", "repaysThrough"],
    ["jobId", "createdAt"],
    ["jobId", "isWatched", "createdAt"],
  ],
});

export const withBackPay = (stub, backPay) => ({
  ...stub,
  backPay,
  repaysThrough: backPay.length > 0 ? backPay.map(({ end }) => end).reduce(later) : null,
});

/** How much of one of the stub's totals is back pay. */
export const backPayIn = ({ backPay }, name) =>
  backPay.reduce((sum, part) => sum + (part[name === "grossMinor" ? "amountMinor" : name] ?? 0), 0);

/** Any one field may be blank, since stubs differ in what they print. */
export function validateStub(stub, currency) {
  const errors = PAYSTUB.fieldErrors(stub, currency);
  if (stub.periodStart && stub.periodEnd && stub.periodEnd < stub.periodStart) {
    errors.periodEnd ??= "The period can't end before it starts.";
  }
  if (PAY_FIELDS.every((name) => stub[name] == null)) {
    errors.grossMinor = "Enter the gross pay or some hours, so there is something to compare.";
  }
  for (const name of PAY_FIELDS) {
    if (stub[name] == null || stub[name] + 0.001 >= backPayIn(PAYSTUB.blank(stub), name)) continue;
    errors[name] ??= "This is less than the back pay in it. Change that first, in the comparison.";
  }
  return errors;
}

export const validateLine = (line, currency) => errorsOf(checksOf(LINE, currency), line);

export const validateBackPay = (part, currency) => errorsOf(checksOf(BACK_PAY, currency), part);
