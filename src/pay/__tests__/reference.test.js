import { PAY_CASES } from "../../../test/payCases";
import { referencePeriod } from "./support/calendar";
import { HOUR_FIELDS, MONEY_FIELDS, referenceEstimates } from "./support/referenceEstimate";

test.each(PAY_CASES)("the reference works out $id", (payCase) => {
  const period = referencePeriod(payCase.job, payCase.periodOf);
  const [estimate] = referenceEstimates({ ...payCase, periods: [period] });

  expect({
    periodStart: period.start,
    periodEnd: period.end,
    ...Object.fromEntries(HOUR_FIELDS.map((field) => [field, Number(estimate[field].toFixed(4))])),
    ...Object.fromEntries(MONEY_FIELDS.map((field) => [field, estimate[field]])),
  }).toEqual(payCase.expect);
});
