import GLYPHS from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import { StyleSheet, Text } from "react-native";

import { ICON_FONT } from "../../constants/tokens";
import { colorIn, useTheme } from "./themedStyles";

/** An Ionicon as one plain glyph. The package's own component is three deep, and looks its font up each time. */
export default function Icon({ name, size = 20, color = "textSoft" }) {
  const theme = useTheme();
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.icon, { fontSize: size, color: colorIn(theme, color) }]}
    >
      {String.fromCodePoint(GLYPHS[name] ?? GLYPHS.help)}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: ICON_FONT },
});
