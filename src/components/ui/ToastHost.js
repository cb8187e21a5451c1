import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { corner, depth, palette, space } from "../../constants/tokens";
import ActionButton from "./ActionButton";
import Icon from "./Icon";
import Inline from "./Inline";
import Txt from "./Txt";

// Clear of the header above, and of the tab bar or a form's footer below.
const TOP_CLEARANCE = 76;
const BOTTOM_CLEARANCE = 96;

const LAYOUTS = {
  message: ({ isVisible, text1, props }) =>
    isVisible && (
      <Inline role="alert" style={[styles.toast, props.isError && styles.error]}>
        <Icon name={props.isError ? "alert-circle" : "checkmark-circle"} color={palette.onDark} />
        <Txt color={palette.onDark} style={styles.words}>
          {text1}
        </Txt>
        {props.onUndo ? (
          <ActionButton title="Undo" variant="secondary" compact onPress={props.onUndo} />
        ) : null}
      </Inline>
    ),
};

export default function ToastHost() {
  const { top, bottom } = useSafeAreaInsets();
  return <Toast config={LAYOUTS} topOffset={top + TOP_CLEARANCE} bottomOffset={bottom + BOTTOM_CLEARANCE} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: "stretch",
    minHeight: 56,
    marginHorizontal: space.edge,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.button,
    backgroundColor: palette.text,
    ...depth.raised,
  },
  error: { backgroundColor: palette.red },
  words: { flex: 1 },
});
