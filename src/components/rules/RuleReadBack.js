import { rateForRule } from "../../pay/engine/terms";
import { ruleDoubts } from "../../pay/ruleDoubts";
import { ruleSentence } from "../../words/ruleSentence";
import { useFormPreview } from "../forms/useForm";
import Notice from "../ui/Notice";
import RuleWarnings from "./RuleWarnings";

/** Once the rule at `place` is valid: its sentence, and any warnings. */
export default function RuleReadBack({ form, place, terms: { job, rules }, today }) {
  const edited = useFormPreview(form, ({ validRules }) => validRules);
  const rule = edited[place];
  if (!rule) return null;
  const rate = rateForRule(job, rule, today);
  const doubts = rule.enabled ? ruleDoubts(rule, [...rules, ...edited.filter(Boolean)], job, rate) : [];
  return (
    <>
      <Notice tone="success">{ruleSentence(rule, job, rate)}</Notice>
      <RuleWarnings doubts={doubts} />
    </>
  );
}
