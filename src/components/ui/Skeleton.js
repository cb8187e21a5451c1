import { View } from "react-native";

import { corner, space } from "../../constants/tokens";
import Inline from "./Inline";
import Panel from "./Panel";
import Stack from "./Stack";
import { themedStyles } from "./themedStyles";
import WhenSlow from "./WhenSlow";

/** Holds the place of a card of `rows` while it is read, with `hero` under a totals card. */
export default function Skeleton({ hero = false, rows = 3 }) {
  const styles = useStyles();
  return (
    <WhenSlow>
      <Stack accessible role="progressbar" aria-label="Loading" gap={space.lg}>
        {hero ? <View style={styles.hero} /> : null}
        {rows > 0 ? (
          <Panel>
            {Array.from({ length: rows }, (_, row) => (
              <Inline key={row} gap={space.md}>
                <View style={styles.tile} />
                <Stack grow>
                  <View style={styles.title} />
                  <View style={styles.detail} />
                </Stack>
              </Inline>
            ))}
          </Panel>
        ) : null}
      </Stack>
    </WhenSlow>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  hero: { height: 150, borderRadius: corner.hero, backgroundColor: palette.border },
  tile: { width: 40, height: 40, borderRadius: corner.md, backgroundColor: palette.border },
  title: { width: "55%", height: 14, borderRadius: corner.sm, backgroundColor: palette.border },
  detail: { width: "80%", height: 10, borderRadius: corner.sm, backgroundColor: palette.field },
}));
