import { useAppStore, useToday } from "../../store/appStore";
import { loadHomeFigures } from "../../store/queries/homeFigures";
import { useQuery } from "../../store/queries/useQuery";

/** A job's figures for Home: its current period, or the one that its running shift began in. Null while they load. */
export function useHomeFigures(job) {
  const today = useToday(job.timezone);
  const clockDate = useAppStore(({ clock }) =>
    clock?.stoppedAt === null && clock.shift.jobId === job.id ? clock.shift.periodDate : null,
  );
  const { data } = useQuery(loadHomeFigures, job.id, clockDate ?? today, today);
  return data?.statement.job.id === job.id ? { ...data, today } : null;
}
