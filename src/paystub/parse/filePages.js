// From the words of a file's pages to its stubs.
import { combineParses, hasMainFields, isSettled } from "./combineReadings";
import { CONFIDENCE, SURE_CONFIDENCE } from "./confidence";
import { mergeWords } from "./mergedWords";
import { parseStubs } from "./parseStubs";
import { isBlank } from "./reading";
import { isSameStub } from "./severalStubs";

// What a font without a character map decodes to: control codes, private use, rare letters, lone symbols.
const GARBLED = /[^\u0020-\u017f\u0218-\u021b\u0370-\ud7ff\ufb00-\ufb06\uff00-\uffef]|[\u007f-\u009f]/;
const LONE_SYMBOL = /^[!"#%&'()*+,;<=>?@^]$/;
const WORD = /^\W*(?=.*[aeiouyAEIOUY])([A-Z]?[a-z]{2,}|[A-Z]{2,})\W*$|^[\u0370-\u1fff\u3040-\ud7ff]{2}/;
const FEW_WORDS = 60;
const MOST_PAGES_OF_A_STUB = 4;

const isDated = ({ fields }) => (fields.payDate ?? fields.periodEnd) !== null;

/** The stubs that several passes of recognition agree on for one page, with any found in its text `layer`. */
export function parsePasses(passes, hints, layer) {
  const pages = passes.length > 1 ? [...passes, mergeWords(passes)] : passes;
  const stubs = combineParses([...(layer ? [layer] : []), ...pages.map((words) => parseStubs(words, hints))]);
  // Recognition cannot improve on lines that the text layer proves.
  const isProven = (lines) =>
    lines.some((line) => line.confidence === CONFIDENCE.proven) &&
    lines.every((line) => line.confidence >= SURE_CONFIDENCE);
  return stubs.map((stub, i) =>
    layer?.length === stubs.length && isProven(layer[i].lines) ? { ...stub, lines: layer[i].lines } : stub,
  );
}

/**
 * Whether a PDF's page may show more than its text layer says. `drawn` is what else it paints: "picture",
 * "shapes" or "nothing".
 */
export function needsRecognition({ words, drawn, stubs }) {
  if (words.length === 0) return drawn !== "nothing";
  if (stubs.every(hasMainFields)) return false;
  const count = (pattern) => words.filter(({ text }) => pattern.test(text)).length;
  const garbled = count(GARBLED) + Math.max(0, count(LONE_SYMBOL) - 10);
  const { confidence, lines } = stubs[0];
  if (
    [confidence.grossMinor, ...lines.map((line) => line.confidence)].some(
      (value) => value >= CONFIDENCE.disputed,
    )
  ) {
    // It is a stub, and what it lacks may be garbled or drawn.
    return garbled > 0 || drawn === "picture" || !isDated(stubs[0]);
  }
  // Text that was shifted to other letters, or that only fills in a printed form, holds few words.
  const worded = count(WORD);
  const isIllegible = garbled > 0.2 * words.length || (worded < 0.1 * words.length && words.length > 20);
  return isIllegible || (drawn === "picture" && worded < FEW_WORDS);
}

/** The words of several pages, set one under another. */
function stackWords(pages) {
  let top = 0;
  return pages.flatMap(({ words }) => {
    const offset = top - Math.min(...words.map(({ y }) => y));
    top = Math.max(top, ...words.map(({ y, height }) => offset + y + 2 * height));
    return words.map((word) => ({ ...word, y: word.y + offset }));
  });
}

/**
 * The file's stubs, as `{ reading, page }` in order. A page with the dates of an earlier stub, or with
 * none, is a copy of that stub or the rest of it.
 */
export function gatherStubs(pages, hints) {
  const groups = [];
  for (const page of pages) {
    for (const reading of page.stubs.filter((stub) => !isBlank(stub))) {
      const group = isDated(reading)
        ? groups.find(([first]) => isSameStub(first.reading, reading))
        : groups[groups.length - 1];
      if (group) group.push({ reading, page });
      else groups.push([{ reading, page }]);
    }
  }
  const [opening, ...rest] = groups;
  const isPreface = rest.length > 0 && !isDated(opening[0].reading) && opening[0].reading.lines.length === 0;
  return (isPreface ? rest : groups).map((group) => {
    const [first, last] = [group[0], group[group.length - 1]];
    if (isSettled(first.reading) || first.page.stubs.length > 1) return first;
    const isPart = (page) =>
      group.some((part) => part.page === page) ||
      (isBlank(page.stubs[0]) && page.number >= first.page.number - 1 && page.number <= last.page.number + 1);
    const parts = pages
      .filter((page) => isPart(page) && page.words.length > 0)
      .slice(0, MOST_PAGES_OF_A_STUB);
    const whole =
      parts.length > 1 ? parseStubs(stackWords(parts), { ...hints, exactText: true }).slice(0, 1) : [];
    const readings = [...group.map(({ reading }) => reading), ...whole];
    const settled = readings.find(isSettled);
    return { page: first.page, reading: settled ?? combineParses(readings.map((reading) => [reading]))[0] };
  });
}
