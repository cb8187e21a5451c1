import { minuteOfClock } from "../utils/calendar";
import { cellReaders } from "./cells/readers";
import { fold } from "./cells/text";
import { describeFile } from "./layout/file";
import { missingRole } from "./layout/layout";
import { tableOf } from "./layout/table";
import { foldBreakRows, lengthenToHours, settleBreaks } from "./rows/breaks";
import { FileClock, halfDaysOf } from "./rows/clock";
import { FileCalendar, dateOrderOfFile, yearOfDay } from "./rows/dates";
import { entryReader } from "./rows/entries";
import { lengthsOf, rolesInUse } from "./rows/lengthChoice";
import { readEach } from "./rows/problem";
import { pairPunches } from "./rows/punches";
import { recordReader } from "./rows/records";
import { peopleIn } from "./rows/sorting";
import { continuesDay, spanReader } from "./rows/times";

// The first version's CSV gives paid leave its hours but no times.
const LEAVE_START = "00:00";

/** Settles the order of dates and the half of the day for the whole file. Returns a question, or null. */
function settleCalendar(entries, file, today, found) {
  const { answers, read } = file;
  const year = answers.year ?? entries.find(({ title }) => title?.year)?.title.year;
  const chosen = answers.dateOrder;
  found.dates = dateOrderOfFile(
    entries.map(({ dates }) => dates),
    { localOrder: read.localOrder, year, chosen },
  );
  if (!found.dates.order) return { ask: "dateOrder" };
  file.calendar = new FileCalendar(found.dates.order, today, answers.year);

  const pairs = entries.flatMap((entry) =>
    entry.pairs.map(({ start, end }, index) => ({
      start,
      end,
      line: entry.line,
      isFirst: index === 0 && !continuesDay(entry),
    })),
  );
  const { isTwelveHour, doubtful } = halfDaysOf(file.isOwn ? [] : pairs, read.usesHalfDays && !file.isOwn);
  file.clock = new FileClock(isTwelveHour, answers.earliestHour);
  const lacksHalves =
    isTwelveHour && pairs.some(({ start, end }) => !start.time.hasHalf && !end?.time.hasHalf);
  if (lacksHalves) found.earliestHour = file.clock.earliest / 60;
  return doubtful && answers.earliestHour === undefined ? { ask: "earliestHour", line: doubtful.line } : null;
}

/**
 * Reads the `rows` of a sheet. It is a generator, which yields the share done and returns the reading:
 * `{ key, columns, roles, records, skipped, question, … }`. Where there is a `question`, the records are not to be saved.
 *
 * `jobFor(name, currency)` is the job for what a row calls it, or null to leave the row out. `answersFor(key)` gives what
 * the user has said of this layout: roles, dateOrder, year, earliestHour, startTime, person, breakUnit and trust.
 */
export function* readShifts(rows, { locale, today, jobFor, answersFor = () => ({}) }) {
  const read = cellReaders(locale);
  const table = tableOf(rows, read);
  const answers = answersFor(table.key);
  const file = describeFile(table, read, answers);
  const { at } = file;
  const skipped = table.titles.map(({ line }) => ({ line, reason: file.isOwn ? "summary" : "title" }));
  const columns = table.columns.map(({ heading, values }) => ({ heading, example: values[0] ?? "" }));
  const found = {
    key: table.key,
    answers,
    columns,
    roles: file.roles,
    isOwn: file.isOwn,
    records: [],
    jobNames: [],
  };
  const finish = (question) => ({ ...found, skipped: skipped.sort((a, b) => a.line - b.line), question });

  const missing = table.body.length > 0 && missingRole(file.roles, table, Boolean(answers.roles));
  if (missing) return finish({ ask: "columns", missing });
  if (file.hasRivalDate && !answers.roles) return finish({ ask: "columns", missing: "workDate" });
  found.people = peopleIn(table, file);
  if (found.people.length > 1) {
    file.person = found.people.find((name) => fold(name) === fold(answers.person ?? ""));
    if (!file.person) return finish({ ask: "person" });
  }
  const hasEnds = at.end.length + at.times.length + at.punch.length > 0;
  found.lacksStarts = table.body.length > 0 && at.start.length + at.times.length === 0;
  if (found.lacksStarts && !answers.startTime) return finish({ ask: "startTime" });

  const jobNames = new Set();
  const sorted = yield* readEach(table.body, skipped, entryReader(table, file, jobFor, jobNames), [0, 0.4]);
  found.jobNames = [...jobNames];
  const question = settleCalendar(sorted, file, today, found);
  if (question) return finish(question);

  const timed = yield* readEach(
    sorted,
    skipped,
    spanReader(file, minuteOfClock(answers.startTime ?? LEAVE_START)),
    [0.4, 0.6],
  );
  const hasYear = ({ date }) => date?.year || date?.numbers?.length === 3;
  if (timed.length > 0 && !hasYear(timed[0].dates)) found.firstYear = yearOfDay(timed[0].day);
  if (file.calendar.lacksYear) return finish({ ask: "year" });
  const entries =
    at.punch.length > 0 ? pairPunches(timed, skipped) : hasEnds ? foldBreakRows(timed, skipped) : timed;
  const lengths = lengthsOf(entries, file, hasEnds);
  Object.assign(found, { roles: rolesInUse(file, lengths), breakUnit: lengths.breaks?.unit });

  const recordsOf = recordReader(file);
  const dayEnds = new Map();
  const settle = (entry) => {
    if (entry.kind === "bonus") return null;
    return hasEnds && entry.pairs.length > 0
      ? settleBreaks(entry, lengths, file.clock)
      : lengthenToHours(entry, lengths, dayEnds);
  };
  found.records = (yield* readEach(
    entries,
    skipped,
    (entry) => recordsOf(Object.assign(entry, settle(entry))),
    [0.6, 1],
  )).flat();

  const doubted = found.records.filter(({ doubts }) => doubts.some(({ doubt }) => doubt === "hours"));
  found.hoursDisagree = doubted.length * 2 > entries.length;
  if (found.hoursDisagree && !answers.trust) return finish({ ask: "trust", line: doubted[0].line });
  const isUnexplained = ({ index, hasLengths, hasAmounts, topics }) =>
    !found.roles[index] && topics.size === 0 && (hasLengths || hasAmounts);
  return finish(file.isUnnamed && table.columns.some(isUnexplained) ? { ask: "columns" } : null);
}

/** The reading, all at once. */
export function readAllShifts(rows, options) {
  const steps = readShifts(rows, options);
  for (let step = steps.next(); ; step = steps.next()) if (step.done) return step.value;
}
