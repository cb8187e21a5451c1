import { StyleSheet } from "react-native";

import { space } from "../../constants/tokens";
import { MOST_PARTS } from "../../records/shift";
import Field from "../forms/Field";
import RepeatedTimeChoice from "../forms/RepeatedTimeChoice";
import FormField from "../forms/FormField";
import TextField from "../forms/TextField";
import { useFormState } from "../forms/useForm";
import WhenField from "../forms/WhenField";
import ActionButton from "../ui/ActionButton";
import Columns from "../ui/Columns";
import Inline from "../ui/Inline";
import Stack from "../ui/Stack";
import { useFormList } from "./useFormList";

const MINUTES = { suffix: "min", placeholder: "0", inputMode: "numeric" };

/** A shift's unpaid break: one total, or each break with the time it began. */
export default function ShiftBreaks({ form, needsTimes }) {
  const breaks = useFormList(form, "breaks");
  const totalError = useFormState(form, ({ shown }) => shown.breakMinutes);
  const { rows } = breaks;
  const add = () =>
    breaks.add({
      time: null,
      pick: null,
      minutes: rows.length === 0 ? form.getState().values.breakMinutes : "",
    });
  const remove = (index) =>
    rows.length === 1 ? form.update({ breaks: [], breakMinutes: rows[0].minutes }) : breaks.remove(index);

  if (rows.length === 0) {
    return (
      <Field error={totalError} hint={needsTimes ? "This job has a rule that needs the break's time." : null}>
        <Inline gap={space.md} style={styles.total}>
          <Stack grow>
            <FormField form={form} name="breakMinutes" label="Unpaid break" error={null} {...MINUTES} />
          </Stack>
          <ActionButton
            title="Timed break"
            label="Add a timed break"
            variant="outline"
            compact
            style={styles.button}
            onPress={add}
          />
        </Inline>
      </Field>
    );
  }

  return (
    <Field error={totalError ?? breaks.error}>
      {rows.map((_, index) => (
        <Stack key={index} style={styles.row}>
          <Columns>
            <WhenField mode="time" label={`Break ${index + 1} began at`} {...breaks.field(index, "time")} />
            <TextField label={`Break ${index + 1} length`} {...MINUTES} {...breaks.field(index, "minutes")} />
          </Columns>
          <RepeatedTimeChoice
            form={form}
            name={`breaks.${index}.time`}
            label="break"
            {...breaks.field(index, "pick")}
          />
          <ActionButton
            title={rows.length === 1 ? "Remove its time" : `Remove break ${index + 1}`}
            variant="outline"
            compact
            onPress={() => remove(index)}
          />
        </Stack>
      ))}
      {rows.length < MOST_PARTS && (
        <ActionButton title="Add a timed break" icon="add" variant="secondary" compact onPress={add} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: "flex-end" },
  button: { minHeight: 50, paddingHorizontal: space.sm },
  row: { paddingBottom: space.sm },
});
