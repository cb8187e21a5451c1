import { isLong } from "../../pay/clockRun";
import { isDate } from "../../utils/calendar";
import { formatDay } from "../../utils/dates";
import { homeZone } from "../../utils/locale";
import MomentFields from "../forms/MomentFields";
import { useFormState } from "../forms/useForm";
import ActionButton from "../ui/ActionButton";
import Stepper from "../ui/Stepper";
import Txt from "../ui/Txt";
import { likelyEndDate, movedByDays } from "./timeValues";

const firstDate = ({ values }) =>
  isDate(values.startDate) && isDate(values.endDate) ? values.startDate : null;

const offeredEndDate = ({ values, record, errors, repeats }) =>
  (errors.end || isLong(record)) && !repeats.end ? likelyEndDate(values) : null;

/** The start and end of work or of time on call. Only the day arrows move both at once. */
export default function ShiftTimes({ form }) {
  const startDate = useFormState(form, firstDate);
  const offeredDate = useFormState(form, offeredEndDate);
  const timezone = useFormState(form, ({ values }) => values.timezone);
  const move = (days) => (startDate ? () => form.update(movedByDays(form.getState().values, days)) : null);

  return (
    <>
      <Stepper
        unit="day"
        title={startDate ? formatDay(startDate) : "Choose the dates"}
        onEarlier={move(-1)}
        onLater={move(1)}
      />
      <MomentFields form={form} name="start" label="Start" />
      <MomentFields form={form} name="end" label="End" />
      {offeredDate && (
        <ActionButton
          title={`End ${offeredDate === startDate ? "the same day" : "the next day"}, ${formatDay(offeredDate)}`}
          variant="secondary"
          compact
          onPress={() => form.update({ endDate: offeredDate })}
        />
      )}
      {timezone !== homeZone() && <Txt variant="small">{`Times are in the job's zone, ${timezone}.`}</Txt>}
    </>
  );
}
