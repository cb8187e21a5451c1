import * as v from "valibot";

import { amountRule, dateRule, errorsOf } from "../../records/validation";

export const DATE_FIELDS = ["payDate", "periodStart", "periodEnd"];
export const HOUR_FIELDS = ["regularHours", "otHours", "totalHours"];

const MOST_HOURS = 999.99;

const hoursRule = v.pipe(
  v.number("Enter a number of hours."),
  v.minValue(0, "This can't be negative."),
  v.maxValue(MOST_HOURS, `The most this can be is ${MOST_HOURS} hours.`),
);

const optional = (names, rule) => Object.fromEntries(names.map((name) => [name, v.nullish(rule)]));

/** `{ field: message }`. Any one field may be blank, since stubs differ in what they print. */
export function validateStub(stub, currency) {
  const errors = errorsOf(
    {
      ...optional(DATE_FIELDS, dateRule),
      ...optional(HOUR_FIELDS, hoursRule),
      grossMinor: v.nullish(amountRule(currency)),
    },
    stub,
  );
  if (stub.periodStart && stub.periodEnd && stub.periodEnd < stub.periodStart) {
    errors.periodEnd ??= "The period can't end before it starts.";
  }
  if ([...HOUR_FIELDS, "grossMinor"].every((name) => stub[name] == null)) {
    errors.grossMinor = "Enter the gross pay or some hours, so there is something to compare.";
  }
  return errors;
}

/** Whether two records look like one piece of paper. A field that either leaves blank proves nothing. */
export function isSameStub(a, b) {
  const shared = (names) => names.filter((name) => a[name] != null && b[name] != null);
  const [dates, figures] = [shared(DATE_FIELDS), shared([...HOUR_FIELDS, "grossMinor"])];
  const coverSameTime = dates.length > 0 || (a.periodId !== null && a.periodId === b.periodId);
  return coverSameTime && figures.length > 0 && [...dates, ...figures].every((name) => a[name] === b[name]);
}
