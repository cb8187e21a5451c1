import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { space } from "../../constants/tokens";
import { deleteShift } from "../../store/actions/shifts";
import { deletedMessage } from "../../words/rotaWords";
import { shiftRowText } from "../../words/shiftRows";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import { offerUndo } from "../ui/toasts";
import Txt from "../ui/Txt";
import { useAction } from "../ui/useAction";
import ShiftMarks from "../ui/ShiftMarks";
import { themedStyles } from "../ui/themedStyles";

const ACTION_WIDTH = 110;
const SCREEN_READER_ACTIONS = [{ name: "delete", label: "Delete shift" }];

function DeleteAction() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.delete}>
      <Icon name="trash-outline" color="onDark" />
      <Txt variant="caption" color="onDark">
        Delete
      </Txt>
    </View>
  );
}

const renderDelete = () => <DeleteAction />;

/** A row of the Shifts list. A tap edits the shift; a swipe to the left deletes it, with undo. */
export default function SwipeShiftRow({ totals, job }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const run = useAction();
  const swipeable = useRef(null);
  // In the browser, letting go of a drag also counts as a click.
  const isDragging = useRef(false);

  const { shift } = totals;
  const row = { divided: true, testID: "shift row", ...shiftRowText(totals, job) };

  // The running shift is stopped or discarded from its clock.
  if (shift.status === "open") {
    return (
      <View style={styles.row}>
        <ListRow {...row} onPress={() => navigation.navigate("Home")}>
          <ShiftMarks totals={totals} />
        </ListRow>
      </View>
    );
  }

  const remove = async () => {
    await run(async () => offerUndo(deletedMessage([shift], job), await deleteShift(shift)));
    swipeable.current?.close();
  };

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderDelete}
      rightThreshold={ACTION_WIDTH * 0.8}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isDragging.current = true)}
      onSwipeableClose={() => (isDragging.current = false)}
      onSwipeableOpen={remove}
      childrenContainerStyle={styles.row}
    >
      <ListRow
        {...row}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={remove}
        onPress={() => isDragging.current || navigation.navigate("ShiftEditor", { shiftId: shift.id })}
      >
        <ShiftMarks totals={totals} />
      </ListRow>
    </Swipeable>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  row: { paddingHorizontal: space.lg, backgroundColor: palette.card },
  delete: {
    width: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.redFill,
  },
}));
