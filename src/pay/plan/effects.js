// An "effect" is what a change does to one period: `{ job, start, end, status, holds, before, after }`.
// `before` and `after` are its statements; one of them is null where a schedule makes or removes it.

import { dequal } from "dequal";

import { minorPerUnit } from "../../utils/money";
import { localDate } from "../../utils/zones";
import { changedShifts, isClosed, statementsOf, statusOf } from "../statements";
import { sameTotals } from "../totals";
import { ledgerAfter, rowsIn } from "./writes";

// A preview plans again at each keystroke, on the same saved records.
function oncePerLedger(figure) {
  const results = new WeakMap();
  return (ledger) => results.get(ledger) ?? results.set(ledger, figure(ledger)).get(ledger);
}

const savedStatements = oncePerLedger(statementsOf);

/** The ledger with its closed periods on the job's present terms, as reopening would leave them. */
export const reopened = oncePerLedger((ledger) =>
  ledger.saved.some(isClosed)
    ? { ...ledger, saved: ledger.saved.map((saved) => ({ ...saved, terms: null })) }
    : ledger,
);

/** Works out the side of a preview that no edit changes, ahead of the first edit. */
export const figureAhead = (ledger) => [ledger, reopened(ledger)].forEach(savedStatements);

export const altersShifts = (ledger, writes) =>
  changedShifts(savedStatements(ledger), statementsOf(ledgerAfter(ledger, writes))).length > 0;

const faceValue = (statement) => statement && statement.grossEstimate / minorPerUnit(statement.job.currency);

export const changesGross = ({ before, after }) => faceValue(before) !== faceValue(after);

/** Whether a schedule makes or removes this period, and it holds nothing. */
export function isEmptyRedraw({ before, after }) {
  const { shifts, bonuses, stubs } = before ?? after;
  return !(before && after) && shifts.length + bonuses.length + stubs.length === 0;
}

const STUB_FIGURES =
  "periodId payDate periodStart periodEnd regularHours otHours totalHours grossMinor lines";

const stubFigures = (statement) =>
  new Map(
    statement.stubs.map((stub) => [stub.id, STUB_FIGURES.split(" ").map((field) => stub[field] ?? null)]),
  );

const isRelabelled = ({ before, after }) => before.job.currency !== after.job.currency;

export const changesStubs = ({ before, after }) =>
  Boolean(before && after) &&
  !isRelabelled({ before, after }) &&
  !dequal(stubFigures(before), stubFigures(after));

function isAffected(effect, span) {
  const { before, after, start, end } = effect;
  // A schedule also draws empty periods before the job began and far ahead, which are not worth naming.
  if (!before || !after) return !span || (start <= span.end && end >= span.start) || !isEmptyRedraw(effect);

  if (isRelabelled(effect)) return changesGross(effect);
  return effect.holds || changesStubs(effect) || !sameTotals(before, after);
}

function effectsOn(ledger, next, ids) {
  const today = localDate(ledger.now, ledger.job.timezone);
  const pairs = new Map();
  const pair = (side) => (statement) => {
    const key = `${statement.start} ${statement.end}`;
    pairs.set(key, { before: null, after: null, ...pairs.get(key), [side]: statement });
  };
  savedStatements(ledger).forEach(pair("before"));
  statementsOf(next).forEach(pair("after"));

  const holdsOne = (statement) =>
    Boolean(statement) &&
    (statement.shifts.some(({ shift }) => ids.has(shift.id)) ||
      statement.bonuses.some(({ id }) => ids.has(id)));
  return [...pairs.values()]
    .map(({ before, after }) => {
      const { start, end } = before ?? after;
      const holds = ids.size > 0 && (holdsOne(before) || holdsOne(after));
      return { job: next.job, start, end, status: statusOf(before ?? after, today), holds, before, after };
    })
    .filter((effect) => isAffected(effect, ledger.span))
    .sort((a, b) => (a.start === b.start ? (a.before ? -1 : 1) : a.start < b.start ? -1 : 1));
}

/**
 * What the writes do to each period of the ledgers, and those ledgers afterwards. With `isBatch`, a
 * period that `holds` one of the written shifts or bonuses is affected even if its figures stay.
 */
export function effectsOf(ledgers, writes, { isBatch }) {
  const written = (name) => (isBatch ? [...rowsIn(writes.put, name), ...rowsIn(writes.remove, name)] : []);
  const ids = new Set([...written("shifts"), ...written("bonuses")].map(({ id }) => id));
  const after = ledgers.map((ledger) => ledgerAfter(ledger, writes));
  return {
    ledgers: after,
    effects: ledgers.flatMap((ledger, index) => effectsOn(ledger, after[index], ids)),
  };
}

/** Tells effects apart by period and amounts. */
export const effectKey = ({ job, start, end, before, after }) =>
  [job.id, start, end, faceValue(before), faceValue(after)].join(" ");

export const reversed = (effect) => ({ ...effect, before: effect.after, after: effect.before });
