import { describeQuestion, describeRefusal, describeSkip } from "../../words/importWords";
import { MOST_BYTES, openSheet } from "../sheet";
import { bytesOf, readText } from "./support/readText";

describe("a file that could be read in two ways is asked about, and then read as answered", () => {
  test.each([
    [
      "dateOrder",
      "Date,In,Out\n13/02/2026,09:00,17:00\n02/14/2026,09:00,17:00",
      { dateOrder: "dmy" },
      ["02-13 09:00–17:00"],
    ],
    [
      "dateOrder",
      "Date,In,Out\n03/08/2026,09:00,17:00\n04/08/2026,09:00,17:00\n05/08/2026,09:00,17:00",
      { dateOrder: "dmy" },
      ["08-03 09:00–17:00", "08-04 09:00–17:00", "08-05 09:00–17:00"],
    ],
    ["year", "Date,In,Out\n3/14,09:00,17:00", { year: 2025 }, ["2025-03-14 09:00–17:00"]],
    ["earliestHour", "Date,In,Out\n3/14/26,5:00,1:00", { earliestHour: 9 }, ["03-14 17:00–01:00"]],
    [
      "startTime",
      "Date,Hours\n3/14/26,2.5\n3/14/26,1",
      { startTime: "08:00" },
      ["03-14 08:00–10:30", "03-14 10:30–11:30"],
    ],
    [
      "person",
      "Employee,Date,In,Out\nAl,3/14/26,09:00,17:00\nBo,3/14/26,10:00,18:00",
      { person: "Bo" },
      ["03-14 10:00–18:00"],
    ],
    [
      "trust",
      "Date,In,Out,Break,Paid hours\n3/14/26,09:00,17:00,0,7",
      { trust: "hours" },
      ["03-14 09:00–17:00 b60"],
    ],
    [
      "columns",
      "a,b,c,d\n3/14/26,09:00,17:00,30",
      { roles: ["date", "start", "end", "break"] },
      ["03-14 09:00–17:00 b30"],
    ],
    [
      "columns",
      "Date,In,Out,Lunch\n3/14/26,09:00,17:00,Yes",
      { roles: ["date", "start", "end", null] },
      ["03-14 09:00–17:00"],
    ],
    [
      "columns",
      "Invoice date,Visit date,In,Out\n3/20/26,3/14/26,09:00,17:00",
      { roles: [null, "date", "start", "end"] },
      ["03-14 09:00–17:00"],
    ],
    [
      "columns",
      "Date,In,Out,Date,In,Out\n3/14/26,09:00,13:00,3/21/26,14:00,18:00",
      { roles: [null, null, null, "date", "start", "end"] },
      ["03-21 14:00–18:00"],
    ],
    ["year", "March\nDay,In,Out\n14,09:00,17:00", { year: 2025 }, ["2025-03-14 09:00–17:00"]],
    ["columns", "In,Out,Code\n09:00,17:00,x260314", { roles: ["start", "end", "date"] }, []],
  ])("%s: %j", (ask, text, answers, shifts) => {
    const reading = readText(text);
    expect(reading.question.ask).toBe(ask);
    expect(describeQuestion(reading)).not.toMatch(/undefined/);
    expect(readText(text, { answers })).toMatchObject({ question: null, shifts });
  });
});

test("the rows outrank a remembered order of dates", () => {
  const answers = { dateOrder: "mdy" };
  expect(readText("Date,In,Out\n13/02/2026,09:00,17:00", { answers }).shifts).toEqual(["02-13 09:00–17:00"]);
});

test("every row is a shift or is listed by its line, with the reason", () => {
  const { shifts, skipped } = readText(`My hours
    Date,In,Out,Break,Tips,Note
    3/2/26,09:00,17:00,30,,"two
    lines"

    3/3/26,09:00,,,,
    2/30/26,09:00,17:00,,,
    3/8/26,02:30,09:00,,,
    3/9/26,09:00,17:00,half,,
    3/10/26,09:00,17:00,,1.234,
    3/11/26,OFF,,,,
    3/13/26,9:75,17:00,,,
    Total,,,30,,`);
  expect(shifts).toEqual(["03-02 09:00–17:00 b30"]);
  expect(skipped.map((skip) => `${skip.line}: ${describeSkip(skip)}`)).toEqual([
    "1: It is above the table.",
    "6: It has a start but no end.",
    "7: “2/30/26” can't be read as a date.",
    "8: The clocks skipped its time on Mar 8, 2026.",
    "9: “half” can't be read as a break.",
    "10: “1.234” can't be read as tips.",
    "11: It says “OFF” in place of times.",
    "12: “9:75” can't be read as a time.",
    "13: It is a total.",
  ]);
});

test("time on call is listed, and not taken for work", () => {
  const { shifts, skipped } = readText(`Date,Type,In,Out
    3/16/26,On Call,17:00,23:00
    3/17/26,On call worked,18:00,20:00`);
  expect(shifts).toEqual(["03-17 18:00–20:00"]);
  expect(skipped.map(describeSkip)).toEqual([expect.stringContaining("“On Call”, which is not work")]);
});

test("a row whose hours disagree with its times is kept, with a doubt", () => {
  const { records } = readText(`Date,In,Out,Break,Hours
    3/16/26,09:00,17:00,30,7.5
    3/17/26,09:00,17:00,30,7.5
    3/18/26,09:00,17:00,30,6`);
  expect(records.map(({ doubts }) => doubts)).toEqual([[], [], [{ doubt: "hours", minutes: 360 }]]);
});

test("a change of the clocks is no break, and the hours tell which 1:30 is meant", () => {
  const { records } = readText("Date,In,Out,Hours\n10/31/26,22:00,06:00,8\n10/31/26,22:00,01:30,4.5");
  const lengths = records.map(({ shift }) => [(shift.end - shift.start) / 3_600_000, shift.breakMinutes]);
  expect(lengths).toEqual([
    [9, 0],
    [4.5, 0],
  ]);
});

test("a rate is the shift's own only where it differs from the job's", () => {
  const { records } = readText("Date,In,Out,Rate\n3/16/26,09:00,17:00,20\n3/17/26,09:00,17:00,21.3456");
  expect(records.map(({ shift }) => shift.rateMinor)).toEqual([null, 2134.56]);
});

test("UTF-16 is read, and a file in an older encoding says that it lost letters", () => {
  const text = "Début\tFin\n2026-03-02 09:00\t2026-03-02 17:00";
  expect(openSheet(new Uint8Array(Buffer.from(`\uFEFF${text}`, "utf16le"))).rows[0].cells).toEqual([
    "Début",
    "Fin",
  ]);
  expect(openSheet(new Uint8Array(Buffer.from(text, "latin1"))).hasLostLetters).toBe(true);
  expect(readText(text.replace("é", "\uFFFD")).shifts).toEqual(["03-02 09:00–17:00"]);
});

test.each([
  [bytesOf("PK\x03\x04rest"), /Save As or Export, pick CSV/],
  [new Uint8Array(MOST_BYTES + 1), /over 10 MB/],
  [bytesOf("a,b\n".repeat(50_002)), /over 50,000 rows/],
  [bytesOf("\r\n"), /empty/],
  [bytesOf('a,b\n1,"2\n3,4'), /line 2 is never closed/],
])("a file that can't be read is refused with the cause (%#)", (bytes, cause) => {
  expect(describeRefusal(openSheet(bytes))).toMatch(cause);
});
