// Totals that a stub does not print are added up from its other figures, and must follow them.

import { kindOf } from "../../pay/rules/ruleTypes";
import { HOUR_FIELDS } from "../../records/paystub";
import { kindOfLabel } from "../parse/earningKinds";
import { meaningOfRule, meaningsOf } from "./labels";
import { EXACT_HOURS, EXACT_MINOR, sumOf } from "./printings";
import { inHundredths } from "./stubSide";

const COUNTS_IN = { regular: "regularHours", overtime: "otHours", leave: "totalHours" };

/** The total that a typed line's hours are part of, going by its label. */
export const countsInFor = (label) => COUNTS_IN[kindOfLabel(label.toLowerCase())] ?? null;

function addUp(values) {
  const known = values.filter((value) => value != null);
  return known.length > 0 ? inHundredths(sumOf(known, (value) => value)) : null;
}

const hoursIn = (lines, name) => lines.filter(({ countsIn }) => countsIn === name).map(({ hours }) => hours);

/** What the stub's other figures make of one of its totals; null if it has none of them. */
export function addedUp({ lines, regularHours, otHours }, name) {
  if (name === "grossMinor") return addUp(lines.map(({ amountMinor }) => amountMinor));
  return addUp([...(name === "totalHours" ? [regularHours, otHours] : []), ...hoursIn(lines, name)]);
}

export const withWorkedOut = (stub) =>
  [...HOUR_FIELDS, "grossMinor"]
    .filter((name) => stub.workedOut.includes(name))
    .reduce((next, name) => ({ ...next, [name]: addedUp(next, name) }), stub);

/** The line, counted in the hours that its label is known to mean in the job. */
function withKnownHours(line, terms) {
  const [meaning] = meaningsOf(line.label, terms);
  const isOvertime = terms.rules.some(
    (rule) => meaningOfRule(rule) === meaning && kindOf(rule) === "overtime",
  );
  return { ...line, countsIn: COUNTS_IN[isOvertime ? "overtime" : meaning] ?? line.countsIn };
}

/** A stub as it was read, with its regular and overtime hours following its lines if they came from them. */
export function followingLines(read, terms) {
  const stub = { ...read, lines: read.lines.map((line) => withKnownHours(line, terms)) };
  const following = ["regularHours", "otHours"].filter(
    (name) => read[name] === addedUp(read, name) && (read[name] ?? addedUp(stub, name)) !== null,
  );
  return withWorkedOut({ ...stub, workedOut: [...new Set([...read.workedOut, ...following])] });
}

/**
 * What a total's parts come to, if that is not what it says; else null. Total hours may hold
 * leave that has no line, so they are only wrong if they are too few.
 */
export function wrongSum(stub, name) {
  const sum = addedUp(stub, name);
  if (sum === null || stub[name] == null) return null;
  const excess = name === "totalHours" ? sum - stub[name] : Math.abs(sum - stub[name]);
  return excess > (name === "grossMinor" ? EXACT_MINOR : EXACT_HOURS) ? sum : null;
}
