import { StyleSheet } from "react-native";

import { JOB_COLORS, corner, palette, space } from "../../constants/tokens";
import Field from "../ui/Field";
import Icon from "../ui/Icon";
import Inline from "../ui/Inline";
import Tappable from "../ui/Tappable";

export default function ColorField({ value, onChange }) {
  return (
    <Field label="Color">
      <Inline wrap gap={space.sm} role="radiogroup" aria-label="Color">
        {JOB_COLORS.map((color) => (
          <Tappable
            key={color.value}
            role="radio"
            label={color.name}
            aria-checked={color.value === value}
            onPress={() => onChange(color.value)}
            style={[styles.swatch, { backgroundColor: color.value }]}
          >
            {color.value === value && <Icon name="checkmark" size={22} color={palette.onDark} />}
          </Tappable>
        ))}
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: "center", justifyContent: "center", borderRadius: corner.field },
});
