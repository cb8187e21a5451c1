// An "outcome" is the paycheck that an input gives: the figures of the whole, and of each shift.

import { estimatePeriods } from "../../../pay";
import { paidSeconds, paycheckGross, workedSeconds } from "../../../pay/totals";
import { MINUTE_MS } from "../../../utils/calendar";
import { HOUR_SECONDS } from "../../../utils/hours";
import { EXACT_HOURS, EXACT_MINOR } from "../printings";

/** How near each of a stub's totals must be. */
export const EXACT = {
  regularHours: EXACT_HOURS,
  otHours: EXACT_HOURS,
  totalHours: EXACT_HOURS,
  grossMinor: EXACT_MINOR,
};

export const FIGURES = Object.keys(EXACT);

export const figuresBy = (valueOf) => Object.fromEntries(FIGURES.map((name) => [name, valueOf(name)]));

export const NOTHING = figuresBy(() => 0);

export const figuresOf = (totals) => ({
  regularHours: totals.regularSeconds / HOUR_SECONDS,
  otHours: totals.otSeconds / HOUR_SECONDS,
  totalHours: paidSeconds(totals) / HOUR_SECONDS,
  grossMinor: paycheckGross(totals),
});

const isFullyPaid = (totals) =>
  workedSeconds(totals) * 1000 > totals.shift.end - totals.shift.start - 15 * MINUTE_MS;

export function outcomeOf({ job, rules, settings, shifts, bonuses, period }) {
  const [estimate] = estimatePeriods({ job, rules, settings, shifts, bonuses, periods: [period] });
  return {
    estimate,
    figures: figuresOf(estimate),
    byShift: new Map(estimate.shifts.map((totals) => [totals.shift.id, figuresOf(totals)])),
    fullyPaidIds: estimate.shifts.filter(isFullyPaid).map(({ shift }) => shift.id),
  };
}

export const givesTotals = ({ figures }, stub) =>
  FIGURES.every((name) => stub[name] == null || Math.abs(stub[name] - figures[name]) <= EXACT[name]);
