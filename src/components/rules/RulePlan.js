import { createContext, useContext, useEffect, useMemo } from "react";

import { prefetchPlan, usePlan } from "../../store/queries/usePlan";
import { sharedValue } from "../forms/sharedValue";
import { useFormState } from "../forms/useForm";
import { afterFrame } from "../ui/afterFrame";

const [SharedOutcome, useSharedOutcome] = sharedValue();
const AnswersContext = createContext(null);

/**
 * What changes with each keystroke: the `rules` if all are valid, each of them that is (`validRules`), whether
 * the form `isChanged`, their `preview`, and its main `effect`.
 */
export const useRuleOutcome = useSharedOutcome;

/** What does not: `changeOf(rules)`, with the answers in it, and whether the user `hasAnswered` anything. */
export const useRuleAnswers = () => useContext(AnswersContext);

/** Of the periods that a plan changes, the one around the date, or else the nearest before it. */
function mainEffect(plan, date) {
  const effects = plan?.effects.filter(({ before, after }) => before && after) ?? [];
  return effects.findLast(({ start }) => start <= date) ?? effects[0];
}

const typedRules = ({ isValid, record, validRules, isChanged }) => ({
  rules: isValid ? record : null,
  validRules,
  isChanged,
});

/** Plans the form's change as it is typed. With `only`, the change keeps to the dates of the version opened. */
export default function RulePlan({ form, jobId, today, period, only, children }) {
  const typed = useFormState(form, typedRules);
  const change = useMemo(() => ({ kind: "rules", jobId, period, only }), [jobId, period, only]);
  useEffect(() => {
    // Any edit to the pay needs the records that switching the rules would.
    const put = typedRules(form.getState()).rules?.map((rule) => ({ ...rule, enabled: !rule.enabled }));
    if (put && !change.only) return afterFrame(() => prefetchPlan({ ...change, put }));
  }, [form, change]);
  const preview = usePlan(typed.rules && { ...change, put: typed.rules });
  const { complete, isChanged: hasAnswered } = preview;

  return (
    <AnswersContext value={{ changeOf: (put) => complete({ ...change, put }), hasAnswered }}>
      <SharedOutcome value={{ ...typed, preview, effect: mainEffect(preview.plan, period ?? today) }}>
        {children}
      </SharedOutcome>
    </AnswersContext>
  );
}
