import { useEffect } from "react";
import { AccessibilityInfo, ActivityIndicator, BackHandler, Platform, StyleSheet, View } from "react-native";

import { palette, space } from "../../constants/tokens";
import Panel from "./Panel";
import Txt from "./Txt";

/** Keeps the screens out of reach during work that must not be left half-way. */
export default function BusyCover({ message }) {
  useEffect(() => {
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

const styles = StyleSheet.create({
  cover: {
    position: "absolute",
    inset: 0,
    justifyContent: "center",
    padding: space.xxl,
    backgroundColor: palette.scrim,
  },
});
