import { View } from "react-native";

import { corner, space } from "../../constants/tokens";
import { themedStyles } from "./themedStyles";

/** `share` runs from 0 to 1. */
export default function ProgressBar({ label, share }) {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  track: {
    height: space.sm,
    borderRadius: corner.round,
    overflow: "hidden",
    backgroundColor: palette.border,
  },
  done: { height: "100%", backgroundColor: palette.blueFill },
}));
