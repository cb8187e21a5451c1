import { StyleSheet } from "react-native";

import Dot from "./Dot";
import Inline from "./Inline";
import Txt from "./Txt";

/** A label at the left and its figure at the right, after a dot if it has a pay group's colour. */
export default function FigureLine({ label, value, dot, color, strong = false }) {
  const figures = (
    <Inline spread wrap style={dot && styles.figures}>
      <Txt variant={strong ? "strong" : "small"} color={color} style={styles.label}>
        {label}
      </Txt>
      <Txt variant={strong ? "heading" : "strong"} color={color} figures style={styles.value}>
        {value}
      </Txt>
    </Inline>
  );
  if (!dot) return figures;
  return (
    <Inline>
      <Dot color={dot} />
      {figures}
    </Inline>
  );
}

const styles = StyleSheet.create({
  figures: { flex: 1 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  value: { marginLeft: "auto" },
});
