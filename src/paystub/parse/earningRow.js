import { possibleValues } from "./figures";
import { gapBetween } from "./labels";

export const MOST_HOURS = 400;

const isHoursValue = (value) => Math.abs(value) <= MOST_HOURS;
const isThisPeriod = ({ role }) => role !== "yearToDate" && role !== "balance";

/** Whether the first of two factors is the hours, and whether the stub itself says so. */
function orderFactors([first, second], values) {
  const vote = (figure) => ({ hours: 1, rate: -1, money: -1 })[figure.unit] ?? 0;
  const byUnit = vote(first) - vote(second);
  if (byUnit) return { hoursFirst: byUnit > 0, isStated: true };
  const side = (figure) => ({ hours: 1, rate: -1 })[figure.role] ?? 0;
  const byHeading = side(first) - side(second);
  // One heading alone may be a neighbour's, or the half of "YTD hours" that was recognised.
  const isSquare = (figure) => side(figure) && figure.heading && gapBetween(figure, figure.heading) < 0;
  const isPlain = Math.abs(byHeading) === 2 || first.isExact || [first, second].some(isSquare);
  if (byHeading) return { hoursFirst: byHeading > 0, isStated: isPlain };
  const table = first.heading?.table ?? second.heading?.table ?? [];
  if (table.includes("hours") && table.includes("rate")) {
    return { hoursFirst: table.indexOf("hours") < table.indexOf("rate"), isStated: first.isExact };
  }
  if (first.decimals !== second.decimals) return { hoursFirst: first.decimals < second.decimals };
  // Hours are more often round than rates are, and more often the larger.
  const [a, b] = values.map((value) => [8, 1, 0.25].filter((step) => value % step === 0).length);
  return { hoursFirst: a === b ? values[0] >= values[1] : a > b };
}

function* triples(figures) {
  for (let k = 2; k < figures.length; k++) {
    for (let j = k - 1; j > 0; j--) {
      for (let i = j - 1; i >= 0; i--) yield [figures[i], figures[j], figures[k]];
    }
  }
}

/** The triple as hours × rate = amount, restoring lost decimal points if that is what it takes. */
function asProduct([first, second, total], multipliers) {
  // The fewest restored points first, and the likeliest sizes.
  const pairs = possibleValues(first).flatMap((a, i) =>
    possibleValues(second).map((b, j) => [
      a,
      b,
      i * i + j * j + (i + j > 0 && Math.max(a, b) > MOST_HOURS ? 1.5 : 0),
    ]),
  );
  for (const [a, b] of pairs.sort((one, other) => one[2] - other[2])) {
    const { hoursFirst, isStated = false } = orderFactors([first, second], [a, b]);
    const [hours, rate] = hoursFirst ? [a, b] : [b, a];
    const missBy = (value) => Math.min(...multipliers.map((times) => Math.abs(a * b - value / times)));
    // Payroll often multiplies by more decimals than it prints.
    const slack = (Math.abs(a) + Math.abs(b)) * 0.0051 + (total.decimals ? 0.01 : 0.5);
    const amount = possibleValues(total).find((value) => missBy(value) <= slack);
    if (amount === undefined || Math.abs(amount) < 2 || !isHoursValue(hours)) continue;
    return {
      ...{ hours, rate, amount, isStated, isProven: true },
      columns: { hours: hoursFirst ? first : second, rate: hoursFirst ? second : first, current: total },
      isMended:
        [first, second, total].some((figure) => figure.isMended) ||
        (!total.isExact && total.decimals === 0 && rate >= 1000) ||
        a !== first.value ||
        b !== second.value ||
        amount !== total.value,
      isExact: Math.abs(a * b - amount / multipliers[0]) < 0.0051,
      pinsHours: missBy(amount) < 0.0051 * Math.max(1, Math.abs(rate)),
    };
  }
  return null;
}

function findProduct(figures, kind) {
  const printed = figures.filter(({ role }) => role === "times").map(({ value }) => value);
  const usual = ["overtime", "holidayWork", "shift"].includes(kind) ? [1, 1.5, 2] : [1];
  const multipliers = printed[0] > 0 ? [printed[0], 1] : usual;
  const usable = figures.filter((figure) => isThisPeriod(figure) && figure.role !== "times" && figure.value);
  const headed = ["hours", "rate", "current"].map((name) => usable.find(({ role }) => role === name));
  const byHeadings = headed.every(Boolean)
    ? [[...headed.slice(0, 2).sort((a, b) => a.left - b.left), headed[2]]]
    : [];
  for (const triple of [...byHeadings, ...triples(usable.slice(0, 7))]) {
    // A week's number or a count of one multiplies anything out.
    const isTrivial =
      triple.some(({ value, role, unit }) => value === 1 && !role && !unit) && usable.length > 3;
    const product = !isTrivial && asProduct(triple, multipliers);
    if (product) return product;
  }
  return null;
}

function readByColumns(label, figures) {
  const current = figures.filter((figure) => isThisPeriod(figure) && figure.role !== "times");
  const withRole = (role) =>
    current.find((figure) => figure.role === role) ?? current.find((figure) => figure.unit === role);
  const isHoursLabel = /\b(hours|hrs)\b/.test(label) && !current[0]?.role && !current[0]?.unit;
  const hoursFigure = withRole("hours") ?? (isHoursLabel ? current[0] : undefined);
  const rateFigure = withRole("rate");
  const others = current.filter((figure) => figure !== hoursFigure && figure !== rateFigure);
  const hasColumn =
    figures.some(({ heading }) => heading?.table.includes("current")) && others.length < figures.length;
  const amountFigure =
    others.find(({ role }) => role === "current") ??
    others.find(({ role, heading }) => role !== "hours" && role !== "rate" && !(hasColumn && heading));
  const [amount, rate] = [amountFigure?.value ?? null, rateFigure?.value || null];
  const hours =
    (hoursFigure?.unit !== "money" && hoursFigure && possibleValues(hoursFigure).find(isHoursValue)) || null;
  const columns = { hours: hoursFigure, rate: rateFigure, current: amountFigure };

  // Hours that were missed or misread follow from the other two.
  const implied = rate && amount ? amount / rate : 0;
  const isNeat =
    implied > 0 && isHoursValue(implied) && Math.abs(implied * 4 - Math.round(implied * 4)) < 0.01;
  if (isNeat && implied !== 1 && !rateFigure.isExact) {
    return { hours: Math.round(implied * 4) / 4, rate, amount, columns };
  }
  // A row of several hours may be one line of a table whose columns are the kinds of pay.
  const isUndisputed = hours === hoursFigure?.value && !implied && !(isHoursLabel && current.length > 2);
  return { hours, rate, amount, columns, isStated: isUndisputed };
}

/**
 * Reads the figures of one earnings row as `{ hours, rate, amount, columns }`. `isProven` means that they
 * multiply out (`isExact`, to the cent, and `pinsHours`, with no other hours), and
 * `isStated` that a heading, unit or label says which is the hours.
 */
export const readEarningRow = (label, kind, figures) =>
  findProduct(figures, kind) ?? readByColumns(label, figures);
