import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Platform, View } from "react-native";

import { space } from "../../constants/tokens";
import ActionButton from "../ui/ActionButton";
import BottomSheet from "../ui/BottomSheet";
import Field, { useControlStyles } from "./Field";
import Icon from "../ui/Icon";
import { themedStyles, useTheme } from "../ui/themedStyles";
import PickerButton from "./PickerButton";

/** One of `options`, which are `{ value, label }`. */
export default function SelectField({ label, hint, error, options, value, onChange }) {
  const { palette } = useTheme();
  const controlStyles = useControlStyles();
  const styles = useStyles();
  // The picker knows options by position, since the browser would turn other values into strings.
  const selected = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );
  const [wheelAt, setWheelAt] = useState(null);
  const choose = (index) => index !== selected && onChange(options[index].value);

  const picker = (index, onPick, props) => (
    <Picker selectedValue={String(index)} onValueChange={(picked) => onPick(Number(picked))} {...props}>
      {options.map((option, position) => (
        <Picker.Item key={position} label={option.label} value={String(position)} />
      ))}
    </Picker>
  );

  const controls = {
    web: () => (
      <View>
        {picker(selected, choose, {
          "aria-label": label,
          style: [controlStyles.box, controlStyles.text, styles.select],
        })}
        <View style={styles.arrow}>
          <Icon name="chevron-down" size={18} />
        </View>
      </View>
    ),
    android: () => (
      <View style={[controlStyles.box, styles.dropdownBox]}>
        {picker(selected, choose, {
          accessibilityLabel: label,
          prompt: label,
          style: styles.dropdown,
          dropdownIconColor: palette.textSoft,
        })}
      </View>
    ),
    // On iOS the picker is a tall wheel, so it goes in a sheet, and the choice counts on Done.
    ios: () => (
      <PickerButton label={label} text={options[selected].label} onPress={() => setWheelAt(selected)} />
    ),
  };

  return (
    <Field label={label} hint={hint} error={error}>
      {controls[Platform.OS]()}
      {wheelAt !== null && (
        <BottomSheet title={label} onClose={() => setWheelAt(null)}>
          {picker(wheelAt, setWheelAt, { accessibilityLabel: label, itemStyle: { color: palette.text } })}
          <ActionButton
            title="Done"
            onPress={() => {
              setWheelAt(null);
              choose(wheelAt);
            }}
          />
        </BottomSheet>
      )}
    </Field>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  select: { width: "100%", paddingRight: 36, appearance: "none", textOverflow: "ellipsis" },
  arrow: {
    position: "absolute",
    top: 0,
    bottom: 0,
    right: space.md,
    justifyContent: "center",
    pointerEvents: "none",
  },
  dropdownBox: { paddingHorizontal: 0, justifyContent: "center" },
  dropdown: { color: palette.text },
}));
