import Field from "./Field";
import FormField from "./FormField";
import { useField } from "./useForm";
import WhenField from "./WhenField";
import Columns from "../ui/Columns";
import RepeatedTimeChoice from "./RepeatedTimeChoice";

/** The date and time that `readMoment` reads from a form, with its error beneath. */
export default function MomentFields({ form, name, label }) {
  const { value, error, onChange } = useField(form, `${name}Pick`, name);
  return (
    <Field error={error}>
      <Columns>
        <FormField form={form} name={`${name}Date`} as={WhenField} label={`${label} date`} />
        <FormField form={form} name={`${name}Time`} as={WhenField} mode="time" label={`${label} time`} />
      </Columns>
      <RepeatedTimeChoice form={form} name={name} label={name} value={value} onChange={onChange} />
    </Field>
  );
}
