import { monthAround, usualTaxYearStart, yearAround } from "../ranges";

test("a month and a year are those around a date", () => {
  expect(monthAround("2028-02-29")).toEqual({ start: "2028-02-01", end: "2028-02-29" });
  expect(monthAround("2026-12-01")).toEqual({ start: "2026-12-01", end: "2026-12-31" });
  expect(yearAround("2026-01-01")).toEqual({ start: "2026-01-01", end: "2026-12-31" });
});

test("a tax year starts on the region's usual day", () => {
  const firstDay = usualTaxYearStart("en-GB");
  expect(yearAround("2026-04-05", firstDay)).toEqual({ start: "2025-04-06", end: "2026-04-05" });
  expect(yearAround("2026-04-06", firstDay)).toEqual({ start: "2026-04-06", end: "2027-04-05" });
  expect(usualTaxYearStart("en")).toBe("01-01");
});
