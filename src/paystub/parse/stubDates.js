import { CONFIDENCE, finding, isLegible } from "./confidence";
import {
  dayFirstByCountry,
  isUsualPayDay,
  isUsualPeriod,
  plausibility,
  resolveDate,
  toDayNumber,
  toIsoDate,
} from "./dateOrder";
import { DECOY, guessDates } from "./guessedDates";
import { cellsAfter, findLabels, valuesBelow, valuesBeside } from "./labels";

const FIELDS = ["payDate", "periodStart", "periodEnd"];
// For each field, its clear labels and then its vague ones.
const LABELS = {
  payDate: [
    /\b(pay(ment)?|check|cheque|chk|advice|deposit|paycheck) ?(date|day|dt)\b|\bdate (paid|of pay(ment)?)\b|\bpaid (on|date)\b/,
    /\b(process(ed|ing)?|issued?|run|statement|voucher|payroll|payslip|transfer|credit) (date|on)\b|\bdate (issued|of issue)\b|^(date|paid|issued|datum):?$/,
  ],
  periodStart: [
    /\b(period|pay) ?(beg(in(ning|s)?)?|start(ing|s)?|from)\b(?! ?[/-] ?(end|to))\.?( date)?|\bweek (beginning|starting|commencing)/,
    /^(start|begin(ning)?|from)( date)?:?$|\bbegin date/,
  ],
  periodEnd: [
    /\b(period|pay|week|fortnight|month) ?(end(ing|ed|s)?|to)\b( date)?|\b[wp]\/e\b( date)?|\bppe\b/,
    /^(end(ing)?|to|through|thru)( date)?:?$/,
  ],
};
const PERIOD =
  /\b(pay(roll|ment)? |reporting |earnings )?period( (start|begin|from) ?[/-] ?(end|to)| dates?| covered| from| of)?\b|\b(pay|work) (dates|cycle|pd|week)\b|zeitraum|p[ée]riode( du)?/;
const THROUGH = /^(to|through|thru|until|bis|au):?$/;

function datesFor(page, label) {
  const beside = valuesBeside(page, label, "date");
  const hasOwnLabel = ({ row, place }) =>
    /[a-z]{4}:$/.test(page.rows[row][place - 1]?.text) &&
    !/(from|start):$/.test(page.rows[row][place - 1].text);
  const below = valuesBelow(page, label, "date").filter((cell) => !hasOwnLabel(cell));
  // In a row of headings the last one may happen to be followed by another box's date.
  const isBesideFar = beside[0]?.left - label.right > 25 * page.lineHeight;
  return beside.length > 0 && !(isBesideFar && below.length > 0) ? beside : below;
}

const labelledDates = (page, pattern) =>
  findLabels(page, pattern)
    .filter(({ phrase }) => !DECOY.test(phrase))
    .map((label) => ({ label, dates: datesFor(page, label) }))
    .filter(({ dates }) => dates.length > 0);

/** The labels that stand with a stub's own dates. */
export const dateLabelsOf = (page) =>
  [LABELS.payDate[0], LABELS.periodEnd[0], PERIOD].flatMap((pattern) =>
    labelledDates(page, pattern).map(({ label }) => label),
  );

/** The date that a dash or "to" joins to this one. */
function rangeEndOf(page, start, isLabelled) {
  const [next, afterNext] = cellsAfter(page, start);
  if (next?.type === "date" && next.left - start.right < 4.5 * page.lineHeight) return next;
  if (afterNext?.type === "date" && THROUGH.test(next.text)) return afterNext;
  // In a narrow box the range wraps, after or before its dash or "to".
  const [under] = valuesBelow(page, start, "date");
  if (!under || under.y - start.y > 2 * page.lineHeight) return null;
  const before = page.rows[under.row][under.place - 1];
  const isDashed = page.printedRows[start.row].toLowerCase().includes(`${start.text} -`);
  return (isLabelled && before?.type !== "text") ||
    isDashed ||
    [next, before].some((cell) => THROUGH.test(cell?.text))
    ? under
    : null;
}

function findRange(page, payDate) {
  const labelled = labelledDates(page, PERIOD).flatMap(({ dates: [first] }) => {
    const before = page.rows[first.row][first.place - 1];
    const starts = before?.type === "date" && !rangeEndOf(page, first) ? [before] : [first];
    return starts.map((start) => ({ start, isClear: true }));
  });
  const anywhere = page.rows
    .flat()
    .flatMap((cell) => (cell.type === "date" ? [{ start: cell, isClear: false }] : []));
  const ranges = [...labelled, ...anywhere].map((range) => ({
    ...range,
    end: rangeEndOf(page, range.start, range.isClear),
  }));
  return {
    range: ranges.find(({ start, end }) => end && start !== payDate && end !== payDate),
    lone: labelled[0]?.start,
  };
}

/** For each field, the date cell that its label points to, and whether that label is a clear one. */
function findDateCells(page) {
  const byLabel = (field, rank) => {
    const [{ label, dates } = {}] = labelledDates(page, LABELS[field][rank]);
    if (!dates) return null;
    const cell = field === "periodEnd" && dates.length === 2 && rank === 0 ? dates[1] : dates[0];
    // A column of dates gives each row its own.
    const isColumn =
      label.row < cell.row && valuesBelow(page, cell, "date").some(({ text }) => text !== cell.text);
    return { cell, isClear: rank === 0 && !isColumn };
  };
  const payDate = byLabel("payDate", 0) ?? byLabel("payDate", 1);
  const { range, lone } = findRange(page, payDate?.isClear && payDate.cell);
  const fromRange = (side) => range && { cell: range[side], isClear: range.isClear };
  const pick = (field, side) => {
    const [clear, ranged] = [byLabel(field, 0), fromRange(side)];
    const isOverruled = range?.isClear && clear?.cell.text !== ranged.cell.text && !clear?.isClear;
    if (isOverruled) return ranged;
    if (clear) return { ...clear, isDisputed: range?.isClear && clear.cell.text !== ranged.cell.text };
    return byLabel(field, 1) ?? ranged;
  };
  const found = {
    payDate,
    periodStart: pick("periodStart", "start"),
    periodEnd: pick("periodEnd", "end"),
  };
  if (!found.periodEnd && lone && lone !== found.periodStart?.cell) found.periodEnd = { cell: lone };
  if (range && found.periodStart?.cell === found.periodEnd?.cell) {
    return { ...found, periodStart: fromRange("start"), periodEnd: fromRange("end") };
  }
  return found;
}

function resolveAll(page, found, dayFirst, hints) {
  const printed = [...FIELDS.map((field) => found[field]?.cell), ...page.rows.flat()];
  const dated = printed.find((cell) => cell?.parts?.year);
  const today = hints.today ? toDayNumber(hints.today) : null;
  // A stub without a year is far more often from the past months than from the coming ones.
  const nearDay = (dated && resolveDate(dated.parts, dayFirst, null)) ?? (today && today - 150);
  const days = {};
  for (const field of FIELDS) {
    days[field] = found[field] ? resolveDate(found[field].cell.parts, dayFirst, nearDay) : null;
  }
  // A bare "Start date" may be the day of hiring.
  if (!found.periodStart?.isClear && days.periodEnd - days.periodStart > 366) days.periodStart = null;
  const readable = FIELDS.filter((field) => days[field] !== null).length;
  const impossible = page.rows
    .flat()
    .filter((cell) => cell.parts?.year && resolveDate(cell.parts, dayFirst, null) === null).length;
  return {
    days,
    dayFirst,
    hasYear: Boolean(dated),
    score: plausibility(days, hints) + 2 * readable - 2 * impossible,
  };
}

/** Pay date, period start and period end, each `{ value, confidence }` or null. */
export function findStubDates(page, hints) {
  const labelled = findDateCells(page);
  const byCountry = dayFirstByCountry(page);
  const expected = byCountry ?? hints.dayFirst ?? false;
  const [usual, swapped] = [expected, !expected].map((dayFirst) =>
    resolveAll(page, labelled, dayFirst, hints),
  );
  const lead = usual.score - swapped.score;
  const [chosen, other] = lead < (byCountry === null ? 0 : -1) ? [swapped, usual] : [usual, swapped];
  const isOrderSure = Math.abs(lead) >= 2 || (byCountry !== null && lead >= 0);

  const { payDate, periodStart: start, periodEnd: end } = chosen.days;
  const hasPeriod = start !== null && end !== null;
  const isPeriodUsual = hasPeriod && isUsualPeriod(start, end);
  const isPayDayUsual = payDate !== null && end !== null && isUsualPayDay(payDate, end);
  const isPeriodPossible = !hasPeriod || (end >= start && end - start < 35);

  const guesses = guessDates(page, chosen.days, chosen.dayFirst);

  const rate = (field) => {
    const day = chosen.days[field];
    if (day === null)
      return field in guesses ? { value: toIsoDate(guesses[field]), confidence: CONFIDENCE.guessed } : null;
    const { cell, isClear, isDisputed } = labelled[field];
    const isPayDate = field === "payDate";
    const isBacked =
      isPayDate || !hasPeriod ? isPayDayUsual : isPeriodUsual && (isPayDayUsual || payDate === null);
    const isRead = page.exactText ? isPayDate || isPeriodPossible : isBacked;
    const isProven = !isPayDate && isPeriodUsual && isPayDayUsual;
    const isSure =
      chosen.hasYear &&
      !isDisputed &&
      (isOrderSure || other.days[field] === day) &&
      (isProven || (isClear && isRead && isLegible(cell)));
    return finding(toIsoDate(day), isSure);
  };
  return Object.fromEntries(FIELDS.map((field) => [field, rate(field)]));
}
