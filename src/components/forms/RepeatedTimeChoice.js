import { formatTime, formatWeekday } from "../../utils/dates";
import { localDate, zoneAbbreviation } from "../../utils/zones";
import Chips from "./Chips";
import { useFormState } from "./useForm";

/** Asks which instant is meant, when the form's `name` time happens twice. */
export default function RepeatedTimeChoice({ form, name, label, value, onChange }) {
  const instants = useFormState(form, ({ repeats }) => repeats[name]);
  const timezone = useFormState(form, ({ values }) => values.timezone);
  if (!instants) return null;
  const options = instants.map((instant, index) => ({
    value: instant,
    label: `${index === 0 ? "First" : "Second"}: ${formatWeekday(localDate(instant, timezone))} ${formatTime(instant, timezone)} ${zoneAbbreviation(instant, timezone)}`,
  }));
  return (
    <Chips
      label={`This ${label} time happens twice. Which?`}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
