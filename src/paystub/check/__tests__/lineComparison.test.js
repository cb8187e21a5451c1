import { compareWithStubs } from "../comparison";
import { wrongProduct } from "../earningsLines";
import { compareLines, meaningsOnOffer } from "../lineComparison";
import { NIGHTS, WEEKENDS, line, shiftOn, statementOf } from "./support/stubs";

const REGULAR = line("REG PAY", 16, 2000, 32000);

function compare(lines, { stub, ...details } = {}) {
  const grossMinor = lines.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
  const shifts = [shiftOn(14), shiftOn(15, "22:00-06:00")];
  const statement = statementOf({
    rules: [WEEKENDS, NIGHTS],
    shifts,
    stubs: [{ grossMinor, lines, ...stub }],
    ...details,
  });
  const compared = compareLines(statement, compareWithStubs(statement));
  return (
    compared && {
      ...compared,
      statement,
      statuses: compared.rows.map(({ meaning, status }) => `${meaning} ${status}`),
    }
  );
}

test("a stub with totals alone has no lines to compare", () => {
  expect(compare([])).toBeNull();
});

test("a label is unknown until the job remembers it, and the pay with its figures is offered first", () => {
  const lines = [REGULAR, line("NSD", 8, 200, 1600)];
  const { statuses, labels, statement } = compare(lines);
  expect(statuses).toEqual(["regular match", "rule:nights missing"]);
  expect(labels.map(({ meaning }) => meaning)).toEqual(["regular", undefined]);
  expect(meaningsOnOffer(labels[1], statement)[0]).toBe("rule:nights");

  const statusesWith = (nsd) => compare(lines, { job: { stubLabels: { nsd } } }).statuses;
  expect(statusesWith("rule:nights")).toEqual(["regular match", "rule:nights match"]);
  expect(statusesWith("differential")).toEqual(["regular match", "differential match"]);
  expect(statusesWith("rule:deleted")).toEqual(statuses);
});

test.each([
  ["pay that the stub lacks", [REGULAR], ["regular match", "rule:nights mismatch"]],
  [
    "pay that the records lack",
    [REGULAR, line("Nights", 8, 200, 1600), line("Bonus", null, null, 5000)],
    ["regular match", "rule:nights match", "bonus mismatch"],
  ],
  [
    "the same pay at whole rates",
    [line("Regular", 8, 2000, 16000), line("Nights", 8, 2200, 17600)],
    ["regular otherLayout", "rule:nights otherLayout"],
  ],
])("lines show %s", (_, lines, statuses) => {
  expect(compare(lines).statuses).toEqual(statuses);
});

test.each(["Retro Pay", "Regular"])("back pay printed as %s is kept from this period's lines", (label) => {
  const stub = { backPay: [{ start: "2026-12-06", end: "2026-12-12", amountMinor: 8000 }] };
  const lines = [REGULAR, line("Nights", 8, 200, 1600), line(label, 4, 2000, 8000)];
  expect(compare(lines, { stub }).statuses).toEqual(["regular match", "rule:nights match", "backPay match"]);
});

test.each([
  [line("Regular", 7.33, 2000, 14667), null],
  [line("Overtime", 10, 2549, 25485), null],
  [line("Regular", 8, 2000, 18000), 16000],
  [line("Regular", 40, 2000, 80080), 80000],
  [line("Correction", -2, 2000, -4000), null],
  [line("Bonus", null, null, 5000), null],
])("the product of %j is flagged as %s", (printed, product) => {
  expect(wrongProduct(printed)).toBe(product);
});
