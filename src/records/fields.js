// The kinds of field that records are declared with. A field has:
// - `column`: how SQLite holds it, as "text", "number", "flag" or "json";
// - `shape`: what a restored value must be. This is looser than the forms, because the app stores
//   values that no form would take, such as the date on a phone whose clock is wrong;
// - `blank`: its value in a new record, and in an old one that lacks it;
// - `check(currency)`: what a form asks of it, if a form edits it.

import * as v from "valibot";

import { isDate } from "../utils/calendar";
import { amountRule, dateRule, instantRule, rateRule, textRule } from "./validation";

const ID = v.pipe(v.string(), v.nonEmpty());
const NUMBER = v.pipe(v.number(), v.finite());
const WHOLE = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const INSTANT = v.pipe(v.number(), v.minValue(Date.UTC(1000, 0)), v.maxValue(Date.UTC(9999, 0)));

const field = (column, shape, blank, check) => ({ column, shape, blank, check });

export const id = field("text", ID, null);

/** A record goes with its parent, unless the field is optional: then it is only unlinked. */
export const idIn = (table) => ({ ...id, parent: table });

export const text = (most, missing) => field("text", v.string(), "", most && (() => textRule(most, missing)));

/** The first value is the blank. */
export function oneOf(values, message) {
  const shape = v.picklist(values, message);
  return field(typeof values[0] === "number" ? "number" : "text", shape, values[0], () => shape);
}

/** A value that is held to the same rule everywhere, since nothing could be figured on any other. */
export const strict = (column, rule) => field(column, rule, null, () => rule);

export const flag = field("flag", v.boolean(), false);

export const whole = field("number", WHOLE, 0);

export const number = field("number", NUMBER, null);

export const date = field("text", v.pipe(v.string(), v.check(isDate)), null, () => dateRule);

export const instant = field("number", INSTANT, null, () => instantRule);

export const amount = (least = 0) =>
  field("number", WHOLE, least > 0 ? null : 0, (currency) => amountRule(currency, least));

export const rate = field("number", v.pipe(NUMBER, v.minValue(0)), null, rateRule);

export const checked = (base, check) => ({ ...base, check });

export const optional = (base) => ({
  ...base,
  shape: v.nullish(base.shape),
  blank: null,
  check: base.check && ((currency) => v.nullish(base.check(currency))),
  isOptional: true,
});

const mapFields = (fields, take) =>
  Object.fromEntries(Object.entries(fields).map(([name, each]) => [name, take(each)]));

/** The form's rule for each of the fields. */
export const checksOf = (fields, currency) => mapFields(fields, ({ check }) => check?.(currency) ?? v.any());

export const blanksOf = (fields) => mapFields(fields, ({ blank }) => blank);

/** An object with these fields. */
export const group = (fields) =>
  field("json", v.object(mapFields(fields, ({ shape }) => shape)), null, (currency) =>
    v.object(checksOf(fields, currency)),
  );

/** A form takes at most `most` items, and says `tooMany` of more. */
export const listOf = (item, most = Infinity, tooMany) =>
  field("json", v.array(item.shape), Object.freeze([]), (currency) =>
    v.pipe(v.array(item.check?.(currency) ?? v.any()), v.maxLength(most, tooMany)),
  );

/** An object whose keys are the user's own words. */
export const mapOf = (item) =>
  field("json", v.record(v.string(), item.shape), Object.freeze({}), (currency) =>
    v.record(v.string(), item.check?.(currency) ?? v.any()),
  );

/** Any JSON, for what nothing is figured on. */
export const anything = field("json", v.unknown(), null);
