// A choice of dates is `{ kind, date, taxYearStart, custom }`. Its month or year is the one around `date`.

import { dateRule, errorsOf } from "../../records/validation";
import { monthAround, yearAround } from "../../reports/ranges";

const RANGES = {
  period: (_, period) => period,
  month: ({ date }) => monthAround(date),
  year: ({ date }) => yearAround(date),
  taxYear: ({ date, taxYearStart }) => yearAround(date, taxYearStart),
  custom: ({ custom }) => custom,
};

/** The chosen `{ start, end }`. `period` is the pay period that the screen was opened from. */
export const rangeOf = (choice, period) => RANGES[choice.kind](choice, period);

export function rangeErrors(range) {
  const errors = errorsOf({ start: dateRule, end: dateRule }, range);
  return errors.start || errors.end || range.start <= range.end
    ? errors
    : { end: "The last day can't be before the first." };
}
