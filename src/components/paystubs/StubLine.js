import { Platform } from "react-native";

import { labelText, printedFigures, wrongProductText } from "../../words/earningsLineWords";
import AmountField from "../forms/AmountField";
import FormField from "../forms/FormField";
import HoursField from "../forms/HoursField";
import RateField from "../forms/RateField";
import { useFormState } from "../forms/useForm";
import ActionButton from "../ui/ActionButton";
import Columns from "../ui/Columns";
import Fold from "../ui/Fold";
import Inline from "../ui/Inline";
import Pill from "../ui/Pill";
import Txt from "../ui/Txt";
import { isDoubtfulLine, lineField } from "./stubForm";

// A correction is negative, and neither phone's decimal pad has a minus.
const SIGNED = Platform.select({
  ios: { inputMode: undefined, keyboardType: "numbers-and-punctuation" },
  android: { inputMode: undefined, keyboardType: "numeric" },
});

/** One earnings line, which opens into its fields. */
export default function StubLine({ form, lineKey, currency, reading }) {
  const line = useFormState(form, ({ lines }) => lines[lineKey]);
  const isNew = useFormState(form, ({ values }) => lineKey >= values.stub.lines.length);
  const hasError = useFormState(form, ({ shown }) =>
    Object.keys(shown).some((name) => name.startsWith(lineField(lineKey, ""))),
  );
  if (!line) return null;

  const title = line.label === "" && isNew ? "New line" : labelText(line.label);
  const field = (name, label) => ({ form, name: lineField(lineKey, name), label });
  const remove = () =>
    form.update({ lineKeys: form.getState().values.lineKeys.filter((key) => key !== lineKey) });
  const summary =
    line.product !== null ? (
      <Txt variant="small" color="warning">
        {wrongProductText(line.product, currency)}
      </Txt>
    ) : isDoubtfulLine(reading, lineKey, line) ? (
      <Inline>
        <Pill icon="warning" tone="warning" label="Check this line" />
      </Inline>
    ) : null;

  return (
    <Fold
      title={title}
      detail={printedFigures(line, currency)}
      summary={summary}
      startsOpen={isNew}
      hasError={hasError}
      divided
    >
      <FormField {...field("label", "Label")} autoCorrect={false} />
      <Columns minWidth={110}>
        <FormField {...field("hours", "Hours")} as={HoursField} />
        <FormField {...field("rateMinor", "Rate")} as={RateField} currency={currency} />
      </Columns>
      <FormField {...field("amountMinor", "Amount")} as={AmountField} currency={currency} {...SIGNED} />
      <ActionButton
        title="Remove line"
        label={`Remove line: ${title}`}
        variant="dangerOutline"
        compact
        onPress={remove}
      />
    </Fold>
  );
}
