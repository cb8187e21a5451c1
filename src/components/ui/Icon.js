import Ionicons from "@expo/vector-icons/Ionicons";

import { colorIn, useTheme } from "./theme";

export default function Icon({ name, size = 20, color = "textSoft" }) {
  const theme = useTheme();
  return <Ionicons name={name} size={size} color={colorIn(theme, color)} aria-hidden />;
}
