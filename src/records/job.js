import * as v from "valibot";

import { MOST_DAYS_TO_PAYDAY } from "../pay/payday";
import { FREQUENCIES } from "../pay/periods";
import { later } from "../utils/calendar";
import { isCurrency } from "../utils/money";
import { isZone, localDate } from "../utils/zones";
import { declareRecord } from "./declare";
import {
  checked,
  checksOf,
  date,
  flag,
  group,
  id,
  instant,
  listOf,
  mapOf,
  oneOf,
  optional,
  rate,
  strict,
  text,
} from "./fields";
import { currencyField } from "./settings";
import { LIMITS, clockTimeRule, errorsOf, weekdayRule, wholeNumberRule } from "./validation";

const RAISE = { from: date, rateMinor: rate };

const PAYDAY = v.union(
  [
    v.object({ daysAfter: wholeNumberRule(0, MOST_DAYS_TO_PAYDAY) }),
    v.object({ monthDays: v.pipe(v.array(wholeNumberRule(1, 31)), v.nonEmpty()) }),
  ],
  "Choose when this job pays.",
);

const SCHEDULE = {
  payFrequency: oneOf(Object.keys(FREQUENCIES), "Choose how often you are paid."),
  anchorDate: date,
};

/** What changes from the first day of a period. */
export const JOB_OPTIONS = {
  weekStart: optional(strict("number", weekdayRule)),
  dayStartsAt: optional(strict("text", clockTimeRule)),
  overtimeBase: optional(oneOf(["base", "withDifferentials", "weekAverage", "periodAverage"])),
  overtimeMinRateMinor: optional(rate),
  leaveCounts: flag,
};

/** What a closed period keeps of its job. */
export const JOB_PAY_FIELDS = {
  baseRateMinor: rate,
  rateChanges: listOf(group(RAISE)),
  timezone: strict("text", v.pipe(v.string("Choose a time zone."), v.check(isZone, "Choose a time zone."))),
  ...JOB_OPTIONS,
};

/**
 * Format 1 ranked overtime rules on the shift's own rate, even below `overtimeMinRateMinor`. That gives
 * another answer only where a flat rule meets a multiplier, and such terms go on being ranked that way.
 */
export function upgradeOptions(job, rules) {
  const overtime = rules.filter(({ type }) => type.endsWith("OT"));
  const flatCount = overtime.filter(({ multiplier }) => multiplier == null).length;
  const isRankedAnew = job.overtimeMinRateMinor !== null && flatCount > 0 && flatCount < overtime.length;
  return { ...job, leaveCounts: false, ...(isRankedAnew && { overtimeRankedOnOwnRate: true }) };
}

const toFormat2 = (jobs, { now, tables }) =>
  jobs.map((job) => {
    const { weekStart, dayStartsAt, overtimeBase, overtimeMinRateMinor } = job;
    const dates = tables.shifts.filter(({ jobId }) => jobId === job.id).map(({ periodDate }) => periodDate);
    const until = dates.reduce(later, localDate(now, job.timezone));
    const options = upgradeOptions(
      { until, weekStart, dayStartsAt, overtimeBase, overtimeMinRateMinor },
      tables.rules.filter(({ jobId }) => jobId === job.id),
    );
    return { ...job, pastOptions: options.overtimeRankedOnOwnRate ? [options] : [] };
  });

export const JOB = declareRecord({
  fields: {
    id,
    name: text(LIMITS.name, "Give the job a name."),
    color: checked(strict("text", v.pipe(v.string(), v.hexColor())), null),
    currency: currencyField,
    createdAt: checked(instant, null),
    archived: flag,
    ...SCHEDULE,
    ...JOB_PAY_FIELDS,
    pastSchedules: listOf(group({ until: date, ...SCHEDULE })),
    pastOptions: listOf(group({ until: date, ...JOB_OPTIONS })),
    payday: optional(strict("json", PAYDAY)),
    stubLabels: mapOf(text()),
  },
  upgrades: { 2: toFormat2 },
});

export const validateRaise = (raise, currency) => errorsOf(checksOf(RAISE, currency), raise);

export const validateRate = (rateMinor, currency) =>
  errorsOf(checksOf({ rateMinor: rate }, currency), { rateMinor });

export const validateJob = (job) =>
  isCurrency(job.currency) ? JOB.fieldErrors(job, job.currency) : { currency: "Choose a currency." };
