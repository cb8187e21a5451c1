import ActionButton from "../ui/ActionButton";
import Field from "./Field";
import Inline from "../ui/Inline";
import Stack from "../ui/Stack";
import WhenControl from "./WhenControl";

/** A date, or with `mode="time"` a clock time. An `optional` one can be cleared to null. */
export default function WhenField({
  mode = "date",
  label,
  hint,
  error,
  optional = false,
  value,
  onChange,
  boxStyle,
}) {
  const control = (
    <WhenControl
      mode={mode}
      label={label}
      value={value}
      invalid={Boolean(error)}
      boxStyle={boxStyle}
      onChange={onChange}
    />
  );
  return (
    <Field label={label} hint={hint} error={error}>
      {optional ? (
        <Inline>
          <Stack grow>{control}</Stack>
          {value ? (
            <ActionButton
              title="Clear"
              label={`Clear ${label}`}
              variant="outline"
              compact
              onPress={() => onChange(null)}
            />
          ) : null}
        </Inline>
      ) : (
        control
      )}
    </Field>
  );
}
