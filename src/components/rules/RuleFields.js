import { useFormState } from "../forms/useForm";
import Fold from "../ui/Fold";
import Panel from "../ui/Panel";
import RuleControl from "./RuleControl";
import { keyOf } from "./ruleForm";
import { controlOf, layoutOf } from "./ruleLayout";
import RuleReadBack from "./RuleReadBack";

/** The form of the rule at `place`, laid out for the `rule` that it opened on. */
export default function RuleFields({ form, place, rule, title, canEnd, terms, today }) {
  const { type } = rule;
  const { inView, folded } = layoutOf(rule, canEnd);
  const prefix = keyOf(place, "");
  const hasFoldedError = useFormState(form, ({ shown }) =>
    Object.keys(shown).some(
      (key) => key.startsWith(prefix) && folded.includes(controlOf(key.slice(prefix.length), type)),
    ),
  );
  const control = (name) => (
    <RuleControl
      key={name}
      control={name}
      form={form}
      place={place}
      type={type}
      currency={terms.job.currency}
      today={today}
    />
  );

  return (
    <Panel title={title} style={{ paddingBottom: 0 }}>
      {inView.map(control)}
      <RuleReadBack place={place} terms={terms} today={today} />
      <Fold divided title="More options" hasError={hasFoldedError}>
        {folded.map(control)}
      </Fold>
    </Panel>
  );
}
