import { ActivityIndicator, StyleSheet } from "react-native";

import ActionButton from "../ui/ActionButton";
import Inline from "../ui/Inline";
import Panel from "../ui/Panel";
import ProgressBar from "../ui/ProgressBar";
import { useTheme } from "../ui/themedStyles";
import Txt from "../ui/Txt";

export default function ReadingProgress({ scan }) {
  const { palette } = useTheme();
  return (
    <Panel title="Reading your paystub">
      <ProgressBar label="Reading progress" share={scan.progress} />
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

const styles = StyleSheet.create({ note: { flex: 1 } });
