import { MOST_LINES } from "../../records/paystub";
import { useFormState } from "../forms/useForm";
import ActionButton from "../ui/ActionButton";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";
import { lineValues } from "./stubForm";
import StubLine from "./StubLine";

/** A stub's earnings lines, to correct, add and remove. */
export default function StubLines({ form, currency, reading }) {
  const keys = useFormState(form, ({ values }) => values.lineKeys);
  const add = () => {
    const { lineKeys, nextLineKey: key } = form.getState().values;
    form.update({ lineKeys: [...lineKeys, key], nextLineKey: key + 1, ...lineValues(key, {}, currency) });
  };
  return (
    <Panel title="Earnings lines">
      {keys.length === 0 ? (
        <Txt variant="small">Optional. With its lines, a paystub can be compared with each kind of pay.</Txt>
      ) : (
        <Stack gap={0}>
          {keys.map((key) => (
            <StubLine key={key} form={form} lineKey={key} currency={currency} reading={reading} />
          ))}
        </Stack>
      )}
      {keys.length < MOST_LINES ? (
        <ActionButton title="Add a line" icon="add" variant="secondary" compact onPress={add} />
      ) : (
        <Txt variant="small">{`A paystub can have at most ${MOST_LINES} lines.`}</Txt>
      )}
    </Panel>
  );
}
