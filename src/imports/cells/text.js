/** Text without case, accents or full-width forms, for comparing. */
export const fold = (text) =>
  (/[^ -~]/.test(text) ? text.normalize("NFKD").replace(/[\u0300-\u036f]/g, "") : text)
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim();

const NOTHING = /^(?:[$€£]?\s*[-–—]*\s*[$€£]?|n\/?a|none|null|nil|no|nein|non|x|""|--:--)$/i;

/** Whether a cell is empty, or holds a mark that people put in place of nothing. */
export const isBlank = (cell) => !cell || NOTHING.test(cell);

/** A spreadsheet writes a number this way when its column is narrow. */
export const withoutExponent = (text) => (/^\d+(\.\d+)?e[+-]?\d+$/i.test(text) ? String(Number(text)) : text);

export const shareOf = (items, test) => (items.length > 0 ? items.filter(test).length / items.length : 0);

/** The items for which `score` is highest, in their order. */
export function bestOf(items, score) {
  const scores = items.map(score);
  const best = Math.max(...scores);
  return items.filter((_, index) => scores[index] === best);
}
