// Chooses the digits to print, so that a calculator given the printed figures gets the printed answer.

import { compare, powerOfTen, times, toNumber } from "../pay/engine/fraction";

// A rate's two extra decimals and a multiplier's four.
const MOST_EXACT_DIGITS = 6;
const LEAST_ROUNDED_DIGITS = 2;
// What a double, and so a number formatter, can hold.
const MOST_SIGNIFICANT_DIGITS = 15;
const MOST_DIGITS = 12;

const ROUNDINGS = {
  nearest: (top, bottom) => (2n * top + bottom) / (2n * bottom),
  up: (top, bottom) => (top + bottom - 1n) / bottom,
  down: (top, bottom) => top / bottom,
};

/** A "figure" is a decimal to print: its exact `value`, and the `digits` that it has after the point. */
function figureAt({ top, bottom }, digits, rounding = "nearest") {
  const scale = powerOfTen(digits);
  return { value: { top: ROUNDINGS[rounding](top * scale, bottom), bottom: scale }, digits };
}

const mostDigitsFor = ({ top, bottom }) => Math.max(0, MOST_SIGNIFICANT_DIGITS - String(top / bottom).length);

function exactFigure(value) {
  for (let digits = 0; digits <= Math.min(MOST_EXACT_DIGITS, mostDigitsFor(value)); digits += 1) {
    if ((value.top * powerOfTen(digits)) % value.bottom === 0n) return figureAt(value, digits);
  }
  return null;
}

/** A value as a figure: whole if it ends soon enough, otherwise rounded to `digits`. */
export const figureOf = (value, digits = LEAST_ROUNDED_DIGITS) =>
  exactFigure(value) ?? figureAt(value, Math.min(digits, mostDigitsFor(value)));

export const sameFigure = (a, b) => compare(a.value, b.value) === 0;

/**
 * The shortest figures for `inputs` from which `work` gives the figure `result`, rounded half up.
 * When the exact answer is just half way, only figures rounded up can reach it.
 */
export function figuresFor(inputs, work, result, leastDigits = LEAST_ROUNDED_DIGITS) {
  const exact = inputs.map(exactFigure);
  let figures;
  for (const rounding of Object.keys(ROUNDINGS)) {
    for (let digits = leastDigits; digits <= MOST_DIGITS; digits += 1) {
      figures = inputs.map(
        (value, index) => exact[index] ?? figureAt(value, Math.min(digits, mostDigitsFor(value)), rounding),
      );
      const answer = work(...figures.map(({ value }) => value));
      if (sameFigure(figureAt(answer, result.digits), result)) return figures;
    }
  }
  return figures;
}

/** The figure for a rate whose product with an exact `quantity` is `result`. */
export const rateFigure = (rate, quantity, result) =>
  figuresFor([rate], (shown) => times(shown, quantity), result)[0];

export const figureNumber = ({ value }) => toNumber(value);

/** "12.345", for a spreadsheet: the figure divided by 10 to the `shift`, with at least that many decimals. */
export function plainFigure({ value, digits }, shift = 0) {
  const text = String(value.top).padStart(digits + shift + 1, "0");
  const point = text.length - digits - shift;
  const decimals = text.slice(point, point + shift) + text.slice(point + shift).replace(/0+$/, "");
  return decimals ? `${text.slice(0, point)}.${decimals}` : text.slice(0, point);
}
