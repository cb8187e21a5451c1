import { PAY_CASES } from "../../../test/payCases";
import { estimatePeriods, periodContaining } from "..";
import { expectedOf } from "./support/expected";

describe.each([false, true])("explained: %s", (explain) => {
  test.each(PAY_CASES)("$id: $about", (payCase) => {
    const period = periodContaining(payCase.job, payCase.periodOf);
    const [estimate] = estimatePeriods({ ...payCase, periods: [period], explain });

    expect({ ...estimate, periodStart: period.start, periodEnd: period.end }).toMatchObject(
      expectedOf(payCase),
    );
  });
});
