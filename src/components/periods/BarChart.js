import { View } from "react-native";

import { corner, space } from "../../constants/tokens";
import { colorIn, themedStyles, useTheme } from "../ui/themedStyles";
import Txt from "../ui/Txt";

const HEIGHT = 88;

/**
 * Columns of stacked `parts` (`{ color, amount }`, bottom first), with optional `top` and `bottom`
 * captions. `description` is what a screen reader gets instead.
 */
export default function BarChart({ columns, description, leastScale = 1 }) {
  const theme = useTheme();
  const styles = useStyles();
  const scale = Math.max(
    leastScale,
    ...columns.map(({ parts }) => parts.reduce((sum, { amount }) => sum + amount, 0)),
  );
  const caption = (words) => (
    <Txt variant="caption" figures center maxFontSizeMultiplier={1.2}>
      {words}
    </Txt>
  );
  return (
    <View
      role="img"
      accessible
      aria-label={description}
      style={[styles.chart, { gap: columns.length > 14 ? 1 : space.xs }]}
    >
      {columns.map(({ key, parts, top, bottom }) => (
        <View key={key} style={styles.column}>
          {top ? caption(top) : null}
          <View style={styles.bar}>
            {parts.map(({ color, amount }) => (
              <View
                key={color}
                style={{ height: (amount / scale) * HEIGHT, backgroundColor: colorIn(theme, color) }}
              />
            ))}
          </View>
          {bottom ? caption(bottom) : null}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  chart: { flexDirection: "row", alignItems: "flex-end" },
  column: { flex: 1, gap: 2 },
  bar: {
    flexDirection: "column-reverse",
    alignSelf: "center",
    width: "100%",
    maxWidth: 30,
    minHeight: 3,
    overflow: "hidden",
    borderRadius: corner.sm / 2,
    backgroundColor: palette.border,
  },
}));
