import ActionButton from "../components/ui/ActionButton";
import AmountField from "../components/forms/AmountField";
import Page from "../components/ui/Page";
import Panel from "../components/ui/Panel";
import TextField from "../components/forms/TextField";
import { offerUndo } from "../components/ui/toasts";
import { useEditor } from "../components/forms/useEditor";
import { parseFields, useWholeForm } from "../components/forms/useForm";
import WhenField from "../components/forms/WhenField";
import { newId } from "../device/ids";
import { validateBonus } from "../records/bonus";
import { useJob } from "../store/appStore";
import { deleteBonus, saveBonus } from "../store/actions/bonuses";
import { parseAmount, plainAmount } from "../utils/money";

/** Edits `bonus`, or adds one on `date`. It is tied to no shift. */
export default function BonusEditorScreen({ route }) {
  const { jobId, date, bonus } = route.params;
  const { name, currency } = useJob(jobId);
  const form = useWholeForm(
    () => ({
      id: newId(),
      jobId,
      date,
      note: "",
      ...bonus,
      amountMinor: plainAmount(bonus?.amountMinor, currency),
    }),
    (values) => {
      const { parsed, errors } = parseFields(values, { amountMinor: (text) => parseAmount(text, currency) });
      const record = { ...values, ...parsed, note: values.note.trim() };
      return { record, errors: { ...validateBonus(record, currency), ...errors } };
    },
  );
  const { save, finish } = useEditor(form);
  const remove = async () => offerUndo("Bonus deleted", await deleteBonus(bonus));

  return (
    <Page
      tag={name}
      title={bonus ? "Edit bonus" : "New bonus"}
      footer={<ActionButton title="Save bonus" icon="checkmark" onPress={() => save(saveBonus)} />}
    >
      <Panel>
        <AmountField label="Amount" currency={currency} {...form.field("amountMinor")} />
        <WhenField
          label="Date"
          hint="It is added to this date's period, and never enters an average overtime rate."
          {...form.field("date")}
        />
        <TextField label="Note" multiline {...form.field("note")} />
      </Panel>
      {bonus && (
        <ActionButton
          title="Delete bonus"
          icon="trash-outline"
          variant="dangerOutline"
          onPress={() => finish(remove)}
        />
      )}
    </Page>
  );
}
