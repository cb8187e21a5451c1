import { validateStub } from "../../../records/paystub";
import { isSameStub } from "../twins";

const STUB = { periodId: "week", payDate: "2026-06-12", totalHours: 10, grossMinor: 22050 };

test.each([
  [{ grossMinor: 0 }, []],
  [{ otHours: 2 }, []],
  [{ payDate: "2026-06-12" }, ["grossMinor"]],
  [{ ...STUB, grossMinor: -1 }, ["grossMinor"]],
  [{ ...STUB, totalHours: 1000 }, ["totalHours"]],
  [{ ...STUB, payDate: "2026-02-30" }, ["payDate"]],
  [{ ...STUB, periodStart: "2026-06-06", periodEnd: "2026-06-05" }, ["periodEnd"]],
])("%j is refused for %j", (stub, fields) => {
  expect(Object.keys(validateStub(stub, "USD"))).toEqual(fields);
});

test.each([
  ["the same figures and date, linked elsewhere", { periodId: null }, true],
  ["fewer fields read", { totalHours: null }, true],
  ["no date, in the same period", { payDate: null }, true],
  ["no date, in another period", { payDate: null, periodId: "other" }, false],
  ["the same pay a week later", { payDate: "2026-06-19", periodId: "next" }, false],
  ["a corrected date", { payDate: "2026-06-19" }, true],
  ["a corrected gross", { grossMinor: 22000 }, true],
  ["corrected hours, and no period", { totalHours: 16, periodId: null }, true],
  ["other hours and pay", { totalHours: 2, grossMinor: 6000 }, false],
  [
    "everything corrected, from the same file",
    { payDate: null, periodId: null, grossMinor: 1, rawText: "Gross" },
    true,
  ],
  ["a bonus paid the same day", { totalHours: null, grossMinor: 5000 }, false],
])("whether a stub with %s is the same one", (_, changes, expected) => {
  expect(isSameStub({ ...STUB, rawText: "Gross" }, { ...STUB, ...changes })).toBe(expected);
});
