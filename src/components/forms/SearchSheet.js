import { useDeferredValue, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import BottomSheet from "../ui/BottomSheet";
import ListRow from "../ui/ListRow";
import Txt from "../ui/Txt";
import TextField from "./TextField";

/** `search(query)` lists `{ value, label, detail }`s. */
export default function SearchSheet({ title, examples, search, onChoose, onClose }) {
  const [query, setQuery] = useState("");
  const matches = search(useDeferredValue(query));
  return (
    <BottomSheet title={title} onClose={onClose}>
      <TextField
        label="Search"
        placeholder={examples}
        value={query}
        onChange={setQuery}
        autoCorrect={false}
        autoCapitalize="none"
      />
      <FlatList
        style={styles.list}
        keyboardShouldPersistTaps="handled"
        windowSize={3}
        data={matches}
        keyExtractor={(match) => match.value}
        ListEmptyComponent={<Txt variant="small">Nothing matches. Try another word.</Txt>}
        renderItem={({ item }) => (
          <ListRow divided title={item.label} detail={item.detail} onPress={() => onChoose(item.value)} />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { height: 360, flexGrow: 0, flexShrink: 1 },
});
