import { StyleSheet, View } from "react-native";

import { space } from "../../constants/tokens";

/** Items one under another. `grow` takes the free width of the line it is in. */
export default function Stack({ gap = space.sm, grow = false, style, ...props }) {
  return <View {...props} style={[{ gap }, grow && styles.grow, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
});
