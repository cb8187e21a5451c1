import { useState } from "react";

import AmountField from "../components/forms/AmountField";
import FormField from "../components/forms/FormField";
import { useEditor } from "../components/forms/useEditor";
import { parseFields, useForm } from "../components/forms/useForm";
import WhenField from "../components/forms/WhenField";
import BonusEffect from "../components/shifts/BonusEffect";
import ActionButton from "../components/ui/ActionButton";
import Page from "../components/ui/Page";
import Panel from "../components/ui/Panel";
import { offerUndo } from "../components/ui/toasts";
import { newId } from "../device/ids";
import { BONUS, validateBonus } from "../records/bonus";
import { deleteBonus, saveBonus } from "../store/actions/bonuses";
import { useJob } from "../store/appStore";
import { loadPeriodAt } from "../store/queries/ledgers";
import { isWithin } from "../utils/calendar";
import { formatDay, formatRange } from "../utils/dates";
import { formatMoney, parseAmount, typedAmount } from "../utils/money";

function readBonus(values, currency) {
  const { parsed, errors } = parseFields(values, { amountMinor: (text) => parseAmount(text, currency) });
  const record = { ...values, ...parsed, note: values.note.trim() };
  return { record, errors: { ...validateBonus(record, currency), ...errors } };
}

/** Edits `bonus`, or adds one on `date`. It is tied to no shift. */
export default function BonusEditorScreen({ route }) {
  const { jobId, date, bonus } = route.params;
  const [job] = useState(useJob(jobId));
  const { currency } = job;
  const form = useForm(
    () => ({
      ...(bonus ?? BONUS.blank({ id: newId(), jobId, date })),
      amountMinor: typedAmount(bonus?.amountMinor, currency),
    }),
    (values) => readBonus(values, currency),
  );
  const { save, finish } = useEditor(form);

  const saveRecord = async (record) => {
    const period = await loadPeriodAt(job, record.date);
    const undo = await saveBonus(record, {
      seen: { bonuses: bonus ? [bonus] : [], jobs: [{ id: jobId, currency }] },
    });
    // The screen beneath shows the period that the bonus was opened from.
    if (!isWithin(bonus?.date ?? date, period))
      offerUndo(`Bonus saved to the period ${formatRange(period)}`, undo);
    return undo;
  };
  const remove = async () =>
    offerUndo(
      `Deleted the ${formatMoney(bonus.amountMinor, currency)} bonus of ${formatDay(bonus.date)}`,
      await deleteBonus(bonus),
    );

  return (
    <Page
      tag={job.name}
      title={bonus ? "Edit bonus" : "New bonus"}
      footer={<ActionButton title="Save bonus" icon="checkmark" onPress={() => save(saveRecord)} />}
    >
      <Panel>
        <FormField form={form} name="amountMinor" as={AmountField} label="Amount" currency={currency} />
        <FormField
          form={form}
          name="date"
          as={WhenField}
          label="Date"
          hint="It is added to this date's period, and never enters an average overtime rate."
        />
        <BonusEffect form={form} />
        <FormField form={form} name="note" label="Note" multiline />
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
