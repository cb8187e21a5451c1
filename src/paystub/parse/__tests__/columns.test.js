import { typedWords } from "../../../../test/drawnStubs/typedWords";
import { SURE_CONFIDENCE } from "../confidence";
import { parseStubs } from "../parseStubs";

const HEAD = "Earnings Statement    Pay Period: 03/01/2026 - 03/14/2026      Pay Date: 03/20/2026\n";

const read = (text) => parseStubs(typedWords(HEAD + text), { exactText: true })[0];

const PLAIN = [
  ["Regular", 40, 1800, 72000],
  ["Overtime", 6, 2700, 16200],
];

test.each([
  [
    "headings set left of their figures",
    `
Earnings        Hours               Rate                Current             YTD
Regular                      40.00               18.00              720.00           2,000.00
Overtime                      6.00               27.00              162.00             300.00
Gross Pay                                                           882.00           2,300.00`,
  ],
  [
    "headings set right of their figures",
    `
Earnings                    Hours                Rate             Current                 YTD
Regular        40.00               18.00               720.00              2,000.00
Overtime       6.00                27.00               162.00              300.00
Gross Pay                                              882.00              2,300.00`,
  ],
  [
    "a code before each label",
    `
Wage type           Number     Rate     Amount
1000 Regular         40.00    18.00     720.00
1210 Overtime         6.00    27.00     162.00
Gross Pay                               882.00`,
  ],
  [
    "two words for the hours",
    `
Earnings     Hours or Units     Rate     Amount
Regular               40.00    18.00     720.00
Overtime               6.00    27.00     162.00
Gross Pay                                882.00`,
  ],
  [
    "a column for each kind of pay, and a strip of totals, both set off from their headings",
    `
                           Regular              Overtime
Hours          40.00                 6.00
Rate           18.00                 27.00
Amount         720.00                162.00

              Gross Pay              Deductions                 Net Pay
882.00                   100.00                     782.00`,
  ],
])("a table with %s is read", (_, text) => {
  const { fields, lines, workedOut } = read(text);
  expect(lines.map((line) => [line.label, line.hours, line.rateMinor, line.amountMinor])).toEqual(PLAIN);
  expect(fields).toMatchObject({ regularHours: 40, otHours: 6, grossMinor: 88200 });
  expect(workedOut).not.toContain("grossMinor");
});

test("a table that goes on beside itself under one title is read whole", () => {
  const { fields } = read(`
                           CURRENT EARNINGS
TYPE        HOURS    AMOUNT    TYPE        HOURS    AMOUNT
REGULAR     40.00    720.00    OVERTIME     6.00    162.00
GROSS PAY            882.00`);
  expect(fields).toMatchObject({ regularHours: 40, otHours: 6 });
});

test.each([
  ["Night Regular", 40, true],
  ["Night Shift  ", 30, false],
])("with a row called %s at a whole rate, regular hours are %i, and sure: %s", (label, hours, isSure) => {
  const { fields, confidence } = read(`
Earnings         Hours     Rate     Amount
Regular          30.00    18.00     540.00
${label}    10.00    20.00     200.00
Gross Pay                           740.00`);
  expect([fields.regularHours, confidence.regularHours >= SURE_CONFIDENCE]).toEqual([hours, isSure]);
});

test("lines are flagged when their overtime rate says that the headings are the other way round", () => {
  const { lines } = read(`
Earnings      Rate    Hours     Amount
Regular      40.00    18.00     720.00
Overtime      6.00    27.00     162.00
Gross Pay                       882.00`);
  expect(lines.map(({ confidence }) => confidence >= SURE_CONFIDENCE)).toEqual([false, false]);
});
