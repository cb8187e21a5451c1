import { validateRaise } from "../../records/job";
import { parseAmount } from "../../utils/money";
import ActionButton from "../ui/ActionButton";
import AmountField from "../forms/AmountField";
import BottomSheet from "../ui/BottomSheet";
import { parseFields, useWholeForm } from "../forms/useForm";
import WhenField from "../forms/WhenField";

export default function RaiseSheet({ currency, today, onAdd, onClose }) {
  const form = useWholeForm(
    () => ({ from: today, rateMinor: "" }),
    (values) => {
      const { parsed, errors } = parseFields(values, { rateMinor: (text) => parseAmount(text, currency) });
      const record = { ...values, ...parsed };
      return { record, errors: { ...validateRaise(record, currency), ...errors } };
    },
  );
  return (
    <BottomSheet title="New rate" onClose={onClose}>
      <WhenField label="First day at this rate" {...form.field("from")} />
      <AmountField label="New hourly rate" currency={currency} suffix="/h" {...form.field("rateMinor")} />
      <ActionButton
        title="Add this rate"
        onPress={() => (form.isValid ? onAdd(form.record) : form.reveal())}
      />
    </BottomSheet>
  );
}
