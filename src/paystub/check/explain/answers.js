// Turns the trials that fit into explanations: those that differ only in their shift or weekday become one.

import { groupsOf, sumOf } from "../printings";

// How much likelier than the others a kind is taken to be. Of two that fit equally, the plainer leads.
const ODDS = { shiftMissing: 1.5, overtimeStraight: 1.2, oldRate: 1.2, otherRate: 0.5 };

/** A kind's odds are shared among its causes, so one weekday in six weighs less than a cause with no choice. */
function weigher(trials) {
  const kinds = groupsOf(
    trials.filter(({ effect }) => !effect.isNone),
    ({ cause }) => `${cause.kind} ${cause.all}`,
  );
  const choices = new Map(
    kinds.flatMap((list) => list.map((trial) => [trial, new Set(list.map(({ key }) => key)).size])),
  );
  return (trial) => (ODDS[trial.cause.kind] ?? 1) / (choices.get(trial) ?? trials.length);
}

const slotOf = ({ cause }) => JSON.stringify(cause);

function causeOf(trials) {
  const [{ cause, member }] = trials;
  if (member === undefined) return cause;
  return { ...cause, [cause.kind === "weekStart" ? "weekdays" : "shiftIds"]: trials.map((it) => it.member) };
}

const distinct = (list, keyOf) => groupsOf(list, keyOf).map(([first]) => first);

/**
 * Covers pairs with blocks `[firsts, seconds]`, in which any of the firsts fits with any of the
 * seconds, unless both are the same shift.
 */
function blocksOf(pairs, trials) {
  const fitting = new Set(pairs.flatMap(([a, b]) => [a.key + b.key, b.key + a.key]));
  const fits = (a, b) => fitting.has(a.key + b.key);
  const goesWithAll = (others) => (trial) =>
    others.some((other) => fits(trial, other)) &&
    others.every(
      (other) => fits(trial, other) || (typeof trial.member === "string" && trial.member === other.member),
    );
  const keyed = distinct(trials, ({ key }) => key);
  const alike = (trial) => keyed.filter((other) => slotOf(other) === slotOf(trial));
  const holds = (list, { key }) => list.some((trial) => trial.key === key);

  const blocks = [];
  for (const [a, b] of pairs) {
    if (blocks.some(([x, y]) => (holds(x, a) && holds(y, b)) || (holds(x, b) && holds(y, a)))) continue;
    const firsts = alike(a).filter(goesWithAll(alike(b).filter(goesWithAll([a]))));
    const seconds = alike(b).filter(goesWithAll(firsts));
    // The first of each list must make a pair, as they are the example that is shown.
    const lead = seconds.find((trial) => fits(firsts[0], trial));
    blocks.push([firsts, [lead, ...seconds.filter((trial) => trial !== lead)]]);
  }
  return blocks;
}

/** `singles` are trials and `pairs` are lists of two. Each answer has its `causes`, and the `trials` of its example. */
export function rankAnswers({ trials, singles, pairs }) {
  const weigh = weigher(trials);
  const rank = (blocks) =>
    blocks
      .map((block) => ({ block, weight: block.reduce((product, side) => product * sumOf(side, weigh), 1) }))
      .sort((a, b) => b.weight - a.weight)
      .map(({ block }) => ({ causes: block.map(causeOf), trials: block.map(([first]) => first) }));
  const single = groupsOf(
    distinct(singles, ({ key }) => key),
    slotOf,
  );
  return [...rank(single.map((side) => [side])), ...rank(blocksOf(pairs, trials))];
}
