import * as fc from "fast-check";

import { dateOf, dayOf, referencePeriod, remembered } from "./calendar";
import { randomRules } from "./randomRules";
import { randomShifts } from "./randomShifts";
import {
  amount,
  between,
  dateNear,
  FOCUSES,
  hourlyRate,
  listOf,
  oneOf,
  sometimes,
  timeNear,
  weighted,
} from "./randomValues";

// Rupiah rates take time × rate × multiplier past what a float holds exactly.
const SCALES = { USD: 1, JPY: 1, KWD: 10, IDR: 10_000 };

const randomJob = (focus, currency, scale) =>
  fc.record({
    currency: fc.constant(currency),
    timezone: fc.constant(focus.timezone),
    baseRateMinor: hourlyRate(scale),
    payFrequency: oneOf("weekly", "biweekly", "fourWeekly", "semimonthly", "monthly"),
    anchorDate: weighted([1, dateNear(focus, 2)], [1, dateNear(focus, 800)]),
    rateChanges: sometimes(
      30,
      fc.uniqueArray(fc.record({ from: dateNear(focus, 6), rateMinor: hourlyRate(scale) }), {
        maxLength: 3,
        selector: ({ from }) => from,
      }),
    ),
    weekStart: sometimes(40, between(0, 6)),
    dayStartsAt: sometimes(50, timeNear(focus)),
    overtimeBase: sometimes(80, oneOf("base", "withDifferentials", "weekAverage", "periodAverage")),
    overtimeMinRateMinor: sometimes(25, hourlyRate(scale)),
    overtimeRankedOnOwnRate: sometimes(15, fc.boolean()),
    leaveCounts: sometimes(40, oneOf(true, true, false)),
  });

function periodsAround(job, day) {
  const periods = [referencePeriod(job, dateOf(day - 9))];
  while (dayOf(periods.at(-1).end) < day + 9) {
    periods.push(referencePeriod(job, dateOf(dayOf(periods.at(-1).end) + 1)));
  }
  return periods;
}

const inputAround = (focus, currency, scale) =>
  fc
    .record({
      job: randomJob(focus, currency, scale),
      settings: fc.record({
        weekStart: between(0, 6),
        rounding: oneOf(undefined, "none", "hundredth", "hundredth"),
      }),
      rules: randomRules(focus, scale),
      shifts: randomShifts(focus, scale),
      bonuses: sometimes(
        30,
        listOf(fc.record({ date: dateNear(focus, 20), amountMinor: amount(scale, [5000], 90_000) }), 0, 3),
      ),
    })
    .map((input) => ({ ...input, periods: periodsAround(input.job, focus.day) }));

/** A whole input for `estimatePeriods`. */
export const randomInput = oneOf(
  ...FOCUSES.flatMap((focus) =>
    Object.entries(SCALES).map(([currency, scale]) => remembered(() => inputAround(focus, currency, scale))),
  ),
).chain((make) => make());
