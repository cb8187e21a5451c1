import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { corner, depth, space } from "../../constants/tokens";
import { useAppStore } from "../../store/appStore";
import ActionButton from "./ActionButton";
import Icon from "./Icon";
import Inline from "./Inline";
import Stack from "./Stack";
import { themedStyles } from "./themedStyles";
import Txt from "./Txt";

// Clear of the header above, and of the tab bar or a form's footer below.
const TOP_CLEARANCE = 76;
const BOTTOM_CLEARANCE = 96;

// Older offers come back into view as newer ones are taken.
const MOST_SHOWN = 3;

function Messages({ messages }) {
  const styles = useStyles();
  // An undo must wait for an open question, whose figures it could change.
  const isAsking = useAppStore((state) => state.question !== null);
  if (isAsking) return null;
  return (
    <Stack style={styles.stack}>
      {messages.slice(-MOST_SHOWN).map(({ message, isError, onUndo }, index) => (
        <Inline key={`${index} ${message}`} role="alert" style={[styles.toast, isError && styles.error]}>
          <Icon name={isError ? "alert-circle" : "checkmark-circle"} color="onDark" />
          <Txt color="onDark" style={styles.words}>
            {message}
          </Txt>
          {onUndo ? (
            <ActionButton
              title="Undo"
              accessibilityHint={message}
              variant="secondary"
              compact
              onPress={onUndo}
            />
          ) : null}
        </Inline>
      ))}
    </Stack>
  );
}

const LAYOUTS = { messages: ({ isVisible, props }) => isVisible && <Messages {...props} /> };

export default function ToastHost() {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      type="messages"
      config={LAYOUTS}
      topOffset={top + TOP_CLEARANCE}
      bottomOffset={bottom + BOTTOM_CLEARANCE}
    />
  );
}

const useStyles = themedStyles(({ palette }) => ({
  stack: { alignSelf: "stretch", marginHorizontal: space.edge },
  toast: {
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.button,
    backgroundColor: palette.toast,
    ...depth.raised,
  },
  error: { backgroundColor: palette.redFill },
  words: { flex: 1 },
}));
