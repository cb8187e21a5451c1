import { View } from "react-native";

import { corner } from "../../constants/tokens";
import { formatDate } from "../../utils/dates";
import DayMarker from "./DayMarker";
import Tappable from "./Tappable";
import { themedStyles } from "./themedStyles";
import Txt from "./Txt";

/** One day of a MonthGrid, with the props that the calendar library gives it. */
export default function MonthDay({ date, marking, onPress }) {
  const styles = useStyles();
  const { markers, isSelected, isToday, multiple } = marking;
  const edge = markers.find(({ shape }) => shape === "edge");
  const words = [formatDate(date.dateString), isToday && "today", ...markers.map(({ label }) => label)];
  return (
    <Tappable
      repeats
      role={multiple ? "checkbox" : "button"}
      label={words.filter(Boolean).join(", ")}
      {...(multiple ? { "aria-checked": isSelected } : { accessibilityState: { selected: isSelected } })}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      {edge ? (
        <View style={styles.edge}>
          <DayMarker {...edge} />
        </View>
      ) : null}
      <Txt
        variant="strong"
        color={isSelected ? "onDark" : isToday ? "blue" : "text"}
        center
        maxFontSizeMultiplier={1.3}
        style={[styles.number, isToday && styles.today, isSelected && styles.selected]}
      >
        {date.day}
      </Txt>
      <View style={styles.markers}>
        {markers.map((marker, index) => (marker === edge ? null : <DayMarker key={index} {...marker} />))}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  day: { alignSelf: "stretch", minWidth: 0, alignItems: "center", gap: 2, paddingTop: 2 },
  edge: { position: "absolute", top: 4, bottom: 4, left: -1 },
  number: {
    width: 32,
    paddingVertical: 3,
    overflow: "hidden",
    borderRadius: corner.md,
    borderWidth: 1.5,
    borderColor: "transparent",
  },
  today: { borderColor: palette.blue },
  selected: { backgroundColor: palette.blueFill },
  markers: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minHeight: 11,
  },
}));
