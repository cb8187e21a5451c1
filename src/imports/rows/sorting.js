// The first pass over a file's rows: which of them could be shifts, and whose.

import { KIND_NAMES, RUNNING, fromText } from "../../words/shiftCells";
import { fold, isBlank } from "../cells/text";
import { hasAny, wordsOf } from "../layout/topics";
import { RowProblem } from "./problem";

const OWN_KINDS = new Map(Object.entries(KIND_NAMES).map(([kind, name]) => [name, kind]));

export const isYes = (cell = "") => /^(y|yes|true|1|x|ja|oui|si|sim)$/.test(fold(cell));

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
  // A note that says "Holiday" is as likely to mean work on one.
  const leave =
    cellsAt([...at.kind, ...at.job]).find((cell) => isTimeOff(cell, read)) ??
    cellsAt(at.note).find((cell) => cell.length < 20 && isTimeOff(cell, read, ["leave"]));
  return leave ? new RowProblem("leave", { value: leave }) : null;
}

/**
 * A reader of rows, in order. For one that could be a shift it gives `{ line, cells, kind, jobName, title }`,
 * where `title` is the date in any title just above it.
 */
export function rowSorter({ headingRow, titles }, file) {
  const { at, read, isOwn, stated } = file;
  const timeColumns = [...at.start, ...at.end, ...at.times];
  const filledColumns = timeColumns.length > 0 ? timeColumns : [...at.hours, ...at.regularHours];
  const wanted = file.person === undefined ? null : keyOf(file.person);
  const titleDate = (cells) => read.titleDate(cells.filter(Boolean).join(" "));
  // The day a file was made says less than the dates that it covers.
  const dated = titles.filter(({ cells }) => titleDate(cells));
  const covering =
    dated.find(({ cells }) => !/export|print|generat|creat|run|prepar/i.test(cells.join())) ?? dated[0];
  let title = covering ? titleDate(covering.cells) : null;
  let person = null;
  let last = null;
  let hasEnded = false;

  return ({ line, cells }) => {
    const previous = last;
    last = null;
    const first = cells.find(Boolean);
    const hasFigure = (index) => /\d|noon|midnight/.test(fold(cells[index] ?? ""));
    if (isOwn) {
      const kind = OWN_KINDS.get(cells[at.kind[0]]);
      if (cells[at.kind[0]] === RUNNING) throw new RowProblem("running");
      hasEnded = !kind && (hasEnded || read.topics(first).has("total"));
      if (!kind) throw new RowProblem(hasEnded ? "summary" : "notShift");
      return { line, cells, kind, jobName: fromText(cells[at.job[0]] ?? stated.job ?? "") };
    }
    if (headingRow && filledColumns.every((index) => cells[index] === headingRow.cells[index])) {
      throw new RowProblem("heading");
    }
    const isTimed = timeColumns.some((index) => read.time(cells[index]) || read.spans(cells[index]));
    const isTotal = (cell = "") => read.topics(cell).has("total");
    const isDated = read.date(cells[at.date[0]] ?? "") || read.time(cells[at.start[0]])?.date;
    if (
      isTotal(cells[at.date[0]]) ||
      (isTimed ? !isDated && isTotal(first) : !isDated && cells.some(isTotal))
    ) {
      throw new RowProblem("total");
    }
    person = personOf(cells, at) || person;
    if (wanted !== null && person && keyOf(person) !== wanted)
      throw new RowProblem("otherPerson", { value: person });

    if (!filledColumns.some(hasFigure)) {
      if (previous && at.breakTime.some(hasFigure)) {
        previous.breakRows.push(cells);
        last = previous;
        return null;
      }
      if (!isDated && cells.filter(Boolean).length <= 2) title = titleDate(cells) ?? title;
      const word = filledColumns.map((index) => cells[index]).find((cell) => !isBlank(cell));
      throw new RowProblem(isDated ? "noTimes" : "notShift", { value: word });
    }
    const problem = labelProblem(cells, file);
    if (problem) throw problem;
    const labels = [...at.kind, ...at.job, ...at.punch].map((index) => cells[index] ?? "");
    const breakLabel = labels.find((cell) => read.topics(cell).has("break"));
    const isPaidBreak =
      Boolean(breakLabel) &&
      read.topics(breakLabel).has("paid") &&
      !hasAny(read.topics(breakLabel), "unpaid");
    const jobName = cells[at.job[0]] ?? "";
    last = { line, cells, kind: "work", jobName, title, breakRows: [], breakLabel, isPaidBreak };
    title = null;
    return last;
  };
}
