// Two causes nearly add up, so the outcomes of single causes tell which pairs are worth an estimate.

import { EXACT, FIGURES, NOTHING, figuresBy } from "./outcomes";

// How much two changes to one shift's time can add to or take from each other, through breaks and rounding.
const SHARED_SHIFT_HOURS = 1;

const ONE_OF = [
  ["oldRate", "otherRate"],
  ["overtimeStraight", "overtimePerPeriod"],
  ["overtimeStraight", "overtimeBase"],
];
const REPEATABLE = ["shiftMissing", "breakTaken", "ruleMissing", "bonusMissing"];

function canCombine(a, b) {
  const kinds = [a.cause.kind, b.cause.kind];
  if (typeof a.member === "string" && a.member === b.member) {
    return kinds.includes("breakTaken") && kinds.includes("bonusMissing");
  }
  if (kinds[0] === kinds[1])
    return REPEATABLE.includes(kinds[0]) && a.key !== b.key && !a.cause.all && !b.cause.all;
  return !ONE_OF.some((pair) => pair.every((kind) => kinds.includes(kind)));
}

/** What a trial does to each shift that it changes, and its `swing`: those changes added without their signs. */
export function effectOf(outcome, base) {
  const changes = new Map();
  const swing = { ...NOTHING };
  for (const id of new Set([...base.byShift.keys(), ...outcome.byShift.keys()])) {
    const [before, after] = [base, outcome].map(({ byShift }) => byShift.get(id) ?? NOTHING);
    if (FIGURES.every((name) => before[name] === after[name])) continue;
    changes.set(id, { ...figuresBy((name) => after[name] - before[name]), isGone: after === NOTHING });
    for (const name of FIGURES) swing[name] += Math.abs(after[name] - before[name]);
  }
  const total = figuresBy((name) => outcome.figures[name] - base.figures[name]);
  return { changes, swing, total, isNone: changes.size === 0 && total.grossMinor === 0 };
}

/** The figures that a pair should come near, and the `slack` by which each could be out. */
function forecast(a, b, base, hourlyMinor) {
  const figures = figuresBy((name) => base.figures[name] + a.effect.total[name] + b.effect.total[name]);
  // A cut makes parts of shifts, whose punches and breaks no other trial has seen.
  const isCut = [a, b].some(({ cause }) => cause.kind === "cutAtMidnight");
  const cutSlack = isCut && a.moves === b.moves ? 2 * SHARED_SHIFT_HOURS : 0;
  let timeSlack = cutSlack;
  for (const [id, first] of a.effect.changes) {
    const second = b.effect.changes.get(id);
    if (!second) continue;
    // What one cause does to a shift is void once the other has taken that shift away.
    const voided = first.isGone ? second : second.isGone ? first : null;
    if (voided) for (const name of FIGURES) figures[name] -= voided[name];
    else if (first.totalHours !== 0 && second.totalHours !== 0) timeSlack += SHARED_SHIFT_HOURS;
  }

  const swings = (name) => [a.effect.swing[name], b.effect.swing[name]];
  const movedHours = Math.max(...swings("otHours"), ...swings("totalHours"));
  const splitSlack = a.moves === "pay" || b.moves === "pay" ? 0 : movedHours;
  // Banked overtime is outside the total, so whatever moves overtime can move the total too.
  const totalSlack = timeSlack + (base.mayBank ? splitSlack : 0);
  const slack = {
    regularHours: timeSlack + splitSlack,
    otHours: timeSlack + splitSlack,
    totalHours: totalSlack,
    grossMinor: Math.min(...swings("grossMinor")) + (movedHours / 2 + cutSlack) * hourlyMinor,
  };
  return { figures, slack };
}

/** The pairs of trials that arithmetic can't rule out, the nearest to the stub first. It pauses as the search does. */
export function* likelyPairs(trials, base, stub) {
  const hourlyMinor = base.figures.grossMinor / Math.max(base.figures.totalHours, 1);
  const printed = FIGURES.filter((name) => stub[name] != null);
  const pairs = [];
  for (const [index, a] of trials.entries()) {
    yield;
    for (const b of trials.slice(index + 1)) {
      if ((a.effect.isNone && b.effect.isNone) || !canCombine(a, b)) continue;
      const { figures, slack } = forecast(a, b, base, hourlyMinor);
      const missOf = (name) => Math.abs(stub[name] - figures[name]);
      if (printed.some((name) => missOf(name) > slack[name] + 3 * EXACT[name])) continue;
      const distance = printed.reduce(
        (sum, name) => sum + missOf(name) * (name === "grossMinor" ? 1 : hourlyMinor),
        0,
      );
      pairs.push({ trials: [a, b], distance });
    }
  }
  return pairs.sort((a, b) => a.distance - b.distance).map((pair) => pair.trials);
}
