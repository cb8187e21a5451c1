const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const MONTH =
  "(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|" +
  "sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])\\.?";
const DAY = "(\\d\\d?)(?:st|nd|rd|th)?";
const YEAR = "((?:19|20)\\d\\d)";
const MARKS = [" ?/ ?", "-", "\\."];
const THROUGH = " ?(?:-|to|through) ?";

const named = (month, day, year) => ({ month: MONTHS.indexOf(month.slice(0, 3)) + 1, day, year });
const unordered = (first, second, year) => ({ first, second, year });

// The first pattern to claim a stretch of text keeps it. Each gives one date, or the two of a range.
const FORMS = [
  ...MARKS.map((mark) => [
    `${YEAR}${mark}(\\d\\d?)${mark}(\\d\\d?)`,
    (year, month, day) => [{ year, month, day }],
  ]),
  ...MARKS.map((mark) => [
    `(\\d\\d?)${mark}(\\d\\d?)${mark}(${YEAR}|\\d\\d)`,
    (a, b, year) => [unordered(a, b, year)],
  ]),
  // Recognition drops one separator, or takes a slash for a digit.
  [
    `${YEAR}(?:-([01]\\d)([0-3]\\d)|([01]\\d)-(\\d\\d))`,
    (year, a, b, c, d) => [{ year, month: a ?? c, day: b ?? d }],
  ],
  [`(\\d\\d)(?:/(\\d\\d)[17]?|[17]?(\\d\\d)/)${YEAR}`, (a, b, c, year) => [unordered(a, b ?? c, year)]],
  ["(20[1-4]\\d)(0[1-9]|1[0-2])([0-3]\\d)(?![.,]\\d)", (year, month, day) => [{ year, month, day }]],
  [`${DAY}[-/]${MONTH}[-/](${YEAR}|\\d\\d)`, (day, month, year) => [named(month, day, year)]],
  [`${MONTH}[-/ ]?${DAY}(?:, ?|[-/ ]|\\. ?)${YEAR}`, (month, day, year) => [named(month, day, year)]],
  [`${MONTH} ?${DAY}${THROUGH}${DAY},? ?${YEAR}`, (m, a, b, year) => [named(m, a, year), named(m, b, year)]],
  [`${DAY}\\.? ?(?:of )?${MONTH},? ?${YEAR}`, (day, month, year) => [named(month, day, year)], true],
  [`${DAY} ${MONTH} (\\d\\d)(?![.,]\\d)`, (day, month, year) => [named(month, day, year)]],
  [`${MONTH} ?${DAY}(?![.,]\\d)`, (month, day) => [named(month, day)]],
  [`${DAY} ${MONTH}`, (day, month) => [named(month, day)]],
  [`(\\d\\d?)/(\\d\\d)(?!/)`, (a, b) => [unordered(a, b)]],
].map(([source, read, mayEndRange]) => ({
  pattern: new RegExp(`(^|[^\\d/])(${source})(?!\\d)`, "g"),
  read,
  mayEndRange,
}));
const WEEKDAY = /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?[.,]? $/;
const RANGE_OPENING = new RegExp(`(^|[\\s:])${DAY}${THROUGH}$`);

/** Finds the dates in a row's lower-cased text, as `{ start, end, parts }` by character offset. */
export function findPrintedDates(text) {
  const found = [];
  let rest = text;
  for (const { pattern, read, mayEndRange } of FORMS) {
    for (const match of [...rest.matchAll(pattern)]) {
      const dates = read(...match.slice(3));
      let start = match.index + match[1].length;
      const end = start + match[2].length;
      const opening = mayEndRange && rest.slice(0, start).match(RANGE_OPENING);
      if (opening) {
        dates.unshift({ ...dates[0], day: opening[2] });
        start = opening.index + opening[1].length;
      }
      start -= rest.slice(0, start).match(WEEKDAY)?.[0].length ?? 0;
      const share = (end - start) / dates.length;
      dates.forEach((parts, i) => {
        found.push({ start: Math.round(start + i * share), end: Math.round(start + (i + 1) * share), parts });
      });
      rest = rest.slice(0, start) + "#".repeat(end - start) + rest.slice(end);
    }
  }
  return found.sort((a, b) => a.start - b.start);
}

/** The `{ month, year }` that a text opens with, as in "march 2026", or null. */
export function findPrintedMonth(text) {
  const [, month, year] = text.match(new RegExp(`^${MONTH}[ ,-]+${YEAR}`)) ?? [];
  return month ? named(month, 1, Number(year)) : null;
}
