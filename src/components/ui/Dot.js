import { StyleSheet, View } from "react-native";

import { colorIn, useTheme } from "./themedStyles";

export default function Dot({ color }) {
  const theme = useTheme();
  return <View style={[styles.dot, { backgroundColor: colorIn(theme, color) }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5 },
});
