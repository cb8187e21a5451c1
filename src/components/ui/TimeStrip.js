import { View } from "react-native";

import { corner } from "../../constants/tokens";
import { colorIn, themedStyles, useTheme } from "./themedStyles";

/** Coloured `runs` (`{ from, until, color }`) along the stretch `start` to `end`. */
export default function TimeStrip({ start, end, runs, height = 16 }) {
  const theme = useTheme();
  const styles = useStyles();
  const percent = (length) => `${(100 * length) / (end - start)}%`;
  return (
    <View style={[styles.strip, { height }]}>
      {runs.map(({ from, until, color }, index) => (
        <View
          key={index}
          style={[
            styles.run,
            {
              left: percent(from - start),
              width: percent(until - from),
              backgroundColor: colorIn(theme, color),
            },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  strip: { overflow: "hidden", borderRadius: corner.sm, backgroundColor: palette.field },
  run: { position: "absolute", top: 0, bottom: 0 },
}));
