import { StyleSheet } from "react-native";

import { corner, space, tones } from "../../constants/tokens";
import Icon from "./Icon";
import Inline from "./Inline";
import Txt from "./Txt";

export default function Pill({ label, icon, tone = tones.neutral }) {
  return (
    <Inline gap={space.xs} style={[styles.pill, { backgroundColor: tone.ground }]}>
      <Icon name={icon} size={14} color={tone.ink} />
      <Txt variant="caption" color={tone.ink}>
        {label}
      </Txt>
    </Inline>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: corner.round },
});
