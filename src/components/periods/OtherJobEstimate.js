import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { space } from "../../constants/tokens";
import { formatRange } from "../../utils/dates";
import { formatMoney } from "../../utils/money";
import { paydayAmount, paydayTitle, splitText } from "../../words/homeWords";
import Dot from "../ui/Dot";
import Icon from "../ui/Icon";
import Inline from "../ui/Inline";
import Panel from "../ui/Panel";
import Tappable from "../ui/Tappable";
import Txt from "../ui/Txt";
import { useHomeFigures } from "./useHomeFigures";

/** Home's line for a job that is not the one in use. */
export default function OtherJobEstimate({ job }) {
  const navigation = useNavigation();
  const figures = useHomeFigures(job);
  if (!figures) return null;
  const { statement, payday, today } = figures;
  const details = [
    [formatRange(statement), splitText(statement, today)].filter(Boolean).join(" · "),
    payday && `${paydayTitle(payday, today)}: ${paydayAmount(payday, today)}`,
  ];
  return (
    <Panel tight testID={`estimate of ${job.name}`}>
      <Tappable
        style={styles.row}
        onPress={() => navigation.navigate("PeriodDetail", { jobId: job.id, date: statement.start })}
      >
        <Inline>
          <Dot color={job.color} />
          <Txt variant="strong" style={styles.name}>
            {job.name}
          </Txt>
          <Txt testID="gross" variant="heading" figures>
            {formatMoney(statement.grossEstimate, job.currency)}
          </Txt>
          <Icon name="chevron-forward" size={16} />
        </Inline>
        <Txt variant="small">{details.filter(Boolean).join("\n")}</Txt>
      </Tappable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "center", paddingVertical: space.xs },
  name: { flex: 1 },
});
