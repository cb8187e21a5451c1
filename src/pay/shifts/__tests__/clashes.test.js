import * as fc from "fast-check";

import { SHIFT } from "../../../records/shift";
import { HOUR_MS } from "../../../utils/calendar";
import { localDate } from "../../../utils/zones";
import { reviewBatch, writesOf } from "../clashes";

const JOBS = ["a", "b"].map((id) => ({ id, currency: "USD", timezone: "UTC" }));

function shiftAt(id, hour, hours, fields) {
  const start = Date.UTC(2001, 0) + hour * HOUR_MS;
  return SHIFT.blank({
    id,
    jobId: "a",
    periodDate: localDate(start, "UTC"),
    start,
    end: start + hours * HOUR_MS,
    ...fields,
  });
}

const clash = (a, b) =>
  a.jobId === b.jobId &&
  a.kind === b.kind &&
  (a.kind === "leave" ? a.periodDate === b.periodDate : a.start < b.end && b.start < a.end);

test("whatever batches are saved, nothing overlaps, no worked shift is lost, and each row is accounted for", () => {
  const entry = fc.record({
    id: fc.nat(14).map(String),
    hour: fc.nat(100),
    hours: fc.integer({ min: 1, max: 14 }),
    jobId: fc.constantFrom("a", "b"),
    kind: fc.constantFrom("work", "work", "work", "leave", "standby"),
    status: fc.constantFrom("complete", "planned"),
  });
  const batches = fc.array(fc.uniqueArray(entry, { selector: ({ id }) => id }), { maxLength: 5 });
  fc.assert(
    fc.property(batches, (all) => {
      const stored = new Map();
      for (const entries of all) {
        const batch = entries.map(({ id, hour, hours, ...fields }) => shiftAt(id, hour, hours, fields));
        const review = reviewBatch(batch, [...stored.values()], JOBS);
        const { put, remove } = writesOf(review);
        expect(review.accepted.length + review.skipped.length).toBe(batch.length);
        expect(remove.filter(({ status }) => status !== "planned")).toEqual([]);
        put.forEach((shift) => stored.set(shift.id, shift));
        remove.forEach(({ id }) => stored.delete(id));
        const kept = [...stored.values()];
        expect(kept.filter((a) => kept.some((b) => a !== b && clash(a, b)))).toEqual([]);
      }
    }),
    { seed: 12, numRuns: 500 },
  );
});

test("ten times the shifts are looked at about ten times as often", () => {
  function reads(count) {
    let total = 0;
    const watched = (shift) => ({
      ...shift,
      get start() {
        total += 1;
        return shift.start;
      },
    });
    const every8Hours = (name, offset) =>
      Array.from({ length: count }, (_, index) => watched(shiftAt(`${name}${index}`, 8 * index + offset, 4)));
    expect(reviewBatch(every8Hours("new", 0), every8Hours("old", 4), JOBS).accepted).toHaveLength(count);
    return total;
  }
  expect(reads(3000) / reads(300)).toBeLessThan(10.5);
});
