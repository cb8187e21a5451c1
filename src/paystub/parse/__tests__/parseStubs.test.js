import { typedWords } from "../../../../test/drawnStubs/typedWords";
import { combineParses } from "../combineReadings";
import { SURE_CONFIDENCE } from "../confidence";
import { parseStubs } from "../parseStubs";

const NURSE = `
Pay Period: 03/01/2026 - 03/14/2026      Pay Date: 03/20/2026
Earnings        Rate    Hours     Current         YTD
Regular        45.00    68.00    3,060.00   19,800.00
Overtime       67.50     4.00      270.00    1,350.00
Double Time    90.00     2.00      180.00      360.00
Night Diff      5.00    36.00      180.00    1,000.00
OT Premium      2.50     4.00       10.00       50.00
Holiday                                      1,080.00
PTO            45.00    12.00      540.00    1,080.00
Gross Pay                        4,240.00   24,720.00
PTO Balance             88.20`;
const NURSE_FIELDS = {
  payDate: "2026-03-20",
  periodStart: "2026-03-01",
  periodEnd: "2026-03-14",
  regularHours: 68,
  otHours: 6,
  totalHours: 86,
  grossMinor: 424000,
};

const read = (text, hints) => parseStubs(typedWords(text), hints)[0];
const flagged = ({ confidence }) =>
  Object.keys(confidence).filter((name) => confidence[name] < SURE_CONFIDENCE);

test.each([0, 0.06, -0.09])("a nurse's hours count leave and not differentials, at slope %d", (slope) => {
  const [reading] = parseStubs(typedWords(NURSE, slope));
  expect(reading.fields).toEqual(NURSE_FIELDS);
  expect(flagged(reading)).toEqual([]);
});

test("hours times rate restores a lost decimal point", () => {
  expect(read(NURSE.replace("68.00", " 6800")).fields).toEqual(NURSE_FIELDS);
});

test("a gross that the lines do not add up to is kept and flagged", () => {
  const reading = read(NURSE.replace("4,240.00", "4,210.00"));
  expect(reading.fields.grossMinor).toBe(421000);
  expect(flagged(reading)).toEqual(["grossMinor"]);
});

test("a missed row flags the hours", () => {
  expect(flagged(read(NURSE.replace(/Double Time.*/, "")))).toEqual(
    expect.arrayContaining(["otHours", "totalHours"]),
  );
});

test("European figures and dates are read", () => {
  const { fields } = read(`
Period 01.03.2026 - 31.03.2026
Description     Hours     Rate       Amount
Normal hours   151,50    16,50     2.499,75
Gross pay                          2 499,75`);
  expect(fields).toMatchObject({ periodStart: "2026-03-01", regularHours: 151.5, grossMinor: 249975 });
});

test("values below labels are read, and the year's gross is passed over", () => {
  const { fields } = read(`
YTD GROSS      CURRENT TOTAL     NET PAY
20,393.38           6,300.00    6,061.45`);
  expect(fields.grossMinor).toBe(630000);
});

test.each([
  [true, "2026-04-03"],
  [false, "2026-03-04"],
])("an ambiguous date follows dayFirst=%s and is flagged", (dayFirst, payDate) => {
  const reading = read("Pay date: 03/04/2026\nGross pay: 100.00", { dayFirst });
  expect(reading.fields.payDate).toBe(payDate);
  expect(flagged(reading)).toContain("payDate");
});

test.each(["", "Pay date: 03/20/2026\nCoffee  3.50\nTotal  3.50"])(
  "no gross and no hours is all blank",
  (text) => {
    const { fields, confidence } = read(text);
    expect(new Set(Object.values(fields))).toEqual(new Set([null]));
    expect(confidence).toEqual({});
  },
);

test("two readings that disagree flag the field", () => {
  expect(flagged(combineParses([[read(NURSE)], [read(NURSE.replace("03/20", "03/26"))]])[0])).toEqual([
    "payDate",
  ]);
});

test("a column of multipliers is not taken for the hours", () => {
  const stub = `
Earnings       Hours    Rate  Multiple    Amount
Regular           80   27.50         1  2,200.00
Overtime           6   27.50       1.5    247.50
Double Time        2   27.50         2    110.00
Gross Pay                               2,557.50`;
  expect(read(stub).fields).toMatchObject({ regularHours: 80, otHours: 8, totalHours: 88 });
});

test("a rate that lost its point is not proven by a year-to-date figure", () => {
  const stub = `
Earnings       Hours    Rate    Current       YTD
Regular           40      23     920.00  7,089.00
Overtime           2     345      69.00      6.90
Gross Pay                        989.00  7,095.90`;
  expect(read(stub).fields).toMatchObject({ otHours: 2, totalHours: 42 });
});

test("a table whose columns are the kinds of pay is read", () => {
  const stub = `
           Regular   Overtime      Total
Hours        40.00       3.00      43.00
Pay         760.00      85.50     845.50
Gross Pay                         845.50`;
  const { fields } = read(stub, { exactText: true });
  expect(fields).toMatchObject({ regularHours: 40, otHours: 3, totalHours: 43, grossMinor: 84550 });
});

test("a date may be printed without separators", () => {
  expect(read(NURSE.replace("03/20/2026", "20260320")).fields.payDate).toBe("2026-03-20");
});
