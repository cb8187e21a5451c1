import Ionicons from "@expo/vector-icons/Ionicons";

import { palette } from "../../constants/tokens";

export default function Icon({ name, size = 20, color = palette.textSoft }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
