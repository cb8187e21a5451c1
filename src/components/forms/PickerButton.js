import { Keyboard, StyleSheet } from "react-native";

import { palette, space } from "../../constants/tokens";
import { controlStyles } from "./Field";
import Icon from "../ui/Icon";
import Tappable from "../ui/Tappable";
import Txt from "../ui/Txt";

/** A field's box that shows its value, and opens a picker. */
export default function PickerButton({
  label,
  text,
  icon = "chevron-down",
  invalid = false,
  boxStyle,
  onPress,
}) {
  return (
    <Tappable
      label={`${label}: ${text ?? "not set"}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[controlStyles.box, styles.button, boxStyle, invalid && controlStyles.invalid]}
    >
      <Txt style={[controlStyles.text, styles.text, !text && styles.unset]}>{text ?? "Choose"}</Txt>
      <Icon name={icon} size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: space.xs },
  text: { flex: 1 },
  unset: { color: palette.textFaint },
});
