import { LinearGradient } from "expo-linear-gradient";

import { corner, depth, space } from "../../constants/tokens";
import { themedStyles, useTheme } from "./themedStyles";

export default function HeroPanel({ children, ...props }) {
  const { palette } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={[palette.navy, palette.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...props}
      style={styles.hero}
    >
      {children}
    </LinearGradient>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  hero: {
    gap: space.md,
    padding: space.edge,
    borderRadius: corner.hero,
    backgroundColor: palette.navy,
    ...depth.raised,
  },
}));
