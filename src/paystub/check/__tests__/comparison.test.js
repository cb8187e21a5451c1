import { emptyTotals } from "../../../pay/totals";
import { PAYSTUB } from "../../../records/paystub";
import { describeComparison, formatComparisonLine } from "../../../words/comparisonWords";
import { compareWithStubs } from "../comparison";
import { WEEK, shiftOn, statementOf } from "./support/stubs";

const TRACKED = { ...emptyTotals(), regularSeconds: 8 * 3600, otSeconds: 2 * 3600, grossEstimate: 22000 };

function linesOf(stubs, { currency = "USD", ...totals } = {}) {
  const statement = {
    ...TRACKED,
    ...totals,
    job: { currency },
    shifts: [],
    stubs: stubs.map((it) => PAYSTUB.blank(it)),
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
  const lines = linesOf([
    { totalHours: 9.9, grossMinor: 17000 },
    { totalHours: 0.2, grossMinor: 400 },
    { grossMinor: 4600 },
  ]);
  expect([lines.totalHours.stub, lines.gross.stub]).toEqual([10.1, 22000]);
});

test.each([
  ["a correction completes them", [{ regularHours: 8, totalHours: 8 }, { otHours: 2 }], [8, 2, 10, null]],
  [
    "a correction that may be half typed",
    [{ regularHours: 7, totalHours: 7 }, { otHours: 2 }],
    [null, 2, null, null],
  ],
  [
    "one gives only its total",
    [{ totalHours: 6 }, { regularHours: 2, otHours: 2, totalHours: 4 }],
    [null, null, 10, null],
  ],
  [
    "one gives both kinds of hours",
    [
      { regularHours: 5, totalHours: 5 },
      { regularHours: 2, otHours: 2 },
    ],
    [7, 2, 9, null],
  ],
  ["one lacks its gross", [{ totalHours: 8, grossMinor: 22000 }, { totalHours: 2 }], [null, null, 10, null]],
])("part of a figure is never called the whole: %s", (_, stubs, figures) => {
  expect(Object.values(linesOf(stubs)).map(({ stub }) => stub)).toEqual(figures);
});

test("total hours include leave but no on-call or banked time, and the gross is the paycheck's", () => {
  const apart = { standbySeconds: 3600, bankedSeconds: 3600, cashTips: 3000, tipOut: 500 };
  const lines = linesOf([{}], { leaveSeconds: 4 * 3600, ...apart });
  expect([lines.totalHours.tracked, lines.gross.tracked]).toEqual([14, 19500]);
});

test("differences are written with their sign", () => {
  const lines = linesOf([{ regularHours: 8, totalHours: 9, grossMinor: 22050 }]);
  const diffs = Object.values(lines).map((line) => formatComparisonLine(line, "USD").diff);
  expect(diffs).toEqual(["0.00 h", "—", "−1.00 h", "+$0.50"]);
});

const SHIFTS = [shiftOn(14), shiftOn(15)];
const SHORT = { totalHours: 8, grossMinor: 16000 };
const compare = (details) => compareWithStubs(statementOf({ shifts: SHIFTS, ...details }));
const verdictOf = (details) => describeComparison(compare(details), "USD").verdict;
const repaying = (...amounts) => amounts.map((amountMinor) => ({ backPay: [{ ...WEEK, amountMinor }] }));

test("a plan is never counted", () => {
  const shifts = [shiftOn(14), shiftOn(15, "09:00-17:00", { status: "planned" })];
  expect(compare({ shifts, stubs: [SHORT] })).toMatchObject({ state: "match", hasPlans: true });
});

test.each([
  [[], "Differs from your records in total hours and gross pay."],
  [[10000], "$100.00 has been repaid, and $60.00 is still open."],
  [[10000, 6000], "The difference was repaid with $160.00 of back pay."],
  [[20000], "With $200.00 of back pay, this is $40.00 over your records."],
])("back pay of %j for a short period", (amounts, verdict) => {
  expect(verdictOf({ stubs: [SHORT], repayingStubs: repaying(...amounts) })).toBe(verdict);
});

test("back pay for another period is left out of the stub that pays it", () => {
  const backPay = [{ start: "2026-12-06", end: "2026-12-12", amountMinor: 8000, totalHours: 4 }];
  const stubs = [{ totalHours: 20, grossMinor: 40000, backPay }];
  expect(compare({ stubs, repayingStubs: stubs })).toMatchObject({ state: "match", receivedMinor: 0 });
});

test("a mark that settles a difference lapses when the difference changes, and a question does not", () => {
  const { gaps } = compare({ stubs: [SHORT] });
  const stateOf = (state, shifts) =>
    compare({ shifts, stubs: [{ ...SHORT, followUp: { state, gaps } }] }).state;
  const more = [...SHIFTS, shiftOn(16)];
  expect([stateOf("explained", SHIFTS), stateOf("explained", more), stateOf("asked", more)]).toEqual([
    "explained",
    "open",
    "asked",
  ]);
  expect(stateOf("asked", [shiftOn(14)])).toBe("match");
});

test("a stub for other dates shows no mismatch", () => {
  const { state, lines } = compare({
    stubs: [{ ...SHORT, periodStart: "2026-12-15", periodEnd: "2026-12-21" }],
  });
  expect([state, ...lines.map(({ status }) => status)]).toEqual([
    "otherDates",
    "missing",
    "missing",
    "otherDates",
    "otherDates",
  ]);
});
