// Earnings that are not rows of a table: "Overtime hours: 3" and "Overtime pay: 90.00" printed apart,
// or a table whose columns are the kinds of pay.
import { YEAR_TO_DATE } from "./columns";
import { isNamedPay, kindOfLabel } from "./earningKinds";
import { gapBetween, valuesBelow, valuesBeside } from "./labels";
import { toLine } from "./rowEntries";

const ROLES = {
  hours: /\b(hours|hrs)\b/,
  rate: /\brate\b/,
  current: /\b(pay|earnings|amount|wages|total|gross)\b/,
};

const roleIn = (text) => Object.keys(ROLES).find((role) => ROLES[role].test(text));

function kindIn(text) {
  if (/^(hourly |pay |base )?rate( of pay)?:?$|^hours worked:?$/.test(text)) return "regular";
  const name = text.replace(/\brate\b/, "").trim();
  return isNamedPay(name) && !/^hours\b|^wages?\b/.test(name) && !YEAR_TO_DATE.test(text)
    ? kindOfLabel(name)
    : null;
}

/** A row with a figure for every kind of pay is read in order, however its columns are aligned. */
function figureUnder(page, cell, row) {
  const figures = row.filter(({ type }) => type === "figure");
  const heads = page.rows[cell.row].filter(({ left }) => left > row[0].right);
  const kindCount = heads.findIndex(({ text }) => !kindIn(text));
  const isFull = figures.length > 1 && [heads.length, kindCount].includes(figures.length);
  return isFull ? figures[heads.indexOf(cell)] : figures.find((one) => gapBetween(one, cell) < 0);
}

/** The figures under a kind of pay, each with the role that the start of its row gives it. */
function factsUnder(page, cell) {
  return page.rows.slice(cell.row + 1, cell.row + 5).flatMap((row) => {
    const role =
      row[0].type === "text" &&
      !kindIn(row[0].text.replace(/^(hourly |pay )?rate/, "")) &&
      roleIn(row[0].text);
    const figure = figureUnder(page, cell, row);
    return role && figure && !YEAR_TO_DATE.test(row[0].text) ? [{ ...figure, role }] : [];
  });
}

function factsOf(page, cell) {
  const label = { ...cell, endsCell: true };
  const [beside] = valuesBeside(page, label, "figure");
  const under = beside ? [] : factsUnder(page, cell);
  if (under.length > 0) return under;
  const figure = beside ?? valuesBelow(page, label, "figure")[0];
  if (!figure || beside?.role === "yearToDate") return [];
  const role =
    [figure.unit, beside?.role].find((name) => name === "hours" || name === "rate") ?? roleIn(cell.text);
  return [{ ...figure, role: role ?? "current" }];
}

/** One line for each kind of pay whose figures are printed apart, with the other kinds among `listed`. */
export function readScatteredLines(page, listed) {
  const kinds = new Map();
  for (const cell of page.rows.flat()) {
    const kind = cell.type === "text" && cell.text.length < 32 && kindIn(cell.text);
    for (const figure of kind ? factsOf(page, cell) : []) {
      // Double time is a line of its own beside other overtime.
      const key = `${kind} ${/double|\bdt\b/.test(cell.text)}`;
      const facts = kinds.get(key) ?? { kind };
      facts[figure.role] ??= { cell, figure: { ...figure, heading: null } };
      kinds.set(key, facts);
    }
  }
  const lines = [...kinds.values()]
    .filter(({ hours, rate, current }) => hours?.figure.value && (current ?? rate)?.figure.value)
    .map(({ kind, hours, rate, current }) => ({
      ...toLine(
        [(current ?? hours).cell],
        [hours, rate, current].flatMap((fact) => fact?.figure ?? []),
      ),
      kind,
    }));
  const isOther = (line) =>
    line.amount &&
    !["unknown", "regular"].includes(line.kind) &&
    !lines.some(({ kind }) => kind === line.kind);
  const isBetter = lines.some((line) => line.isProven) || !listed.some((line) => line.isProven);
  return lines.length > 0 && isBetter ? [...lines, ...listed.filter(isOther)] : [];
}
