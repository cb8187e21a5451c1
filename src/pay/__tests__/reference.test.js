import edges from "./cases/edges.json";
import published from "./cases/published.json";
import { referencePeriod } from "./support/calendar";
import { HOUR_FIELDS, MONEY_FIELDS, referenceEstimates } from "./support/referenceEstimate";

const instant = (text) => (text == null ? null : Date.parse(text));

describe("the minute-by-minute reference", () => {
  test.each([...published, ...edges])("$id: $about", ({ shifts, periodOf, expect: expected, ...terms }) => {
    const period = referencePeriod(terms.job, periodOf);
    const [estimate] = referenceEstimates({
      ...terms,
      periods: [period],
      shifts: shifts.map((shift) => ({
        ...shift,
        start: instant(shift.start),
        end: instant(shift.end),
        breakStart: instant(shift.breakStart),
      })),
    });

    expect({
      periodStart: period.start,
      periodEnd: period.end,
      ...Object.fromEntries(HOUR_FIELDS.map((field) => [field, Number(estimate[field].toFixed(4))])),
      ...Object.fromEntries(MONEY_FIELDS.map((field) => [field, estimate[field]])),
    }).toEqual(expected);
  });
});
