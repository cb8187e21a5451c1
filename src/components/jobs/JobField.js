import TextField from "../forms/TextField";
import { useFormState } from "../forms/useForm";
import { editsFor } from "./jobForm";

export const editJobForm = (form, changes) => form.update(editsFor(form.getState(), changes));

/** Binds a control to one field of the job editor. */
export default function JobField({ form, name, as, ...props }) {
  const Control = as ?? TextField;
  const value = useFormState(form, ({ typed }) => typed[name]);
  const error = useFormState(form, ({ shown }) => shown[name]);
  return (
    <Control
      value={value}
      error={error}
      onChange={(next) => editJobForm(form, { [name]: next })}
      {...props}
    />
  );
}
