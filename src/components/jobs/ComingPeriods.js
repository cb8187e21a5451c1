import { corner, space } from "../../constants/tokens";
import { sinceOf } from "../../pay/history";
import { LONGEST_PERIOD_DAYS, periodsBetween } from "../../pay/periods";
import { rowsAfter, rowsIn } from "../../pay/plan/writes";
import { loadSavedPeriods } from "../../store/queries/ledgers";
import { useQuery } from "../../store/queries/useQuery";
import { addDays } from "../../utils/calendar";
import { formatDay } from "../../utils/dates";
import { useFormState } from "../forms/useForm";
import Stack from "../ui/Stack";
import { themedStyles } from "../ui/themedStyles";
import Txt from "../ui/Txt";
import { useJobPlan } from "./JobPlan";

const USUAL_COUNT = 3;
const MOST_SHOWN = 6;

/** Three periods from today's, or a few more if that reaches the first of a new schedule. */
function comingPeriods(job, saved, today, until) {
  const periods = periodsBetween(job, saved, today, until).slice(0, MOST_SHOWN);
  const since = sinceOf(job, "pastSchedules");
  return periods.slice(0, Math.max(USUAL_COUNT, periods.findIndex(({ start }) => start === since) + 1));
}

/** The periods that the job will really have once the form is saved. */
export default function ComingPeriods({ form, isNew, today }) {
  const styles = useStyles();
  const job = useFormState(form, (state) => {
    const { id, payFrequency, anchorDate, pastSchedules } = isNew ? state.record : state.job;
    return state.errors.anchorDate ? null : { id, payFrequency, anchorDate, pastSchedules };
  });
  const writes = useJobPlan().plan?.writes ?? {};
  const until = addDays(today, USUAL_COUNT * LONGEST_PERIOD_DAYS);
  const { data: saved = [] } = useQuery(loadSavedPeriods, job?.id ?? null, today, until);
  if (!job) return null;

  const periods = comingPeriods(
    rowsIn(writes.put, "jobs")[0] ?? job,
    rowsAfter(saved, writes, "periods"),
    today,
    until,
  );
  return (
    <Stack testID="coming periods" gap={space.xs} style={styles.coming}>
      <Txt variant="label" color="blue">
        This period and the next
      </Txt>
      {periods.map(({ start, end }) => (
        <Txt key={start} figures>
          {start === end ? formatDay(start) : `${formatDay(start)} – ${formatDay(end)}`}
        </Txt>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  coming: { padding: space.md, borderRadius: corner.field, backgroundColor: palette.tint },
}));
