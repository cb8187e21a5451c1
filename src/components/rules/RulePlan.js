import { createContext, useContext } from "react";

import { usePlan } from "../../store/queries/usePlan";
import { useFormPreview } from "../forms/useForm";

const OutcomeContext = createContext(null);
const AnswersContext = createContext(null);

/** What changes with each keystroke: the valid `rules` or null, their `preview`, and its main `effect`. */
export const useRuleOutcome = () => useContext(OutcomeContext);

/** What does not: `changeOf(rules)`, with the answers in it, and whether the user `hasAnswered` anything. */
export const useRuleAnswers = () => useContext(AnswersContext);

/** Of the periods that a plan changes, the one around the date, or else the nearest before it. */
function mainEffect(plan, date) {
  const effects = plan?.effects.filter(({ before, after }) => before && after) ?? [];
  return effects.findLast(({ start }) => start <= date) ?? effects[0];
}

/** Plans the form's change as it is typed. With `only`, the change keeps to the dates of the version opened. */
export default function RulePlan({ form, jobId, today, period, only, children }) {
  const rules = useFormPreview(form, ({ isValid, record }) => (isValid ? record : null));
  const change = { kind: "rules", jobId, period, only };
  const preview = usePlan(rules && { ...change, put: rules });
  const { complete, isChanged: hasAnswered } = preview;

  return (
    <AnswersContext value={{ changeOf: (put) => complete({ ...change, put }), hasAnswered }}>
      <OutcomeContext value={{ rules, preview, effect: mainEffect(preview.plan, period ?? today) }}>
        {children}
      </OutcomeContext>
    </AnswersContext>
  );
}
