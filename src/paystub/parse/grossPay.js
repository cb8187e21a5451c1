import { YEAR_TO_DATE } from "./columns";
import { CONFIDENCE, isLegible } from "./confidence";
import { isSameFigure, possibleValues } from "./figures";
import { findLabels, gapBetween, valuesBelow, valuesBeside } from "./labels";

const CLEAR = 3;
const LABELS = [
  [
    /\b(total )?gross( ?(pay(ments?)?|earnings|income|amount|amt|total|salary))?\b|\bbrutto\w*|\b(salaire|total) brut\b/,
    CLEAR,
  ],
  [/\btotal (earnings|payments?|compensation|remuneration)\b|\bearnings total\b/, CLEAR],
  [
    /\b(total )?gross wages?\b|\bcurrent (total|earnings)\b|\btotal (pay|wages|income|current)\b|\bperiod pay\b/,
    2,
  ],
];
const NOT_THIS_GROSS = /tax|annual|\bnet\b|pension|\bni\b|fica|\bfed|deduct|\bhours\b|insurable|\bnormal\b/;
const NET = /\bnett? (pay(ment)?|amount|amt|income|wages|earnings|salary|check)\b|\btake.home( pay)?|^net:?$/;

const isMoney = (figure) =>
  figure.unit === "money" || !["hours", "rate"].includes(figure.unit ?? figure.role);

function valuesOf(page, label) {
  const beside = valuesBeside(page, label, "figure");
  return beside.length > 0 ? beside : valuesBelow(page, label, "figure").slice(0, 1);
}

/** A row's figures as candidates: the first money figure outside the year's column ranks highest. */
function candidatesIn(figures, strength, table) {
  const isHours = (figure, i) =>
    i === 0 && figures.length > 1 && !figure.unit && figure.value < table.sum / 5;
  const money = figures.filter(
    (figure, i) => !isHours(figure, i) && (isMoney(figure) || figures.length === 1),
  );
  const likeliest =
    money.find(({ role }) => role === "current") ?? money.find(({ role }) => role !== "yearToDate");
  return figures.map((figure) => ({ figure, strength: figure === likeliest ? strength : strength - 2.5 }));
}

function findCandidates(page, table) {
  const labelled = LABELS.flatMap(([pattern, strength]) =>
    findLabels(page, pattern)
      .filter(({ phrase }) => !YEAR_TO_DATE.test(phrase) && !NOT_THIS_GROSS.test(phrase))
      .flatMap((label) => {
        const isUnderYear = YEAR_TO_DATE.test(label.above ?? "");
        const isRegularRow = table.lines.some((line) => line.label === label.phrase);
        return candidatesIn(valuesOf(page, label), isUnderYear || isRegularRow ? 1 : strength, table);
      }),
  );
  const closing = table.closing && !YEAR_TO_DATE.test(table.closing.label) ? table.closing.figures : [];
  // A bare "Total" could be of anything, so it counts only where the lines add up to it.
  const totals = findLabels(page, /^totals?:?$/)
    .flatMap((label) => valuesOf(page, label))
    .filter(({ value }) => isSameFigure(value, table.sum));
  return [...labelled, ...candidatesIn(closing, 1.5, table), ...candidatesIn(totals, 1.5, table)].filter(
    ({ figure }) => figure.value > 0,
  );
}

/** Builds a test of whether a gross, less one or two printed totals of deductions, is the net pay. */
function netPayCheck(page) {
  const valuesFor = (pattern) =>
    findLabels(page, pattern)
      .filter(({ phrase }) => !YEAR_TO_DATE.test(phrase))
      .flatMap((label) => valuesOf(page, label).slice(0, 1))
      .map(({ value }) => Math.abs(value));
  const nets = valuesFor(NET);
  const withheld = [0, ...valuesFor(/(deductions?|deds|taxes|withholdings?|withheld|payg|^totals?):?$/)];
  return (gross) =>
    nets.some((net) =>
      withheld.some((a, i) => withheld.slice(i + 1).some((b) => isSameFigure(gross - a - b, net))),
    );
}

/** With no label found, the lines' sum stands in. It is likelier right if it is also printed somewhere. */
function sumAsGross(page, { lines, sum }) {
  const isPrinted = lines.length > 1 && page.rows.flat().some(({ value }) => isSameFigure(value, sum));
  return { value: sum, confidence: isPrinted ? CONFIDENCE.doubtful : CONFIDENCE.guessed, isWorkedOut: true };
}

/** This period's gross as `{ value, confidence }`, or null. */
function rateGross(page, table) {
  const leavesNetPay = netPayCheck(page);
  const scored = findCandidates(page, table).map(({ figure, strength }) => {
    const addedUp = possibleValues(figure).find((value) => table.sum && isSameFigure(value, table.sum));
    const isNearLines = (value) => value < table.sum * 2 && value > table.sum / 2;
    const value = addedUp ?? possibleValues(figure).slice(0, 2).find(isNearLines) ?? figure.value;
    const isFarFromLines = table.sum && (value > table.sum * 4 || value < table.sum / 2);
    const score =
      strength + (addedUp ? 2.75 : 0) + (leavesNetPay(value) ? 1.5 : 0) - (isFarFromLines ? 2 : 0);
    return { figure, value, strength, score, addedUp };
  });
  // Where two labels rank alike, the larger figure is the year's.
  const [best] = scored.sort((a, b) => b.score - a.score || a.value - b.value);
  if (!best || (best.score < 1.5 && table.sum)) {
    return table.sum > 0 ? sumAsGross(page, table) : null;
  }
  if (best.score < 1) return null;

  const { figure, value, strength, addedUp } = best;
  // Lines may add up to a subtotal, with the gross itself printed further on.
  const mayBeWhole = (other) =>
    other.strength >= Math.max(strength, 2) && other.value > value && other.value < 1.9 * value;
  const hasRival = scored.some(
    (other) => !isSameFigure(other.value, value) && (other.score > best.score - 1 || mayBeWhole(other)),
  );
  // Where recognition splits every amount at its point, the whole parts still add up.
  const next = page.rows[figure.row][figure.place + 1];
  const mayLackCents =
    figure.decimals === 0 && /^\W?\d\d$/.test(next?.text) && gapBetween(figure, next) < 2 * page.lineHeight;
  if (hasRival || mayLackCents) return { value, confidence: CONFIDENCE.doubtful };
  // With a heading missed, a column of hours or of the year's pay also adds up to its total.
  const isOwn = table.lines.some(
    ({ columns }) => columns.current?.row === figure.row && columns.current.place === figure.place,
  );
  const isEarnings = page.exactText || (table.lines.some((line) => line.isProven) && !isOwn);
  if (addedUp && ((strength > 1 && isEarnings) || leavesNetPay(value)))
    return { value, confidence: CONFIDENCE.proven };
  const isClean = strength === CLEAR && figure.decimals === page.currencyDigits && isLegible(figure);
  const isBacked = leavesNetPay(value) || (page.exactText && figure.role === "current");
  const isAlone = page.exactText && scored.every((other) => other.value >= value);
  if (isClean && !table.sum && (isBacked || isAlone)) return { value, confidence: CONFIDENCE.labelled };
  return { value, confidence: isClean && isBacked ? CONFIDENCE.disputed : CONFIDENCE.doubtful };
}

/** The gross, with the one among the possible `tables` that adds up to it, or else the first. */
export function findGrossPay(page, [table, ...others]) {
  const gross = rateGross(page, table);
  const fitsGross = ({ sum }) => gross && !gross.isWorkedOut && isSameFigure(sum, gross.value);
  const fitting = fitsGross(table) ? null : others.find(fitsGross);
  return fitting ? { gross: rateGross(page, fitting), table: fitting } : { gross, table };
}
