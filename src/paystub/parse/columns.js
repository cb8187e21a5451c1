import { headingFinder } from "./headingFinder";
import { gapBetween, phraseAbove } from "./labels";
import { boxOfMatch } from "./page";

export const YEAR_TO_DATE = /\b(y[.-]?t[.-]?d|[vy]t[dop]|td|to[- ]?date|year[- ]?to|cumulative|this year)\b/;
const THIS_PERIOD = /\bcurrent|\bthis (p|week|month|che)/;

const HEADINGS = {
  yearToDate:
    "((hours|hrs|amount|earnings|total) )?(y[.-]?t[.-]?d\\.?|[vy]t[dop]|(year|total)[- ]?[tfl]o[- ]?date|to date|" +
    "cumulative|this year)( (hours|hrs|units|amount|amt|totals?|earnings|pay|gross))?",
  balance: "((hours|current) )?(balance|accrued|accrual|available|used|taken|remaining)",
  times: "multiple|multiplier|mult|factor",
  rate: "((hourly|pay|current|unit|calc\\.?|base) )?(rate|price)( ?/ ?[a-z]+| of pay| per hour)?",
  hours:
    "((current|total|paid|no\\.?|no\\.? of) ?|days ?/ ?)?(hours|hrs|units|qty|quantity)( ?/ ?[a-z]+| or [a-z]+| worked| paid)?|" +
    "paid/due",
  current:
    "(current|curr?\\.?|th[il][sa] ?(pay period|period|pay|check|cheque|week|month))" +
    "( (pay period|period|amount|amt|totals?|pay|earnings))?|(total )?amount|amt|totals?( pay)?|value|dollars",
};
const ROLES = Object.keys(HEADINGS);
const ANY_HEADING = new RegExp(`\\b(?:${Object.values(HEADINGS).join("|")})(?![a-z])`, "g");
const WHOLE_HEADINGS = ROLES.map((role) => new RegExp(`^(?:${HEADINGS[role]})$`));
// These name the money column after hours and rate, and the table itself anywhere else.
const MONEY_OR_TITLE = /^(gross |total )?(earnings|earned|pay|paid|payments?|wages|gross|period|cash)$/;
const OVER_LABELS = /^(type|description|code)$/;
const HOURS_BEFORE_RATE = /^(time|number|no\.?|worked)$/;

const roleOfPhrase = (text) => ROLES[WHOLE_HEADINGS.findIndex((pattern) => pattern.test(text))] ?? null;

function headingsInCell(cell) {
  const matches = [...cell.text.matchAll(ANY_HEADING)];
  const leftOver = cell.text.replace(ANY_HEADING, "").replace(/[^a-z]/g, "");
  if (matches.length === 0 || (matches.length === 1 && leftOver.length > 3)) return [{ ...cell, role: null }];
  return matches.map((match) => ({
    ...boxOfMatch(cell, match),
    text: match[0],
    role: roleOfPhrase(match[0]),
  }));
}

/** The phrases in the rows just above, which may each span several of these headings. */
const tiersAbove = (page, { row, y }) =>
  page.rows
    .slice(Math.max(0, row - 2), row)
    .flat()
    .filter((cell) => cell.type === "text" && y - cell.y < 4.5 * page.lineHeight)
    .filter((cell) => page.rows[cell.row].every(({ type }) => type !== "figure"));

const isOverLabel = (page, heading) =>
  page.rows[heading.row + 1]?.some(
    (cell) =>
      gapBetween(cell, heading) < 0 &&
      /^[a-z]{3}/.test(cell.text) &&
      page.rows[cell.row][cell.place + 1]?.type === "figure",
  );

/** A heading's role, where the line above completes or overrules it. */
function roleInTier(page, heading, before, next) {
  if (OVER_LABELS.test(heading.text)) return null;
  const above = phraseAbove(page, heading)?.text ?? "";
  if (YEAR_TO_DATE.test(above) && !THIS_PERIOD.test(above) && (heading.role || heading.text === "date")) {
    return "yearToDate";
  }
  if (["hours", "rate", "times"].includes(before) && MONEY_OR_TITLE.test(heading.text)) {
    return isOverLabel(page, heading) ? null : "current";
  }
  if (next?.role === "rate" && HOURS_BEFORE_RATE.test(heading.text)) return "hours";
  const [tier] = tiersAbove(page, heading).sort((a, b) => gapBetween(a, heading) - gapBetween(b, heading));
  const isUnderHours =
    tier && roleOfPhrase(tier.text) === "hours" && gapBetween(tier, heading) < 3 * page.lineHeight;
  if (isUnderHours && THIS_PERIOD.test(heading.text)) return "hours";
  return heading.role ?? roleOfPhrase(`${above} ${heading.text}`) ?? roleOfPhrase(above);
}

/** Of two columns with one heading, the second is the year's, unless the tier above puts the year first. */
function markRepeats(page, table) {
  const tiers = tiersAbove(page, table[0]).filter((tier) => tier.right > table[0].left);
  const [year, period] = [YEAR_TO_DATE, THIS_PERIOD].map((name) => tiers.find(({ text }) => name.test(text)));
  const seen = new Set();
  for (const heading of year?.left < period?.left ? [...table].reverse() : table) {
    if (["hours", "current"].includes(heading.role) && seen.has(heading.role)) heading.role = "yearToDate";
    seen.add(heading.role);
  }
}

/** The row's column headings. `table` lists the roles of the unbroken run that each belongs to. */
function readHeadings(page, cells) {
  const headings = cells
    .filter((cell) => cell.type === "text" && cells[cell.place + 1]?.type !== "figure")
    .flatMap(headingsInCell);
  // "Hours" over the labels is the title of a table of hours.
  const [title, next] = headings;
  if (title?.role === "hours" && THIS_PERIOD.test(next?.text) && isOverLabel(page, title)) {
    [title.role, title.text, next.role] = [null, "", "hours"];
  }
  const runs = [[]];
  headings.forEach((heading, i) => {
    const run = runs[runs.length - 1];
    heading.role = roleInTier(page, heading, headings[i - 1]?.role, headings[i + 1]);
    const has = (name) => run.some(({ role }) => role === name);
    const isFarOff = has("yearToDate") && heading.left - headings[i - 1].right > 8 * page.lineHeight;
    if (has("current") && (!heading.role || (isFarOff && heading.role === "current"))) runs.push([heading]);
    else run.push(heading);
  });
  return runs.flatMap((run) => {
    const named = run.filter(({ role }) => role);
    if (named.length > 0) markRepeats(page, named);
    return run.map((heading) => ({ ...heading, table: named.map(({ role }) => role) }));
  });
}

/** Gives each figure a `heading`: that of its column in the nearest row of headings above, if there is one. */
export function assignColumns(page) {
  const headingRows = page.rows.map((cells) => readHeadings(page, cells));
  const finders = headingRows.map((_, row) => headingFinder(page, headingRows, row));
  const findHeading = (figure) => {
    for (let row = figure.row - 1; row >= Math.max(0, figure.row - 40); row--) {
      const heading = finders[row](figure);
      if (heading) return heading;
    }
    return null;
  };
  const withHeading = (cell) => {
    const heading = cell.type === "figure" ? findHeading(cell) : null;
    return { ...cell, heading, role: heading?.role ?? null };
  };
  return { ...page, rows: page.rows.map((cells) => cells.map(withHeading)) };
}
