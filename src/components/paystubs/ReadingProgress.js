import { ActivityIndicator, View } from "react-native";

import { corner, space } from "../../constants/tokens";
import ActionButton from "../ui/ActionButton";
import Inline from "../ui/Inline";
import Panel from "../ui/Panel";
import Txt from "../ui/Txt";
import { themedStyles, useTheme } from "../ui/theme";

export default function ReadingProgress({ scan }) {
  const { palette } = useTheme();
  const styles = useStyles();
  const percent = Math.round(scan.progress * 100);
  return (
    <Panel title="Reading your paystub">
      <View
        accessible
        role="progressbar"
        aria-label="Reading progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <Inline>
        <ActivityIndicator aria-hidden color={palette.blue} />
        <Txt variant="small" style={styles.note}>
          This happens on your device, and can take a few seconds.
        </Txt>
      </Inline>
      <ActionButton title="Cancel" variant="outline" onPress={scan.cancel} />
    </Panel>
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
  note: { flex: 1 },
}));
