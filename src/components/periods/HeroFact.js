import { StyleSheet } from "react-native";

import Icon from "../ui/Icon";
import Inline from "../ui/Inline";
import Txt from "../ui/Txt";

/** A line on a navy card. */
export default function HeroFact({ icon, children }) {
  return (
    <Inline style={styles.line}>
      <Icon name={icon} size={15} color="onDarkSoft" />
      <Txt variant="small" color="onDark" style={styles.words}>
        {children.replace(/ h\b/g, "\u00a0h")}
      </Txt>
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: "baseline" },
  words: { flex: 1 },
});
