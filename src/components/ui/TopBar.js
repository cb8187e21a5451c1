import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { corner, space } from "../../constants/tokens";
import IconButton from "./IconButton";
import Stack from "./Stack";
import { themedStyles } from "./themedStyles";
import Txt from "./Txt";

/** A tab's bar opens Settings where any other screen's goes back. `action` is an IconButton's props. */
export default function TopBar({ tag, title, isTab = false, action }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top + space.md }]}>
      {isTab ? (
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate("Settings")}
        />
      ) : (
        <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
      )}
      <Stack grow gap={2}>
        <Txt variant="label" color="blue" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.tag}>
          {tag}
        </Txt>
        <Txt variant="title" role="heading" aria-level={1} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Txt>
      </Stack>
      {action ? <IconButton {...action} /> : null}
    </View>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.edge,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
    backgroundColor: palette.card,
  },
  tag: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: 6,
    borderRadius: corner.sm,
    backgroundColor: palette.tint,
  },
}));
