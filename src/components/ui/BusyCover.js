import { useEffect } from "react";
import { AccessibilityInfo, ActivityIndicator, BackHandler, Platform, View } from "react-native";

import { space } from "../../constants/tokens";
import Panel from "./Panel";
import { themedStyles, useTheme } from "./themedStyles";
import { hideToast } from "./toasts";
import Txt from "./Txt";

/** Keeps the screens out of reach during work that must not be left half-way. */
export default function BusyCover({ message }) {
  const { palette } = useTheme();
  const styles = useStyles();
  useEffect(() => {
    // Such work replaces the records, which leaves nothing to undo.
    hideToast();
    AccessibilityInfo.announceForAccessibility(message);
    if (Platform.OS === "web") return;
    const backButton = BackHandler.addEventListener("hardwareBackPress", () => true);
    return () => backButton.remove();
  }, [message]);

  return (
    <View style={styles.cover}>
      <Panel role="status">
        <ActivityIndicator aria-label={message} size="large" color={palette.blue} />
        <Txt variant="strong" center>
          {message}
        </Txt>
      </Panel>
    </View>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  cover: {
    position: "absolute",
    inset: 0,
    justifyContent: "center",
    padding: space.xxl,
    backgroundColor: palette.scrim,
  },
}));
