import { isUsualPayDay, isUsualPeriod, resolveDate } from "./dateOrder";
import { phraseAbove } from "./labels";
import { findPrintedMonth } from "./printedDates";

export const DECOY = /\b(next|last|previous|hire|birth|print|generated|join|leave|tax year|employment)/;

/** The days printed on the page that no label gives to something else, each once. */
function freeDays(page, dayFirst) {
  const isDecoy = (cell) =>
    [page.rows[cell.row][cell.place - 1], phraseAbove(page, cell)].some((label) => DECOY.test(label?.text));
  const days = page.rows
    .flat()
    .filter((cell) => cell.parts?.year && !isDecoy(cell))
    .map((cell) => resolveDate(cell.parts, dayFirst, null));
  return [...new Set(days)].filter((day) => day !== null);
}

function monthOf(page) {
  const label = /(period|month( of)?|slip( for)?)\W+/g;
  const text = page.text.toLowerCase();
  const [month] = [...text.matchAll(label)].flatMap(
    (match) => findPrintedMonth(text.slice(match.index + match[0].length)) ?? [],
  );
  const first = (offset) => Date.UTC(month.year, month.month - 1 + offset, 1) / 86_400_000;
  return month && [first(0), first(1) - 1];
}

/** Days for the fields whose labels were missed, as white headings often are, from how the dates fit together. */
export function guessDates(page, known, dayFirst) {
  const days = freeDays(page, dayFirst);
  const choices = (field) =>
    known[field] === null ? days.filter((day) => day !== known.payDate) : [known[field]];
  const periods = choices("periodStart").flatMap((start) =>
    choices("periodEnd").flatMap((end) => (isUsualPeriod(start, end) ? [[start, end]] : [])),
  );
  const isUnknown = known.periodStart === null && known.periodEnd === null;
  const [start, end = known.periodEnd] = periods[0] ?? (isUnknown ? monthOf(page) : null) ?? [];
  const others = days.filter((day) => day !== (start ?? known.periodStart) && day !== end);
  const payDate =
    end === null ? days.length === 1 && others[0] : others.find((day) => isUsualPayDay(day, end));
  return Object.fromEntries(
    Object.entries({ payDate, periodStart: start, periodEnd: end }).filter(([, day]) => day),
  );
}
