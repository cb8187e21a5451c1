import { additionTo, statementAfter } from "../../pay/shifts/preview";
import { usePlan } from "../../store/queries/usePlan";
import { periodSentence } from "../../words/previewWords";
import PlanEffects from "../forms/PlanEffects";
import { useFormState } from "../forms/useForm";
import Notice from "../ui/Notice";

/** The period that the form's bonus goes to, and any that it leaves. */
export default function BonusEffect({ form }) {
  const typed = useFormState(form, ({ isValid, record }) => (isValid ? { ...record, note: "" } : null));
  const { plan } = usePlan(typed && { kind: "records", put: { bonuses: [typed] } });
  const bonus = typed && plan?.ledgers.flatMap(({ bonuses }) => bonuses).find(({ id }) => id === typed.id);
  if (!bonus) return null;
  const { added, elsewhere } = additionTo(plan, bonus.jobId, bonus.date);
  return (
    <>
      <Notice>{periodSentence({ added, statement: statementAfter(plan, bonus.jobId, bonus.date) })}</Notice>
      {elsewhere.length > 0 && <PlanEffects effects={elsewhere} />}
    </>
  );
}
