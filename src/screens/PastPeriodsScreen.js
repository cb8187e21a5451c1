import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import PeriodStatus from "../components/periods/PeriodStatus";
import YearSummary from "../components/periods/YearSummary";
import Inline from "../components/ui/Inline";
import ListRow from "../components/ui/ListRow";
import Page from "../components/ui/Page";
import Panel from "../components/ui/Panel";
import Stack from "../components/ui/Stack";
import Stepper from "../components/ui/Stepper";
import { space } from "../constants/tokens";
import { statusOf } from "../pay/statements";
import { useJob, useToday } from "../store/appStore";
import { loadYear } from "../store/queries/periodLists";
import { useQuery } from "../store/queries/useQuery";
import { formatRange } from "../utils/dates";
import { formatMoney, formatMoneyChange } from "../utils/money";

function changeInWords({ statement, previous }, currency) {
  if (!previous) return "First period";
  const change = statement.grossEstimate - previous.grossEstimate;
  return change === 0 ? "Same as previous" : `${formatMoneyChange(change, currency)} vs. previous`;
}

export default function PastPeriodsScreen({ navigation, route }) {
  const { jobId } = route.params;
  const { name, currency, timezone } = useJob(jobId);
  const today = useToday(timezone);
  const insets = useSafeAreaInsets();
  const [chosenYear, setYear] = useState(null);
  const { data } = useQuery(loadYear, jobId, chosenYear);

  const renderPeriod = ({ item }) => (
    <Panel tight>
      <ListRow
        title={formatRange(item.statement)}
        detail={changeInWords(item, currency)}
        value={formatMoney(item.statement.grossEstimate, currency)}
        onPress={() => navigation.push("PeriodDetail", { jobId, date: item.statement.start })}
      >
        <Inline>
          <PeriodStatus status={statusOf(item.statement, today)} />
        </Inline>
      </ListRow>
    </Panel>
  );

  const header = data && (
    <Stack gap={space.lg} style={styles.header}>
      <Stepper
        unit="year"
        title={String(data.year)}
        onEarlier={data.hasEarlier ? () => setYear(data.year - 1) : null}
        onLater={data.hasLater ? () => setYear(data.year + 1) : null}
      />
      <YearSummary
        year={data.year}
        currency={currency}
        statements={data.periods.map(({ statement }) => statement)}
      />
    </Stack>
  );

  return (
    <Page scrolls={false} tag={name} title="Past periods">
      {data && (
        <FlatList
          data={[...data.periods].reverse()}
          keyExtractor={({ statement }) => statement.start}
          renderItem={renderPeriod}
          initialNumToRender={4}
          windowSize={5}
          ListHeaderComponent={header}
          contentContainerStyle={[styles.content, { paddingBottom: space.xxl + insets.bottom }]}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingHorizontal: space.edge, paddingTop: space.lg },
  header: { paddingBottom: space.sm },
});
