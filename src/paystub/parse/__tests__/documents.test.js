import { typedWords } from "../../../../test/drawnStubs/typedWords";
import { SURE_CONFIDENCE } from "../confidence";
import { gatherStubs } from "../filePages";
import { parseStubs } from "../parseStubs";
import { isBlank } from "../reading";

const EXACT = { exactText: true };
const stubOf = (paid, hours) => `Sample Employer
Pay date: ${paid}
Earnings     Hours     Rate    Amount
Regular      ${hours}.00    10.00    ${hours}0.00
Gross pay                      ${hours}0.00
`;
const summaries = (readings) => readings.map(({ fields }) => [fields.payDate, fields.grossMinor]);

function gather(...texts) {
  const pages = texts.map((text, i) => {
    const words = typedWords(text);
    return { number: i + 1, words, stubs: parseStubs(words, EXACT) };
  });
  return gatherStubs(pages, EXACT).map(({ reading }) => reading);
}

test.each([
  ["a bare fuel line", "Regular 12.50 3.20 40.00"],
  [
    "a fuel receipt",
    "Sample Fuel   05/26/2026\nPump 4\nGrade    Gallons  Price  Amount\nRegular    12.50   3.20   40.00\nTotal                     40.00",
  ],
  [
    "a café's receipt",
    "Employee: Sam\nRegular latte   2   4.50   9.00\nSubtotal   9.00\nGross   9.72\nThank you",
  ],
  [
    "a power bill",
    "Billing period: 05/01/2026 - 05/31/2026\nUsage       kWh    Rate   Amount\nStandard    310    0.20    62.00\nYear to date   410.00\nAmount due   62.00",
  ],
  [
    "a phone bill",
    "Statement date: 05/31/2026\nBasic plan     1   45.00   45.00\nTotal          45.00\nPayment date: 06/15/2026",
  ],
  [
    "an invoice for labour",
    "Invoice 17\nDescription   Hours    Rate   Amount\nRegular        8.00   90.00   720.00\nOvertime       1.00  135.00   135.00\nTotal due                     855.00",
  ],
  [
    "a parking ticket",
    "Car park\nTariff     Hours   Rate   Amount\nStandard    3.00   2.50     7.50\nPaid 26/05/2026",
  ],
  ["a receipt with its tax set out", "Net 33.33\nVAT 6.67\nGross 40.00"],
  [
    "a doctor's bill",
    "Patient statement\nMedicare paid   80.00\nEmployer plan   10.00\nBasic visit   1   120.00   120.00\nAmount due   30.00\nCharges   120.00",
  ],
])("%s is no stub", (_, text) => {
  for (const exactText of [true, false]) {
    expect(parseStubs(typedWords(text), { exactText }).map(isBlank)).toEqual([true]);
  }
});

test("a table cropped of all that says it is pay is read, and flagged", () => {
  const [{ fields, confidence, lines }] = parseStubs(
    typedWords("Type      Hours    Rate   Amount\nRegular   40.00   20.00   800.00"),
    EXACT,
  );
  expect(fields.regularHours).toBe(40);
  expect(Math.max(...Object.values(confidence), lines[0].confidence)).toBeLessThan(SURE_CONFIDENCE);
});

test("a stub that repays fuel and thanks its reader is still a stub", () => {
  const text = `${stubOf("05/29/2026", 40)}Fuel allowance\nDeductions\nMedicare  5.80\nNet pay  394.20\nThank you`;
  expect(parseStubs(typedWords(text))[0].confidence.grossMinor).toBeGreaterThanOrEqual(SURE_CONFIDENCE);
});

describe("several stubs", () => {
  const [first, second] = [stubOf("05/22/2026", 40), stubOf("05/29/2026", 32)];
  const BOTH = [
    ["2026-05-22", 40000],
    ["2026-05-29", 32000],
  ];

  test("are found on one page, and on pages of their own", () => {
    expect(summaries(gather(first + second))).toEqual(BOTH);
    expect(summaries(gather("A covering letter", first, second))).toEqual(BOTH);
  });

  test("may share a pay date, or a gross", () => {
    expect(gather(first, stubOf("05/22/2026", 12))).toHaveLength(2);
    expect(gather(first, stubOf("05/29/2026", 40))).toHaveLength(2);
  });

  test("are not made of copies, or of the cheque under a stub", () => {
    expect(summaries(gather(first + first, first))).toEqual([BOTH[0]]);
    expect(summaries(gather(`${first}Pay date: 05/22/2026\nPay to the order of    $352.00`))).toEqual([
      BOTH[0],
    ]);
  });

  test("are not made of one whose earnings run on to a second page", () => {
    const [reading, ...others] = gather(
      first.replace(/Gross.*/, ""),
      "Earnings     Hours     Rate    Amount\nOvertime      2.00    15.00     30.00\nGross pay                      430.00",
    );
    expect(others).toEqual([]);
    expect(reading.fields).toMatchObject({ payDate: "2026-05-22", totalHours: 42, grossMinor: 43000 });
    expect(reading.lines).toHaveLength(2);
  });
});

test.each([
  ["Pay Period: 03/01/2026 03/14/2026    Check Date: 03/20/2026", ["2026-03-20", "2026-03-01", "2026-03-14"]],
  ["Pay Period: Dec 21 - Jan 3, 2027\nPay Date: Jan 8, 2027", ["2027-01-08", "2026-12-21", "2027-01-03"]],
  [
    "Period: 1st March 2026 to 14th March 2026\nPayday: Friday, 20 March 2026",
    ["2026-03-20", "2026-03-01", "2026-03-14"],
  ],
  ["Payslip for the month of February 2026", [null, "2026-02-01", "2026-02-28"]],
  ["Period Start/End: 03/01/2026 03/14/2026\nPaid: 03/20/2026", ["2026-03-20", "2026-03-01", "2026-03-14"]],
  [
    "Pay Period            Pay Date\nFrom       To\n03/01/26   03/14/26   03/20/26",
    ["2026-03-20", "2026-03-01", "2026-03-14"],
  ],
  ["Hire date: 01/15/2020    Date: 03/20/2026\nP/E 03/14/2026", ["2026-03-20", null, "2026-03-14"]],
  [
    "Start Date: 06/15/2019\nPeriod Ending: 03/14/2026   Pay Date: 03/20/2026",
    ["2026-03-20", null, "2026-03-14"],
  ],
  [
    "Pay Period: 6 (03/01/2026 - 03/14/2026)   Pay Date - 03/20/2026",
    ["2026-03-20", "2026-03-01", "2026-03-14"],
  ],
  ["Pay Date: 2026.03.20   Period: 2026.03.01~2026.03.14", ["2026-03-20", "2026-03-01", "2026-03-14"]],
  [
    "Pay Period: Mar. 01, 2026 thru Mar. 14, 2026\nDate Paid: 20MAR2026",
    ["2026-03-20", "2026-03-01", "2026-03-14"],
  ],
  ["Sample Employee   03/01/2026   03/14/2026   03/20/2026", ["2026-03-20", "2026-03-01", "2026-03-14"]],
])("the dates of %j are read", (text, dates) => {
  const [{ fields }] = parseStubs(typedWords(`${text}\nGross pay: 100.00`));
  expect([fields.payDate, fields.periodStart, fields.periodEnd]).toEqual(dates);
});
