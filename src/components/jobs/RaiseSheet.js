import { validateRaise, validateRate } from "../../records/job";
import { parseRate, typedRate } from "../../utils/money";
import FormField from "../forms/FormField";
import RateField from "../forms/RateField";
import { parseFields, useForm } from "../forms/useForm";
import WhenField from "../forms/WhenField";
import ActionButton from "../ui/ActionButton";
import BottomSheet from "../ui/BottomSheet";

/** Adds or corrects one `rate` of a job's history. The starting rate has no first day. */
export default function RaiseSheet({ rate, currency, onSave, onClose }) {
  const isDated = rate.from !== null;
  const form = useForm(
    () => ({ from: rate.from, rateMinor: typedRate(rate.rateMinor, currency) }),
    (values) => {
      const { parsed, errors } = parseFields(values, { rateMinor: (text) => parseRate(text, currency) });
      const record = { ...values, ...parsed };
      const invalid = isDated ? validateRaise(record, currency) : validateRate(record.rateMinor, currency);
      return { record, errors: { ...invalid, ...errors } };
    },
  );
  const save = () => {
    const { isValid, record } = form.getState();
    if (isValid) onSave(record);
    else form.reveal();
  };
  return (
    <BottomSheet title={rate.isNew ? "New rate" : "Correct a rate"} onClose={onClose}>
      {isDated && <FormField form={form} name="from" as={WhenField} label="First day at this rate" />}
      <FormField
        form={form}
        name="rateMinor"
        as={RateField}
        label={rate.isNew ? "New hourly rate" : "Rate"}
        currency={currency}
      />
      <ActionButton title={rate.isNew ? "Add this rate" : "Use this rate"} onPress={save} />
    </BottomSheet>
  );
}
