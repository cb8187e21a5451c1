import PeriodStubs from "../components/paystubs/PeriodStubs";
import NoOvertimeNotice from "../components/periods/NoOvertimeNotice";
import PayBreakdown from "../components/periods/PayBreakdown";
import PeriodActions from "../components/periods/PeriodActions";
import PeriodShifts from "../components/periods/PeriodShifts";
import PeriodTotal from "../components/periods/PeriodTotal";
import WeekByWeek from "../components/periods/WeekByWeek";
import Later from "../components/ui/Later";
import Page from "../components/ui/Page";
import Skeleton from "../components/ui/Skeleton";
import Stepper from "../components/ui/Stepper";
import { periodAt } from "../pay/periods";
import { statusOf } from "../pay/statements";
import { useJob, useToday } from "../store/appStore";
import { loadStatement } from "../store/queries/ledgers";
import { useQuery } from "../store/queries/useQuery";
import { addDays } from "../utils/calendar";
import { formatRange } from "../utils/dates";

function PeriodPanels({ statement, today }) {
  const status = statusOf(statement, today);
  return (
    <>
      <PeriodTotal statement={statement} status={status} today={today} />
      <NoOvertimeNotice statement={statement} />
      <PeriodStubs statement={statement} />
      <PayBreakdown statement={statement} />
      <Later>
        {statement.shifts.length > 0 && <WeekByWeek statement={statement} />}
        <PeriodShifts statement={statement} today={today} />
        <PeriodActions statement={statement} status={status} />
      </Later>
    </>
  );
}

/** The period of `jobId` around `date`. */
export default function PeriodDetailScreen({ navigation, route }) {
  const { jobId, date } = route.params;
  const job = useJob(jobId);
  const today = useToday(job.timezone);
  const { data: statement, isStale } = useQuery(loadStatement, jobId, date);
  // A quick second tap steps on from the period that is still being read.
  const stepPast = (edge, days) => () =>
    navigation.setParams({ date: addDays((isStale ? periodAt(job, [], date) : statement)[edge], days) });
  const pastPeriods = {
    icon: "bar-chart-outline",
    label: "Past periods",
    onPress: () => navigation.navigate("PastPeriods", { jobId, date }),
  };

  return (
    <Page tag={job.name} title="Pay period" action={pastPeriods}>
      {statement ? (
        <>
          <Stepper
            unit="period"
            title={formatRange(statement)}
            onEarlier={stepPast("start", -1)}
            onLater={stepPast("end", 1)}
          />
          <PeriodPanels key={statement.start} statement={statement} today={today} />
        </>
      ) : (
        <Skeleton hero rows={5} />
      )}
    </Page>
  );
}
