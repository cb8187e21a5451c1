import { isPlanned } from "../pay/planned";
import { formatDate, formatWeekday } from "../utils/dates";
import { formatHours } from "../utils/hours";
import { formatMoney, formatRate } from "../utils/money";
import { listInWords, plural } from "../utils/numbers";
import { shiftTimesText } from "./shiftRows";

const FILE_REFUSALS = {
  spreadsheet: () =>
    "This is a spreadsheet's own file. Open it in your spreadsheet app, choose Save As or Export, pick CSV UTF-8, and import that file.",
  pdf: () => "This is a PDF. Shifts can be imported from a CSV or TSV file.",
  tooLarge: () => "This file is over 10 MB. Split it, or export fewer dates at a time.",
  tooManyRows: () => "This file has over 50,000 rows. Split it, or export fewer dates at a time.",
  empty: () => "This file is empty. Export it again.",
  openQuote: ({ line }) =>
    `A quotation mark on line ${line} is never closed, so the rows from there on can't be told apart. Close or remove it.`,
};

export const describeRefusal = (sheet) => FILE_REFUSALS[sheet.refusal](sheet);

export const NO_SHIFTS = "No row of this file is a shift.";

export const LOST_LETTERS =
  "Some letters show as \uFFFD because the file is not Unicode. To keep them, save it as CSV UTF-8.";

const LONGEST_QUOTE = 40;

const quoted = (text) => `“${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}”`;

const UNREADABLE = {
  date: "a date",
  time: "a time",
  break: "a break",
  hours: "hours",
  tips: "tips",
  tipOut: "a tip-out",
  bonus: "a bonus",
  rate: "a rate",
  detail: "a detail of the shift",
};

const SKIP_REASONS = {
  title: () => "It is above the table.",
  heading: () => "It repeats the headings.",
  total: () => "It is a total.",
  summary: () => "It is part of the report's summary.",
  notShift: () => "It has no date or times.",
  noTimes: ({ value }) => (value ? `It says ${quoted(value)} in place of times.` : "It has no times."),
  noDate: () => "It has no date.",
  noStart: () => "It has an end but no start.",
  noEnd: () => "It has a start but no end.",
  noLength: () => "It starts and ends at the same time.",
  noHours: () => "It has no paid hours.",
  endsFirst: () => "It ends before it starts.",
  farDate: ({ value }) => `${quoted(value)} is not a date from 2000 to 2099.`,
  skippedTime: ({ date }) => `The clocks skipped its time on ${formatDate(date)}.`,
  unreadable: ({ what, value }) => `${quoted(value)} can't be read as ${UNREADABLE[what]}.`,
  leave: ({ value }) => `It is marked ${quoted(value)}, which is time off. Add any paid leave by hand.`,
  onCall: ({ value }) => `It is marked ${quoted(value)}, which is not work. Add time on call by hand.`,
  void: ({ value }) => `It is marked ${quoted(value)}.`,
  otherPerson: ({ value }) => `It is for ${value}.`,
  otherJob: ({ value }) => `You left out ${quoted(value)}.`,
  otherCurrency: ({ value }) => `Its amounts are in ${value}, and the job's are not.`,
  breakRow: () => "It is a break between shifts.",
  breakInShift: ({ otherLine }) => `It is a break during the shift on line ${otherLine}.`,
  breakOutside: () => "Its break is not during the shift.",
  hoursDiffer: ({ minutes }) => `Its ${formatHours(minutes * 60)} are far fewer than its times make.`,
  running: () => "It was still on the clock when the report was made.",
  exists: () => "It is already in your records.",
  repeats: ({ otherLine }) => `It repeats line ${otherLine}.`,
  overlapsRow: ({ otherLine }) => `It overlaps line ${otherLine}.`,
  refused: ({ message }) => message,
};

export const describeSkip = (skip) => SKIP_REASONS[skip.reason](skip);

const DOUBTS = {
  hours: ({ minutes }) => `The file says ${formatHours(minutes * 60)}. Its times and break were used.`,
  longNote: () => "The note was cut to 200 characters.",
};

export const describeDoubt = (doubt) => DOUBTS[doubt.doubt](doubt);

const MISSING = {
  break:
    "A column speaks of breaks, but none says how long they were. Check each column, or the shifts will have no break.",
  date: "No column of dates was found. Say what each column holds.",
  workDate:
    "Several columns have dates. Check which of them is the day worked, and that only its own times are imported.",
  start: "No column of start times was found. Say what each column holds.",
  end: "Each column of start times needs one of end times, or of hours. Say what each column holds.",
};

const QUESTIONS = {
  columns: ({ question }) =>
    MISSING[question.missing] ?? "The headings don't say what the columns hold. Check each one.",
  person: ({ people }) => `This file has the shifts of ${people.length} people. Which are yours?`,
  startTime: () => "This file has hours but no times. At what time should each day's work start?",
  dateOrder: ({ dates }) =>
    `In dates such as ${quoted(dates.example)}, does the day or the month come first?`,
  year: () => "The dates have no year. In which year is the first of them?",
  earliestHour: ({ question }) =>
    `Times such as those on line ${question.line} have no am or pm. What is the earliest that your shifts start?`,
  trust: ({ question }) =>
    `The file's hours don't match its times and breaks, as on line ${question.line}. Which are right?`,
};

/** What a reading has to ask. */
export const describeQuestion = (reading) => QUESTIONS[reading.question.ask](reading);

/** "12 shifts and 1 bonus"; "" when there is nothing to import. */
export const importedCount = ({ shifts, bonuses }) =>
  listInWords(
    [
      shifts.length > 0 && plural(shifts.length, "shift"),
      bonuses.length > 0 && `${bonuses.length} ${bonuses.length === 1 ? "bonus" : "bonuses"}`,
    ].filter(Boolean),
  );

export function outcomeSummary(outcome, { replacedPlans }) {
  const known = outcome.skipped.filter(({ reason }) => reason === "exists").length;
  const planned = outcome.shifts.filter(({ shift }) => isPlanned(shift)).length;
  const count = importedCount(outcome);
  const details = [
    known > 0 && `Already in your records: ${plural(known, "row")}.`,
    replacedPlans.length > 0 && `Worked shifts replace ${plural(replacedPlans.length, "plan")}.`,
    planned > 0 && `${plural(planned, "shift")} will be saved as planned.`,
  ];
  return {
    title: count ? `${count} · ${formatHours(outcome.seconds)}` : known > 0 ? "Nothing new" : NO_SHIFTS,
    detail: details.filter(Boolean).join(" "),
  };
}

/** A shift or a bonus as it was read, as a ListRow's props. */
export function importedRow({ shift, bonus }, jobs) {
  const job = jobs.find(({ id }) => id === (shift ?? bonus).jobId);
  const date = shift?.periodDate ?? bonus.date;
  const money = (minor, what) => minor > 0 && `${formatMoney(minor, job.currency)} ${what}`;
  const facts = shift
    ? [
        shiftTimesText(shift, job),
        shift.breakMinutes > 0 && `${shift.breakMinutes} min break`,
        shift.rateMinor !== null && formatRate(shift.rateMinor, job.currency),
        money(shift.tipsMinor + shift.cashTipsMinor, "tips"),
        money(shift.tipOutMinor, "tip-out"),
        money(shift.bonusMinor, "bonus"),
      ]
    : [money(bonus.amountMinor, "bonus")];
  return {
    title: `${formatWeekday(date)} ${formatDate(date)}`,
    value: shift && formatHours((shift.end - shift.start) / 1000 - shift.breakMinutes * 60),
    detail: [...facts, jobs.length > 1 && job.name, (shift ?? bonus).note].filter(Boolean).join(" · "),
  };
}
