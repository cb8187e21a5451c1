import { loadStatement } from "../../store/queries/ledgers";
import { useQuery } from "../../store/queries/useQuery";
import FromWhichDate from "../forms/FromWhichDate";
import { useRuleOutcome } from "./RulePlan";
import RulePreview from "./RulePreview";

/** When the edit starts, and what it does. */
export default function RuleOutcome({ job, today }) {
  const { rules, isChanged, preview, effect } = useRuleOutcome();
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
