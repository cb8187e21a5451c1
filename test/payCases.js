import edges from "../src/pay/__tests__/cases/edges.json";
import more from "../src/pay/__tests__/cases/more.json";
import published from "../src/pay/__tests__/cases/published.json";

const toInstant = (text) => (text == null ? text : Date.parse(text));

const withInstants = (timed) => ({ ...timed, start: toInstant(timed.start), end: toInstant(timed.end) });

/** The worked pay cases, with their instants in epoch milliseconds. */
export const PAY_CASES = [...published, ...edges, ...more].map((payCase) => ({
  ...payCase,
  shifts: payCase.shifts.map((shift) => ({
    ...withInstants(shift),
    ...(shift.breaks && { breaks: shift.breaks.map((rest) => ({ ...rest, start: toInstant(rest.start) })) }),
    ...(shift.timedTags && { timedTags: shift.timedTags.map(withInstants) }),
  })),
}));
