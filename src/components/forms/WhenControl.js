import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { deviceRegion } from "../../device/region";
import { formatClock, formatDate } from "../../utils/dates";
import { localDate } from "../../utils/zones";
import ActionButton from "../ui/ActionButton";
import BottomSheet from "../ui/BottomSheet";
import PickerButton from "./PickerButton";
import { useTheme } from "../ui/theme";

// The pickers run in UTC, where a date or a clock reading means the same wherever the phone is.
const MODES = {
  date: {
    icon: "calendar-outline",
    iosDisplay: "inline",
    format: formatDate,
    toDate: (date) => new Date(`${date ?? localDate(Date.now(), "UTC")}T12:00:00Z`),
    fromDate: (picked) => picked.toISOString().slice(0, 10),
  },
  time: {
    icon: "time-outline",
    iosDisplay: "spinner",
    format: formatClock,
    toDate: (time) => new Date(`2020-01-01T${time ?? "12:00"}:00Z`),
    fromDate: (picked) => picked.toISOString().slice(11, 16),
  },
};

/** The platform's picker for a "YYYY-MM-DD" date or an "HH:MM" time. */
export default function WhenControl({ mode, label, value, invalid, boxStyle, onChange }) {
  const { scheme, palette } = useTheme();
  const { icon, iosDisplay, format, toDate, fromDate } = MODES[mode];
  const [picked, setPicked] = useState(null);

  const open = () => {
    if (Platform.OS === "ios") return setPicked(toDate(value));
    DateTimePickerAndroid.open({
      mode,
      value: toDate(value),
      timeZoneName: "UTC",
      is24Hour: deviceRegion().uses24hourClock,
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
