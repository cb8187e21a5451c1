// An instant is typed as a date and a clock time, with a "pick" for a reading that the clocks repeat.

import { dateRule, errorsOf } from "../../records/validation";
import { formatClock, formatDay } from "../../utils/dates";
import { instantsAt } from "../../utils/zones";

export const dateError = (date) => errorsOf({ date: dateRule }, { date }).date;

/** The one of `instants` that is meant, as `{ instant, error, instants }`. */
export function choose(instants, pick, time) {
  if (instants.length === 1) return { instant: instants[0] };
  if (instants.includes(pick)) return { instant: pick, instants };
  return { instants, error: `${formatClock(time)} happens twice. Choose which one you mean.` };
}

/** Reads a form's `${name}Date`, `${name}Time` and `${name}Pick` in its `timezone`. */
export function readMoment(values, name) {
  const [date, time] = [values[`${name}Date`], values[`${name}Time`]];
  if (dateError(date) || !time) return { error: dateError(date) ?? "Choose a time." };
  const instants = instantsAt({ date, time }, values.timezone);
  if (instants.length > 0) return choose(instants, values[`${name}Pick`], time);
  return {
    error: `The clocks skip ${formatClock(time)} on ${formatDay(date)}. Choose a time before or after.`,
  };
}
