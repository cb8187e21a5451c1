import * as fc from "fast-check";

import {
  amount,
  between,
  dateNear,
  listOf,
  oneOf,
  sometimes,
  TAGS,
  timeNear,
  weighted,
} from "./randomValues";

const hours = (round, max) => weighted([2, oneOf(...round)], [1, between(1, max * 100).map((n) => n / 100)]);
const distinct = (list) => list.map((values) => [...new Set(values)]);
const weekdays = (atLeast) => distinct(listOf(between(0, 6), atLeast, 6));
const merged = (...parts) => fc.tuple(...parts).map((values) => Object.assign({}, ...values));

const multiplier = weighted(
  [3, oneOf(1.5, 1.5, 2, 1.1, 1.15)],
  [1, between(10_001, 30_000).map((n) => n / 10_000)],
);

const variedPay = (scale) =>
  weighted(
    [3, fc.record({ multiplier })],
    [2, fc.record({ extraPerHourMinor: amount(scale, [200, 1000, 1000, 2000], 3000) })],
  );

// These two are worth the same at the commonest rate, so that rules keep tying.
const equalPay = (scale) => oneOf({ multiplier: 1.5 }, { extraPerHourMinor: 1000 * scale });

function termsByType(focus, scale, hourly) {
  const dates = distinct(listOf(dateNear(focus, 3), 1, 4));
  const overtime = (terms, ...more) => merged(fc.record(terms), hourly, ...more);
  const differential = (terms) =>
    merged(
      fc.record({
        ...terms,
        minHours: sometimes(25, hours([1, 4], 8)),
        coverage: sometimes(45, oneOf("minutes", "majority", "start")),
      }),
      weighted(
        [4, merged(hourly, fc.record({ exclusive: sometimes(60, oneOf(true, true, true, false)) }))],
        [1, fc.record({ perShiftMinor: amount(scale, [5000], 9000) })],
      ),
    );

  return {
    dailyOT: overtime(
      { thresholdHours: hours([0, 4, 8, 8, 12, 7.33], 12) },
      weighted([2, fc.constant({})], [1, fc.record({ weekdays: weekdays(0) })], [1, fc.record({ dates })]),
    ),
    weeklyOT: overtime({ thresholdHours: hours([8, 16, 20, 40], 40) }),
    periodOT: overtime({ thresholdHours: hours([8, 16, 20, 40, 80], 50) }),
    consecutiveDayOT: overtime({
      dayNumber: between(2, 7),
      thresholdHours: hours([0, 0, 8], 8),
      acrossWeeks: sometimes(60, oneOf(true, true, false)),
    }),
    timeDiff: differential({
      windowStart: timeNear(focus),
      windowEnd: timeNear(focus),
      weekdays: sometimes(40, weekdays(0)),
    }),
    dayDiff: differential({ weekdays: weekdays(1) }),
    dateDiff: differential({ dates }),
    tagDiff: differential({ tag: oneOf(...TAGS) }),
    minimumPay: fc.record({ thresholdHours: hours([3, 4], 8), tag: sometimes(40, oneOf(...TAGS)) }),
    punchRounding: fc.record({ minutes: oneOf(5, 6, 10, 15, 30) }),
    autoBreak: fc.record({ thresholdHours: hours([5, 6, 8], 10), minutes: oneOf(15, 30, 45, 60) }),
  };
}

const WEIGHTS = { dailyOT: 2, weeklyOT: 2, timeDiff: 2 };

function rulesPaying(hourly, focus, scale) {
  const anyType = weighted(
    ...Object.entries(termsByType(focus, scale, hourly)).map(([type, terms]) => [
      WEIGHTS[type] ?? 1,
      merged(fc.constant({ type }), terms),
    ]),
  );
  const lifetime = fc.record({
    enabled: sometimes(20, oneOf(true, false)),
    from: sometimes(12, dateNear(focus, 4)),
    to: sometimes(12, dateNear(focus, 4)),
  });
  return listOf(merged(anyType, lifetime), 0, 14);
}

export const randomRules = (focus, scale) =>
  weighted([2, rulesPaying(variedPay(scale), focus, scale)], [1, rulesPaying(equalPay(scale), focus, scale)]);
