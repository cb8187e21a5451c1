import { Keyboard } from "react-native";

import { space } from "../../constants/tokens";
import { useControlStyles } from "./Field";
import Icon from "../ui/Icon";
import Tappable from "../ui/Tappable";
import { themedStyles } from "../ui/themedStyles";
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
  const controlStyles = useControlStyles();
  const styles = useStyles();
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

const useStyles = themedStyles(({ palette }) => ({
  button: { flexDirection: "row", alignItems: "center", gap: space.xs },
  text: { flex: 1 },
  unset: { color: palette.textFaint },
}));
