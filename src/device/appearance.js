import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

/** Makes the keyboard, native pickers and system dialogs follow "system", "light" or "dark". */
export const chooseAppearance = (choice) =>
  Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);

/** What shows behind the app, as while a screen or the keyboard slides in. */
export const paintWindow = (color) => void setBackgroundColorAsync(color);
