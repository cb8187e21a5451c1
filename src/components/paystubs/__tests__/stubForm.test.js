import { doubtfulFields, readStubValues, toStubValues } from "../stubForm";

const FIELDS = { regularHours: 8, otHours: null, totalHours: 10.25, grossMinor: 22050 };

test("a stub comes back from its form unchanged", () => {
  const values = { ...toStubValues(FIELDS, "USD"), link: null };
  expect(readStubValues(values, "USD")).toEqual({ record: FIELDS, errors: {} });
});

test("a doubtful value is flagged until it is changed", () => {
  const reading = { fields: FIELDS, confidence: { regularHours: 0.6, totalHours: 0.8, grossMinor: 0.75 } };
  expect(doubtfulFields(reading, FIELDS)).toEqual(["regularHours", "grossMinor"]);
  expect(doubtfulFields(reading, { ...FIELDS, regularHours: 9 })).toEqual(["grossMinor"]);
});
