import { CONFIDENCE, SURE_CONFIDENCE, isLegible } from "./confidence";
import { isTimedKind } from "./earningKinds";
import { withLines } from "./earningsTable";
import { isSameFigure, roundHours, sumOf } from "./figures";
import { printedLabel } from "./lineLabels";

const toCents = (value) => Math.round(value * 100 + 1e-6) / 100;

/** The table, and what else it may have been: shorter, if it ran on into other rows, or with one slip mended. */
export function readingsOfTable(table) {
  const { lines } = table;
  const anchorAt = lines.indexOf(table.anchor);
  const shorter = lines
    .slice(0, anchorAt + 1)
    .flatMap((_, from) => lines.slice(anchorAt).map((__, after) => lines.slice(from, anchorAt + after + 1)))
    .filter((some) => lines.every((line) => some.includes(line) || !line.isProven || line.kind === "unknown"))
    .sort((a, b) => b.length - a.length);
  const mended = lines.flatMap((line, i) => {
    if (!line.hours || !line.rate || line.isExact || line.columns.rate.isExact) return [];
    return [
      lines.map((one, j) =>
        j === i ? { ...line, amount: toCents(line.hours * line.rate), isGuessed: true } : one,
      ),
    ];
  });
  return [lines, ...shorter, ...mended].map((some) => withLines(table, some));
}

function rateLine(page, line, addsUp) {
  const isNamed =
    line.cells.length > 0 &&
    !line.isUnnamed &&
    ((page.exactText && (addsUp || line.kind !== "unknown")) ||
      (line.kind !== "unknown" && line.cells.every(isLegible) && line.cells.length < 3));
  const { hours, rate, current } = line.columns;
  const isMultiplied = line.isProven && line.isStated && (line.isExact || page.exactText);
  // With no product, only the text layer vouches for hours, and only the gross for an amount.
  const isListed =
    addsUp &&
    !line.isProven &&
    !(line.rate && (line.hours || isTimedKind(line.kind))) &&
    (page.exactText || (!(hours || rate) && !isTimedKind(line.kind)));
  const isSure =
    isNamed && current && !line.isGuessed && (isMultiplied || (isListed && (!line.hours || line.isStated)));
  if (!isSure || line.isMended) return line.isExact || addsUp ? CONFIDENCE.disputed : CONFIDENCE.doubtful;
  return isMultiplied && addsUp ? CONFIDENCE.proven : CONFIDENCE.labelled;
}

/** The table's lines as the reading gives them. `countsIn` maps a line to the hours it is part of. */
export function describeLines(page, table, gross, countsIn) {
  const total = sumOf(table.lines.map((line) => line.amount ?? 0));
  const addsUp = gross?.confidence >= SURE_CONFIDENCE && isSameFigure(total, gross.value);
  const unit = 10 ** page.currencyDigits;
  return table.lines.map((line) => ({
    label: printedLabel(line.cells, page.exactText),
    hours: line.hours === null ? null : roundHours(line.hours),
    rateMinor: line.rate === null ? null : Math.round(line.rate * unit * 100) / 100,
    amountMinor: line.amount === null ? null : Math.round(line.amount * unit),
    confidence: rateLine(page, line, addsUp),
    countsIn: countsIn.get(line.figures) ?? null,
  }));
}
