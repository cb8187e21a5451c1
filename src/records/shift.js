import { minuteOf } from "../pay/engine/paidTime";
import { DAY_MINUTES, DAY_MS, MINUTE_MS, dayOf } from "../utils/calendar";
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
import { LIMITS, instantRule, wholeNumberRule } from "./validation";

export const LONGEST_SHIFT_MS = (LIMITS.paidMinutes + LIMITS.breakMinutes) * MINUTE_MS;

const LONGEST_STANDBY_MINUTES = 7 * DAY_MINUTES;

// How far changes of time zone can leave a shift's date from its start.
const DATE_DRIFT_DAYS = 3;

const tag = text(LIMITS.name);

const breakLength = checked(whole, () =>
  wholeNumberRule(0, LIMITS.breakMinutes, `A break is 0 to ${LIMITS.breakMinutes} whole minutes.`),
);

function faultOf({ start, end, periodDate, breakMinutes, status }) {
  if (Math.abs(dayOf(periodDate) - start / DAY_MS) > DATE_DRIFT_DAYS) return "periodDate";
  if ((status === "open") !== (end === null)) return "status";
  if (end === null) return null;
  const minutes = minuteOf(end) - minuteOf(start);
  return minutes <= breakMinutes || minutes > LONGEST_STANDBY_MINUTES + 60 ? "end" : null;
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
    breaks: listOf(group({ start: instant, minutes: breakLength })),
    noAutoBreak: flag,
    rateMinor: optional(rate),
    tags: listOf(tag),
    timedTags: listOf(group({ tag, start: instant, end: instant })),
    quantities: mapOf(number),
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

function timeErrors({ start, end, breakMinutes, breaks }) {
  const length = minuteOf(end) - minuteOf(start);
  if (length <= 0) return { end: "The end must be after the start." };
  if (breakMinutes > length) return { breakMinutes: "The break can't be longer than the shift." };
  if (breakMinutes === length) return { breakMinutes: "The break leaves no paid time." };
  if (length - breakMinutes > LIMITS.paidMinutes) return { end: "A shift can have at most 24 paid hours." };
  if (breaks?.some((taken) => minuteOf(taken.start) < minuteOf(start) || taken.start > end)) {
    return { breaks: "The break must begin during the shift." };
  }
  return {};
}

export function validateShift(shift, currency) {
  const errors = SHIFT.fieldErrors(shift, currency);
  return errors.start || errors.end || errors.breakMinutes ? errors : { ...timeErrors(shift), ...errors };
}
