import { StyleSheet, View } from "react-native";
// The package's index would also load its agenda, timeline and lists.
import Calendar from "react-native-calendars/src/calendar";

import { space } from "../../constants/tokens";
import { FIRST_DATE, LAST_DATE, addDays, startOfWeek } from "../../utils/calendar";
import { formatMonth, formatWeekday } from "../../utils/dates";
import DayMarker from "./DayMarker";
import Inline from "./Inline";
import MonthDay from "./MonthDay";
import Stack from "./Stack";
import Stepper from "./Stepper";
import Txt from "./Txt";

const CALENDAR_THEME = { weekVerticalMargin: 1, calendarBackground: "transparent" };

// The library's own header has arrows with no names, and English months.
const NoHeader = () => null;

const datesFrom = (start, length) => Array.from({ length }, (_, days) => addDays(start, days));

/**
 * The days of `month` ("YYYY-MM"). `marks` lists each date's markers and `legend` those to explain:
 * a marker is a `label` and a DayMarker's props. With `multiple`, the days are checkboxes.
 */
export default function MonthGrid({
  month,
  onMonthChange,
  weekStart,
  today,
  selected = [],
  multiple = false,
  marks = {},
  legend = [],
  onPressDay,
}) {
  const first = `${month}-01`;
  const stepTo = (date) =>
    date >= FIRST_DATE && date <= LAST_DATE ? () => onMonthChange(date.slice(0, 7)) : null;
  const markings = datesFrom(first, 31).map((date) => [
    date,
    { markers: marks[date] ?? [], isSelected: selected.includes(date), isToday: date === today, multiple },
  ]);
  return (
    <Stack>
      <Stepper
        unit="month"
        title={formatMonth(month)}
        onEarlier={stepTo(addDays(first, -1))}
        onLater={stepTo(addDays(first, 31))}
      />
      <Inline aria-hidden gap={0}>
        {datesFrom(startOfWeek(first, weekStart), 7).map((date) => (
          <Txt
            key={date}
            variant="caption"
            center
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={styles.weekday}
          >
            {formatWeekday(date)}
          </Txt>
        ))}
      </Inline>
      <Calendar
        key={month}
        current={first}
        hideExtraDays
        firstDay={weekStart}
        markedDates={Object.fromEntries(markings)}
        onDayPress={({ dateString }) => onPressDay(dateString)}
        dayComponent={MonthDay}
        customHeader={NoHeader}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
      {legend.length > 0 ? (
        <Inline wrap gap={space.md}>
          {legend.map((marker, index) => (
            <Inline key={index} gap={space.xs} style={styles.entry}>
              <View style={styles.sign}>
                <DayMarker {...marker} />
              </View>
              <Txt variant="caption" style={styles.entry}>
                {marker.label}
              </Txt>
            </Inline>
          ))}
        </Inline>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  entry: { flexShrink: 1 },
  sign: { height: 14, justifyContent: "center" },
});
