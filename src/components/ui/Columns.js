import { Children } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { space } from "../../constants/tokens";

/** Equal columns, which fall under one another on a narrow screen or with large text. */
export default function Columns({ minWidth = 128, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.columns}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.column, { flexBasis: minWidth * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  column: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
