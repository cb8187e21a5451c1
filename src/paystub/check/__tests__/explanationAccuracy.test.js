import { explainDifference } from "../..";
import { estimatePeriods } from "../../../pay";
import { namesErrors, stubOf, withErrors } from "./support/payrollErrors";
import { diceFor, randomPeriod } from "./support/randomPeriod";

let mockEstimates = 0;

jest.mock("../../../pay", () => {
  const pay = jest.requireActual("../../../pay");
  return { ...pay, estimatePeriods: (input) => ((mockEstimates += 1), pay.estimatePeriods(input)) };
});

const CASES = Number(process.env.STUB_CASES ?? 100);
const FREQUENCIES = ["weekly", "weekly", "biweekly", "biweekly", "biweekly", "semimonthly"];

const report = (figures) => process.env.STUB_CASES && process.stdout.write(`${figures}\n`);

function drawCases(count) {
  const cases = [];
  for (let seed = count * 100_000; cases.length < CASES; seed += 1) {
    const dice = diceFor(seed);
    const input = randomPeriod(dice, FREQUENCIES);
    const made = withErrors(input, dice, count);
    if (made) cases.push({ input: { ...input, stub: made.stub }, errors: made.errors });
  }
  return cases;
}

test.each([
  [1, 0.97],
  [2, 0.95],
])(
  "with %i errors, the truth is among the first three answers in %f of cases, within 300 estimates",
  (count, share) => {
    const results = drawCases(count).map(({ input, errors }) => {
      mockEstimates = 0;
      const answers = explainDifference(input);
      return {
        estimates: mockEstimates,
        isFound: answers.slice(0, 3).some((answer) => namesErrors(answer, errors)),
      };
    });
    const found = results.filter(({ isFound }) => isFound).length;
    const counts = results.map(({ estimates }) => estimates).sort((a, b) => a - b);
    report(
      `${count} errors: ${found}/${CASES}, estimates ${counts[CASES >> 1]} median, ${counts.at(-1)} most`,
    );
    expect(found / CASES).toBeGreaterThanOrEqual(share);
    expect(counts[0]).toBeGreaterThan(1);
    expect(counts.at(-1)).toBeLessThanOrEqual(300);
  },
);

test("an arbitrary wrong amount is explained at most 2% of the time", () => {
  const explained = Array.from({ length: CASES }, (_, seed) => {
    const dice = diceFor(seed + 1);
    const input = randomPeriod(dice, FREQUENCIES);
    const stub = stubOf(input);
    const grossMinor = stub.grossMinor + dice.between(101, 20_000) * dice.pick([1, -1, -1]);
    return explainDifference({ ...input, stub: { ...stub, grossMinor } }).length > 0;
  });
  report(`arbitrary amounts explained: ${explained.filter(Boolean).length}/${CASES}`);
  expect(explained.filter(Boolean).length / CASES).toBeLessThanOrEqual(0.02);
});

test("a stub that prints the estimate's own lines matches", () => {
  for (let seed = 1; seed <= CASES; seed += 1) {
    const input = randomPeriod(diceFor(seed), FREQUENCIES);
    const [{ lines }] = estimatePeriods({ ...input, periods: [input.period] });
    const printed = lines.map(({ seconds, rate, pay }, index) => ({
      label: `Code ${index}`,
      hours: Math.round(seconds / 36) / 100,
      rateMinor: rate && Math.round(rate),
      amountMinor: pay,
    }));
    mockEstimates = 0;
    expect(explainDifference({ ...input, stub: { ...stubOf(input), lines: printed } })).toEqual([]);
    expect(mockEstimates).toBe(2);
  }
});
