import * as v from "valibot";

import { declareRecord } from "./declare";
import {
  amount,
  anything,
  checked,
  date,
  group,
  id,
  idIn,
  instant,
  listOf,
  mapOf,
  number,
  optional,
  text,
} from "./fields";

export const DATE_FIELDS = ["payDate", "periodStart", "periodEnd"];
export const HOUR_FIELDS = ["regularHours", "otHours", "totalHours"];

const MOST_HOURS = 999.99;

const hours = checked(number, () =>
  v.pipe(
    v.number("Enter a number of hours."),
    v.minValue(0, "This can't be negative."),
    v.maxValue(MOST_HOURS, `The most this can be is ${MOST_HOURS} hours.`),
  ),
);

const each = (names, field) => Object.fromEntries(names.map((name) => [name, optional(field)]));

const LINE = { label: optional(text()), ...each(["hours", "rateMinor", "amountMinor"], number) };

export const PAYSTUB = declareRecord({
  fields: {
    id,
    jobId: idIn("jobs"),
    periodId: optional(idIn("periods")),
    ...each(DATE_FIELDS, date),
    ...each(HOUR_FIELDS, hours),
    grossMinor: optional(amount()),
    lines: listOf(group(LINE)),
    imageName: optional(text()),
    rawText: text(),
    confidence: mapOf(anything),
    createdAt: checked(instant, null),
  },
  indexes: [["jobId", "periodId"], ["periodId"], ["jobId", "grossMinor"]],
});

/** Any one field may be blank, since stubs differ in what they print. */
export function validateStub(stub, currency) {
  const errors = PAYSTUB.fieldErrors(stub, currency);
  if (stub.periodStart && stub.periodEnd && stub.periodEnd < stub.periodStart) {
    errors.periodEnd ??= "The period can't end before it starts.";
  }
  if ([...HOUR_FIELDS, "grossMinor"].every((name) => stub[name] == null)) {
    errors.grossMinor = "Enter the gross pay or some hours, so there is something to compare.";
  }
  return errors;
}
