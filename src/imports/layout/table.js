import { bestOf, fold, isBlank, shareOf } from "../cells/text";
import { hasAny, wordsOf } from "./topics";

const ROWS_SEARCHED = 60;
const SAMPLE_ROWS = 300;
const FIGURES_TRIED = 40;
const MOST_COLUMNS = 400;
const TABLE_TOPICS = ["start", "end", "date", "day", "time", "hours", "break", "tips", "kind"];
const PLAIN_TOPICS = ["start", "end", "date", "time", "hours", "minutes", "cash", "card", "total"];

const isValue = (cell, read) => /\d/.test(cell) && Boolean(read.date(cell) || read.time(cell));

function headingScore({ cells }, read) {
  const labels = cells.slice(0, MOST_COLUMNS).filter(Boolean);
  if (labels.length < 2 || shareOf(labels, (cell) => isValue(cell, read)) >= 0.2) return 0;
  return labels.filter((cell) => hasAny(read.topics(cell), ...TABLE_TOPICS)).length;
}

const isDataRow = ({ cells }, read) =>
  cells.some((cell) => read.date(cell)) && cells.some((cell) => read.time(cell) || read.spans(cell));

/** The index of the row of headings, which is -1 if the data starts at once. */
function findHeadings(rows, read) {
  const top = rows.slice(0, ROWS_SEARCHED);
  const [best] = bestOf(top, (row) => headingScore(row, read));
  const firstData = top.findIndex((row) => isDataRow(row, read));
  if (headingScore(best, read) < 2) return Math.max(firstData, 0) - 1;
  const index = top.indexOf(best);
  // "Date, Morning, , Lunch" can outscore the "In, Out" beneath it.
  const below = top[index + 1];
  const isSecondRow =
    below && headingScore(below, read) >= 2 && below.cells.some((cell) => read.topics(cell).has("end"));
  return isSecondRow ? index + 1 : index;
}

/** Joins "Break" or "Scheduled" in the row above to the "Start" and "End" that it stands over. */
function withGroups(headings, above, read) {
  if (!above || above.some((cell) => isValue(cell, read))) return headings;
  let group = { label: "", seen: [] };
  return headings.map((heading, index) => {
    if (above[index]) group = { label: above[index], seen: [] };
    if (!heading) return above[index] ?? "";
    const topics = read.topics(heading);
    const isPlain = topics.size > 0 && [...topics].every((topic) => PLAIN_TOPICS.includes(topic));
    const isComplete = group.seen.length >= 2 && !hasAny(read.topics(group.label), "planned", "actual");
    if (!isPlain || isComplete || group.seen.includes(heading)) group = { label: "", seen: [] };
    group.seen.push(heading);
    const isTelling = hasAny(read.topics(group.label), "break", "planned", "actual", "tips", "start", "end");
    return isTelling && index > 0 && wordsOf(group.label).length < 20 ? `${group.label} ${heading}` : heading;
  });
}

function describeColumn(heading, index, sample, read) {
  const values = sample.map(({ cells }) => cells[index]).filter((cell) => !isBlank(cell));
  const figures = values.filter((cell) => /\d/.test(fold(cell)));
  const tried = figures.filter((_, at) => at % Math.ceil(figures.length / FIGURES_TRIED) === 0);
  const most = (test) => figures.length >= values.length / 5 && shareOf(tried, test) >= 0.6;
  const isPlainNumber = (cell) => /^\d+([.,]\d+)*$/.test(cell);
  return {
    index,
    heading,
    topics: read.topics(heading),
    values,
    isEmpty: values.length === 0,
    hasDates: most(read.date),
    hasWholeDates: most((cell) => read.date(cell) && !/^\d\d?[.,-]\d\d?$/.test(cell)),
    hasTimes: most((cell) => read.time(cell) || /^([01]?\d|2[0-3])[.,]\d\d?$/.test(cell)),
    hasClearTimes: most((cell) => read.time(cell) && !isPlainNumber(cell)),
    hasSpans: most(read.spans),
    hasLengths: most(read.length),
    hasBreaks: most(read.breaks),
    hasAmounts: most((cell) => /^\D{0,4}[\d.,' ]+(e[+-]?\d+)?\D{0,6}$/.test(fold(cell))),
    hasWords: values.length > 0 && shareOf(values, (cell) => /[^\d\s.,:/$€£-]/.test(cell)) >= 0.5,
  };
}

/**
 * Splits a sheet's rows into the `titles` above its headings and the `body` below, and describes each
 * of its `columns` from a sample. `key` is the same for every file with these headings.
 */
export function tableOf(rows, read) {
  const at = findHeadings(rows, read);
  const body = rows.slice(at + 1);
  const step = Math.ceil(body.length / SAMPLE_ROWS);
  // Runs of rows, so that a file which alternates two kinds of row shows both.
  const sample = body.filter((_, index) => Math.floor(index / 10) % step === 0);
  const width = Math.min(
    MOST_COLUMNS,
    Math.max(0, ...[rows[at], ...sample].map((row) => row?.cells.length ?? 0)),
  );
  const written = Array.from({ length: width }, (_, index) => rows[at]?.cells[index] ?? "");
  const above = rows[at - 1]?.line === rows[at]?.line - 1 ? rows[at - 1].cells : null;
  const headings = withGroups(written, above, read);
  return {
    titles: rows.slice(0, Math.max(at, 0)),
    headingRow: rows[at] ?? null,
    body,
    sample,
    columns: headings.map((heading, index) => describeColumn(heading, index, sample, read)),
    key: headings.map(fold).join("|"),
  };
}
