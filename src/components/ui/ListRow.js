import { StyleSheet, View } from "react-native";

import { palette, space } from "../../constants/tokens";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Stack from "./Stack";
import Tappable from "./Tappable";
import Txt from "./Txt";

/**
 * An icon, a title over its detail, and a bold value, which drops below when there is no room. With
 * `expanded` set, its arrow shows that it opens in place.
 */
export default function ListRow({
  icon,
  tone,
  title,
  detail,
  value,
  expanded,
  divided = false,
  onPress,
  children,
  ...props
}) {
  const Row = onPress ? Tappable : View;
  const arrow = expanded === undefined ? "chevron-forward" : expanded ? "chevron-up" : "chevron-down";
  return (
    <Row
      {...props}
      {...(onPress && { onPress, "aria-expanded": expanded })}
      style={[styles.row, divided && styles.divided]}
    >
      {icon ? <IconTile icon={icon} tone={tone} /> : null}
      <View style={styles.body}>
        <Stack gap={2} style={styles.words}>
          <Txt variant="strong">{title}</Txt>
          {detail ? <Txt variant="small">{detail}</Txt> : null}
          {children}
        </Stack>
        {value ? (
          <Txt variant="heading" figures>
            {value}
          </Txt>
        ) : null}
      </View>
      {onPress ? <Icon name={arrow} size={16} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: space.md },
  divided: { borderTopWidth: 1, borderTopColor: palette.field },
  body: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
