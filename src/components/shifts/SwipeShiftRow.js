import { useNavigation } from "@react-navigation/native";
import { dequal } from "dequal";
import { memo, useRef } from "react";
import { StyleSheet } from "react-native";

import { space } from "../../constants/tokens";
import { deleteShift } from "../../store/actions/shifts";
import { deletedMessage } from "../../words/rotaWords";
import { shiftRowText } from "../../words/shiftRows";
import ListRow from "../ui/ListRow";
import ShiftMarks from "../ui/ShiftMarks";
import { offerUndo } from "../ui/toasts";
import { useAction } from "../ui/useAction";
import SwipeToDelete from "./SwipeToDelete";

const SCREEN_READER_ACTIONS = [{ name: "delete", label: "Delete shift" }];

/** A row of the Shifts list. A tap edits the shift; a swipe to the left deletes it, with undo. */
function SwipeShiftRow({ totals, job }) {
  const navigation = useNavigation();
  const run = useAction();
  // In the browser, letting go of a drag also counts as a click.
  const isDragging = useRef(false);

  const { shift } = totals;
  const look = { divided: true, testID: "shift row", style: styles.row, ...shiftRowText(totals, job) };

  // The running shift is stopped or discarded from its clock.
  if (shift.status === "open") {
    return (
      <ListRow {...look} onPress={() => navigation.navigate("Home")}>
        <ShiftMarks totals={totals} />
      </ListRow>
    );
  }

  const remove = () => run(async () => offerUndo(deletedMessage([shift], job), await deleteShift(shift)));
  return (
    <SwipeToDelete onDelete={remove} onDragChange={(isOn) => (isDragging.current = isOn)}>
      <ListRow
        {...look}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={remove}
        onPress={() => isDragging.current || navigation.navigate("ShiftEditor", { shiftId: shift.id })}
      >
        <ShiftMarks totals={totals} />
      </ListRow>
    </SwipeToDelete>
  );
}

// A save figures the whole list again, and changes few of its rows.
export default memo(SwipeShiftRow, dequal);

const styles = StyleSheet.create({ row: { marginHorizontal: space.lg } });
