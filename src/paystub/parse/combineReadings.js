import { CONFIDENCE, SURE_CONFIDENCE } from "./confidence";
import { roundHours, sumOf } from "./figures";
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
  winner.isWorkedOut = readings.every(
    (one) => one.fields[name] !== winner.value || one.workedOut.includes(name),
  );
  const isContested = losers.some((loser) =>
    loser.confidence >= SURE_CONFIDENCE
      ? loser.count >= winner.count || loser.confidence >= winner.confidence + 0.05
      : loser.count >= winner.count && winner.confidence < CONFIDENCE.proven,
  );
  return isContested ? { ...winner, confidence: Math.min(winner.confidence, CONFIDENCE.doubtful) } : winner;
}

const spelling = ({ label }) => label.toLowerCase().replace(/[^a-z\d]/g, "");

/** The line as most readings of its amount have it, flagged unless they outnumber the others. */
function voteOnLine(line, readings) {
  const twins = readings.flatMap(({ lines }) => {
    const alike = lines.filter(({ amountMinor }) => amountMinor === line.amountMinor);
    return alike.length === 1 ? alike : [];
  });
  const alikeIn = (one, key) => twins.filter((other) => key(other) === key(one));
  const likeliest = (key) => {
    const support = (one) => sumOf(alikeIn(one, key).map(({ confidence }) => confidence ** 4));
    return twins.reduce((best, one) => (support(one) > support(best) ? one : best), line);
  };
  const figuresOf = ({ hours, rateMinor }) => `${hours} ${rateMinor}`;
  const [figures, named] = [likeliest(figuresOf), likeliest((one) => spelling(one) || NaN)];
  const agreed = alikeIn(figures, figuresOf).filter((one) => spelling(one) === spelling(named));
  const confidence =
    twins.length === 0 ? line.confidence : Math.max(0, ...agreed.map((one) => one.confidence));
  const isContested = agreed.length * 2 <= twins.length && twins.length > 0;
  return { ...figures, label: named.label, confidence: isContested ? CONFIDENCE.doubtful : confidence };
}

/** The lines of the reading that best accounts for the gross. */
function combineLines(readings, gross) {
  const worth = ({ lines }) =>
    sumOf(lines.map(({ confidence }) => confidence - 0.5)) +
    (sumOf(lines.map(({ amountMinor }) => amountMinor)) === gross?.value && !gross.isWorkedOut ? 2 : 0);
  const best = readings.reduce((a, b) => (worth(b) > worth(a) ? b : a));
  return best.lines.map((line) => voteOnLine(line, readings));
}

/** Merges readings of one stub field by field. A field that they fairly disagree on is flagged. */
function combineReadings(readings) {
  const weight = (reading) => sumOf(Object.values(reading.confidence)) + reading.rawText.length / 1e6;
  const [fullest] = [...readings].sort((a, b) => weight(b) - weight(a));
  const findings = Object.fromEntries(FIELD_NAMES.map((name) => [name, vote(readings, name)]));
  const lines = combineLines(readings, findings.grossMinor);
  // A doubtful sum is of the lines that were chosen, and not of another reading's.
  const sums = {
    totalHours: roundHours(sumOf(lines.map((line) => (line.countsIn ? line.hours : 0)))),
    grossMinor: sumOf(lines.map((line) => line.amountMinor)),
  };
  for (const [name, sum] of Object.entries(sums)) {
    const found = findings[name];
    if (readings.length > 1 && sum > 0 && found?.isWorkedOut && found.confidence < SURE_CONFIDENCE)
      found.value = sum;
  }
  return toReading(findings, lines, fullest.rawText);
}

/** Merges several parses of one page, each a list of its stubs. Those that found the most stubs count. */
export function combineParses(parses) {
  const most = Math.max(...parses.map((stubs) => stubs.length));
  const whole = parses.filter((stubs) => stubs.length === most);
  return whole[0].map((_, i) => combineReadings(whole.map((stubs) => stubs[i])));
}

export const hasMainFields = ({ fields }) => NEEDED.every((name) => fields[name] !== null);

/** Whether reading the page once more is unlikely to add anything. */
export const isSettled = (reading) =>
  hasMainFields(reading) &&
  [...Object.values(reading.confidence), ...reading.lines.map((line) => line.confidence)].every(
    (value) => value >= SURE_CONFIDENCE,
  );
