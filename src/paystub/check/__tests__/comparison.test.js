import { emptyTotals } from "../../../pay/totals";
import { compareWithStubs, formatComparisonLine } from "../comparison";

const TRACKED = { ...emptyTotals(), regularSeconds: 8 * 3600, otSeconds: 2 * 3600, grossEstimate: 22000 };
const BLANK = { regularHours: null, otHours: null, totalHours: null, grossMinor: null };

function linesOf(stubs, { currency = "USD", ...totals } = {}) {
  const statement = {
    ...TRACKED,
    ...totals,
    job: { currency },
    stubs: stubs.map((it) => ({ ...BLANK, ...it })),
  };
  return Object.fromEntries(compareWithStubs(statement).lines.map((line) => [line.key, line]));
}

test("a period with no stub has no comparison", () => {
  expect(compareWithStubs({ ...TRACKED, stubs: [] })).toBeNull();
});

test.each([
  [10.05, "match"],
  [9.95, "match"],
  [10.06, "mismatch"],
  [9.94, "mismatch"],
])("%f h against 10 h is a %s", (totalHours, status) => {
  expect(linesOf([{ totalHours }]).totalHours.status).toBe(status);
});

test.each([
  ["USD", 100],
  ["JPY", 1],
  ["KWD", 1000],
])("gross in %s matches within %i minor units", (currency, unit) => {
  const statusAt = (diff) => linesOf([{ grossMinor: 22000 + diff }], { currency }).gross.status;
  expect([-unit - 1, -unit, unit, unit + 1].map(statusAt)).toEqual([
    "mismatch",
    "match",
    "match",
    "mismatch",
  ]);
});

test("tracked time is compared as it is shown, to the hundredth", () => {
  const { regularHours } = linesOf([{ regularHours: 7.28 }], { regularSeconds: 440 * 60 });
  expect(regularHours).toMatchObject({ tracked: 7.33, diff: -0.05, status: "match" });
});

test("a blank field is missing, and a zero is not", () => {
  const lines = linesOf([{ otHours: 0 }]);
  expect(lines.regularHours).toMatchObject({ tracked: 8, stub: null, diff: null, status: "missing" });
  expect(lines.otHours).toMatchObject({ stub: 0, diff: -2, status: "mismatch" });
});

test("stubs are added up, and a bonus-only one leaves the hours alone", () => {
  const lines = linesOf([{ totalHours: 9.9, grossMinor: 17000 }, { totalHours: 0.2 }, { grossMinor: 5000 }]);
  expect([lines.totalHours.stub, lines.gross.stub]).toEqual([10.1, 22000]);
});

test("total hours include leave, and the gross leaves out cash tips", () => {
  const lines = linesOf([{}], { leaveSeconds: 4 * 3600, cashTips: 3000 });
  expect([lines.totalHours.tracked, lines.gross.tracked]).toEqual([14, 19000]);
});

test("differences are written with their sign", () => {
  const lines = linesOf([{ regularHours: 8, totalHours: 9, grossMinor: 22050 }]);
  const diffs = Object.values(lines).map((line) => formatComparisonLine(line, "USD").diff);
  expect(diffs).toEqual(["0.00 h", "—", "−1.00 h", "+$0.50"]);
});
