import { DAY_MINUTES, minuteOfClock } from "../utils/calendar";
import { isCurrency } from "../utils/money";
import { isZone } from "../utils/zones";
import { FIELD_CELLS, HEADINGS } from "../words/shiftCells";
import { cellReaders } from "./cells/readers";
import { fold, shareOf } from "./cells/text";
import { guessLayout, missingRole } from "./layout/layout";
import { ownTitles } from "./layout/ownLayout";
import { columnsWith } from "./layout/roles";
import { tableOf } from "./layout/table";
import { foldBreakRows, lengthenToHours, settleBreaks } from "./rows/breaks";
import { FileClock, halfDaysOf } from "./rows/clock";
import { FileCalendar, dateOrderOfFile, yearOfDay } from "./rows/dates";
import { chooseLengths, roundingOf } from "./rows/hoursCheck";
import { breakWays, hoursWays } from "./rows/lengthColumns";
import { RowProblem, readEach } from "./rows/problem";
import { pairPunches, punchOf } from "./rows/punches";
import { recordsOf } from "./rows/records";
import { peopleIn, rowSorter } from "./rows/sorting";
import { datesIn, dayReader, hasDecimalTimes, pairsIn, spanBetween, spansOf } from "./rows/times";

const ROLES = [
  ...Object.keys({ ...HEADINGS, ...FIELD_CELLS }),
  ..."times punch breakTime breakPay regularHours overtimeHours allTips person deleted".split(" "),
];
const LENGTH_ROLES = ["break", "hours", "regularHours", "overtimeHours"];
const SAMPLE_ENTRIES = 120;
// The first version's CSV gives paid leave its hours but no times.
const LEAVE_START = "00:00";

function describeFile(table, read, answers) {
  const guessed = guessLayout(table, read);
  const roles = answers.roles ?? guessed.roles;
  const at = Object.fromEntries(ROLES.map((role) => [role, columnsWith(roles, role)]));
  const isWeekdays = ({ values, hasWords }) =>
    hasWords && shareOf(values, (cell) => read.weekday(cell) !== null) > 0.7;
  return {
    ...guessed,
    ...(answers.roles && { roles, ranks: roles.map((role) => (role === "hours" ? 3 : 1)), isUnnamed: false }),
    at,
    read,
    answers,
    columns: table.columns,
    stated: guessed.isOwn ? ownTitles(table.titles) : {},
    decimalTimes: hasDecimalTimes(table, at),
    weekdayColumn: table.columns.find(isWeekdays)?.index,
  };
}

function placeOf({ cells, jobName }, { at, stated }, jobFor) {
  const written = cells[at.currency[0]] ?? stated.currency;
  const currency = isCurrency(written) ? written : undefined;
  const job = jobFor(jobName, currency);
  if (!job) throw new RowProblem("otherJob", { value: jobName });
  if (currency && currency !== job.currency) throw new RowProblem("otherCurrency", { value: currency });
  const zone = cells[at.zone[0]] ?? stated.zone ?? "";
  // An abbreviation such as EST is a zone of its own, with no daylight saving.
  return { job, timezone: /\/|^UTC$/.test(zone) && isZone(zone) ? zone : job.timezone };
}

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

  const pairs = entries.flatMap(({ pairs: own, line }) =>
    own.map((pair, index) => ({ ...pair, line, isFirst: index === 0 })),
  );
  const { isTwelveHour, doubtful } = halfDaysOf(file.isOwn ? [] : pairs, read.usesHalfDays && !file.isOwn);
  file.clock = new FileClock(isTwelveHour, answers.earliestHour);
  const lacksHalves =
    isTwelveHour && pairs.some(({ start, end }) => !start.time.hasHalf && !end?.time.hasHalf);
  if (lacksHalves) found.earliestHour = file.clock.earliest / 60;
  return doubtful && answers.earliestHour === undefined ? { ask: "earliestHour", line: doubtful.line } : null;
}

function spanReader(file) {
  const dayOf = dayReader(file.calendar);
  const start = minuteOfClock(file.answers.startTime ?? LEAVE_START);
  return (entry) => {
    const dated = { ...entry, day: dayOf(entry) };
    if (entry.pairs.length > 0) return { ...dated, spans: spansOf(dated, file) };
    const local = dated.day * DAY_MINUTES + start;
    return { ...dated, spans: [spanBetween(local, local, {}, file.clock, entry.timezone)] };
  };
}

function lengthsOf(entries, file, hasEnds) {
  const step = Math.ceil(entries.length / SAMPLE_ENTRIES);
  const sample = entries.filter((_, index) => index % step === 0);
  const [breaks, hours] = [breakWays(sample, file), hoursWays(file)];
  if (!hasEnds || file.isOwn) return { breaks: breaks[0], hours: hours[0] };
  const chosen = chooseLengths(sample, breaks, hours);
  const rounding = chosen.hours ? roundingOf(sample, chosen.hours) : 0;
  return { ...chosen, rounding, trustsHours: file.answers.trust === "hours" };
}

/** The roles, less those of the columns of breaks and hours that were passed over. */
function rolesInUse({ roles, answers }, { breaks, hours }) {
  const used = [...(breaks?.columns ?? []), ...(hours?.columns ?? [])];
  const inUse = (role, index) =>
    used.includes(index) ? (role ?? "hours") : LENGTH_ROLES.includes(role) ? null : role;
  return answers.roles ?? roles.map(inUse);
}

function* stage(steps, from, to) {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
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

  const missing = table.body.length > 0 && missingRole(file.roles, table);
  if (missing) return finish({ ask: "columns", missing });
  found.people = peopleIn(table, file);
  if (found.people.length > 1) {
    file.person = found.people.find((name) => fold(name) === fold(answers.person ?? ""));
    if (!file.person) return finish({ ask: "person" });
  }
  const hasEnds = at.end.length + at.times.length + at.punch.length > 0;
  found.lacksStarts = table.body.length > 0 && at.start.length + at.times.length === 0;
  if (found.lacksStarts && !answers.startTime) return finish({ ask: "startTime" });

  const sort = rowSorter(table, file);
  const jobNames = new Set();
  const readRow = (row) => {
    const entry = sort(row);
    if (!entry) return null;
    const pairs = pairsIn(row.cells, file);
    const punch = at.punch.length > 0 ? punchOf(row.cells[at.punch[0]] ?? "", read) : undefined;
    if (punch === null) throw new RowProblem("notShift");
    // An out, or a break, belongs to the job of its shift.
    const isPart = entry.breakLabel || (punch && punch !== "in");
    if (!isPart) jobNames.add(entry.jobName);
    const jobName = isPart && !jobNames.has(entry.jobName) ? ([...jobNames].at(-1) ?? "") : entry.jobName;
    Object.assign(entry, { pairs, punch, jobName, isOwn: file.isOwn });
    return Object.assign(entry, placeOf(entry, file, jobFor), { dates: datesIn(entry, file) });
  };
  const sorted = yield* stage(readEach(table.body, skipped, readRow), 0, 0.4);
  found.jobNames = [...jobNames];
  const question = settleCalendar(sorted, file, today, found);
  if (question) return finish(question);

  const timed = yield* stage(readEach(sorted, skipped, spanReader(file)), 0.4, 0.6);
  const hasYear = ({ date }) => date?.year || date?.numbers?.length === 3;
  if (timed.length > 0 && !hasYear(timed[0].dates)) found.firstYear = yearOfDay(timed[0].day);
  if (file.calendar.lacksYear) return finish({ ask: "year" });
  const entries =
    at.punch.length > 0 ? pairPunches(timed, skipped) : hasEnds ? foldBreakRows(timed, skipped) : timed;
  const lengths = lengthsOf(entries, file, hasEnds);
  Object.assign(found, { roles: rolesInUse(file, lengths), breakUnit: lengths.breaks?.unit });

  const dayEnds = new Map();
  const settle = (entry) => {
    if (entry.kind === "bonus") return entry;
    return hasEnds && entry.pairs.length > 0
      ? settleBreaks(entry, lengths, file.clock)
      : lengthenToHours(entry, lengths, dayEnds);
  };
  found.records = (yield* stage(
    readEach(entries, skipped, (entry) => recordsOf(settle(entry), file)),
    0.6,
    1,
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
