// What an import will do, once its shifts have been reviewed against the stored ones.

import { validateBonus } from "../records/bonus";
import { MINUTE_MS } from "../utils/calendar";
import { skipReason } from "../words/clashWords";

const bonusKey = ({ jobId, date, amountMinor, note }) => JSON.stringify([jobId, date, amountMinor, note]);

/** Each stored bonus stands for one row like it, so two equal bonuses on a day both come in once. */
function sortBonuses(records, stored, jobs) {
  const storedCounts = new Map();
  for (const key of stored.map(bonusKey)) storedCounts.set(key, (storedCounts.get(key) ?? 0) + 1);
  const sorted = { bonuses: [], skipped: [] };
  for (const record of records) {
    const { line, bonus } = record;
    const [message] = Object.values(validateBonus(bonus, jobs.find(({ id }) => id === bonus.jobId).currency));
    const count = storedCounts.get(bonusKey(bonus)) ?? 0;
    storedCounts.set(bonusKey(bonus), count - 1);
    if (message) sorted.skipped.push({ line, reason: "refused", message });
    else if (count > 0) sorted.skipped.push({ line, reason: "exists" });
    else sorted.bonuses.push(record);
  }
  return sorted;
}

/**
 * `{ shifts, bonuses, skipped, seconds }` for a reading whose records have ids. `review` is that of its
 * shifts, in order, and `storedBonuses` are those on its dates.
 */
export function outcomeOf(reading, review, storedBonuses, jobs) {
  const shifts = reading.records.filter(({ shift }) => shift);
  const lineById = new Map(shifts.map(({ shift, line }) => [shift.id, line]));
  const clashes = review.skipped.map((skip) => {
    const { line } = shifts[skip.index];
    const otherLine = lineById.get(skip.other?.id);
    if (otherLine)
      return { line, reason: skip.reason === "duplicate" ? "repeats" : "overlapsRow", otherLine };
    return skip.reason === "duplicate"
      ? { line, reason: "exists" }
      : { line, reason: "refused", message: skipReason(skip, jobs) };
  });
  const { bonuses, skipped } = sortBonuses(
    reading.records.filter(({ bonus }) => bonus),
    storedBonuses,
    jobs,
  );
  const acceptedById = new Map(review.accepted.map((shift) => [shift.id, shift]));
  const minutes = review.accepted
    .filter(({ kind }) => kind !== "standby")
    .reduce((sum, { start, end, breakMinutes }) => sum + (end - start) / MINUTE_MS - breakMinutes, 0);
  return {
    shifts: shifts
      .filter(({ shift }) => acceptedById.has(shift.id))
      .map((record) => ({ ...record, shift: acceptedById.get(record.shift.id) })),
    bonuses,
    skipped: [...reading.skipped, ...clashes, ...skipped].sort((a, b) => a.line - b.line),
    seconds: minutes * 60,
  };
}
