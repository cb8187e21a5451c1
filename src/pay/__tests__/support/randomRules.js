import * as fc from "fast-check";
import moment from "moment-timezone";

import {
  amount,
  between,
  dateNear,
  hourlyRate,
  listOf,
  oneOf,
  rateOf,
  sometimes,
  TAGS,
  timeNear,
  UNITS,
  weighted,
} from "./randomValues";

const hours = (round, max) => weighted([2, oneOf(...round)], [1, between(1, max * 100).map((n) => n / 100)]);
const distinct = (list) => list.map((values) => [...new Set(values)]);
const weekdays = (atLeast) => distinct(listOf(between(0, 6), atLeast, 6));
const merged = (...parts) => fc.tuple(...parts).map((values) => Object.assign({}, ...values));
const flag = (percent) => sometimes(percent, oneOf(true, true, true, false));
const mode = sometimes(60, oneOf("nearest", "up", "down"));
const tag = oneOf(...TAGS);

/** One of several sets of fields, each given as `[weight, fields]`. */
const either = (...pairs) => weighted(...pairs.map(([weight, fields]) => [weight, fc.record(fields)]));

const multiplier = weighted(
  [3, oneOf(1.5, 1.5, 2, 1.1, 1.15)],
  [1, between(10_001, 30_000).map((n) => n / 10_000)],
);

const variedPay = (scale) =>
  either([3, { multiplier }], [2, { extraPerHourMinor: rateOf(scale, [200, 1000, 1000, 2000], 3000) }]);

// These two are worth the same at the commonest rate, so that rules keep tying.
const equalPay = (scale) => oneOf({ multiplier: 1.5 }, { extraPerHourMinor: 1000 * scale });

function dayChoices(focus) {
  const dates = distinct(listOf(dateNear(focus, 3), 1, 4));
  const yearlyDay = fc.tuple(dateNear(focus, 8), oneOf("day", -1, 0, 0, 1)).map(([text, kind]) => {
    const date = moment.utc(text);
    const month = date.month() + 1;
    if (kind === "day") return { month, day: date.date() };
    return {
      month,
      weekday: date.day(),
      nth: kind < 0 ? -1 : Math.min(4, Math.ceil(date.date() / 7) + kind),
    };
  });
  const yearly = listOf(yearlyDay, 1, 5);
  const listed = either([1, { dates }], [1, { yearly }], [1, { dates, yearly }]);
  return {
    listed,
    optional: weighted([6, fc.constant({})], [2, fc.record({ weekdays: weekdays(0) })], [2, listed]),
  };
}

function overtimeTerms(focus, hourly) {
  const overtime = (terms, ...more) =>
    merged(fc.record({ ...terms, tag: sometimes(12, tag) }), hourly, dayChoices(focus).optional, ...more);
  return {
    dailyOT: overtime({
      thresholdHours: hours([0, 4, 8, 8, 12, 7.33], 12),
      marginMinutes: sometimes(30, oneOf(0, 15, 30, 120, 240)),
    }),
    weeklyOT: overtime({ thresholdHours: hours([8, 16, 20, 40], 40) }),
    periodOT: overtime(
      { thresholdHours: hours([8, 16, 20, 40, 80], 50) },
      either(
        [1, {}],
        [
          1,
          {
            cycleDays: weighted([1, oneOf(7, 14, 28)], [1, between(7, 84)]),
            cycleStart: dateNear(focus, 60),
          },
        ],
      ),
    ),
    consecutiveDayOT: overtime(
      { dayNumber: between(2, 7), thresholdHours: hours([0, 0, 8], 8) },
      either([1, { acrossWeeks: flag(60) }], [1, { anyOrder: flag(90) }]),
    ),
    rollingOT: overtime({ thresholdHours: hours([4, 8, 12], 12) }),
    tierOT: overtime({ thresholdHours: hours([1, 2, 3], 4) }),
  };
}

function differentialTerms(focus, scale, hourly) {
  const perShiftMinor = amount(scale, [5000], 9000);
  const differential = (terms) =>
    merged(
      fc.record({
        minHours: sometimes(20, hours([1, 4], 8)),
        coverage: sometimes(45, oneOf("minutes", "majority", "start")),
        outsideAverage: flag(15),
        ...terms,
      }),
      weighted(
        [6, merged(hourly, fc.record({ exclusive: flag(60), notOnOvertime: flag(25) }))],
        [
          2,
          fc.record({
            perShiftMinor,
            oncePerDay: flag(50),
            lessPayAboveMinor: sometimes(50, hourlyRate(scale)),
          }),
        ],
        [1, fc.record({ perShiftHours: hours([1, 2], 4), oncePerDay: flag(50) })],
      ),
    );
  return {
    timeDiff: differential({
      windowStart: timeNear(focus),
      windowEnd: timeNear(focus),
      weekdays: sometimes(40, weekdays(0)),
    }),
    dayDiff: differential({ weekdays: weekdays(1) }),
    dateDiff: merged(differential({}), dayChoices(focus).listed),
    tagDiff: differential({ tag }),
    restDiff: differential({ thresholdHours: hours([8, 11, 12, 24], 48), overnightOnly: flag(50) }),
    splitDiff: differential({}),
    spreadDiff: differential({ thresholdHours: hours([6, 10, 12], 14) }),
    mealDiff: differential({
      thresholdHours: hours([4, 5, 6], 10),
      minutes: oneOf(10, 30, 30, 60),
      coverage: fc.constant(null),
    }),
  };
}

const otherTerms = (focus, scale) => ({
  minimumPay: merged(
    fc.record({ thresholdHours: hours([3, 4, 8], 12), multiplier: sometimes(35, multiplier) }),
    either([2, { tag: sometimes(40, tag) }], [1, { perDay: flag(100) }]),
  ),
  punchRounding: fc.record({ minutes: oneOf(5, 6, 10, 15, 30), startMode: mode, endMode: mode }),
  lengthRounding: fc.record({ minutes: oneOf(5, 6, 10, 15, 30, 60), mode }),
  autoBreak: fc.record({
    thresholdHours: hours([5, 6, 7.75, 8], 10),
    minutes: oneOf(15, 30, 45, 60),
    gradual: flag(60),
  }),
  roleRate: fc.record({ tag, rateMinor: hourlyRate(scale) }),
  standbyPay: merged(
    fc.record({ tag: sometimes(20, tag) }),
    dayChoices(focus).optional,
    either(
      [2, { perHourMinor: rateOf(scale, [250, 400], 900) }],
      [1, { shareOfRate: oneOf(0.125, 0.2, 0.3333) }],
      [2, { perShiftMinor: amount(scale, [2000, 3000], 9000) }],
    ),
  ),
  unitPay: fc.record({
    unit: oneOf(...UNITS),
    perUnitMinor: rateOf(scale, [67, 150], 900),
    outsideAverage: flag(40),
  }),
  wageFloor: fc.record({ rateMinor: rateOf(scale, [725, 2500, 4000], 9000) }),
  percentPay: fc.record({
    percent: weighted([1, oneOf(4, 12.07)], [1, between(1, 300_000).map((n) => n / 10_000)]),
  }),
});

const WEIGHTS = { dailyOT: 3, weeklyOT: 2, periodOT: 2, timeDiff: 2, minimumPay: 2, standbyPay: 3 };

function rulesPaying(hourly, focus, scale) {
  const byType = {
    ...overtimeTerms(focus, hourly),
    ...differentialTerms(focus, scale, hourly),
    ...otherTerms(focus, scale),
  };
  const anyType = weighted(
    ...Object.entries(byType).map(([type, terms]) => [
      WEIGHTS[type] ?? 1,
      merged(fc.constant({ type }), terms),
    ]),
  );
  const lifetime = fc.record({
    enabled: sometimes(15, oneOf(true, false)),
    from: sometimes(10, dateNear(focus, 4)),
    to: sometimes(10, dateNear(focus, 4)),
  });
  return weighted(
    [1, listOf(merged(anyType, lifetime), 0, 5)],
    [3, listOf(merged(anyType, lifetime), 6, 26)],
  );
}

export const randomRules = (focus, scale) =>
  weighted([2, rulesPaying(variedPay(scale), focus, scale)], [1, rulesPaying(equalPay(scale), focus, scale)]);
