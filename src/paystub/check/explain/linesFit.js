import { addLines, hasFigures } from "../earningsLines";
import { IGNORED, labelKey, meaningsOf } from "../labels";
import { groupsOf, piecesOf, printingsOf, printsAs } from "../printings";

// One line of the breakdown may be printed as several, such as one for each week.
const SPLITS = [
  (line) => line,
  (line) => `${labelKey(line.label)} ${line.rateMinor}`,
  (line) => labelKey(line.label),
  (line) => line.meanings[0] ?? line,
  (line) => line.rateMinor ?? line,
];

/** Makes the test of whether an estimate gives every printed line, whatever the unknown labels mean. */
export function linesTest(printed, terms) {
  const lines = (printed ?? [])
    .filter(hasFigures)
    .map((line) => ({ ...line, meanings: meaningsOf(line.label, terms) }))
    .filter(({ meanings }) => meanings[0] !== IGNORED);
  if (lines.length === 0) return () => true;

  const sums = SPLITS.flatMap((keyOf) => groupsOf(lines, keyOf)).map((parts) => ({
    ...addLines(parts),
    parts,
  }));
  const canMean = ({ meanings }, printing) =>
    meanings.length === 0 || meanings.some((meaning) => printing.meanings.includes(meaning));

  return (estimate) => {
    const printings = printingsOf(piecesOf(estimate));
    const isGiven = (sum) =>
      printings.some((it) => printsAs(sum, it) && sum.parts.every((line) => canMean(line, it)));
    const given = new Set(sums.filter(isGiven).flatMap(({ parts }) => parts));
    return given.size === lines.length;
  };
}
