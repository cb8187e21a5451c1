import { loadWeekOfShifts } from "../../store/queries/shiftLookups";
import { useQuery } from "../../store/queries/useQuery";
import { addDays } from "../../utils/calendar";
import { formatRange } from "../../utils/dates";
import { shiftName } from "../../words/shiftRows";
import Field from "../forms/Field";
import { useField } from "../forms/useForm";
import Stepper from "../ui/Stepper";
import Txt from "../ui/Txt";

/** The week that a rota copies, with its shifts. */
export default function RotaWeek({ form, job }) {
  const { value: week, onChange } = useField(form, "week");
  const { data: shifts } = useQuery(loadWeekOfShifts, job.id, week);
  return (
    <Field label="Week to copy" hint="Tips, bonuses and notes are not copied.">
      <Stepper
        unit="week"
        title={formatRange({ start: week, end: addDays(week, 6) })}
        onEarlier={() => onChange(addDays(week, -7))}
        onLater={() => onChange(addDays(week, 7))}
      />
      {shifts?.map((shift) => (
        <Txt key={shift.id}>{shiftName(shift, job)}</Txt>
      ))}
      {shifts?.length === 0 && <Txt color="textSoft">This week has no shifts. Step to one that has.</Txt>}
    </Field>
  );
}
