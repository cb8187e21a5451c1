import { View } from "react-native";

import { corner, depth, space } from "../../constants/tokens";
import { themedStyles } from "./themedStyles";
import Txt from "./Txt";

/** A white card. `tight` suits a run of rows, which bring their own spacing. */
export default function Panel({ title, tight = false, style, children, ...props }) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.panel, tight && styles.tight, style]}>
      {title ? (
        <Txt variant="heading" role="heading" aria-level={2} style={tight && styles.tightTitle}>
          {title}
        </Txt>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  panel: {
    gap: space.lg,
    padding: space.lg,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    ...depth.card,
  },
  tight: { gap: 0, paddingVertical: space.sm },
  tightTitle: { paddingVertical: space.sm },
}));
