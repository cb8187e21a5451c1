import { PAY_CASES } from "../../../test/payCases";
import { referencePeriod } from "./support/calendar";
import { expectedOf } from "./support/expected";
import { referenceEstimates } from "./support/referenceEstimate";

test.each(PAY_CASES)("the reference works out $id", (payCase) => {
  const period = referencePeriod(payCase.job, payCase.periodOf);
  const [estimate] = referenceEstimates({ ...payCase, periods: [period] });

  expect({ ...estimate, periodStart: period.start, periodEnd: period.end }).toMatchObject(
    expectedOf(payCase),
  );
});
