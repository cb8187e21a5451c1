import { statementsOf } from "../../../../pay/statements";
import { JOB } from "../../../../records/job";
import { PAYSTUB } from "../../../../records/paystub";
import { SHIFT } from "../../../../records/shift";
import { addDays } from "../../../../utils/calendar";
import { instantsAt } from "../../../../utils/zones";

const ZONE = "America/New_York";

export const WEEK = { start: "2026-12-13", end: "2026-12-19" };

export const WEEKLY_OVERTIME = { id: "weekly", type: "weeklyOT", thresholdHours: 40, multiplier: 1.5 };
export const NIGHTS = {
  id: "nights",
  name: "Nights",
  type: "timeDiff",
  windowStart: "22:00",
  windowEnd: "06:00",
  extraPerHourMinor: 200,
};
export const WEEKENDS = {
  id: "weekends",
  name: "Weekends",
  type: "dayDiff",
  weekdays: [0, 6],
  extraPerHourMinor: 200,
};

/** A shift on a day of December 2026, with that day as its id. */
export function shiftOn(day, times = "09:00-17:00", fields = {}) {
  const periodDate = `2026-12-${String(day).padStart(2, "0")}`;
  const [from, until] = times.split("-");
  const [start] = instantsAt({ date: periodDate, time: from }, ZONE);
  const [end] = instantsAt({ date: addDays(periodDate, until > from ? 0 : 1), time: until }, ZONE);
  return SHIFT.blank({ id: String(day), status: "complete", periodDate, start, end, ...fields });
}

export const line = (label, hours, rateMinor, amountMinor) => ({ label, hours, rateMinor, amountMinor });

/** The engine's input for the week of December 13, at 20.00 an hour. */
export const inputOf = ({ job, rules = [], ...others }) => ({
  job: JOB.blank({
    currency: "USD",
    timezone: ZONE,
    baseRateMinor: 2000,
    payFrequency: "weekly",
    anchorDate: WEEK.start,
    ...job,
  }),
  rules: rules.map((rule) => ({ enabled: true, ruleId: rule.id, ...rule })),
  settings: { weekStart: 0, rounding: "none" },
  shifts: [],
  bonuses: [],
  period: WEEK,
  ...others,
});

/** That week's explained statement, with these stubs linked to it. */
export function statementOf({ stubs, repayingStubs = [], ...details }) {
  const ledger = {
    ...inputOf(details),
    saved: [{ id: "week", ...WEEK, terms: null }],
    stubs: stubs.map((stub) => PAYSTUB.blank({ periodId: "week", ...stub })),
    repayingStubs: repayingStubs.map((stub) => PAYSTUB.blank(stub)),
    from: WEEK.start,
    to: WEEK.end,
  };
  return statementsOf(ledger, { explain: true })[0];
}
