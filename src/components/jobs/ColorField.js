import { StyleSheet } from "react-native";

import { JOB_COLORS, corner } from "../../constants/tokens";
import Field from "../forms/Field";
import Icon from "../ui/Icon";
import Inline from "../ui/Inline";
import Tappable from "../ui/Tappable";

export default function ColorField({ value, onChange }) {
  return (
    <Field label="Color">
      <Inline wrap role="radiogroup" aria-label="Color">
        {JOB_COLORS.map(({ name, value: color }) => (
          <Tappable
            key={name}
            role="radio"
            label={name}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.swatch, { backgroundColor: color }]}
          >
            {color === value && <Icon name="checkmark" size={22} color="onDark" />}
          </Tappable>
        ))}
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: "center", justifyContent: "center", borderRadius: corner.field },
});
