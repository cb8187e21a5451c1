// An entry is a label with the figures that follow it on its row. Tables often stand side by side.
import { isNamedPay, kindOfLabel } from "./earningKinds";
import { readEarningRow } from "./earningRow";
import { gapBetween } from "./labels";

const BETWEEN_FIGURES =
  /^(x|at|(per|an|\/) ?h(ou)?r ?[=x@]?|hrs?|hours|units?|usd|n\/a|.{1,2}|[\d.]+ ?[x%]|x ?[\d.]+)$/;

function splitRow(cells) {
  const entries = [];
  let open = null;
  for (const cell of cells) {
    if (cell.type === "date") continue;
    // A number that runs on into more words, as in "first 2 hours", is part of the label.
    const isInLabel =
      open?.labels.length > 0 &&
      open.figures.length === 1 &&
      cell.isJoined &&
      open.figures[0].isJoined &&
      !open.figures[0].decimals;
    if (cell.type === "figure") {
      if (!open) entries.push((open = { labels: [], figures: [] }));
      open.figures.push(cell);
    } else if (open?.figures.length === 0) {
      open.labels.push(cell);
    } else if (
      !open ||
      /^(ot|dt|ei|ni)$/.test(cell.text) ||
      !(isInLabel || BETWEEN_FIGURES.test(cell.text))
    ) {
      entries.push((open = { labels: [cell], figures: [] }));
    }
  }
  return entries.filter((entry) => entry.figures.length > 0);
}

/** Reads an entry under the label that `cells` spell. */
export function toLine(cells, figures) {
  const label = cells.map((cell) => cell.text).join(" ");
  const first = cells[0] ?? figures[0];
  const line = {
    label,
    cells,
    figures,
    kind: kindOfLabel(label),
    left: first.left,
    y: first.y,
    row: first.row,
  };
  Object.assign(line, readEarningRow(label, line.kind, figures));
  const isHeaded = line.hours && line.amount && line.columns.hours?.role && line.columns.current.role;
  if (line.kind === "memo" && /\brate\b/.test(label) && (line.isProven || isHeaded)) {
    line.kind = kindOfLabel(label.replace(/^rate\b/, "hourly").replace(/\brate\b/, ""));
  }
  // A row that multiplies out is pay, though it be called "Gross Wages" or "Hours Worked".
  const isNoTotal = line.kind === "hoursTotal" || (line.kind === "total" && !/total/.test(label));
  if (line.isProven && isNoTotal) line.kind = "regular";
  return line;
}

function nameEntry(page, { labels, figures }) {
  const own = labels.filter(({ text }) => text.length > 1).slice(-1);
  const line = toLine(own, figures);
  const isTimed = line.isProven || ["hours", "rate"].includes(figures[0].role);
  if (!isTimed || line.kind !== "unknown") return line;
  // Columns such as the job or the week may stand between the kind of pay and its hours.
  const before = page.rows[line.row].slice(0, figures[0].place);
  const lastAmount = before.filter((cell) => cell.decimals > 1).pop();
  const named = before
    .slice((lastAmount?.place ?? -1) + 1)
    .filter((cell) => cell.type === "text" && isNamedPay(cell.text));
  return named.length > 0 ? toLine(named.slice(-1), figures) : line;
}

/** Apps set the sum, "8 h × 20.00", on a line of its own under the label and the amount. */
function joinWorkings(page, lines) {
  const joined = [];
  for (const line of lines) {
    const isSum =
      line.figures.length === 2 && line.figures[1].left - line.figures[0].right < 8 * page.lineHeight;
    const owner = joined.findIndex(
      (above) =>
        isSum &&
        !line.label &&
        !above.isProven &&
        above.y < line.y &&
        line.y - above.y < 3 * page.lineHeight &&
        gapBetween({ left: above.left, right: above.figures[0].left }, line.figures[0]) < page.lineHeight,
    );
    const sum = line.figures.map((figure) => ({ ...figure, role: null, heading: null }));
    const whole = owner >= 0 && toLine(joined[owner].cells, [...sum, ...joined[owner].figures.slice(-1)]);
    if (whole?.isProven) joined[owner] = whole;
    else joined.push(line);
  }
  return joined;
}

/** Every entry of the page, read as if it were an earnings line. */
export const readEntries = (page) =>
  joinWorkings(
    page,
    page.rows.flatMap(splitRow).map((entry) => nameEntry(page, entry)),
  );
