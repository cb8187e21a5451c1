import { dateLabelsOf } from "./dateLabels";
import { partOfPage } from "./page";

const DATES = ["payDate", "periodStart", "periodEnd"];

/**
 * Stubs printed one under another repeat their date labels. Each such label gives one way to cut the
 * page, with as much above every repeat as there is above the first.
 */
export function waysToCut(page) {
  const labels = dateLabelsOf(page);
  const rowsOf = (phrase) => [
    ...new Set(labels.filter((label) => label.phrase === phrase).map(({ row }) => row)),
  ];
  return [...new Set(labels.map(({ phrase }) => phrase))]
    .map(rowsOf)
    .filter((rows) => rows.length > 1)
    .map((rows) => {
      const starts = rows.map((row, i) => (i === 0 ? 0 : Math.max(row - rows[0], rows[i - 1] + 1)));
      return starts.map((start, i) => partOfPage(page, start, starts[i + 1]));
    });
}

/** Whether two readings are copies or pages of one stub: no date differs, nor a gross that both print. */
export function isSameStub(a, b) {
  const differs = (name) =>
    [a, b].every(({ fields, workedOut }) => fields[name] !== null && !workedOut.includes(name)) &&
    a.fields[name] !== b.fields[name];
  return ![...DATES, "grossMinor"].some(differs);
}
