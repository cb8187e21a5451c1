import { StyleSheet } from "react-native";

import { corner, palette } from "../../constants/tokens";
import Icon from "./Icon";
import Tappable from "./Tappable";

export default function IconButton({ icon, label, filled = false, ...props }) {
  return (
    <Tappable label={label} {...props} style={[styles.button, filled && styles.filled]}>
      <Icon name={icon} size={22} color={filled ? palette.onDark : palette.text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
  filled: { backgroundColor: palette.blue, borderColor: palette.blue },
});
