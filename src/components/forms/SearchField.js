import { useState } from "react";

import { showError } from "../ui/toasts";
import Field from "./Field";
import PickerButton from "./PickerButton";
import SearchSheet from "./SearchSheet";

/** One of a long list. `loadSearch` imports a module made by `makeSearch`, and is called only when it opens. */
export default function SearchField({ label, hint, error, text, examples, loadSearch, value, onChange }) {
  const [opened, setOpened] = useState(null);
  return (
    <Field label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        text={text}
        icon="search"
        onPress={() => loadSearch().then(setOpened, showError)}
      />
      {opened && (
        <SearchSheet
          title={label}
          examples={examples}
          search={(query) => opened.default(query, value)}
          onClose={() => setOpened(null)}
          onChoose={(chosen) => {
            setOpened(null);
            onChange(chosen);
          }}
        />
      )}
    </Field>
  );
}
