import * as v from "valibot";

import { minuteOf } from "../pay/engine/paidTime";
import { DAY_MINUTES, DAY_MS, MINUTE_MS, dayOf } from "../utils/calendar";
import { offsetAt } from "../utils/zones";
import { declareRecord } from "./declare";
import {
  amount,
  checked,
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
  rate,
  text,
  whole,
} from "./fields";
import { LIMITS, hasDecimals, instantRule, wholeNumberRule } from "./validation";

const LONGEST_STANDBY_MINUTES = 7 * DAY_MINUTES;

/** Seven days by the clock last longer when the clocks go back. */
export const LONGEST_ENTRY_MS = (LONGEST_STANDBY_MINUTES + 120) * MINUTE_MS;

/** The most timed breaks, and the most timed tags, on one shift. */
export const MOST_PARTS = 12;

const MOST_QUANTITY = 999_999;

// How far changes of time zone can leave a shift's date from its start.
const DATE_DRIFT_DAYS = 3;

const tag = text(LIMITS.name);

const breakLength = checked(whole, () =>
  wholeNumberRule(0, LIMITS.breakMinutes, `A break is 0 to ${LIMITS.breakMinutes} whole minutes.`),
);

export const breaksField = listOf(
  group({ start: instant, minutes: breakLength }),
  MOST_PARTS,
  `A shift can have at most ${MOST_PARTS} timed breaks.`,
);

export const quantityRule = v.pipe(
  v.number("Enter a number."),
  v.minValue(0, "This can't be negative."),
  v.maxValue(MOST_QUANTITY, "This must be under a million."),
  hasDecimals(2),
);

function faultOf({ start, end, periodDate, breakMinutes, status }) {
  if (Math.abs(dayOf(periodDate) - start / DAY_MS) > DATE_DRIFT_DAYS) return "periodDate";
  if ((status === "open") !== (end === null)) return "status";
  if (end === null) return null;
  const minutes = minuteOf(end) - minuteOf(start);
  return minutes <= breakMinutes || minutes * MINUTE_MS > LONGEST_ENTRY_MS ? "end" : null;
}

const toFormat2 = (shifts, { now }) =>
  shifts.map(({ leave, breakStart, ...shift }) => ({
    ...shift,
    kind: leave ? "leave" : "work",
    status: shift.status === "complete" && shift.start > now ? "planned" : shift.status,
    breaks: breakStart === null ? [] : [{ start: breakStart, minutes: shift.breakMinutes }],
  }));

export const SHIFT = declareRecord({
  fields: {
    id,
    jobId: idIn("jobs"),
    kind: oneOf(["work", "leave", "standby"]),
    status: oneOf(["complete", "planned", "open"]),
    source: oneOf(["manual", "clock", "import"]),
    seriesId: optional(id),
    periodDate: date,
    start: instant,
    end: checked(optional(instant), () => instantRule),
    breakMinutes: breakLength,
    breaks: breaksField,
    noAutoBreak: flag,
    rateMinor: optional(rate),
    tags: listOf(tag),
    timedTags: listOf(
      group({ tag, start: instant, end: instant }),
      MOST_PARTS,
      `A shift can have at most ${MOST_PARTS} timed tags.`,
    ),
    quantities: mapOf(checked(number, () => quantityRule)),
    tipsMinor: amount(),
    cashTipsMinor: amount(),
    tipOutMinor: amount(),
    bonusMinor: amount(),
    bonusDiscretionary: flag,
    bankOvertime: flag,
    note: text(LIMITS.note),
  },
  indexes: [["jobId", "periodDate"], ["jobId", "start"], ["start"], ["status", "start"], ["seriesId"]],
  faultOf,
  upgrades: { 2: toFormat2 },
});

function timeErrors({ kind, start, end, breakMinutes, breaks, timedTags }, timezone) {
  const length = minuteOf(end) - minuteOf(start);
  if (length <= 0) return { end: "The end must be after the start." };
  if (kind === "standby") {
    if (breakMinutes > 0) return { breakMinutes: "Time on call has no break." };
    const setBack = timezone ? Math.max(0, offsetAt(start, timezone) - offsetAt(end, timezone)) : 0;
    return length - setBack > LONGEST_STANDBY_MINUTES ? { end: "Time on call can last at most 7 days." } : {};
  }
  if (breakMinutes > length) return { breakMinutes: "The break can't be longer than the shift." };
  if (breakMinutes === length) return { breakMinutes: "The break leaves no paid time." };
  if (length - breakMinutes > LIMITS.paidMinutes) return { end: "A shift can have at most 24 paid hours." };
  if (breaks?.some((taken) => minuteOf(taken.start) < minuteOf(start) || taken.start > end)) {
    return { breaks: "The break must begin during the shift." };
  }
  if (timedTags?.some((part) => part.start < start || part.end > end || part.end <= part.start)) {
    return { timedTags: "A tag's time must lie within the shift." };
  }
  return {};
}

export function validateShift(shift, currency, timezone) {
  const errors = SHIFT.fieldErrors(shift, currency);
  return errors.start || errors.end || errors.breakMinutes
    ? errors
    : { ...timeErrors(shift, timezone), ...errors };
}
