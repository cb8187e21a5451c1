import { StyleSheet } from "react-native";

import { corner, palette, space } from "../../constants/tokens";
import Icon from "./Icon";
import Tappable from "./Tappable";
import Txt from "./Txt";

const VARIANTS = {
  primary: { ground: palette.blue, ink: palette.onDark },
  go: { ground: palette.green, ink: palette.onDark },
  secondary: { ground: palette.tint, ink: palette.blue },
  outline: { ground: palette.card, ink: palette.blue, edge: palette.border },
  danger: { ground: palette.red, ink: palette.onDark },
  dangerOutline: { ground: palette.card, ink: palette.red, edge: palette.border },
};

export default function ActionButton({ title, icon, variant = "primary", compact = false, style, ...props }) {
  const { ground, ink, edge = ground } = VARIANTS[variant];
  return (
    <Tappable
      {...props}
      style={[
        styles.button,
        compact ? styles.compact : styles.full,
        { backgroundColor: ground, borderColor: edge },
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
