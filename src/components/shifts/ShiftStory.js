import { View } from "react-native";

import { space } from "../../constants/tokens";
import { explainShift } from "../../words/shiftWords";
import { formatTime } from "../../utils/dates";
import { formatHours } from "../../utils/hours";
import { formatMoney } from "../../utils/money";
import FigureLine from "../periods/FigureLine";
import { groupsWithPay } from "../periods/groupLooks";
import Dot from "../ui/Dot";
import Icon from "../ui/Icon";
import Inline from "../ui/Inline";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";
import TimeStrip from "./TimeStrip";
import { themedStyles } from "../ui/theme";

const COLORS = { regular: "regular", overtime: "overtime", break: "outline" };

/** How one shift was paid: a strip of its time, the same in words, and its pay by group. */
export default function ShiftStory({ totals, job }) {
  const styles = useStyles();
  const { stretches, differentials, notes } = explainShift(totals, job);
  const { start, end } = totals.detail;
  const color = "differential";
  const remarks = [
    ...stretches.map(({ group, words }) => ({ words, color: COLORS[group] })),
    ...differentials.map(({ words }) => ({ words, color })),
    ...notes.map((words) => ({ words })),
  ];

  return (
    <Stack testID="shift story" gap={space.md}>
      {stretches.length > 0 && (
        <Stack aria-hidden gap={3}>
          <TimeStrip
            start={start}
            end={end}
            runs={stretches.map((run) => ({ ...run, color: COLORS[run.group] }))}
          />
          {differentials.map(({ runs }, index) => (
            <TimeStrip
              key={index}
              start={start}
              end={end}
              height={6}
              runs={runs.map((run) => ({ ...run, color }))}
            />
          ))}
          <Inline spread>
            <Txt variant="caption">{formatTime(start, job.timezone)}</Txt>
            <Txt variant="caption">{formatTime(end, job.timezone)}</Txt>
          </Inline>
        </Stack>
      )}
      <Stack gap={space.xs}>
        {remarks.map((remark, index) => (
          <Inline key={index} style={styles.remark}>
            <View style={styles.marker}>
              {remark.color ? (
                <Dot color={remark.color} />
              ) : (
                <Icon name="information-circle-outline" size={14} />
              )}
            </View>
            <Txt variant="small" color={remark.color && "text"} style={styles.words}>
              {remark.words}
            </Txt>
          </Inline>
        ))}
      </Stack>
      <Stack gap={space.xs} style={styles.pay}>
        {groupsWithPay(totals).map(({ key, label, pay, seconds, tone }) => (
          <FigureLine
            key={key}
            dot={tone}
            label={seconds ? `${label} · ${formatHours(totals[seconds])}` : label}
            value={formatMoney(totals[pay], job.currency)}
          />
        ))}
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  remark: { alignItems: "flex-start" },
  marker: { width: 14, height: 19, alignItems: "center", justifyContent: "center" },
  words: { flex: 1 },
  pay: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: palette.field },
}));
