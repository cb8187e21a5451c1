import { corner } from "../../constants/tokens";
import { formatDate } from "../../utils/dates";
import Tappable from "../ui/Tappable";
import Txt from "../ui/Txt";
import { themedStyles } from "../ui/theme";

export default function CalendarDay({ date, marking, onPress }) {
  const styles = useStyles();
  const isPicked = Boolean(marking?.selected);
  return (
    <Tappable
      role="checkbox"
      label={formatDate(date.dateString)}
      aria-checked={isPicked}
      onPress={() => onPress(date)}
      style={[styles.day, isPicked && styles.picked]}
    >
      <Txt variant="strong" color={isPicked ? "onDark" : "text"} maxFontSizeMultiplier={1.3}>
        {date.day}
      </Txt>
    </Tappable>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  day: {
    alignSelf: "stretch",
    minWidth: 0,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.md,
  },
  picked: { backgroundColor: palette.blueFill },
}));
