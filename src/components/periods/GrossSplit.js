import { View, useWindowDimensions } from "react-native";

import { corner, space } from "../../constants/tokens";
import { formatMoney } from "../../utils/money";
import Dot from "../ui/Dot";
import Inline from "../ui/Inline";
import Txt from "../ui/Txt";
import { groupsWithPay } from "../ui/groupLooks";
import { themedStyles, useTheme } from "../ui/themedStyles";

const LONGEST_HERO_AMOUNT = 10;

/** On a navy card: the gross, a bar of how it divides, and a tile for each part. */
export default function GrossSplit({ totals, currency }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const gross = formatMoney(totals.grossEstimate, currency);
  const groups = groupsWithPay(totals);
  const isLong = gross.length > LONGEST_HERO_AMOUNT;
  const isGrid = [2, 4].includes(groups.length) && !isLong && fontScale <= 1;
  const gains = groups.filter(({ pay }) => totals[pay] > 0);
  const gained = gains.reduce((sum, { pay }) => sum + totals[pay], 0);
  const shares = gains.map(({ label, pay }) => `${label} ${Math.round((totals[pay] / gained) * 100)}%`);
  return (
    <>
      <View>
        <Txt variant="label" color="onDarkSoft">
          Estimated gross
        </Txt>
        <Txt
          testID="gross"
          variant={isLong ? "figure" : "hero"}
          color="onDark"
          figures
          maxFontSizeMultiplier={1.1}
        >
          {gross}
        </Txt>
      </View>
      <View role="img" aria-label={shares.join(", ") || "No pay yet"} style={styles.bar}>
        {gains.map(({ key, pay, tone }) => (
          <View
            key={key}
            style={[
              styles.part,
              { flexGrow: (100 * totals[pay]) / gained, backgroundColor: tones[tone].bright },
            ]}
          />
        ))}
      </View>
      {groups.length > 0 && (
        <View style={styles.tiles}>
          {groups.map(({ key, label, pay, tone }) => (
            <View key={key} style={[styles.tile, isGrid ? styles.gridTile : { minWidth: 92 * fontScale }]}>
              <Inline gap={6}>
                <Dot color={tones[tone].bright} />
                <Txt variant="caption" color="onDarkSoft">
                  {label}
                </Txt>
              </Inline>
              <Txt variant="strong" color="onDark" figures>
                {formatMoney(totals[pay], currency)}
              </Txt>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  bar: {
    flexDirection: "row",
    gap: 2,
    height: 10,
    overflow: "hidden",
    borderRadius: corner.round,
    backgroundColor: palette.glass,
  },
  part: { minWidth: 4 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  gridTile: { flexBasis: "40%" },
  tile: { flexGrow: 1, gap: 2, padding: space.sm, borderRadius: corner.md, backgroundColor: palette.glass },
}));
