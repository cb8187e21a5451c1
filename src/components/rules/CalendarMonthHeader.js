import { StyleSheet } from "react-native";

import { space } from "../../constants/tokens";
import { WEEKDAY_NAMES } from "../../utils/dates";
import Inline from "../ui/Inline";
import Stack from "../ui/Stack";
import Stepper from "../ui/Stepper";
import Txt from "../ui/Txt";

/** In place of the calendar's own header, whose arrows have no names for a screen reader. */
export default function CalendarMonthHeader({ month, addMonth, firstDay }) {
  return (
    <Stack style={styles.header}>
      <Stepper
        unit="month"
        title={month.toString("MMMM yyyy")}
        onEarlier={() => addMonth(-1)}
        onLater={() => addMonth(1)}
      />
      <Inline aria-hidden gap={0}>
        {WEEKDAY_NAMES.map((name, index) => (
          <Txt key={name} variant="caption" center style={styles.weekday}>
            {WEEKDAY_NAMES[(index + firstDay) % 7].slice(0, 2)}
          </Txt>
        ))}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.xs },
  weekday: { flex: 1 },
});
