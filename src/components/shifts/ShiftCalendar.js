import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { space } from "../../constants/tokens";
import { useAppStore } from "../../store/appStore";
import { loadMonth } from "../../store/queries/shiftLists";
import { useQuery } from "../../store/queries/useQuery";
import { formatDay } from "../../utils/dates";
import ActionButton from "../ui/ActionButton";
import Inline from "../ui/Inline";
import MonthGrid from "../ui/MonthGrid";
import Panel from "../ui/Panel";
import Txt from "../ui/Txt";
import CalendarDayCards from "./CalendarDayCards";
import { calendarMarks } from "./calendarMarks";

/** A month of the jobs' shifts, opening on `today`, over the chosen day's. `onAdd(date)` adds one, if given. */
export default function ShiftCalendar({ jobIds, today, onAdd }) {
  const weekStart = useAppStore((state) => state.settings.weekStart);
  const [chosen, setChosen] = useState(null);
  const date = chosen ?? today;
  const month = date.slice(0, 7);
  const { data: ledgers, isStale } = useQuery(loadMonth, jobIds, month);
  const { marks, legend } = calendarMarks(ledgers ?? [], month);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <Panel testID={isStale ? undefined : "calendar"} style={styles.month}>
        <MonthGrid
          month={month}
          onMonthChange={(next) => setChosen(today.startsWith(next) ? null : `${next}-01`)}
          weekStart={weekStart}
          today={today}
          selected={[date]}
          marks={marks}
          legend={legend}
          onPressDay={setChosen}
        />
      </Panel>
      <Inline spread wrap>
        <Txt variant="heading" role="heading" aria-level={2} aria-live="polite">
          {formatDay(date)}
        </Txt>
        {onAdd && (
          <ActionButton
            compact
            title="Add on this day"
            icon="add"
            variant="secondary"
            onPress={() => onAdd(date)}
          />
        )}
      </Inline>
      {!isStale && <CalendarDayCards ledgers={ledgers} date={date} today={today} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.edge, paddingTop: space.sm, paddingBottom: space.xxl },
  month: { padding: space.sm },
});
