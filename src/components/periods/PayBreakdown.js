import { View } from "react-native";

import { space } from "../../constants/tokens";
import { MINUTES_REMARK, needsMinutes } from "../../words/lineWords";
import { formatHours } from "../../utils/hours";
import { formatMoney } from "../../utils/money";
import Fold from "../ui/Fold";
import Panel from "../ui/Panel";
import Txt from "../ui/Txt";
import FigureLine from "./FigureLine";
import { linesOfGroup } from "./groupLines";
import { GROUPS } from "./groupLooks";
import PayLine from "./PayLine";
import { themedStyles } from "../ui/theme";

/** A period's pay groups, each of which opens into its lines. */
export default function PayBreakdown({ statement }) {
  const styles = useStyles();
  const money = (minor) => formatMoney(minor, statement.job.currency);
  const groups = GROUPS.filter(({ key }) => key !== "leave" || statement.leaveSeconds > 0);
  return (
    <Panel title="Breakdown" tight>
      {groups.map(({ key, label, icon, tone, pay, seconds }) => {
        const lines = linesOfGroup(key, statement);
        const showsMinutes = statement.lines.some((line) => line.group === key && needsMinutes(line));
        return (
          <Fold
            key={key}
            testID={`group ${key}`}
            divided
            gap={space.sm}
            icon={icon}
            tone={tone}
            title={label}
            detail={seconds && formatHours(statement[seconds])}
            value={money(statement[pay])}
          >
            {lines.map((line, index) => (
              <PayLine key={index} {...line} />
            ))}
            {lines.length === 0 && <Txt variant="small">None in this period.</Txt>}
            {showsMinutes && <Txt variant="small">{MINUTES_REMARK}</Txt>}
          </Fold>
        );
      })}
      <View style={styles.total}>
        <FigureLine strong label="Estimated gross" value={money(statement.grossEstimate)} />
      </View>
    </Panel>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  total: { paddingVertical: space.md, borderTopWidth: 1, borderTopColor: palette.border },
}));
