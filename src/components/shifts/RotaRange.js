import { addDays, daysBetween } from "../../utils/calendar";
import { plural } from "../../utils/numbers";
import Chips from "../forms/Chips";
import FormField from "../forms/FormField";
import { dateError } from "../forms/momentValues";
import { useFormState } from "../forms/useForm";
import WhenField from "../forms/WhenField";
import Columns from "../ui/Columns";
import { lastOfWeeks } from "./rotaForm";

const LENGTHS = [1, 2, 4, 6, 12].map((weeks) => ({ value: weeks, label: plural(weeks, "week") }));

/** The first and last day of a rota. While it is one of the offered lengths, moving the first day keeps that. */
export default function RotaRange({ form, firstHint }) {
  const firstDate = useFormState(form, ({ values }) => values.firstDate);
  const days = useFormState(form, ({ values }) => daysBetween(values.firstDate, values.lastDate) + 1);
  const keepsLength = LENGTHS.some(({ value }) => 7 * value === days);
  const moveTo = (date) =>
    form.update({
      firstDate: date,
      ...(keepsLength && !dateError(date) && { lastDate: addDays(date, days - 1) }),
    });

  return (
    <>
      <Columns>
        <FormField
          form={form}
          name="firstDate"
          as={WhenField}
          label="First day"
          hint={firstHint}
          onChange={moveTo}
        />
        <FormField form={form} name="lastDate" as={WhenField} label="Last day" />
      </Columns>
      {!dateError(firstDate) && (
        <Chips
          label="For"
          options={LENGTHS}
          value={days / 7}
          onChange={(weeks) => form.update({ lastDate: lastOfWeeks(firstDate, weeks) })}
        />
      )}
    </>
  );
}
