import { useEffect } from "react";
import { AppState, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import BusyCover from "../components/ui/BusyCover";
import CrashGuard from "../components/ui/CrashGuard";
import { KeyboardProvider } from "../components/ui/keyboard";
import QuestionDialog from "../components/ui/QuestionDialog";
import TapShield from "../components/ui/TapShield";
import { themedStyles } from "../components/ui/themedStyles";
import ToastHost from "../components/ui/ToastHost";
import { showError } from "../components/ui/toasts";
import { APP_WIDTH } from "../constants/tokens";
import { useAppStore } from "../store/appStore";
import { syncReminder } from "../store/reminder";
import { resume, tick, tidyUp } from "../store/session";
import { MINUTE_MS } from "../utils/calendar";

// Long enough for the first screen to be up.
const TIDY_AFTER_MS = 2000;

/** Keeps the store's time current: on each new minute, and on coming back to the front. */
function useCurrentTime() {
  const now = useAppStore((state) => state.now);
  useEffect(() => {
    const timer = setTimeout(tick, MINUTE_MS - (now % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);

  useEffect(() => {
    syncReminder().catch(showError);
    const listener = AppState.addEventListener(
      "change",
      (state) => state === "active" && resume().catch(showError),
    );
    return () => listener.remove();
  }, []);
}

/** What surrounds every screen: the keyboard, safe areas, questions and toasts. The stack hosts gestures. */
export default function AppFrame({ children }) {
  const styles = useStyles();
  const question = useAppStore((state) => state.question);
  const busy = useAppStore((state) => state.busy);
  const isCovered = question !== null || busy !== null;
  useCurrentTime();
  useEffect(() => {
    const timer = setTimeout(tidyUp, TIDY_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.backdrop}>
      <SafeAreaProvider style={styles.column}>
        <KeyboardProvider>
          {/* Were it flattened while it is not hidden, every question would reparent the native screens. */}
          <View collapsable={false} aria-hidden={isCovered} inert={isCovered} style={styles.screens}>
            <CrashGuard>{children}</CrashGuard>
          </View>
          {busy && <BusyCover message={busy} />}
          {question && <QuestionDialog key={question.title} question={question} />}
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
      <TapShield />
    </View>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  backdrop: { flex: 1, alignItems: "center", backgroundColor: palette.border },
  column: { width: "100%", maxWidth: APP_WIDTH, overflow: "hidden" },
  screens: { flex: 1 },
}));
