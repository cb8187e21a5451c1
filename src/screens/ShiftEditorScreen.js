import { useEffect, useState } from "react";
import { createStore, useStore } from "zustand";

import { openShift } from "../components/shifts/openShift";
import ShiftEditor from "../components/shifts/ShiftEditor";
import Notice from "../components/ui/Notice";
import Page from "../components/ui/Page";
import WhenSlow from "../components/ui/WhenSlow";
import { isForProgrammers } from "../utils/errors";

/** Its params are as for `openShift`. */
export default function ShiftEditorScreen({ route: { params } }) {
  // A store's change is drawn at once, where React's own state would first let an empty frame through.
  const [read] = useState(() => createStore(() => ({})));
  const { editing, error } = useStore(read);

  // Read once: from here on the form holds the shift, whatever happens to the record.
  useEffect(() => {
    if (editing || error) return;
    openShift(params).then(
      (loaded) => read.setState({ editing: loaded }),
      (failure) => read.setState({ error: failure }),
    );
  }, [read, params, editing, error]);

  if (editing) return <ShiftEditor {...editing} />;
  return (
    <WhenSlow>
      <Page tag="Shifts" title="Shift">
        {error && (
          <Notice
            tone="danger"
            action={{ title: "Try again", onPress: () => read.setState({ error: null }) }}
          >
            {`This shift couldn't be read. ${isForProgrammers(error) ? "" : error.message}`}
          </Notice>
        )}
      </Page>
    </WhenSlow>
  );
}
