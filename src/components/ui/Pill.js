import { StyleSheet } from "react-native";

import { corner, space } from "../../constants/tokens";
import Icon from "./Icon";
import Inline from "./Inline";
import { useTheme } from "./themedStyles";
import Txt from "./Txt";

export default function Pill({ label, icon, tone = "neutral" }) {
  const { tones } = useTheme();
  return (
    <Inline gap={space.xs} style={[styles.pill, { backgroundColor: tones[tone].ground }]}>
      <Icon name={icon} size={14} color={tone} />
      <Txt variant="caption" color={tone}>
        {label}
      </Txt>
    </Inline>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: corner.round },
});
