import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { corner, depth, palette, space } from "../../constants/tokens";

export default function HeroPanel({ children, ...props }) {
  return (
    <LinearGradient
      colors={[palette.navy, palette.blue]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...props}
      style={styles.hero}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.md,
    padding: space.edge,
    borderRadius: corner.hero,
    backgroundColor: palette.navy,
    ...depth.raised,
  },
});
