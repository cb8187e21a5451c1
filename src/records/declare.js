import * as v from "valibot";

import { blanksOf, checksOf, group } from "./fields";
import { errorsWith } from "./validation";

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
  // A batch validates thousands of records, and building the schema costs more than running it.
  const schemas = new Map();
  const schemaFor = (currency) =>
    schemas.get(currency) ?? schemas.set(currency, v.object(checksOf(fields, currency))).get(currency);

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
    fieldErrors: (record, currency) => errorsWith(schemaFor(currency), blank(record)),
  };
}
