import { useState } from "react";

import { deviceRegion } from "../../device/region";
import { isDate } from "../../utils/calendar";
import { formatDay } from "../../utils/dates";
import ActionButton from "../ui/ActionButton";
import Columns from "../ui/Columns";
import Field from "../forms/Field";
import Stepper from "../ui/Stepper";
import TextField from "../forms/TextField";
import Txt from "../ui/Txt";
import WhenField from "../forms/WhenField";
import RepeatedTimeChoice from "./RepeatedTimeChoice";
import { likelyEndDate, movedByDays } from "./shiftForm";

/** The start, end and break of a worked shift. Only the day arrows move both ends at once. */
export default function ShiftTimes({ form, timezone }) {
  const { values } = form;
  const [device] = useState(deviceRegion);
  const hasDates = isDate(values.startDate) && isDate(values.endDate);
  const move = (days) => (hasDates ? () => form.update(movedByDays(values, days)) : null);
  const offeredDate = form.errors.end && !form.repeats.end ? likelyEndDate(values) : null;

  const end = (name, label) => (
    <Field error={form.shown[name]}>
      <Columns>
        <WhenField label={`${label} date`} {...form.field(`${name}Date`)} />
        <WhenField mode="time" label={`${label} time`} {...form.field(`${name}Time`)} />
      </Columns>
      <RepeatedTimeChoice form={form} name={name} label={name} timezone={timezone} />
    </Field>
  );

  return (
    <>
      <Stepper
        unit="day"
        title={hasDates ? formatDay(values.startDate) : "Choose the dates"}
        onEarlier={move(-1)}
        onLater={move(1)}
      />
      {end("start", "Start")}
      {end("end", "End")}
      {offeredDate && (
        <ActionButton
          title={`End ${offeredDate === values.startDate ? "the same day" : "the next day"}, ${formatDay(offeredDate)}`}
          variant="secondary"
          compact
          onPress={() => form.update({ endDate: offeredDate })}
        />
      )}
      {timezone !== device.timezone && (
        <Txt variant="small">{`Times are in the job's zone, ${timezone}.`}</Txt>
      )}
      <TextField
        label="Unpaid break"
        suffix="min"
        placeholder="0"
        inputMode="numeric"
        {...form.field("breakMinutes")}
      />
    </>
  );
}
