import edges from "../src/pay/__tests__/cases/edges.json";
import published from "../src/pay/__tests__/cases/published.json";

const toInstant = (text) => (text == null ? text : Date.parse(text));

/** The worked pay cases, with their instants in epoch milliseconds. */
export const PAY_CASES = [...published, ...edges].map((payCase) => ({
  ...payCase,
  shifts: payCase.shifts.map((shift) => ({
    ...shift,
    start: toInstant(shift.start),
    end: toInstant(shift.end),
    breakStart: toInstant(shift.breakStart),
  })),
}));
