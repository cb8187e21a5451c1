import * as fc from "fast-check";
import moment from "moment-timezone";

import { dateOf, DAY_MINUTES, minuteOf, timeOf, wallClock } from "./calendar";

// fast-check favours small numbers and short lists, which would seldom reach overtime.
export const between = (min, max) => fc.noBias(fc.integer({ min, max }));
export const oneOf = (...values) => fc.noBias(fc.constantFrom(...values));
export const listOf = (item, minLength, maxLength) =>
  fc.noBias(fc.array(item, { minLength, maxLength, size: "max" }));
export const weighted = (...pairs) =>
  fc.noBias(fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary }))));

/** Set about `percent` times in 100, and otherwise left at its default in either way of saying so. */
export const sometimes = (percent, value) =>
  weighted([100 - percent, oneOf(undefined, null)], [percent, value]);

export const TAGS = ["Charge", "Call-back", "CHARGE"];

export const UNITS = ["mile", "piece"];

function clockChangesIn2026(timezone) {
  const changes = moment.tz.zone(timezone).untils.filter((at) => new Date(at).getUTCFullYear() === 2026);
  return changes.map((at) => [timezone, at]);
}

const CHANGING_ZONES = [
  "America/New_York",
  "Europe/London",
  "Australia/Lord_Howe", // moves by half an hour
  "America/Santiago", // skips midnight, and repeats the hour before it
  "America/Havana", // skips midnight, and repeats the hour after it
  "Pacific/Chatham", // changes at 02:45
];

/** The moments that scenarios are built around: clock changes, and month ends in zones without any. */
export const FOCUSES = [
  ...CHANGING_ZONES.flatMap(clockChangesIn2026),
  ["Asia/Kathmandu", Date.parse("2028-03-01T00:00+05:45")],
  ["Asia/Kathmandu", Date.parse("2026-06-16T00:00+05:45")],
  ["Pacific/Kiritimati", Date.parse("2027-01-01T00:00+14:00")],
].map(([timezone, at]) => ({ timezone, minute: minuteOf(at), ...wallClock(minuteOf(at), timezone) }));

export const dateNear = (focus, days) => between(-days, days).map((offset) => dateOf(focus.day + offset));

/** A clock time, often within the hour that the focus repeats or skips. */
export const timeNear = (focus) =>
  weighted(
    [4, oneOf(-60, -45, -15, -1, 0, 1, 10, 15, 20, 29, 30, 45, 60).map((offset) => focus.clock + offset)],
    [3, oneOf(0, 6, 7, 15, 19, 22).map((hour) => hour * 60)],
    [1, between(0, DAY_MINUTES - 1)],
  ).map((clock) => timeOf(clock + DAY_MINUTES));

/** Round amounts make rules tie, and odd ones make half cents. `scale` suits the currency. */
export const amount = (scale, round, max) =>
  weighted([3, oneOf(...round).map((minor) => minor * scale)], [2, between(1, max * scale)]);

/** An amount for each hour or unit, which can have two more decimals. */
export const rateOf = (scale, round, max) =>
  weighted([4, amount(scale, round, max)], [1, between(1, max * 100).map((n) => (n * scale + 1) / 100)]);

export const hourlyRate = (scale) => rateOf(scale, [2000, 2000, 1010, 213], 9000);
