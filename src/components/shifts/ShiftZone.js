import { useEffect } from "react";

import { loadZoneOfDate } from "../../store/queries/shiftToEdit";
import { useQuery } from "../../store/queries/useQuery";
import { dateError } from "../forms/momentValues";
import { useFormState } from "../forms/useForm";

const loadZone = (jobId, date) => date && loadZoneOfDate(jobId, date);

/** Keeps the form's times in the zone of the shift's period, which a closed period has saved. */
export default function ShiftZone({ form }) {
  const jobId = useFormState(form, ({ values }) => values.jobId);
  const date = useFormState(form, ({ record }) => (dateError(record.periodDate) ? null : record.periodDate));
  const { data: timezone, isStale } = useQuery(loadZone, jobId, date);
  useEffect(() => {
    if (timezone && !isStale && timezone !== form.getState().values.timezone) form.update({ timezone });
  }, [form, timezone, isStale]);
  return null;
}
