import { useState } from "react";
import { TextInput } from "react-native";

import { space } from "../../constants/tokens";
import Field, { useControlStyles } from "./Field";
import Inline from "../ui/Inline";
import { themedStyles, useTheme } from "../ui/themedStyles";
import Txt from "../ui/Txt";

/** `prefix` and `suffix` are units shown inside the box; `boxStyle` tints it. */
export default function TextField({
  label,
  hint,
  error,
  prefix,
  suffix,
  value,
  onChange,
  boxStyle,
  ...props
}) {
  const { palette } = useTheme();
  const controlStyles = useControlStyles();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <Inline
        gap={space.xs}
        style={[controlStyles.box, boxStyle, isFocused && styles.focused, error && controlStyles.invalid]}
      >
        {prefix ? <Txt color="textSoft">{prefix}</Txt> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={palette.textFaint}
          maxFontSizeMultiplier={2}
          {...props}
          style={[controlStyles.text, styles.input]}
        />
        {suffix ? <Txt color="textSoft">{suffix}</Txt> : null}
      </Inline>
    </Field>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  focused: { borderColor: palette.blue, backgroundColor: palette.card },
  // The box shows the focus, so the browser's own ring is switched off.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: space.md,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
