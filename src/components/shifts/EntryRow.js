import { View } from "react-native";

import { corner, space } from "../../constants/tokens";
import BonusRow from "../ui/BonusRow";
import { themedStyles } from "../ui/themedStyles";
import PeriodHeading from "./PeriodHeading";
import SwipeShiftRow from "./SwipeShiftRow";

/** A period's card as rows: its heading, then these of its entries. */
export function cardRows(statement, entries) {
  const rows = [
    { key: `${statement.job.id} ${statement.start}`, statement },
    ...entries.map(({ totals, bonus }) => ({
      key: (bonus ?? totals.shift).id,
      job: statement.job,
      totals,
      bonus,
    })),
  ];
  rows.at(-1).isLast = true;
  return rows;
}

/** One of `cardRows`. A card is cut into rows so that a list draws only those near the screen. */
export default function EntryRow({ statement, job, totals, bonus, isLast }) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, !totals && styles.padded, statement && styles.first, isLast && styles.last]}>
      {statement && <PeriodHeading statement={statement} />}
      {totals && <SwipeShiftRow totals={totals} job={job} />}
      {bonus && <BonusRow bonus={bonus} currency={job.currency} />}
    </View>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  slice: {
    overflow: "hidden",
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  padded: { paddingHorizontal: space.lg },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
    backgroundColor: palette.tint,
  },
  last: {
    marginBottom: space.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: corner.card,
    borderBottomRightRadius: corner.card,
  },
}));
