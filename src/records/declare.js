import * as v from "valibot";

import { remembering } from "../utils/remembering";
import { blanksOf, checksOf, group } from "./fields";

/** A batch has thousands of records, most of whose fields are as in the one before and need no second look. */
function fieldChecker(checks, blanks) {
  const fields = Object.entries(checks).map(([name, check]) => ({ name, check, lastSound: {} }));
  // In the order of `errorsOf`, whose first message is the one that a toast shows.
  fields.reverse();
  return (record) => {
    const errors = {};
    for (const field of fields) {
      const value = field.name in record ? record[field.name] : blanks[field.name];
      if (value === field.lastSound) continue;
      const { issues } = v.safeParse(field.check, value, { abortPipeEarly: true });
      if (issues) errors[field.name] = issues[0].message;
      else field.lastSound = value;
    }
    return errors;
  };
}

/**
 * A kind of record. Its table, its check on a restore, its blank and its validation follow from this.
 *
 * - `fields`: see `fields.js`. With `rest`, any other field is kept too, in a column of that name.
 * - `indexes`: the fields of each index.
 * - `faultOf(record, job)`: for a restored record of the right shape, the field that still makes it unusable.
 * - `upgrades`: for each format, a step from the table as the format before had it. A step takes
 *   `(records, { now, tables })`, and fields that it leaves out get their blanks.
 */
export function declareRecord({ fields, rest = null, indexes = [], upgrades = {}, ...others }) {
  const blanks = blanksOf(fields);
  const checkerFor = remembering((currency) => fieldChecker(checksOf(fields, currency), blanks));

  const blank = (values) => ({ ...blanks, ...values });
  const names = Object.keys(fields);
  function asStored(record) {
    const stored = rest ? { ...record } : {};
    for (const name of names) stored[name] = record[name] ?? blanks[name];
    return stored;
  }
  return {
    ...others,
    fields,
    rest,
    indexes,
    upgrades,
    shape: group(fields).shape,
    blank,
    /** The record as its table would give it back. */
    asStored,
    /** The errors of each field taken alone. */
    fieldErrors: (record, currency) => checkerFor(currency)(record),
  };
}
