import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import BottomSheet from "../ui/BottomSheet";
import Field from "./Field";
import ListRow from "../ui/ListRow";
import PickerButton from "./PickerButton";
import TextField from "./TextField";
import Txt from "../ui/Txt";

/** One of a long list. `listOptions` returns `{ value, label, detail }`s, and is called only when it opens. */
export default function SearchField({ label, hint, error, text, listOptions, onChange }) {
  const [options, setOptions] = useState(null);
  const [search, setSearch] = useState("");
  const close = () => {
    setOptions(null);
    setSearch("");
  };
  const matches = (option) =>
    `${option.label} ${option.detail ?? ""}`.toLowerCase().includes(search.trim().toLowerCase());

  return (
    <Field label={label} hint={hint} error={error}>
      <PickerButton label={label} text={text} icon="search" onPress={() => setOptions(listOptions())} />
      {options && (
        <BottomSheet title={label} onClose={close}>
          <TextField
            label="Search"
            value={search}
            onChange={setSearch}
            autoCorrect={false}
            autoCapitalize="none"
          />
          <FlatList
            style={styles.list}
            keyboardShouldPersistTaps="handled"
            data={options.filter(matches)}
            keyExtractor={(option) => option.value}
            ListEmptyComponent={<Txt variant="small">Nothing matches. Try another word.</Txt>}
            renderItem={({ item }) => (
              <ListRow
                divided
                title={item.label}
                detail={item.detail}
                onPress={() => {
                  close();
                  onChange(item.value);
                }}
              />
            )}
          />
        </BottomSheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  list: { height: 360, flexGrow: 0, flexShrink: 1 },
});
