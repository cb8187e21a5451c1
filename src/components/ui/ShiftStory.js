import { View } from "react-native";

import { space } from "../../constants/tokens";
import { TIME_APART } from "../../pay/totals";
import { formatExactHours } from "../../utils/hours";
import { formatMoney } from "../../utils/money";
import { explainShift, timeWriter } from "../../words/shiftWords";
import Dot from "./Dot";
import FigureLine from "./FigureLine";
import { groupsWithPay } from "./groupLooks";
import Icon from "./Icon";
import Inline from "./Inline";
import Stack from "./Stack";
import { themedStyles } from "./themedStyles";
import TimeStrip from "./TimeStrip";
import Txt from "./Txt";

const COLORS = { break: "outline", banked: "neutral", standby: "differential" };

const colorOf = (group) => COLORS[group] ?? group;

/** The stretches along one strip, over a lane for each addition. A top-up runs on past the end. */
function Strips({ stretches, differentials, detail, timezone }) {
  const lanes = differentials.filter(({ runs }) => runs.length > 0);
  const { start } = detail;
  const end = Math.max(detail.end, ...lanes.map(({ runs }) => runs.at(-1).until));
  const time = timeWriter(detail, timezone);
  const topUp = detail.topUp ? ` + ${formatExactHours(detail.topUp.seconds)}` : "";
  return (
    <Stack aria-hidden gap={3}>
      <TimeStrip
        start={start}
        end={end}
        runs={stretches.map((run) => ({ ...run, color: colorOf(run.group) }))}
      />
      {lanes.map(({ runs, group }, index) => (
        <TimeStrip
          key={index}
          start={start}
          end={end}
          height={6}
          runs={runs.map((run) => ({ ...run, color: group }))}
        />
      ))}
      <Inline spread>
        <Txt variant="caption">{time(start)}</Txt>
        <Txt variant="caption">{`${time(detail.end)}${topUp}`}</Txt>
      </Inline>
    </Stack>
  );
}

/** How one shift was paid: a strip of its time, the same in words, and its pay by group. */
export default function ShiftStory({ totals, job }) {
  const styles = useStyles();
  const { stretches, differentials, notes } = explainShift(totals, job);
  const remarks = [...stretches, ...differentials, ...notes.map((words) => ({ words }))];

  return (
    <Stack testID="shift story" gap={space.md}>
      {stretches.length > 0 && (
        <Strips
          stretches={stretches}
          differentials={differentials}
          detail={totals.detail}
          timezone={job.timezone}
        />
      )}
      <Stack gap={space.xs}>
        {remarks.map(({ words, group }, index) => (
          <Inline key={index} style={styles.remark}>
            <View style={styles.marker}>
              {group ? <Dot color={colorOf(group)} /> : <Icon name="information-circle-outline" size={14} />}
            </View>
            <Txt variant="small" color={group && "text"} style={styles.words}>
              {words}
            </Txt>
          </Inline>
        ))}
      </Stack>
      <Stack gap={space.xs} style={styles.pay}>
        {groupsWithPay(totals).map(({ key, label, pay, seconds, tone }) => (
          <FigureLine
            key={key}
            dot={tone}
            label={seconds ? `${label} · ${formatExactHours(totals[seconds])}` : label}
            value={formatMoney(totals[pay], job.currency)}
          />
        ))}
        {TIME_APART.filter(({ seconds }) => totals[seconds] > 0).map(({ key, label, seconds }) => (
          <FigureLine key={key} dot={colorOf(key)} label={label} value={formatExactHours(totals[seconds])} />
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
