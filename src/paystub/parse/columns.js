import { gapBetween, phraseAbove } from "./labels";
import { boxOfMatch } from "./page";

export const YEAR_TO_DATE = /\b(y\.?t\.?d|[vy]t[dop]|td|to[- ]?date|year[- ]?to|cumulative|this year)\b/;

const HEADINGS = {
  yearToDate:
    "((hours|hrs|amount|earnings|total) )?(y\\.?t\\.?d\\.?|[vy]t[dop]|(year|total)[- ]?[tfl]o[- ]?date|to date|" +
    "cumulative|this year)( (hours|hrs|units|amount|totals?|earnings))?",
  balance: "((hours|current) )?(balance|accrued|accrual|available|used|taken|remaining)",
  rate: "((hourly|pay|current|unit) )?(rate|price)",
  hours: "((current|total|paid|no\\.?) ?)?(hours|hrs|units|qty|quantity)( ?/ ?[a-z]+| worked| paid)?",
  current:
    "(current|th[il][sa] ?(pay period|period|pay|check|cheque))( (pay period|period|amount|totals?|pay|earnings))?|" +
    "(total )?amount|amt|totals?|value|dollars",
};
const ROLES = Object.keys(HEADINGS);
const ANY_HEADING = new RegExp(`\\b(?:${Object.values(HEADINGS).join("|")})(?![a-z])`, "g");
const WHOLE_HEADINGS = ROLES.map((role) => new RegExp(`^(?:${HEADINGS[role]})$`));
// These name the money column after hours and rate, and the table itself anywhere else.
const MONEY_OR_TITLE = /^(gross |total )?(earnings|pay|payments?|wages|gross|period|cash)$/;

function headingsInCell(cell) {
  const matches = [...cell.text.matchAll(ANY_HEADING)];
  const leftOver = cell.text.replace(ANY_HEADING, "").replace(/[^a-z]/g, "");
  if (matches.length === 0 || (matches.length === 1 && leftOver.length > 3)) return [{ ...cell, role: null }];
  return matches.map((match) => ({
    ...boxOfMatch(cell, match),
    role: ROLES[WHOLE_HEADINGS.findIndex((pattern) => pattern.test(match[0]))],
  }));
}

/** The row's column headings. `table` lists the roles of the unbroken run that each belongs to. */
function readHeadings(page, cells) {
  const headings = [];
  let table = [];
  for (const cell of cells) {
    if (cell.type !== "text" || cells[cell.place + 1]?.type === "figure") continue;
    for (const heading of headingsInCell(cell)) {
      const followsHours = ["hours", "rate"].includes(table[table.length - 1]);
      if (followsHours && MONEY_OR_TITLE.test(cell.text)) heading.role = "current";
      const above = phraseAbove(page, heading)?.text ?? "";
      const isRepeat = ["hours", "current"].includes(heading.role) && table.includes(heading.role);
      const isUnderYear = YEAR_TO_DATE.test(above) && !/current|this p/.test(above);
      if (isRepeat || (isUnderYear && (heading.role || cell.text === "date"))) heading.role = "yearToDate";
      if (heading.role) table.push(heading.role);
      else if (table.includes("current") || table.includes("yearToDate")) table = [];
      headings.push({ ...heading, table });
    }
  }
  return headings;
}

/** Gives each figure a `heading`: the nearest column heading above it, if there is one. */
export function assignColumns(page) {
  const headingRows = page.rows.map((cells) => readHeadings(page, cells));
  const findHeading = (figure) => {
    for (let row = figure.row - 1; row >= Math.max(0, figure.row - 40); row--) {
      const count = headingRows[row].filter((heading) => heading.role).length;
      if (count === 0) continue;
      const [nearest] = [...headingRows[row]].sort((a, b) => gapBetween(a, figure) - gapBetween(b, figure));
      const reach = count > 1 ? 3 * page.lineHeight : 0;
      if (gapBetween(nearest, figure) < reach && (nearest.role || count > 1)) return nearest;
    }
    return null;
  };
  const withHeading = (cell) => {
    const heading = cell.type === "figure" ? findHeading(cell) : null;
    return { ...cell, heading, role: heading?.role ?? null };
  };
  return { ...page, rows: page.rows.map((cells) => cells.map(withHeading)) };
}
