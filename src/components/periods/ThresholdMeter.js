import { View } from "react-native";

import { corner, space } from "../../constants/tokens";
import { formatHours } from "../../utils/hours";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";
import { colorIn, themedStyles, useTheme } from "../ui/theme";

/** A count of seconds against its overtime threshold. The words say all that the bar shows. */
export default function ThresholdMeter({ name, counted, threshold, carriedIn = 0 }) {
  const theme = useTheme();
  const styles = useStyles();
  const carried = Math.min(carriedIn, threshold);
  const parts = [
    ["outline", carried],
    ["regular", Math.min(counted, threshold) - carried],
    ["overtime", Math.max(0, counted - threshold)],
  ];
  const gap =
    counted > threshold
      ? `${formatHours(counted - threshold)} over`
      : `${formatHours(threshold - counted)} under`;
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
        {`${name}: ${formatHours(counted)} of ${formatHours(threshold)}, ${gap}.`.replace(/ h\b/g, "\u00a0h")}
      </Txt>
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
