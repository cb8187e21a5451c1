import { clockOf, dateOf, minuteOf, wallClock } from "./calendar";
import { fraction, fromDecimal, sum } from "./fractions";

// Time is counted in ticks of 12 seconds: a minute is 5 and 0.01 h is 3, so no threshold splits one.
export const TICKS_PER_MINUTE = 5;
export const TICKS_PER_HOUR = 300;
export const ticksIn = (hours) => Math.round(hours * TICKS_PER_HOUR);
export const hoursIn = (ticks) => fraction(ticks, TICKS_PER_HOUR);
export const countTicks = (minutes) => minutes.reduce((ticks, minute) => ticks + minute.ticks, 0);
export const sameName = (a, b) => a.toLowerCase() === b.toLowerCase();
export const hasTag = ({ tags }, tag) => (tags ?? []).some((own) => sameName(own, tag));
export const allowsShift = ({ tag }, shift) => tag == null || hasTag(shift, tag);
export const isWorked = (shift) => (shift.kind ?? "work") === "work";
export const ofType = (rules, type) => rules.filter((rule) => rule.type === type);

export const inForce = (rule, date) =>
  rule.enabled !== false && (rule.from ?? date) <= date && date <= (rule.to ?? date);

function rateOf(shift, date, job, rules) {
  const raises = (job.rateChanges ?? []).filter((change) => change.from <= date);
  raises.sort((a, b) => a.from.localeCompare(b.from));
  const role = ofType(rules, "roleRate").find(({ tag }) => hasTag(shift, tag));
  return fromDecimal(shift.rateMinor ?? role?.rateMinor ?? raises.at(-1)?.rateMinor ?? job.baseRateMinor);
}

const ROUNDERS = { up: Math.ceil, down: Math.floor, nearest: Math.round };
const rounded = (value, step, mode) => ROUNDERS[mode ?? "nearest"](value / step) * step;

function punch(instant, rule, mode, timezone) {
  const minute = minuteOf(instant);
  const { clock } = wallClock(minute, timezone);
  return rule ? minute + rounded(clock, rule.minutes, rule[mode]) - clock : minute;
}

function breakLength(shift, rules, length) {
  const automatic = ofType(shift.noAutoBreak ? [] : rules, "autoBreak").map((rule) => {
    const excess = (length * TICKS_PER_MINUTE - ticksIn(rule.thresholdHours)) / TICKS_PER_MINUTE;
    if (excess <= 0) return 0;
    return rule.gradual ? Math.min(rule.minutes, Math.floor(excess)) : rule.minutes;
  });
  return Math.min(Math.max(shift.breakMinutes ?? 0, ...automatic), length);
}

/** The set of minutes that are spent on a break. */
function unpaidMinutes(shift, start, end, length) {
  const breaks = shift.breaks?.length
    ? shift.breaks.map((recorded) => ({ at: minuteOf(recorded.start), minutes: recorded.minutes }))
    : [{ at: start + Math.floor((end - start - length) / 2), minutes: length }];
  const minutesFrom = (index) => sum(breaks.slice(index).map(({ minutes }) => minutes));
  while (minutesFrom(0) < length) breaks.at(-1).minutes += 1;
  while (minutesFrom(0) > length) breaks.findLast(({ minutes }) => minutes > 0).minutes -= 1;

  const unpaid = new Set();
  let free = start;
  breaks.forEach(({ at, minutes }, index) => {
    const from = Math.min(Math.max(at, free), end - minutesFrom(index));
    for (free = from; free < from + minutes; free += 1) unpaid.add(free);
  });
  return unpaid;
}

function workedOrLeaveTimes(shift, rules, timezone) {
  const [punchRule] = ofType(rules, "punchRounding");
  const start = punch(shift.start, punchRule, "startMode", timezone);
  let end = Math.max(start, punch(shift.end, punchRule, "endMode", timezone));
  const breakMinutes = breakLength(shift, rules, end - start);
  const [lengthRule] = ofType(rules, "lengthRounding");
  if (lengthRule)
    end = start + breakMinutes + rounded(end - start - breakMinutes, lengthRule.minutes, lengthRule.mode);
  const unpaid = unpaidMinutes(shift, start, end, breakMinutes);
  return { start, end, breakMinutes, isUnpaid: (minute) => unpaid.has(minute) };
}

function standbyTimes(shift, shifts) {
  const worked = shifts.filter((other) => isWorked(other) && other.end != null);
  return {
    start: minuteOf(shift.start),
    end: minuteOf(shift.end),
    isUnpaid: (minute) =>
      worked.some(({ start, end }) => minuteOf(start) <= minute && minute < minuteOf(end)),
  };
}

function rulesSeeing(shift, rules) {
  if (shift.kind === "leave") return [];
  return rules.filter(({ type }) => (type === "standbyPay") === (shift.kind === "standby"));
}

/** An entry with its date, rate and rules, and a record of every paid minute. */
export function layOutShift(shift, { job, rules: allRules, settings, shifts }) {
  const day = wallClock(minuteOf(shift.start), job.timezone).day;
  const date = shift.kind === "leave" && shift.periodDate ? shift.periodDate : dateOf(day);
  const rules = rulesSeeing(shift, allRules).filter((rule) => inForce(rule, date));
  const times =
    shift.kind === "standby" ? standbyTimes(shift, shifts) : workedOrLeaveTimes(shift, rules, job.timezone);

  const read = (at) => {
    const wall = wallClock(at, job.timezone);
    let workDay = day;
    if (job.dayStartsAt != null) workDay = wall.clock < clockOf(job.dayStartsAt) ? wall.day - 1 : wall.day;
    return { at, day: wall.day, clock: wall.clock, workDay, ticks: TICKS_PER_MINUTE };
  };

  const minutes = [];
  for (let at = times.start; at < times.end; at += 1) if (!times.isUnpaid(at)) minutes.push(read(at));
  if (settings.rounding === "hundredth" && minutes.length > 0) {
    const exact = countTicks(minutes);
    minutes.at(-1).ticks += Math.round(exact / 3) * 3 - exact;
  }

  const opening = read(times.start);
  const rate = rateOf(shift, date, job, rules);
  return {
    ...times,
    shift,
    date,
    rate,
    rules,
    minutes,
    opening,
    firstWorkDay: (minutes[0] ?? opening).workDay,
  };
}
