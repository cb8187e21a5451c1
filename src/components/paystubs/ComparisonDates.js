import { LONGEST_PERIOD_DAYS } from "../../pay/periods";
import { loadWorkedOn } from "../../store/queries/explanations";
import { useQuery } from "../../store/queries/useQuery";
import { daysBetween } from "../../utils/calendar";
import { describeWorkedOn } from "../../words/stubWords";
import OtherDates from "./OtherDates";

async function loadOnPrintedDates(jobId, { periodStart: start, periodEnd: end }) {
  return start && end && daysBetween(start, end) <= LONGEST_PERIOD_DAYS
    ? loadWorkedOn(jobId, start, end)
    : null;
}

/** For stubs whose dates are not their period's: both sets of dates, and the records of the stubs' own. */
export default function ComparisonDates({ statement, printed, onFixed }) {
  const { job } = statement;
  const { data: worked, isStale } = useQuery(loadOnPrintedDates, job.id, printed);
  return (
    <OtherDates job={job} printed={printed} period={statement} onFixed={onFixed}>
      {worked && !isStale ? describeWorkedOn(worked, job.currency) : ""}
    </OtherDates>
  );
}
