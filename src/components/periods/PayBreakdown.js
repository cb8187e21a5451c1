import { View } from "react-native";

import { space } from "../../constants/tokens";
import { TIME_APART } from "../../pay/totals";
import { formatExactHours, isWholeHundredths } from "../../utils/hours";
import { formatMoney } from "../../utils/money";
import { MINUTES_REMARK, needsMinutes } from "../../words/lineWords";
import FigureLine from "../ui/FigureLine";
import Fold from "../ui/Fold";
import { GROUPS, TIME_APART_ICONS } from "../ui/groupLooks";
import Panel from "../ui/Panel";
import { themedStyles } from "../ui/themedStyles";
import Txt from "../ui/Txt";
import { linesOfGroup, timeByEntry } from "./groupLines";
import PayLine from "./PayLine";

const APART_REMARKS = {
  standby:
    "This is not time worked, and is left out of the hours compared with a paystub. Any pay for it is under Differentials.",
  banked:
    "These are hours worked, not time off earned. They add nothing to the gross, and are left out of the hours compared with a paystub.",
};

// A component of its own, so that a group's sums are worked out only once it is opened.
function GroupLines({ group, statement }) {
  const lines = linesOfGroup(group, statement);
  const showsMinutes = statement.lines.some((line) => line.group === group && needsMinutes(line));
  return (
    <>
      {lines.map((line, index) => (
        <PayLine key={index} {...line} />
      ))}
      {lines.length === 0 && <Txt variant="small">None in this period.</Txt>}
      {showsMinutes && <Txt variant="small">{MINUTES_REMARK}</Txt>}
    </>
  );
}

function TimeApart({ kind: { key, label, seconds }, statement }) {
  return (
    <Fold
      testID={`group ${key}`}
      divided
      gap={space.sm}
      icon={TIME_APART_ICONS[key]}
      tone="neutral"
      title={label}
      value={formatExactHours(statement[seconds])}
    >
      {timeByEntry(seconds, statement).map(({ key: id, ...part }) => (
        <FigureLine key={id} {...part} />
      ))}
      <Txt variant="small">{APART_REMARKS[key]}</Txt>
      {!isWholeHundredths(statement[seconds]) && <Txt variant="small">{MINUTES_REMARK}</Txt>}
    </Fold>
  );
}

/** A period's pay groups, each of which opens into its lines, and then the time that is kept apart. */
export default function PayBreakdown({ statement }) {
  const styles = useStyles();
  const money = (minor) => formatMoney(minor, statement.job.currency);
  const groups = GROUPS.filter(({ key }) => key !== "leave" || statement.leaveSeconds > 0);
  return (
    <Panel title="Breakdown" tight>
      {groups.map(({ key, label, icon, tone, pay, seconds }) => (
        <Fold
          key={key}
          testID={`group ${key}`}
          divided
          gap={space.sm}
          icon={icon}
          tone={tone}
          title={label}
          detail={seconds && formatExactHours(statement[seconds])}
          value={money(statement[pay])}
        >
          <GroupLines group={key} statement={statement} />
        </Fold>
      ))}
      <View style={styles.total}>
        <FigureLine strong label="Estimated gross" value={money(statement.grossEstimate)} />
      </View>
      {TIME_APART.filter(({ seconds }) => statement[seconds] > 0).map((kind) => (
        <TimeApart key={kind.key} kind={kind} statement={statement} />
      ))}
    </Panel>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  total: { paddingVertical: space.md, borderTopWidth: 1, borderTopColor: palette.border },
}));
