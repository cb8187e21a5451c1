import { usePlan } from "../../store/queries/usePlan";
import { sharedValue } from "../forms/sharedValue";
import { useFormState } from "../forms/useForm";

const [SharedPlan, useSharedPlan] = sharedValue();

export const useJobPlan = useSharedPlan;

/** Plans the job editor's change once, for every part that shows or saves it. */
export default function JobPlan({ form, children }) {
  const preview = usePlan(useFormState(form, ({ change }) => change));
  return <SharedPlan value={preview}>{children}</SharedPlan>;
}
