import { PAY_CASES } from "../../../test/payCases";
import { estimatePeriods, periodContaining } from "..";

test.each(PAY_CASES)("$id: $about", (payCase) => {
  const period = periodContaining(payCase.job, payCase.periodOf);
  const [estimate] = estimatePeriods({ ...payCase, periods: [period], explain: true });

  const { periodStart, periodEnd, regularHours, otHours, leaveHours, ...money } = payCase.expect;
  expect(period).toEqual({ start: periodStart, end: periodEnd });
  expect(estimate).toMatchObject({
    ...money,
    regularHours: expect.closeTo(regularHours, 4),
    otHours: expect.closeTo(otHours, 4),
    leaveHours: expect.closeTo(leaveHours, 4),
  });
});
