import { isStillAhead } from "../../pay/planned";
import { useAppStore } from "../../store/appStore";
import FormField from "../forms/FormField";
import Toggle from "../forms/Toggle";
import { useFormState } from "../forms/useForm";

/** For a plan whose time has come: whether saving it records it as worked. */
export default function WorkedToggle({ form }) {
  const now = useAppStore((state) => state.now);
  const isAhead = useFormState(form, ({ record }) => isStillAhead(record, now));
  const isLeave = useFormState(form, ({ values }) => values.kind === "leave");
  if (isAhead) return null;
  return (
    <FormField
      form={form}
      name="isWorked"
      as={Toggle}
      label={isLeave ? "I took this leave" : "I worked this"}
      hint="Left off, it stays a plan."
    />
  );
}
