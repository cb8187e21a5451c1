import { formatDateAs, formatTime } from "../../utils/dates";
import { localDate, zoneAbbreviation } from "../../utils/zones";
import Chips from "../forms/Chips";

/** Asks which instant is meant, when a shift's `name` time happens twice. */
export default function RepeatedTimeChoice({ form, name, label, timezone }) {
  const instants = form.repeats[name];
  if (!instants) return null;
  const options = instants.map((instant, index) => ({
    value: instant,
    label: `${index === 0 ? "First" : "Second"}: ${formatDateAs(localDate(instant, timezone), "ddd")} ${formatTime(instant, timezone)} ${zoneAbbreviation(instant, timezone)}`,
  }));
  return (
    <Chips
      label={`This ${label} time happens twice. Which?`}
      options={options}
      {...form.field(`${name}Pick`)}
    />
  );
}
