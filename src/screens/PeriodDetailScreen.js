import { Fragment } from "react";

import PeriodStubs from "../components/paystubs/PeriodStubs";
import GrossSplit from "../components/periods/GrossSplit";
import NoOvertimeNotice from "../components/periods/NoOvertimeNotice";
import PayBreakdown from "../components/periods/PayBreakdown";
import PeriodActions from "../components/periods/PeriodActions";
import PeriodShifts from "../components/periods/PeriodShifts";
import PeriodStatus from "../components/periods/PeriodStatus";
import PlannedSplit from "../components/periods/PlannedSplit";
import WeekByWeek from "../components/periods/WeekByWeek";
import HeroPanel from "../components/ui/HeroPanel";
import Inline from "../components/ui/Inline";
import Page from "../components/ui/Page";
import Stepper from "../components/ui/Stepper";
import Txt from "../components/ui/Txt";
import { statusOf } from "../pay/statements";
import { paidSeconds } from "../pay/totals";
import { useJob, useToday } from "../store/appStore";
import { loadStatement } from "../store/queries/ledgers";
import { useQuery } from "../store/queries/useQuery";
import { addDays } from "../utils/calendar";
import { formatRange } from "../utils/dates";
import { formatHours } from "../utils/hours";
import { plural } from "../utils/numbers";

/** The period of `jobId` around `date`. */
export default function PeriodDetailScreen({ navigation, route }) {
  const { jobId, date } = route.params;
  const job = useJob(jobId);
  const today = useToday(job.timezone);
  const { data: statement } = useQuery(loadStatement, jobId, date);
  const status = statement && statusOf(statement, today);
  const stepTo = (edge, days) => () => navigation.setParams({ date: addDays(edge, days) });
  const pastPeriods = {
    icon: "bar-chart-outline",
    label: "Past periods",
    onPress: () => navigation.navigate("PastPeriods", { jobId }),
  };

  return (
    <Page tag={job.name} title="Pay period" action={pastPeriods}>
      {statement && (
        <>
          <Stepper
            unit="period"
            title={formatRange(statement)}
            onEarlier={stepTo(statement.start, -1)}
            onLater={stepTo(statement.end, 1)}
          />
          <Fragment key={statement.start}>
            <HeroPanel testID="period total">
              <Inline spread wrap>
                <Txt variant="small" color="onDark">
                  {`${plural(statement.shifts.length, "shift")} · ${formatHours(paidSeconds(statement))}`}
                </Txt>
                <PeriodStatus status={status} />
              </Inline>
              <GrossSplit totals={statement} currency={job.currency} />
              <PlannedSplit statement={statement} today={today} />
            </HeroPanel>
            <NoOvertimeNotice statement={statement} />
            <PeriodStubs statement={statement} />
            <PayBreakdown statement={statement} />
            {statement.shifts.length > 0 && <WeekByWeek statement={statement} />}
            <PeriodShifts statement={statement} today={today} />
            <PeriodActions statement={statement} status={status} />
          </Fragment>
        </>
      )}
    </Page>
  );
}
