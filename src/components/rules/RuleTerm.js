import FormField from "../forms/FormField";
import { useFormState } from "../forms/useForm";
import { keyOf } from "./ruleForm";
import { applies } from "./ruleLayout";
import { TERM_LOOKS } from "./termLooks";

/** One term of the rule at `place` in the form, for as long as it suits the other choices. */
export default function RuleTerm({ form, place, type, currency, field }) {
  const isShown = useFormState(form, ({ values }) =>
    applies(field, type, { pay: values[keyOf(place, "pay")], days: values[keyOf(place, "days")] }),
  );
  return isShown ? (
    <FormField form={form} name={keyOf(place, field)} {...TERM_LOOKS[field](type, currency)} />
  ) : null;
}
