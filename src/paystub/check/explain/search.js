// Finds why a stub differs by asking the engine "what if payroll had done this?".
//
// A what-if is `{ cause, member, moves, apply }`. `apply` turns the engine's input into payroll's.
// `member` is the shift or weekday that it picks, if any. `moves` is what it can change: paid "time",
// the "overtime" within that time, or only "pay". A cause that can be read in several ways has one
// what-if for each. A "trial" is a what-if with its outcome.

import { isPlanned } from "../../../pay/planned";
import { rankAnswers } from "./answers";
import { linesTest } from "./linesFit";
import { givesTotals, outcomeOf } from "./outcomes";
import { effectOf, likelyPairs } from "./pairs";
import { shiftWhatIfs } from "./shiftWhatIfs";
import { termWhatIfs } from "./termWhatIfs";

// Leaves a few of 300 for `explanations.js`.
const USUAL_ESTIMATES = 295;

// A long period has more single causes, and still gets this many tries at pairs.
const FEWEST_PAIRS = 150;

const prepare = (input) => ({
  ...input,
  rules: (input.rules ?? []).filter((rule) => rule.enabled !== false),
  shifts: (input.shifts ?? []).filter((shift) => shift.end != null && !isPlanned(shift)),
  bonuses: input.bonuses ?? [],
});

const keyOf = ({ cause, member }) => JSON.stringify([cause, member]);

// Two readings that agree alone can still differ beside another week start, if one edits more shifts.
const isRepeat = (trial, earlier) =>
  trial.key === earlier.key &&
  trial.shiftCount === earlier.shiftCount &&
  JSON.stringify(trial.effect.total) === JSON.stringify(earlier.effect.total);

// A change to the overtime terms can show only together with a change in hours. Others show alone or never.
const canMatter = ({ effect, moves, cause }) =>
  !effect.isNone || moves === "overtime" || cause.kind === "overtimeBase";

/**
 * The search, which yields after each estimate so that its caller can pause it. It returns answers:
 * `{ causes, trials, outcome }`, with one trial for each cause, and a function for their joint outcome.
 */
export function* searchForCauses(given) {
  const input = prepare(given);
  const { stub } = input;
  const givesLines = linesTest(stub.lines, input);
  const fits = (outcome) => givesTotals(outcome, stub) && givesLines(outcome.estimate);
  const outcomeAfter = (whatIfs) => outcomeOf(whatIfs.reduce((next, { apply }) => apply(next), input));
  const base = { ...outcomeOf(input), mayBank: input.shifts.some((shift) => shift.bankOvertime) };
  if (fits(base)) return [];

  const whatIfs = [...shiftWhatIfs({ input, base }), ...termWhatIfs({ input })];
  const trials = [];
  for (const whatIf of whatIfs) {
    yield;
    const outcome = outcomeAfter([whatIf]);
    const trial = {
      ...whatIf,
      key: keyOf(whatIf),
      outcome,
      effect: effectOf(outcome, base),
      fits: fits(outcome),
    };
    if (canMatter(trial) && !trials.some((earlier) => isRepeat(trial, earlier))) trials.push(trial);
  }

  const singles = trials.filter((trial) => trial.fits);
  const others = trials.filter(({ key }) => !singles.some((single) => single.key === key));
  const budget = Math.max(USUAL_ESTIMATES - 1 - whatIfs.length, FEWEST_PAIRS);
  const pairs = [];
  for (const [a, b] of (yield* likelyPairs(others, base, stub)).slice(0, budget)) {
    yield;
    if (fits(outcomeAfter([a, b]))) pairs.push([a, b]);
  }
  return rankAnswers({ trials, singles, pairs }).map((answer) => ({
    ...answer,
    outcome: () => outcomeAfter(answer.trials),
  }));
}

/** The exact explanations of a stub, `{ causes }`, the likeliest first. Empty if it matches or nothing fits. */
export function explainDifference(input) {
  const search = searchForCauses(input);
  let step = search.next();
  while (!step.done) step = search.next();
  return step.value.map(({ causes }) => ({ causes }));
}
