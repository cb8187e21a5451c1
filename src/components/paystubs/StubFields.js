import AmountField from "../forms/AmountField";
import Inline from "../ui/Inline";
import Panel from "../ui/Panel";
import Pill from "../ui/Pill";
import Stack from "../ui/Stack";
import TextField from "../forms/TextField";
import WhenField from "../forms/WhenField";
import { themedStyles } from "../ui/theme";

const HOURS = { Control: TextField, inputMode: "decimal", suffix: "h" };
const DATE = { Control: WhenField, optional: true };

export const PAY_INPUTS = [
  { name: "grossMinor", label: "Gross pay", Control: AmountField, hint: "Before taxes and deductions." },
  { name: "regularHours", label: "Regular hours", ...HOURS },
  { name: "otHours", label: "Overtime hours", ...HOURS },
  {
    name: "totalHours",
    label: "Total hours",
    ...HOURS,
    hint: "With paid leave. Leave blank what is not printed.",
  },
];

export const DATE_INPUTS = [
  { name: "periodStart", label: "Period start", ...DATE },
  { name: "periodEnd", label: "Period end", ...DATE },
  { name: "payDate", label: "Pay date", ...DATE },
];

/** `doubtful` names the fields to highlight. */
export default function StubFields({ title, inputs, form, currency, doubtful }) {
  const styles = useStyles();
  return (
    <Panel title={title}>
      {inputs.map(({ name, Control, ...props }) => (
        <Stack key={name} gap={6}>
          <Control
            {...props}
            {...(Control === AmountField && { currency })}
            {...form.field(name)}
            boxStyle={doubtful.includes(name) && styles.doubtful}
          />
          {doubtful.includes(name) && (
            <Inline>
              <Pill icon="warning" tone="warning" label={`Check ${props.label.toLowerCase()}`} />
            </Inline>
          )}
        </Stack>
      ))}
    </Panel>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  doubtful: { borderColor: tones.warning.ink, backgroundColor: tones.warning.ground },
}));
