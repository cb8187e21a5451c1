import { useEffect, useState } from "react";

import ShiftEditor from "../components/shifts/ShiftEditor";
import Notice from "../components/ui/Notice";
import Page from "../components/ui/Page";
import { loadShiftToEdit } from "../store/queries/shiftToEdit";

/** Opens `shiftId` (with `isWorked`, a plan to be recorded as worked), or a new shift at `jobId`, perhaps on `date`. */
export default function ShiftEditorScreen({ route }) {
  const { shiftId, jobId, date, isWorked } = route.params;
  const [{ opened, error }, setRead] = useState({});
  // Read once: from here on the form holds the shift, whatever happens to the record.
  useEffect(() => {
    if (opened || error) return;
    loadShiftToEdit(shiftId, jobId).then(
      (loaded) => setRead({ opened: { ...loaded, openedAt: Date.now() } }),
      (failure) => setRead({ error: failure }),
    );
  }, [shiftId, jobId, opened, error]);

  if (opened) return <ShiftEditor {...opened} date={date} isWorked={isWorked} />;
  return (
    <Page tag="Shifts" title="Shift">
      {error && (
        <Notice tone="danger" action={{ title: "Try again", onPress: () => setRead({}) }}>
          {`This shift couldn't be read. ${error.message}`}
        </Notice>
      )}
    </Page>
  );
}
