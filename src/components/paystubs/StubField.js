import { wrongSum } from "../../paystub/check/workedOut";
import { DATE_FIELDS } from "../../records/paystub";
import { wrongSumText } from "../../words/earningsLineWords";
import AmountField from "../forms/AmountField";
import HoursField from "../forms/HoursField";
import { useField, useFormPreview, useFormState } from "../forms/useForm";
import WhenField from "../forms/WhenField";
import Inline from "../ui/Inline";
import Notice from "../ui/Notice";
import Pill from "../ui/Pill";
import Stack from "../ui/Stack";
import { themedStyles } from "../ui/themedStyles";
import { doubtfulFields, typedTotal } from "./stubForm";

const WORKED_OUT = "Follows the other figures, until you type your own.";

/** One of a stub's totals or dates. It is marked while the reader doubts it, or its parts give another sum. */
export default function StubField({ form, name, label, hint, currency, reading }) {
  const styles = useStyles();
  const field = useField(form, name);
  const isDate = DATE_FIELDS.includes(name);
  const workedOut = useFormState(form, ({ values, record }) =>
    values.workedOut.includes(name) ? typedTotal(name, record[name], currency) : null,
  );
  const isDoubtful = useFormState(form, ({ record }) => doubtfulFields(reading, record).includes(name));
  const otherSum = useFormPreview(form, ({ record }) => (isDate ? null : wrongSum(record, name)));

  const type = (value) => {
    const stillWorkedOut = form.getState().values.workedOut.filter((other) => other !== name);
    form.update({ [name]: value, workedOut: stillWorkedOut });
  };
  const props = {
    label,
    hint: workedOut === null ? hint : WORKED_OUT,
    value: workedOut ?? field.value,
    error: field.error,
    onChange: type,
    boxStyle: isDoubtful && styles.doubtful,
  };
  return (
    <Stack gap={6}>
      {isDate ? (
        <WhenField optional {...props} />
      ) : name === "grossMinor" ? (
        <AmountField currency={currency} {...props} />
      ) : (
        <HoursField {...props} />
      )}
      {isDoubtful && (
        <Inline>
          <Pill icon="warning" tone="warning" label={`Check ${label.toLowerCase()}`} />
        </Inline>
      )}
      {otherSum !== null && <Notice tone="warning">{wrongSumText(name, otherSum, currency)}</Notice>}
    </Stack>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  doubtful: { borderColor: tones.warning.ink, backgroundColor: tones.warning.ground },
}));
