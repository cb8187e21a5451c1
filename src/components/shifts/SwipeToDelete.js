import { useRef } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import Icon from "../ui/Icon";
import { themedStyles } from "../ui/themedStyles";
import Txt from "../ui/Txt";

const ACTION_WIDTH = 110;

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

/** A row that a swipe to the left deletes. It slides back once `onDelete` is over, in case the row is still there. */
export default function SwipeToDelete({ onDelete, onDragChange, children }) {
  const styles = useStyles();
  const swipeable = useRef(null);
  const remove = async () => {
    await onDelete();
    swipeable.current?.close();
  };
  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderDelete}
      rightThreshold={ACTION_WIDTH * 0.8}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onDragChange(true)}
      onSwipeableClose={() => onDragChange(false)}
      onSwipeableOpen={remove}
      childrenContainerStyle={styles.row}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  row: { backgroundColor: palette.card },
  delete: {
    width: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.redFill,
  },
}));
