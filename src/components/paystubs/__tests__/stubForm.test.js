import { followingLines, wrongSum } from "../../../paystub/check/workedOut";
import { PAYSTUB } from "../../../records/paystub";
import { doubtfulFields, lineField, lineValues, readStubValues, toStubValues } from "../stubForm";

const FIELDS = { regularHours: 8, otHours: 2, totalHours: 10, grossMinor: 22000 };
const LINES = [
  { label: "Regular", hours: 8, rateMinor: 2000, amountMinor: 16000, countsIn: "regularHours" },
  { label: "OT", hours: 2, rateMinor: 3000, amountMinor: 6000, countsIn: "otHours" },
];

const read = (stub, typed) =>
  readStubValues({ ...toStubValues(PAYSTUB.blank({ ...FIELDS, ...stub }), "USD"), ...typed }, "USD");

test("a stub comes back from its form unchanged, with a correction's line and a long rate", () => {
  const lines = [
    ...LINES,
    { label: "Adj", hours: -1.5, rateMinor: 1834.56, amountMinor: -2752, countsIn: null },
  ];
  const { record, errors } = read({ lines });
  expect([record, errors]).toEqual([PAYSTUB.blank({ ...FIELDS, lines }), {}]);
});

test.each([
  ["38:20", 38.33],
  ["38:30", 38.5],
  ["38h 10m", 38.17],
  ["38.333", 38.33],
  ["38,25", 38.25],
])("hours typed as %s are %f", (text, hours) => {
  const { record, errors } = read({ lines: LINES }, { totalHours: text, [lineField(0, "hours")]: text });
  expect([record.totalHours, record.lines[0].hours, errors]).toEqual([hours, hours, {}]);
});

test("a total that was worked out follows its parts, and a printed one is only flagged", () => {
  expect(read({ workedOut: ["totalHours"] }, { regularHours: "7" }).record.totalHours).toBe(9);
  const { record } = read({}, { regularHours: "9" });
  expect([record.totalHours, wrongSum(record, "totalHours")]).toEqual([10, 11]);
});

test("totals that were added from the lines follow a line that is corrected, added or removed", () => {
  const stub = { lines: LINES, workedOut: ["grossMinor", "totalHours", "regularHours"] };
  const typed = {
    lineKeys: [0, 2],
    [lineField(0, "hours")]: "7",
    ...lineValues(2, { label: "Vacation", hours: 4, amountMinor: 8000 }, "USD"),
  };
  expect(read(stub, typed).record).toMatchObject({ regularHours: 7, totalHours: 13, grossMinor: 24000 });
});

test("hours that were read from one line follow it, and the total follows them", () => {
  const stub = followingLines(PAYSTUB.blank({ ...FIELDS, lines: LINES, workedOut: ["totalHours"] }), {
    job: {},
    rules: [],
  });
  const { record } = read(stub, { [lineField(0, "hours")]: "7" });
  expect(record).toMatchObject({ regularHours: 7, otHours: 2, totalHours: 9, grossMinor: 22000 });
});

test("lines that don't multiply out or add up are flagged, and still saved", () => {
  const { record, lines, errors } = read({ lines: LINES }, { [lineField(1, "amountMinor")]: "80" });
  expect([lines[0].product, lines[1].product, wrongSum(record, "grossMinor"), errors]).toEqual([
    null,
    6000,
    24000,
    {},
  ]);
});

test("a blank line is dropped, and a bad figure is refused beside its own field", () => {
  const typed = { lineKeys: [0, 2], ...lineValues(2, {}, "USD"), [lineField(0, "rateMinor")]: "twenty" };
  const { record, errors } = read({ lines: LINES }, typed);
  expect([record.lines.length, Object.keys(errors)]).toEqual([1, [lineField(0, "rateMinor")]]);
});

test("a doubtful value is flagged until it is changed", () => {
  const reading = { fields: FIELDS, confidence: { regularHours: 0.6, totalHours: 0.8, grossMinor: 0.75 } };
  expect(doubtfulFields(reading, FIELDS)).toEqual(["regularHours", "grossMinor"]);
  expect(doubtfulFields(reading, { ...FIELDS, regularHours: 9 })).toEqual(["grossMinor"]);
});
