import {
  NIGHTS,
  WEEKENDS,
  WEEKLY_OVERTIME,
  shiftOn,
  statementOf,
} from "../../paystub/check/__tests__/support/stubs";
import { compareWithStubs } from "../../paystub/check/comparison";
import { explainComparison } from "../../paystub/check/explain/explanations";
import { setRegion } from "../../utils/locale";
import { explanationSentence } from "../explanationWords";
import { payrollQuery, queryText } from "../payrollQuery";

beforeAll(() => setRegion({ locale: "en-US", uses24hourClock: true, timezone: "America/New_York" }));

function explain(details, stub) {
  const statement = statementOf({ ...details, stubs: [stub] });
  const search = explainComparison(statement, compareWithStubs(statement), details.shifts);
  let step = search.next();
  while (!step.done) step = search.next();
  return {
    statement,
    found: step.value,
    sentences: step.value.map((causes) => explanationSentence(causes, "USD")),
  };
}

const NOTED = { note: "Manager was rude", tipsMinor: 0 };
const SATURDAY = {
  rules: [WEEKENDS],
  shifts: [shiftOn(14, "09:00-17:30", { breakMinutes: 30, ...NOTED }), shiftOn(19, "09:00-17:00", NOTED)],
};
const fiveDays = (times) => [14, 15, 16, 17, 18].map((day) => shiftOn(day, times));

test.each([
  [SATURDAY, { totalHours: 8, grossMinor: 16000 }, "without Sat, Dec 19 (8.00 h, $176.00)"],
  [{ shifts: fiveDays() }, { grossMinor: 64000 }, "without any one of 5 shifts (8.00 h, $160.00)"],
  [
    { shifts: [shiftOn(14), shiftOn(15)] },
    { totalHours: 15.5 },
    "with 30 minutes taken off either Mon, Dec 14 or Tue, Dec 15 (−0.50 h, −$10.00)",
  ],
  [
    { rules: [NIGHTS], shifts: [shiftOn(14, "22:00-06:00"), shiftOn(16, "22:00-02:00")] },
    { totalHours: 8, grossMinor: 16000 },
    "without Wed, Dec 16 (4.00 h, $88.00), and without the rule “Nights” (−$16.00)",
  ],
])("an explanation states its arithmetic: %#", (details, stub, words) => {
  expect(explain(details, stub).sentences[0]).toBe(`The stub equals your records ${words}.`);
});

test("a job's only overtime rule is not offered again as a rule left out", () => {
  const details = { rules: [WEEKLY_OVERTIME], shifts: fiveDays("08:00-18:00") };
  const { sentences } = explain(details, { regularHours: 50, grossMinor: 100000 });
  expect(sentences[0]).toMatch("with all overtime paid as regular time (−10.00 h of overtime, −$100.00)");
  expect(sentences.join()).not.toMatch("without the rule");
});

test("the query has the dates, hours and arithmetic", () => {
  const { statement, found } = explain(SATURDAY, { payDate: "2026-12-24", totalHours: 8, grossMinor: 16000 });
  expect(queryText(payrollQuery(statement, found[0])).split("\n")).toEqual([
    "Hello,",
    "",
    "I have a question about my pay for Dec 13 – 19, 2026, paid on Dec 24, 2026.",
    "Total hours: 8.00 h on the stub, 16.00 h in my records (−8.00 h).",
    "Gross pay: $160.00 on the stub, $336.00 in my records (−$176.00).",
    "",
    "The stub equals my records without Sat, Dec 19 (8.00 h, $176.00).",
    "",
    "The shifts concerned, as I recorded them:",
    "Sat, Dec 19, 09:00–17:00, 8.00 h",
    "",
    "My records add up as follows:",
    "Regular hours: 16.00 h × $20.00 = $320.00",
    "Weekends: 8.00 h × $2.00 = $16.00",
    "Total: $336.00",
    "",
    "Could you check this and let me know? Thank you.",
  ]);
});

test("with no explanation the query lists every shift, and never a note", () => {
  const bonuses = [{ id: "gift", date: "2026-12-15", amountMinor: 5000, note: "Manager apologised" }];
  const text = queryText(
    payrollQuery(statementOf({ ...SATURDAY, bonuses, stubs: [{ grossMinor: 12345 }] }), null),
  );
  expect(text).toMatch(
    /Mon, Dec 14, 09:00–17:30, 30 min break, 8.00 h\nSat, Dec 19.*Bonus: \$50.00\nTotal: \$386.00/s,
  );
  expect(text).not.toMatch("Manager");
});

test("the query says what its figures leave out", () => {
  const shifts = [
    shiftOn(14),
    shiftOn(15, "09:00-12:00", { kind: "standby" }),
    shiftOn(16, "09:00-17:00", { status: "planned" }),
  ];
  const text = queryText(payrollQuery(statementOf({ shifts, stubs: [{ grossMinor: 12345 }] }), null));
  expect(text).toMatch(/Total: \$160.00\nMy hours leave out 3.00 h on call or banked.\nPlanned shifts/);
  expect(text).not.toMatch("Dec 16");
});

test("a stub that matches has no query", () => {
  expect(payrollQuery(statementOf({ ...SATURDAY, stubs: [{ grossMinor: 33600 }] }), null)).toBeNull();
});
