import { StyleSheet } from "react-native";

import { corner, space, typeScale } from "../../constants/tokens";
import { useErrorScroll } from "../ui/errorScroll";
import Icon from "../ui/Icon";
import Inline from "../ui/Inline";
import Stack from "../ui/Stack";
import { themedStyles } from "../ui/themedStyles";
import Txt from "../ui/Txt";

/** A control under its label, with its error or else its hint beneath. */
export default function Field({ label, hint, error, children }) {
  const box = useErrorScroll(Boolean(error));
  return (
    <Stack ref={box} gap={6}>
      {label ? <Txt variant="label">{label}</Txt> : null}
      {children}
      {error ? (
        <Inline role="alert" gap={space.xs} style={styles.error}>
          <Icon name="alert-circle" size={17} color="red" />
          <Txt variant="small" color="red" style={styles.errorText}>
            {error}
          </Txt>
        </Inline>
      ) : null}
      {hint && !error ? <Txt variant="small">{hint}</Txt> : null}
    </Stack>
  );
}

/** The tinted box and the lettering that every control shares. */
export const useControlStyles = themedStyles(({ palette }) => ({
  box: {
    minHeight: 50,
    paddingHorizontal: space.md,
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.field,
  },
  invalid: { borderColor: palette.red },
  text: { fontFamily: typeScale.strong.fontFamily, fontSize: 16, color: palette.text },
}));

const styles = StyleSheet.create({
  error: { alignItems: "flex-start" },
  errorText: { flex: 1 },
});
