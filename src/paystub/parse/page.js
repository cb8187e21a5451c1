import { parseFigure, usesDecimalComma } from "./figures";
import { findPrintedDates } from "./printedDates";
import { arrangeRows, median } from "./rows";
import { restoreSeparators } from "./spacedFigures";
import { normalizeWord } from "./spelling";

// Gaps between words, in heights of a line.
const WITHIN_A_PHRASE = { least: 0.8, most: 1.3 };
const WITHIN_A_WORD = 0.12;

const IN_HOURS = /^(h|hrs?|hours?)[.,)]?$/;

const tidy = (text) =>
  text
    .replace(/[‐-―−]/g, "-")
    .replace(/(^|\d)~(\d|$)/, "$1-$2")
    .replace(/[|[\]{}_“”"‘~]|\.{3,}|^-{2,}|-{2,}$/g, "")
    .trim();

/** Whether two neighbours are the halves of one number or of one letter-spaced word. */
function belongTogether(before, word, gap, { decimalComma, exactText }) {
  if (exactText && gap < WITHIN_A_WORD && gap > -0.5) return true;
  const joint = `${before.text} ${word.text}`;
  // Fixed-width type leaves a wide space round a decimal point.
  if (gap < 1.5 && /^[$£€-]?[\d,]*\d(\. | \.)(\d\d|\d{4})$/.test(joint)) return true;
  if (gap > 0.8) return /^[$£€]$/.test(before.text) && /^\d/.test(word.text);
  return (
    /^[$£€-]?[\d,]*\d( ,\d\d|, \d{3}[.,]\d\d| ,\d{3}[.,]\d\d)\*?$|^[$£€] \d/.test(joint) ||
    (/^[$£€]?\d{1,3} \d{3}[.,]\d\d€?$/.test(joint) && (decimalComma || gap < 0.6)) ||
    (/^[a-z]$/i.test(word.text) && (before.isSpaced || /^[a-z]$/i.test(before.text)))
  );
}

/** The widest gap inside a phrase: a little over two of the page's own spaces. */
function measurePhraseGap(rows, lineHeight) {
  const isWord = ({ text }) => /^[a-z]{2,}/i.test(text);
  const spaces = rows
    .flatMap((row) =>
      row.slice(1).flatMap((word, i) => (isWord(word) && isWord(row[i]) ? [word.left - row[i].right] : [])),
    )
    .map((gap) => gap / lineHeight)
    .filter((gap) => gap > WITHIN_A_WORD && gap < WITHIN_A_PHRASE.most);
  return Math.min(WITHIN_A_PHRASE.most, Math.max(WITHIN_A_PHRASE.least, 2.3 * (median(spaces) ?? 1)));
}

/** A row as one string, with a tab at each wide gap, and the word that each character came from. */
function spellOut(words, lineHeight, style) {
  const joined = [];
  for (const word of words) {
    const before = joined[joined.length - 1];
    const size = Math.max(lineHeight, Math.min(word.height, 2 * lineHeight));
    const gap = before ? (word.left - before.right) / size : 0;
    if (before && belongTogether(before, word, gap, style)) {
      before.isSpaced = /^[a-z]$/i.test(word.text);
      before.text += word.text;
      before.right = word.right;
      before.legibility = Math.min(before.legibility, word.legibility);
    } else {
      joined.push({ ...word, separator: gap > style.phraseGap ? "\t" : " " });
    }
  }
  const spelled = { text: "", printed: "", characters: [] };
  for (const word of joined) {
    const text = word.separator + normalizeWord(word.text);
    const pitch = (word.right - word.left) / (text.length - 1);
    for (let i = -1; i < text.length - 1; i++) {
      spelled.characters.push({ word, left: word.left + i * pitch, right: word.left + (i + 1) * pitch });
    }
    spelled.text += text;
    spelled.printed += word.separator + word.text;
  }
  return spelled;
}

function boxAround(characters) {
  return {
    characters,
    left: characters[0].left,
    right: characters[characters.length - 1].right,
    y: characters[0].word.y,
    legibility: Math.min(...characters.map(({ word }) => word.legibility)),
  };
}

/** The box of a regular expression's match within a text cell. */
export const boxOfMatch = (cell, match) => ({
  ...cell,
  ...boxAround(cell.characters.slice(match.index, match.index + match[0].length)),
});

function splitIntoCells({ text, characters }, style) {
  const spans = [];
  const addWords = (from, to) => {
    for (const { 0: token, index } of text.slice(from, to).matchAll(/[^\s:$]*:(?!\d\d\b)|\S+/g)) {
      const [start, end] = [from + index, from + index + token.length];
      const figure = parseFigure(token, style);
      const last = spans[spans.length - 1];
      const isClose = last && !text.slice(last.end, start).includes("\t");
      if (figure) spans.push({ type: "figure", start, end, ...figure });
      else if (isClose && last.type === "text" && text[last.end - 1] !== ":") last.end = end;
      else if (isClose && last.type === "figure" && IN_HOURS.test(token)) last.unit ??= "hours";
      else if (/[a-z\d]/.test(token)) spans.push({ type: "text", start, end });
    }
  };
  let position = 0;
  for (const date of findPrintedDates(text)) {
    addWords(position, date.start);
    spans.push({ type: "date", ...date });
    position = date.end;
  }
  addWords(position, text.length);
  return spans.map(({ start, end, ...span }) => ({
    ...span,
    ...boxAround(characters.slice(start, end)),
    text: text.slice(start, end),
    isJoined: text[start - 1] !== "\t",
  }));
}

/** The page that rows `from` up to `to` make by themselves. */
export const partOfPage = (page, from, to) => ({
  ...page,
  rows: page.rows.slice(from, to).map((cells, row) => cells.map((cell, place) => ({ ...cell, row, place }))),
  printedRows: page.printedRows.slice(from, to),
  text: page.printedRows.slice(from, to).join("\n"),
});

/** Lays positioned words out as rows of cells, each a phrase of text, a figure or a date. */
export function layOutPage(words, { currencyDigits, exactText }) {
  const usable = words
    .map((word) => ({ ...word, text: tidy(word.text) }))
    .filter((word) => word.text && word.width > 0 && word.height > 0 && Number.isFinite(word.x + word.y))
    // Specks and the ends of rules come back as short words that the engine itself distrusts.
    .filter((word) => !(word.confidence < 0.5 && /^\D{1,2}$/.test(word.text)));
  const style = { decimalComma: usesDecimalComma(usable), currencyDigits, exactText };
  const { rows, lineHeight } =
    usable.length > 0 ? arrangeRows(usable, exactText) : { rows: [], lineHeight: 1 };
  style.phraseGap = measurePhraseGap(rows, lineHeight);
  const spelled = restoreSeparators(rows, lineHeight)
    .map((row) => spellOut(row, lineHeight, style))
    .map((row) => ({ printed: row.printed.trim(), cells: splitIntoCells(row, style) }))
    .filter(({ cells }) => cells.length > 0);
  const printedRows = spelled.map(({ printed }) => printed);
  return partOfPage({ ...style, lineHeight, rows: spelled.map(({ cells }) => cells), printedRows }, 0);
}
