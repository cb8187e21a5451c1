import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import Papa from "papaparse";

export const MOST_BYTES = 10 * 1024 * 1024;
export const MOST_ROWS = 50_000;
const HEADING_ROWS = 1;

const SEPARATORS = ["\t", ";", ",", "|"];
// How .xlsx, .ods and .numbers files begin (as zips), and how .xls files do.
const SPREADSHEET_STARTS = ["80,75,3,4", "208,207,17,224"];
const PDF_START = "37,80,68,70";

export const refusalOfSize = (size) => (size > MOST_BYTES ? "tooLarge" : null);

function refusalOfBytes(bytes) {
  const start = bytes.subarray(0, 4).join();
  if (SPREADSHEET_STARTS.includes(start)) return "spreadsheet";
  return start === PDF_START ? "pdf" : refusalOfSize(bytes.length);
}

// Papa's own guess reads ten rows, so a title above decimal commas misleads it.
function commonestSeparator(text) {
  const unquoted = text.slice(0, 20_000).replace(/"[^"]*"/g, "");
  const counts = SEPARATORS.map((separator) => unquoted.split(separator).length);
  return SEPARATORS[counts.indexOf(Math.max(...counts))];
}

const countLineEnds = (cell) => (cell.includes("\n") ? cell.split("\n").length - 1 : 0);

/**
 * A CSV or TSV file as `{ rows: [{ line, cells }], hasLostLetters }` without its empty rows, or
 * `{ refusal, line }` with a key of FILE_REFUSALS in words/importWords.js.
 */
export function openSheet(bytes) {
  const refusal = refusalOfBytes(bytes);
  if (refusal) return { refusal };
  const text = legacyHookDecode(bytes)
    .replace(/\r\n?/g, "\n")
    .replace(/^"?sep=.*/i, "")
    .replace(/([,;]) (?="[^"])/g, "$1");
  const options = { delimiter: commonestSeparator, newline: "\n", preview: 2 * MOST_ROWS };
  const { data, errors, meta } = Papa.parse(text, options);

  const rows = [];
  const unclosed = errors.find(({ code }) => code === "MissingQuotes");
  let line = 1;
  for (let index = 0; index < data.length; index += 1) {
    if (index === unclosed?.row) return { refusal: "openQuote", line };
    const cells = data[index].map((cell) => cell.trim());
    if (cells.some(Boolean)) rows.push({ line, cells });
    line += data[index].reduce((lines, cell) => lines + countLineEnds(cell), 1);
  }
  if (meta.truncated || rows.length > MOST_ROWS + HEADING_ROWS) return { refusal: "tooManyRows" };
  return rows.length === 0 ? { refusal: "empty" } : { rows, hasLostLetters: text.includes("\uFFFD") };
}
