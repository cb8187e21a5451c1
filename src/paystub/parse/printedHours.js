import { YEAR_TO_DATE } from "./columns";
import { finding } from "./confidence";
import { MOST_HOURS } from "./earningRow";
import { isSameFigure, roundHours } from "./figures";
import { findLabels, valuesBelow, valuesBeside } from "./labels";

export const REGULAR_LABEL = /\b(regular|reg\.?|ordinary|normal|basic|standard) (hours|hrs)( worked)?\b/;
export const OVERTIME_LABEL = /\b(overtime|o\/?t) (hours|hrs)( worked)?\b/;
export const TOTAL_LABEL =
  /\btot(a?l)?\.? ?(paid |worked |work )?(hours|hrs)( worked| paid)?\b|^(hours|hrs) (worked|paid)\b/;
const NOT_HOURS_PAID = /balance|accru|availab|leave|sick|vacation|\bpto\b|used|rate/;

/** Whether more rows follow under a figure, other than the year's. */
const isOverMore = (page, figure) =>
  valuesBelow(page, figure, "figure").some(({ row }) => !YEAR_TO_DATE.test(page.rows[row][0].text));

/** Hours printed with a label of their own, outside the earnings table. */
export function findLabelledHours(page, pattern, lines = []) {
  const isInLine = ({ row, place }) =>
    lines.some(({ figures }) => figures.some((one) => one.row === row && one.place === place));
  const figures = findLabels(page, pattern)
    .filter(({ phrase }) => !YEAR_TO_DATE.test(phrase) && !NOT_HOURS_PAID.test(phrase))
    .flatMap((label) => {
      const beside = valuesBeside(page, label, "figure");
      const figure = beside[0] ?? valuesBelow(page, label, "figure")[0];
      // Under a column heading is only the first row's hours.
      const isColumn = !beside[0] && figure && (isInLine(figure) || isOverMore(page, figure));
      return figure && !isColumn ? [figure] : [];
    });
  const figure = figures.find(
    ({ value, unit, role }) => value >= 0 && value <= MOST_HOURS && unit !== "money" && role !== "yearToDate",
  );
  return figure ? finding(roundHours(figure.value), page.exactText) : null;
}

export function findTotalRowHours({ closing, sum }) {
  const [first, second] = closing?.figures ?? [];
  const isHours = second && !first.unit && first.value > 0 && first.value <= MOST_HOURS;
  if (!isHours || !(first.role === "hours" || (!first.role && isSameFigure(second.value, sum)))) return null;
  return finding(roundHours(first.value), false);
}
