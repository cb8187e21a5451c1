import { PAY_CASES } from "../../../test/payCases";
import { estimatePeriods } from "..";
import { describeLine, plainLine } from "../../words/lineWords";
import { explainShift } from "../../words/shiftWords";
import { calculatorAgrees } from "./support/calculator";
import { explained, jobWith, shiftsAt } from "./support/examples";
import { forAll } from "./support/forAll";
import { randomInput } from "./support/randomInput";

/** Every sum that is printed for an estimate: on its lines, in their workings, and in a spreadsheet. */
function sumsOf({ lines }, { currency }) {
  return lines.flatMap((line) => {
    const { sum, workings } = describeLine(line, currency);
    const { quantity, rate, pay } = plainLine(line, currency);
    return [sum, `${quantity} × ${rate} = ${pay}`, ...workings.filter((words) => words.includes(" = "))];
  });
}

const failing = (sums) => sums.filter((sum) => !calculatorAgrees(sum));

test("the calculator refuses a sum that is a cent out", () => {
  expect(
    failing(["20.00 h × $1.2742 = $25.49", "0.08 h × $60.00 = $5.00", "0:05 h × $60.00 = $5.00"]),
  ).toHaveLength(2);
});

test("every sum printed for the worked cases checks on a calculator", () => {
  const sums = PAY_CASES.flatMap((payCase) => sumsOf(explained(payCase), payCase.job));
  expect(sums.length).toBeGreaterThan(500);
  expect(failing(sums)).toEqual([]);
});

test("every sum printed for a random job checks on a calculator", () => {
  forAll(randomInput, (input) => {
    const estimates = estimatePeriods({ ...input, explain: true });
    expect(failing(estimates.flatMap((estimate) => sumsOf(estimate, input.job)))).toEqual([]);
  });
});

test("every entry of a random job has a story with no gap in its words", () => {
  forAll(randomInput, (input) => {
    for (const totals of estimatePeriods({ ...input, explain: true }).flatMap(({ shifts }) => shifts)) {
      const { stretches, differentials, notes } = explainShift(totals, input.job);
      const story = [...[...stretches, ...differentials].map(({ words }) => words), ...notes].join("\n");
      expect(story).not.toMatch(/undefined|null|NaN|false|Infinity|\[object|[ :]-\d/);
      expect(totals.diffPay > 0 && totals.shift.kind !== "standby" && differentials.length === 0).toBe(false);
    }
  });
});

const sumsFor = (input) => explained(input).lines.map((line) => describeLine(line, "USD").sum);

test("a rate shows all the decimals that its product needs", () => {
  const rules = [{ type: "dayDiff", weekdays: [1, 2], multiplier: 1.075 }];
  const shifts = shiftsAt("06-01 08:00-18:00", "06-02 08:00-18:00");
  expect(sumsFor({ job: jobWith({ baseRateMinor: 1699 }), rules, shifts })).toContain(
    "20.00 h × $1.27425 = $25.49",
  );
});

test("time that is no whole number of hundredths shows in minutes, and in a spreadsheet with more decimals", () => {
  const input = { job: jobWith({ baseRateMinor: 6000 }), shifts: shiftsAt("06-01 08:00-08:05") };
  expect(sumsFor(input)).toEqual(["0:05 h × $60.00 = $5.00"]);
  expect(plainLine(explained(input).lines[0], "USD")).toEqual({
    quantity: "0.0833",
    unit: "hour",
    rate: "60.00",
    pay: "5.00",
  });
});

test("an endless rate whose pay is exactly half a cent is shown rounded up, and says so", () => {
  const { lines } = explained({
    job: jobWith({ overtimeBase: "weekAverage" }),
    rules: [{ type: "dailyOT", thresholdHours: 1.5, multiplier: 2 }],
    shifts: shiftsAt(["06-01 08:00-11:00", { bonusMinor: 1 }]),
  });
  expect(describeLine(lines[1], "USD")).toMatchObject({
    sum: "1.50 h × $40.0034 = $60.01",
    workings: expect.arrayContaining([expect.stringContaining("its last one is set to give the exact pay")]),
  });
});
