import { ScrollView, View } from "react-native";

import { corner, space } from "../../constants/tokens";
import Field from "./Field";
import Tappable from "../ui/Tappable";
import { themedStyles } from "../ui/themedStyles";
import Txt from "../ui/Txt";

/**
 * A choice among `options` (`{ value, label, name }`, where `name` is what a screen reader says).
 * With `multiple`, `value` is a list. `strip` keeps them on one scrolling line, with no visible label.
 */
export default function Chips({
  label,
  hint,
  error,
  options,
  multiple = false,
  strip = false,
  value,
  onChange,
}) {
  const styles = useStyles();
  const isChosen = (option) => (multiple ? value.includes(option.value) : value === option.value);
  const choose = (option) => {
    if (!multiple) onChange(option.value);
    else
      onChange(isChosen(option) ? value.filter((item) => item !== option.value) : [...value, option.value]);
  };

  const group = (
    <View
      role={multiple ? "group" : "radiogroup"}
      aria-label={label}
      style={[styles.group, !strip && styles.wrap]}
    >
      {options.map((option) => (
        <Tappable
          key={String(option.value)}
          repeats
          role={multiple ? "checkbox" : "radio"}
          label={option.name ?? option.label}
          aria-checked={isChosen(option)}
          onPress={() => choose(option)}
          style={[styles.chip, strip && styles.stripChip, isChosen(option) && styles.chosen]}
        >
          <Txt
            variant="strong"
            color={isChosen(option) ? "onDark" : "textSoft"}
            numberOfLines={strip ? 1 : undefined}
            center
          >
            {option.label}
          </Txt>
        </Tappable>
      ))}
    </View>
  );

  return strip ? (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      {group}
    </ScrollView>
  ) : (
    <Field label={label} hint={hint} error={error}>
      {group}
    </Field>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  group: { flexDirection: "row", gap: space.sm },
  wrap: { flexWrap: "wrap" },
  strip: { flexGrow: 0 },
  chip: {
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: space.md,
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  stripChip: { maxWidth: 200 },
  chosen: { borderColor: palette.blueFill, backgroundColor: palette.blueFill },
}));
