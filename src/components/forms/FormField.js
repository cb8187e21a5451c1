import TextField from "./TextField";
import { useField } from "./useForm";

/** Binds a control to one value of a form, so that typing in it redraws it alone. */
export default function FormField({ form, name, errorName, as, ...props }) {
  const Control = as ?? TextField;
  return <Control {...useField(form, name, errorName)} {...props} />;
}
