import { bestOverlap } from "../linking";

const WEEKS = [
  { start: "2026-06-07", end: "2026-06-13" },
  { start: "2026-06-14", end: "2026-06-20" },
];

test.each([
  ["the same dates", "2026-06-14", "2026-06-20", WEEKS[1]],
  ["dates a day late", "2026-06-08", "2026-06-14", WEEKS[0]],
  ["a single day", "2026-06-14", "2026-06-14", WEEKS[1]],
  ["only an end, a day into the next period", null, "2026-06-14", WEEKS[0]],
  ["only a start, a day early", "2026-06-13", null, WEEKS[1]],
  ["two periods equally", "2026-06-07", "2026-06-20", null],
  ["dates elsewhere", "2025-06-07", "2025-06-13", null],
  ["dates the wrong way round", "2026-06-13", "2026-06-07", null],
  ["no dates", null, null, null],
])("a stub with %s", (_, periodStart, periodEnd, expected) => {
  expect(bestOverlap({ periodStart, periodEnd }, WEEKS)).toBe(expected);
});
