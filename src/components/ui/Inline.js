import { StyleSheet, View } from "react-native";

import { space } from "../../constants/tokens";

/** Items in a line. `spread` pushes them to its ends; `wrap` lets them flow onto more lines. */
export default function Inline({ gap = space.sm, spread = false, wrap = false, style, ...props }) {
  return (
    <View {...props} style={[styles.line, { gap }, spread && styles.spread, wrap && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap", rowGap: space.xs },
});
