import { useState } from "react";
import { View } from "react-native";

import { space } from "../../constants/tokens";
import ListRow from "./ListRow";
import Stack from "./Stack";

/** A row that opens in place. It stays open while it `hasError`, so that no message is hidden. */
export default function Fold({
  startsOpen = false,
  hasError = false,
  gap = space.lg,
  summary,
  children,
  ...row
}) {
  const [isOpen, setOpen] = useState(startsOpen);
  if (hasError && !isOpen) setOpen(true);
  return (
    <View>
      <ListRow {...row} expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        {summary}
      </ListRow>
      {isOpen ? (
        <Stack gap={gap} style={{ paddingBottom: space.md }}>
          {children}
        </Stack>
      ) : null}
    </View>
  );
}
