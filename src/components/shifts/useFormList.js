import { useFormState } from "../forms/useForm";

/** A form's value that is a list of small rows. A row's errors are named "list.index.field". */
export function useFormList(form, name) {
  const rows = useFormState(form, ({ values }) => values[name]);
  const errors = useFormState(form, ({ shown }) =>
    Object.fromEntries(Object.entries(shown).filter(([field]) => field.startsWith(name))),
  );
  const set = (next) => form.update({ [name]: next });
  const field = (index, key) => ({
    value: rows[index][key],
    error: errors[`${name}.${index}.${key}`],
    onChange: (value) => set(rows.map((row, at) => (at === index ? { ...row, [key]: value } : row))),
  });
  return {
    rows,
    field,
    error: errors[name],
    add: (row) => set([...rows, row]),
    remove: (index) => set(rows.filter((_, at) => at !== index)),
  };
}
