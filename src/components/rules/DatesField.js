import { Calendar } from "react-native-calendars";

import { useAppStore } from "../../store/appStore";
import { formatDate } from "../../utils/dates";
import Chips from "../forms/Chips";
import Field from "../forms/Field";
import CalendarDay from "./CalendarDay";
import CalendarMonthHeader from "./CalendarMonthHeader";

const CALENDAR_THEME = { weekVerticalMargin: 1 };

/** Any number of dates, picked on a calendar. */
export default function DatesField({ label, hint, error, value, onChange }) {
  const weekStart = useAppStore((state) => state.settings.weekStart);
  const toggle = ({ dateString: date }) =>
    onChange(value.includes(date) ? value.filter((other) => other !== date) : [...value, date].sort());
  return (
    <Field label={label} hint={hint} error={error}>
      <Calendar
        hideExtraDays
        firstDay={weekStart}
        markedDates={Object.fromEntries(value.map((date) => [date, { selected: true }]))}
        onDayPress={toggle}
        dayComponent={CalendarDay}
        customHeader={CalendarMonthHeader}
        theme={CALENDAR_THEME}
        style={{ paddingLeft: 0, paddingRight: 0 }}
      />
      {value.length > 0 && (
        <Chips
          multiple
          label="Picked (tap to remove)"
          options={value.map((date) => ({ value: date, label: formatDate(date) }))}
          value={value}
          onChange={onChange}
        />
      )}
    </Field>
  );
}
