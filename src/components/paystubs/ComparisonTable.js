import { View } from "react-native";

import { space } from "../../constants/tokens";
import { formatComparisonLine } from "../../words/comparisonWords";
import Inline from "../ui/Inline";
import Panel from "../ui/Panel";
import Pill from "../ui/Pill";
import Stack from "../ui/Stack";
import { themedStyles } from "../ui/themedStyles";
import Txt from "../ui/Txt";
import { statusLook } from "./comparisonLooks";

const COLUMNS = { tracked: "Tracked", stub: "Paystub", diff: "Difference" };

/** Each line names its own columns, so that they can wrap on a narrow screen or with large text. */
export default function ComparisonTable({ lines, currency }) {
  const styles = useStyles();
  return (
    <Panel tight>
      {lines.map((line, index) => {
        const texts = formatComparisonLine(line, currency);
        return (
          <Stack
            key={line.key}
            testID={`compare ${line.key}`}
            style={[styles.line, index > 0 && styles.divided]}
          >
            <Inline spread wrap>
              <Txt variant="heading" role="heading" aria-level={2}>
                {line.label}
              </Txt>
              <Pill {...statusLook(line.status)} />
            </Inline>
            <Inline wrap gap={space.xs}>
              {Object.entries(COLUMNS).map(([column, heading]) => (
                <View key={column} accessible style={[styles.cell, column === "diff" && styles.lastCell]}>
                  <Txt variant="caption">{heading}</Txt>
                  <Txt
                    variant="strong"
                    figures
                    color={column === "diff" && line.status === "mismatch" ? "red" : undefined}
                  >
                    {texts[column]}
                  </Txt>
                </View>
              ))}
            </Inline>
          </Stack>
        );
      })}
    </Panel>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  line: { paddingVertical: space.md },
  divided: { borderTopWidth: 1, borderTopColor: palette.border },
  cell: { minWidth: "32%" },
  lastCell: { flexGrow: 1, alignItems: "flex-end", minWidth: "26%" },
}));
