import { View } from "react-native";

import { corner, space } from "../../constants/tokens";
import Stack from "../ui/Stack";
import Tappable from "../ui/Tappable";
import { themedStyles } from "../ui/themedStyles";
import Txt from "../ui/Txt";

/** A switch whose whole row is its target. `bare` shows the switch alone. */
export default function Toggle({ label, hint, bare = false, value, onChange }) {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {bare ? null : (
        <Stack grow gap={2}>
          <Txt variant="strong">{label}</Txt>
          {hint ? <Txt variant="small">{hint}</Txt> : null}
        </Stack>
      )}
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  track: { width: 48, padding: 3, borderRadius: corner.round, backgroundColor: palette.outline },
  trackOn: { alignItems: "flex-end", backgroundColor: palette.green },
  thumb: { width: 22, height: 22, borderRadius: corner.round, backgroundColor: palette.onDark },
}));
