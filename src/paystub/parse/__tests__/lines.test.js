import { typedWords } from "../../../../test/drawnStubs/typedWords";
import { SURE_CONFIDENCE } from "../confidence";
import { parsePasses } from "../filePages";
import { parseStubs } from "../parseStubs";

const HEAD = "Pay Period: 03/01/2026 - 03/14/2026      Pay Date: 03/20/2026\n";
const NIGHTS = `
Earnings        Rate    Hours     Current         YTD
Regular      18.2550    60.00    1,095.30    9,800.00
Overtime     27.3825     4.00      109.53      350.00
NSD           2.0000    36.00       72.00      600.00
Holiday                                        146.04
PTO          18.2550     8.00      146.04      292.08
Bonus                               50.00       50.00
Gross Pay                        1,472.87   11,238.12`;

const read = (text, hints) => parseStubs(typedWords(HEAD + text), hints)[0];
const figuresOf = ({ lines }) =>
  lines.map((line) => [line.label, line.hours, line.rateMinor, line.amountMinor]);
const flaggedIn = ({ lines }) =>
  lines.filter((line) => line.confidence < SURE_CONFIDENCE).map(({ label }) => label);

test("each of this period's lines is kept, with the hours that it counts in", () => {
  const reading = read(NIGHTS, { exactText: true });
  expect(figuresOf(reading)).toEqual([
    ["Regular", 60, 1825.5, 109530],
    ["Overtime", 4, 2738.25, 10953],
    ["NSD", 36, 200, 7200],
    ["PTO", 8, 1825.5, 14604],
    ["Bonus", null, null, 5000],
  ]);
  expect(reading.lines.map(({ countsIn }) => countsIn)).toEqual([
    "regularHours",
    "otHours",
    null,
    "totalHours",
    null,
  ]);
  expect(flaggedIn(reading)).toEqual([]);
});

test.each([
  ["total hours", NIGHTS, ["totalHours"]],
  ["nothing", `${NIGHTS}\nTotal Hours             72.00`, []],
  ["the gross too", NIGHTS.replace(/Gross.*/, ""), ["totalHours", "grossMinor"]],
  ["hours from two lines", NIGHTS.replace("PTO    ", "Regular"), ["regularHours", "totalHours"]],
])("a reading says what was worked out: %s", (_, text, workedOut) => {
  expect(read(text).workedOut).toEqual(workedOut);
});

test("a line that does not multiply out is flagged, and so is an amount that the gross does not back", () => {
  expect(flaggedIn(read(NIGHTS.replace("109.53", "119.53"), { exactText: true }))).toEqual([
    "Overtime",
    "Bonus",
  ]);
});

test("a misread amount is mended when hours times rate makes the gross, and flagged", () => {
  const reading = read(NIGHTS.replace("109.53", "169.53"));
  expect(figuresOf(reading)[1]).toEqual(["Overtime", 4, 2738.25, 10953]);
  expect(flaggedIn(reading)).toEqual(["Overtime"]);
});

test("passes that each miss something make one whole table", () => {
  const passes = [/Overtime.*/, /PTO.*/].map((row) => typedWords(HEAD + NIGHTS.replace(row, "")));
  expect(figuresOf(parsePasses(passes, {})[0])).toEqual(figuresOf(read(NIGHTS)));
});

test("amounts follow the currency's decimals", () => {
  const text =
    "Earnings    Hours    Rate    Amount\nRegular        80   1,200    96,000\nGross pay                    96,000";
  expect(figuresOf(read(text, { currencyDigits: 0 }))).toEqual([["Regular", 80, 1200, 96000]]);
});

test.each([
  [
    "spaces where the points and commas were drawn",
    `              rate      hours    this period    year to date
Regular      40 00      80 00       3 200 00       48 000 00
Overtime   60 0000       2 50         150 00          150 00
Incentive                                           5 000 00
Gross Pay                          $3 350 00       53 150 00`,
    { regularHours: 80, otHours: 2.5, grossMinor: 335000 },
    [
      ["Regular", 80, 4000, 320000],
      ["Overtime", 2.5, 6000, 15000],
    ],
  ],
  [
    "a correction taken back",
    `Earnings     Hours     Rate     Amount
Regular      -8.00    20.00    -160.00
Regular      48.00    20.00     960.00
Overtime    (2.00)    30.00    (60.00)
Overtime      5.00    30.00     150.00
Gross Pay                       890.00`,
    { regularHours: 40, otHours: 3, grossMinor: 89000 },
    [
      ["Regular", -8, 2000, -16000],
      ["Regular", 48, 2000, 96000],
      ["Overtime", -2, 3000, -6000],
      ["Overtime", 5, 3000, 15000],
    ],
  ],
  [
    "rows of zeros",
    `Earnings     Hours     Rate     Amount        YTD
Regular      40.00    20.00     800.00   8,000.00
Overtime      0.00    30.00       0.00     300.00
Holiday       0.00     0.00       0.00     160.00
Gross Pay                       800.00   8,460.00`,
    { regularHours: 40, otHours: 0, totalHours: 40, grossMinor: 80000 },
    [["Regular", 40, 2000, 80000]],
  ],
  [
    "a salary whose rate is its amount",
    `Earnings        Rate    Hours    This Period
Regular     2,500.00    86.67       2,500.00
Gross Pay                           2,500.00`,
    { regularHours: 86.67, grossMinor: 250000 },
    [["Regular", 86.67, 250000, 250000]],
  ],
  [
    "amounts alone, beside deductions",
    `Earnings             Amount    Deductions        Amount
Basic                 10000    Provident Fund      1200
Incentive Pay          1000    Professional Tax     500
House Rent              400    Loan                 400
Total Earnings        11400    Total Deductions    2100
                               Net Pay             9300`,
    { regularHours: null, grossMinor: 1140000 },
    [
      ["Basic", null, null, 1000000],
      ["Incentive Pay", null, null, 100000],
      ["House Rent", null, null, 40000],
    ],
  ],
  [
    "enhancements paid as extra hours",
    `DESCRIPTION      WKD/EARNED   PAID/DUE      RATE    AMOUNT
Basic Pay            162.95     162.95   15.3270   2497.50
Night Duty EN         40.00      12.00   15.3270    183.92
TOTAL PAYMENTS                                     2681.42`,
    { regularHours: 162.95, totalHours: 162.95, grossMinor: 268142 },
    [
      ["Basic Pay", 162.95, 1532.7, 249750],
      ["Night Duty EN", 12, 1532.7, 18392],
    ],
  ],
  [
    "back pay with hours of its own",
    `Earnings        Hours     Rate    Amount
Regular         40.00    20.00    800.00
Retro Regular    8.00    20.00    160.00
Gross Pay                         960.00`,
    { regularHours: 40, totalHours: 40 },
    [
      ["Regular", 40, 2000, 80000],
      ["Retro Regular", 8, 2000, 16000],
    ],
  ],
  [
    "jobs in place of kinds of pay",
    `Earnings      Hours     Rate    Amount
Server        22.00     7.25    159.50
Bartender     14.00     9.00    126.00
Cash Tips                       310.00
Gross Pay                       595.50`,
    { regularHours: 36, totalHours: 36, grossMinor: 59550 },
    [
      ["Server", 22, 725, 15950],
      ["Bartender", 14, 900, 12600],
      ["Cash Tips", null, null, 31000],
    ],
  ],
  [
    "a subtotal before more pay",
    `Earnings          Hours     Rate    Amount
Regular           40.00    20.00    800.00
Overtime           2.00    30.00     60.00
Total Hours       42.00
Subtotal                            860.00
Bonus                               100.00
Gross Pay                           960.00`,
    { totalHours: 42, grossMinor: 96000 },
    [
      ["Regular", 40, 2000, 80000],
      ["Overtime", 2, 3000, 6000],
      ["Bonus", null, null, 10000],
    ],
  ],
  [
    "one row with the gross as its amount",
    `Employee          Hours Worked    Hourly Rate    Gross Pay
Sample Employee          38.50         $16.00      $616.00
Federal Tax    $41.00
Net Pay       $575.00`,
    { regularHours: 38.5, totalHours: 38.5, grossMinor: 61600 },
    [["Sample Employee", 38.5, 1600, 61600]],
  ],
  [
    "hours and rates with no amounts",
    `Regular Hours: 40        Hourly Rate: $20.00
Overtime Hours: 5        Overtime Rate: $30.00
Gross Pay: $950.00       Net Pay: $760.00`,
    { regularHours: 40, otHours: 5, totalHours: 45, grossMinor: 95000 },
    [
      ["Regular Hours", 40, 2000, null],
      ["Overtime Hours", 5, 3000, null],
    ],
  ],
  [
    "a word after the amount, and a rate left out",
    `Description     Hours    Rate     Current       YTD
Regular         80.00           1,600.00   9,600.00
Overtime         3.00   30.00      90.00     270.00
Taxable Meals                      12.00      24.00
Total Gross                     1,702.00   9,894.00`,
    { regularHours: 80, otHours: 3, grossMinor: 170200 },
    [
      ["Regular", 80, null, 160000],
      ["Overtime", 3, 3000, 9000],
      ["Taxable Meals", null, null, 1200],
    ],
  ],
  [
    "a half-time premium on hours already paid",
    `Earnings            Hours     Rate    Amount
Regular             45.00    20.00    900.00
Overtime Premium     5.00    10.00     50.00
Gross Pay                             950.00`,
    { otHours: 5, totalHours: 45, grossMinor: 95000 },
    [
      ["Regular", 45, 2000, 90000],
      ["Overtime Premium", 5, 1000, 5000],
    ],
  ],
  [
    "a gross printed beside the year's, under no headings",
    `Regular Pay    $1,200.00    $14,400.00
Overtime Pay     $150.00       $900.00
Gross Pay      $1,350.00    $15,300.00
Total Hours Worked: 84`,
    { totalHours: 84, grossMinor: 135000 },
    [
      ["Regular Pay", null, null, 120000],
      ["Overtime Pay", null, null, 15000],
    ],
  ],
])("a stub with %s", (_, text, fields, lines) => {
  for (const exactText of [true, false]) {
    const reading = read(text, { exactText });
    expect(reading.fields).toMatchObject(fields);
    expect(figuresOf(reading)).toEqual(lines);
  }
});
