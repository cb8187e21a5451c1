import { StyleSheet, Text } from "react-native";

import { typeScale } from "../../constants/tokens";
import { colorIn, useTheme } from "./themedStyles";

const SOFT_VARIANTS = ["small", "caption", "label"];

/** All text. `color` names a palette colour or a tone, and `figures` lines digits up in columns. */
export default function Txt({ variant = "body", color, figures = false, center = false, style, ...props }) {
  const theme = useTheme();
  const ink = color ?? (SOFT_VARIANTS.includes(variant) ? "textSoft" : "text");
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles.text,
        styles[variant],
        { color: colorIn(theme, ink) },
        figures && styles.figures,
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  // Lets the browser break a long word, as a phone does.
  text: { minWidth: 0, maxWidth: "100%" },
  figures: { fontVariant: ["tabular-nums"] },
  center: { textAlign: "center" },
});
