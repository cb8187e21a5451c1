// The last pass: an entry's shifts, or its bonus, with their amounts and text.

import { rateOn } from "../../pay/engine/terms";
import { SHIFT } from "../../records/shift";
import { LIMITS } from "../../records/validation";
import { MINUTE_MS, dateOf } from "../../utils/calendar";
import { minorPerUnit, parseAmount, parseRate } from "../../utils/money";
import { remembering } from "../../utils/remembering";
import { localDate } from "../../utils/zones";
import { FIELD_CELLS, fromText, listIn } from "../../words/shiftCells";
import { bestOf, isBlank, withoutExponent } from "../cells/text";
import { totalOf } from "./lengthColumns";
import { RowProblem, unreadable } from "./problem";

// A currency sign that the file's encoding lost, or a code that is not the job's own spelling.
const STRAY_SIGN = /\uFFFD|^(?:US|CA|AU|NZ)D ?(?=\d)| ?(?:euros?|dollars?)$/gi;

function amountOf(cell, what, parse, currency, isOwn) {
  if (cell === "0" || isBlank(cell)) return 0;
  // The app writes no thousands, so its 18,255 has three decimals.
  if (isOwn && /^-?\d+[.,]\d{3}$/.test(cell)) return amountOf(`${cell}0`, what, parse, currency);
  const text = withoutExponent(cell).replace(STRAY_SIGN, "");
  // What a sum of cells leaves behind, as in 74.49999999.
  const rounded = text.replace(/\d+[.,]\d{6,}/, (digits) => Number(digits.replace(",", ".")).toFixed(2));
  const { value, error } = parse(what === "tipOut" ? rounded.replace(/[-−()]/g, "") : rounded, currency);
  if (error) throw unreadable(what, cell);
  return value ?? 0;
}

/** Gives the sum of an entry's cells in these columns. A file repeats its amounts, so each is read once. */
function amountReader(indexes, what, parse, { columns, isOwn }) {
  const readIn = remembering((currency) =>
    remembering((cell) => amountOf(cell, what, parse, currency, isOwn)),
  );
  return ({ cells, job: { currency } }) => {
    let total = 0;
    for (const index of indexes) {
      const amount = readIn(currency)(cells[index]);
      total += columns[index].topics.has("cents") ? Math.round(amount / minorPerUnit(currency)) : amount;
    }
    return total;
  };
}

function amountReaders(file) {
  const summing = (role, what = role) => amountReader(file.at[role], what, parseAmount, file);
  return {
    cash: summing("cashTips", "tips"),
    tipOut: summing("tipOut"),
    all: summing("allTips", "tips"),
    parts: summing("tips"),
    bonus: summing("bonus"),
    rate: amountReader(file.at.rate.slice(0, 1), "rate", parseRate, file),
  };
}

function amountsIn(entry, read) {
  const cash = read.cash(entry);
  const tipOut = read.tipOut(entry);
  const all = read.all(entry);
  const parts = read.parts(entry);
  // A total may have the tip-out already taken off.
  const isNet = tipOut > 0 && all === parts + cash - tipOut;
  return {
    tipsMinor: isNet ? parts : Math.max(parts, all - cash),
    cashTipsMinor: cash,
    tipOutMinor: tipOut,
    bonusMinor: read.bonus(entry),
  };
}

function rateIn(entry, periodDate, read) {
  const rate = read.rate(entry);
  return rate > 0 && (entry.isOwn || rate !== rateOn(entry.job, periodDate)) ? rate : null;
}

const cutTo = (text, most) => (text.length > most ? [...text].slice(0, most).join("") : text);

const noteIn = ({ cells }, { at }) =>
  at.note
    .map((index) => fromText(cells[index] ?? ""))
    .filter(Boolean)
    .join(" · ");

function tagsIn(cell, isOwn) {
  const text = fromText(cell);
  const tags = isOwn ? listIn(text) : text.split(/[;,|]/).map((tag) => cutTo(tag.trim(), LIMITS.name));
  return [...new Set(tags.filter(Boolean))];
}

function ownFields({ cells, timezone }, shift, { at }) {
  const fields = Object.entries(FIELD_CELLS).flatMap(([field, { read }]) => {
    if (at[field].length === 0) return [];
    const cell = fromText(cells[at[field][0]] ?? "");
    const value = read(cell, shift, timezone);
    if (value === undefined) throw unreadable("detail", cell);
    return [[field, value]];
  });
  return { ...Object.fromEntries(fields), status: cells[at.planned[0]] ? "planned" : "complete" };
}

/** Shares an entry's breaks among its spans. One with no time goes to the longest. */
function breaksBySpan({ spans, breaks }) {
  if (breaks.every(({ start }) => start === null) && spans.length === 1) return [breaks];
  const [longest] = bestOf(spans, ({ start, end }) => end - start);
  const holderOf = ({ start, minutes }) => {
    const holder =
      start === null ? longest : spans.find((span) => span.start <= start && start + minutes <= span.end + 1);
    if (!holder) throw new RowProblem("breakOutside");
    return holder;
  };
  return spans.map((span) => breaks.filter((taken) => holderOf(taken) === span));
}

function breakFields(breaks) {
  if (breaks.length === 0 || breaks.some(({ start, minutes }) => start === null || minutes < 1))
    return { breakMinutes: Math.round(totalOf(breaks)) };
  const timed = breaks.map(({ start, minutes }) => ({
    start: start * MINUTE_MS,
    minutes: Math.round(minutes),
  }));
  return { breakMinutes: totalOf(timed), breaks: timed.sort((a, b) => a.start - b.start) };
}

function recordsOf(entry, file, read) {
  const { line, job, kind, spans, fileMinutes } = entry;
  const amounts = amountsIn(entry, read);
  const tags = read.tags(entry.cells[file.at.tags[0]]);
  const wholeNote = noteIn(entry, file);
  const note = cutTo(wholeNote, LIMITS.note);
  if (kind === "bonus") {
    return [
      {
        line,
        doubts: [],
        bonus: { jobId: job.id, date: dateOf(entry.day), amountMinor: amounts.bonusMinor, note },
      },
    ];
  }
  const doubts = [
    ...(fileMinutes ? [{ doubt: "hours", minutes: fileMinutes }] : []),
    ...(note === wholeNote ? [] : [{ doubt: "longNote" }]),
  ];
  return breaksBySpan(entry).flatMap((breaks, index) => {
    const [start, end] = [spans[index].start * MINUTE_MS, spans[index].end * MINUTE_MS];
    if (start === end) return [];
    const periodDate = localDate(start, job.timezone);
    const isFirst = spans.findIndex((span) => span.end > span.start) === index;
    const rateMinor = rateIn(entry, periodDate, read);
    const shift = Object.assign(
      SHIFT.blank({ jobId: job.id, kind, source: "import", periodDate, start, end, rateMinor, tags, note }),
      breakFields(breaks),
      isFirst && amounts,
    );
    return [
      {
        line,
        doubts: isFirst ? doubts : [],
        shift: file.isOwn ? { ...shift, ...ownFields(entry, shift, file) } : shift,
      },
    ];
  });
}

/** Gives an entry's `[{ line, shift }]` or `[{ line, bonus }]`, as yet with no ids, each with its `doubts`. */
export function recordReader(file) {
  const read = { ...amountReaders(file), tags: remembering((cell = "") => tagsIn(cell, file.isOwn)) };
  return (entry) => recordsOf(entry, file, read);
}
