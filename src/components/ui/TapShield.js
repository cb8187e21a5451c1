import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH, lowerShield, useLastTap } from "./doubleTap";

const takeTouch = () => true;

/** Covers the place of a tap for a moment, so that a second one cannot reach a field or a picker either. */
export default function TapShield() {
  const tap = useLastTap((state) => (state.isShielded ? state.tap : null));
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(lowerShield, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  if (!tap) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={takeTouch}
      style={[styles.shield, { left: tap.x, top: tap.y }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: {
    position: "absolute",
    width: 2 * DOUBLE_TAP_REACH,
    height: 2 * DOUBLE_TAP_REACH,
    margin: -DOUBLE_TAP_REACH,
  },
});
