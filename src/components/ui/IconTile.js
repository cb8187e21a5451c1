import { StyleSheet, View } from "react-native";

import { corner } from "../../constants/tokens";
import Icon from "./Icon";
import { useTheme } from "./themedStyles";

/** `tone` is a tone's name, or a solid colour such as a job's. */
export default function IconTile({ icon, tone = "info" }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone]?.ground ?? tone }]}>
      <Icon name={icon} color={tones[tone] ? tone : "onDark"} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: corner.md, alignItems: "center", justifyContent: "center" },
});
