import { loadStatement } from "../../store/queries/ledgers";
import { useQuery } from "../../store/queries/useQuery";
import FromWhichDate from "../forms/FromWhichDate";
import { useFormPreview } from "../forms/useForm";
import { useRuleOutcome } from "./RulePlan";
import RulePreview from "./RulePreview";

/** When the edit starts, and what it does. */
export default function RuleOutcome({ form, job, today }) {
  const { rules, preview, effect } = useRuleOutcome();
  const isChanged = useFormPreview(form, (state) => state.isChanged);
  const { data: statement } = useQuery(loadStatement, job.id, today);
  return (
    <>
      <FromWhichDate preview={preview} term="rules" />
      {rules && preview.plan && statement !== undefined ? (
        <RulePreview
          rules={rules}
          effect={effect}
          statement={isChanged ? null : statement}
          job={job}
          today={today}
        />
      ) : null}
    </>
  );
}
