import { space } from "../../constants/tokens";
import { hourlyPayOf } from "../../pay/hourlyPay";
import { loadOtherJobsPay } from "../../store/queries/reports";
import { useQuery } from "../../store/queries/useQuery";
import { weekdayName } from "../../utils/dates";
import { formatHours } from "../../utils/hours";
import { formatRate } from "../../utils/money";
import Fold from "../ui/Fold";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import Txt from "../ui/Txt";

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

function AverageRow({ title, pay: { seconds, withTips, withoutTips }, currency }) {
  const tips = withTips === withoutTips ? "" : `${formatRate(withoutTips, currency)} without tips · `;
  return (
    <ListRow title={title} value={formatRate(withTips, currency)} detail={`${tips}${formatHours(seconds)}`} />
  );
}

// A component of its own, so that the other jobs' years are read only once it is opened.
function OtherJobs({ jobId, year, today }) {
  const { data: others, isStale } = useQuery(loadOtherJobsPay, jobId, year, today);
  if (!others || isStale) return <Txt variant="small">Adding up…</Txt>;
  if (others.length === 0) return <Txt variant="small">{`No other job has hours in ${year}.`}</Txt>;
  return others.map(({ job, pay }) => (
    <AverageRow key={job.id} title={job.name} pay={pay} currency={job.currency} />
  ));
}

/** What an hour of work paid over a job's year, by weekday, and beside its `hasOtherJobs`. */
export default function HourlyPay({ job, year, today, statements, hasOtherJobs }) {
  const { overall, byWeekday } = hourlyPayOf(statements);
  if (!overall) return null;
  return (
    <Panel title="What an hour paid" tight testID="hourly pay">
      <AverageRow title={job.name} pay={overall} currency={job.currency} />
      <Fold divided gap={0} title="By weekday">
        {MONDAY_FIRST.filter((weekday) => byWeekday[weekday]).map((weekday) => (
          <AverageRow
            key={weekday}
            title={weekdayName(weekday)}
            pay={byWeekday[weekday]}
            currency={job.currency}
          />
        ))}
      </Fold>
      {hasOtherJobs && (
        <Fold divided gap={0} title="Other jobs">
          <OtherJobs jobId={job.id} year={year} today={today} />
        </Fold>
      )}
      <Txt variant="small" style={{ paddingBottom: space.md }}>
        All that worked shifts paid, divided by their paid hours. Plans, leave, time on call and bonuses tied
        to no shift are left out.
      </Txt>
    </Panel>
  );
}
