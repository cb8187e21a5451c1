import { View } from "react-native";

import Icon from "../components/ui/Icon";
import Tappable from "../components/ui/Tappable";
import { themedStyles } from "../components/ui/themedStyles";
import Txt from "../components/ui/Txt";
import { corner, depth, space } from "../constants/tokens";

const ICONS = { Jobs: "briefcase", Home: "home", Shifts: "calendar" };

const RISE = 14;

export default function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.tabs, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      <View style={styles.bar} />
      {state.routes.map(({ key, name }, index) => {
        const isActive = state.index === index;
        const isCentre = name === "Home";
        const color = isActive ? "onDark" : "onDarkSoft";
        const icon = isActive ? ICONS[name] : `${ICONS[name]}-outline`;
        return (
          <Tappable
            key={key}
            role="tab"
            label={name}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={isCentre && styles.centre}>
              <Icon name={icon} size={23} color={isCentre ? "onDark" : color} />
            </View>
            <Txt variant="caption" color={color} maxFontSizeMultiplier={1.3}>
              {name}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  // The raised button stays inside these bounds, since Android ignores touches outside a parent.
  tabs: { flexDirection: "row", marginTop: -RISE, pointerEvents: "box-none" },
  bar: {
    position: "absolute",
    top: RISE,
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: corner.hero,
    borderTopRightRadius: corner.hero,
    backgroundColor: palette.tabBar,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "flex-end", gap: 2 },
  centre: {
    width: 54,
    height: 54,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.round,
    borderWidth: 3,
    borderColor: palette.card,
    backgroundColor: palette.green,
    ...depth.raised,
  },
}));
