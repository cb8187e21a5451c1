import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { corner, depth, space } from "../../constants/tokens";
import ActionButton from "./ActionButton";
import Icon from "./Icon";
import Inline from "./Inline";
import Txt from "./Txt";
import { themedStyles } from "./theme";

// Clear of the header above, and of the tab bar or a form's footer below.
const TOP_CLEARANCE = 76;
const BOTTOM_CLEARANCE = 96;

function Message({ text1, props }) {
  const styles = useStyles();
  return (
    <Inline role="alert" style={[styles.toast, props.isError && styles.error]}>
      <Icon name={props.isError ? "alert-circle" : "checkmark-circle"} color="onDark" />
      <Txt color="onDark" style={styles.words}>
        {text1}
      </Txt>
      {props.onUndo ? <ActionButton title="Undo" variant="secondary" compact onPress={props.onUndo} /> : null}
    </Inline>
  );
}

const LAYOUTS = { message: (toast) => toast.isVisible && <Message {...toast} /> };

export default function ToastHost() {
  const { top, bottom } = useSafeAreaInsets();
  return <Toast config={LAYOUTS} topOffset={top + TOP_CLEARANCE} bottomOffset={bottom + BOTTOM_CLEARANCE} />;
}

const useStyles = themedStyles(({ palette }) => ({
  toast: {
    alignSelf: "stretch",
    minHeight: 56,
    marginHorizontal: space.edge,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.button,
    backgroundColor: palette.toast,
    ...depth.raised,
  },
  error: { backgroundColor: palette.redFill },
  words: { flex: 1 },
}));
