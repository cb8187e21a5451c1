import { StyleSheet, View } from "react-native";

import Icon from "./Icon";
import { colorIn, useTheme } from "./themedStyles";

/** A sign on a calendar's day or in its legend: an `icon`, or a `shape` (dot, ring, square or edge). */
export default function DayMarker({ color, shape = "dot", icon }) {
  const ink = colorIn(useTheme(), color);
  if (icon) return <Icon name={icon} size={11} color={ink} />;
  return <View style={[styles[shape], shape === "ring" ? { borderColor: ink } : { backgroundColor: ink }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
  ring: { width: 8, height: 8, borderRadius: 4, borderWidth: 2 },
  square: { width: 8, height: 8, borderRadius: 1 },
  edge: { width: 3, height: "100%", minHeight: 14, borderRadius: 2 },
});
