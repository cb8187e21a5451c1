import { StyleSheet, Text } from "react-native";

import { palette, typeScale } from "../../constants/tokens";

const SOFT_VARIANTS = ["small", "caption", "label"];

/** All text. `figures` lines digits up in columns. */
export default function Txt({ variant = "body", color, figures = false, center = false, style, ...props }) {
  const ink = color ?? (SOFT_VARIANTS.includes(variant) ? palette.textSoft : palette.text);
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles[variant], { color: ink }, figures && styles.figures, center && styles.center, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  figures: { fontVariant: ["tabular-nums"] },
  center: { textAlign: "center" },
});
