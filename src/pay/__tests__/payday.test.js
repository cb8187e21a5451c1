import { paydayOf } from "../payday";

test.each([
  [null, "2026-06-15", null],
  [{ daysAfter: 0 }, "2026-06-15", "2026-06-15"],
  [{ daysAfter: 6 }, "2026-12-27", "2027-01-02"],
  [{ monthDays: [20, 5] }, "2026-06-15", "2026-06-20"],
  [{ monthDays: [20, 5] }, "2026-12-31", "2027-01-05"],
  [{ monthDays: [15, 31] }, "2026-02-15", "2026-02-28"],
  [{ monthDays: [30] }, "2028-01-31", "2028-02-29"],
])("with %j, the period that ends on %s is paid on %s", (payday, end, date) => {
  expect(paydayOf({ payday }, { end })).toBe(date);
});
