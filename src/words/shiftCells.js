// How the app's own CSV spells a shift. Reports write these cells and the import reads them back.

import Papa from "papaparse";

import { DAY_MINUTES, MINUTE_MS, addDays, clockOfMinute, dropSeconds } from "../utils/calendar";
import { instantsAt, offsetAt, wallClock } from "../utils/zones";

/** By the import's role for each column. */
export const HEADINGS = {
  date: "Date",
  job: "Job",
  kind: "Type",
  start: "Shift start time",
  endDate: "End date",
  end: "Shift end time",
  break: "Unpaid break (min)",
  hours: "Paid hours",
  tips: "Paycheck tips",
  cashTips: "Cash tips",
  tipOut: "Tip-out",
  bonus: "Bonuses",
  planned: "Planned",
  tags: "Tags",
  note: "Note",
  rate: "Own rate",
  currency: "Currency",
  zone: "Time zone",
};

export const GROSS_HEADING = "Estimated gross";

export const KIND_NAMES = { work: "Shift", leave: "Paid leave", standby: "On call", bonus: "Bonus" };

export const RUNNING = "On the clock";

export const YES = "Yes";

/** Text that a spreadsheet would run as a formula gets an apostrophe before it. */
export const asText = (text) => (/^'*[=+\-@\t\r]/.test(text) ? `'${text}` : text);

export const fromText = (cell) => cell.replace(/^'(?='*[=+\-@\t\r])/, "");

const LIST = { delimiter: ", ", newline: "\r\n" };

export const listCell = (items) => Papa.unparse([items], LIST);

export const listIn = (cell) => (cell ? Papa.parse(cell, LIST).data[0] : []);

function offsetText(instant, timezone) {
  const offset = offsetAt(instant, timezone);
  return `${offset < 0 ? "-" : "+"}${clockOfMinute(Math.abs(offset) % DAY_MINUTES)}`;
}

/** "01:30", with its offset from UTC in the hour that the clocks repeat. */
export function timeCell(instant, timezone) {
  const clock = wallClock(instant, timezone);
  return instantsAt(clock, timezone).length > 1 ? clock.time + offsetText(instant, timezone) : clock.time;
}

function instantIn(text, { start }, timezone) {
  if (text.includes("T")) return Date.parse(text);
  const { date } = wallClock(start, timezone);
  return [date, addDays(date, 1)]
    .flatMap((day) => instantsAt({ date: day, time: text }, timezone))
    .find((instant) => instant > start - MINUTE_MS);
}

/** A moment of a shift: its clock time, or in full where that would be read as another moment. */
function momentText(instant, shift, timezone) {
  const { date, time } = wallClock(instant, timezone);
  const isPlain = instantIn(time, shift, timezone) === dropSeconds(instant);
  return isPlain ? time : `${date}T${time}${offsetText(instant, timezone)}`;
}

const MOMENT = "(\\d{4}-\\d\\d-\\d\\dT\\d\\d:\\d\\d[+-]\\d\\d:\\d\\d|\\d\\d:\\d\\d)";
const BREAK = new RegExp(`^(\\d+) min at ${MOMENT}$`);
const TIMED_TAG = new RegExp(`^([^]+) ${MOMENT} to ${MOMENT}$`);
const QUANTITY = /^(\d+(?:\.\d+)?) ([^]+)$/;

/** Each item's parts, or null if one doesn't fit the pattern. */
function partsIn(cell, pattern) {
  const items = listIn(cell).map((item) => item.match(pattern)?.slice(1));
  return items.every(Boolean) ? items : null;
}

const flagCell = (heading) => ({
  heading,
  write: (isSet) => (isSet ? YES : ""),
  read: (cell) => cell !== "",
});

/** The shift's other fields. Both functions also get `(shift, timezone)`; `read` gives undefined for nonsense. */
export const FIELD_CELLS = {
  breaks: {
    heading: "Break times",
    write: (breaks, ...at) =>
      listCell(breaks.map(({ start, minutes }) => `${minutes} min at ${momentText(start, ...at)}`)),
    read: (cell, ...at) =>
      partsIn(cell, BREAK)?.map(([minutes, start]) => ({
        start: instantIn(start, ...at),
        minutes: Number(minutes),
      })),
  },
  timedTags: {
    heading: "Timed tags",
    write: (tags, ...at) =>
      listCell(
        tags.map(({ tag, start, end }) => `${tag} ${momentText(start, ...at)} to ${momentText(end, ...at)}`),
      ),
    read: (cell, ...at) =>
      partsIn(cell, TIMED_TAG)?.map(([tag, start, end]) => ({
        tag,
        start: instantIn(start, ...at),
        end: instantIn(end, ...at),
      })),
  },
  quantities: {
    heading: "Quantities",
    write: (quantities) => listCell(Object.entries(quantities).map(([unit, count]) => `${count} ${unit}`)),
    read(cell) {
      const items = partsIn(cell, QUANTITY);
      return items ? Object.fromEntries(items.map(([count, unit]) => [unit, Number(count)])) : undefined;
    },
  },
  noAutoBreak: flagCell("No automatic break"),
  bonusDiscretionary: flagCell("Discretionary bonus"),
  bankOvertime: flagCell("Overtime banked"),
  source: {
    heading: "Source",
    write: (source) => source,
    read: (cell) => (["manual", "clock"].includes(cell) ? cell : "import"),
  },
  seriesId: { heading: "Series", write: (id) => id ?? "", read: (cell) => cell || null },
};
