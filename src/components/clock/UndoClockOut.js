import { dequal } from "dequal";

import { undoClockOut } from "../../store/actions/clock";
import { useAppStore } from "../../store/appStore";
import { useLastClockOut } from "../../store/lastClockOut";
import { loadShift } from "../../store/queries/shiftLookups";
import { useQuery } from "../../store/queries/useQuery";
import { MINUTE_MS } from "../../utils/calendar";
import ActionButton from "../ui/ActionButton";
import { useAction } from "../ui/useAction";

const OFFERED_MS = 15 * MINUTE_MS;

/** Offered for a while after a Clock Out, unless its shift has been edited. */
export default function UndoClockOut() {
  const run = useAction();
  const shift = useLastClockOut((last) => last.shift);
  const isRecent = useAppStore(({ now }) => shift !== null && now - shift.end < OFFERED_MS);
  const { data: stored } = useQuery(loadShift, isRecent ? shift.id : null);
  if (!isRecent || !dequal(stored, shift)) return null;
  return (
    <ActionButton
      title="Undo Clock Out"
      icon="arrow-undo-outline"
      variant="outline"
      compact
      onPress={() => run(undoClockOut)}
    />
  );
}
