// The search's answers as the screen and the query need them.

import { workedOf } from "../../../pay/planned";
import { kindOf } from "../../../pay/rules/ruleTypes";
import { ruleIdOf } from "../labels";
import { stubsLines } from "../stubSide";
import { figuresBy } from "./outcomes";
import { searchForCauses } from "./search";

const MOST_SHOWN = 5;

/** Whether a cause says in other words what one of a likelier answer says. */
function isRestated(cause, answers, rules) {
  const hasCause = (test) => answers.some(({ causes }) => causes.some(test));
  if (cause.kind === "otherRate") {
    return hasCause(({ kind, rateMinor }) => kind === "oldRate" && rateMinor === cause.rateMinor);
  }
  const overtime = rules.filter((rule) => rule.enabled !== false && kindOf(rule) === "overtime");
  const isAllOvertime =
    cause.kind === "ruleMissing" && overtime.every((rule) => ruleIdOf(rule) === cause.ruleId);
  return isAllOvertime && hasCause(({ kind }) => kind === "overtimeStraight");
}

/** Each cause gains the `change` that it makes after the one before it, and the `shifts` to look at. */
function spellOut({ causes, trials, outcome }, input, worked) {
  const [first] = trials;
  const together = outcome().figures;
  const changes = [first.effect.total, figuresBy((name) => together[name] - first.outcome.figures[name])];
  return causes.map((cause, index) => {
    const ids = cause.shiftIds ?? [...trials[index].effect.changes.keys()];
    return {
      ...cause,
      change: changes[index],
      shifts: input.shifts.filter(({ id }) => ids.includes(id)).sort((a, b) => a.start - b.start),
      rule: input.rules.filter((rule) => ruleIdOf(rule) === cause.ruleId).at(-1),
      bonus: worked.bonuses.find(({ id }) => id === cause.bonusId),
    };
  });
}

/**
 * Pauses as the search does, and returns the likeliest explanations, each a list of causes.
 * `shifts` are those of the statement's ledger.
 */
export function* explainComparison(statement, comparison, shifts) {
  const { job, rules, settings, start, end } = statement;
  const worked = workedOf(statement);
  const stub = {
    ...Object.fromEntries(comparison.lines.map((line) => [line.field, line.stub])),
    lines: stubsLines(statement)?.filter(({ isBackPay }) => !isBackPay),
  };
  const input = { job, rules, settings, shifts, bonuses: worked.bonuses, period: { start, end }, stub };
  const answers = yield* searchForCauses(input);
  return answers
    .filter(({ causes }) => !causes.some((cause) => isRestated(cause, answers, rules)))
    .slice(0, MOST_SHOWN)
    .map((answer) => spellOut(answer, input, worked));
}

/** The ways to set the job up as a cause describes, for the causes that more likely mean just that. */
export function jobChoicesOf({ kind, minutes, weekdays, base }) {
  if (kind === "weekStart") return weekdays.map((weekStart) => ({ weekStart }));
  if (kind === "overtimeBase") return [{ overtimeBase: base }];
  return kind === "punchesRounded" ? [{ minutes }] : [];
}
