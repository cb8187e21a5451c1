import { Pressable, StyleSheet } from "react-native";

import { TOUCH_TARGET } from "../../constants/tokens";
import { acceptTap } from "./doubleTap";

/**
 * Whatever can be tapped: large enough for a thumb, and visibly pressed. A double tap counts once,
 * unless the control `repeats`, as a stepper's arrow does.
 */
export default function Tappable({
  role = "button",
  label,
  disabled = false,
  repeats = false,
  onPress,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={(event) => acceptTap(event, repeats) && onPress()}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.75, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.5 },
});
