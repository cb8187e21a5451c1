import { useShallow } from "zustand/react/shallow";

import { useAppStore } from "../../store/appStore";
import { homeDates, loadHomeFigures } from "../../store/queries/homeFigures";
import { useQuery } from "../../store/queries/useQuery";

/** A job's figures for Home. Null while they load. */
export function useHomeFigures(job) {
  const [date, today] = useAppStore(useShallow((state) => homeDates(state, job)));
  const { data } = useQuery(loadHomeFigures, job.id, date, today);
  return data?.statement.job.id === job.id ? { ...data, today } : null;
}
