import { CONFIDENCE, SURE_CONFIDENCE } from "./confidence";
import { sumOf } from "./figures";
import { FIELD_NAMES, toReading } from "./reading";

const NEEDED = ["payDate", "periodEnd", "totalHours", "grossMinor"];

function vote(readings, name) {
  const votes = new Map();
  for (const { fields, confidence } of readings) {
    if (fields[name] !== null)
      votes.set(fields[name], [...(votes.get(fields[name]) ?? []), confidence[name]]);
  }
  // The high power lets one proven reading outweigh several doubtful ones.
  const [winner, ...losers] = [...votes]
    .map(([value, all]) => ({
      value,
      confidence: Math.max(...all),
      count: all.length,
      weight: sumOf(all.map((c) => c ** 4)),
    }))
    .sort((a, b) => b.weight - a.weight);
  if (!winner) return null;
  const isContested = losers.some((loser) =>
    loser.confidence >= SURE_CONFIDENCE
      ? loser.count >= winner.count || loser.confidence >= winner.confidence + 0.05
      : loser.count >= winner.count && winner.confidence < CONFIDENCE.proven,
  );
  return isContested ? { ...winner, confidence: Math.min(winner.confidence, CONFIDENCE.doubtful) } : winner;
}

/** Merges readings of one page field by field. A field that they fairly disagree on is flagged. */
export function combineReadings(readings) {
  const weight = (reading) => sumOf(Object.values(reading.confidence)) + reading.rawText.length / 1e6;
  const [fullest] = [...readings].sort((a, b) => weight(b) - weight(a));
  return toReading(
    Object.fromEntries(FIELD_NAMES.map((name) => [name, vote(readings, name)])),
    fullest.rawText,
  );
}

export const hasMainFields = ({ fields }) => NEEDED.every((name) => fields[name] !== null);

/** Whether reading the page once more is unlikely to add anything. */
export const isSettled = (reading) =>
  hasMainFields(reading) && Object.values(reading.confidence).every((value) => value >= SURE_CONFIDENCE);
