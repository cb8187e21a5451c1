import { Platform } from "react-native";

import TextField from "./TextField";

// Neither phone's decimal pad has a colon. These keyboards show digits, reach a colon, and correct nothing.
const KEYBOARD = Platform.select({ ios: "numbers-and-punctuation", android: "visible-password" });

/** Hours, typed as 7.5 or as 7:30. */
export default function HoursField(props) {
  return (
    <TextField keyboardType={KEYBOARD} autoCorrect={false} autoCapitalize="none" suffix="h" {...props} />
  );
}
