import { createContext, useContext, useEffect, useMemo } from "react";

import { prefetchPlan, usePlan } from "../../store/queries/usePlan";
import { useFormPreview } from "../forms/useForm";
import { afterFrame } from "../ui/afterFrame";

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

const validRules = ({ isValid, record }) => (isValid ? record : null);

function PlannedRules({ rules, change, date, children }) {
  const preview = usePlan(rules && { ...change, put: rules });
  const { complete, isChanged: hasAnswered } = preview;

  return (
    <AnswersContext value={{ changeOf: (put) => complete({ ...change, put }), hasAnswered }}>
      <OutcomeContext value={{ rules, preview, effect: mainEffect(preview.plan, date) }}>
        {children}
      </OutcomeContext>
    </AnswersContext>
  );
}

/** Plans the form's change as it is typed. With `only`, the change keeps to the dates of the version opened. */
export default function RulePlan({ form, jobId, today, period, only, children }) {
  const rules = useFormPreview(form, validRules);
  const change = useMemo(() => ({ kind: "rules", jobId, period, only }), [jobId, period, only]);
  useEffect(() => {
    // Any edit to the pay needs the records that switching the rules would.
    const put = validRules(form.getState())?.map((rule) => ({ ...rule, enabled: !rule.enabled }));
    if (put && !change.only) return afterFrame(() => prefetchPlan({ ...change, put }));
  }, [form, change]);
  return (
    <PlannedRules rules={rules} change={change} date={period ?? today}>
      {children}
    </PlannedRules>
  );
}
