// Works out a printed sum as someone with a calculator would, from nothing but its text.

import { fraction, fromDecimal, minus, over, plus, roundHalfUp, times, total } from "./fractions";

function valueOf(token) {
  if (token.endsWith("%")) return over(valueOf(token.slice(0, -1)), fraction(100));
  const parts = token.replaceAll(",", "").split(":");
  return total(parts.map((part, place) => over(fromDecimal(part), fraction(60 ** place))));
}

const OPERATIONS = { "+": plus, "−": minus, "×": times, "÷": over };

function evaluate(tokens) {
  const chain = (signs, next) => () => {
    let value = next();
    while (signs.includes(tokens[0])) value = OPERATIONS[tokens.shift()](value, next());
    return value;
  };
  const factor = () => {
    const token = tokens.shift();
    if (token !== "(") return valueOf(token);
    const value = expression();
    tokens.shift();
    return value;
  };
  const expression = chain(["+", "−"], chain(["×", "÷"], factor));
  const value = expression();
  if (tokens.length > 0) throw new Error(`Left over: ${tokens}`);
  return value;
}

const TOKENS = /\d[\d,.:]*%?|[()+−×÷]/g;

// A label before the sum, and figures within the words that say what an amount is.
const NOT_OPERANDS = /^.*: | above \S+(?:\u00a0\S+)?\/h| for [\d.:]+ h at the minimum rate/g;

/** Whether the left of "… = …" comes to the right, rounded half up to the decimals that it is printed with. */
export function calculatorAgrees(sum) {
  const [left, [right]] = sum
    .replace(NOT_OPERANDS, "")
    .split(" = ")
    .map((side) => side.match(TOKENS));
  const scale = fraction(`1${"0".repeat(right.split(".")[1]?.length ?? 0)}`);
  return roundHalfUp(times(evaluate(left), scale)) === roundHalfUp(times(valueOf(right), scale));
}
