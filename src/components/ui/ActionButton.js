import { StyleSheet } from "react-native";

import { corner, space } from "../../constants/tokens";
import Icon from "./Icon";
import Tappable from "./Tappable";
import { useTheme } from "./themedStyles";
import Txt from "./Txt";

const VARIANTS = {
  primary: { ground: "blueFill", ink: "onDark" },
  go: { ground: "green", ink: "onDark" },
  secondary: { ground: "tint", ink: "blue" },
  outline: { ground: "card", ink: "blue", edge: "border" },
  danger: { ground: "redFill", ink: "onDark" },
  dangerOutline: { ground: "card", ink: "red", edge: "border" },
};

export default function ActionButton({ title, icon, variant = "primary", compact = false, style, ...props }) {
  const { palette } = useTheme();
  const { ground, ink, edge = ground } = VARIANTS[variant];
  return (
    <Tappable
      {...props}
      style={[
        styles.button,
        compact ? styles.compact : styles.full,
        { backgroundColor: palette[ground], borderColor: palette[edge] },
        style,
      ]}
    >
      {icon ? <Icon name={icon} size={18} color={ink} /> : null}
      <Txt variant="strong" color={ink} center style={styles.title}>
        {title}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    borderWidth: 1,
    paddingVertical: space.xs,
  },
  full: { minHeight: 54, borderRadius: corner.button, paddingHorizontal: space.lg },
  compact: { borderRadius: corner.field, paddingHorizontal: space.md },
  title: { flexShrink: 1 },
});
