import { createContext, useContext } from "react";

import { usePlan } from "../../store/queries/usePlan";
import { useFormPreview } from "../forms/useForm";

const JobPlanContext = createContext(null);

export const useJobPlan = () => useContext(JobPlanContext);

/** Plans the job editor's change once, for every part that shows or saves it. */
export default function JobPlan({ form, children }) {
  const preview = usePlan(useFormPreview(form, ({ change }) => change));
  return <JobPlanContext value={preview}>{children}</JobPlanContext>;
}
