import { View } from "react-native";

import { corner, space } from "../../constants/tokens";
import { countNotes, countSentence } from "../../words/weekWords";
import Stack from "../ui/Stack";
import { colorIn, themedStyles, useTheme } from "../ui/themedStyles";
import Txt from "../ui/Txt";

/** A week's, period's or cycle's count against its overtime threshold. The words say all that the bar shows. */
export default function ThresholdMeter({ count }) {
  const theme = useTheme();
  const styles = useStyles();
  const { counted, threshold } = count;
  const leave = Math.min(count.leave, threshold);
  const parts = [
    ["leave", leave],
    ["regular", Math.min(counted, threshold) - leave],
    ["overtime", Math.max(0, counted - threshold)],
  ];
  return (
    <Stack gap={space.xs}>
      <View style={styles.track}>
        {parts.map(([color, seconds]) => (
          <View
            key={color}
            style={{
              width: `${(100 * seconds) / Math.max(counted, threshold)}%`,
              backgroundColor: colorIn(theme, color),
            }}
          />
        ))}
      </View>
      <Txt variant="small" color="text">
        {countSentence(count).replace(/ h\b/g, "\u00a0h")}
      </Txt>
      {countNotes(count).map((words) => (
        <Txt key={words} variant="small">
          {words}
        </Txt>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  track: {
    flexDirection: "row",
    height: 8,
    overflow: "hidden",
    borderRadius: corner.round,
    backgroundColor: palette.border,
  },
}));
