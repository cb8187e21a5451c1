import { possibleValues } from "./figures";

export const MOST_HOURS = 400;

const isHoursValue = (value) => Math.abs(value) <= MOST_HOURS;

/** Whether the first of two factors is the hours, and whether the stub itself says so. */
function orderFactors([first, second], values) {
  const vote = (figure) => ({ hours: 1, rate: -1, money: -1 })[figure.unit] ?? 0;
  const byUnit = vote(first) - vote(second);
  if (byUnit) return { hoursFirst: byUnit > 0, isStated: true };
  const table = first.heading?.table ?? second.heading?.table ?? [];
  if (table.includes("hours") && table.includes("rate")) {
    return { hoursFirst: table.indexOf("hours") < table.indexOf("rate"), isStated: true };
  }
  if (first.role === "hours" || second.role === "rate") return { hoursFirst: true, isStated: true };
  if (second.role === "hours" || first.role === "rate") return { hoursFirst: false, isStated: true };
  if (first.decimals !== second.decimals) return { hoursFirst: first.decimals < second.decimals };
  const isQuarters = values.map((value) => Number.isInteger(value * 4));
  return { hoursFirst: isQuarters[0] || !isQuarters[1] };
}

function* triples(figures) {
  for (let k = 2; k < figures.length; k++) {
    for (let j = k - 1; j > 0; j--) {
      for (let i = j - 1; i >= 0; i--) yield [figures[i], figures[j], figures[k]];
    }
  }
}

/** Looks for hours × rate = amount, restoring lost decimal points if that is what it takes. */
function findProduct(figures, multipliers) {
  // A column of multipliers can make a second product, so the one under "Hours" is tried first.
  const hasHours = ([first, second]) => Number(first.role === "hours" || second.role === "hours");
  for (const triple of [...triples(figures)].sort((a, b) => hasHours(b) - hasHours(a))) {
    const [first, second, total] = triple;
    if (total.value === 0 || triple.some(({ role }) => role === "yearToDate")) continue;
    for (const a of possibleValues(first)) {
      for (const b of possibleValues(second)) {
        const { hoursFirst, isStated = false } = orderFactors([first, second], [a, b]);
        const [hours, rate] = hoursFirst ? [a, b] : [b, a];
        const slack = (Math.abs(a) + Math.abs(b)) * 0.0051 + (total.decimals ? 0.01 : 0.5);
        const amount = possibleValues(total).find((value) =>
          multipliers.some((times) => Math.abs(a * b * times - value) <= slack * times),
        );
        const isSound = amount !== undefined && Math.abs(amount) >= 2 && isHoursValue(hours);
        const columns = {
          hours: hoursFirst ? first : second,
          rate: hoursFirst ? second : first,
          current: total,
        };
        if (isSound) return { hours, rate, amount, isProven: true, isStated, columns };
      }
    }
  }
  return null;
}

function readByColumns(label, figures) {
  const withRole = (role) => figures.find((figure) => figure.unit === role || figure.role === role);
  const current = figures.filter(({ role }) => role !== "yearToDate" && role !== "balance");
  const isHoursLabel = /\b(hours|hrs)\b/.test(label) && !current[0]?.role && !current[0]?.unit;
  const hoursFigure = withRole("hours") ?? (isHoursLabel ? current[0] : undefined);
  const rateFigure = withRole("rate");
  const others = current.filter((figure) => figure !== hoursFigure && figure !== rateFigure);
  const amount = (others.find(({ role }) => role === "current") ?? others[0])?.value ?? null;
  const rate = rateFigure?.value ?? null;
  const hours =
    hoursFigure?.unit === "money" ? undefined : hoursFigure && possibleValues(hoursFigure).find(isHoursValue);

  const implied = rate && amount ? amount / rate : null;
  // Payroll often multiplies by more decimals than it prints.
  if (implied && Math.abs(implied - hours) < 0.03)
    return { hours, rate, amount, isProven: true, isStated: true };
  const isNeat =
    implied > 0 && isHoursValue(implied) && Math.abs(implied * 4 - Math.round(implied * 4)) < 0.01;
  const hasHoursColumn = rateFigure?.heading?.table.includes("hours");
  if (isNeat && hasHoursColumn && implied !== 1) return { hours: Math.round(implied * 4) / 4, rate, amount };
  // A row of several hours may be one line of a table whose columns are the kinds of pay.
  const isUndisputed =
    hours === hoursFigure?.value && implied === null && !(isHoursLabel && current.length > 2);
  return { hours: hours ?? null, rate, amount, isStated: isUndisputed };
}

/**
 * Reads the figures of one earnings row as `{ hours, rate, amount }`. `isProven` means that they
 * multiply out, and `isStated` that a heading, unit or label says which of them is the hours.
 */
export function readEarningRow(label, kind, figures) {
  const multipliers = kind === "overtime" || kind === "holidayWork" ? [1, 1.5, 2] : [1];
  return findProduct(figures.slice(0, 7), multipliers) ?? readByColumns(label, figures);
}
