import { rateForRule } from "../../pay/engine/terms";
import { ruleDoubts } from "../../pay/ruleDoubts";
import { ruleSentence } from "../../words/ruleSentence";
import Notice from "../ui/Notice";
import { useRuleOutcome } from "./RulePlan";
import RuleWarnings from "./RuleWarnings";

/** Once the rule at `place` is valid: its sentence, and any warnings. */
export default function RuleReadBack({ place, terms: { job, rules }, today }) {
  const edited = useRuleOutcome(({ validRules }) => validRules);
  const firstDay = useRuleOutcome(({ preview }) => preview.dates?.rules?.from);
  if (!edited[place]) return null;

  const isDated = firstDay !== undefined;
  const rule = isDated ? { ...edited[place], from: firstDay || null } : edited[place];
  // With no first day to ask for, no shift so far depends on the edit, so ended rules can't clash with it.
  const others = rules.filter(({ to }) => isDated || !to || to >= today || rule.to < today);
  const rate = rateForRule(job, rule, today);
  const doubts = rule.enabled ? ruleDoubts(rule, [...others, ...edited.filter(Boolean)], job, rate) : [];
  return (
    <>
      <Notice tone="success">{ruleSentence(rule, job, rate)}</Notice>
      <RuleWarnings doubts={doubts} />
    </>
  );
}
