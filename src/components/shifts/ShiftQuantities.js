import { sameTag } from "../../pay/rules/ruleTypes";
import TextField from "../forms/TextField";
import { useFormState } from "../forms/useForm";

/** A field for each of the `units` that the job pays by, and for any other that the shift has. */
export default function ShiftQuantities({ form, units }) {
  const texts = useFormState(form, ({ values }) => values.quantities);
  const errors = useFormState(form, ({ values, shown }) =>
    Object.keys(values.quantities).map((unit) => shown[`quantities.${unit}`]),
  );
  const own = Object.keys(texts);
  const all = [...own, ...units.filter((unit) => !own.some((it) => sameTag(it, unit)))].sort();
  return all.map((unit) => (
    <TextField
      key={unit}
      label={`Quantity (${unit})`}
      inputMode="decimal"
      placeholder="0"
      value={own.includes(unit) ? texts[unit] : ""}
      error={errors[own.indexOf(unit)]}
      onChange={(text) => form.update({ quantities: { ...texts, [unit]: text } })}
    />
  ));
}
