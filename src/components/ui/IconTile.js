import { StyleSheet, View } from "react-native";

import { corner, tones } from "../../constants/tokens";
import Icon from "./Icon";

export default function IconTile({ icon, tone = tones.info }) {
  return (
    <View style={[styles.tile, { backgroundColor: tone.ground }]}>
      <Icon name={icon} color={tone.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: corner.md, alignItems: "center", justifyContent: "center" },
});
