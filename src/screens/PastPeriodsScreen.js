import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import HourlyPay from "../components/periods/HourlyPay";
import PeriodStatus from "../components/periods/PeriodStatus";
import YearSummary from "../components/periods/YearSummary";
import { useAfterFrame } from "../components/ui/afterFrame";
import Inline from "../components/ui/Inline";
import ListRow from "../components/ui/ListRow";
import Page from "../components/ui/Page";
import Panel from "../components/ui/Panel";
import Pill from "../components/ui/Pill";
import Skeleton from "../components/ui/Skeleton";
import Stack from "../components/ui/Stack";
import Stepper from "../components/ui/Stepper";
import { space } from "../constants/tokens";
import { splitOf } from "../pay/planned";
import { statusOf } from "../pay/statements";
import { useAppStore, useJob, useToday } from "../store/appStore";
import { loadYear } from "../store/queries/periodLists";
import { useQuery } from "../store/queries/useQuery";
import { formatRange } from "../utils/dates";
import { formatMoney, formatMoneyChange } from "../utils/money";

function changeInWords({ statement, previous }, currency) {
  if (!previous) return "First period";
  const change = statement.grossEstimate - previous.grossEstimate;
  return change === 0 ? "Same as previous" : `${formatMoneyChange(change, currency)} vs. previous`;
}

function PeriodRow({ period, today, onOpen }) {
  const { statement } = period;
  const { currency } = statement.job;
  const { planned, hasPlans } = splitOf(statement, today);
  return (
    <Panel tight>
      <ListRow
        title={formatRange(statement)}
        detail={changeInWords(period, currency)}
        value={formatMoney(statement.grossEstimate, currency)}
        onPress={() => onOpen(statement.start)}
      >
        <Inline wrap>
          <PeriodStatus status={statusOf(statement, today)} />
          {hasPlans && (
            <Pill
              icon="calendar"
              tone="info"
              label={`${formatMoney(planned.grossEstimate, currency)} planned`}
            />
          )}
        </Inline>
      </ListRow>
    </Panel>
  );
}

/** A job's year: the one that holds the period around `date`, or else the latest. */
export default function PastPeriodsScreen({ navigation, route }) {
  const { jobId, date = null } = route.params;
  const job = useJob(jobId);
  const hasOtherJobs = useAppStore((state) => state.jobs.length > 1);
  const today = useToday(job.timezone);
  const insets = useSafeAreaInsets();
  const [chosenYear, setYear] = useState(null);
  const { data } = useQuery(loadYear, jobId, chosenYear, date, today);
  // The total and the chart fill the screen, so they go first.
  const isWhole = useAfterFrame(Boolean(data), false);
  const statements = data?.periods.map(({ statement }) => statement);
  const open = (start) => navigation.push("PeriodDetail", { jobId, date: start });
  const exportYear = data && {
    icon: "share-outline",
    label: "Export this year",
    onPress: () => navigation.push("Export", { jobId, year: data.year }),
  };

  const header = data && (
    <Stack gap={space.lg} style={styles.header}>
      <Stepper
        unit="year"
        title={String(data.year)}
        onEarlier={data.hasEarlier ? () => setYear(data.year - 1) : null}
        onLater={data.hasLater ? () => setYear(data.year + 1) : null}
      />
      <YearSummary year={data.year} statements={statements} today={today} />
      {isWhole && (
        <HourlyPay
          job={job}
          year={data.year}
          today={today}
          statements={statements}
          hasOtherJobs={hasOtherJobs}
        />
      )}
    </Stack>
  );

  return (
    <Page scrolls={false} tag={job.name} title="Past periods" action={exportYear}>
      {data ? (
        <FlatList
          data={isWhole ? [...data.periods].reverse() : []}
          keyExtractor={({ statement }) => statement.start}
          renderItem={({ item }) => <PeriodRow period={item} today={today} onOpen={open} />}
          initialNumToRender={4}
          windowSize={5}
          ListHeaderComponent={header}
          contentContainerStyle={[styles.content, { paddingBottom: space.xxl + insets.bottom }]}
        />
      ) : (
        <Stack style={styles.content}>
          <Skeleton hero />
        </Stack>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingHorizontal: space.edge, paddingTop: space.lg },
  header: { paddingBottom: space.sm },
});
