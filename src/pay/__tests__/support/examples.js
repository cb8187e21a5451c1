import { PAY_CASES } from "../../../../test/payCases";
import { estimatePeriods, periodContaining } from "../..";

export const HOUR = 3600;

export const payCase = (id) => PAY_CASES.find((candidate) => candidate.id === id);

/** $20 an hour, paid weekly from Monday, June 1, 2026. */
export const jobWith = (fields) => ({
  baseRateMinor: 2000,
  currency: "USD",
  payFrequency: "weekly",
  anchorDate: "2026-06-01",
  timezone: "UTC",
  ...fields,
});

/** "06-01 08:00", in 2026. */
export const at = (dayAndTime) => Date.parse(`2026-${dayAndTime.replace(" ", "T")}Z`);

/** Shifts from "06-01 08:00-16:00", or from that and other fields as a pair. An earlier end is the next day's. */
export const shiftsAt = (...entries) =>
  entries.map((entry) => {
    const [times, fields] = [entry].flat();
    const [start, end] = [times.slice(6, 11), times.slice(12)].map((time) =>
      at(`${times.slice(0, 5)} ${time}`),
    );
    return { id: times, start, end: end > start ? end : end + 24 * HOUR * 1000, ...fields };
  });

export function inputWith(fields) {
  const input = { job: jobWith(), rules: [], settings: { weekStart: 1 }, periodOf: "2026-06-01", ...fields };
  const period = periodContaining(input.job, input.periodOf);
  return { ...input, period, periods: [period] };
}

export const explained = (fields) => estimatePeriods({ ...inputWith(fields), explain: true })[0];
