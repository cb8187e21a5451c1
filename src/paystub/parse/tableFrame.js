import { isPayKind } from "./earningKinds";
import { gapBetween } from "./labels";
import { labelCellsOf } from "./lineLabels";
import { toLine } from "./rowEntries";

/** Where the anchor's label and figures lie, which shows the columns even if their headings were misread. */
export function frameOf(page, anchor, lines) {
  const used = Object.values(anchor.columns).filter(Boolean);
  const headingRow = used.find((figure) => figure.heading)?.heading.row ?? -1;
  const left = Math.min(...used.map((figure) => figure.left));
  const nearby = page.rows.slice(Math.max(0, anchor.row - 1), anchor.row + 2).flat();
  // Where a label wraps, its figures may stand between two of its lines.
  const label =
    anchor.cells[0] ??
    nearby.filter((cell) => cell.type === "text" && cell.right < left && cell.row > headingRow).pop();
  const right = Math.max(...used.map((figure) => figure.right));
  const isInside = (line) => line.left < right && line.figures.at(-1).right > left;
  return { left, right, headingRow, column: label, lines: lines.filter(isInside) };
}

/** The figure with its role, and with its column's two decimals if recognition lost its point. */
function inColumn(figure, role, columns) {
  const isLost =
    !figure.isExact && figure.decimals === 0 && figure.value >= 100 && columns[role]?.decimals === 2;
  return { ...figure, role, ...(isLost && { value: figure.value / 100, decimals: 2, isMended: true }) };
}

/** The line read again, by the label column and the figure columns of the table. */
export function alignWith(page, { columns }, frame, line) {
  const overlaps = (column, figure) =>
    column && [column, column.heading].some((box) => box && gapBetween(box, figure) < 0);
  // In running text there are no columns, and a lone figure is an amount.
  const isLoneAmount = (figure) =>
    line.figures.length === 1 &&
    frame.headingRow < 0 &&
    figure.unit !== "hours" &&
    figure.left < frame.right &&
    columns.current;
  const roleOf = (figure) =>
    (isLoneAmount(figure) ? "current" : null) ??
    Object.keys(columns).find((role) => columns[role] && gapBetween(columns[role], figure) < 0) ??
    Object.keys(columns).find((role) => columns[role]?.role === role && overlaps(columns[role], figure)) ??
    figure.role ??
    (figure.left > frame.right ? "yearToDate" : null);
  const isApart = line.cells[0] && frame.column && gapBetween(line.cells[0], frame.column) > 0;
  if (isApart && !isPayKind(line.kind)) return line;
  const cells = labelCellsOf(page, line.isProven ? line : { ...line, columns: {} }, frame);
  const isInLabel = (figure) => cells.some(({ row, place }) => row === figure.row && place === figure.place);
  const figures = line.figures.filter((figure) => !isInLabel(figure) || line.figures.length === 1);
  const placed = line.isProven ? figures : figures.map((figure) => inColumn(figure, roleOf(figure), columns));
  return placed.length > 0 ? { ...toLine(cells, placed), y: line.y, row: line.row } : line;
}
