import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useToday } from "../../store/appStore";
import { formatRange } from "../../utils/dates";
import { formatMoney } from "../../utils/money";
import { periodRowDetails } from "../../words/homeWords";
import Dot from "../ui/Dot";
import Inline from "../ui/Inline";
import ListRow from "../ui/ListRow";
import Txt from "../ui/Txt";

/** A period's dates, job and gross, over its shifts. */
export default function PeriodHeading({ statement }) {
  const navigation = useNavigation();
  const { job } = statement;
  const today = useToday(job.timezone);
  const [summary, split] = periodRowDetails(statement, today);
  return (
    <ListRow
      testID="period row"
      title={formatRange(statement)}
      value={formatMoney(statement.grossEstimate, job.currency)}
      onPress={() => navigation.navigate("PeriodDetail", { jobId: job.id, date: statement.start })}
    >
      <Inline gap={6}>
        <Dot color={job.color} />
        <Txt variant="small" style={styles.summary}>
          {summary}
        </Txt>
      </Inline>
      {split ? <Txt variant="small">{split}</Txt> : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
