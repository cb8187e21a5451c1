import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { MINUTE_MS } from "../../utils/calendar";
import { formatClock, formatDate } from "../../utils/dates";
import { uses24hourClock } from "../../utils/locale";
import ActionButton from "../ui/ActionButton";
import BottomSheet from "../ui/BottomSheet";
import { useTheme } from "../ui/themedStyles";
import { showError } from "../ui/toasts";
import PickerButton from "./PickerButton";

const phonesToday = () =>
  new Date(Date.now() - new Date().getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 10);

// The pickers run in UTC, where a date or a clock reading means the same wherever the phone is.
const MODES = {
  date: {
    icon: "calendar-outline",
    iosDisplay: "inline",
    format: formatDate,
    blank: phonesToday,
    toDate: (date) => new Date(`${date}T12:00:00Z`),
    fromDate: (picked) => picked.toISOString().slice(0, 10),
  },
  time: {
    icon: "time-outline",
    iosDisplay: "spinner",
    format: formatClock,
    blank: () => "12:00",
    toDate: (time) => new Date(`2020-01-01T${time}:00Z`),
    fromDate: (picked) => picked.toISOString().slice(11, 16),
  },
};

/** The platform's picker for a "YYYY-MM-DD" date or an "HH:MM" time. */
export default function WhenControl({ mode, label, value, invalid, boxStyle, onChange }) {
  const { scheme, palette } = useTheme();
  const { icon, iosDisplay, format, blank, toDate, fromDate } = MODES[mode];
  const [picked, setPicked] = useState(null);

  const open = () => {
    const initial = toDate(value ?? blank());
    if (Platform.OS === "ios") return setPicked(initial);
    DateTimePickerAndroid.open({
      mode,
      value: initial,
      timeZoneName: "UTC",
      is24Hour: uses24hourClock(),
      onError: () => showError(new Error(`The ${mode} picker did not open. Try again.`)),
      onValueChange: (_, date) => onChange(fromDate(date)),
    });
  };

  return (
    <>
      <PickerButton
        label={label}
        text={value && format(value)}
        icon={icon}
        invalid={invalid}
        boxStyle={boxStyle}
        onPress={open}
      />
      {picked && (
        <BottomSheet title={label} onClose={() => setPicked(null)}>
          <DateTimePicker
            mode={mode}
            display={iosDisplay}
            value={picked}
            timeZoneName="UTC"
            themeVariant={scheme}
            accentColor={palette.blue}
            onValueChange={(_, date) => setPicked(date)}
            style={styles.picker}
          />
          <ActionButton
            title="Done"
            onPress={() => {
              setPicked(null);
              onChange(fromDate(picked));
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
