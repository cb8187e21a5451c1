import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { FlatList, View } from "react-native";

import { corner, space } from "../../constants/tokens";
import { paidSeconds } from "../../pay/totals";
import { formatRange } from "../../utils/dates";
import { formatHours } from "../../utils/hours";
import { formatMoney } from "../../utils/money";
import BonusRow from "../ui/BonusRow";
import Dot from "../ui/Dot";
import Inline from "../ui/Inline";
import ListRow from "../ui/ListRow";
import Txt from "../ui/Txt";
import SwipeShiftRow from "./SwipeShiftRow";
import { usePeriodPages } from "./usePeriodPages";
import { themedStyles } from "../ui/theme";

function rowsOf(statement) {
  const rows = [
    { key: `${statement.job.id} ${statement.start}`, statement },
    ...statement.shifts.map((totals) => ({ key: totals.shift.id, statement, totals })).reverse(),
    ...statement.bonuses.map((bonus) => ({ key: bonus.id, statement, bonus })),
  ];
  rows.at(-1).isLast = true;
  return rows;
}

const Row = memo(function Row({ statement, totals, bonus, isLast }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { job } = statement;
  if (totals || bonus) {
    return (
      <View style={[styles.slice, bonus && styles.padded, isLast && styles.last]}>
        {totals ? (
          <SwipeShiftRow totals={totals} job={job} />
        ) : (
          <BonusRow bonus={bonus} currency={job.currency} />
        )}
      </View>
    );
  }
  return (
    <View style={[styles.slice, styles.padded, styles.first]}>
      <ListRow
        testID="period row"
        title={formatRange(statement)}
        value={formatMoney(statement.grossEstimate, job.currency)}
        onPress={() => navigation.navigate("PeriodDetail", { jobId: job.id, date: statement.start })}
      >
        <Inline gap={6}>
          <Dot color={job.color} />
          <Txt
            variant="small"
            style={styles.jobName}
          >{`${job.name} · ${formatHours(paidSeconds(statement))}`}</Txt>
        </Inline>
      </ListRow>
    </View>
  );
});

const renderRow = ({ item: { key, ...row } }) => <Row {...row} />;

/** Shifts under their pay periods, newest first. Each card is cut into rows, so only those near the screen are drawn. */
export default function ShiftList({ jobIds, whenEmpty }) {
  const styles = useStyles();
  const { statements, loadMore } = usePeriodPages(jobIds);
  if (!statements) return null;
  return (
    <FlatList
      data={statements.flatMap(rowsOf)}
      renderItem={renderRow}
      ListEmptyComponent={whenEmpty}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      initialNumToRender={10}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themedStyles(({ palette }) => ({
  content: { paddingHorizontal: space.edge, paddingVertical: space.lg },
  slice: {
    overflow: "hidden",
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  padded: { paddingHorizontal: space.lg },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
    backgroundColor: palette.tint,
  },
  last: {
    marginBottom: space.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: corner.card,
    borderBottomRightRadius: corner.card,
  },
  jobName: { flex: 1 },
}));
