// The first pass over a file's rows: which of them could be shifts, and whose.

import { KIND_NAMES, RUNNING, fromText } from "../../words/shiftCells";
import { saysPaid } from "../cells/breakCells";
import { fold, isBlank } from "../cells/text";
import { hasAny, wordsOf } from "../layout/topics";
import { RowProblem } from "./problem";

const OWN_KINDS = new Map(Object.entries(KIND_NAMES).map(([kind, name]) => [name, kind]));

const ON_CALL = /^(on.?call|stand.?by|rufbereitschaft|astreinte)( (time|hours|pay))?$/i;

export const isYes = (cell) => Boolean(cell) && /^(y|yes|true|1|x|ja|oui|si|sim)$/.test(fold(cell));

/** The people whom a file names, in order. */
export function peopleIn({ body, headingRow }, { at, read }) {
  const people = new Map();
  for (const { cells } of at.person.length > 0 ? body : []) {
    const name = personOf(cells, at);
    const isTimed = [...at.start, ...at.times, ...at.date].some((index) => /\d/.test(cells[index] ?? ""));
    const isPerson =
      name && isTimed && !read.topics(name).has("total") && name !== personOf(headingRow?.cells ?? [], at);
    if (isPerson && !people.has(keyOf(name))) people.set(keyOf(name), name);
  }
  return [...people.values()];
}

const keyOf = (name) => wordsOf(name).replace(/[\0- ]/g, "");

const personOf = (cells, at) =>
  at.person
    .map((index) => cells[index])
    .filter(Boolean)
    .join(" ");

/** Whether a label says nothing but "Sick", "Annual leave" or the like, as "Vacation Rentals" does not. */
export function isTimeOff(label, read, topics = ["leave", "holiday"]) {
  if (!hasAny(read.topics(label), ...topics)) return false;
  return wordsOf(label)
    .split(" ")
    .every((word) => hasAny(read.topics(word), ...topics, "filler"));
}

function labelProblem(cells, { at, read }) {
  const cellsAt = (columns) => columns.map((index) => cells[index] ?? "");
  const voided = cellsAt(at.kind).find((cell) => read.topics(cell).has("void"));
  if (voided || isYes(cells[at.deleted[0]])) return new RowProblem("void", { value: voided || "Deleted" });
  const labels = cellsAt([...at.kind, ...at.job]);
  const onCall = labels.find((cell) => ON_CALL.test(cell));
  if (onCall) return new RowProblem("onCall", { value: onCall });
  // A note that says "Holiday" is as likely to mean work on one.
  const leave =
    labels.find((cell) => isTimeOff(cell, read)) ??
    cellsAt(at.note).find((cell) => cell.length < 20 && isTimeOff(cell, read, ["leave"]));
  return leave ? new RowProblem("leave", { value: leave }) : null;
}

/** The date, month or year that a title names. One that names only a month keeps the year of the one `above`. */
function titleIn(cells, above, read) {
  const title = read.titleDate(cells.filter(Boolean).join(" "));
  return title && !title.numbers && !title.year && !above?.month ? { ...title, year: above?.year } : title;
}

function openingTitle(titles, read) {
  // The day a file was made says less than the dates that it covers.
  const isMadeOn = ({ cells }) => /export|print|generat|creat|run|prepar/i.test(cells.join());
  const likeliestFirst = [...titles.filter((row) => !isMadeOn(row)), ...titles.filter(isMadeOn)];
  const isWhole = (title) => title?.numbers || (title?.year && title.month);
  return likeliestFirst.reduce(
    (title, { cells }) => (isWhole(title) ? title : (titleIn(cells, title, read) ?? title)),
    null,
  );
}

/**
 * A reader of rows, in order. For one that could be a shift it gives `{ line, cells, kind, jobName, title }`,
 * where `title` is the date in the last title above it.
 */
export function rowSorter({ headingRow, titles }, file) {
  const { at, read } = file;
  const timeColumns = [...at.start, ...at.end, ...at.times];
  const filledColumns = timeColumns.length > 0 ? timeColumns : [...at.hours, ...at.regularHours];
  const wanted = file.person === undefined ? null : keyOf(file.person);
  const isTotal = (cell = "") => read.topics(cell).has("total");
  let title = openingTitle(titles, read);
  let person = null;
  let last = null;

  return ({ line, cells }) => {
    const previous = last;
    last = null;
    if (headingRow && filledColumns.every((index) => cells[index] === headingRow.cells[index])) {
      throw new RowProblem("heading");
    }
    const hasFigure = (index) => read.hasFigure(cells[index]);
    const isDated = read.date(cells[at.date[0]]) || read.time(cells[at.start[0]])?.date;
    const labels = isDated ? [] : timeColumns.some(hasFigure) ? [cells.find(Boolean)] : cells;
    if ([cells[at.date[0]], ...labels].some(isTotal)) throw new RowProblem("total");
    person = personOf(cells, at) || person;
    if (wanted !== null && person && keyOf(person) !== wanted)
      throw new RowProblem("otherPerson", { value: person });

    if (!filledColumns.some(hasFigure)) {
      if (previous && at.breakTime.some(hasFigure)) {
        previous.breakRows.push(cells);
        last = previous;
        return null;
      }
      if (!isDated && cells.filter(Boolean).length <= 2) title = titleIn(cells, title, read) ?? title;
      const word = filledColumns.map((index) => cells[index]).find((cell) => !isBlank(cell));
      throw new RowProblem(isDated ? "noTimes" : "notShift", { value: word });
    }
    const problem = labelProblem(cells, file);
    if (problem) throw problem;
    const breakLabel = [...at.kind, ...at.job, ...at.punch]
      .map((index) => cells[index])
      .find((cell) => read.topics(cell).has("break"));
    const isPaidBreak = Boolean(breakLabel) && saysPaid(breakLabel);
    last = {
      line,
      cells,
      kind: "work",
      jobName: cells[at.job[0]] ?? "",
      title,
      breakRows: [],
      breakLabel,
      isPaidBreak,
    };
    return last;
  };
}

/** The same for the app's own CSV, whose rows say what they are. */
export function ownRowSorter({ at, read, stated }) {
  let hasEnded = false;
  return ({ line, cells }) => {
    const kind = OWN_KINDS.get(cells[at.kind[0]]);
    if (cells[at.kind[0]] === RUNNING) throw new RowProblem("running");
    hasEnded = !kind && (hasEnded || read.topics(cells.find(Boolean)).has("total"));
    if (!kind) throw new RowProblem(hasEnded ? "summary" : "notShift");
    return { line, cells, kind, jobName: fromText(cells[at.job[0]] ?? stated.job ?? "") };
  };
}
