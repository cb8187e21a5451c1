import { View } from "react-native";

import { space } from "../../constants/tokens";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Inline from "./Inline";
import Stack from "./Stack";
import Tappable from "./Tappable";
import { themedStyles } from "./themedStyles";
import Txt from "./Txt";

/**
 * An icon, then a title and its bold value (which drops below if there is no room) over a detail. With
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
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const Row = onPress ? Tappable : View;
  const arrowName = expanded === undefined ? "chevron-forward" : expanded ? "chevron-up" : "chevron-down";
  const arrow = onPress ? <Icon name={arrowName} size={16} /> : null;
  const heading = (
    <Txt variant="strong" style={styles.title}>
      {title}
    </Txt>
  );
  return (
    <Row
      {...props}
      {...(onPress && { onPress, "aria-expanded": expanded })}
      style={[styles.row, divided && styles.divided, style]}
    >
      {icon ? <IconTile icon={icon} tone={tone} /> : null}
      <Stack grow gap={2}>
        {value ? (
          <Inline>
            <Inline spread wrap style={styles.headline}>
              {heading}
              <Txt variant="heading" figures>
                {value}
              </Txt>
            </Inline>
            {arrow}
          </Inline>
        ) : (
          heading
        )}
        {detail ? <Txt variant="small">{detail}</Txt> : null}
        {children}
      </Stack>
      {value ? null : arrow}
    </Row>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: space.md },
  divided: { borderTopWidth: 1, borderTopColor: palette.field },
  headline: { flex: 1, rowGap: 0 },
  title: { flexShrink: 1 },
}));
