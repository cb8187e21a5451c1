import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { THEMES } from "../../constants/tokens";
import { remembering } from "../../utils/remembering";

export const ThemeContext = createContext(THEMES.light);

/** `{ scheme, palette, tones }` */
export const useTheme = () => useContext(ThemeContext);

/** The value of a palette colour's name, or of a tone's (its ink). A value, such as a job's, passes through. */
export const colorIn = ({ palette, tones }, color) => palette[color] ?? tones[color]?.ink ?? color;

/** Returns a hook that gives the sheet for the current theme. Each theme's is made once, on first use. */
export function themedStyles(describe) {
  const sheetFor = remembering((theme) => StyleSheet.create(describe(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
