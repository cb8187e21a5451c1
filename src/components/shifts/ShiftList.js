import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { space } from "../../constants/tokens";
import { loadShiftList } from "../../store/queries/shiftLists";
import { useQuery } from "../../store/queries/useQuery";
import ActionButton from "../ui/ActionButton";
import Skeleton from "../ui/Skeleton";
import EntryRow, { cardRows } from "./EntryRow";

const renderRow = ({ item: { key, ...row } }) => <EntryRow {...row} />;

/** Shifts and bonuses under their pay periods, newest first. It opens on `today`, with what lies well ahead folded. */
export default function ShiftList({ jobIds, today, whenEmpty }) {
  const [from, setFrom] = useState(null);
  const [showsAll, setShowsAll] = useState(false);
  const { data } = useQuery(loadShiftList, jobIds, today, showsAll, from);
  const header = data?.laterCount > 0 && (
    <ActionButton
      compact
      variant="outline"
      icon={showsAll ? "chevron-down" : "chevron-up"}
      title={showsAll ? "Back to today" : `Show ${data.laterCount} more ahead`}
      style={styles.later}
      onPress={() => setShowsAll(!showsAll)}
    />
  );
  return (
    <FlatList
      data={data?.cards.flatMap(({ statement, entries }) => cardRows(statement, entries))}
      renderItem={renderRow}
      ListHeaderComponent={header || null}
      ListEmptyComponent={data ? whenEmpty : <Skeleton />}
      onEndReached={() => data?.nextFrom && setFrom(data.nextFrom)}
      onEndReachedThreshold={1}
      initialNumToRender={7}
      windowSize={3}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.edge, paddingTop: space.sm, paddingBottom: space.xxl },
  later: { marginBottom: space.md },
});
