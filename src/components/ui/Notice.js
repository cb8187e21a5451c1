import { StyleSheet } from "react-native";

import { corner, space } from "../../constants/tokens";
import ActionButton from "./ActionButton";
import Icon from "./Icon";
import Inline from "./Inline";
import Stack from "./Stack";
import { useTheme } from "./themedStyles";
import Txt from "./Txt";

const ICONS = {
  info: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};

/** A tinted remark. `action` is `{ title, onPress }`. */
export default function Notice({ tone = "info", action, children }) {
  const { tones } = useTheme();
  const { ink, ground } = tones[tone];
  return (
    <Stack style={[styles.notice, { backgroundColor: ground }]}>
      <Inline style={styles.message}>
        <Icon name={ICONS[tone]} size={18} color={ink} />
        <Txt variant="small" color={ink} style={styles.words}>
          {children}
        </Txt>
      </Inline>
      {action ? <ActionButton variant="outline" compact {...action} /> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: corner.field },
  message: { alignItems: "flex-start" },
  words: { flex: 1 },
});
