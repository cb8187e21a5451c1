import { StyleSheet, unstable_createElement as createElement } from "react-native-web";

import { FIRST_DATE, LAST_DATE } from "../../utils/calendar";
import { useControlStyles } from "./Field";

export default function WhenControl({ mode, label, value, invalid, boxStyle, onChange }) {
  const controlStyles = useControlStyles();
  return createElement("input", {
    type: mode,
    "aria-label": label,
    "aria-invalid": invalid,
    value: value ?? "",
    ...(mode === "date" && { min: FIRST_DATE, max: LAST_DATE }),
    onChange: (event) => onChange(event.target.value || null),
    style: [controlStyles.box, controlStyles.text, styles.input, boxStyle, invalid && controlStyles.invalid],
  });
}

const styles = StyleSheet.create({
  input: {
    boxSizing: "border-box",
    width: "100%",
    minWidth: 0,
    borderStyle: "solid",
    fontSize: 15,
    paddingRight: 6,
  },
});
