import { StatusBar } from "expo-status-bar";
import { useLayoutEffect } from "react";
import { useColorScheme } from "react-native";

import { ThemeContext } from "../components/ui/themedStyles";
import { THEMES } from "../constants/tokens";
import { chooseAppearance, paintWindow } from "../device/appearance";
import { useAppStore } from "../store/appStore";

/** Gives everything inside it the theme chosen in Settings, or else the system's. */
export default function ThemeRoot({ children }) {
  const choice = useAppStore((state) => state.flags.theme);
  const system = useColorScheme();
  const theme = THEMES[choice] ?? THEMES[system] ?? THEMES.light;

  useLayoutEffect(() => chooseAppearance(choice), [choice]);
  useLayoutEffect(() => paintWindow(theme.palette.page), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme === THEMES.dark ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}
