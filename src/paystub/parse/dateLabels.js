import { DECOY } from "./guessedDates";
import { cellsAfter, findLabels, valuesBelow, valuesBeside } from "./labels";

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
  const [range, ...others] = ranges.filter(({ start, end }) => end && start !== payDate && end !== payDate);
  // With no label, it may be only one of the period's weeks.
  const isDisputed = !range?.isClear && others.some(({ end }) => end.text !== range.end.text);
  return { range: range && { ...range, isDisputed }, lone: labelled[0]?.start };
}

/** For each field, the date cell that its label points to, and whether that label is a clear one. */
export function findDateCells(page) {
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
  const fromRange = (side) =>
    range && { cell: range[side], isClear: range.isClear, isDisputed: range.isDisputed };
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
