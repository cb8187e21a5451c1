import { useState } from "react";
import { StyleSheet } from "react-native";

import { space } from "../../constants/tokens";
import ActionButton from "./ActionButton";
import Inline from "./Inline";
import Stack from "./Stack";
import Txt from "./Txt";

const FIRST_ROWS = 12;
const ROWS_PER_TAP = 100;

/** `rows` of `{ key, label, value }`. A long list shows its start, and the rest on request. */
export default function FigureRows({ rows, ...props }) {
  const [most, setMost] = useState(FIRST_ROWS);
  const hidden = rows.length - most;
  return (
    <Stack gap={space.sm} {...props}>
      {rows.slice(0, most).map(({ key, label, value }) => (
        <Inline key={key} spread wrap style={styles.row}>
          <Txt variant="small">{label}</Txt>
          <Txt variant="strong" figures>
            {value}
          </Txt>
        </Inline>
      ))}
      {hidden > 0 && (
        <ActionButton
          title={hidden > ROWS_PER_TAP ? `Show ${ROWS_PER_TAP} of ${hidden} more` : `Show ${hidden} more`}
          variant="outline"
          compact
          onPress={() => setMost(most + ROWS_PER_TAP)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 } });
