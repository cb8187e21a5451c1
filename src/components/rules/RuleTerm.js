import Field from "../forms/Field";
import FormField from "../forms/FormField";
import Toggle from "../forms/Toggle";
import { useFormState } from "../forms/useForm";
import { keyOf } from "./ruleForm";
import { applies } from "./ruleLayout";
import { TERM_LOOKS } from "./termLooks";

/** One term of the rule at `place` in the form, for as long as it suits the other choices. */
export default function RuleTerm({ form, place, type, currency, field }) {
  const name = keyOf(place, field);
  const { isShown, hasCycle } = useFormState(form, ({ values }) => ({
    isShown: applies(field, type, { pay: values[keyOf(place, "pay")], days: values[keyOf(place, "days")] }),
    hasCycle: field === "thresholdHours" && Boolean(values[keyOf(place, "cycleDays")]),
  }));
  const look = TERM_LOOKS[field](type, currency, hasCycle);
  // A switch is never half typed, so what it contradicts is told at once.
  const contradiction = useFormState(form, ({ errors }) => look.as === Toggle && errors[name]);
  if (!isShown) return null;
  const control = <FormField form={form} name={name} {...look} />;
  return look.as === Toggle ? <Field error={contradiction}>{control}</Field> : control;
}
