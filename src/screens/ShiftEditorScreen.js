import { useEffect, useState } from "react";

import ShiftEditor from "../components/shifts/ShiftEditor";
import Page from "../components/ui/Page";
import { showError } from "../components/ui/toasts";
import { loadShiftToEdit } from "../store/actions/shifts";

/** Opens `shiftId`, or a new shift at `jobId`, perhaps on `date`. */
export default function ShiftEditorScreen({ route }) {
  const { shiftId, jobId, date } = route.params;
  const [opened, setOpened] = useState(null);
  // Read once: from here on the form holds the shift, whatever happens to the record.
  useEffect(() => void loadShiftToEdit(shiftId, jobId).then(setOpened, showError), [shiftId, jobId]);
  return opened ? <ShiftEditor {...opened} date={date} /> : <Page tag="Shifts" title="Shift" />;
}
